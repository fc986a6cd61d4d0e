import { after, FAILED_FOR_MS, unpaidDeadline, type InvoiceStatus } from '@portal/contract';
import type { InvoiceRow, VisitRow } from '../../../db/tables';

/**
 * `failed` reads as `unpaid` after a few seconds, so that no job has to run before the user can
 * retry.
 */
export function invoiceStatusAt(
  { status, failedAt }: Pick<InvoiceRow, 'status' | 'failedAt'>,
  now: Date,
): InvoiceStatus {
  if (status !== 'failed') return status;
  return failedAt && now < after(failedAt, FAILED_FOR_MS) ? 'failed' : 'unpaid';
}

export function isDue(invoice: Pick<InvoiceRow, 'status' | 'voidedAt'>): boolean {
  return invoice.status !== 'paid' && !invoice.voidedAt;
}

/**
 * `overdue`: the last moment to pay has passed, and the visit is about to be cancelled and the
 * invoice voided.
 */
export type InvoiceStanding = 'payable' | 'overdue' | 'paid' | 'voided';

export function standingOf(
  {
    invoice,
    visit,
  }: { invoice: InvoiceRow; visit: Pick<VisitRow, 'serviceType' | 'start' | 'end'> },
  now: Date,
): InvoiceStanding {
  if (invoice.paidAt) return 'paid';
  if (invoice.voidedAt) return 'voided';
  return now < unpaidDeadline(visit) ? 'payable' : 'overdue';
}
