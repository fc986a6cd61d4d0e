import type { Appointment, AppointmentParticipant } from '@medplum/fhirtypes';
import type { VisitStatus } from '@portal/contract';
import type { NationalAppointment, VisitReport } from './types';
import { changedSince, mapChanges, settledMark } from '../changes';
import type { FhirClient, Stored } from '../client';
import { SYSTEM } from '../codes';
import { findEach } from '../directory/standing';
import { idIn, instantOf } from '../elements';
import { reportIdentifier, reportIdOf } from './own-reports';
import { concept } from './resources';
import type { Changes } from '../types';

const FHIR_STATUS: Record<VisitStatus, Appointment['status']> = {
  booked: 'booked',
  cancelled: 'cancelled',
  completed: 'fulfilled',
  no_show: 'noshow',
};

const STATUS: Partial<Record<Appointment['status'], NationalAppointment['status']>> = {
  booked: 'booked',
  arrived: 'arrived',
  'checked-in': 'arrived',
  cancelled: 'cancelled',
  fulfilled: 'completed',
  noshow: 'no_show',
};

const NOT_LIVE: Appointment['status'][] = ['proposed', 'waitlist', 'cancelled', 'entered-in-error'];

export function readAppointment(
  client: Pick<FhirClient, 'localIdIn'>,
  appointment: Stored<'Appointment'>,
): NationalAppointment {
  const { id, status, slot = [], participant = [] } = appointment;
  return {
    id,
    visitId: reportIdOf(appointment),
    status: STATUS[status] ?? 'other',
    live: !NOT_LIVE.includes(status),
    slotIds: slot.flatMap((reference) => client.localIdIn(reference, 'Slot') ?? []),
    start: instantOf(appointment.start),
    end: instantOf(appointment.end),
    personId:
      participant.flatMap(({ actor }) => client.localIdIn(actor, 'Patient') ?? [])[0] ?? null,
    doctorIds: participant.flatMap(({ actor }) => client.localIdIn(actor, 'Practitioner') ?? []),
    changedAt: instantOf(appointment.meta?.lastUpdated),
  };
}

function participantsOf(
  client: FhirClient,
  visit: VisitReport,
  present: AppointmentParticipant[],
): AppointmentParticipant[] {
  const kept = present.filter(
    ({ actor }) => !idIn(actor, 'Patient') || client.localIdIn(actor, 'Patient') === visit.personId,
  );
  const missing = [
    { type: 'Patient', id: visit.personId } as const,
    { type: 'Practitioner', id: visit.doctorId } as const,
  ].filter(({ type, id }) => !kept.some(({ actor }) => client.localIdIn(actor, type) === id));
  return [
    ...missing.map(({ type, id }): AppointmentParticipant => ({
      actor: { reference: `${type}/${id}` },
      status: 'accepted',
    })),
    ...kept,
  ];
}

/** Keeps whatever the clinic has added to the `stored` Appointment, such as a room or a comment. */
export function toAppointment(
  client: FhirClient,
  visitId: string,
  visit: VisitReport,
  stored?: Appointment,
): Appointment {
  const hasArrived = stored && visit.status === 'booked' && STATUS[stored.status] === 'arrived';
  const ours = stored && reportIdOf(stored) ? [] : [reportIdentifier(visitId)];
  return {
    resourceType: 'Appointment',
    serviceCategory: [concept(SYSTEM.serviceType, visit.serviceType)],
    ...stored,
    identifier: [...(stored?.identifier ?? []), ...ours],
    status: hasArrived ? stored.status : FHIR_STATUS[visit.status],
    // FHIR allows a reason only on a cancellation or a no-show.
    ...(['booked', 'completed'].includes(visit.status) && { cancelationReason: undefined }),
    start: visit.start.toISOString(),
    end: visit.end.toISOString(),
    slot: visit.slotId ? [{ reference: `Slot/${visit.slotId}` }] : undefined,
    participant: participantsOf(client, visit, stored?.participant ?? []),
  };
}

/** The clinics' own Appointments are read too, because one can land on a slot that a visit holds. */
export function changedAppointments(
  client: FhirClient,
  mark: string | null,
): AsyncIterable<Changes<NationalAppointment>> {
  return mapChanges(changedSince(client, 'Appointment', mark ?? settledMark(null)), (page) =>
    client.readEach(page, (one) => readAppointment(client, one)),
  );
}

export async function deletedAppointments(client: FhirClient, ids: string[]): Promise<string[]> {
  const found = await findEach(client, 'Appointment', ids);
  return found.flatMap(([id, appointment]) => (appointment === 'deleted' ? id : []));
}
