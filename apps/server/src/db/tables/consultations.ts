import type { Attempt, CallSignal, Role } from '@portal/contract';
import { integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { visits } from './visits';

/** What each side did to hold an online consultation. Its outcome is decided from this. */
export const consultations = pgTable('consultations', {
  visitId: uuid()
    .primaryKey()
    .references(() => visits.id),
  /** The doctor's attempts to reach the patient, earliest first. */
  attempts: jsonb().$type<Attempt[]>().notNull(),
  /** When the patient's latest stay in the room began. */
  patientEnteredAt: instant(),
  /** In the future while that side is in the room; otherwise the moment when it was last there. */
  patientPresentUntil: instant(),
  doctorPresentUntil: instant(),
  connectedAt: instant(),
});
export type ConsultationRow = typeof consultations.$inferSelect;

/** Another account's request for the patient's seat. */
export interface SeatRequest {
  userId: string;
  name: string;
  at: string;
  declined: boolean;
}

/**
 * Who occupies the patient's and the doctor's seat in a room. A row is deleted minutes after its
 * last use, so it has no foreign keys.
 */
export const roomSeats = pgTable(
  'room_seats',
  {
    visitId: uuid().notNull(),
    side: text().$type<Role>().notNull(),
    /** New for each occupant, which tells the other side that it needs a new connection. */
    id: uuid().notNull(),
    userId: uuid().notNull(),
    name: text().notNull(),
    /** Null while the seat is kept for an account to which it was handed over. */
    deviceId: uuid(),
    /** Tells apart two tabs, or two openings of the screen, on one device. */
    session: uuid(),
    signal: jsonb().$type<CallSignal>(),
    request: jsonb().$type<SeatRequest>(),
    seenAt: instant().notNull(),
    /** How many API calls this seat made in the minute of `seenAt`, for its rate limit. */
    calls: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.visitId, table.side] })],
);
export type SeatRow = typeof roomSeats.$inferSelect;
