import type { Doctor, Facility } from '@portal/contract';
import { eq, sql } from 'drizzle-orm';
import { statement, type Db } from '../../db/database';
import { doctors, facilities, slots, type SlotRow } from '../../db/tables';
import { found } from '../../platform/errors';
import { doctorColumns, facilityColumns } from './view';

/** A slot, free or not, with who would see the patient and where. */
export interface Offer {
  slot: SlotRow;
  doctor: Doctor & { active: boolean };
  facility: Facility;
}

const findOffer = statement((db) =>
  db
    .select({ slot: slots, doctor: doctorColumns, facility: facilityColumns })
    .from(slots)
    .innerJoin(doctors, eq(doctors.id, slots.providerId))
    .innerJoin(facilities, eq(facilities.id, doctors.facilityId))
    .where(eq(slots.id, sql.placeholder('slotId')))
    .prepare('find_offer'),
);

export async function readOffer(db: Db, slotId: string): Promise<Offer> {
  const [offer] = await findOffer(db).execute({ slotId });
  return found(offer);
}
