import type { BundleEntry, Slot } from '@medplum/fhirtypes';
import { Outage, Rejection } from '../../../platform/errors';
import { readAppointment, toAppointment } from './appointments';
import type {
  BookingChanges,
  BookingQuery,
  NationalAppointment,
  NationalBooking,
  SharedSlot,
  SlotStatus,
} from './types';
import { token, type FhirClient, type Stored } from '../client';
import { availabilityOf } from '../directory/slots';
import type { Availability } from '../directory/types';
import { instantOf } from '../elements';
import { REPORT_SYSTEM, reportIdOf } from './own-reports';
import { firstReportEntry, updateEntry, writeTogether } from './writes';

type FoundSlot = Stored<'Slot'> | 'deleted' | 'unknown';
type OwnAppointment = Stored<'Appointment'> | 'deleted' | null;

const MAX_READS = 3;

const FHIR_STATUS: Record<SlotStatus, Slot['status']> = {
  free: 'free',
  busy: 'busy',
  unavailable: 'busy-unavailable',
};

const STATUS: Record<Availability, SharedSlot['status']> = {
  free: 'free',
  busy: 'busy',
  withdrawn: 'unavailable',
  unclear: 'unknown',
};

function toSharedSlot(id: string, slot: FoundSlot, rivals: NationalAppointment[]): SharedSlot {
  if (typeof slot === 'string') return { id, status: slot, start: null, end: null, rivals };
  const status = STATUS[availabilityOf(slot)];
  const [start, end] = [instantOf(slot.start), instantOf(slot.end)];
  // It would pass for a slot that was retimed, which cancels the visit.
  const lacksTime = status === 'free' && !(start && end);
  return { id, status: lacksTime ? 'unknown' : status, start, end, rivals };
}

async function findOwn(
  client: FhirClient,
  { visitId, appointmentId, isFirstTry }: BookingQuery,
  onSlots: Stored<'Appointment'>[],
): Promise<OwnAppointment> {
  function ownAmong(appointments: Stored<'Appointment'>[]): Stored<'Appointment'> | undefined {
    const marked = appointments.filter((one) => reportIdOf(one) === visitId);
    const known = appointments.find(({ id }) => id === appointmentId);
    if (!known && marked.length > 1) throw new Rejection('ehealth', 'duplicate');
    return known ?? marked[0];
  }
  const nearby = ownAmong(onSlots);
  if (nearby || isFirstTry) return nearby ?? null;
  const byId = appointmentId ? await client.lookUp('Appointment', appointmentId) : 'unknown';
  if (typeof byId !== 'string') return byId;
  const identifier = token(REPORT_SYSTEM, visitId);
  const elsewhere = ownAmong(await client.search('Appointment', { identifier }));
  return elsewhere ?? (byId === 'deleted' ? byId : null);
}

async function save(
  client: FhirClient,
  visitId: string,
  read: { own: Stored<'Appointment'> | undefined; slots: Map<string, FoundSlot> },
  changes: BookingChanges,
): ReturnType<NationalBooking['save']> {
  const { own } = read;
  const entries: BundleEntry[] = [...read.slots].flatMap(([id, slot]) => {
    const status = changes.slots.get(id);
    return status && typeof slot !== 'string'
      ? updateEntry({ ...slot, status: FHIR_STATUS[status] })
      : [];
  });
  if (changes.visit) {
    const appointment = toAppointment(client, visitId, changes.visit, own);
    entries.push(
      own ? updateEntry({ ...appointment, id: own.id }) : firstReportEntry(appointment, visitId),
    );
  }
  const ids = entries.length > 0 ? await writeTogether(client, entries) : [];
  if (!ids) return 'outdated';
  return { appointmentId: own?.id ?? (changes.visit && ids.at(-1)) ?? null };
}

/** A slot that is busy for nobody may have been freed between reading it and its Appointments. */
async function hasChanged(client: FhirClient, slot: FoundSlot): Promise<boolean> {
  if (typeof slot === 'string' || slot.status !== 'busy') return false;
  const again = await client.read('Slot', slot.id);
  return again?.meta?.versionId !== slot.meta?.versionId;
}

/** Slots are read before their Appointments, so a booking made in between fails the Slot's `If-Match`. */
export async function readBooking(
  client: FhirClient,
  query: BookingQuery,
  reads = 1,
): Promise<NationalBooking> {
  if (reads > MAX_READS) throw new Outage('ehealth', 'a booking keeps changing');
  const slots = new Map<string, FoundSlot>();
  for (const id of query.slotIds) slots.set(id, await client.lookUp('Slot', id));
  const references = query.slotIds.map((id) => `Slot/${id}`);
  const onSlots = await client.searchAny('Appointment', 'slot', references);
  const found = await findOwn(client, query, onSlots);
  const own = found && found !== 'deleted' ? found : undefined;
  const appointment = own && readAppointment(client, own);

  const slotIds = [...new Set([...query.slotIds, ...(appointment?.slotIds ?? [])])];
  if (slotIds.length > slots.size) return readBooking(client, { ...query, slotIds }, reads + 1);

  const live = onSlots.map((one) => readAppointment(client, one)).filter((one) => one.live);
  const shared: SharedSlot[] = [];
  for (const [id, slot] of slots) {
    const holders = live.filter((one) => one.slotIds.includes(id));
    if (holders.length === 0 && (await hasChanged(client, slot))) {
      return readBooking(client, query, reads + 1);
    }
    shared.push(
      toSharedSlot(
        id,
        slot,
        holders.filter((one) => one.id !== own?.id),
      ),
    );
  }
  return {
    appointment: appointment ?? (found === 'deleted' ? found : null),
    slots: shared,
    save: (changes) => save(client, query.visitId, { own, slots }, changes),
  };
}
