import type { Locator } from '@playwright/test';
import { after, api, DAY_MS, endOfDay, formatDate, texts } from '@portal/contract';
import {
  bookFree,
  choose,
  doctorAtNewFacility,
  entryFor,
  inDays,
  patientWithVisit,
} from '@portal/sandbox/testing/consenting';
import { setUpCheck } from './support/checks';
import { allergy, noAccess, sheet, tap, visitPage } from './support/consent';
import { enlargeText, expect, inspect, pressByKeyboard, test } from './support/fixtures';
import { button } from './support/locators';

test('check 9: Revoking consent hides the record from the doctor', async ({ world, device }) => {
  const { patients, doctors, visitIds } = await setUpCheck(world, 9);
  const phone = await device({ as: patients[0] });
  await expect(phone.getByText('1 doctor can see the record')).toBeVisible();
  const taps = await tap(
    button(phone, /^Consents/),
    button(phone, `Revoke: ${doctors[0]!.name}`),
    button(sheet(phone), 'Revoke access'),
  );
  expect(taps).toBeLessThanOrEqual(3);
  await expect(phone.getByText('Access was revoked on')).toBeVisible();

  const desk = await device({ as: doctors[0], path: visitPage({ id: visitIds[0]! }) });
  await expect(noAccess(desk)).toBeVisible();
  await expect(desk.getByText(patients[0]!.name).first()).toBeVisible();
  await expect(allergy(desk)).toBeHidden();
  await inspect(desk, 'consent-doctor-no-access');
});

test('an open page follows a revocation, a request and a grant, and all of it is logged', async ({
  world,
  device,
}) => {
  const { patient, doctor, visit } = await patientWithVisit(world);
  const complaint = {
    text: 'Headache in the mornings',
    durationDays: 5,
    severity: 7,
    icdCodes: ['R51'],
  };
  await patient.call(api.saveComplaint, { params: visit, body: complaint });
  const desk = await device({ as: doctor, path: visitPage(visit) });
  await expect(desk.getByText('Severity 7 of 10')).toBeVisible();
  await expect(allergy(desk)).toBeVisible();
  await inspect(desk, 'consent-doctor-record');
  const stored = await desk.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  expect(stored).not.toMatch(/penicillin|headache/i);

  const phone = await device({ as: patient, path: `/visits/${visit.id}` });
  await tap(button(phone, /^Change$/), button(sheet(phone), 'All consents'));
  await expect(phone.getByText('Because of the visit on')).toBeVisible();
  await phone.getByText('See what they see').click();
  await expect(sheet(phone).getByText(complaint.text)).toBeVisible();
  await expect(allergy(sheet(phone))).toBeVisible();
  await inspect(phone, 'consent-preview');
  await tap(button(sheet(phone), 'Back'), button(phone, `Revoke: ${doctor.name}`));
  await expect(sheet(phone).getByText(`· ${doctor.name}`)).toBeVisible();
  await expect(sheet(phone).getByText('does not cancel any visit')).toBeVisible();
  await button(sheet(phone), 'Revoke access').click();
  await expect(noAccess(desk)).toBeVisible();
  await expect(desk.getByText(complaint.text)).toBeHidden();

  await button(desk, 'Ask for access').click();
  await expect(desk.getByText('You have asked for access')).toBeVisible();
  await phone.goto('/notifications');
  await phone.getByText('A doctor asks for access').last().click();
  await expect(button(phone, `Allow: ${doctor.name}`)).toBeVisible();
  await inspect(phone, 'consent-request');
  await tap(button(phone, `Allow: ${doctor.name}`), button(sheet(phone), 'Allow'));
  await expect(allergy(desk)).toBeVisible();
  expect(await entryFor(patient, doctor)).toMatchObject({ granted: false, reason: 'shared' });

  await phone.getByRole('radio', { name: 'Activity' }).click();
  for (const line of [
    `${doctor.name} opened your record`,
    `You revoked access for ${doctor.name}`,
    `${doctor.name} asked for access`,
    `You chose what ${doctor.name} sees for a visit`,
  ]) {
    await expect(phone.getByText(line).first()).toBeVisible();
  }
  await inspect(phone, 'consent-activity');
});

