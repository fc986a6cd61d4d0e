import type { CancelReason, Visit } from '@portal/contract';
import { together } from '../../db/pipeline';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import type { Tx } from '../../platform/transaction';
import { voidOrRefundInvoice } from '../billing';
import { freeSlot } from '../directory';
import { tellPatient, type VisitNotice } from './notices';
import { presentVisit } from './present';
import { updateVisit } from './save';
import { isOpenToChange } from './schedule';
import { lockView, type VisitView } from './view';
import { mayChange, readVisitAs, type Party } from './viewer';

const noticeOf: Record<CancelReason, VisitNotice> = {
  patient: 'cancelled',
  doctor: 'cancelledByDoctor',
  unpaid: 'cancelledUnpaid',
  slot_withdrawn: 'cancelledByClinic',
  doctor_inactive: 'cancelledByClinic',
  record_closed: 'cancelledRecordClosed',
  not_held: 'cancelledNotHeld',
  no_contact: 'cancelled',
  doctor_late: 'cancelled',
};

/** Every cancellation ends here, with a booked visit read under its person's lock. */
export async function cancelVisit(
  tx: Tx,
  view: VisitView,
  reason: CancelReason,
  byUserId?: string,
): Promise<VisitView> {
  const { id, slotId } = view.visit;
  const [visit, , invoice] = await together([
    updateVisit(tx, view, { status: 'cancelled', cancelReason: reason }),
    // A doctor who cancels cannot see anybody else at that time either.
    reason !== 'doctor' && freeSlot(tx, slotId),
    view.invoice && voidOrRefundInvoice(tx, id),
    tellPatient(tx, view, noticeOf[reason], { exceptUserId: byUserId }),
  ]);
  return { ...view, visit, invoice };
}

export async function cancelOnRequest(
  context: Context,
  caller: Party,
  visitId: string,
): Promise<Visit> {
  const opened = await readVisitAs(context, caller, visitId);
  if (!mayChange(opened.viewer, opened.view.visit)) throw new Refusal('forbidden');

  const cancelled = await context.transact(async (tx) => {
    const view = await lockView(tx, opened.view.visit);
    const { status, start } = view.visit;
    if (status === 'cancelled') return view;
    if (status !== 'booked') throw new Refusal('visit_closed');
    if (caller.role === 'patient' && !isOpenToChange(start, new Date())) {
      throw new Refusal('cancel_closed');
    }
    return cancelVisit(tx, view, caller.role, caller.userId);
  });
  return presentVisit(cancelled, opened.viewer);
}
