import { and, eq, sql } from 'drizzle-orm';
import { statement, type Db } from '../../../db/database';
import { together } from '../../../db/pipeline';
import { placeholdersOf } from '../../../db/placeholders';
import { bankOrders, type OrderRow } from '../../../db/tables';
import type { Context } from '../../../platform/context';
import { found } from '../../../platform/errors';
import type { Tx } from '../../../platform/transaction';
import { keepCard } from '../cards/keep-card';
import { lockBill, readBill, saveInvoice, type Bill } from '../invoices/bill';
import { standingOf } from '../invoices/invoice-state';
import { notifyOfPayment } from '../invoices/notices';
import { isCharging, isOpen } from './order';
import {
  STATE_COLUMNS,
  transition,
  type BankCall,
  type Effect,
  type OrderEvent,
  type Transition,
} from './transition';

/** An order after an event, and what it now needs from the bank. */
export interface Progress {
  bill: Bill;
  order: OrderRow;
  call: BankCall | undefined;
}

function transitionIn(bill: Bill, order: OrderRow, event: OrderEvent, now: Date): Transition {
  return transition(order, event, {
    now,
    invoice: { standing: standingOf(bill, now), amountAmd: bill.invoice.amountAmd },
    otherIsCharging: bill.orders.some((other) => other !== order && isCharging(other)),
  });
}

/** Carries out one effect of a transition, after the order and its invoice have been saved. */
async function carryOut(tx: Tx, bill: Bill, order: OrderRow, effect: Effect): Promise<void> {
  const { invoice } = bill;
  switch (effect.type) {
    case 'pay_invoice':
      return dropAttempts(tx, bill, bill.orders);
    case 'fail_invoice':
      // While somebody else is still paying, the invoice has not failed.
      return invoice.status === 'failed' ? notifyOfPayment(tx, invoice, 'failed') : undefined;
    case 'keep_card':
      return keepCard(tx, order, effect.charge);
    case 'notify': {
      const amount = order.chargedAmd ?? invoice.amountAmd;
      return notifyOfPayment(tx, invoice, effect.notice, { amount });
    }
  }
}

const saveState = statement((db) =>
  db
    .update(bankOrders)
    .set(placeholdersOf(bankOrders, STATE_COLUMNS))
    .where(eq(bankOrders.id, sql.placeholder('id')))
    .prepare('save_order_state'),
);

/**
 * Saves a transition of an order that was read under the bill's lock. Nothing else writes an
 * order's state.
 */
async function advance(tx: Tx, bill: Bill, order: OrderRow, event: OrderEvent): Promise<Progress> {
  const now = new Date();
  const { changes, effects = [], call } = transitionIn(bill, order, event, now);
  if (changes) {
    Object.assign(order, changes);
    const has = (type: Effect['type']): boolean => effects.some((effect) => effect.type === type);
    await together([
      saveState(tx.db).execute(order),
      saveInvoice(tx, bill, {
        ...(has('pay_invoice') && { paidAt: now }),
        ...(has('fail_invoice') && { failedAt: now }),
      }),
    ]);
    for (const effect of effects) await carryOut(tx, bill, order, effect);
  }
  return { bill, order, call };
}

const makeDue = statement((db) =>
  db
    .update(bankOrders)
    .set(placeholdersOf(bankOrders, ['nextCheckAt']))
    // With `not settled`, PostgreSQL would walk the index of all unsettled orders to find this one.
    .where(
      and(eq(bankOrders.id, sql.placeholder('orderId')), sql`${bankOrders.settled} is not true`),
    )
    .prepare('check_order_now'),
);

/** Has the order's background check run now instead of at its next time. */
export async function checkNow(db: Db, orderId: string): Promise<void> {
  await makeDue(db).execute({ orderId, nextCheckAt: new Date() });
}

/**
 * Applies an event for a caller that holds the bill's lock. Any call to the bank is left to the
 * order's background check.
 */
export async function applyEvent(
  tx: Tx,
  bill: Bill,
  order: OrderRow,
  event: OrderEvent,
): Promise<void> {
  const { call } = await advance(tx, bill, order, event);
  if (call) await checkNow(tx.db, order.id);
}

export async function dropAttempts(tx: Tx, bill: Bill, orders: OrderRow[]): Promise<void> {
  for (const order of orders.filter(isOpen)) await applyEvent(tx, bill, order, { type: 'dropped' });
}

/**
 * Applies an event for a caller that holds no lock. The order is read again, since it may have
 * changed during a call to the bank. Most events change nothing, and those take no lock.
 */
export async function recordEvent(
  context: Context,
  { id, invoiceId }: Pick<OrderRow, 'id' | 'invoiceId'>,
  event: OrderEvent,
): Promise<Progress> {
  const orderIn = (bill: Bill): OrderRow => found(bill.orders.find((order) => order.id === id));
  const seen = await readBill(context.db, invoiceId);
  const { changes, call } = transitionIn(seen, orderIn(seen), event, new Date());
  if (!changes) return { bill: seen, order: orderIn(seen), call };
  return context.transact(async (tx) => {
    const bill = await lockBill(tx, seen.invoice);
    return advance(tx, bill, orderIn(bill), event);
  });
}
