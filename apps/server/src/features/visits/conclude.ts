import type { Visit } from '@portal/contract';
import type { Context, DoctorCaller } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { closeInvoiceOfCancelledVisit } from '../billing';
import { tellPatient } from './notices';
import { presentVisit } from './present';
import { updateVisit } from './save';
import { completeFrom, isBlocked } from './schedule';
import { lockView } from './view';
import { readVisitAs } from './viewer';

/** The doctor records how a visit ended. A repeat changes nothing; the other outcome is refused. */
export async function concludeVisit(
  context: Context,
  caller: DoctorCaller,
  visitId: string,
  outcome: 'completed' | 'no_show',
): Promise<Visit> {
  const opened = await readVisitAs(context, caller, visitId);
  const concluded = await context.transact(async (tx) => {
    const view = await lockView(tx, opened.view.visit);
    const { visit, invoice } = view;
    const now = new Date();
    const missed = outcome === 'no_show';
    if (visit.status === outcome) return view;
    if (visit.status !== 'booked') throw new Refusal('visit_closed');
    if (isBlocked(view, now)) throw new Refusal('visit_blocked');
    if (now < (missed ? visit.start : completeFrom(visit))) throw new Refusal('too_early');

    // The visit was blocked at its start, so the doctor could not have seen the patient on time.
    const paidLate = invoice?.paidAt && invoice.paidAt > visit.start;
    if (missed && paidLate) await closeInvoiceOfCancelledVisit(tx, visit.id);
    await tellPatient(tx, view, missed ? 'noShow' : 'completed');
    return { ...view, visit: await updateVisit(tx, visit, { status: outcome }) };
  });
  return presentVisit(concluded, opened.viewer);
}
