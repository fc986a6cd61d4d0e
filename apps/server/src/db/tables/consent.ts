import type { AccessLogKind, GranteeType } from '@portal/contract';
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
import { reportColumns, reportIndexes, type ReportColumnName } from './owed';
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
    expiryLogged: boolean().notNull().default(false),
    version: integer().notNull(),
    changedAt: instant().notNull(),
    /** Names the entry in the log and to the operator, without naming the patient. */
    reportId: uuid().notNull().unique().defaultRandom(),
    ...reportColumns,
  },
  (table) => [
    primaryKey({ columns: [table.personId, table.granteeType, table.granteeId] }),
    check('consents_only_grants_end', sql`state = 'granted' or until is null`),
    ...reportIndexes('consents', table),
  ],
);
export type ConsentRow = Omit<typeof consents.$inferSelect, ReportColumnName | 'reportId'>;

/** Append-only, by a trigger. Names are kept as they were at the time. */
export const accessLog = pgTable(
  'access_log',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    /** Not a foreign key, like every reference here: the log outlives what it speaks of. */
    personId: text().notNull(),
    kind: text().$type<AccessLogKind>().notNull(),
    at: instant().notNull(),
    /** The patient or guardian who acted; null for a doctor's act and for an expiry. */
    actorPersonId: text(),
    guardianName: text(),
    granteeType: text().$type<GranteeType>().notNull(),
    granteeId: text().notNull(),
    granteeName: text().notNull(),
    facilityName: text(),
    visitId: uuid(),
    until: date(),
    /** The earlier read or refusal on whose line this one is shown. */
    repeatOf: bigint({ mode: 'number' }),
  },
  (table) => [
    index('access_log_lines')
      .on(table.personId, table.at, table.id)
      .where(sql`repeat_of is null`),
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
  },
  (table) => [
    index('access_requests_open')
      .on(table.personId)
      .where(sql`status = 'open'`),
  ],
);
