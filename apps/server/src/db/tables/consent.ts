import { ALL_PARTS, type AccessLogKind, type GranteeType, type RecordPart } from '@portal/contract';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { owedIndex, reportColumns, reportIndexes, type ReportColumnName } from './owed';
import { persons } from './people';
import { visits } from './visits';

export const consents = pgTable(
  'consents',
  {
    personId: text()
      .notNull()
      .references(() => persons.id),
    granteeType: text().$type<GranteeType>().notNull(),
    granteeId: text().notNull(),
    /** A `withdrawn` grant counts as no entry. Its row stays so that the version never restarts. */
    state: text().$type<'granted' | 'revoked' | 'withdrawn'>().notNull(),
    until: date(),
    parts: text().array().$type<RecordPart[]>().notNull().default(ALL_PARTS),
    includePrivate: boolean().notNull().default(false),
    /**
     * When access was last granted or widened. Refusals recorded elsewhere before then no longer
     * apply.
     */
    grantedAt: instant(),
    /**
     * When access was last revoked or narrowed. A visit's sharing chosen before then is limited by
     * this entry.
     */
    narrowedAt: instant(),
    /**
     * For a revocation: the earlier moment from which an expiry or another revocation had already
     * closed the record. A doctor who left the facility between the two stays closed out.
     */
    closedSince: instant(),
    expiryLogged: boolean().notNull().default(false),
    version: integer().notNull(),
    changedAt: instant().notNull(),
    /** Names the entry in the log and to the operator, without naming the patient. */
    reportId: uuid().notNull().unique().defaultRandom(),
    ...reportColumns,
    /** When to warn that the grant ends soon, and after that when to log that it has ended. */
    endDueAt: instant(),
    endLease: instant(),
    endFailures: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.personId, table.granteeType, table.granteeId] }),
    check('consents_only_grants_end', sql`state = 'granted' or until is null`),
    ...reportIndexes('consents', table),
    owedIndex('consents_ending', table.endDueAt, table.endLease),
  ],
);
export type ConsentRow = Omit<
  typeof consents.$inferSelect,
  ReportColumnName | 'reportId' | 'endDueAt' | 'endLease' | 'endFailures'
>;

/**
 * What a patient chose to share for single visits. A new choice adds a row, because a visit without
 * a choice of its own is limited by the latest one made before it was booked.
 */
export const visitSharings = pgTable(
  'visit_sharings',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    personId: text()
      .notNull()
      .references(() => persons.id),
    doctorId: text().notNull(),
    visitId: uuid()
      .notNull()
      .references(() => visits.id),
    parts: text().array().$type<RecordPart[]>().notNull(),
    includePrivate: boolean().notNull(),
    /**
     * Whether this choice overrides the standing entries. False for a visit that was narrowed along
     * with another: such a choice can only limit access.
     */
    decidesAlone: boolean().notNull(),
    chosenAt: instant().notNull(),
  },
  (table) => [index().on(table.personId, table.doctorId)],
);
export type VisitSharingRow = typeof visitSharings.$inferSelect;

/** Where the patient's choice differs from the national system's label. It holds ids, never text. */
export const privateEntries = pgTable(
  'private_entries',
  {
    personId: text()
      .notNull()
      .references(() => persons.id),
    entryId: text().notNull(),
    private: boolean().notNull(),
    /** Keyed hashes that recognise a copy of a private entry once the entry itself is gone. */
    fingerprints: text().array().notNull().default([]),
  },
  (table) => [primaryKey({ columns: [table.personId, table.entryId] })],
);

/** The denials that others have recorded in the national system, as last read from it. */
export const outsideRefusals = pgTable(
  'outside_refusals',
  {
    personId: text()
      .notNull()
      .references(() => persons.id),
    /** The id and version of the national Consent, so that a changed one is a new refusal. */
    source: text().notNull(),
    granteeType: text().$type<GranteeType | 'everybody'>().notNull(),
    /** Empty for everybody. */
    granteeId: text().notNull(),
    refusedAt: instant().notNull(),
    /** Where the grantee was already refused before `refusedAt`, as by an earlier version: since when. */
    closedSince: instant(),
    firstSeenAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.personId, table.source, table.granteeType, table.granteeId] }),
  ],
);
export type OutsideRefusalRow = typeof outsideRefusals.$inferSelect;

/** Append-only, by a trigger. Names are kept as they were at the time. */
export const accessLog = pgTable(
  'access_log',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    /** The log has no foreign keys, since it outlives the rows that it refers to. */
    personId: text().notNull(),
    /** Set once a merge has moved the line: the person for whom it was written. */
    madeFor: text(),
    kind: text().$type<AccessLogKind>().notNull(),
    at: instant().notNull(),
    /** The patient or guardian who acted; null for a doctor's act and for an expiry. */
    actorPersonId: text(),
    guardianName: text(),
    /** Null where the line is about a private entry, or about a refusal of everybody. */
    granteeType: text().$type<GranteeType>(),
    granteeId: text(),
    granteeName: text(),
    facilityName: text(),
    visitId: uuid(),
    until: date(),
    /** What was read, granted or shared. Lines older than this column mean all four parts. */
    parts: text().array().$type<RecordPart[]>(),
    includePrivate: boolean().notNull().default(false),
    /** For a repeated read or refusal: the earlier line into which it is folded when shown. */
    repeatOf: bigint({ mode: 'number' }),
  },
  (table) => [
    index('access_log_lines')
      .on(table.personId, table.at, table.id)
      .where(sql`repeat_of is null`),
    index('access_log_by_grantee')
      .on(table.personId, table.granteeId, table.at, table.id)
      .where(sql`repeat_of is null`),
    index('access_log_reads')
      .on(table.visitId, table.id)
      .where(sql`kind = 'read'`),
    index('access_log_repeats')
      .on(table.repeatOf)
      .where(sql`repeat_of is not null`),
    index('access_log_visits')
      .on(table.personId, table.at)
      .where(sql`visit_id is not null`),
  ],
);

export const accessRequests = pgTable(
  'access_requests',
  {
    visitId: uuid()
      .primaryKey()
      .references(() => visits.id),
    personId: text()
      .notNull()
      .references(() => persons.id),
    status: text().$type<'open' | 'allowed' | 'declined'>().notNull(),
    /** The parts that the doctor did not see when asking. */
    parts: text().array().$type<RecordPart[]>().notNull().default(ALL_PARTS),
  },
  (table) => [
    index('access_requests_open')
      .on(table.personId)
      .where(sql`status = 'open'`),
  ],
);
