import { and, eq, sql, type SQL } from 'drizzle-orm';
import { visits, type VisitRow } from '../../db/tables';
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

/** Gives a record whose merge is undone the visits that were booked for it. */
export function returnVisits(tx: Tx, restoredId: string, survivorId: string): Promise<VisitRow[]> {
  return refile(tx, survivorId, restoredId, sql`${visits.formerPersonIds}[1] = ${restoredId}`);
}
