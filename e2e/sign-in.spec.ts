import type { Page } from '@playwright/test';
import { lastCode } from '@portal/sandbox/signed-in-client';
import { setUpCheck } from './support/checks';
import { enlargeText, expect, inspect, test } from './support/fixtures';
import { SMALL } from './support/inspect';
import { button } from './support/locators';

const field = (page: Page, name: string) => page.getByRole('textbox', { name });
const tab = (page: Page, name: string) => page.getByRole('tab', { name });

async function identify(page: Page, nationalId: string, birthDate: string) {
  await field(page, 'National ID').fill(nationalId);
  await field(page, 'Date of birth').fill(birthDate);
  const answered = page.waitForResponse('**/api/identify');
  await button(page, 'Continue').click();
  return answered;
}

test('check 1: Unidentified user can only see personal data', async ({ world, device }) => {
  const [stranger] = (await setUpCheck(world, 1)).patients;
  const page = await device({ as: stranger, path: '/profile' });
  await expect(button(page, 'Sign out')).toBeVisible();
  await expect(page.getByText('Request data deletion')).toBeHidden();
  await inspect(page, 'profile-unidentified');

  await tab(page, 'Bookings').click();
  await expect(page).toHaveURL('/identification');
  await inspect(page, 'identification');
  await page.goto('/consents');
  await expect(page).toHaveURL('/identification');
});

test('check 2: Wrong identification details are rejected and eventually locked', async ({
  world,
  device,
}) => {
  const stranger = (await setUpCheck(world, 2)).patients[0]!;
  const page = await device({ as: stranger, timezoneId: 'America/Los_Angeles' });
  const mismatch = page.getByText('Details do not match the national record.');
  const lock = page.getByText('Identification is locked until');
  for (let attempt = 1; attempt <= 5; attempt++) {
    const reply = await identify(page, stranger.nationalId, '29.2.1948');
    expect(reply.request().postDataJSON().birthDate).toBe('1948-02-29');
    await expect(mismatch).toBeVisible();
    await expect(lock).toBeVisible({ visible: attempt === 5 });
  }
  await inspect(page, 'identification-locked');
  await identify(page, stranger.nationalId, stranger.birthDate);
  await expect(lock).toBeVisible();
  await expect(mismatch).toBeHidden();
});

test('a newcomer to the demo gets from the intro to Home with any number', async ({ device }) => {
  const page = await device();
  await expect(page).toHaveURL('/intro');
  await inspect(page, 'intro');
  await button(page, 'Continue').click();
  await expect(page.getByText('Open the sandbox')).toBeVisible();
  await inspect(page, 'sign-in');
  await field(page, 'Phone number').fill('0 77 12-34-99');
  await button(page, 'Continue').click();
  await expect(page.getByText('Use this code')).toBeVisible();
  await inspect(page, 'sign-in-code');
  await page.setViewportSize(SMALL);
  await enlargeText(page);
  await page.getByRole('textbox').fill('000000');
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await inspect(page, 'sign-in-wrong-code');
  await page.getByText('Use this code').click();
  await page.getByText('Fill in these details').click();
  await button(page, 'Continue').click();
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
});

test('on a small phone the intro shows the languages without scrolling', async ({ device }) => {
  const page = await device({ viewport: SMALL, locale: 'hy' });
  await expect(page.getByRole('radio', { name: 'Русский' })).toBeInViewport({ ratio: 1 });
});

test('a link for someone else switches accounts and leaves nothing behind', async ({
  world,
  device,
}) => {
  const first = await world.patient({ firstName: 'Zabel' });
  const second = await world.patient({ firstName: 'Nvard' });
  const page = await device({
    as: first,
    path: `/sign-in?phone=${encodeURIComponent(second.phone)}`,
  });
  await expect(page.getByText('Switch account?')).toBeVisible();
  await inspect(page, 'sign-in-switch');
  await button(page, 'Sign out and continue').click();
  await button(page, 'Continue').last().click();
  await expect(page).toHaveURL(/\/code/);
  await field(page, 'Six-digit code').fill(lastCode(world.sms, second.phone));
  await tab(page, 'Profile').click();
  await expect(page.getByText(second.nationalId)).toBeVisible();
  await inspect(page, 'profile');
  const stored = await page.evaluate(() => JSON.stringify([sessionStorage, localStorage]));
  expect(stored).toContain('Nvard');
  expect(stored).not.toMatch(/Zabel|Token"/);
});

test('with the server away, a reload opens the cache and a sign-out still holds', async ({
  world,
  device,
}) => {
  const patient = await world.patient();
  const page = await device({ as: patient, path: '/profile' });
  await expect(page.getByText(patient.nationalId)).toBeVisible();
  world.faults.portal = 'down';
  await page.reload();
  await expect(page.getByText(patient.nationalId)).toBeVisible();
  await expect(page.getByText('You are offline.')).toBeVisible();
  await inspect(page, 'profile-offline');

  await button(page, 'Sign out').click();
  await expect(page).toHaveURL('/sign-in');
  world.faults.portal = null;
  await expect(page.getByText('You are offline.')).toBeHidden({ timeout: 20_000 });
  await page.goto('/profile');
  await expect(page).toHaveURL('/sign-in');
  expect(await page.evaluate(() => JSON.stringify(sessionStorage))).not.toContain(
    patient.nationalId,
  );
});

test('a call that hangs times out and offers Retry', async ({ device }) => {
  const page = await device({ path: '/sign-in?phone=077123488' });
  await page.route('**/api/auth/otp', () => undefined, { times: 1 });
  await button(page, 'Continue').click();
  await expect(page.getByText('took too long')).toBeVisible({ timeout: 30_000 });
  await inspect(page, 'sign-in-timeout');
  await page.getByText('Retry').click();
  await expect(page).toHaveURL(/\/code/);
});

test('the language follows the phone until one is chosen', async ({ world, device }) => {
  const viewport = { width: 320, height: 640 };
  const page = await device({
    as: await world.patient(),
    path: '/profile',
    locale: 'hy',
    viewport,
  });
  await button(page, 'Լեզու').click();
  await inspect(page, 'profile-armenian');
  await page.getByRole('radio', { name: 'Русский' }).click();
  await page.reload();
  await expect(tab(page, 'Профиль')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ru');
});
