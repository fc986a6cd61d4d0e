import { SECOND_MS, type Invoice } from '@portal/contract';
import { setTimeout } from 'node:timers/promises';
import type { OrderRow } from '../../../db/tables';
import type { Context } from '../../../platform/context';
import { Refusal } from '../../../platform/errors';
import { runLeased } from '../../../platform/jobs/owed-runner';
import { waitAtMost } from '../../../platform/wait';
import { lockBill, readBill } from '../invoices/bill';
import { presentInvoice, type InvoiceView } from '../invoices/present';
import { readInvoice, readOwnInvoice } from '../invoices/read-invoices';
import { checkNow, recordEvent } from './apply-event';
import { ordersToFollow } from './follow-order';
import { openAttempt, type PayRequest } from './open-attempt';
import { attemptOf, isBeingSent, isCharging, pageToOpen, refOf } from './order';

/**
 * How long Pay waits for the bank; the app gives up after 15 s. After that the payment goes on in
 * the background.
 */
const PATIENCE_MS = 9 * SECOND_MS;
const EARLIER_ORDERS_WAIT_MS = 4 * SECOND_MS;
const MAX_EARLIER_ORDERS = 3;
const POLL_MS = 150;

/**
 * Asks the bank about the invoice's earlier orders. One may have just been paid on its page, and
 * knowing that avoids a second charge and its refund.
 */
function checkEarlierOrders(context: Context, orders: OrderRow[]): Promise<unknown> {
  const payable = orders.filter(
    (order) => order.pageUrl && !order.settled && !order.chargedAt && !isBeingSent(order),
  );
  return Promise.allSettled(
    payable.slice(-MAX_EARLIER_ORDERS).map(async (order) => {
      const status = await context.bank.readStatus(refOf(order));
      const { call } = await recordEvent(context, order, { type: 'status_read', status });
      if (call) await checkNow(context.db, order.id);
    }),
  );
}

/**
 * Starts a new order's calls to the bank, and waits until they end or the issuer needs the payer's
 * browser.
 */
async function startOrder(context: Context, order: OrderRow, deadline: number): Promise<void> {
  const finished = runLeased(context, ordersToFollow, order).then(() => true);
  while (!(await waitAtMost(POLL_MS, finished)) && performance.now() < deadline) {
    const { orders } = await readBill(context.db, order.invoiceId);
    if (orders.some((each) => each.id === order.id && isCharging(each) && each.pageUrl)) return;
  }
}

/** Whether some server is talking to the bank about it, and has nothing to show the payer yet. */
function isAboutToAnswer(order: OrderRow, now: Date): boolean {
  const isLeased = order.checkLease !== null && order.checkLease > now;
  return isLeased && isBeingSent(order) && !pageToOpen(order, now);
}

/**
 * Waits until the bank has answered the caller's attempt. It polls the database, since the second
 * request of a double tap may reach another server and must get the same page.
 */
async function readOnceAnswered(
  { db }: Context,
  { caller, invoiceId }: PayRequest,
  deadline: number,
): Promise<InvoiceView> {
  for (;;) {
    const view = await readInvoice(db, invoiceId);
    const own = attemptOf(view.orders, caller);
    if (!own || !isAboutToAnswer(own, new Date()) || performance.now() >= deadline) return view;
    await setTimeout(POLL_MS);
  }
}

/** The order is committed before the bank hears of it, so that another server can take it over. */
export async function payInvoice(context: Context, request: PayRequest): Promise<Invoice> {
  const deadline = performance.now() + PATIENCE_MS;
  const { invoice, orders } = await readOwnInvoice(context, request.caller, request.invoiceId);
  await waitAtMost(EARLIER_ORDERS_WAIT_MS, checkEarlierOrders(context, orders));

  const opened = await context.transact(async (tx) =>
    openAttempt(tx, await lockBill(tx, invoice), request),
  );
  if (opened) await startOrder(context, opened, deadline);
  const view = await readOnceAnswered(context, request, deadline);

  const order = view.orders.find(({ id }) => id === opened?.id);
  if (order?.state === 'interrupted' && !order.cardId) throw new Refusal('bank_unavailable');
  return presentInvoice(view, request.caller, new Date());
}
