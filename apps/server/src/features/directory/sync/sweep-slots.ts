import { after, DAY_MS } from '@portal/contract';
import { and, lt, sql } from 'drizzle-orm';
import { slots } from '../../../db/tables';
import type { Context } from '../../../platform/context';

const BATCH_SIZE = 2000;

/** Deletes the slots that passed unbooked. They stay a day, so a late Confirm is told what happened. */
export async function sweepSlots({ db }: Context): Promise<void | 'more'> {
  const unused = and(
    sql`not ${slots.taken} and not ${slots.everTaken}`,
    lt(slots.end, after(Date.now(), -DAY_MS)),
  );
  const batch = db.select({ id: slots.id }).from(slots).where(unused).limit(BATCH_SIZE);
  const { rowCount } = await db
    .delete(slots)
    .where(and(sql`${slots.id} = any(array${batch})`, unused));
  if (rowCount === BATCH_SIZE) return 'more';
}
