import { and, eq, inArray, isNotNull, isNull, lte, or, sql } from 'drizzle-orm';
import {
  accessLog,
  accessRequests,
  consents,
  privateEntries,
  visitSharings,
  type VisitRow,
} from '../../db/tables';
import type { Tx } from '../../platform/transaction';
import { announceToDoctor } from './announce';

/**
 * Gives a record whose merge is undone its log, its refusals, and what belongs to the visits that
 * went back to it. Lines written during the merge stay with the survivor, whose record was read.
 * Both people must be locked.
 */
export async function returnConsents(
  tx: Tx,
  restoredId: string,
  survivorId: string,
  returned: VisitRow[],
): Promise<void> {
  const visitIds = returned.map(({ id }) => id);
  await restoreRefusals(tx, restoredId, survivorId);
  // The survivor's holder may have chosen these, so from now on they can only limit access.
  await tx.db
    .update(visitSharings)
    .set({ personId: restoredId, decidesAlone: false })
    .where(and(eq(visitSharings.personId, survivorId), inArray(visitSharings.visitId, visitIds)));
  await tx.db
    .update(accessRequests)
    .set({ personId: restoredId })
    .where(inArray(accessRequests.visitId, visitIds));
  await tx.db
    .update(accessLog)
    .set({ personId: restoredId })
    .where(and(eq(accessLog.personId, survivorId), eq(accessLog.madeFor, restoredId)));
  for (const visit of returned) announceToDoctor(tx, visit);
}

/**
 * The record shows nobody more than it did before the merge: whoever it had revoked or limited is
 * revoked again, and private entries stay private.
 */
async function restoreRefusals(tx: Tx, restoredId: string, survivorId: string): Promise<void> {
  const now = new Date();
  await tx.db
    .update(consents)
    .set({ state: 'revoked', version: sql`${consents.version} + 1`, changedAt: now, reportAt: now })
    .where(
      and(
        eq(consents.personId, restoredId),
        eq(consents.state, 'withdrawn'),
        isNotNull(consents.narrowedAt),
        or(isNull(consents.grantedAt), lte(consents.grantedAt, consents.narrowedAt)),
      ),
    );
  // A mark on an entry of the other record has no effect here.
  const marks = await tx.db
    .select()
    .from(privateEntries)
    .where(and(eq(privateEntries.personId, survivorId), eq(privateEntries.private, true)));
  if (marks.length === 0) return;
  await tx.db
    .insert(privateEntries)
    .values(marks.map((mark) => ({ ...mark, personId: restoredId })))
    .onConflictDoNothing();
}
