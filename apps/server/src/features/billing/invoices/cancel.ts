import { eq } from 'drizzle-orm';
import { invoices } from '../../../db/tables/billing';
import type { Tx } from '../../../platform/transaction';
import { readBill, saveBill, saveOrder } from './bill';
import { isDue } from './invoice-state';

/**
 * Voids the visit's invoice, or owes its payment back in full. The caller holds the person's lock.
 * A repeat, or a free visit, changes nothing.
 */
export async function closeInvoiceOfCancelledVisit(tx: Tx, visitId: string): Promise<void> {
  const bill = await readBill(tx, eq(invoices.visitId, visitId));
  if (!bill) return;
  const now = new Date();
  if (isDue(bill.invoice)) return saveBill(tx, bill, { voidedAt: now });

  const payment = bill.orders.find((order) => order.chargeKind === 'payment');
  if (!payment || payment.refundOwedAt) return;
  await saveOrder(tx, payment, { refundOwedAt: now, settled: false, nextCheckAt: now });
  await saveBill(tx, bill);
}
