import { ALL_PARTS, type Allergy, type MedicalRecord, type RecordPart } from '@portal/contract';
import type { NationalRecord } from '../../../gateways/ehealth';
import { Refusal } from '../../../platform/errors';
import { listedEntries } from '../../consent';

const NATIONAL_PARTS = ['allergies', 'diagnoses', 'recentVisits'] as const;

/**
 * For a doctor who is not shown the diagnoses, an allergy that is recorded among them would read as
 * "None recorded". So the list includes those, and is not whole unless the diagnoses could be read.
 */
function withThoseAmongDiagnoses({ allergies, diagnoses }: NationalRecord): Allergy[] | null {
  if (!allergies || !diagnoses) return null;
  const more = diagnoses
    .filter(({ current, isAllergy }) => current && isAllergy)
    .map(({ name, suspected }) => ({ name, suspected, severe: false, reactions: [] }));
  return [...allergies, ...more];
}

/** The shared parts of a record as a reply, whose schema leaves out ids and labels. */
export function presentRecord(
  record: NationalRecord,
  complaint: MedicalRecord['complaint'],
  shared: RecordPart[],
): MedicalRecord {
  const ifShared = <Value>(part: RecordPart, value: Value | undefined): Value | null =>
    shared.includes(part) ? (value ?? null) : null;
  const allergies = shared.includes('diagnoses')
    ? record.allergies
    : withThoseAmongDiagnoses(record);
  const { diagnoses, recentVisits } = listedEntries(record);
  const parts = {
    allergies: ifShared('allergies', allergies),
    diagnoses: ifShared('diagnoses', diagnoses),
    recentVisits: ifShared('recentVisits', recentVisits),
    complaint: ifShared('complaint', complaint),
  };
  if (!record.allergies && !record.diagnoses && shared.some((part) => part !== 'complaint')) {
    throw new Refusal('ehealth_unavailable');
  }
  return {
    ...parts,
    noKnownAllergies: parts.allergies ? record.noKnownAllergies : [],
    withheld: ALL_PARTS.filter((part) => !shared.includes(part)),
    unavailable: NATIONAL_PARTS.filter((part) => shared.includes(part) && parts[part] === null),
  };
}
