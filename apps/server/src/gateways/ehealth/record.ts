import type { AllergyIntolerance, Condition, Reference } from '@medplum/fhirtypes';
import { literal, type FhirClient, type Query, type Stored } from './client';
import { codesOf, idIn, newestFirst, recordedDate, text, wordsOf } from './elements';
import type { RecordSummary } from './types';

const RECENT_VISITS = 5;
const OVER = ['inactive', 'remission', 'resolved'];
const MISTAKEN = ['refuted', 'entered-in-error'];

/** The element, and search parameter, by which each kind of resource names its patient. */
const PATIENT_ELEMENT = {
  AllergyIntolerance: 'patient',
  Condition: 'subject',
  DocumentReference: 'subject',
  Encounter: 'subject',
  Immunization: 'patient',
  Observation: 'subject',
} as const;
type RecordType = keyof typeof PATIENT_ELEMENT;

function patientQuery(type: RecordType, personId: string): Query {
  return { [PATIENT_ELEMENT[type]]: `Patient/${literal(personId)}` };
}

function belongsTo(personId: string): (resource: object) => boolean {
  return (resource) => {
    const elements = resource as {
      resourceType: RecordType;
      patient?: Reference;
      subject?: Reference;
    };
    return idIn(elements[PATIENT_ELEMENT[elements.resourceType]], 'Patient') === personId;
  };
}

/** One person's resources, and nobody else's even if the server sends them. */
export async function searchRecord<Type extends RecordType>(
  client: FhirClient,
  type: Type,
  personId: string,
  filter: Query = {},
): Promise<Stored<Type>[]> {
  const found = await client.search(type, { ...patientQuery(type, personId), ...filter });
  return found.filter(belongsTo(personId));
}

/** An entry without a status is shown: hiding it could harm more than showing it. */
function stands({ clinicalStatus, verificationStatus }: Condition | AllergyIntolerance): boolean {
  return (
    !codesOf([clinicalStatus]).some((code) => OVER.includes(code)) &&
    !codesOf([verificationStatus]).some((code) => MISTAKEN.includes(code))
  );
}

function toDiagnosis(condition: Condition): RecordSummary['diagnoses'][number] {
  const { code, onsetDateTime, onsetPeriod, recordedDate: recorded } = condition;
  const icd = code?.coding?.find(({ system }) => text(system).includes('/sid/icd-10'));
  return {
    name: wordsOf(code),
    code: text(icd?.code) || null,
    since: recordedDate(onsetDateTime ?? onsetPeriod?.start ?? recorded),
  };
}

function toAllergy(allergy: AllergyIntolerance): RecordSummary['allergies'][number] {
  const { code, criticality, reaction = [] } = allergy;
  const reactions = reaction.flatMap(({ manifestation = [] }) => manifestation.map(wordsOf));
  return {
    name: wordsOf(code ?? reaction.find(({ substance }) => substance)?.substance),
    severe: criticality === 'high' || reaction.some(({ severity }) => severity === 'severe'),
    reactions: [...new Set(reactions.filter(Boolean))],
  };
}

async function recentVisits(
  client: FhirClient,
  personId: string,
): Promise<RecordSummary['recentVisits']> {
  const query = { ...patientQuery('Encounter', personId), status: 'finished', _sort: '-date' };
  const firstPage = await client.pages('Encounter', { ...query, _count: '20' }).next();
  return (firstPage.done ? [] : firstPage.value.resources)
    .filter(belongsTo(personId))
    .filter(({ status }) => status === 'finished')
    .map((encounter) => ({
      date: recordedDate(encounter.period?.start ?? encounter.period?.end),
      title:
        wordsOf(encounter.type?.[0] ?? encounter.serviceType) || text(encounter.class?.display),
      facility: text(encounter.serviceProvider?.display) || null,
    }))
    .sort((a, b) => newestFirst(a.date, b.date))
    .slice(0, RECENT_VISITS);
}

/** A malformed entry fails the read: a doctor must not take a partial record for a whole one. */
export async function readRecordSummary(
  client: FhirClient,
  personId: string,
): Promise<RecordSummary> {
  const [conditions, allergies, visits] = await Promise.all([
    searchRecord(client, 'Condition', personId),
    searchRecord(client, 'AllergyIntolerance', personId),
    recentVisits(client, personId),
  ]);
  return {
    diagnoses: conditions
      .filter(stands)
      .map(toDiagnosis)
      .sort((a, b) => newestFirst(a.since, b.since)),
    allergies: allergies
      .filter(stands)
      .map(toAllergy)
      .sort((a, b) => Number(b.severe) - Number(a.severe)),
    recentVisits: visits,
  };
}
