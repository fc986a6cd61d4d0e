import type { NotificationKind } from '@portal/contract';
import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { instant } from './columns';

/** A notice is stored as the key of its wording and its parameters, and is worded when read. */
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
    read: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId, table.createdAt)],
);
