import { and, getTableColumns, gt, inArray, or, sql, type SQL } from 'drizzle-orm';
import {
  posts,
  schedules,
  slots,
  type PostRow,
  type ScheduleRow,
  type SlotRow,
} from '../../../db/tables';
import type { Tx } from '../../../platform/transaction';
import { addOfferings } from '../offerings';
import { covers, mainPost } from '../post-rules';
import { storedRows } from './upsert';

type Placeable = Pick<SlotRow, 'scheduleId' | 'providerId' | 'start'>;
type Place = Pick<SlotRow, 'providerId' | 'facilityId'>;

/** A schedule that names no post belongs to its doctor's main post at the slot's time. */
function placeOf(slot: Placeable, schedule: ScheduleRow | undefined, candidates: PostRow[]): Place {
  const post = mainPost(candidates, slot.start);
  const isOpen = slot.scheduleId === null || schedule?.standing === 'active';
  const isOffered = isOpen && post?.standing === 'active' && covers(post, slot.start);
  return {
    providerId: post?.doctorId ?? slot.providerId,
    facilityId: isOffered ? post.facilityId : null,
  };
}

/** Reads the schedules and posts of these slots, and gives a function from each to its place. */
export async function placesFor(tx: Tx, all: Placeable[]): Promise<(slot: Placeable) => Place> {
  const scheduleIds = all.flatMap(({ scheduleId }) => scheduleId ?? []);
  const byId = await storedRows(tx, schedules, scheduleIds);
  const named = [...byId.values()];
  const postIds = named.flatMap(({ postId }) => postId ?? []);
  const doctorIds = new Set([
    ...named.flatMap(({ doctorId }) => doctorId ?? []),
    ...all.map(({ providerId }) => providerId),
  ]);
  const found = await tx.db
    .select()
    .from(posts)
    .where(or(inArray(posts.id, postIds), inArray(posts.doctorId, [...doctorIds])));

  return (slot) => {
    const schedule = byId.get(slot.scheduleId ?? '');
    const doctorId = slot.scheduleId === null ? slot.providerId : schedule?.doctorId;
    const candidates = found.filter((post) =>
      schedule?.postId ? post.id === schedule.postId : post.doctorId === doctorId,
    );
    return placeOf(slot, schedule, candidates);
  };
}

export function announceSlotChange(tx: Tx, slotId: string): void {
  tx.enqueue('directory.slotChanged', { slotId }, { key: slotId });
}

/** Works out anew whose the slots that have not ended are, and where they are offered. */
export async function placeSlots(tx: Tx, which: SQL | undefined): Promise<void> {
  const coming = await tx.db
    .select()
    .from(slots)
    .where(and(which, gt(slots.end, new Date())));
  if (coming.length === 0) return;
  const place = await placesFor(tx, coming);
  const moves = coming.flatMap((slot) => {
    const to = place(slot);
    const isHandedOver = to.providerId !== slot.providerId;
    return isHandedOver || to.facilityId !== slot.facilityId
      ? { id: slot.id, ...to, isHandedOver }
      : [];
  });
  if (moves.length === 0) return;

  const moved = await tx.db
    .update(slots)
    .set({ providerId: sql`move."providerId"`, facilityId: sql`move."facilityId"` })
    .from(
      sql`json_to_recordset(${JSON.stringify(moves)})
        as move (id text, "providerId" text, "facilityId" text)`,
    )
    .where(sql`${slots.id} = move.id`)
    .returning(getTableColumns(slots));
  const handedOver = new Set(moves.filter((move) => move.isHandedOver).map(({ id }) => id));
  for (const { id, taken } of moved) if (taken && handedOver.has(id)) announceSlotChange(tx, id);
  await addOfferings(tx, moved);
}

/** Takes all the posts of the doctors whose posts changed. */
export async function placeSlotsOfPosts(tx: Tx, all: PostRow[]): Promise<void> {
  const doctorIds = [...new Set(all.map(({ doctorId }) => doctorId))];
  const postIds = all.map(({ id }) => id);
  const theirs = await tx.db
    .select({ id: schedules.id })
    .from(schedules)
    .where(or(inArray(schedules.doctorId, doctorIds), inArray(schedules.postId, postIds)));
  const scheduleIds = theirs.map(({ id }) => id);
  const placedWithThem = and(inArray(slots.providerId, doctorIds), sql`${slots.providerId} <> ''`);
  await placeSlots(tx, or(placedWithThem, inArray(slots.scheduleId, scheduleIds)));
}
