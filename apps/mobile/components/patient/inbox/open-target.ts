import { createURL, parse } from 'expo-linking';
import { router, type Href } from 'expo-router';
import { useProfile } from '@/context/profile';
import type { PushTarget } from '@/lib/push-types';

/** Opens what a notice is about, under the profile of the person whom it is about. */
export function useOpenTarget(): (target: PushTarget) => void {
  const { open } = useProfile();
  return ({ targetRoute, personId }) => {
    if (personId) open(personId);
    // Read as a link of this app's own, a target can lead nowhere else.
    const pathname = `/${parse(createURL(targetRoute, { isTripleSlashed: true })).path ?? ''}`;
    // Opened over another screen, the target would otherwise act for that screen's person.
    const params = personId && router.canDismiss() ? { personId } : {};
    router.navigate({ pathname, params } as Href);
  };
}
