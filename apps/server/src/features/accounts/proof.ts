import { after, DAY_MS } from '@portal/contract';

const PROOF_LASTS_MS = 30 * DAY_MS;

/** Operators reissue numbers, so what a code or an identification showed is trusted for 30 days. */
export function isRecentProof(at: Date | null): boolean {
  return at !== null && after(at, PROOF_LASTS_MS) >= new Date();
}
