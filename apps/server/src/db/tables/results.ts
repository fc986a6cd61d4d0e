import { integer, pgTable, text } from 'drizzle-orm/pg-core';

/** Enough of each finished COVID test to see that its result has changed. It names no person. */
export const seenResults = pgTable('seen_results', {
  testId: text().primaryKey(),
  /** A keyed hash, from which the result cannot be read. */
  digest: text().notNull(),
  changes: integer().notNull().default(0),
});
