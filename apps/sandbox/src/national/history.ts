import type { Observation, Resource } from '@medplum/fhirtypes';
import { addToDay, dayOf } from '@portal/contract';
import {
  COVID_RESULTS,
  COVID_TESTS,
  SYSTEM,
  TERMINOLOGY,
} from '@portal/server/gateways/ehealth/codes';
import { concept } from '@portal/server/gateways/ehealth/reporting/resources';
import { demoCertificate } from './certificate';
import type { Identity } from './identities';
import type { NewCovidTest } from './types';

const CLINIC = 'Polyclinic No. 8';

const DIAGNOSES = [
  { code: 'I10', name: 'Essential hypertension', since: '2021' },
  { code: 'D50.9', name: 'Iron deficiency anaemia', since: '2024' },
];
const VISITS = [
  { title: 'Family medicine', daysAgo: 35 },
  { title: 'Lab test', daysAgo: 206 },
];
const TESTS: NewCovidTest[] = [
  { type: 'pcr', result: 'negative', takenAt: '2023-11-14T05:20:00.000Z' },
  { type: 'antigen', result: 'inconclusive', takenAt: '2023-11-13T12:05:00.000Z', lab: CLINIC },
  { type: 'pcr', result: 'positive', takenAt: '2022-02-03T06:40:00.000Z' },
];
const LAST_DOSE = { date: '2021-11-16', lot: 'DEMO-4127' };
const DOSES = [{ date: '2021-10-19', lot: 'DEMO-3805' }, LAST_DOSE];

export function covidTest(personId: string, test: NewCovidTest): Observation {
  const { id, type = 'pcr', result = 'negative', lab = 'Masis Diagnostic Centre' } = test;
  const takenAt = test.takenAt ?? new Date().toISOString();
  return {
    resourceType: 'Observation',
    id,
    status: 'registered',
    code: concept(SYSTEM.loinc, COVID_TESTS[type][0]),
    subject: { reference: `Patient/${personId}` },
    effectiveDateTime: takenAt,
    performer: [{ display: lab }],
    ...(result !== 'pending' && {
      status: 'final',
      issued: new Date(takenAt).toISOString(),
      valueCodeableConcept: concept(SYSTEM.snomed, COVID_RESULTS[result][0]),
    }),
  };
}

/** One invented history, the same for everyone who is given one. */
export function medicalHistory(personId: string, identity: Identity): Resource[] {
  const patient = { reference: `Patient/${personId}` };
  const resources: Resource[] = [
    ...DIAGNOSES.map(({ code, name, since }): Resource => ({
      resourceType: 'Condition',
      subject: patient,
      clinicalStatus: concept(`${TERMINOLOGY}/condition-clinical`, 'active'),
      code: concept(SYSTEM.icd10, code, name),
      onsetDateTime: since,
    })),
    {
      resourceType: 'AllergyIntolerance',
      patient,
      clinicalStatus: concept(`${TERMINOLOGY}/allergyintolerance-clinical`, 'active'),
      code: concept(SYSTEM.snomed, '764146007', 'Penicillin'),
      criticality: 'high',
      reaction: [{ manifestation: [{ text: 'Hives' }] }],
    },
    ...VISITS.map(({ title, daysAgo }): Resource => ({
      resourceType: 'Encounter',
      subject: patient,
      status: 'finished',
      class: { system: SYSTEM.actCode, code: 'AMB' },
      type: [{ text: title }],
      period: { start: addToDay(dayOf(new Date()), -daysAgo, 'day') },
      serviceProvider: { display: CLINIC },
    })),
    ...TESTS.map((test) => covidTest(personId, test)),
    ...DOSES.map(({ date, lot }, index): Resource => ({
      resourceType: 'Immunization',
      patient,
      status: 'completed',
      vaccineCode: concept(SYSTEM.cvx, '207', 'Spikevax (Moderna)'),
      occurrenceDateTime: date,
      lotNumber: lot,
      protocolApplied: [{ doseNumberPositiveInt: index + 1 }],
    })),
    demoCertificate(personId, identity, LAST_DOSE.date),
  ];
  return resources.map((resource, index) => ({ ...resource, id: `${personId}-${index}` }));
}
