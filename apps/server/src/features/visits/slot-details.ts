import type { Doctor, Facility } from '@portal/contract';
import { eq, sql } from 'drizzle-orm';
import { isAskedFor, lookUp } from '../../db/batch';
import type { Db } from '../../db/database';
import { doctors, facilities, slots, type SlotRow } from '../../db/tables';
import { found } from '../../platform/errors';
import { doctorColumns, facilityColumns } from './view';

/** A slot, free or not, with who would see the patient and where. */
export interface SlotDetails {
  slot: SlotRow;
  doctor: Doctor & { active: boolean };
  facility: Facility;
}

const findSlotDetails = lookUp(
  (db) =>
    db
      .select({ slot: slots, doctor: doctorColumns, facility: facilityColumns })
      .from(slots)
      .innerJoin(doctors, eq(doctors.id, slots.providerId))
      .innerJoin(
        facilities,
        eq(facilities.id, sql`coalesce(${slots.facilityId}, ${doctors.facilityId})`),
      )
      .where(isAskedFor(slots.id))
      .prepare('find_slot_details'),
  ({ slot }) => slot.id,
);

export async function readSlotDetails(db: Db, slotId: string): Promise<SlotDetails> {
  return found(await findSlotDetails(db, slotId));
}
