import { after, DAY_MS } from '@portal/contract';
import { and, eq, gt, sql } from 'drizzle-orm';
import { statement } from '../../db/database';
import { placeholdersOf } from '../../db/placeholders';
import { devices, users } from '../../db/tables';
import type { Tx } from '../../platform/transaction';

const PROOF_LASTS_MS = 30 * DAY_MS;

/** Operators reissue numbers, so what a code or an identification showed is trusted for 30 days. */
export function isRecentProof(at: Date | null): boolean {
  return at !== null && after(at, PROOF_LASTS_MS) >= new Date();
}

const storeProof = statement((db) => {
  const userId = sql.placeholder('userId');
  const extend = db
    .update(devices)
    .set(placeholdersOf(devices, ['trustedUntil']))
    .where(and(eq(devices.userId, userId), gt(devices.trustedUntil, sql.placeholder('provedAt'))));
  return db
    .with(db.$with('extended').as(extend))
    .update(users)
    .set(placeholdersOf(users, ['provedAt']))
    .where(eq(users.id, userId))
    .prepare('record_proof');
});

/**
 * Records an identification, or a sign-in that needed none, and gives the moment until which it is
 * trusted. Devices that gave no ID last until then, but one that has already lapsed stays signed out.
 * The caller holds the account's lock.
 */
export async function recordProof(tx: Tx, userId: string): Promise<Date> {
  const provedAt = new Date();
  const trustedUntil = after(provedAt, PROOF_LASTS_MS);
  await storeProof(tx.db).execute({ userId, provedAt, trustedUntil });
  return trustedUntil;
}
