import { boolean, pgTable, text } from 'drizzle-orm/pg-core';

/** One row, which says whether the database holds a demo or real people. */
export const databasePurpose = pgTable('database_purpose', {
  only: boolean().primaryKey().default(true),
  purpose: text().$type<'demo' | 'production'>().notNull(),
});
