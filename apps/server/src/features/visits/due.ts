import { after, payDeadline } from '@portal/contract';
import type { VisitRow } from '../../db/tables';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/transaction';
import { cancelVisit } from './cancel';
import { tellPatient, type VisitNotice } from './notices';
import { publishVisit } from './save';
import { awaitsPayment, isBlocked, lapseOf, reminderMoments, type BilledVisit } from './schedule';
import { lockView, type VisitView } from './view';

declare module '../../platform/jobs' {
  interface JobPayloads {
    'visits.due': Pick<VisitRow, 'id' | 'personId'>;
  }
}

/** A visit has one waiting job, for the first thing that falls due after `since`. */
export function awaitNextDue(tx: Tx, billed: BilledVisit, since: Date): void {
  const { id, personId } = billed.visit;
  const moments = [...reminderMoments(billed.visit), lapseOf(billed)?.at];
  const at = moments.find((moment) => moment && moment > since);
  if (at) tx.enqueue('visits.due', { id, personId }, { at, key: id });
}

/** For a visit whose time has just been chosen. A reminder due at that very moment is still sent. */
export function awaitFirstDue(tx: Tx, billed: BilledVisit): void {
  awaitNextDue(tx, billed, after(billed.visit.movedAt ?? billed.visit.createdAt, -1));
}

function reminderAt(moment: Date, view: VisitView): VisitNotice {
  const isLast = moment >= payDeadline(view.visit.start);
  if (awaitsPayment(view)) return isLast ? 'blocked' : 'dayBeforeUnpaid';
  return isLast ? 'hourBefore' : 'dayBefore';
}

/** After a long stop, only the latest reminder is worth sending, and none once the visit has begun. */
async function remind(tx: Tx, view: VisitView, now: Date): Promise<void> {
  const { visit } = view;
  const moment = reminderMoments(visit).findLast((at) => at <= now);
  if (!moment || now >= visit.start) return;
  const once = `reminder:${visit.id}:${visit.start.getTime()}:${moment.getTime()}`;
  await tellPatient(tx, view, reminderAt(moment, view), { once });
}

/** Goes by the visit as it is now, so a job that runs late, twice or after a move does no harm. */
export function runDue(context: Context, due: Pick<VisitRow, 'id' | 'personId'>): Promise<void> {
  return context.transact(async (tx) => {
    const view = await lockView(tx, due);
    if (view.visit.status !== 'booked') return;
    const now = new Date();
    const lapse = lapseOf(view);
    if (lapse && now >= lapse.at) return cancelVisit(tx, view, lapse.reason);
    // Catches a booking that committed just after its doctor's other visits were cancelled.
    if (!view.doctor.active && now < view.visit.end) {
      return cancelVisit(tx, view, 'doctor_inactive');
    }

    await remind(tx, view, now);
    if (isBlocked(view, now)) publishVisit(tx, view.visit);
    awaitNextDue(tx, view, now);
  });
}
