import type { Relation, Sex } from '@portal/contract';
import { sql } from 'drizzle-orm';
import { boolean, date, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/**
 * A short-lived copy of the national record. Erasure blanks the details and keeps the row, which
 * visits and consents refer to. Whatever changes a person's visits, invoices or consents locks it first.
 */
export const persons = pgTable('persons', {
  id: text().primaryKey(),
  nationalId: text(),
  firstName: text().notNull(),
  lastName: text().notNull(),
  birthDate: date(),
  sex: text().$type<Sex>().notNull(),
  address: text().notNull(),
  /** E.164 mobile numbers on file in the national record. */
  phones: text().array().notNull(),
  enrolledPhysicianId: text(),
  /** False once the national record is closed or gone. */
  active: boolean().notNull().default(true),
  refreshedAt: instant().notNull(),
  /** While set, the details are blank and a refresh stores nothing. */
  erasedAt: instant(),
});
export type PersonRow = typeof persons.$inferSelect;

export const associations = pgTable(
  'associations',
  {
    guardianPersonId: text()
      .notNull()
      .references(() => persons.id),
    personId: text()
      .notNull()
      .references(() => persons.id),
    relation: text().$type<Relation>().notNull(),
    /** A child's 18th birthday, or the end of the recorded period. */
    endsAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.guardianPersonId, table.personId] }),
    index().on(table.personId),
    index()
      .on(table.endsAt)
      .where(sql`ends_at is not null`),
  ],
);
