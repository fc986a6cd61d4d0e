import type { Language, ServiceType } from '@portal/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** `unclear`: the national system no longer shows it as active, but has not said that it has ended. */
export type Standing = 'active' | 'unclear' | 'closed';

/** Maps each of the row's texts, such as its name, to that text's spelling in other languages. */
export type Translations = Record<string, Partial<Record<Language, string>>>;

const copyColumns = {
  /**
   * When this data was requested from the national system. A reply to an earlier request never
   * overwrites it.
   */
  readAt: instant(),
};

export const facilities = pgTable('facilities', {
  id: text().primaryKey(),
  name: text().notNull(),
  city: text().notNull(),
  address: text().notNull(),
  translations: jsonb().$type<Translations>().notNull().default({}),
  searchText: text().notNull(),
  ...copyColumns,
});
export type FacilityRow = typeof facilities.$inferSelect;

export const doctors = pgTable(
  'doctors',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    specialty: text().notNull(),
    specialtyCode: text(),
    /**
     * The main post's facility. Like the specialty it is only for display: access is decided from
     * `posts`.
     */
    facilityId: text()
      .notNull()
      .references(() => facilities.id),
    /** False once the doctor has certainly left every post. It stays true while that is in doubt. */
    active: boolean().notNull(),
    /** E.164 work numbers, on which the doctor can sign in. */
    phones: text().array().notNull(),
    /** Each is an ISO 639 code, or the record's words where it gives none. */
    languages: text().array().notNull().default([]),
    qualifications: text().array().notNull().default([]),
    translations: jsonb().$type<Translations>().notNull().default({}),
    searchText: text().notNull(),
    /** When one of the doctor's posts next begins or ends. */
    reviewAt: instant(),
    ...copyColumns,
  },
  (table) => [
    index().on(table.facilityId),
    index().on(table.name, table.id),
    index('doctors_search').using('gin', table.searchText.op('gin_trgm_ops')),
    index('doctors_to_review')
      .on(table.reviewAt)
      .where(sql`review_at is not null`),
  ],
);
export type DoctorRow = typeof doctors.$inferSelect;

/** A doctor's role at a facility. It is `active` only while its doctor is too. */
export const posts = pgTable(
  'posts',
  {
    /** Empty for a post from release 0.1.0, until its doctor has been read again. */
    id: text().notNull(),
    doctorId: text()
      .notNull()
      .references(() => doctors.id),
    facilityId: text()
      .notNull()
      .references(() => facilities.id),
    specialty: text().notNull(),
    specialtyCode: text(),
    standing: text().$type<Standing>().notNull(),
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

/**
 * Until when a doctor was last seen to hold a post at a facility. `posts` cannot tell, since a post
 * can be closed without a date, given an end in the past, or moved to another facility.
 */
export const formerPosts = pgTable(
  'former_posts',
  {
    doctorId: text()
      .notNull()
      .references(() => doctors.id),
    facilityId: text().notNull(),
    heldUntil: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.doctorId, table.facilityId] })],
);

/**
 * A FHIR Schedule, which names the doctor of its slots. It may be synced before the post or doctor that
 * it names.
 */
export const schedules = pgTable(
  'schedules',
  {
    id: text().primaryKey(),
    standing: text().$type<Standing>().notNull(),
    postId: text(),
    doctorId: text(),
    ...copyColumns,
  },
  (table) => [index().on(table.postId), index().on(table.doctorId)],
);
export type ScheduleRow = typeof schedules.$inferSelect;

