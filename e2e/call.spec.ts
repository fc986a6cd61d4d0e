import type { Page } from '@playwright/test';
import { after, api, MINUTE_MS, screens, texts } from '@portal/contract';
import type { CheckSetUp } from '@portal/sandbox/control/scene';
import {
  enter,
  guardiansConsultation,
  paidConsultation,
} from '@portal/server/features/consultation/testing/scenes';
import { about, book, fromNow } from '@portal/server/features/visits/testing/bookings';
import {
  expectDevicesClosed,
  expectFlowing,
  received,
  setHidden,
  slowLink,
  watchMedia,
} from './support/calls';
import { test as base, expect, inspect } from './support/fixtures';
import { button, shown } from './support/locators';

type Open = (as: { phone: string }, path?: string, options?: object) => Promise<Page>;

const test = base.extend<{ open: Open }>({
  open: ({ device }, provide) =>
    provide(async (as, path = '/', options = {}) => {
      // The watcher must be in place before the app loads.
      const page = await device({ as, path: '/sandbox/clock', ...options });
      await page.addInitScript(watchMedia);
      await page.goto(path);
      return page;
    }),
});

const WIDE = { width: 1280, height: 800 };
const exactly = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

test('a patient books, pays, waits and is called, and a revocation leaves the call', async ({
  world,
  open,
}) => {
  const [doctor, patient] = [await world.doctor(), await world.patient({ withHistory: true })];
  const { doctorId } = doctor;
  await world.slot({ doctorId, start: fromNow(12 * MINUTE_MS) });
  const theirs = await open(patient, `/providers/${doctorId}?serviceType=consultation`);
  await button(theirs, /\d\d:\d\d/)
    .first()
    .click();
  await expect(shown(theirs, 'By video in the app')).toBeVisible();
  await inspect(theirs, 'call-confirm');
  await button(theirs, 'Confirm').click();
  await button(theirs, /^Pay 5,000/).click();
  await theirs.frameLocator('iframe').getByRole('button', { name: 'Approved' }).click();
  await expect(shown(theirs, 'Paid with Visa •••• 1111')).toBeVisible();
  await theirs.goto('/');
  await expect(button(theirs, 'Join')).toBeVisible();
  await inspect(theirs, 'call-home');
  await button(theirs, 'Join').click();
  await expect(shown(theirs, 'Your camera and microphone work.')).toBeVisible();

  const doctors = await open(doctor, '/doctor');
  await button(doctors, 'Running late').click();
  await inspect(doctors, 'call-running-late');
  await button(doctors, '15 minutes late').click();
  await expect(button(doctors, 'Done')).toBeVisible();
  await inspect(doctors, 'call-running-late-told');
  await button(doctors, 'Done').click();
  await expect(shown(theirs, '15 minutes late')).toBeVisible();
  await inspect(theirs, 'call-waiting-room');
  const start = button(doctors, `Start with ${patient.name}`);
  await expect(start).toBeVisible();
  await inspect(doctors, 'call-doctor-day');
  await start.click();
  await expectFlowing([theirs, doctors]);
  await inspect(theirs, 'call-patient');
  await inspect(doctors, 'call-doctor');
  await button(theirs, texts.en.call.sharing).click();
  await expect(theirs.getByRole('switch', { name: 'Allergies' })).toBeVisible();
  await inspect(theirs, 'call-sharing');
  await theirs.keyboard.press('Escape');
  await exactly(doctors, 'Medical record').click();
  await expect(shown(doctors, /penicillin/i)).toBeVisible();
  await inspect(doctors, 'call-doctor-record');

  await doctors.setViewportSize(WIDE);
  await expect(shown(doctors, 'Today’s visits')).toBeVisible();
  await expect(shown(doctors, /penicillin/i)).toBeVisible();
  await inspect(doctors, 'call-desk');
  await patient.call(api.setConsent, {
    body: { granteeType: 'doctor', granteeId: doctorId, granted: false },
  });
  await expect(doctors.getByRole('heading', { name: 'No access' })).toBeVisible();
  await expect(doctors.getByText(/penicillin/i)).toHaveCount(0);
  await expectFlowing([theirs, doctors]);
  expect((await received(doctors)).connection).toBe(1);

  await exactly(doctors, 'Completed').click();
  await button(doctors, 'Mark completed').click();
  await expect(shown(theirs, 'This visit has taken place.')).toBeVisible();
  await Promise.all([theirs, doctors].map(expectDevicesClosed));
  await button(theirs, 'Open the visit').click();
  await expect(shown(theirs, 'The call connected')).toBeVisible();
  await inspect(theirs, 'call-visit-completed');
});

