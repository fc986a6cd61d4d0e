import type { VisitStatus } from '@portal/contract';
import type {
  BookingChanges,
  NationalAppointment,
  NationalBooking,
  SharedSlot,
  SlotStatus,
} from '../../../gateways/ehealth';
import {
  clinicsOutcome,
  conflictOf,
  isClosedAlike,
  isOverruled,
  isUpToDate,
  sameTime,
  type Conflict,
  type ReportedVisit,
} from './compare';

export interface Delivery {
  kind: 'deliver';
  changes: BookingChanges;
  /** Afterwards the visit's slot is busy for it. */
  holdsSlot: boolean;
}

export type Plan =
  | Delivery
  | {
      kind: 'follow_clinic';
      appointment: NationalAppointment;
      outcome: Exclude<VisitStatus, 'booked'>;
    }
  | { kind: 'deleted' }
  | { kind: 'slot_lost' }
  | { kind: 'conflict'; conflict: Conflict };

function occupies(appointment: NationalAppointment | null, slot: SharedSlot): boolean {
  return Boolean(appointment?.live && appointment.slotIds.includes(slot.id));
}

function canHold(
  visit: ReportedVisit,
  appointment: NationalAppointment | null,
  slot: SharedSlot,
): boolean {
  if (slot.rivals.length > 0) return false;
  return occupies(appointment, slot) || (slot.status === 'free' && sameTime(slot, visit));
}

/** A busy slot is ours to give back only while our Appointment is its only live one. */
function slotChanges(
  visit: ReportedVisit,
  appointment: NationalAppointment | null,
  slots: SharedSlot[],
  holdsSlot: boolean,
): Map<string, SlotStatus> {
  const changes = new Map<string, SlotStatus>();
  for (const slot of slots.filter(({ rivals }) => rivals.length === 0)) {
    const isOurs = slot.status === 'busy' && occupies(appointment, slot);
    const isFree = slot.status === 'free';
    const isCurrent = slot.id === visit.slotId;
    if (isCurrent && holdsSlot) {
      if (isFree) changes.set(slot.id, 'busy');
    } else if (isCurrent && visit.cancelReason === 'doctor') {
      if (isOurs || isFree) changes.set(slot.id, 'unavailable');
    } else if (isOurs) {
      changes.set(slot.id, 'free');
    }
  }
  return changes;
}

/** Only a merge is still worth reporting. */
function afterClosing(
  visit: ReportedVisit,
  appointment: NationalAppointment,
  personIds: string[],
): Delivery {
  const { personId, slotIds, start, end } = appointment;
  const isMerged = personId !== visit.personId && personIds.includes(personId ?? '');
  const report = {
    ...visit,
    slotId: slotIds[0] ?? null,
    start: start ?? visit.start,
    end: end ?? visit.end,
  };
  return {
    kind: 'deliver',
    changes: { visit: isMerged ? report : null, slots: new Map() },
    holdsSlot: appointment.live && slotIds.includes(visit.slotId),
  };
}

/**
 * Decides from the visit and from what the national system holds now, never from what an earlier try
 * is thought to have done. `personIds` are the patient's id, those that it replaces and those that
 * the visit was filed under.
 */
export function planReport(
  visit: ReportedVisit,
  { appointment: found, slots }: Pick<NationalBooking, 'appointment' | 'slots'>,
  personIds: string[],
): Plan {
  if (found === 'deleted' && !visit.overruledAt) {
    if (visit.status === 'booked') return { kind: 'deleted' };
    if (visit.status !== 'cancelled') return { kind: 'conflict', conflict: 'deleted' };
    return { kind: 'deliver', changes: { visit: null, slots: new Map() }, holdsSlot: false };
  }
  const appointment = found === 'deleted' ? null : found;
  if (appointment && isClosedAlike(visit, appointment))
    return afterClosing(visit, appointment, personIds);
  if (appointment && !isOverruled(visit, appointment)) {
    const outcome = clinicsOutcome(visit, appointment);
    if (outcome) return { kind: 'follow_clinic', appointment, outcome };
    const conflict = conflictOf(visit, appointment, personIds);
    if (conflict) return { kind: 'conflict', conflict };
  }

  const slot = slots.find(({ id }) => id === visit.slotId);
  const isCancelled = visit.status === 'cancelled';
  const holdsSlot = !isCancelled && slot !== undefined && canHold(visit, appointment, slot);
  if (visit.status === 'booked' && !holdsSlot) {
    // A slot that cannot be found may only be hidden from us, which is no ground to cancel.
    const isDoubtful = visit.confirmed || slot?.status === 'unknown';
    return isDoubtful ? { kind: 'conflict', conflict: 'slot' } : { kind: 'slot_lost' };
  }
  const report = { ...visit, slotId: holdsSlot || isCancelled ? visit.slotId : null };
  const changed = slotChanges(visit, appointment, slots, holdsSlot);
  // Even unchanged, the Appointment is written with its slot, so that its version guards the claim.
  const isNeedless = appointment && changed.size === 0 && isUpToDate(visit, appointment);
  return {
    kind: 'deliver',
    changes: { visit: isNeedless ? null : report, slots: changed },
    holdsSlot,
  };
}
