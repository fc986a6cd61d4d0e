import { after, HOUR_MS, unpaidDeadline } from '@portal/contract';
import type { SmsRow } from '../../db/tables';
import type { Tx } from '../../platform/transaction';
import { createSmsOutbox, type IsStillTrue } from '../accounts';
import { callTakers } from './call-takers';
import type { NoticeOptions, VisitNotice } from './notices';
import { isPresent } from './presence';
import { awaitsPayment, expectedStart } from './schedule';
import { readView, type VisitView } from './view';

/** The visit is still booked, and is expected at the time that was queued. */
function isAsQueued({ visit }: VisitView, params: SmsRow['params']): boolean {
  return visit.status === 'booked' && expectedStart(visit).toISOString() === params.expected;
}

/** True while the visit is as queued, passes the test, and has the recipient to take its call. */
function whileAttending(holds: (view: VisitView, now: Date) => boolean): IsStillTrue {
  return async ({ db }, { userId, params }) => {
    const view = await readView(db, String(params.visitId));
    if (!isAsQueued(view, params) || !holds(view, new Date())) return false;
    const [taker] = await callTakers(db, view.visit);
    return taker?.userId === userId;
  };
}

export const visitSms = createSmsOutbox('visits', {
  'visitNotices.cancelledSms': async () => true,
  'visitNotices.blockedSms': async ({ db }, { params }) => {
    const view = await readView(db, String(params.visitId));
    return awaitsPayment(view) && view.visit.start.toISOString() === params.start;
  },
  'visitNotices.moveUndoneSms': async ({ db }, { params }) =>
    isAsQueued(await readView(db, String(params.visitId)), params),
  'visitNotices.delayedSms': whileAttending(({ consultation }) => !consultation?.connectedAt),
  'visitNotices.doctorWaitingSms': whileAttending(
    ({ consultation }, now) =>
      isPresent(consultation, 'doctor', now) && !isPresent(consultation, 'patient', now),
  ),
});

/** Sends the SMS that goes with a notice, if its news cannot wait for the app to be opened. */
export async function textPatient(
  tx: Tx,
  { visit }: VisitView,
  notice: VisitNotice,
  { once, exceptUserId }: NoticeOptions,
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
  if (notice.startsWith('cancelled')) {
    const sms = { key: 'visitNotices.cancelledSms', params, once, expiresAt: soon } as const;
    if (notice !== 'cancelled') return visitSms.toPerson(tx, personId, sms);
    // The patient's own side cancelled, which is news to the patient if a guardian did it.
    const patient = (await callTakers(tx.db, visit)).find(({ isPatient }) => isPatient);
    if (patient && patient.userId !== exceptUserId) await visitSms.toUser(tx, patient.userId, sms);
    return;
  }
  if (notice !== 'delayed' && notice !== 'doctorWaiting') return;

  // Only whoever attends needs these, and not a relative in another time zone who paid.
  const [taker] = await callTakers(tx.db, visit);
  const expiresAt = notice === 'delayed' ? expected : soon;
  const sms = { key: `visitNotices.${notice}Sms` as const, params, once, expiresAt };
  if (taker) await visitSms.toUser(tx, taker.userId, sms, { aboutPersonId: personId });
}
