import { boolean, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** One row, which says whether the database holds a demo or real people. */
export const databasePurpose = pgTable('database_purpose', {
  only: boolean().primaryKey().default(true),
  purpose: text().$type<'demo' | 'production'>().notNull(),
});

/** Requests in one minute from a busy address, under its keyed hash. */
export const requestCounts = pgTable('request_counts', {
  key: text().primaryKey(),
  minute: integer().notNull(),
  count: integer().notNull(),
});

/** An outside system answered 429, and no server calls it before `until`. */
export const outsidePauses = pgTable('outside_pauses', {
  system: text().primaryKey(),
  until: instant().notNull(),
});
