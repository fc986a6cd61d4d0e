import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { visits } from './visits';

/** What a user told the operator, about either a visit or a line of the access log. */
export const problems = pgTable(
  'problems',
  {
    id: uuid().primaryKey(),
    /** Not a foreign key: a claim to a refund outlives an erased account. */
    userId: uuid().notNull(),
    visitId: uuid().references(() => visits.id),
    accessLogId: bigint({ mode: 'number' }),
    /** Null once the account is erased. */
    text: text(),
    sentAt: instant().notNull(),
    closedAt: instant(),
    refunded: boolean().notNull().default(false),
  },
  (table) => [
    check('problems_have_one_subject', sql`num_nonnulls(visit_id, access_log_id) = 1`),
    uniqueIndex('problems_one_per_visit').on(table.userId, table.visitId),
    uniqueIndex('problems_one_per_log_line').on(table.userId, table.accessLogId),
    index('problems_open')
      .on(table.sentAt)
      .where(sql`closed_at is null`),
  ],
);
export type ProblemRow = typeof problems.$inferSelect;

/** Every support command. Append-only, by a trigger, so it holds ids and no user's details. */
export const operatorLog = pgTable('operator_log', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  at: instant().notNull(),
  operator: text().notNull(),
  command: text().notNull(),
  /** The ids of what was shown or changed, or the day of a statement. */
  subjects: text().array().notNull(),
  /** Null for a command that changes nothing. */
  reason: text(),
});
