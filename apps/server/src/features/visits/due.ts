import { payDeadline, SECOND_MS } from '@portal/contract';
import { visits, type VisitRow } from '../../db/tables';
import type { Context } from '../../platform/context';
import type { OwedWork } from '../../platform/jobs/owed-work';
import type { Tx } from '../../platform/transaction';
import { requestRefresh } from '../people';
import { cancelVisit } from './cancel';
import { tellPatient, type VisitNotice } from './notices';
import { callRefusal } from './room';
import { publishVisit, updateVisit } from './save';
import {
  awaitsPayment,
  isBlocked,
  isReminderNear,
  lapseOf,
  nextDueOf,
  reminderMoments,
} from './schedule';
import { lockView, type VisitView } from './view';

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

/** Goes by the visit as it is now, so running late, twice or after a move does no harm. */
export function runDue(
  context: Context,
  due: Pick<VisitRow, 'id' | 'personId'>,
): Promise<Date | null | void> {
  return context.transact(async (tx) => {
    const view = await lockView(tx, due);
    if (view.visit.status !== 'booked') return;
    const now = new Date();
    const lapse = lapseOf(view);
    if (lapse && now >= lapse.at) {
      if (lapse.ending !== 'completed') return void (await cancelVisit(tx, view, lapse.ending));
      await updateVisit(tx, view, { status: 'completed' });
      return tellPatient(tx, view, 'completedByCall');
    }
    // Catches a booking that committed just after its doctor's other visits were cancelled.
    if (!view.doctor.active && now < view.visit.end) {
      return void (await cancelVisit(tx, view, 'doctor_inactive'));
    }

    // The national system's lane reads the record, so that no reminder ever waits for it.
    if (isReminderNear(view.visit, now)) await requestRefresh(tx, [view.visit.personId]);
    await remind(tx, view, now);
    // Open screens must show that the visit is now blocked, or that its room has opened.
    if (isBlocked(view, now) || !callRefusal(view, now)) publishVisit(tx, view.visit);
    return nextDueOf(view, now);
  });
}

export const dueVisits: OwedWork<typeof visits> = {
  name: 'visits.due',
  lane: 'local',
  table: visits,
  columns: {
    key: visits.id,
    dueAt: visits.dueAt,
    lease: visits.dueLease,
    failures: visits.dueFailures,
  },
  leaseMs: 30 * SECOND_MS,
  run: runDue,
};
