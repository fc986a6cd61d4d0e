import { and, eq, sql } from 'drizzle-orm';
import { statement, type Db } from '../../db/database';
import { possibleFacilityIds } from '../../db/posts';
import { doctors, facilities, visits, type VisitRow } from '../../db/tables';
import { found } from '../../platform/errors';
import type { Grantee } from './grantees';

export interface DoctorsVisit {
  visit: VisitRow;
  /** `place` is the visit's facility. */
  doctor: Pick<Grantee, 'type' | 'id' | 'name' | 'place' | 'possibleFacilityIds'>;
}

const visitOfDoctor = statement((db) =>
  db
    .select({
      visit: visits,
      name: doctors.name,
      place: facilities.name,
      possibleFacilityIds: possibleFacilityIds(doctors.id, sql.placeholder('now')),
    })
    .from(visits)
    .innerJoin(doctors, and(eq(doctors.id, visits.doctorId), sql`${doctors.active}`))
    .innerJoin(facilities, eq(facilities.id, visits.facilityId))
    .where(
      and(
        eq(visits.id, sql.placeholder('visitId')),
        eq(visits.doctorId, sql.placeholder('doctorId')),
      ),
    )
    .prepare('consent_visit_of_doctor'),
);

/** A visit, for its own doctor while they practise; for anyone else it does not exist. */
export async function readDoctorsVisit(
  db: Db,
  doctorId: string,
  visitId: string,
): Promise<DoctorsVisit> {
  const [row] = await visitOfDoctor(db).execute({ doctorId, visitId, now: new Date() });
  const { visit, ...doctor } = found(row);
  return { visit, doctor: { ...doctor, type: 'doctor', id: doctorId } };
}
