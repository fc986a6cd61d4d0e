import { invoices, owedReport } from '../../../db/tables';
import { REPORT_LEASE_MS } from '../../../gateways/ehealth';
import type { Context } from '../../../platform/context';
import type { OwedWork } from '../../../platform/jobs/owed-work';

async function reportInvoice(
  context: Context,
  invoice: typeof invoices.$inferSelect,
): Promise<void> {
  const { id, visitId, personId, amountAmd, status, refund, createdAt } = invoice;
  await context.ehealth.reportInvoice({
    reportId: id,
    reportedId: invoice.reportedId,
    visitId,
    personId,
    amountAmd,
    // `failed` becomes `unpaid` by the clock, with no new report, so it is reported as `unpaid`
    // from the start.
    status: status === 'failed' ? 'unpaid' : status,
    voided: invoice.voidedAt !== null,
    refund,
    createdAt,
  });
}

export const invoiceReports: OwedWork<typeof invoices> = {
  name: 'billing.reportInvoice',
  lane: 'ehealth',
  table: invoices,
  columns: owedReport(invoices, invoices.id),
  leaseMs: REPORT_LEASE_MS,
  run: reportInvoice,
};
