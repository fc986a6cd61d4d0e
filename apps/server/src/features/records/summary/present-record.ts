import type { MedicalRecord } from '@portal/contract';
import type { NationalRecord } from '../../../gateways/ehealth';
import { Refusal } from '../../../platform/errors';

const RECENT_VISITS = 5;
const NATIONAL_PARTS = ['allergies', 'diagnoses', 'recentVisits'] as const;

/** The national record as a reply, whose schema leaves out ids and labels. */
export function presentRecord(record: NationalRecord): Omit<MedicalRecord, 'complaint'> {
  const parts = {
    allergies: record.allergies,
    diagnoses: record.diagnoses?.filter(({ current }) => current) ?? null,
    recentVisits: record.visits?.slice(0, RECENT_VISITS) ?? null,
  };
  const unavailable = NATIONAL_PARTS.filter((part) => parts[part] === null);
  if (unavailable.length === NATIONAL_PARTS.length) throw new Refusal('ehealth_unavailable');
  return { ...parts, noKnownAllergies: record.noKnownAllergies, unavailable };
}
