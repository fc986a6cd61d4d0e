import { startStandIns, type StandIns } from '@portal/sandbox/stand-ins';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createEhealthGateway, type EhealthGateway } from '.';
import { createLog } from '../../platform/log';

const SNOMED = 'http://snomed.info/sct';
const IPS = 'http://hl7.org/fhir/uv/ips/CodeSystem/absent-unknown-uv-ips';
const ICD = 'http://hl7.org/fhir/sid/icd-10';
const NULL_FLAVOR = 'http://terminology.hl7.org/CodeSystem/v3-NullFlavor';

let standIns: StandIns;
let gateway: EhealthGateway;

beforeAll(async () => {
  standIns = await startStandIns();
  gateway = createEhealthGateway(standIns.settings.ehealth, createLog('silent'));
});
afterAll(() => standIns.close());

const coded = (system: string, code: string, display?: string) => ({
  coding: [{ system, code, display }],
});
const status = (code: string) => ({ coding: [{ code }] });
const allergy = (rest: object) => ({ resourceType: 'AllergyIntolerance', ...rest });
const condition = (rest: object) => ({
  resourceType: 'Condition',
  code: { text: 'Gout' },
  ...rest,
});
const encounter = (rest: object) => ({ resourceType: 'Encounter', status: 'finished', ...rest });
const dose = (rest: object) => ({ resourceType: 'Immunization', status: 'completed', ...rest });
const penicillin = { text: 'Penicillin' };

async function ownerOf(...resources: object[]) {
  const id = randomUUID();
  const patient = { reference: `Patient/${id}` };
  for (const resource of resources) {
    await standIns.national.put({ patient, subject: patient, ...resource } as never);
  }
  return { id, formerIds: [] };
}
const recordOf = async (...resources: object[]) => gateway.readRecord(await ownerOf(...resources));

describe('allergies', () => {
  test.each([
    [coded(SNOMED, '716186003'), 'any'],
    [coded(SNOMED, '409137002', 'No known drug allergy'), 'medication'],
    [coded(SNOMED, '429625007'), 'food'],
    [coded(SNOMED, '1003774007'), 'latex'],
    [coded(IPS, 'no-known-environmental-allergies'), 'environment'],
    [{ text: 'NKDA' }, 'medication'],
    [{ text: 'No known allergies.' }, 'any'],
  ])('%j is a statement, never an allergy', async (code, kind) => {
    const record = await recordOf(allergy({ code, criticality: 'high' }));
    expect(record).toMatchObject({ allergies: [], noKnownAllergies: [kind] });
  });

  test.each([
    { code: coded(IPS, 'no-allergy-info') },
    { code: { ...coded(IPS, 'no-allergy-info'), text: 'No information about allergies' } },
    { code: coded(SNOMED, '716186003'), verificationStatus: status('unconfirmed') },
    { code: coded(SNOMED, '716186003'), verificationStatus: status('refuted') },
    { code: penicillin, clinicalStatus: status('resolved') },
  ])('%j states nothing', async (entry) => {
    expect(await recordOf(allergy(entry))).toMatchObject({ allergies: [], noKnownAllergies: [] });
  });

  test.each([
    [allergy({ code: penicillin, category: ['medication'] }), ['food']],
    [allergy({ code: penicillin }), []],
    [condition({ code: coded(ICD, 'Z88.0') }), []],
  ])('beside %j only the denials %j stand', async (entry, kinds) => {
    const denials = ['716186003', '409137002', '429625007'].map((code) =>
      allergy({ code: coded(SNOMED, code) }),
    );
    expect((await recordOf(entry, ...denials)).noKnownAllergies).toEqual(kinds);
  });

  const reaction = [{ substance: penicillin, manifestation: [{ text: 'Hives' }] }];
  const exposure = {
    url: 'http://hl7.org/fhir/StructureDefinition/allergyintolerance-substanceExposureRisk',
    extension: [{ url: 'substance', valueCodeableConcept: penicillin }],
  };
  test.each([
    [{ code: coded(NULL_FLAVOR, 'UNK', 'unknown'), reaction }, 'Penicillin'],
    [
      { code: { ...coded(SNOMED, '416098002', 'Drug allergy'), text: 'Drug allergy' }, reaction },
      'Penicillin',
    ],
    [
      {
        code: {
          coding: [
            { system: NULL_FLAVOR, code: 'OTH', display: 'other' },
            { display: 'Penicillin' },
          ],
        },
      },
      'Penicillin',
    ],
    [{ code: { ...coded(IPS, 'no-allergy-info'), text: 'Penicillin' } }, 'Penicillin'],
    [{ code: coded(SNOMED, '409137002'), reaction }, 'Penicillin'],
    [{ extension: [exposure] }, 'Penicillin'],
    [{ code: { text: 'Antibiotics' }, reaction }, 'Antibiotics (Penicillin)'],
    [{ code: { text: 'NKDA except penicillin' } }, 'NKDA except penicillin'],
    [{ code: coded(SNOMED, '416098002', 'Drug allergy') }, 'Drug allergy'],
    [{ code: coded(NULL_FLAVOR, 'UNK') }, ''],
  ])('%j is an allergy to "%s"', async (entry, name) => {
    expect(await recordOf(allergy(entry))).toMatchObject({
      allergies: [{ name }],
      noKnownAllergies: [],
    });
  });

  test('an unconfirmed one is suspected, under any id', async () => {
    const entry = allergy({
      id: '-x7',
      code: penicillin,
      verificationStatus: status('unconfirmed'),
    });
    expect((await recordOf(entry)).allergies).toMatchObject([{ suspected: true }]);
  });
});

