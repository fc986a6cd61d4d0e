import type { Page } from '@playwright/test';
import {
  addToDay,
  after,
  api,
  DAY_MS,
  dayOf,
  MINUTE_MS,
  screens,
  startOfDay,
} from '@portal/contract';
import { payInvoice } from '@portal/sandbox/testing/paying';
import { about, book, bookedVisit, fromNow } from '@portal/server/features/visits/testing/bookings';
import { readFile } from 'node:fs/promises';
import { setUpCheck } from './support/checks';
import { expect, inspect, test } from './support/fixtures';
import { SMALL } from './support/inspect';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true }).first();

test('check 6: Cancellation closes 2 hours before the visit', async ({ world, device }) => {
  const { patients } = await setUpCheck(world, 6);
  const page = await device({ as: patients[0], path: screens.bookings });
  await button(page, /Booked/).click();
  await expect(button(page, 'Cancel visit')).toBeDisabled();
  await expect(text(page, /until 2 hours before it starts/)).toBeVisible();
  await inspect(page, 'visits-visit-too-late');
});

test('Bookings starts empty, follows a booking live, and filters', async ({ world, device }) => {
  const [doctor, patient] = [await world.doctor(), await world.patient()];
  const page = await device({
    as: patient,
    path: screens.bookings,
    timezoneId: 'America/Los_Angeles',
  });
  await expect(text(page, 'No visits yet.')).toBeVisible();
  await inspect(page, 'visits-bookings-empty');

  const { doctorId } = doctor;
  const halfPastMidnight = after(startOfDay(addToDay(dayOf(Date.now()), 1, 'day')), 30 * MINUTE_MS);
  await book(patient, await world.slot({ doctorId, start: halfPastMidnight, price: 0 }));
  const dropped = await book(patient, await world.slot({ doctorId, start: fromNow(3 * DAY_MS) }));
  await patient.call(api.cancelVisit, { params: { id: dropped.id } });
  await expect(text(page, 'Tomorrow, 00:30 (Yerevan time)')).toBeVisible();
  await expect(button(page, /Cancelled/)).toBeVisible();
  await inspect(page, 'visits-bookings');

  await page.getByRole('radio', { name: 'Booked' }).click();
  await expect(button(page, /Booked/)).toBeVisible();
  await expect(button(page, /Cancelled/)).toHaveCount(0);
  await page.getByRole('radio', { name: 'Past' }).click();
  await expect(text(page, 'No visits with this status')).toBeVisible();
});

test('a paid visit goes into the calendar, and is cancelled with its refund', async ({
  world,
  device,
}) => {
  const { patient, visit } = await bookedVisit(world);
  await payInvoice(world, patient, visit.invoiceId!);
  const page = await device({ as: patient, path: screens.visit(visit.id) });
  await expect(text(page, /Full refund until/)).toBeVisible();
  await inspect(page, 'visits-visit-paid');

  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Add to calendar').click(),
  ]);
  expect(file.suggestedFilename()).toMatch(/\.ics$/);
  expect(await readFile(await file.path(), 'utf8')).toContain(`UID:${visit.id}`);

  await button(page, 'Cancel visit').click();
  await expect(text(page, /5,000.AMD goes back in full/)).toBeVisible();
  await inspect(page, 'visits-cancel-sheet');
  // This sheet renders every second, and a slow tap outside it must outlast that.
  await page.mouse.click(20, 20, { delay: 1500 });
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(page, 'Cancel visit').click();
  await button(page, 'Yes, cancel it').click();
  await expect(text(page, 'This visit was cancelled.')).toBeVisible();
  await expect(text(page, /Refunded/)).toBeVisible();
  await inspect(page, 'visits-visit-cancelled');
});

test('the block lifts for patient and doctor, who then calls and completes', async ({
  world,
  device,
}) => {
  const { doctor, patient, visit } = await bookedVisit(world, { start: fromNow(10 * MINUTE_MS) });
  const theirs = await device({ as: patient, path: screens.visit(visit.id), viewport: SMALL });
  const doctors = await device({ as: doctor, path: `/doctor/visits/${visit.id}` });
  await expect(text(theirs, 'Blocked until paid')).toBeVisible();
  await expect(button(theirs, /^Pay 5,000/)).toBeInViewport({ ratio: 1 });
  await expect(button(doctors, 'Call patient')).toBeDisabled();
  await expect(button(doctors, 'Completed')).toBeDisabled();
  await inspect(theirs, 'visits-visit-blocked');
  await inspect(doctors, 'visits-doctor-blocked');

  await payInvoice(world, patient, visit.invoiceId!);
  await expect(text(theirs, /The doctor starts the video call/)).toBeVisible();
  await expect(text(doctors, /No-show works from/)).toBeVisible();
  await inspect(doctors, 'visits-doctor-visit');
  await button(doctors, 'Call patient').click();
  await expect(
    button(doctors, new RegExp(`^Call .374.*${patient.phone.slice(-2)}$`)),
  ).toBeVisible();
  await inspect(doctors, 'visits-doctor-call');
  await doctors.keyboard.press('Escape');
  await button(doctors, 'Completed').click();
  await expect(text(doctors, /has not started yet/)).toBeVisible();
  await inspect(doctors, 'visits-doctor-complete');
  await button(doctors, 'Mark completed').click();
  await expect(text(theirs, 'This visit has taken place.')).toBeVisible();
});

test('the doctor’s day fills live, and a no-show needs a confirmation', async ({
  world,
  device,
}) => {
  const { doctor, patient } = await bookedVisit(world);
  const page = await device({ as: doctor, path: '/doctor' });
  await expect(button(page, /^Next visit/)).toBeVisible();
  await inspect(page, 'visits-doctor-day-empty');

  const slot = { doctorId: doctor.doctorId, start: fromNow(5 * MINUTE_MS), price: 0 };
  const visit = await book(patient, await world.slot(slot));
  await expect(text(page, patient.name)).toBeVisible();
  await inspect(page, 'visits-doctor-day');
  await world.advanceTo(slot.start);
  await doctor.call(api.readCallNumber, about(visit));
  await world.advance(5 * MINUTE_MS);
  await text(page, patient.name).click();
  await button(page, 'No-show').click();
  await inspect(page, 'visits-doctor-no-show');
  await button(page, 'Mark no-show').click();
  await expect(button(page, 'Completed')).toHaveCount(0);
  const { items } = await patient.call(api.listVisits, { query: { status: 'no_show' } });
  expect(items).toHaveLength(1);
});

test('the visit screens fit a narrow phone in Armenian', async ({ world, device }) => {
  const { doctor, patient, visit } = await bookedVisit(world, { serviceType: 'lab' });
  const narrow = { locale: 'hy', viewport: { width: 320, height: 700 } };
  const page = await device({ ...narrow, as: patient, path: screens.bookings });
  await expect(text(page, doctor.name)).toBeVisible();
  await inspect(page, 'visits-bookings-hy');
  await text(page, doctor.name).click();
  await expect(text(page, visit.facility.address)).toBeVisible();
  await inspect(page, 'visits-visit-hy');
  const doctors = await device({ ...narrow, as: doctor, path: `/doctor/visits/${visit.id}` });
  await expect(button(doctors, 'Ավարտված')).toBeInViewport({ ratio: 1 });
  await inspect(doctors, 'visits-doctor-visit-hy');
});
