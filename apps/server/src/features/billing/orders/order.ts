import { after } from '@portal/contract';
import type { AttemptState, OrderRow } from '../../../db/tables/billing';
import { ORDER_LIFE_MS, type OrderRef } from '../../../gateways/bank';
import type { CardOwner } from '../cards/saved-cards';

const OPEN_STATES: AttemptState[] = ['starting', 'charging', 'on_page', 'undecided'];

/** Whether the user is still waiting on this attempt. */
export function isOpen(order: OrderRow): boolean {
  return OPEN_STATES.includes(order.state);
}

export function isMadeBy(order: OrderRow, { userId, personId }: CardOwner): boolean {
  return order.userId === userId && order.payerPersonId === personId;
}

export function attemptOf(orders: OrderRow[], payer: CardOwner): OrderRow | undefined {
  return orders.find((order) => isOpen(order) && isMadeBy(order, payer));
}

export function isBusy(order: OrderRow, now: Date): boolean {
  return order.busyUntil !== null && order.busyUntil > now;
}

export function hasLapsed(order: OrderRow, now: Date): boolean {
  return now >= after(order.createdAt, ORDER_LIFE_MS);
}

export function pageToResume(order: OrderRow, now: Date): string | null {
  return order.state === 'on_page' && !hasLapsed(order, now) ? order.pageUrl : null;
}

/** While a saved card's charge is in the air, a second attempt could only take the money twice. */
export function canReplace(order: OrderRow): boolean {
  return order.state !== 'charging';
}

export function refOf(order: OrderRow): OrderRef {
  return { id: order.id, withSavedCard: order.cardId !== null };
}

/** The portal's own pages in a payment: where the bank sends the user back, and the way to 3-D Secure. */
export const orderPages = { return: '/pay/:id/return', verify: '/pay/:id/verify' };

export function orderPageUrl(order: OrderRow, page: keyof typeof orderPages): string {
  return order.origin + orderPages[page].replace(':id', order.id);
}