describe('diagnoses', () => {
  const years = (value: number) => ({ value, unit: 'years', code: 'a' });
  test.each([
    [{ verificationStatus: status('differential') }, { suspected: true, current: true }],
    [{ verificationStatus: status('provisional') }, { suspected: true }],
    [{ verificationStatus: status('confirmed') }, { suspected: false }],
    [{ verificationStatus: status('refuted') }, { current: false }],
    [{ clinicalStatus: status('resolved') }, { current: false }],
    [{ abatementString: 'in 2019' }, { current: false }],
    [{ clinicalStatus: status('relapse'), abatementDateTime: '2019' }, { current: true }],
    [{ recordedDate: '2024-05-06' }, { since: null, recordedOn: '2024-05-06' }],
    [{ onsetPeriod: { start: '2015-03' }, recordedDate: '2024' }, { since: '2015-03' }],
    [{ onsetString: '2011' }, { since: '2011', onsetText: null }],
    [{ onsetString: 'childhood' }, { since: null, onsetText: 'childhood' }],
    [{ onsetAge: years(7) }, { since: null, onsetAge: { from: 7, to: null, unit: 'years' } }],
    [{ onsetRange: { low: years(5), high: years(9) } }, { onsetAge: { from: 5, to: 9 } }],
    [{ onsetRange: { high: years(9) } }, { onsetAge: null, onsetText: '≤ 9 years' }],
    [{ meta: { security: [{ code: 'R' }] } }, { restricted: true }],
    [{ meta: { security: [{ code: 'N' }] } }, { restricted: false }],
    [{ code: coded(ICD, 'Z88.0') }, { isAllergy: true, code: 'Z88.0' }],
    [{ code: coded(SNOMED, '294505008', 'Allergy to amoxicillin') }, { isAllergy: true }],
    [{ code: coded(SNOMED, '409137002', 'No known drug allergy') }, { isAllergy: false }],
    [{ code: coded(SNOMED, '266361008', 'Non-allergic asthma') }, { isAllergy: false }],
  ])('%j reads as %j', async (entry, expected) => {
    expect((await recordOf(condition(entry))).diagnoses).toMatchObject([expected]);
  });

  test('"no known problems" is no diagnosis', async () => {
    const record = await recordOf(condition({ code: coded(IPS, 'no-known-problems') }));
    expect(record.diagnoses).toEqual([]);
  });
});

