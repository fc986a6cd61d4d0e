import { addToDay, startOfDay } from '@portal/contract';
import { and, gte, lt } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { bankOrders, type OrderRow } from '../../db/tables';

export interface Movement {
  kind: 'charge' | 'refund';
  /** When the portal heard of it from the bank. */
  at: Date;
  order: OrderRow;
}

async function movementsOf(db: Db, kind: Movement['kind'], day: string): Promise<Movement[]> {
  const column = kind === 'charge' ? bankOrders.chargedAt : bankOrders.refundedAt;
  const rows = await db
    .select({ at: column, order: bankOrders })
    .from(bankOrders)
    .where(and(gte(column, startOfDay(day)), lt(column, startOfDay(addToDay(day, 1, 'day')))));
  return rows.flatMap(({ at, order }) => (at ? { kind, at, order } : []));
}

/** All the money that moved on a day in Yerevan, in order. */
export async function readStatement(db: Db, day: string): Promise<Movement[]> {
  const charges = await movementsOf(db, 'charge', day);
  const refunds = await movementsOf(db, 'refund', day);
  return [...charges, ...refunds].sort((one, other) => one.at.getTime() - other.at.getTime());
}
