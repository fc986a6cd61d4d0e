import { after, FAILED_FOR_MS, type InvoiceStatus } from '@portal/contract';
import type { InvoiceRow } from '../../../db/tables/billing';

/** `failed` lapses into `unpaid` by the clock, so that no job has to run for the user to retry. */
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

/** An unpaid visit is cancelled at its end, so from then on there is nothing to pay for. */
export function isPayable(invoice: InvoiceRow, visit: { end: Date }, now: Date): boolean {
  return isDue(invoice) && now < visit.end;
}
