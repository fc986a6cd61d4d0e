import type { InvoiceRow } from '../../../db/tables';
import type { Tx } from '../../../platform/transaction';
import { applyEvent, dropAttempts } from '../orders/apply-event';
import { findBillOfVisit, lockBill, saveInvoice, type Bill } from './bill';
import { isDue } from './invoice-state';

/** Marks the payment for a refund. False when nothing was paid, or it is already marked. */
async function refundPayment(tx: Tx, bill: Bill): Promise<boolean> {
  const payment = bill.orders.find((order) => order.chargeKind === 'payment');
  if (!payment || payment.refundOwedAt) return false;
  await applyEvent(tx, bill, payment, { type: 'refund_owed' });
  return true;
}

/**
 * Voids the visit's invoice if it is unpaid, and otherwise starts a full refund. The caller holds
 * the person's lock. A second call, or a free visit, changes nothing. Returns the invoice as it is now.
 */
export async function voidOrRefundInvoice(tx: Tx, visitId: string): Promise<InvoiceRow | null> {
  const bill = await findBillOfVisit(tx.db, visitId);
  if (!bill) return null;
  if (isDue(bill.invoice)) {
    await saveInvoice(tx, bill, { voidedAt: new Date() });
    await dropAttempts(tx, bill, bill.orders);
  } else {
    await refundPayment(tx, bill);
  }
  return bill.invoice;
}

/** Starts a full refund without cancelling the visit. False when there is nothing to refund. */
export async function refundVisit(tx: Tx, visitId: string): Promise<boolean> {
  const seen = await findBillOfVisit(tx.db, visitId);
  return seen !== null && refundPayment(tx, await lockBill(tx, seen.invoice));
}
