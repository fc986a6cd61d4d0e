import type { Language, Role } from '@portal/contract';
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { doctors } from './directory';
import { persons } from './people';

/** An identified patient has `personId`, an identified doctor `doctorId`, and nobody has both. */
export const users = pgTable('users', {
  id: uuid().primaryKey(),
  phone: text().notNull().unique(),
  role: text().$type<Role>().notNull(),
  personId: text()
    .unique()
    .references(() => persons.id),
  doctorId: text()
    .unique()
    .references(() => doctors.id),
  language: text().$type<Language>().notNull(),
  pushToken: text(),
  lastSeenAt: instant().notNull(),
  deletionRequestedAt: instant(),
});
export type UserRow = typeof users.$inferSelect;