test('all finished visits come newest first, linked to diagnoses in each way that R4 has', async () => {
  const code = coded(ICD, 'F32.1');
  const past = { reference: 'Condition/past' };
  const on = (day: number) => ({ id: `e${day}`, period: { start: `2024-01-0${day}` } });
  const { visits } = await recordOf(
    condition({
      id: 'past',
      code,
      clinicalStatus: status('resolved'),
      encounter: { reference: 'Encounter/e1' },
    }),
    encounter(on(1)),
    encounter({ ...on(2), diagnosis: [{ condition: past }] }),
    encounter({ ...on(3), reasonReference: [past] }),
    encounter({ ...on(4), reasonCode: [code] }),
    encounter({ ...on(5), partOf: { reference: 'Encounter/e1' } }),
    encounter(on(6)),
    encounter({ ...on(7), status: 'planned' }),
  );
  expect(visits?.map(({ id, diagnosisIds }) => [id, ...diagnosisIds].join(' '))).toEqual([
    'e6',
    ...[5, 4, 3, 2, 1].map((day) => `e${day} past`),
  ]);
});

test.each([
  [allergy({ code: 'penicillin' }), ['allergies']],
  [allergy({ code: penicillin, modifierExtension: [{ url: 'urn:negated' }] }), ['allergies']],
  [allergy({ meta: { tag: [{ code: 'SUBSETTED' }] } }), ['allergies']],
  [condition({ verificationStatus: 'refuted' }), ['diagnoses', 'visits']],
  [encounter({ type: 'check-up' }), ['visits']],
])('%j fails %j and no other part', async (entry, parts) => {
  const record = await recordOf(entry);
  expect(Object.keys(record).filter((part) => Object(record)[part] === null)).toEqual(parts);
});

describe('doses', () => {
  const dosesOf = async (...entries: object[]) =>
    (await gateway.readCertificate(await ownerOf(...entries.map(dose)))).doses;
  const vaccineCode = coded(SNOMED, '1119349007');

  test.each([
    { vaccineCode },
    { vaccineCode: coded('http://hl7.org/fhir/sid/cvx', '505') },
    { vaccineCode: coded('http://www.whocc.no/atc', 'J07BN01') },
    { vaccineCode: coded('http://id.who.int/icd/release/11/mms', 'XM68M6') },
    { vaccineCode: coded('urn:products', 'EU/1/20/1528') },
    { vaccineCode: { text: 'Гам-КОВИД-Вак' } },
    {
      vaccineCode: coded('urn:local', '17'),
      protocolApplied: [{ targetDisease: [coded(SNOMED, '840539006')] }],
    },
  ])('%j is a dose without a number', async (entry) => {
    const influenza = { vaccineCode: coded('http://hl7.org/fhir/sid/cvx', '140') };
    expect(await dosesOf(entry, influenza)).toMatchObject([{ number: null, subpotent: false }]);
  });

  test.each([
    [{ doseNumberPositiveInt: 3 }, 3],
    [{ doseNumberString: '2 of 2' }, 2],
    [{ doseNumberString: 'booster' }, null],
  ])('a lone dose with %j is number %j', async (protocol, number) => {
    expect(await dosesOf({ vaccineCode, protocolApplied: [protocol] })).toMatchObject([{ number }]);
  });

  test('a subpotent dose says so, and an unreadable one fails them all', async () => {
    expect(await dosesOf({ vaccineCode, isSubpotent: true })).toMatchObject([{ subpotent: true }]);
    await expect(dosesOf({ vaccineCode }, { vaccineCode: '208' })).rejects.toThrow('unreadable');
  });
});

