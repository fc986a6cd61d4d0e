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

/** The app gives up after 15 s. What the bank has not answered by now goes on without the caller. */
const PATIENCE_MS = 9 * SECOND_MS;
const LOOK_BACK_MS = 4 * SECOND_MS;
const MAX_LOOK_BACKS = 3;
const POLL_MS = 150;

/** A page may have been paid or declined a moment ago. Knowing it spares a second charge and its refund. */
function lookBack(context: Context, orders: OrderRow[]): Promise<unknown> {
  const payable = orders.filter(
    (order) => order.pageUrl && !order.settled && !order.chargedAt && !isBeingSent(order),
  );
  return Promise.allSettled(
    payable.slice(-MAX_LOOK_BACKS).map(async (order) => {
      const status = await context.bank.readStatus(refOf(order));
      const { call } = await recordEvent(context, order, { type: 'status_read', status });
      if (call) await checkNow(context.db, order.id);
    }),
  );
}

/** Follows a new order at once. The payer waits for that, unless the issuer needs their browser first. */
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

/** It polls, since a double tap must get the same page as the first, which may be on another server. */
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
  await waitAtMost(LOOK_BACK_MS, lookBack(context, orders));

  const opened = await context.transact(async (tx) =>
    openAttempt(tx, await lockBill(tx, invoice), request),
  );
  if (opened) await startOrder(context, opened, deadline);
  const view = await readOnceAnswered(context, request, deadline);

  const order = view.orders.find(({ id }) => id === opened?.id);
  if (order?.state === 'interrupted' && !order.cardId) throw new Refusal('bank_unavailable');
  return presentInvoice(view, request.caller, new Date());
}
