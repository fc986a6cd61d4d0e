import type { InvoiceStatus, RefundStatus } from '@portal/contract';
import { eq, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { statement, type Db } from '../../../db/database';
import { together } from '../../../db/pipeline';
import { placeholdersOf } from '../../../db/placeholders';
import { bankOrders, invoices, visits } from '../../../db/tables';
import type { InvoiceRow, OrderRow, VisitRow } from '../../../db/tables';
import { found } from '../../../platform/errors';
import type { Tx } from '../../../platform/transaction';
import { lockOwner } from '../../people';
import { isOpen } from '../orders/order';

/**
 * An invoice with its visit and all its orders. Code that saves one of these rows updates this
 * object too.
 */
export interface Bill {
  invoice: InvoiceRow;
  visit: Pick<VisitRow, 'doctorId' | 'serviceType' | 'start' | 'end'>;
  orders: OrderRow[];
}

function billReader(name: string, key: PgColumn): (db: Db, id: string) => Promise<Bill | null> {
  const { doctorId, serviceType, start, end } = visits;
  const query = statement((db) =>
    db
      .select({
        invoice: invoices,
        visit: { doctorId, serviceType, start, end },
        order: bankOrders,
      })
      .from(invoices)
      .innerJoin(visits, eq(visits.id, invoices.visitId))
      .leftJoin(bankOrders, eq(bankOrders.invoiceId, invoices.id))
      .where(eq(key, sql.placeholder('id')))
      .prepare(name),
  );
  return async (db, id) => {
    const rows = await query(db).execute({ id });
    const [first] = rows;
    if (!first) return null;
    const orders = rows.flatMap(({ order }) => order ?? []);
    return { invoice: first.invoice, visit: first.visit, orders };
  };
}

const findBill = billReader('read_bill', invoices.id);
/** Null for a free visit. */
export const findBillOfVisit = billReader('read_bill_of_visit', invoices.visitId);

export async function readBill(db: Db, invoiceId: string): Promise<Bill> {
  return found(await findBill(db, invoiceId));
}

export async function lockBill(
  tx: Tx,
  { id, personId }: Pick<InvoiceRow, 'id' | 'personId'>,
): Promise<Bill> {
  const [owner, bill] = await together([lockOwner(tx, personId), readBill(tx.db, id)]);
  // A merge, or the undoing of one, may have given the invoice to somebody else.
  const wasLocked = owner.id === personId && bill.invoice.personId === personId;
  return wasLocked ? bill : lockBill(tx, bill.invoice);
}

function statusOf(invoice: InvoiceRow, orders: OrderRow[], justFailed: boolean): InvoiceStatus {
  if (invoice.paidAt) return 'paid';
  if (invoice.voidedAt) return 'unpaid';
  if (orders.some(isOpen)) return 'pending';
  return justFailed || invoice.status === 'failed' ? 'failed' : 'unpaid';
}

/** The invoice's refund status. A surplus charge is refunded too, but does not count here. */
function refundOf(orders: OrderRow[]): RefundStatus | null {
  const owed = orders.filter((order) => order.refundOwedAt && order.chargeKind !== 'surplus');
  if (owed.length === 0) return null;
  return owed.every((order) => order.refundedAt) ? 'done' : 'pending';
}

const updateInvoice = statement((db) =>
  db
    .update(invoices)
    .set(
      placeholdersOf(invoices, ['status', 'refund', 'paidAt', 'failedAt', 'voidedAt', 'reportAt']),
    )
    .where(eq(invoices.id, sql.placeholder('id')))
    .prepare('update_invoice'),
);

/** The one place that sets an invoice's status and refund: from its orders, after any change to them. */
export async function saveInvoice(
  tx: Tx,
  { invoice, visit, orders }: Bill,
  changes: Partial<Pick<InvoiceRow, 'paidAt' | 'failedAt' | 'voidedAt'>> = {},
): Promise<void> {
  const status = statusOf({ ...invoice, ...changes }, orders, 'failedAt' in changes);
  const refund = refundOf(orders);
  const changed =
    status !== invoice.status || refund !== invoice.refund || Object.keys(changes).length > 0;
  if (changed) {
    Object.assign(invoice, changes, { status, refund });
    await updateInvoice(tx.db).execute({ ...invoice, reportAt: new Date() });
    tx.publish([`person:${invoice.personId}`], { kind: 'visit', id: invoice.visitId });
  }
  // An unpaid visit is blocked, and the doctor's page must show that it no longer is.
  if (changes.paidAt) {
    tx.publish([`doctor:${visit.doctorId}`], { kind: 'visit', id: invoice.visitId });
  }
  tx.publish([`person:${invoice.personId}`], { kind: 'invoice', id: invoice.id });
}
