import { and, eq, ne } from 'drizzle-orm';
import {
  accessRequests,
  associations,
  consents,
  invoices,
  visits,
  type ConsentRow,
} from '../../db/tables';
import type { Tx } from '../../platform/transaction';

/** A revocation before any grant, and a grant before one that ends later. */
function givesLess(one: ConsentRow, other: ConsentRow): boolean {
  if (other.state !== 'granted') return other.state === 'withdrawn';
  if (one.state === 'revoked') return true;
  return one.until !== null && (other.until === null || one.until < other.until);
}

/** Where both records have an entry for one grantee, the one that gives less access stands. */
async function moveConsents(tx: Tx, formerId: string, survivorId: string): Promise<boolean> {
  const formerEntries = and(eq(consents.personId, formerId), ne(consents.state, 'withdrawn'));
  const moving = await tx.db.select().from(consents).where(formerEntries);
  if (moving.length === 0) return false;
  const kept = await tx.db.select().from(consents).where(eq(consents.personId, survivorId));

  for (const entry of moving) {
    const rival = kept.find(
      ({ granteeType, granteeId }) =>
        granteeType === entry.granteeType && granteeId === entry.granteeId,
    );
    if (rival && !givesLess(entry, rival)) continue;
    const { granteeType, granteeId, state, until, expiryLogged, changedAt } = entry;
    const moved = {
      personId: survivorId,
      granteeType,
      granteeId,
      state,
      until,
      expiryLogged,
      changedAt,
      version: (rival?.version ?? 0) + 1,
    };
    await tx.db
      .insert(consents)
      .values(moved)
      .onConflictDoUpdate({
        target: [consents.personId, consents.granteeType, consents.granteeId],
        set: moved,
      });
  }
  await tx.db.update(consents).set({ state: 'withdrawn', until: null }).where(formerEntries);
  return true;
}

/**
 * Files what the portal holds of a merged record under its survivor; both must be locked. It writes
 * other features' tables so that no moment has the survivor's id in use without the revocations.
 */
export async function moveToSurvivor(tx: Tx, formerId: string, survivorId: string): Promise<void> {
  await tx.db.update(visits).set({ personId: survivorId }).where(eq(visits.personId, formerId));
  await tx.db.update(invoices).set({ personId: survivorId }).where(eq(invoices.personId, formerId));
  await tx.db
    .update(accessRequests)
    .set({ personId: survivorId })
    .where(and(eq(accessRequests.personId, formerId), eq(accessRequests.status, 'open')));
  // Each guardian's next refresh finds the survivor.
  await tx.db.delete(associations).where(eq(associations.personId, formerId));
  if (await moveConsents(tx, formerId, survivorId)) {
    tx.enqueue('consent.followMerge', { formerId, survivorId });
  }
}
