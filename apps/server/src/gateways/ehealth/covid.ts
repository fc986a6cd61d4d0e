import type { DocumentReference, Immunization, Observation } from '@medplum/fhirtypes';
import type { Certificate, CovidTest } from '@portal/contract';
import { changedSince, mapChanges, settledMark } from './changes';
import { token, type FhirClient, type Stored } from './client';
import {
  CERTIFICATE_DOCUMENT,
  COVID_RESULTS,
  COVID_TESTS,
  COVID_VACCINE,
  SYSTEM,
  TEST_DATA_LABEL,
} from './codes';
import {
  codesOf,
  idIn,
  instantOf,
  nameOfCode,
  newestFirst,
  recordedDate,
  recordedTime,
  text,
  wordsOf,
} from './elements';
import { searchRecord } from './record';
import type { Changes, CovidResultNews } from './types';

const PENDING = ['registered', 'preliminary'];
const FINISHED = ['final', 'amended', 'corrected'];
/** What the largest QR code holds at error level M, whatever the characters. */
const MAX_QR_BYTES = 2331;

const ANY_COVID_TEST = {
  code: Object.values(COVID_TESTS)
    .flat()
    .map((code) => token(SYSTEM.loinc, code))
    .join(','),
};

function resultOf({ status, valueCodeableConcept }: Observation): CovidTest['result'] {
  if (PENDING.includes(status)) return 'pending';
  const codes = codesOf([valueCodeableConcept], SYSTEM.snomed);
  const readings = new Set(codes.flatMap((code) => nameOfCode(COVID_RESULTS, [code]) ?? []));
  const [reading] = readings;
  return reading && readings.size === 1 ? reading : 'inconclusive';
}

function toTest(observation: Stored<'Observation'>): CovidTest | null {
  const { id, status, effectiveDateTime, effectiveInstant, effectivePeriod, issued } = observation;
  const type = nameOfCode(COVID_TESTS, codesOf([observation.code], SYSTEM.loinc));
  const personId = idIn(observation.subject, 'Patient');
  if (!type || !personId || ![...PENDING, ...FINISHED].includes(status)) return null;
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

export async function readCovidTests(client: FhirClient, personId: string): Promise<CovidTest[]> {
  const observations = await searchRecord(client, 'Observation', personId, ANY_COVID_TEST);
  return observations.flatMap((observation) => toTest(observation) ?? []);
}

function toNews(observation: Stored<'Observation'>): CovidResultNews | null {
  const test = toTest(observation);
  const issuedAt = instantOf(observation.issued) ?? instantOf(observation.meta?.lastUpdated);
  if (!test || test.result === 'pending' || !issuedAt) return null;
  const corrected = observation.status === 'corrected';
  return { testId: test.id, personId: test.personId, issuedAt, corrected };
}

export function changedCovidResults(
  client: FhirClient,
  mark: string | null,
): AsyncIterable<Changes<CovidResultNews>> {
  const changes = changedSince(client, 'Observation', mark ?? settledMark(null), ANY_COVID_TEST);
  return mapChanges(changes, (observations) => client.readEach(observations, toNews));
}

function isCovidDose({ status, vaccineCode }: Immunization): boolean {
  const codes = codesOf([vaccineCode], SYSTEM.cvx);
  return status === 'completed' && codes.some((code) => COVID_VACCINE.test(code));
}

function toDose(dose: Immunization): Certificate['doses'][number] {
  return {
    date: recordedDate(dose.occurrenceDateTime ?? dose.occurrenceString),
    vaccine: wordsOf(dose.vaccineCode),
    lot: text(dose.lotNumber) || null,
  };
}

/** The text is signed, and its spaces are part of it, so it is passed on untouched. */
function qrTextOf({ status, type, content }: DocumentReference): string | null {
  const isCertificate = codesOf([type], SYSTEM.loinc).includes(CERTIFICATE_DOCUMENT);
  if (!isCertificate || status !== 'current') return null;
  const plain = content.find(({ attachment }) => attachment.contentType?.startsWith('text/plain'));
  const bytes = Buffer.from(plain?.attachment.data ?? '', 'base64');
  return bytes.length > 0 && bytes.length <= MAX_QR_BYTES ? bytes.toString() : null;
}

export async function readCertificate(client: FhirClient, personId: string): Promise<Certificate> {
  const [doses, documents] = await Promise.all([
    searchRecord(client, 'Immunization', personId, { status: 'completed' }),
    searchRecord(client, 'DocumentReference', personId, {
      type: token(SYSTEM.loinc, CERTIFICATE_DOCUMENT),
      status: 'current',
    }),
  ]);
  const issuedAt = ({ date, meta }: DocumentReference): string | null =>
    recordedTime(date ?? meta?.lastUpdated);
  const [latest] = documents.filter(qrTextOf).sort((a, b) => newestFirst(issuedAt(a), issuedAt(b)));
  return {
    personId,
    doses: doses
      .filter(isCovidDose)
      .map(toDose)
      .sort((a, b) => newestFirst(b.date, a.date)),
    certId: latest ? text(latest.masterIdentifier?.value) || latest.id : null,
    qrPayload: latest ? qrTextOf(latest) : null,
    demo: latest?.meta?.security?.some(({ code }) => code === TEST_DATA_LABEL) ?? false,
  };
}
