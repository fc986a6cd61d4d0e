import {
  after,
  cancelDeadline,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  payDeadline,
  SECOND_MS,
  type CancelReason,
} from '@portal/contract';
import type { InvoiceRow, VisitRow } from '../../db/tables';

const REMINDER_LEADS_MS = [DAY_MS, HOUR_MS];
const COMPLETE_EARLY_MS = 15 * MINUTE_MS;
const CONSULTATION_LAPSES_AFTER_MS = DAY_MS;

/** A visit with as much of its invoice as its timing depends on. */
export interface BilledVisit {
  visit: VisitRow;
  invoice: Pick<InvoiceRow, 'status'> | null;
}

/** The deadline's own second still counts. */
export function isOpenToChange(start: Date, now: Date): boolean {
  return now < after(cancelDeadline(start), SECOND_MS);
}

export function completeFrom({ start }: VisitRow): Date {
  return after(start, -COMPLETE_EARLY_MS);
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
  const chosenAt = visit.movedAt ?? visit.createdAt;
  return REMINDER_LEADS_MS.map((lead) => after(visit.start, -lead)).filter((at) => at >= chosenAt);
}

/** When and why a booked visit is cancelled if nobody does anything. */
export function lapseOf(billed: BilledVisit): { at: Date; reason: CancelReason } | null {
  const { end, serviceType } = billed.visit;
  if (awaitsPayment(billed)) return { at: end, reason: 'unpaid' };
  if (serviceType !== 'consultation') return null;
  return { at: after(end, CONSULTATION_LAPSES_AFTER_MS), reason: 'not_held' };
}

/** The first reminder or lapse after `since`. */
export function nextDueOf(billed: BilledVisit, since: Date): Date | null {
  const moments = [...reminderMoments(billed.visit), lapseOf(billed)?.at];
  return moments.find((moment) => moment && moment > since) ?? null;
}
