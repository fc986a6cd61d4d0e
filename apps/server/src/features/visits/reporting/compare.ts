import type { VisitStatus } from '@portal/contract';
import type { visits } from '../../../db/tables';
import type { NationalAppointment } from '../../../gateways/ehealth';

export type ReportedVisit = typeof visits.$inferSelect;

/** What the operator must settle with the clinic. It is stored as `conflict:<kind>`. */
export type Conflict = 'status' | 'time' | 'patient' | 'doctor' | 'slot' | 'deleted' | 'outcome';

interface Place {
  slotId: string;
  start: Date | string;
  end: Date | string;
}

export function sameTime(
  one: { start: Date | null; end: Date | null },
  other: Omit<Place, 'slotId'>,
): boolean {
  return (
    one.start?.getTime() === new Date(other.start).getTime() &&
    one.end?.getTime() === new Date(other.end).getTime()
  );
}

export function isAt(appointment: NationalAppointment, place: Place): boolean {
  return appointment.slotIds.join() === place.slotId && sameTime(appointment, place);
}

/** Both sides have ended the visit in the same way, after which its details no longer matter. */
export function isClosedAlike(visit: ReportedVisit, appointment: NationalAppointment): boolean {
  return visit.status !== 'booked' && appointment.status === visit.status;
}

export function isUpToDate(visit: ReportedVisit, appointment: NationalAppointment): boolean {
  return (
    visit.status === 'booked' &&
    ['booked', 'arrived'].includes(appointment.status) &&
    isAt(appointment, visit) &&
    appointment.visitId === visit.id &&
    appointment.personId === visit.personId &&
    appointment.doctorIds.includes(visit.doctorId)
  );
}

export function isOverruled(
  { overruledAt }: ReportedVisit,
  { changedAt }: NationalAppointment,
): boolean {
  return overruledAt !== null && changedAt !== null && changedAt <= overruledAt;
}

/** How the clinic has ended a visit that is still booked here, if it has. */
export function clinicsOutcome(
  visit: ReportedVisit,
  appointment: NationalAppointment,
): Exclude<VisitStatus, 'booked'> | null {
  const { status } = appointment;
  if (visit.status !== 'booked') return null;
  if (status === 'cancelled') return status;
  const isMarked = status === 'completed' || status === 'no_show';
  return isMarked && isAt(appointment, visit) ? status : null;
}

/**
 * A difference that none of our own reports explains, even one whose reply was lost. `personIds`
 * are the patient's id, those that it replaces and those that the visit was filed under.
 */
export function conflictOf(
  visit: ReportedVisit,
  appointment: NationalAppointment,
  personIds: string[],
): Conflict | null {
  if (!personIds.includes(appointment.personId ?? '')) return 'patient';
  if (!appointment.doctorIds.includes(visit.doctorId)) return 'doctor';
  const wasClosedThere = (visit.reportedStatus ?? 'booked') !== 'booked';
  const mayFollow =
    appointment.status === 'booked' ||
    (appointment.status === 'arrived' && ['booked', 'completed'].includes(visit.status));
  if (wasClosedThere || !mayFollow) return 'status';
  return [visit, ...visit.formerSlots].some((place) => isAt(appointment, place)) ? null : 'time';
}
