// A moved visit keeps its former slots until the national system has accepted the new one.
import type { FormerSlot, VisitRow } from '../../db/tables';
import type { Tx } from '../../platform/transaction';
import { limitToFormerAccess } from '../consent';
import { freeSlot } from '../directory';
import { cancelVisit } from './cancel';
import { tellPatient } from './notices';
import { updateVisit } from './save';
import type { VisitView } from './view';

/** Moving again and again during an outage must not take all of a doctor's slots. */
const MAX_FORMER_SLOTS = 4;

function asFormer({ slotId, facilityId, start, end }: VisitRow): FormerSlot {
  return { slotId, facilityId, start: start.toISOString(), end: end.toISOString() };
}

/** Frees the slot that a visit is moving to, if the visit itself still keeps it, and any that are too many. */
export async function formerSlotsAfterMove(
  tx: Tx,
  visit: VisitRow,
  toSlotId: string,
): Promise<FormerSlot[]> {
  const kept = [...visit.formerSlots.filter(({ slotId }) => slotId !== toSlotId), asFormer(visit)];
  // The first is the one that the national system most likely holds.
  if (kept.length > MAX_FORMER_SLOTS) kept.splice(1, 1);
  for (const former of visit.formerSlots) {
    if (!kept.includes(former)) await freeSlot(tx, former.slotId);
  }
  return kept;
}

/**
 * The visit cannot have its slot, so it returns to a former one or is cancelled. `heldSlotIds` are
 * where its Appointment is known to stand.
 */
export async function loseSlot(tx: Tx, view: VisitView, heldSlotIds: string[] = []): Promise<void> {
  const { visit } = view;
  const now = new Date();
  const open = visit.formerSlots.filter(({ lost, start }) => !lost && new Date(start) > now);
  const former = open.find(({ slotId }) => heldSlotIds.includes(slotId)) ?? open[0];
  if (!former) return void (await cancelVisit(tx, view, 'slot_withdrawn'));

  const { slotId, facilityId } = former;
  const returned = await updateVisit(tx, view, {
    slotId,
    facilityId,
    start: new Date(former.start),
    end: new Date(former.end),
    movedAt: now,
    formerSlots: [
      ...visit.formerSlots.filter((one) => one !== former),
      { ...asFormer(visit), lost: true },
    ],
  });
  await limitToFormerAccess(tx, visit, returned);
  // The former slot may have been withdrawn while no visit named it.
  tx.enqueue('directory.slotChanged', { slotId }, { key: slotId });
  await tellPatient(tx, { ...view, visit: returned }, 'moveUndone');
}
