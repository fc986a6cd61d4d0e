import type { ServiceType } from '@portal/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const facilities = pgTable('facilities', {
  id: text().primaryKey(),
  name: text().notNull(),
  city: text().notNull(),
  address: text().notNull(),
  searchText: text().notNull(),
});

export const doctors = pgTable(
  'doctors',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    specialty: text().notNull(),
    specialtyCode: text(),
    /** Where the doctor works now. A visit keeps the facility that it was booked at. */
    facilityId: text()
      .notNull()
      .references(() => facilities.id),
    active: boolean().notNull(),
    /** E.164 work numbers, on which the doctor can sign in. */
    phones: text().array().notNull(),
    searchText: text().notNull(),
  },
  (table) => [index().on(table.facilityId)],
);

export const slots = pgTable(
  'slots',
  {
    id: text().primaryKey(),
    providerId: text()
      .notNull()
      .references(() => doctors.id),
    serviceType: text().$type<ServiceType>().notNull(),
    serviceCode: text(),
    serviceName: text(),
    start: instant().notNull(),
    end: instant().notNull(),
    price: integer().notNull(),
    /** Held by a visit, or by a doctor's cancellation. The sync never changes it. */
    taken: boolean().notNull().default(false),
    /** The national system no longer offers it. */
    withdrawn: boolean().notNull().default(false),
  },
  (table) => [
    index('slots_free')
      .on(table.providerId, table.serviceType, table.start)
      .where(sql`not taken and not withdrawn`),
  ],
);
export type SlotRow = typeof slots.$inferSelect;
