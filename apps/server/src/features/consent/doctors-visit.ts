import { and, eq, sql } from 'drizzle-orm';
import { statement, type Db } from '../../db/database';
import { doctors, facilities, visits, type VisitRow } from '../../db/tables';
import { found } from '../../platform/errors';
import type { Logged } from './write-log';

const visitOfDoctor = statement((db) =>
  db
    .select({ visit: visits, name: doctors.name, place: facilities.name })
    .from(visits)
    .innerJoin(doctors, and(eq(doctors.id, visits.doctorId), sql`${doctors.active}`))
    .innerJoin(facilities, eq(facilities.id, doctors.facilityId))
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
): Promise<{ visit: VisitRow; doctor: Logged }> {
  const [row] = await visitOfDoctor(db).execute({ doctorId, visitId });
  const { visit, name, place } = found(row);
  return { visit, doctor: { type: 'doctor', id: doctorId, name, place } };
}
