import { and, eq, gte, inArray, sql, type SQL } from 'drizzle-orm';
import { visits, type MergeRow, type VisitRow } from '../../db/tables';
import type { Tx } from '../../platform/transaction';
import { publishVisit } from './save';

/** Files a person's visits under another, and has them reported again. */
async function refile(tx: Tx, fromId: string, toId: string, only?: SQL): Promise<VisitRow[]> {
  const formerPersonIds = sql`${visits.formerPersonIds} || ${visits.personId}`;
  const moved = await tx.db
    .update(visits)
    .set({ personId: toId, formerPersonIds, reportAt: new Date() })
    .where(and(eq(visits.personId, fromId), only))
    .returning();
  for (const visit of moved) if (visit.status === 'booked') publishVisit(tx, visit);
  return moved;
}

export async function moveVisits(tx: Tx, formerId: string, survivorId: string): Promise<void> {
  await refile(tx, formerId, survivorId);
}

/**
 * Gives a record whose merge is undone the visits that were booked for it: before the merge, or
 * meanwhile by an account that had come with it.
 */
export async function returnVisits(
  tx: Tx,
  { formerId, mergedAt, followerUserIds }: MergeRow,
  survivorId: string,
): Promise<VisitRow[]> {
  await tx.db
    .update(visits)
    .set({ formerPersonIds: sql`${formerId}::text || ${visits.formerPersonIds}` })
    .where(
      and(
        eq(visits.personId, survivorId),
        inArray(visits.bookedByUserId, followerUserIds),
        gte(visits.createdAt, mergedAt),
      ),
    );
  return refile(tx, survivorId, formerId, sql`${visits.formerPersonIds}[1] = ${formerId}`);
}
