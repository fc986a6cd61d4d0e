import type { Page } from '@playwright/test';
import { screens, texts } from '@portal/contract';
import { createHash } from 'node:crypto';
import { weighFirstScreen } from './support/first-screen';
import { expect, inspect, test } from './support/fixtures';
import { button, shown } from './support/locators';

const { common, frame, home, profile } = texts.en;

/** An address that does not start the app. */
const BEFORE_THE_APP = '/api/me';

const isLaterPart = ({ pathname }: URL) => /\/js\/web\/(?!entry-)/.test(pathname);
const tab = (page: Page, name: string) => page.getByRole('tab', { name });

test('Home waits for 700 kB of scripts at most, and the rest then opens offline', async ({
  world,
  device,
}) => {
  const page = await device({ as: await world.patient(), path: BEFORE_THE_APP, locale: 'hy' });
  const { gzipped, sent } = await weighFirstScreen(page, texts.hy.home.need);
  expect(gzipped).toBeLessThanOrEqual(700);
  expect(sent).toBeLessThan(gzipped);

  await page.context().setOffline(true);
  await tab(page, texts.hy.frame.tabs.records).click();
  await expect(shown(page, texts.hy.covid.tests).first()).toBeVisible();
  await tab(page, texts.hy.frame.tabs.profile).click();
  await button(page, texts.hy.profile.language).click();
  await page.getByRole('radio', { name: 'Русский' }).click();
  await expect(tab(page, texts.ru.frame.tabs.profile)).toBeVisible();
});

test('parts that failed to load say so, and come with the connection', async ({
  world,
  device,
}) => {
  const page = await device({ as: await world.patient(), path: BEFORE_THE_APP, locale: 'ru' });
  await page.route(isLaterPart, (route) => route.abort());
  await page.goto(screens.home);
  await expect(shown(page, home.need)).toBeVisible();
  await page.context().setOffline(true);
  await expect(shown(page, frame.offlineBanner)).toBeVisible();

  await tab(page, frame.tabs.profile).click();
  await button(page, profile.language).click();
  await expect(shown(page, frame.languageNotLoaded)).toBeVisible();
  await button(page, texts.en.help.title).click();
  await expect(page.getByRole('dialog')).toBeInViewport();
  await inspect(page, 'later-sheet');
  await button(page, common.close).click();

  await tab(page, frame.tabs.records).click();
  await button(page, common.retry).click();
  await expect(button(page, common.retry)).toBeEnabled();
  await inspect(page, 'later-not-loaded');

  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect(shown(page, texts.ru.covid.noCertificate)).toBeVisible();
});

test('a tab that a new release has left without its parts reloads at Retry', async ({
  world,
  device,
}) => {
  const page = await device({ as: await world.patient(), path: BEFORE_THE_APP });
  await page.route(isLaterPart, (route) =>
    route.continue({ url: route.request().url().replace('.js', '-old.js') }),
  );
  await page.goto(screens.records);
  await expect(shown(page, common.notLoaded)).toBeVisible();

  page.once('domcontentloaded', () => void page.unrouteAll());
  await button(page, common.retry).click();
  await expect(shown(page, texts.en.covid.noCertificate)).toBeVisible();
});

test('a script is kept for a year under the hash of all its content, and the page never', async ({
  world,
  request,
}) => {
  const page = await request.get(`${world.origin}/index.html`, {
    headers: { accept: 'text/html' },
  });
  expect(page.headers()['cache-control']).toBe('public, max-age=0');
  expect(page.headers()).not.toHaveProperty('etag');

  const [path] = /(?<=<script src=")[^"]+/.exec(await page.text())!;
  const script = await request.get(world.origin + path, { headers: { 'accept-encoding': 'gzip' } });
  expect(script.headers()).toMatchObject({
    'cache-control': 'public, max-age=31536000, immutable',
    'content-encoding': 'gzip',
    vary: expect.stringMatching(/accept-encoding/i),
  });
  expect(path).toContain(
    createHash('md5')
      .update(await script.body())
      .digest('hex'),
  );
});
