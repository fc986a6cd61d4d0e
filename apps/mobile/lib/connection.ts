import NetInfo from '@react-native-community/netinfo';
import { apiOrigin } from './api-address';
import { createSignal, useSignal } from './signal';

/** Whether the portal answers. It is presumed to until a probe says otherwise. */
export const online = createSignal(true);

// By default NetInfo probes a third party, which says nothing about the portal.
NetInfo.configure({
  reachabilityUrl: `${apiOrigin}/health`,
  reachabilityMethod: 'HEAD',
  reachabilityTest: async (response) => response.status === 204,
  useNativeReachability: false,
});
NetInfo.addEventListener(({ isInternetReachable }) => {
  if (typeof isInternetReachable === 'boolean') online.set(isInternetReachable);
});

/** Probes at once when a call's outcome contradicts what is believed. */
export function noteReachable(reachable: boolean): void {
  if (reachable !== online.get()) void NetInfo.refresh();
}

export function useOnline(): boolean {
  return useSignal(online);
}
