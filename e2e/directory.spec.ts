import type { Page } from '@playwright/test';
import { addToDay, api, dayOf, formatDate, texts } from '@portal/contract';
import type { CheckSetUp } from '@portal/sandbox/control/index';
import type { World } from '@portal/sandbox/testing/open-world';
import { payInvoice } from '@portal/sandbox/testing/paying';
import { enlargeText, expect, inspect, pressByKeyboard, test } from './support/fixtures';
import { shown } from './support/locators';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const inTwoDaysAt = (time: string) =>
  new Date(`${addToDay(dayOf(Date.now()), 2, 'day')}T${time}:00+04:00`);

async function setUpCheck(world: World, number: number) {
  const response = await fetch(`${world.origin}/sandbox/checks/${number}`, { method: 'POST' });
  return (await response.json()) as CheckSetUp;
}

/** A new patient, and a doctor with paid consultations at these times in two days. */
async function consultationAt(world: World, ...times: string[]) {
  const { doctorId } = await world.national.addDoctor();
  const slotIds = [];
  for (const time of times) slotIds.push(await world.slot({ doctorId, start: inTwoDaysAt(time) }));
  const patient = await world.patient();
  return { patient, doctorId, slotIds, path: `/providers/${doctorId}?serviceType=consultation` };
}

test('check 3: One-step booking with the physician', async ({ world, device }) => {
  const { patients } = await setUpCheck(world, 3);
  const page = await device({ as: patients[0] });
  await button(page, 'Book').click();
  await expect(button(page, '10:00')).toBeVisible();
  await inspect(page, 'directory-physician');
  await button(page, '10:00').click();
  await expect(button(page, 'Confirm')).toBeVisible();
  await inspect(page, 'directory-confirm-primary');
  await button(page, 'Confirm').click();
  await expect(page).toHaveURL(/\/visits\/.+\/complaint$/);

  await page.goto(page.url().replace('/complaint', ''));
  await expect(page.getByText('Booked', { exact: true })).toBeVisible();
  await page.goto('/physician');
  await expect(button(page, '11:00')).toBeVisible();
  await expect(button(page, '10:00')).toBeHidden();
});

test('check 4: Booking a slot someone else just took', async ({ world, device }) => {
  const { patients } = await setUpCheck(world, 4);
  const first = await device({ as: patients[0], path: '/physician' });
  const second = await device({ as: patients[1], path: '/physician' });
  for (const page of [first, second]) {
    await button(page, '10:00').click();
    await expect(button(page, 'Confirm')).toBeVisible();
  }

  await button(first, 'Confirm').click();
  await expect(first).toHaveURL(/complaint$/);
  await button(second, 'Confirm').click();
  await expect(shown(second, 'Slot no longer available').first()).toBeVisible();
  await inspect(second, 'directory-confirm-taken');

  await button(second, 'Choose another time').click();
  await expect(button(second, '11:00')).toBeVisible();
  await expect(button(second, '10:00')).toBeHidden();
});

test('check 5: Fourth future booking is refused', async ({ world, device }) => {
  const { patients } = await setUpCheck(world, 5);
  const page = await device({ as: patients[0], path: '/physician' });
  await button(page, '10:00').click();
  await button(page, 'Confirm').click();

  await expect(shown(page, /at most 3 future visits/).first()).toBeVisible();
  await inspect(page, 'directory-confirm-limit');
  await button(page, 'See booked visits').click();
  await expect(page).toHaveURL(/\/bookings/);
});

test('the search and the specialty survive a look at a provider', async ({ world, device }) => {
  const lastName = 'Zakaryants';
  for (const specialty of ['Neurology', 'Dermatology']) {
    const { doctorId } = await world.national.addDoctor({ lastName, specialty });
    await world.slot({ doctorId });
  }
  const page = await device({ as: await world.patient(), path: '/providers' });
  const cards = button(page, /^More times/);
  const search = page.getByLabel('Doctor, specialty or symptom');
  await expect(cards.first()).toBeVisible();
  await inspect(page, 'directory-providers');

  await search.pressSequentially('закарянц', { delay: 100 });
  await expect(cards).toHaveCount(2);
  await page.getByRole('radio', { name: 'Neurology' }).click();
  await expect(cards).toHaveCount(1);
  await cards.click();
  await expect(page).toHaveURL(/providers\/.+/);
  await button(page, 'Back').click();

  await expect(search).toHaveValue('закарянц');
  await expect(page.getByRole('radio', { name: 'Neurology' })).toBeChecked();
  await expect(cards).toHaveCount(1);

  await search.fill('nobody at all');
  await expect(shown(page, 'Nothing matches your search')).toBeVisible();
  await inspect(page, 'directory-providers-no-match');
  await button(page, 'Show all').click();
  await expect(cards.nth(2)).toBeVisible();
});

test('a lab test shows where to go, and leads to payment with no chat', async ({
  world,
  device,
}) => {
  const page = await device({ as: await world.patient(), path: '/providers?serviceType=lab' });
  await expect(button(page, /^More times/).first()).toBeVisible();
  await inspect(page, 'directory-providers-lab');
  await button(page, /\d\d:\d\d, Lipid panel/)
    .first()
    .click();
  await expect(shown(page, /In person at/)).toBeVisible();
  await button(page, 'Confirm').click();
  await expect(page).toHaveURL(/\/invoices\/[\w-]+$/);
});

