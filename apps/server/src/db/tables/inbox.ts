import type { NotificationKind } from '@portal/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { instant } from './columns';

/**
 * A notice is stored as a translation key with its parameters, and is put into the reader's
 * language when read.
 */
export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Whom it is about. It opens under that person's profile. */
    personId: text(),
    kind: text().$type<NotificationKind>().notNull(),
    key: text().notNull(),
    params: jsonb().$type<Record<string, string | number>>().notNull(),
    targetRoute: text().notNull(),
    /** An account gets at most one notice with the same value. */
    once: text(),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index('notifications_unread_index')
      .on(table.userId, table.createdAt, table.id)
      .where(sql`not ${table.read}`),
    uniqueIndex()
      .on(table.userId, table.once)
      .where(sql`${table.once} is not null`),
  ],
);
