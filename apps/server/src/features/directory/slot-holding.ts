import { and, eq, gt, isNull, not, or, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { statement, type Db } from '../../db/database';
import { canPractise } from '../../db/posts';
import { offerings, posts, schedules, slots, type SlotRow } from '../../db/tables';
import type { Tx } from '../../platform/transaction';
import { doctorIsFreeUnderLock, slotIsFree } from './free-slots';
import { hasLeftBefore } from './post-rules';

/** A slot that could be taken has a facility. */
export type TakenSlot = SlotRow & { facilityId: string };

const take = statement((db) =>
  db
    .update(slots)
    .set({ taken: true, everTaken: true })
    .where(
      and(
        eq(slots.id, sql.placeholder('slotId')),
        slotIsFree,
        canPractise(slots.providerId, sql.placeholder('now')),
        doctorIsFreeUnderLock(sql.placeholder('exceptSlotIds')),
      ),
    )
    .returning()
    .prepare('take_slot'),
);

/**
 * Null unless the slot is on offer and its doctor is free then. A visit that is being moved may
 * overlap its own slots, `exceptSlotIds`.
 */
export async function takeSlot(
  tx: Tx,
  slotId: string,
  exceptSlotIds: string[] = [],
): Promise<TakenSlot | null> {
  const [slot] = await take(tx.db).execute({ slotId, exceptSlotIds, now: new Date() });
  return (slot as TakenSlot | undefined) ?? null;
}

/**
 * One statement that changes a slot and, if that frees it, lists its doctor again. One who was fully
 * booked would otherwise wait for the next refresh.
 */
function changeSlot(
  name: string,
  changes: PgUpdateSetSource<typeof slots>,
  only?: SQL,
): (db: Db) => {
  execute(values: { slotId: string; now: Date; status?: string }): Promise<unknown>;
} {
  return statement((db) => {
    const slot = db.$with('slot').as(
      db
        .update(slots)
        .set(changes)
        .where(and(eq(slots.id, sql.placeholder('slotId')), only))
        .returning(),
    );
    return db
      .with(slot)
      .update(offerings)
      .set({ firstFreeAt: sql`${slot.start}` })
      .from(slot)
      .where(
        and(
          not(slot.taken),
          eq(slot.status, 'free'),
          gt(slot.start, sql.placeholder('now')),
          eq(offerings.providerId, slot.providerId),
          eq(offerings.serviceType, slot.serviceType),
          eq(offerings.serviceCode, sql`coalesce(${slot.serviceCode}, '')`),
          eq(offerings.facilityId, slot.facilityId),
          or(isNull(offerings.firstFreeAt), gt(offerings.firstFreeAt, slot.start)),
        ),
      )
      .prepare(name);
  });
}

const free = changeSlot('free_slot', {
  taken: false,
  status: sql`case ${slots.status} when 'busy' then 'free' else ${slots.status} end`,
});

/** Offers a slot again. If it was busy, that is taken for our own claim, which is being given up. */
export async function freeSlot(tx: Tx, slotId: string): Promise<void> {
  await free(tx.db).execute({ slotId, now: new Date() });
}

const noteStatus = changeSlot(
  'note_slot_status',
  { status: sql`${sql.placeholder('status')}`, readAt: sql`${sql.placeholder('now')}` },
  // Only a reading of the whole slot can settle a doubt about it.
  sql`(${slots.status} <> 'unclear' or ${sql.placeholder('status')} = 'withdrawn')`,
);

/** Stores what a report has just read or written in the national system, ahead of the feed. */
export async function noteSlotStatus(
  tx: Tx,
  slotId: string,
  status: 'free' | 'busy' | 'withdrawn',
): Promise<void> {
  await noteStatus(tx.db).execute({ slotId, status, now: new Date() });
}

interface Booking {
  slotId: string;
  doctorId: string;
  facilityId: string;
  start: Date;
  end: Date;
}

/** The slot was withdrawn, retimed or handed over, or its schedule was closed. Doubt is not enough. */
export async function hasLostSlot(db: Db, visit: Booking): Promise<boolean> {
  const [row] = await db
    .select({ slot: slots, standing: schedules.standing })
    .from(slots)
    .leftJoin(schedules, eq(schedules.id, slots.scheduleId))
    .where(eq(slots.id, visit.slotId));
  if (!row) return false;
  const { slot, standing } = row;
  return (
    slot.status === 'withdrawn' ||
    standing === 'closed' ||
    slot.providerId !== visit.doctorId ||
    slot.start.getTime() !== visit.start.getTime() ||
    slot.end.getTime() !== visit.end.getTime()
  );
}

export async function hasLostDoctor(db: Db, visit: Booking): Promise<boolean> {
  const theirs = await db.select().from(posts).where(eq(posts.doctorId, visit.doctorId));
  return hasLeftBefore(theirs, visit);
}
