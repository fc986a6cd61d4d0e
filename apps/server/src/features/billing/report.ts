import { isAskedFor, lookUp } from '../../db/batch';
import { invoices } from '../../db/tables/billing';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/transaction';

declare module '../../platform/jobs' {
  interface JobPayloads {
    'billing.reportInvoice': { invoiceId: string };
  }
}

const findInvoice = lookUp(
  (db) => db.select().from(invoices).where(isAskedFor(invoices.id)).prepare('invoice_to_report'),
  ({ id }) => id,
);

export function enqueueReport(tx: Tx, invoiceId: string): void {
  tx.enqueue('billing.reportInvoice', { invoiceId }, { key: invoiceId, serialBy: invoiceId });
}

/** Sends the invoice as it stands now, so that a late report never undoes a newer one. */
export async function reportInvoice(context: Context, invoiceId: string): Promise<void> {
  const invoice = await findInvoice(context.db, invoiceId);
  if (!invoice) return;
  const { id, visitId, personId, amountAmd, status, refund, createdAt } = invoice;
  await context.ehealth.reportInvoice({
    id,
    visitId,
    personId,
    amountAmd,
    // No report follows when `failed` lapses.
    status: status === 'failed' ? 'unpaid' : status,
    voided: invoice.voidedAt !== null,
    refund,
    createdAt,
  });
}