export const slots = pgTable(
  'slots',
  {
    id: text().primaryKey(),
    /** Null for a slot from release 0.1.0, until it has been read again. */
    scheduleId: text(),
    /** The schedule's doctor. Empty for a slot that was synced before its doctor was known. */
    providerId: text().notNull(),
    /** The schedule's facility. Null, and so not offered, without an active schedule and post. */
    facilityId: text(),
    serviceType: text().$type<ServiceType>().notNull(),
    serviceCode: text(),
    serviceName: text(),
    start: instant().notNull(),
    end: instant().notNull(),
    price: integer().notNull(),
    /** What the national system says. Only `free` is offered, and only `withdrawn` cancels a visit. */
    status: text().$type<'free' | 'busy' | 'unclear' | 'withdrawn'>().notNull().default('free'),
    /** Held by a visit, or by a doctor's cancellation. The sync never changes it. */
    taken: boolean().notNull().default(false),
    /** A visit may still refer to the slot, so the sweep never deletes it. */
    everTaken: boolean().notNull().default(false),
    ...copyColumns,
  },
  (table) => [
    index('slots_free')
      .on(table.providerId, table.serviceType, table.start, table.id)
      .where(sql`not taken and status = 'free' and facility_id is not null`),
    index('slots_occupied')
      .on(table.providerId, table.end, table.start)
      .where(sql`taken or status = 'busy'`),
    // Only a query that repeats this predicate can use this index, so the planner keeps using
    // `slots_free` for the lists.
    index('slots_of_provider')
      .on(table.providerId, table.end, table.start)
      .where(sql`provider_id <> ''`),
    index('slots_of_schedule').on(table.scheduleId, table.end),
    index('slots_unclear')
      .on(table.id)
      .where(sql`status = 'unclear'`),
    index('slots_unused')
      .on(table.end)
      .where(sql`not taken and not ever_taken`),
  ],
);
export type SlotRow = typeof slots.$inferSelect;

/**
 * One row for each service of each doctor at each facility, so that listing providers never scans
 * their slots. It orders and filters the list: the times and prices shown are read from `slots`.
 */
export const offerings = pgTable(
  'offerings',
  {
    providerId: text().notNull(),
    serviceType: text().$type<ServiceType>().notNull(),
    /** Empty unless the service is a named test or scan. */
    serviceCode: text().notNull(),
    facilityId: text().notNull().default(''),
    serviceName: text(),
    serviceSearchText: text().notNull(),
    /** The specialty of the doctor's post at this facility. */
    specialty: text().notNull().default(''),
    specialtyCode: text(),
    /** The specialty's code, or its name where it has none. */
    specialtyKey: text().notNull().default(''),
    /** The searchable words of the service, the doctor and the facility. */
    searchText: text().notNull().default(''),
    /**
     * The earliest free slot at the last refresh, which may have been booked since. Null when none
     * is free.
     */
    firstFreeAt: instant(),
  },
  (table) => {
    const order = [table.firstFreeAt, table.providerId, table.serviceCode, table.facilityId];
    return [
      primaryKey({
        name: 'offerings_pk',
        columns: [table.providerId, table.serviceType, table.serviceCode, table.facilityId],
      }),
      index('offerings_earliest')
        .on(table.serviceType, ...order)
        .where(sql`first_free_at is not null`),
      index('offerings_by_specialty')
        .on(table.serviceType, table.specialtyKey, ...order)
        .where(sql`first_free_at is not null`),
      index('offerings_search').using('gin', table.searchText.op('gin_trgm_ops')),
    ];
  },
);

/** The national system's change feeds that the portal follows. */
export const FEEDS = [
  'facilities',
  'doctors',
  'posts',
  'schedules',
  'slots',
  'appointments',
  'consents',
  'covid-results',
  'people',
] as const;
export type FeedName = (typeof FEEDS)[number];

/** Each feed has been read up to its mark, an instant of the national system's clock. */
export const syncMarks = pgTable('sync_marks', {
  feed: text().$type<FeedName>().primaryKey(),
  mark: text().notNull(),
});

/** How far each comparison of our rows with the national system has come. */
export const comparisons = pgTable('comparisons', {
  name: text().primaryKey(),
  /** The last id compared so far. Null while no comparison is under way. */
  reachedId: text(),
  finishedAt: instant().notNull(),
});
