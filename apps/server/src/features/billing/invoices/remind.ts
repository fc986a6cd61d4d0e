import { after, DAY_MS, MINUTE_MS, payDeadline } from '@portal/contract';
import { and, between, eq, sql } from 'drizzle-orm';
import { invoices } from '../../../db/tables';
import type { Context } from '../../../platform/context';
import type { Schedule } from '../../../platform/jobs/schedules';
import { lockBill } from './bill';
import { isDue } from './invoice-state';
import { notifyOfPayment } from './notices';

const BATCH = 500;
const REMIND_AFTER_MS = 30 * MINUTE_MS;

const ago = (ms: number): Date => after(Date.now(), -ms);

/**
 * Reminds a patient of an unpaid invoice, once. After the deadline, the visit's "blocked" notice
 * does that instead.
 */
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
      const { invoice, visit } = await lockBill(tx, { id, personId });
      if (!isDue(invoice) || invoice.status === 'pending' || invoice.remindedAt) return;
      const now = new Date();
      const payBy = payDeadline(visit.start);
      await tx.db.update(invoices).set({ remindedAt: now }).where(eq(invoices.id, id));
      if (now < payBy) await notifyOfPayment(tx, invoice, 'due', { payBy: payBy.toISOString() });
    });
  }
}

export const unpaidReminders: Schedule = {
  name: 'billing.remindOfUnpaid',
  everyMs: MINUTE_MS,
  lane: 'local',
  run: remindOfUnpaid,
};
