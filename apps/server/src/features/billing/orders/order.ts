import { after } from '@portal/contract';
import type { AttemptState, OrderRow } from '../../../db/tables';
import { ORDER_LIFE_MS, type OrderRef } from '../../../gateways/bank';
import type { CardOwner } from '../cards/saved-cards';

const OPEN_STATES: AttemptState[] = ['starting', 'charging', 'on_page', 'undecided'];

/** Whether the user is still waiting on this attempt. */
export function isOpen({ state }: Pick<OrderRow, 'state'>): boolean {
  return OPEN_STATES.includes(state);
}

/**
 * Whether the server, and not the payer, must act next: by registering the order or by sending its
 * charge.
 */
export function isBeingSent({ state }: Pick<OrderRow, 'state'>): boolean {
  return state === 'starting' || state === 'charging';
}

/** While a saved card's charge is on its way, another attempt could only take the money twice. */
export function isCharging({ state }: Pick<OrderRow, 'state'>): boolean {
  return state === 'charging';
}

export function isMadeBy(order: OrderRow, { userId, personId }: CardOwner): boolean {
  return order.userId === userId && order.payerPersonId === personId;
}

export function attemptOf(orders: OrderRow[], payer: CardOwner): OrderRow | undefined {
  return orders.find((order) => isOpen(order) && isMadeBy(order, payer));
}

export function hasLapsed({ createdAt }: Pick<OrderRow, 'createdAt'>, now: Date): boolean {
  return now >= after(createdAt, ORDER_LIFE_MS);
}

/**
 * The page that the payer must open now, if any. During a saved card's charge it is the issuer's
 * device check.
 */
export function pageToOpen(order: OrderRow, now: Date): string | null {
  const needsPayer = order.state === 'on_page' || isCharging(order);
  return needsPayer && !hasLapsed(order, now) ? order.pageUrl : null;
}

export function refOf({ id, cardId }: Pick<OrderRow, 'id' | 'cardId'>): OrderRef {
  return { id, withSavedCard: cardId !== null };
}

/** The portal's own pages: where the bank sends the payer back, and the two ways to the card's issuer. */
export const orderPages = {
  return: '/pay/:id/return',
  deviceCheck: '/pay/:id/device',
  verify: '/pay/:id/verify',
};

export function orderPageUrl(
  { id, origin }: Pick<OrderRow, 'id' | 'origin'>,
  page: keyof typeof orderPages,
): string {
  return origin + orderPages[page].replace(':id', id);
}
