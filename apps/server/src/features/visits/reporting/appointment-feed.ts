import { MINUTE_MS } from '@portal/contract';
import { and, inArray, ne, or } from 'drizzle-orm';
import { z } from 'zod';
import { visits } from '../../../db/tables';
import type { NationalAppointment } from '../../../gateways/ehealth';
import type { Schedule } from '../../../platform/jobs/schedules';
import type { Tx } from '../../../platform/transaction';
import { follow } from '../../directory';
import { isClosedAlike, isUpToDate, type ReportedVisit } from './compare';

const VisitId = z.guid();

function concerns(visit: ReportedVisit, appointment: NationalAppointment): boolean {
  const isOwn = appointment.visitId === visit.id || appointment.id === visit.reportedId;
  const isOnItsSlot = visit.status === 'booked' && appointment.slotIds.includes(visit.slotId);
  if (visit.reportRejection) return isOwn || isOnItsSlot;
  if (isOwn) return !isUpToDate(visit, appointment) && !isClosedAlike(visit, appointment);
  return isOnItsSlot && appointment.live;
}

/** Has a visit reported again when its Appointment differs from it, or another lands on its slot. */
async function noteChangedAppointments(tx: Tx, changed: NationalAppointment[]): Promise<void> {
  const visitIds = changed.flatMap(
    ({ visitId, id }) => VisitId.safeParse(visitId ?? id).data ?? [],
  );
  const slotIds = changed.flatMap((appointment) => appointment.slotIds);
  const candidates = await tx.db
    .select()
    .from(visits)
    .where(
      or(
        inArray(visits.id, visitIds),
        and(inArray(visits.slotId, slotIds), ne(visits.status, 'cancelled')),
      ),
    );
  const ids = candidates
    .filter((visit) => changed.some((appointment) => concerns(visit, appointment)))
    .map(({ id }) => id);
  if (ids.length === 0) return;
  await tx.db.update(visits).set({ reportAt: new Date() }).where(inArray(visits.id, ids));
}

export const appointmentFeed: Schedule = {
  name: 'visits.followAppointments',
  everyMs: MINUTE_MS,
  lane: 'ehealth',
  run: (context) =>
    follow(
      context,
      'appointments',
      (mark) => context.ehealth.changedAppointments(mark),
      noteChangedAppointments,
    ),
};
