import type { FhirClient } from './client';
import { GUARDIAN_ROLES, SYSTEM } from './codes';
import { codesOf, nameOfCode } from './elements';
import { holdersOf } from './people';

/** Ended and inactive entries count, and so do children who have grown up. */
export async function readDependantIds(
  client: FhirClient,
  guardianNationalId: string,
): Promise<string[]> {
  const related = await holdersOf(client, 'RelatedPerson', guardianNationalId);
  return related
    .filter((entry) => nameOfCode(GUARDIAN_ROLES, codesOf(entry.relationship, SYSTEM.roleCode)))
    .flatMap((entry) => client.localIdIn(entry.patient, 'Patient') ?? []);
}
