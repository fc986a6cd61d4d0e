import { after } from '@portal/contract';
import type { AttemptState, OrderRow } from '../../db/tables/billing';
import { ORDER_LIFE_MS, type OrderRef } from '../../gateways/bank';

const OPEN_STATES: AttemptState[] = ['starting', 'charging', 'on_page', 'undecided'];

/** Whether the user is still waiting on this attempt. */
export function isOpen(order: OrderRow): boolean {
  return OPEN_STATES.includes(order.state);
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
