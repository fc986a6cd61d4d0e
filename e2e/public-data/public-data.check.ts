import type { Bundle, Patient } from '@medplum/fhirtypes';
import type { APIRequestContext } from '@playwright/test';
import { api } from '@portal/contract';
import { certificateDocument } from '@portal/sandbox/national/certificate';
import { NATIONAL_ID_SYSTEM } from '@portal/sandbox/national/identities';
import type { World } from '@portal/sandbox/testing/open-world';
import { complaintTerms } from '@portal/server/features/terms/index';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readSharedPdf, scanScreen } from '../support/documents';
import { expect, test } from '../support/fixtures';

const folder = process.env.PUBLIC_DATA!;
const read = (...path: string[]) => readFileSync(join(folder, ...path), 'utf8');
const filesIn = (name: string, ending: string) =>
  readdirSync(join(folder, name)).filter((file) => file.endsWith(ending));

/** One of the patients is a child, so all are read by a guardian. */
async function loadAsWard(
  world: World,
  request: APIRequestContext,
  path: string[],
  nationalId: string,
) {
  const bundle: Bundle = JSON.parse(read(...path));
  const resources = bundle.entry!.map(({ resource }) => resource!);
  const patient = resources.find(({ resourceType }) => resourceType === 'Patient') as Patient;
  patient.identifier!.push({ system: NATIONAL_ID_SYSTEM, value: nationalId });
  await expect(await request.post(`${world.origin}/sandbox/records`, { data: bundle })).toBeOK();

  const [loaded] = await world.national.search(`Patient?identifier=${nationalId}`);
  const query = { personId: loaded!.id! };
  const guardian = await world.national.addPatient();
  await world.national.associate(guardian, query.personId, 'ward');
  const client = await world.signIn(guardian.phone);
  await client.call(api.identify, { body: guardian });
  return { resources, client, query };
}

const SYNTHEA = [
  { file: 'adult-test-and-vaccines.json', result: 'positive', doses: 2, allergies: 0 },
  { file: 'adult-allergies-positive-test.json', result: 'positive', doses: 0, allergies: 7 },
  { file: 'child-negative-test.json', result: 'negative', doses: 0, allergies: 0 },
];

for (const [index, { file, result, doses, allergies }] of SYNTHEA.entries()) {
  test(`Synthea's ${file} reads through the API`, async ({ world, request }) => {
    const { resources, client, query } = await loadAsWard(
      world,
      request,
      ['fhir', file],
      `900000000${index}`,
    );

    const tests = await client.call(api.listCovidTests, { query });
    expect(tests.items).toMatchObject([{ type: 'pcr', result }]);
    expect((await client.call(api.getCertificate, { query })).doses).toHaveLength(doses);

    const record = await client.call(api.previewRecord, { query });
    const current = resources.flatMap((resource) =>
      resource.resourceType === 'Condition' &&
      resource.clinicalStatus?.coding?.[0]?.code === 'active'
        ? [resource.code!.text]
        : [],
    );
    expect(record.diagnoses?.map(({ name }) => name).sort()).toEqual(current.sort());
    expect(record.allergies).toHaveLength(allergies);
    expect(record.recentVisits).toHaveLength(5);
  });
}

for (const [index, file] of filesIn('ips', '.json').entries()) {
  test(`the patient summary ${file} keeps its meaning`, async ({ world, request }) => {
    const { client, query } = await loadAsWard(world, request, ['ips', file], `910000000${index}`);
    expect(await client.call(api.previewRecord, { query })).toMatchObject({
      allergies: [{ name: expect.stringMatching(/penicillin/i), severe: true, suspected: false }],
      noKnownAllergies: ['food'],
      diagnoses: [{ code: 'N95.1', since: '2015', recordedOn: '2016-10', suspected: false }],
      unavailable: [],
    });
  });
}

for (const file of filesIn('dcc', '.json')) {
  test(`certificate ${file} scans from the screen and the PDF`, async ({ world, device }) => {
    const { PREFIX: qrText, JSON: content } = JSON.parse(read('dcc', file));
    const { gn: firstName, fn: lastName } = content.nam;
    const patient = await world.patient({ firstName, lastName });
    await world.national.put(certificateDocument(patient.personId, content.v[0].ci, qrText));

    const page = await device({ as: patient, path: '/records', deviceScaleFactor: 3 });
    expect(await scanScreen(page)).toBe(qrText);
    const pdf = await readSharedPdf(page, 'Share as PDF');
    expect(pdf.qr).toBe(qrText);
    expect(pdf.text).toContain(lastName);
  });
}

test('every complaint term has a code from the public ICD-10 tables', () => {
  const rows = filesIn('icd10', '.tsv').flatMap((file) => read('icd10', file).split('\n'));
  const known = new Set(
    rows.map((row) => row.split('\t')).flatMap(([code, , base]) => [code, base]),
  );
  expect(complaintTerms.length).toBeGreaterThan(100);
  expect(complaintTerms.map(({ code }) => code).filter((code) => !known.has(code))).toEqual([]);
});
