import { after, DAY_MS } from '@portal/contract';
import { and, eq, gt } from 'drizzle-orm';
import { devices, users } from '../../db/tables';
import type { Tx } from '../../platform/transaction';

const PROOF_LASTS_MS = 30 * DAY_MS;

/** Operators reissue numbers, so what a code or an identification showed is trusted for 30 days. */
export function isRecentProof(at: Date | null): boolean {
  return at !== null && after(at, PROOF_LASTS_MS) >= new Date();
}

/**
 * Records an identification, or a sign-in that needed none, and gives the moment until which it is
 * trusted. Devices that gave no ID last until then, but one that has already lapsed stays signed out.
 */
export async function recordProof(tx: Tx, userId: string): Promise<Date> {
  const provedAt = new Date();
  const trustedUntil = after(provedAt, PROOF_LASTS_MS);
  await tx.db.update(users).set({ provedAt }).where(eq(users.id, userId));
  await tx.db
    .update(devices)
    .set({ trustedUntil })
    .where(and(eq(devices.userId, userId), gt(devices.trustedUntil, provedAt)));
  return trustedUntil;
}
