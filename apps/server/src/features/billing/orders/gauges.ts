import { after, DAY_MS, MINUTE_MS } from '@portal/contract';
import { and, isNotNull, isNull, lt, not, type SQL } from 'drizzle-orm';
import { bankOrders } from '../../../db/tables';
import type { Gauge } from '../../../platform/feature';

const STUCK_AFTER_MS = 30 * MINUTE_MS;
const UNCONFIRMED_AFTER_MS = 3 * DAY_MS;

const ago = (ms: number): Date => after(Date.now(), -ms);

function unsettledOrders(name: string, help: string, which: () => SQL | undefined): Gauge {
  const read: Gauge['read'] = ({ db }) =>
    db.$count(bankOrders, and(not(bankOrders.settled), which()));
  return { name, help, read };
}

export const orderGauges: Gauge[] = [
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
