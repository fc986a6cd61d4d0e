import type { Locator, Page } from '@playwright/test';
import { after, api, DAY_MS, formatDate, MINUTE_MS } from '@portal/contract';
import {
  activity,
  bookFree,
  choose,
  doctorAtNewFacility,
  kinds,
  patientWithVisit,
  readRecord,
} from '@portal/sandbox/testing/consenting';
import {
  diagnosis,
  partsSeen,
  pastVisit,
  putResources,
  setPrivate,
} from '@portal/sandbox/testing/sharing';
import { allergy, noAccess, sheet, tap, visitPage } from './support/consent';
import { readSharedPdf } from './support/documents';
import { expect, inspect, test } from './support/fixtures';
import { button, shown } from './support/locators';

const HYPERTENSION = 'Essential hypertension';
const toggle = (scope: Page | Locator, name: string) =>
  scope.getByRole('switch', { name: new RegExp(`^${name}`) });

/** Makes a change on the phone, and requires the desk to drop `text` within a second of its reply. */
async function expectDropped(desk: Page, text: string, phone: Page, change: Locator) {
  await expect(desk.getByText(text)).toBeVisible();
  const dropped = desk.evaluateHandle((wanted) => {
    const at = new Promise<number>((resolve) =>
      new MutationObserver(
        () => document.body.innerText.includes(wanted) || resolve(Date.now()),
      ).observe(document.body, { subtree: true, childList: true }),
    );
    return { at };
  }, text);
  const watcher = await dropped;
  const saved = phone.waitForResponse((reply) => reply.request().method() === 'PUT');
  await change.click();
  const { startTime, responseStart } = (await saved).request().timing();
  expect((await watcher.evaluate(({ at }) => at)) - (startTime + responseStart)).toBeLessThan(1000);
}

test('parts are chosen at Confirm, asked for by the doctor, and taken back on the visit’s page', async ({
  world,
  device,
}) => {
  const { patient, doctor, visit: first } = await patientWithVisit(world);
  const start = after(first.start, DAY_MS);
  await world.slot({ doctorId: doctor.doctorId, start });
  const phone = await device({
    as: patient,
    path: `/providers/${doctor.doctorId}?serviceType=consultation`,
  });
  await button(phone, new RegExp(`^${formatDate(start, 'time', 'en')}$`)).click();
  await expect(sheet(phone).getByText(/^All four parts, until/)).toBeVisible();
  await inspect(phone, 'sharing-confirm');

  await tap(button(phone, 'Change: The doctor sees the record'), toggle(phone, 'Recent visits'));
  await toggle(phone, 'Narrow those too').click();
  await inspect(phone, 'sharing-parts');
  await button(phone, 'See what they see').click();
  await expect(sheet(phone).getByText('Not shared')).toBeVisible();
  await inspect(phone, 'sharing-preview');
  await tap(button(sheet(phone), 'Back'), button(phone, 'Save'));
  await expect(sheet(phone).getByText(/^Allergies, diagnoses, complaint, until/)).toBeVisible();
  await button(phone, /^Confirm$/).click();
  await expect(phone).toHaveURL(/invoices/);
  expect(await partsSeen(doctor, first)).toEqual(['allergies', 'diagnoses', 'complaint']);

  const visit = (await patient.call(api.listVisits)).items.find(({ id }) => id !== first.id)!;
  const desk = await device({ as: doctor, path: visitPage(visit) });
  await expect(desk.getByText('Not shared')).toBeVisible();
  await inspect(desk, 'sharing-doctor');
  await button(desk, 'Ask for the parts').click();
  await phone.goto('/consents');
  await button(phone, `Allow: ${doctor.name}`).click();
  await expect(phone.getByText('This lets the doctor see more: recent visits.')).toBeVisible();
  await button(sheet(phone), 'Allow').click();
  await expect(desk.getByText('Family medicine')).toBeVisible();

  await phone.goto(`/visits/${visit.id}`);
  await tap(button(phone, /^Change$/), toggle(phone, 'Diagnoses'));
  await expectDropped(desk, HYPERTENSION, phone, button(sheet(phone), 'Save'));
  await expect(allergy(desk)).toBeVisible();
  await expect(desk.getByText('You have asked for access')).toBeHidden();
});

