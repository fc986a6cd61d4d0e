import type { CodeableConcept, Encounter } from '@medplum/fhirtypes';
import type { Stored } from './client';
import { idIn, newestFirst, recordedDate, recordedTime, text, wordsOf } from './elements';
import { isRestricted } from './search-record';
import { traitsOf } from './traits';
import type { NationalVisit } from './types';

/** The ids of the diagnoses that each code, or each visit named by one, stands for. */
type Links = Map<string, string[]>;

function codeLinks(concepts: (CodeableConcept | undefined)[]): string[] {
  return concepts.flatMap((concept) => [
    ...(concept?.coding ?? []).flatMap(({ system, code }) => (code ? `${system}|${code}` : [])),
    ...(concept?.text ? [`text ${text(concept.text).toLowerCase()}`] : []),
  ]);
}

function linksTo(conditions: Stored<'Condition'>[]): Links {
  const links: Links = new Map();
  for (const { id, code, encounter } of conditions) {
    const visitId = idIn(encounter, 'Encounter');
    const keys = [...codeLinks([code]), visitId && `Encounter/${visitId}`];
    for (const key of keys) if (key) links.set(key, [...(links.get(key) ?? []), id]);
  }
  return links;
}

/**
 * A reference counts even if its diagnosis has been deleted, which may have been private. So does one
 * to another server: a link too many can only hide a visit.
 */
function diagnosisIdsOf(encounter: Stored<'Encounter'>, links: Links): string[] {
  const { id, diagnosis = [], reasonReference = [], reasonCode = [], partOf } = encounter;
  const references = [...diagnosis.map(({ condition }) => condition), ...reasonReference];
  const keys = [
    `Encounter/${id}`,
    `Encounter/${idIn(partOf, 'Encounter') ?? ''}`,
    ...codeLinks([...reasonCode, ...(encounter.type ?? [])]),
  ];
  const referenced = references.flatMap((reference) => idIn(reference, 'Condition') ?? []);
  return [...new Set([...referenced, ...keys.flatMap((key) => links.get(key) ?? [])])];
}

function timeOf({ period }: Encounter): string | null {
  return recordedTime(period?.start) ?? recordedTime(period?.end);
}

/** Every finished visit, newest first, with the diagnoses that the record links it to. */
export function toVisits(
  encounters: Stored<'Encounter'>[],
  conditions: Stored<'Condition'>[],
): NationalVisit[] {
  const links = linksTo(conditions);
  return encounters
    .filter(({ status }) => status === 'finished')
    .map((encounter) => ({ encounter, time: timeOf(encounter) }))
    .sort((a, b) => newestFirst(a.time, b.time) || a.encounter.id.localeCompare(b.encounter.id))
    .map(({ encounter, time }) => {
      const { type = [], serviceType, serviceProvider, location = [] } = encounter;
      const titles = [...type.map(wordsOf), wordsOf(serviceType), text(encounter.class?.display)];
      const places = [serviceProvider, ...location.map((stay) => stay.location)];
      const title = titles.find(Boolean) ?? '';
      const facility = places.map((place) => text(place?.display)).find(Boolean) ?? null;
      return {
        id: encounter.id,
        date: recordedDate(time),
        title,
        facility,
        restricted: isRestricted(encounter),
        traits: traitsOf(encounter, { title, facility, time }),
        diagnosisIds: diagnosisIdsOf(encounter, links),
      };
    });
}
