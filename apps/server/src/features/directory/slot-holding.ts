import { and, eq, gt, isNull, or, sql } from 'drizzle-orm';
import { statement } from '../../db/database';
import { offerings, slots, type SlotRow } from '../../db/tables';
import type { Tx } from '../../platform/transaction';
import { doctorIsActive, slotIsFree } from './free-slots';

const take = statement((db) =>
  db
    .update(slots)
    .set({ taken: true, everTaken: true })
    .where(
      and(eq(slots.id, sql.placeholder('slotId')), slotIsFree, doctorIsActive(slots.providerId)),
    )
    .returning()
    .prepare('take_slot'),
);

/**
 * Null when the slot is unknown, taken or withdrawn, or its doctor is not active. It locks that slot
 * alone, so bookings of one doctor never wait for each other.
 */
export async function takeSlot(tx: Tx, slotId: string): Promise<SlotRow | null> {
  const [slot] = await take(tx.db).execute({ slotId });
  return slot ?? null;
}

/** Offers a slot again, unless the national system has withdrawn it meanwhile. */
export async function freeSlot(tx: Tx, slotId: string): Promise<void> {
  const [slot] = await tx.db
    .update(slots)
    .set({ taken: false })
    .where(eq(slots.id, slotId))
    .returning();
  if (!slot || slot.withdrawn || slot.start <= new Date()) return;

  // A doctor who was fully booked is listed again at once, not at the next refresh.
  await tx.db
    .update(offerings)
    .set({ firstFreeAt: slot.start })
    .where(
      and(
        eq(offerings.providerId, slot.providerId),
        eq(offerings.serviceType, slot.serviceType),
        eq(offerings.serviceCode, slot.serviceCode ?? ''),
        or(isNull(offerings.firstFreeAt), gt(offerings.firstFreeAt, slot.start)),
      ),
    );
}
