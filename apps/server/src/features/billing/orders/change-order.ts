import { after, screens, type FailureReason } from '@portal/contract';
import { and, eq, isNull, lte, or } from 'drizzle-orm';
import type { Db } from '../../../db/database';
import { bankOrders, invoices, type OrderRow } from '../../../db/tables/billing';
import type { Context } from '../../../platform/context';
import { found } from '../../../platform/errors';
import type { Tx } from '../../../platform/transaction';
import { notifyPerson } from '../../inbox';
import { lockPerson } from '../../people';
import { readBill, saveBill, saveOrder, type Bill } from '../invoices/bill';
import { isOpen } from './order';

/** An order as it was read outside any lock, with what never changes about its invoice. */
export interface SeenOrder {
  order: OrderRow;
  personId: string;
  amountAmd: number;
}

export interface LockedOrder {
  tx: Tx;
  bill: Bill;
  order: OrderRow;
  now: Date;
}

export async function lockBill(tx: Tx, personId: string, invoiceId: string): Promise<Bill> {
  await lockPerson(tx, personId);
  return found(await readBill(tx, eq(invoices.id, invoiceId)));
}

/** Reads the order again under the person's lock, since anything may have happened during a bank call. */
export function changeOrder<Result>(
  context: Context,
  seen: SeenOrder,
  change: (locked: LockedOrder) => Promise<Result>,
): Promise<Result> {
  return context.transact(async (tx) => {
    const bill = await lockBill(tx, seen.personId, seen.order.invoiceId);
    const order = found(bill.orders.find(({ id }) => id === seen.order.id));
    return change({ tx, bill, order, now: new Date() });
  });
}

/** Claims the right to move this order's money for a while. False when another server holds it. */
export async function claimOrder(db: Db, order: OrderRow, forMs: number): Promise<boolean> {
  const now = new Date();
  const free = or(isNull(bankOrders.busyUntil), lte(bankOrders.busyUntil, now));
  const claimed = await db
    .update(bankOrders)
    .set({ busyUntil: after(now, forMs) })
    .where(and(eq(bankOrders.id, order.id), free))
    .returning({ id: bankOrders.id });
  return claimed.length > 0;
}

export async function releaseOrder(db: Db, order: OrderRow): Promise<void> {
  await db.update(bankOrders).set({ busyUntil: null }).where(eq(bankOrders.id, order.id));
}

export function tellPatient(
  tx: Tx,
  { id, personId, amountAmd }: Bill['invoice'],
  what: 'due' | 'paid' | 'failed' | 'returning' | 'refunded',
  params: Record<string, string | number> = {},
): Promise<void> {
  return notifyPerson(tx, personId, {
    kind: 'payment',
    key: `paymentNotices.${what}`,
    params: { amount: amountAmd, ...params },
    targetRoute: screens.invoice(id),
  });
}

/** Ends an attempt that the bank refused. It happens once, however often the bank repeats itself. */
export async function failAttempt(locked: LockedOrder, failure: FailureReason): Promise<void> {
  const { tx, bill, order, now } = locked;
  if (!isOpen(order)) return;
  await saveOrder(tx, order, { state: 'failed', failure, endedAt: now });
  await saveBill(tx, bill, { failedAt: now });
  if (bill.invoice.status === 'failed') await tellPatient(tx, bill.invoice, 'failed');
}

/** Ends an attempt that nobody can finish. It is no decline, so the invoice is simply unpaid again. */
export async function interruptAttempt({ tx, bill, order, now }: LockedOrder): Promise<void> {
  if (!isOpen(order)) return;
  await saveOrder(tx, order, { state: 'interrupted', endedAt: now });
  await saveBill(tx, bill);
}
