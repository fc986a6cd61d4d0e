import { toAllergies } from './allergies';
import type { FhirClient, Query, Stored } from './client';
import { toDiagnoses } from './diagnoses';
import { toVisits } from './encounters';
import { assertReadable, searchRecord } from './search-record';
import type { NationalDiagnosis, NationalRecord, RecordOwner } from './types';

function isCurrentAllergy({ current, isAllergy }: NationalDiagnosis): boolean {
  return current && isAllergy;
}

/** Each part is whole or null: a doctor must not take a partial list for a whole one. */
export async function readRecord(client: FhirClient, owner: RecordOwner): Promise<NationalRecord> {
  async function entries<Type extends 'AllergyIntolerance' | 'Condition' | 'Encounter'>(
    type: Type,
    filter?: Query,
  ): Promise<Stored<Type>[]> {
    const found = await searchRecord(client, type, owner, filter);
    found.forEach(assertReadable);
    return found;
  }

  function orNull<Part>(part: string, reading: Promise<Part>): Promise<Part | null> {
    return reading.catch((err: unknown) => {
      client.log.warn({ err, part }, 'a part of a record could not be read');
      return null;
    });
  }

  const conditions = entries('Condition');
  const encounters = entries('Encounter', { status: 'finished' });
  const [allergic, diagnoses, visits] = await Promise.all([
    orNull('allergies', entries('AllergyIntolerance').then(toAllergies)),
    orNull('diagnoses', conditions.then(toDiagnoses)),
    orNull(
      'visits',
      Promise.all([encounters, conditions]).then((both) => toVisits(...both)),
    ),
  ]);
  return {
    diagnoses,
    allergies: allergic?.allergies ?? null,
    // An allergy that is kept among the diagnoses has no category, so it may contradict any denial.
    noKnownAllergies:
      allergic && !diagnoses?.some(isCurrentAllergy) ? allergic.noKnownAllergies : [],
    // Without the diagnoses nothing shows which visits are private.
    visits: diagnoses && visits,
  };
}
