import type { Appointment, Bundle, BundleEntry, Consent, Resource, Slot } from '@medplum/fhirtypes';
import { SYSTEM, TERMINOLOGY } from '@portal/server/gateways/ehealth/codes';
import { concept } from '@portal/server/gateways/ehealth/reporting/resources';
import { updateEntry } from '@portal/server/gateways/ehealth/reporting/writes';

type Stored<Type> = Type & { id: string };

/** A FHIR server as an ordinary client reaches it. */
export interface FhirConnection {
  search<Found extends Resource>(query: string): Promise<Stored<Found>[]>;
  /** False when somebody else wrote first. */
  transact(bundle: Bundle): Promise<boolean>;
}

/** Another system that shares the portal's slots. Each act gives false if it came too late. */
export interface ClinicDesk {
  /** For somebody who has walked in. */
  book(slotId: string): Promise<boolean>;
  /** Cancels the slot's live Appointment, whoever made it, and frees the slot. */
  cancel(slotId: string): Promise<boolean>;
  /** Moves the slot's live Appointment, whoever made it. */
  move(slotId: string, toSlotId: string): Promise<boolean>;
  /** Changes the slot's live Appointment, and nothing else. */
  enter(slotId: string, changes: Partial<Appointment>): Promise<boolean>;
  /** Records a patient's refusal of one doctor, or of everybody. */
  refuseConsent(personId: string, doctorId?: string): Promise<boolean>;
  liveAppointments(slotId: string): Promise<Stored<Appointment>[]>;
}

function create(resource: Resource): BundleEntry {
  return { resource, request: { method: 'POST', url: resource.resourceType } };
}

function placeOf({ id, start, end }: Stored<Slot>): Pick<Appointment, 'slot' | 'start' | 'end'> {
  return { slot: [{ reference: `Slot/${id}` }], start, end };
}

function refusal(personId: string, doctorId?: string): Consent {
  const role = concept(`${TERMINOLOGY}/v3-ParticipationType`, 'IRCP');
  return {
    resourceType: 'Consent',
    status: 'active',
    scope: concept(`${TERMINOLOGY}/consentscope`, 'patient-privacy'),
    category: [concept(SYSTEM.loinc, '59284-0')],
    patient: { reference: `Patient/${personId}` },
    dateTime: new Date().toISOString(),
    policyRule: concept(SYSTEM.actCode, 'OPTOUT'),
    provision: {
      type: 'deny',
      actor: doctorId
        ? [{ role, reference: { reference: `Practitioner/${doctorId}` } }]
        : undefined,
    },
  };
}

export function createDesk({ search, transact }: FhirConnection): ClinicDesk {
  const write = (...entry: BundleEntry[]): Promise<boolean> =>
    transact({ resourceType: 'Bundle', type: 'transaction', entry });
  const mark = (slot: Stored<Slot>, status: Slot['status']): BundleEntry =>
    updateEntry({ ...slot, status });

  async function readSlot(slotId: string): Promise<Stored<Slot> | undefined> {
    return (await search<Slot>(`Slot?_id=${slotId}`))[0];
  }

  async function liveAppointments(slotId: string): Promise<Stored<Appointment>[]> {
    const all = await search<Appointment>(`Appointment?slot=Slot/${slotId}&_count=1000`);
    return all.filter(({ status }) => status !== 'cancelled');
  }

  async function leave(
    slotId: string,
    changes: Partial<Appointment>,
    ...more: BundleEntry[]
  ): Promise<boolean> {
    const slot = await readSlot(slotId);
    const [appointment] = await liveAppointments(slotId);
    if (!slot || !appointment) return false;
    return write(updateEntry({ ...appointment, ...changes }), mark(slot, 'free'), ...more);
  }

  return {
    liveAppointments,
    async book(slotId) {
      const slot = await readSlot(slotId);
      if (slot?.status !== 'free') return false;
      const appointment: Appointment = {
        resourceType: 'Appointment',
        status: 'booked',
        ...placeOf(slot),
        participant: [{ actor: { display: 'A patient at the desk' }, status: 'accepted' }],
      };
      return write(mark(slot, 'busy'), create(appointment));
    },
    cancel: (slotId) => leave(slotId, { status: 'cancelled' }),
    async move(slotId, toSlotId) {
      const to = await readSlot(toSlotId);
      return (
        to?.status === 'free' && to.id !== slotId && leave(slotId, placeOf(to), mark(to, 'busy'))
      );
    },
    async enter(slotId, changes) {
      const [appointment] = await liveAppointments(slotId);
      return appointment !== undefined && write(updateEntry({ ...appointment, ...changes }));
    },
    refuseConsent: (personId, doctorId) => write(create(refusal(personId, doctorId))),
  };
}
