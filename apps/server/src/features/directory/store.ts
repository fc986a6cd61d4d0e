import type { Facility } from '@portal/contract';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { doctors, facilities, offerings, posts, slots, type SlotRow } from '../../db/tables';
import type { NationalDoctor, NationalSlot } from '../../gateways/ehealth';
import type { Tx } from '../../platform/transaction';
import { presentDoctor, presentFacility } from './present';
import { namesOf, searchTextOf } from './search-text';
import { upsertChanged } from './upsert';

export async function storeFacilities(tx: Tx, items: Facility[]): Promise<void> {
  const rows = items.map((facility) => ({
    ...presentFacility(facility),
    searchText: searchTextOf(facility.name, facility.city),
  }));
  await upsertChanged(tx, facilities, rows);
}

export async function storeDoctors(tx: Tx, items: NationalDoctor[]): Promise<void> {
  // A facility that its own feed has not brought yet must not hold up a doctor's deactivation.
  const unnamed = { name: '', city: '', address: '', searchText: '' };
  await tx.db
    .insert(facilities)
    .values(items.map(({ facilityId }) => ({ id: facilityId, ...unnamed })))
    .onConflictDoNothing();

  const rows = items.map((doctor) => ({
    ...presentDoctor(doctor),
    active: doctor.active,
    phones: doctor.phones,
    searchText: searchTextOf(
      doctor.name,
      doctor.specialty,
      ...namesOf('specialties', doctor.specialtyCode),
    ),
  }));
  const written = await upsertChanged(tx, doctors, rows);
  for (const { before, after } of written) {
    const { id, facilityId, specialty, specialtyCode, phones } = after;
    const post = { id, facilityId, specialty, specialtyCode, phones };
    await tx.db.delete(posts).where(eq(posts.doctorId, id));
    await tx.db
      .insert(posts)
      .values({ ...post, doctorId: id, standing: after.active ? 'active' : 'closed' });
    if (before && ((before.active && !after.active) || before.facilityId !== after.facilityId)) {
      tx.enqueue('directory.doctorChanged', { doctorId: after.id }, { key: after.id });
      // An open record page blanks, and its access is decided again.
      tx.disconnect([`doctor:${after.id}`]);
    }
  }
}

/** Never writes `taken`: which slots are held is the portal's to say. */
export async function storeSlots(tx: Tx, items: NationalSlot[]): Promise<void> {
  const bookedHere = await idsBookedHere(
    tx,
    items.filter((slot) => slot.busy),
  );
  const rows = items.map((slot) => ({
    id: slot.id,
    providerId: slot.providerId,
    serviceType: slot.serviceType,
    serviceCode: slot.service?.code ?? null,
    serviceName: slot.service?.name ?? null,
    start: slot.start,
    end: slot.end,
    price: slot.price,
    withdrawn: slot.withdrawn || (slot.busy && !bookedHere.has(slot.id)),
  }));
  const written = await upsertChanged(tx, slots, rows);
  for (const { before, after } of written) {
    // `after` was read under the row's lock, so it knows of a booking that raced with this write.
    if (before && after.taken && (after.withdrawn || isRescheduled(before, after))) {
      tx.enqueue('directory.slotChanged', { slotId: after.id }, { key: after.id });
    }
  }
  await addOfferings(
    tx,
    written.map(({ after }) => after),
  );
}

/** A busy slot is normally the echo of the portal's own report. Any other was booked elsewhere. */
async function idsBookedHere(tx: Tx, busy: NationalSlot[]): Promise<Set<string>> {
  if (busy.length === 0) return new Set();
  const ids = busy.map(({ id }) => id);
  const rows = await tx.db
    .select({ id: slots.id })
    .from(slots)
    .where(and(inArray(slots.id, ids), or(eq(slots.taken, true), eq(slots.everTaken, true))));
  return new Set(rows.map(({ id }) => id));
}

function isRescheduled(before: SlotRow, after: SlotRow): boolean {
  return (
    before.providerId !== after.providerId ||
    before.start.getTime() !== after.start.getTime() ||
    before.end.getTime() !== after.end.getTime()
  );
}

async function addOfferings(tx: Tx, written: SlotRow[]): Promise<void> {
  const oneOfEach = new Map(
    written.map((slot) => [
      `${slot.providerId} ${slot.serviceType} ${slot.serviceCode ?? ''}`,
      slot,
    ]),
  );
  if (oneOfEach.size === 0) return;
  const rows = [...oneOfEach.values()].map(
    ({ providerId, serviceType, serviceCode, serviceName }) => ({
      providerId,
      serviceType,
      serviceCode: serviceCode ?? '',
      serviceName,
      serviceSearchText: searchTextOf(serviceName ?? '', ...namesOf('services', serviceCode)),
    }),
  );
  await tx.db
    .insert(offerings)
    .values(rows)
    .onConflictDoUpdate({
      target: [offerings.providerId, offerings.serviceType, offerings.serviceCode],
      set: {
        serviceName: sql`excluded.service_name`,
        serviceSearchText: sql`excluded.service_search_text`,
      },
      setWhere: sql`(offerings.service_name, offerings.service_search_text)
        is distinct from (excluded.service_name, excluded.service_search_text)`,
    });
}
