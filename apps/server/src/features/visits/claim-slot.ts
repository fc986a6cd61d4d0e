import { after, MAX_FUTURE_VISITS, LONGEST_VISIT_MS } from '@portal/contract';
import { and, eq, gt, sql } from 'drizzle-orm';
import { statement, type Db } from '../../db/database';
import { together } from '../../db/pipeline';
import { visits, type PersonRow, type VisitRow } from '../../db/tables';
import type { Tx } from '../../platform/transaction';
import { Refusal } from '../../platform/errors';
import { takeSlot, type TakenSlot } from '../directory';
import { lockPerson } from '../people';

const findHeld = statement((db) =>
  db
    .select({ id: visits.id, start: visits.start, end: visits.end })
    .from(visits)
    .where(
      and(
        eq(visits.personId, sql.placeholder('personId')),
        eq(visits.status, 'booked'),
        gt(visits.start, sql.placeholder('since')),
      ),
    )
    .prepare('find_held_visits'),
);

type Held = Pick<VisitRow, 'id' | 'start' | 'end'>;

/** The patient's booked visits that may not have ended, but for the one being moved. */
async function otherVisits(db: Db, personId: string, movedId: string | undefined): Promise<Held[]> {
  const since = after(Date.now(), -LONGEST_VISIT_MS).toISOString();
  return (await findHeld(db).execute({ personId, since })).filter(({ id }) => id !== movedId);
}

function fillsLimit(held: Held[], now: Date): boolean {
  return held.filter(({ start }) => start > now).length >= MAX_FUTURE_VISITS;
}

export async function isAtVisitLimit(
  db: Db,
  personId: string,
  movedId: string | undefined,
): Promise<boolean> {
  return fillsLimit(await otherVisits(db, personId, movedId), new Date());
}

interface Claim {
  personId: string;
  slotId: string;
  /** The slot's provider as last read. A slot given to another doctor since is not the one chosen. */
  doctorId: string;
  /** Where the patient was told that it is. */
  facilityId: string;
  /** The visit that is being moved, and the slots that it holds. */
  moved?: { id: string; slotIds: string[] };
}

/**
 * Takes a slot under the rules that booking and moving share. A refusal rolls the taking back. The
 * patient is locked first, so that no other booking of theirs can slip past the checks.
 */
export async function claimSlot(
  tx: Tx,
  claim: Claim,
): Promise<{ slot: TakenSlot; patient: PersonRow; now: Date }> {
  const { personId, moved } = claim;
  const [patient, slot, others] = await together([
    lockPerson(tx, personId),
    takeSlot(tx, claim.slotId, moved?.slotIds),
    otherVisits(tx.db, personId, moved?.id),
  ]);
  const now = new Date();
  const isAsRead = slot?.providerId === claim.doctorId && slot.facilityId === claim.facilityId;
  if (!isAsRead) throw new Refusal('slot_taken');
  if (slot.start <= now) throw new Refusal('slot_past');
  if (slot.serviceType === 'primary' && slot.providerId !== patient.enrolledPhysicianId) {
    throw new Refusal('not_enrolled_physician');
  }
  if (fillsLimit(others, now)) throw new Refusal('visit_limit');
  if (others.some(({ start, end }) => start < slot.end && slot.start < end)) {
    throw new Refusal('visit_overlap');
  }
  return { slot, patient, now };
}
