import { eq } from 'drizzle-orm';
import { visits } from '../../db/tables';
import type { Tx } from '../../platform/transaction';
import { publishVisit } from './save';

/** Files a merged person's visits under the survivor, and has them reported again. */
export async function moveVisits(tx: Tx, formerId: string, survivorId: string): Promise<void> {
  const moved = await tx.db
    .update(visits)
    .set({ personId: survivorId, reportAt: new Date() })
    .where(eq(visits.personId, formerId))
    .returning();
  for (const visit of moved) if (visit.status === 'booked') publishVisit(tx, visit);
}
