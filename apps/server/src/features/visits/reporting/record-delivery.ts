import type { VisitStatus } from '@portal/contract';
import { eq, sql } from 'drizzle-orm';
import { batchedUpdate } from '../../../db/batched-update';
import { statement } from '../../../db/database';
import { together } from '../../../db/pipeline';
import { placeholdersOf } from '../../../db/placeholders';
import { visits, type VisitRow } from '../../../db/tables';
import type { SharedSlot, SlotStatus } from '../../../gateways/ehealth';
import type { Context } from '../../../platform/context';
import type { Tx } from '../../../platform/transaction';
import { freeSlot, noteSlotStatus } from '../../directory';
import { publishVisit } from '../save';
import { isConfirmationLate } from '../schedule';
import { lockView } from '../view';
import type { ReportedVisit } from './compare';
import type { Delivery } from './plan';

interface Mark {
  key: string;
  status: VisitStatus;
  appointmentId: string | null;
  heldSlotId: string | null;
}

const markReported = batchedUpdate<Mark, typeof visits>({
  name: 'mark_visit_reported',
  table: visits,
  key: visits.id,
  fields: sql`status text, "appointmentId" text, "heldSlotId" text`,
  set: {
    reportedId: sql`coalesce(change."appointmentId", ${visits.reportedId})`,
    reportedStatus: sql`change.status`,
    // The overruling has been carried out, and must not cover a later deletion.
    overruledAt: null,
    // A visit that has moved on since it was reported stays unconfirmed.
    confirmed: sql`${visits.confirmed} or coalesce(${visits.slotId} = change."heldSlotId", false)`,
  },
});

/** A later visit that waited for a slot to be given back is reported at once. */
const wakeNextHolder = statement((db) =>
  db
    .update(visits)
    .set(placeholdersOf(visits, ['reportAt']))
    // Worded like the partial index on the slot.
    .where(
      sql`${visits.slotId} = ${sql.placeholder('slotId')} and ${visits.status} <> 'cancelled'
        and not ${visits.confirmed}`,
    )
    .prepare('wake_next_holder'),
);

const saveFormerSlots = statement((db) =>
  db
    .update(visits)
    .set(placeholdersOf(visits, ['formerSlots']))
    .where(eq(visits.id, sql.placeholder('id')))
    .prepare('save_former_slots'),
);

/** Frees the slots that had been left by the time of the report. `visit` was read under its lock. */
async function releaseFormerSlots(tx: Tx, visit: VisitRow, reported: ReportedVisit): Promise<void> {
  const left = new Set(reported.formerSlots.map(({ slotId }) => slotId));
  const released = visit.formerSlots.filter(({ slotId }) => left.has(slotId));
  const formerSlots = visit.formerSlots.filter((one) => !released.includes(one));
  await together([
    saveFormerSlots(tx.db).execute({ id: visit.id, formerSlots }),
    ...released.map(({ slotId }) => freeSlot(tx, slotId)),
  ]);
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
  const { id: key, status } = visit;
  const mark = { key, status, appointmentId, heldSlotId: holdsSlot ? visit.slotId : null };
  const givenUp = slots.filter((slot) => slot.id !== mark.heldSlotId);
  const wasLate = isConfirmationLate(visit, new Date());
  if (givenUp.length === 0 && !wasLate) return markReported(context.db).inBatch(mark);

  const freedIds = [...changes.slots].flatMap(([id, written]) => (written === 'free' ? id : []));
  await context.transact(async (tx) => {
    const moved = visit.formerSlots.length > 0 && (await lockView(tx, visit));
    // Visits are locked before their slots, as everywhere else.
    await together([
      moved && releaseFormerSlots(tx, moved.visit, visit),
      markReported(tx.db).alone(mark),
      ...freedIds.map((slotId) => wakeNextHolder(tx.db).execute({ slotId, reportAt: new Date() })),
      ...givenUp.map((slot) => noteGivenUp(tx, slot, changes.slots.get(slot.id))),
    ]);
    if (wasLate) publishVisit(tx, visit);
  });
}
