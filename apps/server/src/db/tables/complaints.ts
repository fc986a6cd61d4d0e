import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { visits } from './visits';

export const complaints = pgTable('complaints', {
  id: uuid().primaryKey(),
  visitId: uuid()
    .notNull()
    .unique()
    .references(() => visits.id),
  text: text().notNull(),
  durationDays: integer().notNull(),
  severity: integer().notNull(),
  icdCodes: text().array().notNull(),
});
