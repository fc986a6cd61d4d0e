import { and, eq, ne, sql } from 'drizzle-orm';
import { statement } from '../../../db/database';
import { visits } from '../../../db/tables';
import type { SharedSlot, SlotStatus } from '../../../gateways/ehealth';
import type { Context } from '../../../platform/context';
import type { Tx } from '../../../platform/transaction';
import { freeSlot, noteSlotStatus } from '../../directory';
import { publishVisit } from '../save';
import { isConfirmationLate } from '../schedule';
import { lockView } from '../view';
import type { ReportedVisit } from './compare';
import type { Delivery } from './plan';

/** A visit that has moved on since it was reported stays unconfirmed. */
const markReported = statement((db) =>
  db
    .update(visits)
    .set({
      reportedId: sql`coalesce(${sql.placeholder('appointmentId')}, ${visits.reportedId})`,
      reportedStatus: sql`${sql.placeholder('status')}`,
      // The overruling has been carried out, and must not cover a later deletion.
      overruledAt: null,
      confirmed: sql`${visits.confirmed} or coalesce(${visits.slotId} = ${sql.placeholder('heldSlotId')}, false)`,
    })
    .where(eq(visits.id, sql.placeholder('id')))
    .prepare('mark_visit_reported'),
);

/** A later visit that waited for this slot to be given back is reported at once. */
async function wakeNextHolder(tx: Tx, slotId: string): Promise<void> {
  await tx.db
    .update(visits)
    .set({ reportAt: new Date() })
    // Worded like the partial index on the slot.
    .where(
      and(eq(visits.slotId, slotId), ne(visits.status, 'cancelled'), eq(visits.confirmed, false)),
    );
}

async function releaseFormerSlots(tx: Tx, reported: ReportedVisit): Promise<void> {
  const { visit } = await lockView(tx, reported);
  const left = new Set(reported.formerSlots.map(({ slotId }) => slotId));
  const released = visit.formerSlots.filter(({ slotId }) => left.has(slotId));
  const formerSlots = visit.formerSlots.filter((one) => !released.includes(one));
  await tx.db.update(visits).set({ formerSlots }).where(eq(visits.id, visit.id));
  for (const { slotId } of released) await freeSlot(tx, slotId);
}

/** A cancellation offers its slot again at once, which is wrong if somebody else turns out to have it. */
async function noteGivenUp(tx: Tx, slot: SharedSlot, written?: SlotStatus): Promise<void> {
  const status = written ?? slot.status;
  if (status === 'unknown') return;
  if (status === 'free' || status === 'busy') {
    return noteSlotStatus(tx, slot.id, slot.rivals.length > 0 ? 'busy' : status);
  }
  await noteSlotStatus(tx, slot.id, 'withdrawn');
  // The feed will now find no change, and a later visit may hold the slot.
  tx.enqueue('directory.slotChanged', { slotId: slot.id }, { key: slot.id });
}

/** Stores what the national system has accepted. */
export async function recordDelivery(
  context: Context,
  visit: ReportedVisit,
  { changes, holdsSlot }: Delivery,
  { appointmentId, slots }: { appointmentId: string | null; slots: SharedSlot[] },
): Promise<void> {
  const { id, status } = visit;
  const mark = { id, status, appointmentId, heldSlotId: holdsSlot ? visit.slotId : null };
  const givenUp = slots.filter((slot) => slot.id !== mark.heldSlotId);
  const wasLate = isConfirmationLate(visit, new Date());
  if (givenUp.length === 0 && !wasLate) {
    await markReported(context.db).execute(mark);
    return;
  }
  await context.transact(async (tx) => {
    if (visit.formerSlots.length > 0) await releaseFormerSlots(tx, visit);
    await markReported(tx.db).execute(mark);
    // Visits are locked before their slots, as everywhere else.
    for (const [slotId, status] of changes.slots) {
      if (status === 'free') await wakeNextHolder(tx, slotId);
    }
    for (const slot of givenUp) await noteGivenUp(tx, slot, changes.slots.get(slot.id));
    if (wasLate) publishVisit(tx, visit);
  });
}
