import { after, SECOND_MS } from '@portal/contract';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import { owedReport, persons, visits } from '../../../db/tables';
import {
  REPORT_LEASE_MS,
  type BookingQuery,
  type NationalAppointment,
  type SharedSlot,
} from '../../../gateways/ehealth';
import type { Context } from '../../../platform/context';
import { Outage } from '../../../platform/errors';
import type { OwedWork } from '../../../platform/jobs/owed-work';
import { publishVisit } from '../save';
import { isConfirmationLate } from '../schedule';
import type { ReportedVisit } from './compare';
import { conflict } from './conflicts';
import { followDeletion, followOutcome, giveWay } from './follow-clinic';
import { planReport } from './plan';
import { recordDelivery } from './record-delivery';

/** A write that somebody else's got ahead of is planned anew, this many times in all. */
const MAX_TRIES = 2;
const WAIT_FOR_SLOT_MS = 15 * SECOND_MS;

const VisitIds = z.guid().array();

function queryFor(visit: ReportedVisit): BookingQuery {
  const { id, reportedId, reportFailures, reportRejection, createdAt } = visit;
  // A server that died in the middle of a report leaves no trace but the time that its lease took.
  const isRecent = after(createdAt, REPORT_LEASE_MS) > new Date();
  return {
    visitId: id,
    appointmentId: reportedId,
    slotIds: [visit, ...visit.formerSlots].map(({ slotId }) => slotId),
    isFirstTry: isRecent && !reportedId && reportFailures === 0 && !reportRejection,
  };
}

async function personIdsOf(
  { db }: Context,
  visit: ReportedVisit,
  appointment: NationalAppointment | null,
): Promise<string[]> {
  if (!appointment || appointment.personId === visit.personId) return [visit.personId];
  const replaced = await db
    .select({ id: persons.id })
    .from(persons)
    .where(eq(persons.mergedInto, visit.personId));
  return [visit.personId, ...visit.formerPersonIds, ...replaced.map(({ id }) => id)];
}

/**
 * Keeps the reports on one slot in order: a visit waits while the slot's only other Appointments
 * are those of earlier visits here, whose reports will give it back.
 */
async function waitsForEarlierVisit(
  { db }: Context,
  visit: ReportedVisit,
  slots: SharedSlot[],
): Promise<boolean> {
  if (visit.status === 'cancelled' && visit.cancelReason !== 'doctor') return false;
  const rivals = slots.find(({ id }) => id === visit.slotId)?.rivals ?? [];
  if (rivals.length === 0) return false;
  // Release 0.1.0 gave an Appointment its visit's id.
  const { data: ids } = VisitIds.safeParse(rivals.map(({ visitId, id }) => visitId ?? id));
  if (!ids) return false;
  const { rowCount } = await db
    .update(visits)
    .set({ reportAt: sql`coalesce(${visits.reportAt}, ${new Date()})` })
    .where(and(inArray(visits.id, ids), isNull(visits.reportRejection)));
  return rowCount === ids.length;
}

async function reconcile(context: Context, visit: ReportedVisit): Promise<Date | void> {
  for (let tries = 0; tries < MAX_TRIES; tries++) {
    const booking = await context.ehealth.readBooking(queryFor(visit));
    const { slots } = booking;
    const appointment = booking.appointment === 'deleted' ? null : booking.appointment;
    const plan = planReport(visit, booking, await personIdsOf(context, visit, appointment));

    if (plan.kind === 'follow_clinic')
      return followOutcome(context, visit, plan.appointment, plan.outcome);
    if (plan.kind === 'deleted') return followDeletion(context, visit);
    if (
      !appointment?.slotIds.includes(visit.slotId) &&
      (await waitsForEarlierVisit(context, visit, slots))
    ) {
      return after(Date.now(), WAIT_FOR_SLOT_MS);
    }
    if (plan.kind === 'conflict') throw conflict(plan.conflict);
    if (plan.kind === 'slot_lost') return giveWay(context, visit, appointment?.slotIds);
    const saved = await booking.save(plan.changes);
    if (saved !== 'outdated') return recordDelivery(context, visit, plan, { ...saved, slots });
  }
  throw new Outage('ehealth', 'a booking keeps changing');
}

async function reportVisit(context: Context, visit: ReportedVisit): Promise<Date | void> {
  try {
    return await reconcile(context, visit);
  } catch (error) {
    // An open app now says that the clinic has not confirmed the visit.
    if (isConfirmationLate(visit, new Date()))
      await context.transact(async (tx) => publishVisit(tx, visit));
    throw error;
  }
}

export const visitReports: OwedWork<typeof visits> = {
  name: 'visits.report',
  lane: 'ehealth',
  table: visits,
  columns: owedReport(visits, visits.id),
  leaseMs: REPORT_LEASE_MS,
  run: reportVisit,
};
