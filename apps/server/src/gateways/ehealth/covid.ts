import type { Observation } from '@medplum/fhirtypes';
import type { CovidTest } from '@portal/contract';
import { changedSince, mapChanges, settledMark } from './changes';
import { token, type FhirClient, type Stored } from './client';
import { COVID_RESULTS, COVID_TESTS, SYSTEM } from './codes';
import { codesOf, instantOf, nameOfCode, recordedTime, text } from './elements';
import { assertReadable, searchRecord } from './search-record';
import type { Changes, CovidResultNews, RecordOwner } from './types';

const PENDING = ['registered', 'preliminary'];
const REVISED = ['amended', 'corrected'];
const FINISHED = ['final', ...REVISED];
const WITHDRAWN = ['cancelled', 'entered-in-error'];

const ANY_COVID_TEST = {
  code: Object.values(COVID_TESTS)
    .flat()
    .map((code) => token(SYSTEM.loinc, code))
    .join(','),
};

/** Positive or negative only if all that the laboratory wrote agrees. */
function resultOf(observation: Observation): CovidTest['result'] {
  const { status, valueCodeableConcept: value, valueString, interpretation = [] } = observation;
  if (PENDING.includes(status)) return 'pending';
  const words = [value?.text, valueString].map((one) => text(one).toLowerCase());
  const signs = [...codesOf([value, ...interpretation]), ...words];
  const readings = new Set(signs.flatMap((sign) => nameOfCode(COVID_RESULTS, [sign]) ?? []));
  const [reading] = readings;
  return reading && readings.size === 1 && FINISHED.includes(status) ? reading : 'inconclusive';
}

function typeOf({ code }: Observation): CovidTest['type'] | undefined {
  return nameOfCode(COVID_TESTS, codesOf([code], SYSTEM.loinc));
}

function toTest(observation: Stored<'Observation'>, personId: string): CovidTest | null {
  const { id, status, effectiveDateTime, effectiveInstant, effectivePeriod, issued } = observation;
  const type = typeOf(observation);
  if (!type || WITHDRAWN.includes(status)) return null;
  const timed = observation.effectiveTiming?.event?.[0];
  const taken = effectiveDateTime ?? effectiveInstant ?? effectivePeriod?.start ?? timed;
  return {
    id,
    personId,
    takenAt: recordedTime(taken) ?? recordedTime(issued),
    type,
    result: resultOf(observation),
    lab: observation.performer?.map(({ display }) => text(display)).find(Boolean) ?? '',
  };
}

export async function readCovidTests(client: FhirClient, owner: RecordOwner): Promise<CovidTest[]> {
  const observations = await searchRecord(client, 'Observation', owner, ANY_COVID_TEST);
  observations.forEach(assertReadable);
  return observations.flatMap((observation) => toTest(observation, owner.id) ?? []);
}

function toNews(client: FhirClient, observation: Stored<'Observation'>): CovidResultNews | null {
  const { id, status, subject, issued, meta } = observation;
  const personId = client.localIdIn(subject, 'Patient');
  const issuedAt = instantOf(issued) ?? instantOf(meta?.lastUpdated);
  if (!typeOf(observation) || !personId || !issuedAt) return null;
  const result = WITHDRAWN.includes(status) ? 'withdrawn' : resultOf(observation);
  return { testId: id, personId, issuedAt, result, revised: REVISED.includes(status) };
}

export async function readPreviousResult(
  client: FhirClient,
  testId: string,
): Promise<CovidResultNews['result'] | null> {
  const previous = await client.previousVersion('Observation', testId);
  return (
    client.readEach(previous ? [previous] : [], (one) => toNews(client, one))[0]?.result ?? null
  );
}

export function changedCovidResults(
  client: FhirClient,
  mark: string | null,
): AsyncIterable<Changes<CovidResultNews>> {
  const changes = changedSince(client, 'Observation', mark ?? settledMark(null), ANY_COVID_TEST);
  return mapChanges(changes, (observations) =>
    client.readEach(observations, (one) => toNews(client, one)),
  );
}
