import { SECOND_MS } from '@portal/contract';
import NetInfo from '@react-native-community/netinfo';
import { apiOrigin } from './api-address';
import { createSignal, useSignal } from './signal';

const PROBE_TIMEOUT_MS = 10 * SECOND_MS;
const NEXT_PROBE_MS = { online: 60 * SECOND_MS, offline: 5 * SECOND_MS };

/** Whether the portal answers. It is presumed to until a probe says otherwise. */
export const online = createSignal(true);

/** A captive portal answers too, but not with 204. */
export async function portalAnswers(): Promise<boolean> {
  const abort = new AbortController();
  const timeout = setTimeout(() => abort.abort(), PROBE_TIMEOUT_MS);
  const request = { method: 'HEAD', cache: 'no-cache', signal: abort.signal } as const;
  const reply = await fetch(`${apiOrigin}/health`, request).catch(() => null);
  clearTimeout(timeout);
  return reply?.status === 204;
}

let isProbing = false;
let nextProbe: ReturnType<typeof setTimeout> | undefined;

async function probe(): Promise<void> {
  if (isProbing) return;
  isProbing = true;
  clearTimeout(nextProbe);
  const answers = await portalAnswers();
  isProbing = false;
  nextProbe = setTimeout(probe, NEXT_PROBE_MS[answers ? 'online' : 'offline']);
  online.set(answers);
}

// NetInfo only says when to probe. On Android its verdict is the system's, however it is
// configured, and that is about the internet: the portal may answer on a network without it.
NetInfo.configure({ reachabilityShouldRun: () => false });
NetInfo.addEventListener(() => void probe());

/** Probes at once when a call's outcome contradicts what is believed. */
export function noteReachable(reachable: boolean): void {
  if (reachable !== online.get()) void probe();
}

export function useOnline(): boolean {
  return useSignal(online);
}
