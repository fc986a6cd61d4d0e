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

/** What a running job is about, so that no other server starts a job about the same thing. */
export const jobTurns = pgTable('job_turns', {
  name: text().primaryKey(),
  holder: text().notNull(),
  takenAt: instant().notNull(),
});