test('the sandbox’s call outlives tokens, reloads, hanging up, the background and a change of device', async ({
  world,
  open,
}) => {
  const reply = await fetch(`${world.origin}/sandbox/consultation`, { method: 'POST' });
  const {
    patients,
    doctors: [doctor],
    visitIds,
  } = (await reply.json()) as CheckSetUp;
  const room = screens.room(visitIds[0]!);
  const theirs = await open(patients[0]!, room);
  const doctors = await open(doctor!, '/doctor');
  const both = [theirs, doctors];
  await button(doctors, /^Start with/).click();
  await expectFlowing(both);

  await test.step('both tokens expire, and the same connection goes on', async () => {
    await world.advance(16 * MINUTE_MS);
    await theirs.getByRole('switch', { name: 'Mute' }).click();
    await expect(shown(doctors, 'Their microphone is off')).toBeVisible({ timeout: 30_000 });
    await theirs.getByRole('switch', { name: 'Mute' }).click();
    await expectFlowing(both);
  });
  await test.step('a slow link offers sound only, and the picture can come back', async () => {
    await slowLink(theirs);
    await expect(shown(theirs, texts.en.call.weak)).toBeVisible();
    await inspect(theirs, 'call-weak-link');
    await button(theirs, texts.en.call.soundOnly).click();
    await expect(shown(theirs, texts.en.call.picturesOff)).toBeVisible();
    await inspect(theirs, 'call-sound-only');
    await button(theirs, texts.en.call.videoAgain).click();
    await expectFlowing(both);
  });
  await test.step('each side reloads', async () => {
    for (const page of both) {
      await page.reload();
      await expectFlowing(both);
    }
  });
  await test.step('the doctor hangs up and calls again', async () => {
    await exactly(doctors, 'End').click();
    await expectDevicesClosed(doctors);
    await expect(shown(theirs, /The call has ended/)).toBeVisible();
    await button(doctors, 'Start video call').click();
    await expectFlowing(both);
  });
  await test.step('the patient’s app goes to the background and back', async () => {
    await setHidden(theirs, true);
    await expect(shown(doctors, 'Video paused')).toBeVisible();
    await expectFlowing(both, ['sound']);
    await setHidden(theirs, false);
    await expectFlowing(both);
  });
  await test.step('a second device takes the seat, and then leaves', async () => {
    const second = await open(patients[0]!, room);
    await expect(shown(theirs, 'The consultation continues on another device.')).toBeVisible();
    await expectDevicesClosed(theirs);
    await inspect(theirs, 'call-seat-lost');
    await expectFlowing([second, doctors]);
    await exactly(second, 'Leave').click();
    await expectDevicesClosed(second);
    await expect(shown(doctors, 'The patient is not in the room')).toBeVisible();
    await inspect(doctors, 'call-doctor-alone');
  });
});

test('a patient who refuses the camera is heard, and the desk asks before it hangs up', async ({
  world,
  open,
}) => {
  const { doctor, patient, visit } = await paidConsultation(world);
  const next = await world.patient();
  await book(
    next,
    await world.slot({ doctorId: doctor.doctorId, start: new Date(visit.end), price: 0 }),
  );
  const theirs = await open(patient, screens.visit(visit.id));
  await theirs.evaluate(() => {
    const { mediaDevices } = navigator;
    const openDevice = mediaDevices.getUserMedia;
    mediaDevices.getUserMedia = (wanted) =>
      wanted?.video ? Promise.reject(new DOMException('', 'NotAllowedError')) : openDevice(wanted);
  });
  await button(theirs, 'Join').click();
  await expect(shown(theirs, /The camera is not allowed/)).toBeVisible();
  await inspect(theirs, 'call-room-no-camera');

  const doctors = await open(doctor, '/doctor', { viewport: WIDE });
  await button(doctors, /^Start with/).click();
  await expectFlowing([theirs, doctors], ['sound']);
  await expect(shown(doctors, 'Camera off')).toBeVisible();
  await inspect(theirs, 'call-patient-no-camera');
  await exactly(theirs, 'Close').click();
  await expect(shown(theirs, /The camera is not allowed/)).toHaveCount(0);
  await button(doctors, next.name).click();
  await expect(button(doctors, 'Stay in the call')).toBeVisible();
  await inspect(doctors, 'call-desk-hang-up');
});

test('the camera closes on Back, on a cancellation that names the refund, and on sign-out', async ({
  world,
  open,
}) => {
  const { doctor, patient, visit } = await paidConsultation(world);
  const page = await open(patient, screens.visit(visit.id), { timezoneId: 'America/Los_Angeles' });
  const devicesWork = shown(page, 'Your camera and microphone work.');
  await expect(shown(page, /\d\d:\d\d your time/)).toBeVisible();
  await inspect(page, 'call-visit-abroad');
  await button(page, 'Join').click();
  await expect(devicesWork).toBeVisible();
  await page.goBack();
  await expectDevicesClosed(page);

  await button(page, 'Join').click();
  await expect(devicesWork).toBeVisible();
  await doctor.call(api.cancelVisit, about(visit));
  await expect(shown(page, 'The doctor cancelled this visit.')).toBeVisible();
  await expect(shown(page, /5,000.AMD goes back in full/)).toBeVisible();
  await expectDevicesClosed(page);
  await inspect(page, 'call-room-closed');

  const other = await paidConsultation(world);
  const theirs = await open(other.patient, screens.room(other.visit.id));
  await expect(shown(theirs, 'Your camera and microphone work.')).toBeVisible();
  await other.patient.call(api.signOutOthers);
  await expectDevicesClosed(theirs);
});

test('a guardian keeps the seat that another asks for, and then stops waiting', async ({
  world,
  open,
}) => {
  const { seat, stop, taker } = texts.en.call;
  const { booker, other, visit } = await guardiansConsultation(world, 'child');
  await world.advanceTo(after(visit.start, 20 * MINUTE_MS));
  const page = await open(booker, screens.visit(visit.id));
  await expect(page.getByRole('radiogroup', { name: taker.label }).getByRole('radio')).toHaveCount(
    2,
  );
  await inspect(page, 'call-taker-choice');
  await page.goto(screens.room(visit.id));
  await expect(shown(page, 'Your camera and microphone work.')).toBeVisible();
  await enter(other, visit);
  await expect(button(page, seat.stay)).toBeVisible();
  await inspect(page, 'call-seat-request');
  await button(page, seat.stay).click();
  await button(page, stop.free.action).click();
  await inspect(page, 'call-stop-waiting');
  await button(page.getByRole('dialog'), stop.confirm).click();
  await expect(shown(page, texts.en.call.room.closed)).toBeVisible();
  await expectDevicesClosed(page);
});
