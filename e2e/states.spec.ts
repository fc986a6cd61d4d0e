import { screens, texts, type Visit } from '@portal/contract';
import { bookedVisit } from '@portal/server/features/visits/testing/bookings';
import { expect, inspect, test } from './support/fixtures';
import { shown } from './support/locators';

test.describe.configure({ mode: 'parallel' });

const { common, doctor: doctorTexts, errors, frame, profile } = texts.en;

interface LoadedScreen {
  name: string;
  user?: 'doctor';
  /** The others load again by themselves when the connection returns. */
  waitsForRetry?: true;
  path(visit: Visit): string;
}

const loadedScreens: LoadedScreen[] = [
  { name: 'home', path: () => screens.home },
  { name: 'bookings', path: () => screens.bookings },
  { name: 'records', path: () => screens.records },
  { name: 'notifications', path: () => '/notifications' },
  { name: 'physician', path: () => '/physician' },
  { name: 'providers', path: () => '/providers?serviceType=consultation' },
  { name: 'provider', path: ({ doctorId }) => `/providers/${doctorId}?serviceType=consultation` },
  { name: 'visit', path: ({ id }) => screens.visit(id) },
  { name: 'complaint', waitsForRetry: true, path: ({ id }) => `${screens.visit(id)}/complaint` },
  { name: 'invoices', path: () => '/invoices' },
  { name: 'payment', path: ({ invoiceId }) => screens.invoice(invoiceId!) },
  { name: 'cards', path: () => '/cards' },
  { name: 'consents', path: () => screens.consents },
  { name: 'grant', path: () => '/consents/grant' },
  { name: 'deletion', path: () => '/delete-account' },
  { name: 'doctor-day', user: 'doctor', path: () => '/doctor' },
  { name: 'doctor-visit', user: 'doctor', path: ({ id }) => `/doctor/visits/${id}` },
];

/** An address that does not start the app, so that a test begins with nothing cached. */
const BEFORE_THE_APP = '/api/me';

/** Every empty state opens this way, as in "No visits yet." */
const CLAIMS_EMPTINESS = /^(No (?!connection|end date)|Nobody|Nothing)/;

/** Signing in is left alone, so that the screen itself is what waits. */
const isScreenData = ({ pathname }: URL) => /^\/api\/(?!auth\/|me$|live)/.test(pathname);

for (const { name, user, waitsForRetry, path } of loadedScreens) {
  test(`${name} says when it is loading, has failed or is offline`, async ({ world, device }) => {
    const { doctor, patient, visit } = await bookedVisit(world);
    const page = await device({ as: user ? doctor : patient, path: BEFORE_THE_APP });
    let fail = () => {};
    const failing = new Promise<void>((resolve) => (fail = resolve));
    await page.route(isScreenData, async (route) => {
      await failing;
      await route.fulfill({ status: 500, json: { code: 'internal', message: errors.internal } });
    });

    await page.goto(path(visit));
    await expect(page.getByRole('main')).toBeVisible();
    await expect(shown(page, common.loading).first()).toBeVisible();
    await expect(shown(page, CLAIMS_EMPTINESS)).toHaveCount(0);
    await inspect(page, `states-${name}-loading`);

    fail();
    const retry = page.getByRole('button', { name: common.retry });
    await expect(retry.first()).toBeVisible();
    await expect(shown(page, common.loading)).toHaveCount(0);
    await expect(shown(page, CLAIMS_EMPTINESS)).toHaveCount(0);
    await inspect(page, `states-${name}-error`);

    // In this order, since a refetch between the two would load the screen.
    await page.context().setOffline(true);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await expect(shown(page, frame.offlineBanner)).toBeVisible();
    await retry.first().click();
    await expect(shown(page, frame.offline).first()).toBeVisible();
    await expect(shown(page, CLAIMS_EMPTINESS)).toHaveCount(0);
    await inspect(page, `states-${name}-offline`);

    await page.context().setOffline(false);
    await expect(shown(page, frame.offlineBanner)).toHaveCount(0);
    if (waitsForRetry) await retry.click();
    await expect(shown(page, common.loading)).toHaveCount(0);
    await expect(retry).toHaveCount(0);
  });
}