test('a private entry leaves the open page with its visit, and returns only when included', async ({
  world,
  device,
}) => {
  const { patient, doctor, visit } = await patientWithVisit(world);
  const depression = diagnosis(patient.personId, 'Depressive episode');
  await putResources(world.origin, [
    depression,
    diagnosis(patient.personId, 'HIV infection', { label: 'V' }),
    pastVisit(patient.personId, 'Psychiatry', 36, { about: depression }),
  ]);
  await choose(patient, doctor, { granted: true });
  const desk = await device({ as: doctor, path: visitPage(visit) });
  const phone = await device({ as: patient, path: '/consents' });
  await button(phone, /^Private entries/).click();
  await expect(toggle(phone, 'HIV infection')).toBeChecked();
  await expectDropped(desk, 'Depressive episode', phone, toggle(phone, 'Depressive episode'));
  await expect(desk.getByText(HYPERTENSION)).toBeVisible();
  await expect(desk.getByText(/Psychiatry|HIV|Depressive/)).toHaveCount(0);
  await expect(phone.getByText('hidden with its diagnosis')).toBeVisible();
  await inspect(phone, 'sharing-private');

  await toggle(phone, 'HIV infection').click();
  await inspect(phone, 'sharing-reveal');
  await tap(button(sheet(phone), 'Keep it private'), button(phone, 'Back').last());
  await tap(
    button(phone, `Choose parts: ${doctor.name}`),
    toggle(phone, 'Include private entries'),
  );
  await expect(phone.getByText(`This gives ${doctor.name} more access`)).toBeVisible();
  await inspect(phone, 'sharing-grant-parts');
  await button(sheet(phone), 'Allow').click();
  await expect(desk.getByText('HIV infection')).toBeVisible();
});

test('a first read is told; Activity filters, saves as a PDF, and revokes and reports', async ({
  world,
  device,
}) => {
  const { patient, doctor, visit } = await patientWithVisit(world);
  const refused = await doctorAtNewFacility(world);
  const second = await bookFree(world, patient, refused, { start: after(visit.start, DAY_MS) });
  await world.national.desk.refuseConsent(patient.personId, refused.doctorId);
  await readRecord(refused, second);
  // More lines than the screen loads at first, so that the PDF must fetch the rest.
  for (let round = 0; round < 11; round++) {
    for (const isPrivate of [true, false]) await setPrivate(patient, 'Lab test', isPrivate);
  }
  const phone = await device({ as: patient, path: '/consents' });
  await expect(phone.getByText('A refusal was recorded outside this app')).toBeVisible();
  await inspect(phone, 'sharing-refused-elsewhere');
  const desk = await device({ as: doctor, path: visitPage(visit) });
  await expect(allergy(desk)).toBeVisible();

  await phone.goto('/notifications');
  await phone.getByText('A doctor opened the record').last().click();
  await expect(phone.getByText(/allergies, diagnoses, recent visits, complaint/)).toBeVisible();
  const { text } = await readSharedPdf(phone, 'Save as PDF');
  for (const words of [
    patient.name,
    formatDate(Date.now(), 'date', 'en'),
    `${refused.name} was refused`,
  ]) {
    expect(text.replace(/\s+/g, ' ')).toContain(words);
  }
  await button(phone, /^Show:/).click();
  await inspect(phone, 'sharing-activity-filter');
  await phone.getByRole('radio', { name: refused.name }).click();
  await expect(phone.getByText('recorded outside this app')).toBeVisible();
  await expect(phone.getByText('opened your record')).toBeHidden();
  await tap(button(phone, /^Show:/), phone.getByRole('radio', { name: 'All doctors' }));
  await inspect(phone, 'sharing-activity');

  await button(phone, /^I don.t recognise this/).click();
  await expect(button(phone, 'Revoke and report')).toBeVisible();
  await inspect(phone, 'sharing-unrecognised');
  await button(phone, 'Revoke and report').click();
  await expect(noAccess(desk)).toBeVisible();
  await sheet(phone).getByRole('textbox').fill('I have never met this doctor.');
  await button(sheet(phone), /^Send/).click();
  await expect(button(sheet(phone), 'Done')).toBeVisible();
});

