import type { InvoiceStatus, RefundStatus } from '@portal/contract';
import { eq, type SQL } from 'drizzle-orm';
import { bankOrders, invoices, type InvoiceRow, type OrderRow } from '../../../db/tables/billing';
import { visits, type VisitRow } from '../../../db/tables/visits';
import type { Tx } from '../../../platform/transaction';
import { isDue } from './invoice-state';
import { isOpen } from '../orders/order';

/** An invoice with all its orders, read under the person's lock. The functions below keep it current. */
export interface Bill {
  invoice: InvoiceRow;
  visit: Pick<VisitRow, 'doctorId' | 'start' | 'end'>;
  orders: OrderRow[];
}

export async function readBill(tx: Tx, whichInvoice: SQL): Promise<Bill | null> {
  const visit = { doctorId: visits.doctorId, start: visits.start, end: visits.end };
  const rows = await tx.db
    .select({ invoice: invoices, visit, order: bankOrders })
    .from(invoices)
    .innerJoin(visits, eq(visits.id, invoices.visitId))
    .leftJoin(bankOrders, eq(bankOrders.invoiceId, invoices.id))
    .where(whichInvoice);
  const [first] = rows;
  if (!first) return null;
  const orders = rows.flatMap(({ order }) => order ?? []);
  return { invoice: first.invoice, visit: first.visit, orders };
}

export async function saveOrder(
  tx: Tx,
  order: OrderRow,
  changes: Partial<OrderRow>,
): Promise<void> {
  await tx.db.update(bankOrders).set(changes).where(eq(bankOrders.id, order.id));
  Object.assign(order, changes);
}

function statusOf(invoice: InvoiceRow, orders: OrderRow[], justFailed: boolean): InvoiceStatus {
  if (invoice.paidAt) return 'paid';
  if (invoice.voidedAt) return 'unpaid';
  if (orders.some(isOpen)) return 'pending';
  return justFailed || invoice.status === 'failed' ? 'failed' : 'unpaid';
}

/** A surplus charge is refunded too, but says nothing about the invoice. */
function refundOf(orders: OrderRow[]): RefundStatus | null {
  const owed = orders.filter((order) => order.refundOwedAt && order.chargeKind !== 'surplus');
  if (owed.length === 0) return null;
  return owed.every((order) => order.refundedAt) ? 'done' : 'pending';
}

/** The one place that sets an invoice's status and refund: from its orders, after any change to them. */
export async function saveBill(
  tx: Tx,
  { invoice, visit, orders }: Bill,
  changes: Partial<Pick<InvoiceRow, 'paidAt' | 'failedAt' | 'voidedAt'>> = {},
): Promise<void> {
  const status = statusOf({ ...invoice, ...changes }, orders, 'failedAt' in changes);
  const refund = refundOf(orders);
  const changed =
    status !== invoice.status || refund !== invoice.refund || Object.keys(changes).length > 0;
  if (changed) {
    const update = { ...changes, status, refund };
    await tx.db
      .update(invoices)
      .set({ ...update, reportAt: new Date() })
      .where(eq(invoices.id, invoice.id));
    Object.assign(invoice, update);
    tx.publish([`person:${invoice.personId}`], { kind: 'visit', id: invoice.visitId });
  }
  // Paying lifts a block, which the doctor's page shows.
  if (changes.paidAt) {
    tx.publish([`doctor:${visit.doctorId}`], { kind: 'visit', id: invoice.visitId });
  }
  if (!isDue(invoice)) {
    for (const order of orders.filter(isOpen)) await saveOrder(tx, order, { state: 'dropped' });
  }
  tx.publish([`person:${invoice.personId}`], { kind: 'invoice', id: invoice.id });
}
