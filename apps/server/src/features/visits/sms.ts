import { after, HOUR_MS, unpaidDeadline } from '@portal/contract';
import type { Tx } from '../../platform/transaction';
import { createSmsOutbox, type IsStillTrue } from '../accounts';
import { callTakers } from './call-takers';
import type { VisitNotice } from './notices';
import { isPresent } from './presence';
import { awaitsPayment, expectedStart } from './schedule';
import { readView, type VisitView } from './view';

/** True while the visit is booked, is expected at the time that was queued, and passes the test. */
function whileBooked(holds: (view: VisitView, now: Date) => boolean): IsStillTrue {
  return async ({ db }, { params }) => {
    const view = await readView(db, String(params.visitId));
    const isAsQueued = expectedStart(view.visit).toISOString() === params.expected;
    return view.visit.status === 'booked' && isAsQueued && holds(view, new Date());
  };
}

export const visitSms = createSmsOutbox('visits', {
  'visitNotices.cancelledSms': async () => true,
  'visitNotices.blockedSms': async ({ db }, { params }) => {
    const view = await readView(db, String(params.visitId));
    return awaitsPayment(view) && view.visit.start.toISOString() === params.start;
  },
  'visitNotices.moveUndoneSms': whileBooked(() => true),
  'visitNotices.delayedSms': whileBooked(({ consultation }) => !consultation?.connectedAt),
  'visitNotices.doctorWaitingSms': whileBooked(
    ({ consultation }, now) =>
      isPresent(consultation, 'doctor', now) && !isPresent(consultation, 'patient', now),
  ),
});

/** Sends the SMS that goes with a notice, if its news cannot wait for the app to be opened. */
export async function textPatient(
  tx: Tx,
  { visit }: VisitView,
  notice: VisitNotice,
  once: string | undefined,
): Promise<void> {
  const expected = expectedStart(visit);
  const params = {
    visitId: visit.id,
    start: visit.start.toISOString(),
    expected: expected.toISOString(),
  };
  const soon = after(Math.max(Date.now(), visit.end.getTime()), HOUR_MS);
  const { personId } = visit;

  if (notice === 'blocked') {
    const sms = { params, once, expiresAt: unpaidDeadline(visit) };
    return visitSms.toPerson(tx, personId, { ...sms, key: 'visitNotices.blockedSms' });
  }
  if (notice === 'moveUndone') {
    const sms = { params, once, expiresAt: visit.start };
    return visitSms.toPerson(tx, personId, { ...sms, key: 'visitNotices.moveUndoneSms' });
  }
  // A plain `cancelled` is the patient's own doing.
  if (notice.startsWith('cancelled') && notice !== 'cancelled') {
    const sms = { params, once, expiresAt: soon };
    return visitSms.toPerson(tx, personId, { ...sms, key: 'visitNotices.cancelledSms' });
  }
  if (notice !== 'delayed' && notice !== 'doctorWaiting') return;

  // Only whoever attends needs these, and not a relative in another time zone who paid.
  const [taker] = await callTakers(tx.db, visit);
  const expiresAt = notice === 'delayed' ? expected : soon;
  const sms = { key: `visitNotices.${notice}Sms` as const, params, once, expiresAt };
  if (taker) await visitSms.toUser(tx, taker.userId, sms, { aboutPersonId: personId });
}
