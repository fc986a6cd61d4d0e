import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { instant } from './columns';
import { owedIndex } from './owed';

/**
 * A text message for an account. The phone number, language and wording are looked up when it is
 * sent.
 */
export const smsOutbox = pgTable(
  'sms_outbox',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Whom it is about, when that is not the account itself. */
    personId: text(),
    key: text().notNull(),
    params: jsonb().$type<Record<string, string | number>>().notNull(),
    /** An account gets at most one message with the same value. */
    once: text(),
    expiresAt: instant().notNull(),
    /** Set just before the gateway is called, and cleared if it refuses. */
    sentAt: instant(),
    sendAt: instant(),
    sendLease: instant(),
    sendFailures: integer().notNull().default(0),
  },
  (table) => [
    owedIndex('sms_outbox_to_send', table.sendAt, table.sendLease),
    index().on(table.userId),
    index().on(table.expiresAt),
    uniqueIndex()
      .on(table.userId, table.once)
      .where(sql`${table.once} is not null`),
  ],
);
export type SmsRow = typeof smsOutbox.$inferSelect;
