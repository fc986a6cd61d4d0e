import type { VisitAccess } from '@portal/contract';
import { and, eq, or, sql } from 'drizzle-orm';
import { statement, type Db } from '../../db/database';
import { consents, doctors, type VisitRow } from '../../db/tables';
import { found } from '../../platform/errors';
import { decide, onTheDay, presentAccess, type Decision } from './decide';

/** A visit, or one about to be booked or moved. */
export type VisitLike = Pick<
  VisitRow,
  'personId' | 'doctorId' | 'facilityId' | 'status' | 'start' | 'end'
>;

const choicesOnDoctor = statement((db) =>
  db
    .select({ doctorFacilityId: doctors.facilityId, choice: consents })
    .from(doctors)
    .leftJoin(
      consents,
      and(
        eq(consents.personId, sql.placeholder('personId')),
        or(
          eq(consents.granteeId, doctors.id),
          eq(consents.granteeId, doctors.facilityId),
          eq(consents.granteeId, sql.placeholder('facilityId')),
        ),
      ),
    )
    .where(eq(doctors.id, sql.placeholder('doctorId')))
    .prepare('choices_on_doctor'),
);

export async function decideForVisit(db: Db, visit: VisitLike, at: Date): Promise<Decision> {
  const rows = await choicesOnDoctor(db).execute(visit);
  const { doctorFacilityId } = found(rows[0]);
  const choices = rows.flatMap(({ choice }) => choice ?? []);
  return decide({ ...visit, doctorFacilityId }, choices, at);
}

/** The doctor's access on the day of a visit, as the patient is told it. */
export async function accessForVisit(
  db: Db,
  visit: VisitLike,
  at: Date = onTheDay(visit, new Date()),
): Promise<VisitAccess> {
  return presentAccess(await decideForVisit(db, visit, at));
}
