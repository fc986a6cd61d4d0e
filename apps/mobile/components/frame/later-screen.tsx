import { laterScreens, type LaterScreens } from './later-screens';

/** On a phone it is simply that screen. */
export function laterScreen<Name extends keyof LaterScreens>(name: Name): LaterScreens[Name] {
  return laterScreens[name];
}
