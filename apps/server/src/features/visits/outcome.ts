// How a visit may end. Each rule is a pure function of the visit, its invoice, its call and the time.
import { after, MINUTE_MS, roomOpensAt, type Attempt, type ErrorCode } from '@portal/contract';
import type { ConsultationRow, InvoiceRow, VisitRow } from '../../db/tables';
import { completeFrom, expectedStart, isBlocked } from './schedule';

/** The patient has this long to notice an attempt before it counts as missed. */
const ANSWER_TIME_MS = 5 * MINUTE_MS;
const LONGEST_WAIT_MS = 15 * MINUTE_MS;

/** The doctor marks the first two. With the third, the patient stops waiting. */
export type Outcome = 'completed' | 'no_show' | 'doctor_late';

export interface Evidence {
  visit: VisitRow;
  invoice: Pick<InvoiceRow, 'status' | 'paidAt'> | null;
  consultation: Pick<ConsultationRow, 'attempts' | 'patientPresentUntil' | 'connectedAt'> | null;
}

const isOnline = ({ visit }: Evidence): boolean => visit.serviceType === 'consultation';

function attemptsSince({ consultation }: Evidence, since: Date): Attempt[] {
  return consultation?.attempts.filter(({ at }) => new Date(at) >= since) ?? [];
}

function patientAttended({ visit, consultation }: Evidence): boolean {
  if (!consultation) return false;
  const { connectedAt, patientPresentUntil } = consultation;
  return (
    connectedAt !== null || (patientPresentUntil !== null && patientPresentUntil >= visit.start)
  );
}

/** A consultation's first attempt that counts decides; while there is none, the earliest that could. */
export function noShowFrom(evidence: Evidence): Date {
  const expected = expectedStart(evidence.visit);
  if (!isOnline(evidence)) return expected;
  return after(attemptsSince(evidence, expected)[0]?.at ?? expected, ANSWER_TIME_MS);
}

function noShowRefusal(evidence: Evidence, now: Date): ErrorCode | null {
  const expected = expectedStart(evidence.visit);
  if (patientAttended(evidence)) return 'patient_attended';
  if (now < expected) return 'too_early';
  if (!isOnline(evidence)) return null;
  if (attemptsSince(evidence, expected).length === 0) return 'no_attempt';
  return now < noShowFrom(evidence) ? 'too_early' : null;
}

/** When the patient may stop waiting; null once the doctor has done their part. */
export function stopWaitingFrom(evidence: Evidence): Date | null {
  const { start } = evidence.visit;
  const doctorCame =
    Boolean(evidence.consultation?.connectedAt) ||
    attemptsSince(evidence, start).length > 0 ||
    attemptsSince(evidence, roomOpensAt(start)).some(({ kind }) => kind === 'phone');
  return doctorCame ? null : after(start, LONGEST_WAIT_MS);
}

function stopWaitingRefusal(evidence: Evidence, now: Date): ErrorCode | null {
  if (!isOnline(evidence)) return 'forbidden';
  const from = stopWaitingFrom(evidence);
  if (!from) return 'doctor_called';
  return now < from ? 'too_early' : null;
}

/** Why the visit cannot end that way now, or null if it can. */
export function outcomeRefusal(evidence: Evidence, outcome: Outcome, now: Date): ErrorCode | null {
  if (evidence.visit.status !== 'booked') return 'visit_closed';
  if (isBlocked(evidence, now)) return 'visit_blocked';
  if (outcome === 'no_show') return noShowRefusal(evidence, now);
  if (outcome === 'doctor_late') return stopWaitingRefusal(evidence, now);
  return now < completeFrom(evidence.visit) ? 'too_early' : null;
}

/** The patient is not at fault if the clinic never had the booking, or it was blocked at its start. */
export function refundsNoShow({ visit, invoice }: Evidence): boolean {
  return !visit.confirmed || Boolean(invoice?.paidAt && invoice.paidAt > visit.start);
}

/** Why the doctor is asked before completing, or null if nothing suggests a slip. */
export function completionDoubt(
  evidence: Evidence,
  now: Date,
): 'not_started' | 'no_attempt' | null {
  const { start } = evidence.visit;
  if (now < start) return 'not_started';
  const untried = isOnline(evidence) && attemptsSince(evidence, roomOpensAt(start)).length === 0;
  return untried ? 'no_attempt' : null;
}
