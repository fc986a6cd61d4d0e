import type { VisitStatus } from '@portal/contract';
import { eq } from 'drizzle-orm';
import { visits } from '../../../db/tables';
import type { NationalAppointment } from '../../../gateways/ehealth';
import type { Context } from '../../../platform/context';
import type { Tx } from '../../../platform/transaction';
import { noteSlotStatus } from '../../directory';
import { cancelVisit } from '../cancel';
import { recordOutcome } from '../conclude';
import { loseSlot } from '../former-slots';
import { outcomeRefusal } from '../outcome';
import { lockView, type VisitView } from '../view';
import type { ReportedVisit } from './compare';
import { conflict } from './conflicts';

/** A visit that has changed since it was read is owed another report, which decides anew. */
function ifUnchanged(
  context: Context,
  read: ReportedVisit,
  change: (tx: Tx, view: VisitView) => Promise<unknown>,
): Promise<void> {
  return context.transact(async (tx) => {
    const view = await lockView(tx, read);
    if (view.visit.status === 'booked' && view.visit.slotId === read.slotId) await change(tx, view);
  });
}

/** Applies what the clinic entered on our Appointment, under the checks that the doctor would meet. */
export function followOutcome(
  context: Context,
  visit: ReportedVisit,
  appointment: NationalAppointment,
  outcome: Exclude<VisitStatus, 'booked'>,
): Promise<void> {
  return ifUnchanged(context, visit, async (tx, view) => {
    // The clinic could see the booking, even if the reply to our claim was lost.
    const confirmed = appointment.slotIds.includes(visit.slotId);
    await tx.db
      .update(visits)
      .set({ reportedId: appointment.id, reportedStatus: outcome, confirmed })
      .where(eq(visits.id, visit.id));
    const seen = { ...view, visit: { ...view.visit, confirmed } };
    if (outcome === 'cancelled') return cancelVisit(tx, seen, 'slot_withdrawn');
    if (outcomeRefusal(seen, outcome, new Date())) throw conflict('outcome');
    await recordOutcome(tx, seen, outcome);
  });
}

/** Deleting our Appointment cancels the visit, unless it has started and so may have taken place. */
export function followDeletion(context: Context, visit: ReportedVisit): Promise<void> {
  return ifUnchanged(context, visit, async (tx, view) => {
    if (visit.start <= new Date()) throw conflict('deleted');
    await cancelVisit(tx, view, 'slot_withdrawn');
  });
}

/** Somebody else was first. A visit that has started may have taken place, so it is not cancelled. */
export function giveWay(
  context: Context,
  visit: ReportedVisit,
  heldSlotIds?: string[],
): Promise<void> {
  return ifUnchanged(context, visit, async (tx, view) => {
    if (visit.start <= new Date()) throw conflict('slot');
    await loseSlot(tx, view, heldSlotIds);
    await noteSlotStatus(tx, visit.slotId, 'busy');
  });
}
