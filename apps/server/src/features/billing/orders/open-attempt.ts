import { after, HOUR_MS, type Language, type PayWith } from '@portal/contract';
import { randomUUID } from 'node:crypto';
import { statement } from '../../../db/database';
import { placeholdersOf } from '../../../db/placeholders';
import { bankOrders, type CardRow, type OrderRow, type PayerDevice } from '../../../db/tables';
import type { PatientCaller } from '../../../platform/context';
import { found, Refusal } from '../../../platform/errors';
import type { Tx } from '../../../platform/transaction';
import { hasExpired, readCards } from '../cards/saved-cards';
import { saveInvoice, type Bill } from '../invoices/bill';
import { standingOf } from '../invoices/invoice-state';
import { dropAttempts } from './apply-event';
import { ordersToFollow } from './follow-order';
import { attemptOf, isCharging, pageToOpen } from './order';

/** Far more than a person needs, and too few to try out stolen cards with. */
const MAX_ATTEMPTS_PER_HOUR = 30;

export interface PayRequest {
  caller: PatientCaller;
  invoiceId: string;
  payWith: PayWith;
  device: PayerDevice;
  origin: string;
  language: Language;
}

/** Null stands for a new card on the bank's page. */
function chooseCard(saved: CardRow[], { cardId, newCard }: PayWith): CardRow | null {
  if (newCard) return null;
  if (cardId) return found(saved.find(({ id }) => id === cardId.toLowerCase()));
  return saved.find((card) => card.isDefault) ?? null;
}

/**
 * Whether this request can continue the open attempt. That one's pages link back to the origin at
 * which it began, so the origin must match.
 */
function canJoin(open: OrderRow, card: CardRow | null, request: PayRequest, now: Date): boolean {
  const { payWith, origin } = request;
  const canGoOn = open.state === 'starting' || pageToOpen(open, now) !== null;
  const choseNothing = !payWith.cardId && !payWith.newCard;
  return canGoOn && open.origin === origin && (choseNothing || open.cardId === (card?.id ?? null));
}

function limitAttempts({ orders }: Bill, userId: string, now: Date): void {
  const since = after(now, -HOUR_MS);
  const recent = orders.filter((order) => order.userId === userId && order.createdAt > since);
  if (recent.length >= MAX_ATTEMPTS_PER_HOUR) throw new Refusal('rate_limited');
}

const insertOrder = statement((db) => {
  const given = placeholdersOf(bankOrders, [
    'id',
    'invoiceId',
    'userId',
    'payerPersonId',
    'cardId',
    'device',
    'origin',
    'language',
    'createdAt',
    'checkLease',
  ]);
  return db
    .insert(bankOrders)
    .values({ ...given, state: 'starting' })
    .returning()
    .prepare('insert_order');
});

/**
 * Creates an order, leased to this server so that it can start at once. Returns null when none is
 * needed: the invoice is paid, somebody's charge is on its way, or the caller can continue their
 * open attempt.
 */
export async function openAttempt(
  tx: Tx,
  bill: Bill,
  request: PayRequest,
): Promise<OrderRow | null> {
  const { caller, payWith, device, origin, language } = request;
  const { invoice, orders } = bill;
  const now = new Date();
  if (invoice.status === 'paid' && !invoice.refund) return null;
  if (standingOf(bill, now) !== 'payable') throw new Refusal('invoice_voided');

  const card = chooseCard(await readCards(tx.db, caller), payWith);
  const own = attemptOf(orders, caller);
  if (orders.some(isCharging) || (own && canJoin(own, card, request, now))) return null;
  if (card && hasExpired(card, now)) throw new Refusal('card_expired');
  limitAttempts(bill, caller.userId, now);

  const earlier = orders.filter((order) => order.userId === caller.userId);
  await dropAttempts(tx, bill, earlier);
  const [inserted] = await insertOrder(tx.db).execute({
    id: randomUUID(),
    invoiceId: invoice.id,
    userId: caller.userId,
    payerPersonId: caller.personId,
    cardId: card?.id,
    device: card && device,
    origin,
    language,
    createdAt: now,
    checkLease: after(now, ordersToFollow.leaseMs),
  });
  const order = found(inserted);
  orders.push(order);
  await saveInvoice(tx, bill);
  return order;
}