test('granting takes five taps from Home, and the date can be changed later', async ({
  world,
  device,
}) => {
  const physician = await doctorAtNewFacility(world);
  const doctor = await world.doctor({ firstName: 'Narek', lastName: 'Zohrabyan' });
  const patient = await world.patient({ physicianId: physician.doctorId });
  const phone = await device({ as: patient });
  let taps = await tap(button(phone, /^Consents/));
  await expect(phone.getByRole('heading', { name: 'Nobody can see the record' })).toBeVisible();
  await inspect(phone, 'consent-empty');
  taps += await tap(button(phone, 'Grant access'));
  await expect(phone.getByText('Your doctors and clinics')).toBeVisible();
  await inspect(phone, 'consent-grant');
  await phone.getByLabel('Doctor, specialty or clinic').fill('zohrab');
  taps += await tap(
    button(phone, doctor.name),
    phone.getByRole('radio', { name: 'In 1 year' }),
    button(sheet(phone), 'Allow'),
  );
  expect(taps).toBeLessThanOrEqual(5);
  await expect(phone.getByText('It applies once there is a visit')).toBeVisible();

  await button(phone, `Change end date: ${doctor.name}`).click();
  const field = sheet(phone).getByRole('textbox', { name: 'Last day of access' });
  await field.fill('1.1.2020');
  await button(sheet(phone), 'Save').click();
  await expect(sheet(phone).getByText('The end date has passed')).toBeVisible();
  await field.fill('30/6/2099');
  await inspect(phone, 'consent-end-date');
  await button(sheet(phone), 'Allow').click();
  await expect(phone.getByText('Allowed through 30 June 2099.')).toBeVisible();
  await tap(
    button(phone, `Change end date: ${doctor.name}`),
    phone.getByRole('radio', { name: 'No end date' }),
    button(sheet(phone), 'Allow'),
  );
  await expect(phone.getByText('Allowed with no end date.')).toBeVisible();
});

test('revoking a clinic names its doctors; one is renewed as an exception', async ({
  world,
  device,
}) => {
  const { patient, doctor, visit, clinic } = await patientWithVisit(world);
  await choose(patient, doctor, { granted: true });
  const { name } = (await choose(patient, clinic, { granted: true, until: inDays(90) })).body;
  const desk = await device({ as: doctor, path: visitPage(visit) });
  const phone = await device({ as: patient, path: '/profile' });
  await button(phone, /^Consents/).click();
  await expect(allergy(desk)).toBeVisible();
  await inspect(phone, 'consent-list');

  await button(phone, `Revoke: ${name}`).click();
  await expect(sheet(phone).getByText(doctor.name, { exact: true })).toBeVisible();
  await inspect(phone, 'consent-revoke');
  await button(sheet(phone), 'Revoke access').click();
  await expect(noAccess(desk)).toBeVisible();
  await expect(phone.getByText('this doctor follows it')).toBeVisible();

  await button(phone, `Grant access…: ${doctor.name}`).click();
  await expect(sheet(phone).getByText(`This gives ${doctor.name} access`)).toBeVisible();
  await expect(noAccess(desk)).toBeVisible();
  await button(sheet(phone), 'Allow').click();
  await expect(allergy(desk)).toBeVisible();
  await expect(phone.getByText(`Except ${doctor.name}`)).toBeVisible();
  await inspect(phone, 'consent-exception');
});

test('an end date warns, then turns the open page; a request can be declined', async ({
  world,
  device,
}) => {
  const patient = await world.patient({ withHistory: true });
  const doctor = await world.doctor();
  const visit = await bookFree(world, patient, doctor, { start: after(Date.now(), 6 * DAY_MS) });
  const until = inDays(4);
  await choose(patient, doctor, { granted: true, until });
  await world.advanceTo(after(endOfDay(until), -5 * 60_000));
  const desk = await device({ as: doctor, path: visitPage(visit) });
  const phone = await device({ as: patient, path: '/notifications' });
  await phone.getByText('A consent ends soon').click();
  await expect(phone.getByText('No access at the visit on')).toBeVisible();
  await expect(allergy(desk)).toBeVisible();

  await world.advanceTo(endOfDay(until));
  await expect(noAccess(desk)).toBeVisible();
  await expect(
    phone.getByText(`Access ended after ${formatDate(until, 'date', 'en')}`),
  ).toBeVisible();
  await tap(button(desk, 'Ask for access'), button(phone, `Decline: ${doctor.name}`));
  await phone.getByRole('radio', { name: 'Activity' }).click();
  await expect(phone.getByText(`You declined the request of ${doctor.name}`)).toBeVisible();
  await expect(phone.getByText(`Access for ${doctor.name} ended`)).toBeVisible();
  await expect(button(desk, 'Ask for access')).toBeHidden();
});

