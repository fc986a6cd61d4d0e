import type { Relation, Sex } from '@portal/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { owedIndex } from './owed';

/**
 * A short-lived copy of the national record. Erasure blanks the details and keeps the row, which
 * visits and consents refer to. Whatever changes a person's visits, invoices or consents locks it first.
 */
export const persons = pgTable(
  'persons',
  {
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
    /** False while the national record is closed, or its holder is dead. */
    active: boolean().notNull().default(true),
    refreshedAt: instant().notNull(),
    /** While set, the details are blank and a refresh stores nothing. */
    erasedAt: instant(),
    /** The record that replaced this one in a merge, and now holds everything that this one held. */
    mergedInto: text(),
    /** A merge erases every copy that it replaces. This one stays erased if the merge is undone. */
    erasedBeforeMerge: boolean().notNull().default(false),
  },
  (table) => [
    index()
      .on(table.mergedInto)
      .where(sql`merged_into is not null`),
    // Only support looks anybody up by it.
    index().on(table.nationalId),
  ],
);
export type PersonRow = typeof persons.$inferSelect;

/** What undoing a merge needs to know of the moment when it was made. */
export const merges = pgTable('merges', {
  formerId: text()
    .primaryKey()
    .references(() => persons.id),
  mergedAt: instant().notNull(),
  /** The account that the survivor had before. No foreign keys: accounts can be erased. */
  survivorsUserId: uuid(),
  /** The accounts that act for the survivor only because they acted for the former record. */
  followerUserIds: uuid().array().notNull(),
});
export type MergeRow = typeof merges.$inferSelect;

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

/**
 * A row here says that a person's national record must be read again, even if they never open the
 * app.
 */
export const personRefreshes = pgTable(
  'person_refreshes',
  {
    /** Names the work in the log, without naming the patient. */
    id: uuid().primaryKey().defaultRandom(),
    personId: text()
      .notNull()
      .unique()
      .references(() => persons.id),
    dueAt: instant(),
    dueLease: instant(),
    dueFailures: integer().notNull().default(0),
  },
  (table) => [owedIndex('person_refreshes_due', table.dueAt, table.dueLease)],
);
