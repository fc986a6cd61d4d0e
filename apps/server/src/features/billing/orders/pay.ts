import {
  after,
  HOUR_MS,
  SECOND_MS,
  type Invoice,
  type Language,
  type PayWith,
} from '@portal/contract';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { bankOrders, type CardRow, type OrderRow } from '../../../db/tables/billing';
import type { Context, PatientCaller } from '../../../platform/context';
import { found, Refusal } from '../../../platform/errors';
import { logFailure } from '../../../platform/log';
import type { Tx } from '../../../platform/transaction';
import { waitAtMost } from '../../../platform/wait';
import { saveBill, saveOrder, type Bill } from '../invoices/bill';
import { hasExpired, readCards } from '../cards/saved-cards';
import { lockBill } from './change-order';
import { SHORTEST_WAIT_MS } from './follow-order';
import { isPayable } from '../invoices/invoice-state';
import { attemptOf, canReplace, isBusy, isOpen, pageToResume } from './order';
import { presentInvoice, type InvoiceView } from '../invoices/present';
import { readInvoice, readOwnInvoice } from '../invoices/read-invoices';
import { checkOrder } from './record-status';
import { CLAIM_MS, startOrder } from './start-order';

/** The app gives up after 15 s. What the bank has not answered by now goes on without the caller. */
const PATIENCE_MS = 9 * SECOND_MS;
const LOOK_BACK_MS = 4 * SECOND_MS;
const MAX_LOOK_BACKS = 3;
const JOIN_POLL_MS = 150;
/** Far more than a person needs, and too few to try out stolen cards with. */
const MAX_ATTEMPTS_PER_HOUR = 30;

interface PayRequest {
  caller: PatientCaller;
  invoiceId: string;
  payWith: PayWith;
  origin: string;
  language: Language;
}

/** A page may have been paid or declined a moment ago. Knowing it spares a second charge and its refund. */
function lookBack(context: Context, { invoice, orders }: InvoiceView): Promise<unknown> {
  const { personId, amountAmd } = invoice;
  const payable = orders.filter((order) => order.pageUrl && !order.settled && !order.chargedAt);
  return Promise.allSettled(
    payable
      .slice(-MAX_LOOK_BACKS)
      .map((order) => checkOrder(context, { order, personId, amountAmd })),
  );
}

/** Null stands for a new card on the bank's page. */
function chooseCard(saved: CardRow[], { cardId, newCard }: PayWith): CardRow | null {
  if (newCard) return null;
  if (cardId) return found(saved.find(({ id }) => id === cardId.toLowerCase()));
  return saved.find((card) => card.isDefault) ?? null;
}

function shouldJoin(open: OrderRow, card: CardRow | null, payWith: PayWith, now: Date): boolean {
  if (!canReplace(open)) return true;
  const canGoOn = open.state === 'starting' || pageToResume(open, now) !== null;
  const choseNothing = !payWith.cardId && !payWith.newCard;
  return canGoOn && (choseNothing || open.cardId === (card?.id ?? null));
}

function limitAttempts({ orders }: Bill, userId: string, now: Date): void {
  const since = after(now, -HOUR_MS);
  const recent = orders.filter((order) => order.userId === userId && order.createdAt > since);
  if (recent.length >= MAX_ATTEMPTS_PER_HOUR) throw new Refusal('rate_limited');
}

/** The order to start, or null when the invoice is paid or the caller's open attempt serves. */
async function openAttempt(tx: Tx, bill: Bill, request: PayRequest): Promise<OrderRow | null> {
  const { caller, payWith, origin, language } = request;
  const { invoice } = bill;
  const now = new Date();
  if (invoice.status === 'paid' && !invoice.refund) return null;
  if (!isPayable(invoice, bill.visit, now)) throw new Refusal('invoice_voided');

  const card = chooseCard(await readCards(tx.db, caller), payWith);
  const own = attemptOf(bill.orders, caller);
  if (own && shouldJoin(own, card, payWith, now)) return null;
  if (card && hasExpired(card, now)) throw new Refusal('card_expired');
  limitAttempts(bill, caller.userId, now);

  const replaced = bill.orders.find((order) => isOpen(order) && order.userId === caller.userId);
  if (replaced) await saveOrder(tx, replaced, { state: 'dropped' });
  const nextCheckAt = after(now, SHORTEST_WAIT_MS);
  const [inserted] = await tx.db
    .insert(bankOrders)
    .values({
      id: randomUUID(),
      invoiceId: invoice.id,
      userId: caller.userId,
      payerPersonId: caller.personId,
      cardId: card?.id,
      origin,
      language,
      createdAt: now,
      state: 'starting',
      busyUntil: after(now, CLAIM_MS),
      nextCheckAt,
    })
    .returning();
  const order = found(inserted);
  bill.orders.push(order);
  await saveBill(tx, bill);
  return order;
}

/** A double tap gets the same page as the first tap, which may be on another server. */
async function readOnceStarted(
  context: Context,
  { caller, invoiceId }: PayRequest,
  timeLeft: () => number,
): Promise<Invoice> {
  for (;;) {
    const view = await readInvoice(context.db, invoiceId);
    const now = new Date();
    const own = attemptOf(view.orders, caller);
    if (!own || !isBusy(own, now) || timeLeft() <= 0) return presentInvoice(view, caller, now);
    await setTimeout(JOIN_POLL_MS);
  }
}

/** The attempt and the job that follows it are committed before the bank is called. */
export async function payInvoice(context: Context, request: PayRequest): Promise<Invoice> {
  const deadline = performance.now() + PATIENCE_MS;
  const timeLeft = (): number => deadline - performance.now();
  const view = await readOwnInvoice(context, request.caller, request.invoiceId);
  const { id, personId, amountAmd } = view.invoice;
  await waitAtMost(Math.min(LOOK_BACK_MS, timeLeft()), lookBack(context, view));

  const order = await context.transact(async (tx) =>
    openAttempt(tx, await lockBill(tx, personId, id), request),
  );
  if (order) {
    const started = startOrder(context, { order, personId, amountAmd }).catch((err: unknown) => {
      logFailure(context.log, err, 'a payment did not start');
      // A saved card's payment goes on in the job; without a page there is nothing to go on with.
      if (!order.cardId) throw err;
    });
    await waitAtMost(timeLeft(), started);
  }
  return readOnceStarted(context, request, timeLeft);
}