test.each([
  [{ valueCodeableConcept: coded('http://loinc.org', 'LA6576-8') }, 'positive'],
  [{ valueString: 'Not detected' }, 'negative'],
  [{ interpretation: [status('POS')] }, 'positive'],
  [{ valueString: 'negative', interpretation: [status('POS')] }, 'inconclusive'],
  [{ valueString: 'negative', status: 'unknown' }, 'inconclusive'],
])('a test with %j is %s', async (entry, result) => {
  const code = coded('http://loinc.org', '94500-6');
  const owner = await ownerOf({ resourceType: 'Observation', status: 'final', code, ...entry });
  expect(await gateway.readCovidTests(owner)).toMatchObject([{ result }]);
});

test('a refusal of a doctor on another server denies everybody', async () => {
  const actor = [{ reference: { reference: 'https://hospital.example/fhir/Practitioner/7' } }];
  const provision = { type: 'deny', actor };
  const owner = await ownerOf({ resourceType: 'Consent', status: 'active', provision });
  expect(await gateway.readRefusals(owner)).toMatchObject([{ granteeType: 'everybody' }]);
});

describe('merges', () => {
  /** Each link is "record type other". Gives the survivor's letter, then those that it replaces. */
  async function resolve(links: string[], asked: string) {
    const suffix = randomUUID();
    const parsed = links.map((link) => link.split(' '));
    for (const name of 'abc') {
      const link = parsed
        .filter(([from]) => from === name)
        .map(([, type, to]) => ({ type, other: { reference: `Patient/${to}${suffix}` } }));
      await standIns.national.put({ resourceType: 'Patient', id: name + suffix, link } as never);
    }
    const { id, formerIds } = await gateway.resolveOwner(asked + suffix);
    return [id, ...formerIds.sort()].map((one) => one[0]).join('');
  }

  test.each([
    [['a replaced-by b'], 'a', 'ba'],
    [['a replaced-by b'], 'b', 'ba'],
    [['b replaces a'], 'a', 'ba'],
    [['a replaced-by b', 'c replaces b'], 'a', 'cab'],
    [['a replaced-by c', 'b replaced-by c'], 'a', 'cab'],
    [['b replaces x'], 'x', 'bx'],
    [['a replaces b', 'a replaced-by b'], 'b', 'ba'],
    [['a replaced-by b', 'c replaces a'], 'c', 'c'],
    [['a seealso b', 'c refer a'], 'a', 'a'],
  ])('with %j, %s resolves to the records %s', async (links, asked, expected) => {
    expect(await resolve(links, asked)).toBe(expected);
  });

  test.each([
    [['a replaced-by b', 'b replaced-by a'], 'circle'],
    [['a replaced-by x'], 'not found'],
  ])('%j is an outage', async (links, reason) => {
    await expect(resolve(links, 'a')).rejects.toThrow(reason);
  });

  test('an id on another server is never taken for the patient who has it here', async () => {
    const { national, settings } = standIns;
    const [{ personId: id }, stranger] = [await national.addPatient(), await national.addPatient()];
    async function linked(type: string, base: string) {
      const link = [{ type, other: { reference: `${base}Patient/${stranger.personId}` } }];
      await national.put({ resourceType: 'Patient', id, link } as never);
      return gateway.resolveOwner(id);
    }
    const foreign = 'https://hospital.example/fhir/';
    expect(await linked('replaces', foreign)).toEqual({ id, formerIds: [] });
    await expect(linked('replaced-by', foreign)).rejects.toThrow('names no record');
    expect((await linked('replaces', settings.ehealth.baseUrl)).formerIds).toEqual([
      stranger.personId,
    ]);

    await national.put({
      resourceType: 'RelatedPerson',
      identifier: [{ system: settings.ehealth.nationalIdSystem, value: stranger.nationalId }],
      relationship: [coded('http://terminology.hl7.org/CodeSystem/v3-RoleCode', 'GUARD')],
      patient: { reference: `${foreign}Patient/${(await national.addPatient()).personId}` },
    });
    expect(await gateway.readAssociations(stranger.nationalId)).toEqual([]);
  });
});