test('a revoked doctor is allowed for the visit, once the booking succeeds', async ({
  world,
  device,
}) => {
  const { patient, doctorId, path } = await consultationAt(world, '09:00', '14:00', '15:00');
  await patient.call(api.setConsent, {
    body: { granteeType: 'doctor', granteeId: doctorId, granted: false },
  });
  const consents = async () => (await patient.call(api.listConsents)).items;
  const page = await device({ as: patient, path });
  await button(page, '15:00').click();
  await expect(shown(page, /access was revoked/)).toBeVisible();
  await inspect(page, 'directory-confirm-revoked');

  await button(page, /^Change: The record/).click();
  await button(page, 'Allow').click();
  expect(await consents()).toMatchObject([{ access: false }]);
  await button(page, 'Confirm').click();
  await expect(page).toHaveURL(/then=complaint$/);
  expect(await consents()).toMatchObject([{ granted: false, access: true }]);
});

test('a visit moves to another time of the same price', async ({ world, device }) => {
  const { patient, doctorId, slotIds, path } = await consultationAt(world, '10:00', '16:00');
  await world.slot({ doctorId, start: inTwoDaysAt('17:00'), price: 9000 });
  const { id } = await patient.call(api.bookVisit, { body: { slotId: slotIds[0]! } });
  const page = await device({ as: patient, path: `${path}&moveVisitId=${id}` });
  await expect(button(page, '16:00')).toBeVisible();
  await expect(button(page, /17:00/)).toBeHidden();
  await inspect(page, 'directory-move');

  await button(page, '16:00').click();
  await expect(button(page, 'Confirm move')).toBeEnabled();
  await inspect(page, 'directory-confirm-move');
  await button(page, 'Confirm move').click();
  await expect(page).toHaveURL(new RegExp(`/visits/${id}$`));
  expect(await patient.call(api.readVisit, { params: { id } })).toMatchObject({
    slotId: slotIds[1],
  });
});

test('a provider with no free times says what to do', async ({ world, device }) => {
  const { patient, path } = await consultationAt(world);
  await world.sync();
  const page = await device({ as: patient, path });
  await expect(shown(page, 'No free times right now')).toBeVisible();
  await inspect(page, 'directory-provider-empty');
});

test('a 00:30 slot keeps its Yerevan date on a phone in Los Angeles', async ({ world, device }) => {
  const { patient, path } = await consultationAt(world, '00:30');
  const date = formatDate(inTwoDaysAt('00:30'), 'weekdayDate', 'en');
  const page = await device({ as: patient, path, timezoneId: 'America/Los_Angeles' });

  await expect(page.getByRole('heading', { name: date })).toBeVisible();
  await button(page, '00:30').click();
  await expect(shown(page, `${date}, 00:30 (Yerevan time)`)).toBeVisible();
  await expect(shown(page, /Full refund until 22:30 on/)).toBeVisible();
});

test('a consultation is booked by keyboard alone', async ({ world, device }) => {
  const { patient, path } = await consultationAt(world, '12:00');
  const page = await device({ as: patient, path });
  await pressByKeyboard(page, button(page, '12:00'));
  await pressByKeyboard(page, button(page, 'Confirm'));
  await expect(page).toHaveURL(/\/invoices\//);
});

test('Confirm is reachable at 200% text, 320 wide, in Armenian', async ({ world, device }) => {
  const { patient, path } = await consultationAt(world, '12:00', '12:30', '13:00', '13:30');
  const viewport = { width: 320, height: 568 };
  const page = await device({ as: patient, path: '/providers', locale: 'hy-AM', viewport });
  await expect(shown(page, texts.hy.booking.find.moreTimes).first()).toBeVisible();
  await inspect(page, 'directory-providers-armenian');
  await page.goto(path);
  await enlargeText(page);
  await button(page, '12:00').click();
  const confirm = button(page, texts.hy.common.confirm);
  await confirm.scrollIntoViewIfNeeded();
  await inspect(page, 'directory-confirm-large-armenian');
  await confirm.click();
  await expect(page).toHaveURL(/\/invoices\//);
});

test('from Home, a consultation is paid with a saved card in four taps', async ({
  world,
  device,
}) => {
  const { patient, slotIds } = await consultationAt(world, '12:00');
  const { invoiceId } = await patient.call(api.bookVisit, { body: { slotId: slotIds[0]! } });
  await payInvoice(world, patient, invoiceId!);
  const doctor = world.national.demoPeople().doctors.find(({ roundTheClock }) => roundTheClock);
  const page = await device({ as: patient });

  await page.getByText('Consultation', { exact: true }).click();
  await button(page, new RegExp(`\\d\\d:\\d\\d, .*${doctor!.name}`))
    .first()
    .click();
  await button(page, 'Confirm').click();
  await button(page, /^Pay( [\d,]+\sAMD)?$/).click();

  const statuses = async () =>
    (await patient.call(api.listInvoices)).items.map(({ status }) => status);
  await expect.poll(statuses).toEqual(['paid', 'paid']);
});
