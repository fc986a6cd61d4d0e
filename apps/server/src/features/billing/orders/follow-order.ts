import { after, MINUTE_MS, SECOND_MS } from '@portal/contract';
import { bankOrders, type OrderRow } from '../../../db/tables';
import { CALL_TIMEOUT_MS, CHARGE_TIMEOUT_MS } from '../../../gateways/bank';
import type { Context } from '../../../platform/context';
import type { OwedWork } from '../../../platform/jobs/owed-work';
import { recordEvent } from './apply-event';
import { callBank, timeLimitOf } from './call-bank';
import type { OrderEvent } from './transition';

const SHORTEST_WAIT_MS = 2 * SECOND_MS;
/**
 * After a decline the payer stays on the bank's page, and the app learns of it only from our next
 * status check.
 */
const LONGEST_WAIT_ON_PAGE_MS = 5 * SECOND_MS;
const LONGEST_WAIT_MS = MINUTE_MS;
const WAIT_PER_AGE = 0.25;
/** Time to save an answer before the lease ends. */
const MARGIN_MS = 5 * SECOND_MS;

/** Most answers come in the first seconds, so the wait grows with the order's age. */
function nextCheckOf(order: OrderRow, now: Date): Date | null {
  if (order.settled) return null;
  const age = now.getTime() - (order.refundOwedAt ?? order.createdAt).getTime();
  const longest = order.state === 'on_page' ? LONGEST_WAIT_ON_PAGE_MS : LONGEST_WAIT_MS;
  return after(now, Math.min(Math.max(age * WAIT_PER_AGE, SHORTEST_WAIT_MS), longest));
}

/** Makes each call that the order asks for, until it has to wait. */
async function followOrder(context: Context, leased: OrderRow): Promise<Date | null> {
  const originServed = context.settings.origins.includes(leased.origin);
  let event: OrderEvent = { type: 'due', originServed };
  for (;;) {
    const { bill, order, call } = await recordEvent(context, leased, event);
    const now = new Date();
    if (!call) return nextCheckOf(order, now);
    // No call may outlast the lease, which alone keeps two servers from moving the same money.
    if (after(now, timeLimitOf(call) + MARGIN_MS) > (leased.checkLease ?? now)) return now;
    try {
      event = await callBank(context, order, bill.invoice.amountAmd, call);
    } catch (error) {
      await recordEvent(context, leased, { type: 'call_failed' });
      throw error;
    }
  }
}

/** The background check of each unsettled order. No other code registers, charges or refunds one. */
export const ordersToFollow: OwedWork<typeof bankOrders> = {
  name: 'billing.followOrder',
  lane: 'bank',
  table: bankOrders,
  columns: {
    key: bankOrders.id,
    dueAt: bankOrders.nextCheckAt,
    lease: bankOrders.checkLease,
    failures: bankOrders.checkFailures,
  },
  // The lease must fit a charge and the call before it: the registration or a status check.
  leaseMs: CALL_TIMEOUT_MS + CHARGE_TIMEOUT_MS + 2 * MARGIN_MS,
  run: followOrder,
};
