import type { CancelReason, ServiceType, VisitStatus } from '@portal/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { doctors, facilities } from './directory';
import { owedIndex, reportColumns, reportIndexes, type ReportColumnName } from './owed';
import { persons } from './people';

export interface FormerSlot {
  slotId: string;
  facilityId: string;
  start: string;
  end: string;
  /** Somebody else has it, so the visit cannot return to it. */
  lost?: true;
}

/** A visit keeps the time, place, service and price that it was booked with. */
export const visits = pgTable(
  'visits',
  {
    id: uuid().primaryKey(),
    personId: text()
      .notNull()
      .references(() => persons.id),
    /** Whose it was before each merge or undoing of one. The first is whom it was booked for. */
    formerPersonIds: text().array().notNull().default([]),
    /** Not a foreign key, which would scan this table for each unused slot that is swept away. */
    slotId: text().notNull(),
    doctorId: text()
      .notNull()
      .references(() => doctors.id),
    facilityId: text()
      .notNull()
      .references(() => facilities.id),
    serviceType: text().$type<ServiceType>().notNull(),
    serviceCode: text(),
    serviceName: text(),
    start: instant().notNull(),
    end: instant().notNull(),
    status: text().$type<VisitStatus>().notNull(),
    cancelReason: text().$type<CancelReason>(),
    priceAmd: integer().notNull(),
    /** Not a foreign key: the visit outlives an erased account. */
    bookedByUserId: uuid().notNull(),
    idempotencyKey: text(),
    createdAt: instant().notNull(),
    /** The last move. Reminders whose moment had passed by then, or by booking, are skipped. */
    movedAt: instant(),
    /** How late the doctor has said that they will be. */
    delayMinutes: integer().notNull().default(0),
    /** The account chosen to take a consultation's call; null leaves it to the default. */
    callTakerUserId: uuid(),
    /** When it stopped being booked. Unknown for what release 0.1.0 closed. */
    closedAt: instant(),

    /** The national system has marked the slot busy for this visit, so the clinic's desk sees it. */
    confirmed: boolean().notNull().default(false),
    /** The slots that it was moved from, oldest first, until the national system has the move. */
    formerSlots: jsonb().$type<FormerSlot[]>().notNull().default([]),

    ...reportColumns,
    /** The status that the national system is known to have been given. */
    reportedStatus: text().$type<VisitStatus>(),
    /**
     * Set by the operator: our next report may overwrite what the clinic entered on the Appointment
     * before this moment.
     */
    overruledAt: instant(),
    /** The next moment at which to send a reminder, block an unpaid visit or end an overdue one. */
    dueAt: instant(),
    dueLease: instant(),
    dueFailures: integer().notNull().default(0),
  },
  (table) => [
    uniqueIndex('visits_one_per_slot')
      .on(table.slotId)
      .where(sql`status <> 'cancelled'`),
    uniqueIndex('visits_one_per_request')
      .on(table.bookedByUserId, table.idempotencyKey)
      .where(sql`idempotency_key is not null`),
    index().on(table.personId, table.start, table.id),
    index().on(table.personId, table.status, table.start, table.id),
    index().on(table.doctorId, table.start, table.id),
    index().on(table.personId, table.doctorId, table.facilityId, table.start),
    ...reportIndexes('visits', table),
    owedIndex('visits_due', table.dueAt, table.dueLease),
  ],
);
export type VisitRow = Omit<
  typeof visits.$inferSelect,
  ReportColumnName | 'reportedStatus' | 'overruledAt' | 'dueAt' | 'dueLease' | 'dueFailures'
>;
