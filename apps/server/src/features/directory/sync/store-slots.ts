import { and, eq, gt, inArray } from 'drizzle-orm';
import { schedules, slots, type SlotRow } from '../../../db/tables';
import type { NationalSchedule, NationalSlot } from '../../../gateways/ehealth';
import type { Tx } from '../../../platform/transaction';
import { addOfferings } from '../offerings';
import { announceSlotChange, placesFor, placeSlots } from './placement';
import { lockDirectory, storedRows, upsertChanged } from './upsert';

type SlotCopy = Omit<SlotRow, 'facilityId' | 'taken' | 'everTaken' | 'readAt'>;

export async function storeSchedules(
  tx: Tx,
  items: NationalSchedule[],
  readAt = new Date(),
): Promise<void> {
  await lockDirectory(tx);
  const ids = items.map(({ id }) => id);
  const stored = await storedRows(tx, schedules, ids);
  const written = await upsertChanged(tx, schedules, items, { stored, readAt });
  if (written.length === 0) return;
  const changedIds = written.map(({ after }) => after.id);
  await placeSlots(tx, inArray(slots.scheduleId, changedIds));

  // After the placing, which has waited for any booking of these slots that was under way.
  const closedIds = written.flatMap(({ after }) => (after.standing === 'closed' ? after.id : []));
  if (closedIds.length === 0) return;
  const taken = await tx.db
    .select({ id: slots.id })
    .from(slots)
    .where(
      and(inArray(slots.scheduleId, closedIds), gt(slots.end, new Date()), eq(slots.taken, true)),
    );
  for (const { id } of taken) announceSlotChange(tx, id);
}

/** A known slot that cannot be read keeps all but its status. An unknown one is passed over. */
function copyOf({ id, status, offer }: NationalSlot, before: SlotRow | undefined): SlotCopy | null {
  const source = offer
    ? { ...offer, serviceCode: offer.service?.code, serviceName: offer.service?.name }
    : before;
  if (!source) return null;
  const { scheduleId, serviceType, serviceCode = null, serviceName = null, start, end } = source;
  return {
    id,
    status,
    scheduleId,
    providerId: before?.providerId ?? '',
    serviceType,
    serviceCode,
    serviceName,
    start,
    end,
    price: source.price,
  };
}

function mayBreakBooking(before: SlotRow, after: SlotRow): boolean {
  if (before.end <= new Date()) return false;
  return (
    after.status === 'withdrawn' ||
    before.scheduleId !== after.scheduleId ||
    before.start.getTime() !== after.start.getTime() ||
    before.end.getTime() !== after.end.getTime()
  );
}

/** Never writes `taken`: which slots are held is the portal's to say. */
export async function storeSlots(
  tx: Tx,
  items: NationalSlot[],
  readAt = new Date(),
): Promise<void> {
  await lockDirectory(tx);
  const ids = items.map(({ id }) => id);
  const stored = await storedRows(tx, slots, ids);
  const copies = items.flatMap((slot) => copyOf(slot, stored.get(slot.id)) ?? []);
  if (copies.length === 0) return;
  const place = await placesFor(tx, copies);
  const rows = copies.map((copy) => ({ ...copy, ...place(copy) }));
  const written = await upsertChanged(tx, slots, rows, { stored, readAt });
  for (const { before, after } of written) {
    // `after` was read under the row's lock, so it knows of a booking that raced with this write.
    if (before && after.taken && mayBreakBooking(before, after)) announceSlotChange(tx, after.id);
  }
  await addOfferings(
    tx,
    written.map(({ after }) => after),
  );
}
