import { and, eq, sql } from 'drizzle-orm';
import { statement } from '../../db/database';
import { notifications } from '../../db/tables';
import type { Caller, Context } from '../../platform/context';
import { found } from '../../platform/errors';
import { isForDevice } from './audience';

const isCallers = and(eq(notifications.userId, sql.placeholder('userId')), isForDevice);

const markOne = statement((db) =>
  db
    .update(notifications)
    .set({ read: true })
    .where(and(isCallers, eq(notifications.id, sql.placeholder('id'))))
    .returning({ id: notifications.id })
    .prepare('mark_read'),
);

const markAll = statement((db) =>
  db
    .update(notifications)
    .set({ read: true })
    .where(and(isCallers, sql`not ${notifications.read}`))
    .prepare('mark_all_read'),
);

/** Marks one notice, or all of them when no id is given. */
export function markRead(
  context: Context,
  { userId, deviceId }: Caller,
  id?: string,
): Promise<void> {
  return context.transact(async (tx) => {
    if (id) found((await markOne(tx.db).execute({ userId, deviceId, id }))[0]);
    else await markAll(tx.db).execute({ userId, deviceId });
    tx.publish([`user:${userId}`], { kind: 'notification', id: id ?? userId });
  });
}
