import { after, MINUTE_MS, SECOND_MS } from '@portal/contract';
import { and, eq, not, sql } from 'drizzle-orm';
import { statement } from '../../../db/database';
import { bankOrders, invoices, type OrderRow } from '../../../db/tables/billing';
import type { Context } from '../../../platform/context';
import { Outage } from '../../../platform/errors';
import type { OwedWork } from '../../../platform/jobs/owed-work';
import { claimOrder, releaseOrder, type SeenOrder } from './change-order';
import { isBusy, refOf } from './order';
import { checkOrder } from './record-status';
import { CLAIM_MS, startOrder } from './start-order';

export const SHORTEST_WAIT_MS = 2 * SECOND_MS;
const LONGEST_WAIT_MS = MINUTE_MS;
const WAIT_PER_AGE = 0.25;

const findOrder = statement((db) =>
  db
    .select({ order: bankOrders, personId: invoices.personId, amountAmd: invoices.amountAmd })
    .from(bankOrders)
    .innerJoin(invoices, eq(invoices.id, bankOrders.invoiceId))
    .where(eq(bankOrders.id, sql.placeholder('orderId')))
    .prepare('order_to_follow'),
);

/** Most answers come in the first seconds, so the wait grows with the order's age. */
function nextCheckOf(order: OrderRow, now: Date): Date {
  const age = now.getTime() - (order.refundOwedAt ?? order.createdAt).getTime();
  return after(now, Math.min(Math.max(age * WAIT_PER_AGE, SHORTEST_WAIT_MS), LONGEST_WAIT_MS));
}

/** A refund takes no idempotency key, so the status is read before each try, by one server at a time. */
async function returnMoney(context: Context, seen: SeenOrder): Promise<void> {
  if (!(await claimOrder(context.db, seen.order, 3 * CLAIM_MS))) return;
  try {
    const status = await checkOrder(context, seen);
    const bankOrderId = seen.order.bankOrderId ?? status.bankOrderId;
    if (status.state !== 'charged' || !bankOrderId) return;
    await context.bank.refund(refOf(seen.order), bankOrderId, status.charge.amountAmd);
    await checkOrder(context, seen);
  } finally {
    await releaseOrder(context.db, seen.order);
  }
}

async function takeNextStep(context: Context, seen: SeenOrder): Promise<void> {
  const { order } = seen;
  if (order.refundOwedAt) return returnMoney(context, seen);
  const wasFree = !isBusy(order, new Date());
  if (order.state !== 'starting') {
    const { state } = await checkOrder(context, seen);
    const chargeNeverArrived = order.state === 'charging' && state === 'untried';
    if (!chargeNeverArrived) return;
  }
  if (wasFree && (await claimOrder(context.db, order, CLAIM_MS))) await startOrder(context, seen);
}

/** Does whatever an order needs now, and gives the moment of its next check until it is settled. */
async function followOrder(context: Context, { id: orderId }: OrderRow): Promise<Date | null> {
  const [seen] = await findOrder(context.db).execute({ orderId });
  if (!seen || seen.order.settled) return null;
  try {
    await takeNextStep(context, seen);
  } catch (err) {
    if (!(err instanceof Outage)) throw err;
    context.log.warn({ err, orderId }, 'the bank will be asked again');
  }
  return nextCheckOf(seen.order, new Date());
}

export const unsettledOrders: OwedWork<typeof bankOrders> = {
  name: 'billing.followOrder',
  lane: 'bank',
  table: bankOrders,
  columns: {
    key: bankOrders.id,
    dueAt: bankOrders.nextCheckAt,
    lease: bankOrders.checkLease,
    failures: bankOrders.checkFailures,
  },
  leaseMs: MINUTE_MS,
  run: followOrder,
};

async function checkBy({ db }: Context, orderId: string, at: Date): Promise<void> {
  await db
    .update(bankOrders)
    .set({ nextCheckAt: sql`least(${bankOrders.nextCheckAt}, ${at})` })
    .where(and(eq(bankOrders.id, orderId), not(bankOrders.settled)));
}

/** For an order whose user has just come back from the bank. */
export function followNow(context: Context, orderId: string): Promise<void> {
  return checkBy(context, orderId, new Date());
}

/** Keeps the wait short while a user is watching: a decline on the bank's page leads nowhere by itself. */
export async function followClosely(context: Context, order: OrderRow): Promise<void> {
  const soon = after(Date.now(), SHORTEST_WAIT_MS);
  if (order.nextCheckAt && order.nextCheckAt > soon) await checkBy(context, order.id, soon);
}