test('an outage is an error, and a lost connection blanks the record', async ({
  world,
  device,
}) => {
  const patient = await world.patient();
  const doctor = await world.doctor();
  const visit = await bookFree(world, patient, doctor);
  world.faults.ehealth = 'down';
  const desk = await device({ as: doctor, path: visitPage(visit) });
  await expect(desk.getByText('national health system is not answering')).toBeVisible();
  await expect(desk.getByText(/No access|None recorded/)).toHaveCount(0);
  await inspect(desk, 'consent-doctor-outage');

  world.faults.ehealth = null;
  await button(desk, texts.en.common.retry).click();
  await expect(desk.getByText('None recorded')).toHaveCount(3);
  await desk.context().setOffline(true);
  await expect(desk.getByText('Record hidden')).toBeVisible();
  await expect(desk.getByText('None recorded')).toHaveCount(0);
  await inspect(desk, 'consent-doctor-offline');
  await desk.context().setOffline(false);
  await expect(desk.getByText('None recorded')).toHaveCount(3);
});

test('a guardian’s act is told to the other under their name; `other` is told why not', async ({
  world,
  device,
}) => {
  const child = await world.national.addPatient({ firstName: 'Davit', birthDate: inDays(-3000) });
  const [mother, father, aunt] = [
    await world.patient(),
    await world.patient(),
    await world.patient(),
  ];
  await world.national.associate(mother, child.personId, 'child');
  await world.national.associate(father, child.personId, 'child');
  await world.national.associate(aunt, child.personId, 'other');
  const doctor = await world.doctor();
  await world.advance(10 * 60_000);
  const phone = await device({ as: father, path: '/notifications' });
  await father.call(api.getMe);
  await choose(mother, doctor, { granted: false }, child.personId);

  await phone.getByText('A guardian revoked access').click();
  await button(phone, `Grant access…: ${doctor.name}`).click();
  await expect(sheet(phone).getByText(`For ${child.name}`)).toBeVisible();
  await button(sheet(phone), 'Close').click();
  await phone.getByRole('radio', { name: 'Activity' }).click();
  await expect(phone.getByText(`${mother.name} revoked access for ${doctor.name}`)).toBeVisible();
  await phone.goto(`/consents/private?personId=${child.personId}`);
  await expect(phone.getByText(texts.en.sharing.private.patientOnly)).toBeVisible();
  await inspect(phone, 'sharing-private-guardian');

  const auntsPhone = await device({ as: aunt });
  await tap(auntsPhone.getByRole('radio', { name: /Davit/ }), button(auntsPhone, /^Consents/));
  await expect(auntsPhone.getByText(texts.en.errors.records_closed)).toBeVisible();
  await inspect(auntsPhone, 'consent-closed');
});

test('revoking and granting by keyboard alone', async ({ world, device }) => {
  const { patient, doctor } = await patientWithVisit(world);
  const phone = await device({ as: patient });
  await pressByKeyboard(phone, button(phone, /^Consents/));
  await pressByKeyboard(phone, button(phone, `Revoke: ${doctor.name}`));
  await pressByKeyboard(phone, button(sheet(phone), 'Revoke access'));
  await expect(phone.getByText('Access was revoked on')).toBeVisible();

  await pressByKeyboard(phone, button(phone, /^Grant access$/));
  await expect(phone.getByText('Your doctors and clinics')).toBeVisible();
  await pressByKeyboard(phone, button(phone, doctor.name).first());
  await pressByKeyboard(phone, phone.getByRole('radio', { name: 'Pick a date' }));
  await phone.keyboard.press('Tab');
  await phone.keyboard.press('Tab');
  await expect(phone.getByRole('textbox', { name: 'Last day of access' })).toBeFocused();
  await phone.keyboard.type('30.06.2099');
  await pressByKeyboard(phone, button(sheet(phone), 'Allow'));
  await expect(phone.getByText('Allowed through 30 June 2099.')).toBeVisible();
});

test('Revoke is reachable at 200% text, 320 wide, in Armenian, with the offline banner', async ({
  world,
  device,
}) => {
  const { patient, doctor } = await patientWithVisit(world);
  const { actions, why } = texts.hy.consent;
  const viewport = { width: 320, height: 568 };
  const phone = await device({ as: patient, path: '/consents', locale: 'hy-AM', viewport });
  const revoke = button(phone, `${actions.revoke}՝ ${doctor.name}`);
  const confirm = button(sheet(phone), actions.revokeAccess);
  await expect(revoke).toBeEnabled();
  await inspect(phone, 'consent-list-hy');
  await enlargeText(phone);

  async function expectReachableOffline(target: Locator, picture: string) {
    await phone.context().setOffline(true);
    await expect(target).toBeDisabled();
    await target.scrollIntoViewIfNeeded();
    await expect(target).toBeInViewport({ ratio: 0.99 });
    await inspect(phone, picture);
    await phone.context().setOffline(false);
    await target.click();
  }
  await expectReachableOffline(revoke, 'consent-list-large-offline');
  await expectReachableOffline(confirm, 'consent-revoke-large-offline');
  await expect(phone.getByText(why.revoked.split('{{')[0]!)).toBeVisible();
});
