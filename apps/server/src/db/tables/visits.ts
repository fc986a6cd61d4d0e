import type { ServiceType, VisitStatus } from '@portal/contract';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { doctors, facilities, slots } from './directory';
import { persons } from './people';

/** A visit keeps the time, place, service and price that it was booked with. */
export const visits = pgTable(
  'visits',
  {
    id: uuid().primaryKey(),
    personId: text()
      .notNull()
      .references(() => persons.id),
    slotId: text()
      .notNull()
      .references(() => slots.id),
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
    priceAmd: integer().notNull(),
    /** Not a foreign key: the visit outlives an erased account. */
    bookedByUserId: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('visits_one_per_slot')
      .on(table.slotId)
      .where(sql`status <> 'cancelled'`),
    index().on(table.personId, table.start),
    index().on(table.doctorId, table.start),
  ],
);
export type VisitRow = typeof visits.$inferSelect;
