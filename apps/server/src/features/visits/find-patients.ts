import { fullName } from '@portal/contract';
import { eq, inArray, sql } from 'drizzle-orm';
import { statement, type Db } from '../../db/database';
import { persons, visits } from '../../db/tables';
import { matcherFor } from '../directory';

const patientsOf = statement((db) =>
  db
    .select({ id: persons.id, firstName: persons.firstName, lastName: persons.lastName })
    .from(persons)
    .where(
      inArray(
        persons.id,
        db
          .select({ id: visits.personId })
          .from(visits)
          .where(eq(visits.doctorId, sql.placeholder('doctorId'))),
      ),
    )
    .prepare('patients_of_doctor'),
);

/** The ids of a doctor's own patients whose name matches a search. */
export async function findPatients(db: Db, doctorId: string, search: string): Promise<string[]> {
  const matches = matcherFor(search);
  const patients = await patientsOf(db).execute({ doctorId });
  return patients.filter((patient) => matches(fullName(patient))).map(({ id }) => id);
}
