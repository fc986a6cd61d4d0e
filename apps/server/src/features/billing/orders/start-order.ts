import { after, SECOND_MS } from '@portal/contract';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../../db/database';
import { users } from '../../../db/tables/accounts';
import { cards, type CardRow, type OrderRow } from '../../../db/tables/billing';
import { CALL_TIMEOUT_MS, CHARGE_TIMEOUT_MS, type NewOrder } from '../../../gateways/bank';
import type { Context } from '../../../platform/context';
import { Outage } from '../../../platform/errors';
import { saveBill, saveOrder } from '../invoices/bill';
import {
  changeOrder,
  failAttempt,
  interruptAttempt,
  releaseOrder,
  type LockedOrder,
  type SeenOrder,
} from './change-order';
import { isPayable } from '../invoices/invoice-state';
import { hasLapsed, orderPageUrl, refOf } from './order';
import { checkOrder } from './record-status';

const MARGIN_MS = 5 * SECOND_MS;
/** A claim outlasts the call that it covers, so it runs out only when its server has died. */
export const CLAIM_MS = CALL_TIMEOUT_MS + MARGIN_MS;

function newOrder({ order, amountAmd }: SeenOrder, clientId: string): NewOrder {
  const { language } = order;
  return {
    ...refOf(order),
    amountAmd,
    clientId,
    language,
    returnUrl: orderPageUrl(order, 'return'),
  };
}

async function offerPage(locked: LockedOrder, page: Partial<OrderRow>): Promise<void> {
  await saveOrder(locked.tx, locked.order, { ...page, state: 'on_page' });
  await saveBill(locked.tx, locked.bill);
}

/** Each card is saved under a client id of its own, so forgetting one can never touch another. */
async function openPage(context: Context, seen: SeenOrder): Promise<void> {
  const page = await context.bank.register(newOrder(seen, seen.order.id)).catch(async (error) => {
    await changeOrder(context, seen, interruptAttempt);
    throw error;
  });
  await changeOrder(context, seen, async (locked) => {
    if (!page) return interruptAttempt(locked);
    if (locked.order.state === 'starting') await offerPage(locked, page);
  });
}

/** The order's card, unless it was removed or its account is no longer linked to the payer. */
async function findCard(db: Db, cardId: string): Promise<CardRow | undefined> {
  const [row] = await db
    .select({ card: cards })
    .from(cards)
    .innerJoin(users, and(eq(users.id, cards.userId), eq(users.personId, cards.personId)))
    .where(eq(cards.id, cardId));
  return row?.card;
}

/** The bank refuses a second order with one number, so this is safe to repeat. */
async function registerOnce(context: Context, seen: SeenOrder, card: CardRow): Promise<string> {
  const { bankOrderId } =
    (await context.bank.register(newOrder(seen, card.clientId))) ??
    (await context.bank.readStatus(refOf(seen.order)));
  if (!bankOrderId) throw new Outage('bank', 'an order without its id');
  return bankOrderId;
}

/** The last look before money moves: the invoice may have been paid or voided meanwhile. */
async function beginCharge(locked: LockedOrder, bankOrderId: string): Promise<boolean> {
  const { tx, bill, order, now } = locked;
  if (order.state !== 'starting' && order.state !== 'charging') return false;
  if (!isPayable(bill.invoice, bill.visit, now)) {
    await interruptAttempt(locked);
    return false;
  }
  const busyUntil = after(now, CHARGE_TIMEOUT_MS + MARGIN_MS);
  await saveOrder(tx, order, { state: 'charging', bankOrderId, busyUntil });
  await saveBill(tx, bill);
  return true;
}

/** The bank charges an order at most once, so this is safe to repeat as well. */
async function chargeSavedCard(context: Context, seen: SeenOrder, cardId: string): Promise<void> {
  const card = await findCard(context.db, cardId);
  if (!card || hasLapsed(seen.order, new Date()))
    return changeOrder(context, seen, interruptAttempt);
  const bankOrderId = seen.order.bankOrderId ?? (await registerOnce(context, seen, card));
  if (!(await changeOrder(context, seen, (locked) => beginCharge(locked, bankOrderId)))) return;

  const answer = await context.bank.chargeSavedCard(bankOrderId, card.token, seen.order.language);
  // A refusal may only mean that an earlier call got through.
  const cardRefused =
    answer.kind === 'refused' && (await checkOrder(context, seen)).state === 'untried';

  await changeOrder(context, seen, async (locked) => {
    const { tx, order, now } = locked;
    if (order.state !== 'charging') return;
    if (cardRefused) return failAttempt(locked, 'saved_card_refused');
    if (answer.kind !== 'challenge') return saveOrder(tx, order, { nextCheckAt: now });
    await offerPage(locked, {
      challenge: answer.challenge,
      pageUrl: orderPageUrl(order, 'verify'),
    });
  });
}

/** Takes a claimed order as far as the server can: to the user's page, or to a charge that was sent. */
export async function startOrder(context: Context, seen: SeenOrder): Promise<void> {
  const { cardId } = seen.order;
  try {
    await (cardId ? chargeSavedCard(context, seen, cardId) : openPage(context, seen));
  } finally {
    await releaseOrder(context.db, seen.order);
  }
}
