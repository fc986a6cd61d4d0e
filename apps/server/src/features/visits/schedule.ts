import {
  after,
  cancelDeadline,
  CLOSING_TIME_MS,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  payDeadline,
  roomOpensAt,
  SECOND_MS,
  unpaidDeadline,
  type CancelReason,
} from '@portal/contract';
import type { ConsultationRow, InvoiceRow, VisitRow } from '../../db/tables';

const REMINDER_LEADS_MS = [DAY_MS, HOUR_MS];
/** Long enough for the record to be read, and a dead patient's visit cancelled, before a reminder. */
const RECHECK_LEAD_MS = MINUTE_MS;
const COMPLETE_EARLY_MS = 15 * MINUTE_MS;

/** A visit with as much of its invoice and its call as its timing depends on. */
export interface BilledVisit {
  visit: VisitRow;
  invoice: Pick<InvoiceRow, 'status'> | null;
  consultation?: Pick<ConsultationRow, 'connectedAt'> | null;
}

/** The deadline's own second still counts. */
export function isOpenToChange(start: Date, now: Date): boolean {
  return now < after(cancelDeadline(start), SECOND_MS);
}

function timeChosenAt({ movedAt, createdAt }: VisitRow): Date {
  return movedAt ?? createdAt;
}

/** The clinic still cannot see the visit, a minute after its time was chosen. */
export function isConfirmationLate(visit: VisitRow, now: Date): boolean {
  const lateFrom = after(timeChosenAt(visit), MINUTE_MS);
  return visit.status === 'booked' && !visit.confirmed && now >= lateFrom;
}

export function completeFrom({ start }: VisitRow): Date {
  return after(start, -COMPLETE_EARLY_MS);
}

export function expectedStart({ start, delayMinutes }: VisitRow): Date {
  return after(start, delayMinutes * MINUTE_MS);
}

export function awaitsPayment({ visit, invoice }: BilledVisit): boolean {
  return visit.status === 'booked' && invoice !== null && invoice.status !== 'paid';
}

export function isBlocked(billed: BilledVisit, now: Date): boolean {
  return awaitsPayment(billed) && now >= payDeadline(billed.visit.start);
}

/** Earliest first, without those whose moment had passed when the time was chosen. */
export function reminderMoments(visit: VisitRow): Date[] {
  if (visit.status !== 'booked') return [];
  const chosenAt = timeChosenAt(visit);
  return REMINDER_LEADS_MS.map((lead) => after(visit.start, -lead)).filter((at) => at >= chosenAt);
}

export function isReminderNear(visit: VisitRow, now: Date): boolean {
  return reminderMoments(visit).some((at) => now < at && after(at, -RECHECK_LEAD_MS) <= now);
}

/** When and how a booked visit ends if nobody does anything. */
export function lapseOf(
  billed: BilledVisit,
): { at: Date; ending: CancelReason | 'completed' } | null {
  const { visit, consultation } = billed;
  if (awaitsPayment(billed)) return { at: unpaidDeadline(visit), ending: 'unpaid' };
  if (visit.serviceType !== 'consultation') return null;
  const ending = consultation?.connectedAt ? 'completed' : 'not_held';
  return { at: after(visit.end, CLOSING_TIME_MS), ending };
}

/** The first check of the record, reminder, opening of the room or lapse after `since`. */
export function nextDueOf(billed: BilledVisit, since: Date): Date | null {
  const { visit } = billed;
  const opening = visit.serviceType === 'consultation' ? roomOpensAt(visit.start) : undefined;
  const reminders = reminderMoments(visit).flatMap((at) => [after(at, -RECHECK_LEAD_MS), at]);
  const moments = [...reminders, opening, lapseOf(billed)?.at];
  return moments.find((moment) => moment && moment > since) ?? null;
}

/** For a visit that has just been booked or moved. A reminder due at that very moment is still sent. */
export function firstDueOf(billed: BilledVisit): Date | null {
  return nextDueOf(billed, after(timeChosenAt(billed.visit), -1));
}
