import { expect, inspect, test } from './support/fixtures';

const DESKTOP = { viewport: { width: 1280, height: 900 } };

test('a check is set up from the sandbox page, and its code arrives there', async ({ device }) => {
  const page = await device({ path: '/sandbox', ...DESKTOP });
  await expect(page.locator('article[id^="check-"]')).toHaveCount(12);
  await page.getByRole('button', { name: /^Set up( again)?: check 9$/ }).click();
  const links = page.locator('#check-9').getByRole('link', { name: /^Sign in as/ });
  await expect(links).toHaveCount(2);
  await expect(page.getByRole('button', { name: 'Set up again: check 9' })).toBeFocused();
  const [patient, doctor] = await Promise.all(
    (await links.all()).map(async (link) => new URL((await link.getAttribute('href'))!)),
  );
  expect([patient!.hostname, doctor!.hostname]).toEqual(['localhost', '127.0.0.1']);

  const phone = patient!.searchParams.get('phone')!;
  await page.request.post('/api/auth/otp', { data: { phone } });
  const { items } = await (await page.request.get('/sandbox/sms', { params: { phone } })).json();
  await expect(page.getByRole('region', { name: 'SMS inbox' })).toContainText(items[0].text);
  await inspect(page, 'sandbox-check-set-up');
});

test('the sandbox page sets faults and moves the clock', async ({ device, world }) => {
  const page = await device({ path: '/sandbox', ...DESKTOP });
  await inspect(page, 'sandbox');
  const airplane = page.getByRole('button', { name: 'Airplane mode' });
  await airplane.click();
  await expect(airplane).toHaveAttribute('aria-pressed', 'true');
  expect(world.faults.portal).toBe('down');
  await page.getByRole('button', { name: /^Set up( again)?: check 3$/ }).click();
  await expect(page.getByRole('alert')).toContainText('End the fault first');
  await airplane.click();
  await page.getByRole('button', { name: 'Bank: Slow' }).click();
  await expect.poll(() => world.faults).toMatchObject({ portal: null, bank: 'slow' });
  // The clock would wait for each slow answer about the orders that earlier tests left open.
  await page.getByRole('button', { name: 'Bank: Working' }).click();
  await expect.poll(() => world.faults.bank).toBeNull();

  const before = Date.now();
  await page.getByRole('button', { name: '+ 30 minutes' }).click();
  await expect(page.getByRole('status')).toHaveText('Done. + 30 minutes');
  expect(Date.now() - before).toBeGreaterThanOrEqual(30 * 60_000);
});

test('the sandbox page fits a narrow phone', async ({ device }) => {
  const page = await device({ path: '/sandbox', viewport: { width: 320, height: 700 } });
  await inspect(page, 'sandbox-narrow');
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});
