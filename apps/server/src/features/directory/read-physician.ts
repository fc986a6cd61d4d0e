import type { DoctorAtFacility } from '@portal/contract';
import { and, eq, sql } from 'drizzle-orm';
import { statement } from '../../db/database';
import { canPractise } from '../../db/posts';
import { doctors, facilities } from '../../db/tables';
import type { Context, PatientCaller } from '../../platform/context';
import { actFor, freshPerson } from '../people';
import { presentDoctorAt } from './present';

const findActiveDoctor = statement((db) =>
  db
    .select({ doctor: doctors, facility: facilities })
    .from(doctors)
    .innerJoin(facilities, eq(facilities.id, doctors.facilityId))
    .where(
      and(eq(doctors.id, sql.placeholder('id')), canPractise(doctors.id, sql.placeholder('now'))),
    )
    .prepare('find_active_doctor'),
);

/** A physician who no longer practises counts as none: the person must enrol again. */
export async function readPhysician(
  context: Context,
  caller: PatientCaller,
  personId: string,
): Promise<DoctorAtFacility | null> {
  const person = await freshPerson(context, await actFor(context, caller, personId, 'visits'));
  if (!person.enrolledPhysicianId) return null;
  const [row] = await findActiveDoctor(context.db).execute({
    id: person.enrolledPhysicianId,
    now: new Date(),
  });
  return row ? presentDoctorAt(row.doctor, row.facility) : null;
}
