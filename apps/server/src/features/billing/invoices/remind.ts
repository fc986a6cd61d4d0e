import { after, DAY_MS, MINUTE_MS, payDeadline } from '@portal/contract';
import { and, between, eq, isNotNull, isNull, lt, not, sql, type SQL } from 'drizzle-orm';
import { bankOrders, invoices } from '../../../db/tables/billing';
import type { Context } from '../../../platform/context';
import type { Gauge } from '../../../platform/feature';
import type { Schedule } from '../../../platform/jobs/schedules';
import { lockBill, tellPatient } from '../orders/change-order';
import { isDue } from './invoice-state';

const BATCH = 500;
const REMIND_AFTER_MS = 30 * MINUTE_MS;
const STUCK_AFTER_MS = 30 * MINUTE_MS;
const UNCONFIRMED_AFTER_MS = 3 * DAY_MS;

const ago = (ms: number): Date => after(Date.now(), -ms);

/** Tells those who chose to pay later, once. Past the deadline, the visit's own notice says more. */
async function remindOfUnpaid(context: Context): Promise<void> {
  const waiting = await context.db
    .select({ id: invoices.id, personId: invoices.personId })
    .from(invoices)
    .where(
      and(
        sql`status in ('unpaid', 'failed') and voided_at is null and reminded_at is null`,
        between(invoices.createdAt, ago(DAY_MS), ago(REMIND_AFTER_MS)),
      ),
    )
    .limit(BATCH);
  for (const { id, personId } of waiting) {
    await context.transact(async (tx) => {
      const { invoice, visit } = await lockBill(tx, personId, id);
      if (!isDue(invoice) || invoice.status === 'pending' || invoice.remindedAt) return;
      const now = new Date();
      const payBy = payDeadline(visit.start);
      await tx.db.update(invoices).set({ remindedAt: now }).where(eq(invoices.id, id));
      if (now < payBy) await tellPatient(tx, invoice, 'due', { payBy: payBy.toISOString() });
    });
  }
}

export const billingSweeps: Schedule[] = [
  { name: 'billing.remindOfUnpaid', everyMs: MINUTE_MS, lane: 'local', run: remindOfUnpaid },
];

function unsettledOrders(name: string, help: string, which: () => SQL | undefined): Gauge {
  const read: Gauge['read'] = ({ db }) =>
    db.$count(bankOrders, and(not(bankOrders.settled), which()));
  return { name, help, read };
}

export const billingGauges: Gauge[] = [
  unsettledOrders('payments_stuck', 'Bank orders with no final answer after 30 minutes', () =>
    and(isNull(bankOrders.chargedAt), lt(bankOrders.createdAt, ago(STUCK_AFTER_MS))),
  ),
  unsettledOrders('refunds_owed', 'Refunds that the bank has not confirmed yet', () =>
    isNotNull(bankOrders.refundOwedAt),
  ),
  unsettledOrders('refunds_unconfirmed', 'Refunds still not confirmed after 3 days', () =>
    lt(bankOrders.refundOwedAt, ago(UNCONFIRMED_AFTER_MS)),
  ),
];
