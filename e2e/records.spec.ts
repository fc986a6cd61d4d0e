import { api } from '@portal/contract';
import { bookFree } from '@portal/sandbox/testing/consenting';
import { readSharedPdf, scanScreen } from './support/documents';
import { expect, inspect, test } from './support/fixtures';

const path = '/records';

test('check 11: Cached certificate works offline', async ({ world, device, request }) => {
  const { patients } = await (await request.post(`${world.origin}/sandbox/checks/11`)).json();
  const page = await device({ as: patients[0], deviceScaleFactor: 3 });
  const { qrPayload } = await world.demo.portal.context.ehealth.readCertificate({
    id: patients[0].personId,
    formerIds: [],
  });
  await expect.poll(() => page.evaluate(() => JSON.stringify(sessionStorage))).toContain('HC1:');

  world.faults.portal = 'down';
  await page.reload();
  await page.getByRole('tab', { name: 'Records' }).click();
  await expect(
    page
      .getByText(/^Updated/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  expect(await scanScreen(page)).toBe(qrPayload);
  await inspect(page, 'records-offline');
});

for (const [firstName, lastName] of [
  ['Տաթև', 'Սարգսյան'],
  ['Анна', "O'Neil <x>"],
]) {
  test(`the PDF holds ${firstName} ${lastName} intact, and a code that scans`, async ({
    world,
    device,
  }) => {
    const patient = await world.patient({ firstName, lastName, withHistory: true });
    const { qrPayload } = await patient.call(api.getCertificate);
    const page = await device({ as: patient, path });
    const { text, qr } = await readSharedPdf(page, 'Share as PDF');
    expect(text).toContain(`${firstName} ${lastName}`);
    expect(text).toContain('Demo certificate');
    expect(qr).toBe(qrPayload);
  });
}

test('records go from failed to empty, and a new result appears by itself', async ({
  world,
  device,
}) => {
  const patient = await world.patient();
  world.faults.ehealth = 'down';
  const page = await device({ as: patient, path });
  const retry = page.getByRole('button', { name: 'Retry' });
  await expect(retry).toHaveCount(2);
  await expect(page.getByText('No COVID tests found.')).toBeHidden();
  await inspect(page, 'records-error');

  world.faults.ehealth = null;
  await page.reload();
  await expect(page.getByText('No COVID tests found.')).toBeVisible();
  await inspect(page, 'records-empty');

  await world.national.addCovidTest(patient.personId, { result: 'inconclusive' });
  await world.sync();
  await expect(page.getByText('Inconclusive')).toBeVisible();
  await inspect(page, 'records-tests');
});

test('the code scans on a narrow phone in Armenian', async ({ world, device }) => {
  const patient = await world.patient({ withHistory: true });
  const viewport = { width: 320, height: 640 };
  const page = await device({ as: patient, path, locale: 'hy-AM', viewport, deviceScaleFactor: 3 });
  expect(await scanScreen(page)).toBe((await patient.call(api.getCertificate)).qrPayload);
  await inspect(page, 'records-armenian');
});

test('a doctor tells a denial, a suspicion and an unreadable part from fact', async ({
  world,
  device,
}) => {
  const [patient, doctor] = [await world.patient(), await world.doctor()];
  const visit = await bookFree(world, patient, doctor);
  const subject = { reference: `Patient/${patient.personId}` };
  const status = (code: string) => ({ coding: [{ code }] });
  const noFoodAllergy = { coding: [{ system: 'http://snomed.info/sct', code: '429625007' }] };
  const entries = {
    AllergyIntolerance: [
      { code: noFoodAllergy, criticality: 'high' },
      {
        code: { text: 'Penicillin' },
        category: ['medication'],
        verificationStatus: status('unconfirmed'),
      },
    ],
    Condition: [
      { code: { text: 'Atrial fibrillation' }, verificationStatus: status('differential') },
      { code: { text: 'Asthma' }, onsetAge: { value: 7, code: 'a' }, recordedDate: '2019' },
      { code: { text: 'Essential hypertension' }, recordedDate: '2021-03-04' },
    ],
    Encounter: [{ status: 'finished', type: 'misshapen' }],
  };
  for (const [resourceType, all] of Object.entries(entries)) {
    for (const entry of all) {
      await world.national.put({ resourceType, subject, patient: subject, ...entry } as never);
    }
  }

  const page = await device({ as: doctor, path: `/doctor/visits/${visit.id}` });
  for (const words of [
    'No known food allergies',
    'Asthma, since age 7',
    'Essential hypertension, entered in 2021',
    'Could not be read',
  ]) {
    await expect(page.getByText(words, { exact: true })).toBeVisible();
  }
  await expect(page.getByText('Suspected')).toHaveCount(2);
  await expect(page.getByText(/severe|None recorded/)).toHaveCount(0);
  await page.getByText('Could not be read').scrollIntoViewIfNeeded();
  await inspect(page, 'record-meanings');
});