const emptyScreens = [
  { name: 'home', path: screens.home, says: /contact a primary care clinic to enrol/ },
  { name: 'physician', path: '/physician', says: /contact a primary care clinic to enrol/ },
  { name: 'invoices', path: '/invoices', says: CLAIMS_EMPTINESS },
];

for (const { name, path, says } of emptyScreens) {
  test(`${name} explains itself to a patient who has nothing yet`, async ({ world, device }) => {
    const page = await device({ as: await world.patient(), path });
    await expect(shown(page, says).first()).toBeVisible();
    await inspect(page, `states-${name}-empty`);
  });
}

test('the doctor’s menu changes the language and signs out', async ({ world, device }) => {
  const page = await device({ as: await world.doctor() });
  await page.getByRole('button', { name: doctorTexts.menu }).click();
  await page.getByRole('button', { name: profile.language }).click();
  await inspect(page, 'states-doctor-menu');
  await page.getByRole('radio', { name: 'Русский' }).click();
  await page.getByRole('button', { name: texts.ru.profile.signOut }).click();
  await expect(page).toHaveURL(/sign-in|intro/);
});

test('a screen that cannot be drawn gives way to a page that tries again', async ({
  world,
  device,
}) => {
  const { patient, visit } = await bookedVisit(world);
  const page = await device({ as: patient, path: BEFORE_THE_APP });
  await page.route(`**/api/visits/${visit.id}`, (route) =>
    route.fulfill({ json: { id: visit.id } }),
  );
  await page.goto(screens.visit(visit.id));
  await expect(shown(page, frame.crashed.title)).toBeVisible();
  await inspect(page, 'crashed');
  await page.getByRole('button', { name: frame.crashed.signOut }).click();
  await expect(shown(page, frame.crashed.signOutEffect)).toBeVisible();
  await inspect(page, 'crashed-sign-out');

  await page.keyboard.press('Escape');
  await page.unrouteAll();
  await page.getByRole('button', { name: common.retry }).click();
  await expect(page.getByText(visit.doctor.name).first()).toBeVisible();
});

test('a launch with no answer and nothing saved offers Retry', async ({ world, device }) => {
  const page = await device({ as: await world.patient(), path: BEFORE_THE_APP });
  await page.route('**/api/{me,auth/refresh}', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: errors.internal } }),
  );
  await page.goto(screens.home);
  await expect(shown(page, frame.cannotOpen)).toBeVisible();
  await inspect(page, 'states-launch-error');
  await page.unrouteAll();
  await page.getByRole('button', { name: common.retry }).click();
  await expect(shown(page, texts.en.home.need)).toBeVisible();
});

test('Home needs no more than two requests in a row', async ({ world, device }) => {
  const { patient, visit } = await bookedVisit(world);
  const page = await device({ as: patient, path: BEFORE_THE_APP });
  // The first round is the account. Nothing of the second is answered until it has all been sent,
  // and a request that comes later still, which would be a third round, is never answered.
  const secondRound: (() => Promise<void>)[] = [];
  await page.route(isScreenData, (route) => void secondRound.push(() => route.continue()));
  await page.goto(screens.home);
  await expect(shown(page, texts.en.home.need)).toBeVisible();
  await page.waitForTimeout(1000);
  await Promise.all(secondRound.map((answer) => answer()));

  await expect(page.getByRole('button', { name: 'Book', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: visit.doctor.name })).toBeVisible();
  await expect(shown(page, /Earliest|can see your record/).first()).toBeVisible();
  await expect(shown(page, common.loading)).toHaveCount(0);
});
