import type { ServiceType } from '@portal/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const facilities = pgTable('facilities', {
  id: text().primaryKey(),
  name: text().notNull(),
  city: text().notNull(),
  address: text().notNull(),
  searchText: text().notNull(),
});
export type FacilityRow = typeof facilities.$inferSelect;

export const doctors = pgTable(
  'doctors',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    specialty: text().notNull(),
    specialtyCode: text(),
    /** That of the main post, like the specialty. It is for display: rights follow `posts`. */
    facilityId: text()
      .notNull()
      .references(() => facilities.id),
    /** False once the doctor has certainly left every post. Doubt leaves it true. */
    active: boolean().notNull(),
    /** E.164 work numbers, on which the doctor can sign in. */
    phones: text().array().notNull(),
    searchText: text().notNull(),
  },
  (table) => [index().on(table.facilityId), index().on(table.name, table.id)],
);
export type DoctorRow = typeof doctors.$inferSelect;

/** `unclear`: the national system no longer shows it plainly, but has not said that it is over. */
export type PostStanding = 'active' | 'unclear' | 'closed';

/** A doctor's role at a facility. It is `active` only while its doctor is too. */
export const posts = pgTable(
  'posts',
  {
    id: text().notNull(),
    doctorId: text()
      .notNull()
      .references(() => doctors.id),
    facilityId: text()
      .notNull()
      .references(() => facilities.id),
    specialty: text().notNull(),
    specialtyCode: text(),
    standing: text().$type<PostStanding>().notNull(),
    startsAt: instant(),
    /** The first instant at which it is no longer held. */
    endsAt: instant(),
    /** The doctor's own work numbers and those of this post, in E.164. */
    phones: text().array().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.doctorId, table.id] }),
    index().on(table.id),
    index().on(table.facilityId),
  ],
);
export type PostRow = typeof posts.$inferSelect;

export const slots = pgTable(
  'slots',
  {
    id: text().primaryKey(),
    /** Not a foreign key: a slot that arrives before its doctor waits here, unlisted. */
    providerId: text().notNull(),
    serviceType: text().$type<ServiceType>().notNull(),
    serviceCode: text(),
    serviceName: text(),
    start: instant().notNull(),
    end: instant().notNull(),
    price: integer().notNull(),
    /** Held by a visit, or by a doctor's cancellation. The sync never changes it. */
    taken: boolean().notNull().default(false),
    /** A visit may still name it, so it is never swept. */
    everTaken: boolean().notNull().default(false),
    /** The national system no longer offers it. */
    withdrawn: boolean().notNull().default(false),
  },
  (table) => [
    index('slots_free')
      .on(table.providerId, table.serviceType, table.start, table.id)
      .where(sql`not taken and not withdrawn`),
    index('slots_unused')
      .on(table.end)
      .where(sql`not taken and not ever_taken`),
  ],
);
export type SlotRow = typeof slots.$inferSelect;

/**
 * One row for each service of each doctor, so that listing providers never scans their slots.
 * It only orders and filters the list: the times and prices shown are read from `slots`.
 */
export const offerings = pgTable(
  'offerings',
  {
    providerId: text().notNull(),
    serviceType: text().$type<ServiceType>().notNull(),
    /** Empty unless the service is a named test or scan. */
    serviceCode: text().notNull(),
    serviceName: text(),
    serviceSearchText: text().notNull(),
    /** The doctor's specialty: its code, or its name where it has none. */
    specialtyKey: text().notNull().default(''),
    /** The service's words with those of the doctor and the facility. */
    searchText: text().notNull().default(''),
    /** No slot is free before it; null when none is. A booking leaves it to the next refresh. */
    firstFreeAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.providerId, table.serviceType, table.serviceCode] }),
    index('offerings_earliest')
      .on(table.serviceType, table.firstFreeAt, table.providerId, table.serviceCode)
      .where(sql`first_free_at is not null`),
    index('offerings_by_specialty')
      .on(
        table.serviceType,
        table.specialtyKey,
        table.firstFreeAt,
        table.providerId,
        table.serviceCode,
      )
      .where(sql`first_free_at is not null`),
    index('offerings_search').using('gin', table.searchText.op('gin_trgm_ops')),
  ],
);

/** How far each of the national system's change feeds has been read. */
export const syncMarks = pgTable('sync_marks', {
  feed: text().$type<'facilities' | 'doctors' | 'slots' | 'covid-results'>().primaryKey(),
  mark: text().notNull(),
});
