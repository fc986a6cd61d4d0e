import { after, type CancelReason, LONGEST_VISIT_MS } from '@portal/contract';
import { and, eq, gt, ne, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { visits, type VisitRow } from '../../db/tables';
import type { Context } from '../../platform/context';
import { hasLostDoctor, hasLostSlot } from '../directory';
import { cancelVisit } from './cancel';
import { loseSlot } from './former-slots';
import { lockView } from './view';

/** A visit that has ended may well have taken place, so it is left for its doctor to mark. */
export async function cancelAffected(
  context: Context,
  candidates: SQL | undefined,
  reason: CancelReason,
  isAffected: (db: Db, visit: VisitRow) => Promise<boolean>,
): Promise<void> {
  const found = await context.db
    .select({ id: visits.id, personId: visits.personId })
    .from(visits)
    .where(and(candidates, eq(visits.status, 'booked'), gt(visits.end, new Date())));
  for (const visit of found) {
    await context.transact(async (tx) => {
      const view = await lockView(tx, visit);
      if (view.visit.status !== 'booked' || !(await isAffected(tx.db, view.visit))) return;
      await (reason === 'slot_withdrawn' ? loseSlot(tx, view) : cancelVisit(tx, view, reason));
    });
  }
}

export function followSlot(context: Context, { slotId }: { slotId: string }): Promise<void> {
  // Worded like the partial index on the slot.
  const holder = and(eq(visits.slotId, slotId), ne(visits.status, 'cancelled'));
  return cancelAffected(context, holder, 'slot_withdrawn', hasLostSlot);
}

export function followDoctor(context: Context, { doctorId }: { doctorId: string }): Promise<void> {
  const since = after(Date.now(), -LONGEST_VISIT_MS);
  const theirs = and(eq(visits.doctorId, doctorId), gt(visits.start, since));
  return cancelAffected(context, theirs, 'doctor_inactive', hasLostDoctor);
}
