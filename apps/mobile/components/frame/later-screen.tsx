import type { LaterScreens } from './later-screens';

/** On a phone it is simply that screen. */
export function laterScreen<Name extends keyof LaterScreens>(name: Name): LaterScreens[Name] {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would run every screen's modules at launch
  const { laterScreens } = require('./later-screens') as { laterScreens: LaterScreens };
  return laterScreens[name];
}