test('a doctor finds an earlier visit, and reads under a clinic’s grant with WebSockets blocked', async ({
  world,
  device,
}) => {
  const { patient, doctor, visit, clinic } = await patientWithVisit(world);
  await world.advanceTo(new Date(visit.start));
  await doctor.call(api.completeVisit, { params: visit });
  await world.advance(3 * DAY_MS);
  const { name } = (await choose(patient, clinic, { granted: true })).body;

  const desk = await device({ as: doctor, path: '/doctor' });
  await desk.routeWebSocket(/live/, (socket) => socket.close());
  await desk.reload();
  await button(desk, 'Earlier visits').click();
  await expect(shown(desk, patient.name)).toBeVisible();
  await inspect(desk, 'sharing-doctor-earlier');
  await desk.getByLabel('Patient’s name').fill('nobody');
  await expect(desk.getByText('No such patient')).toBeVisible();
  await desk.getByLabel('Patient’s name').fill(patient.name.slice(0, 4).toUpperCase());
  await shown(desk, patient.name).click();
  await expect(allergy(desk)).toBeVisible();

  const phone = await device({ as: patient, path: '/consents' });
  await expect(phone.getByText('Through a clinic')).toBeVisible();
  await button(phone, `Revoke: ${name}`).click();
  await expect(sheet(phone).getByText(`· ${doctor.name}`)).toBeVisible();
  await desk.waitForResponse(/record-check/);
  await button(sheet(phone), 'Revoke access').click();
  await expect(noAccess(desk)).toBeVisible();
  expect(await activity(patient)).toMatchObject([
    { kind: 'revoked' },
    { kind: 'read', count: 1 },
    { kind: 'granted' },
  ]);
});

test('a doctor refused at a desk is allowed at Confirm, and refused again once it is cancelled', async ({
  world,
  device,
}) => {
  const { patient, doctor, visit: first } = await patientWithVisit(world);
  await world.national.desk.refuseConsent(patient.personId, doctor.doctorId);
  const start = after(first.start, DAY_MS);
  await world.slot({ doctorId: doctor.doctorId, start, price: 0 });
  const desk = await device({ as: doctor, path: visitPage(first) });
  const phone = await device({
    as: patient,
    path: `/providers/${doctor.doctorId}?serviceType=consultation`,
  });
  await button(phone, new RegExp(`^${formatDate(start, 'time', 'en')}$`)).click();
  await expect(sheet(phone).getByText('A refusal was recorded outside this app.')).toBeVisible();
  await tap(
    button(phone, /^Change: The record/),
    button(phone, 'Allow'),
    button(phone, /^Confirm$/),
  );
  await expect(phone).toHaveURL(/complaint$/);

  const visit = (await patient.call(api.listVisits)).items.find(({ id }) => id !== first.id)!;
  await expect(noAccess(desk)).toBeVisible();
  await desk.goto(visitPage(visit));
  await expect(allergy(desk)).toBeVisible();
  await patient.call(api.cancelVisit, { params: visit });
  await expect(noAccess(desk)).toBeVisible();
  expect(await partsSeen(doctor, first)).toEqual([]);
});

test('a no-show closes the open page and leaves no refusal in the log', async ({
  world,
  device,
}) => {
  const { patient, doctor, visit } = await patientWithVisit(world);
  await world.advanceTo(after(visit.start, MINUTE_MS));
  await doctor.call(api.readCallNumber, { params: visit });
  await world.advance(6 * MINUTE_MS);
  const desk = await device({ as: doctor, path: visitPage(visit) });
  await expect(allergy(desk)).toBeVisible();
  await doctor.call(api.markNoShow, { params: visit });
  await expect(desk.getByText('A missed visit gives no access')).toBeVisible();
  await desk.reload();
  await expect(desk.getByText('A missed visit gives no access')).toBeVisible();
  expect(await kinds(patient)).toEqual(['read']);
});
