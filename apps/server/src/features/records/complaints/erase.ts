import { eq, inArray } from 'drizzle-orm';
import { complaints, visits } from '../../../db/tables';
import type { Tx } from '../../../platform/transaction';

export async function eraseComplaints(tx: Tx, personId: string): Promise<void> {
  const theirs = tx.db.select({ id: visits.id }).from(visits).where(eq(visits.personId, personId));
  await tx.db.delete(complaints).where(inArray(complaints.visitId, theirs));
}
