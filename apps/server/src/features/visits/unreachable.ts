import { after, LONGEST_VISIT_MS } from '@portal/contract';
import { and, eq, gt } from 'drizzle-orm';
import { visits } from '../../db/tables';
import type { Tx } from '../../platform/transaction';
import { callTakers } from './call-takers';
import { cancelVisit } from './cancel';
import { readView } from './view';

/** Cancels a locked person's coming online consultations if no account is left to take the call. */
export async function cancelUnreachableConsultations(tx: Tx, personId: string): Promise<void> {
  const now = new Date();
  const consultations = await tx.db
    .select()
    .from(visits)
    .where(
      and(
        eq(visits.personId, personId),
        eq(visits.status, 'booked'),
        eq(visits.serviceType, 'consultation'),
        gt(visits.start, after(now, -LONGEST_VISIT_MS)),
        gt(visits.end, now),
      ),
    );
  for (const visit of consultations) {
    const takers = await callTakers(tx.db, visit);
    if (takers.length === 0) await cancelVisit(tx, await readView(tx.db, visit.id), 'no_contact');
  }
}
