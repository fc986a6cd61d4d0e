import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { noFaults } from '@portal/sandbox/faults';
import { openWorld, type World } from '@portal/sandbox/testing/open-world';
import { resolve } from 'node:path';
import { repeatEveryTap } from './double-taps';
import { signInBrowser } from './sign-in';

export { enlargeText, inspect } from './inspect';
export { expect };

interface DeviceOptions extends BrowserContextOptions {
  /** Signs in first, through the API, as the holder of this number. */
  as?: { phone: string };
  path?: string;
}

interface Fixtures {
  /**
   * Opens the app in a browser of its own. The test fails if it throws, leaves loopback, or
   * lets the second tap of a double tap press anything.
   */
  device(options?: DeviceOptions): Promise<Page>;
}

export const test = base.extend<Fixtures, { world: World }>({
  world: [
    async ({}, provide) => {
      const world = await openWorld({ webFolder: resolve('dist/web') });
      await provide(world);
      await world.demo.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  device: async ({ browser, world }, provide) => {
    const contexts: BrowserContext[] = [];
    const troubles: string[] = [];
    await world.skipToWorkingMorning();

    await provide(async ({ as, path = '/', ...options } = {}) => {
      const context = await browser.newContext({ baseURL: world.origin, ...options });
      contexts.push(context);
      context.on('weberror', (thrown) => troubles.push(`uncaught: ${thrown.error().stack}`));
      context.on('request', (request) => {
        const outside = /^https?:\/\/(?!(localhost|127\.0\.0\.1):)/.test(request.url());
        if (outside) troubles.push(`left loopback: ${request.url()}`);
      });
      await repeatEveryTap(context, (trouble) => troubles.push(trouble));
      if (as) await signInBrowser(context.request, world.sms, as.phone);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    Object.assign(world.faults, noFaults());
    await Promise.all(contexts.map((context) => context.close()));
    expect(troubles).toEqual([]);
  },
});

/** Presses Tab until `target` has the focus, and then Enter. */
export async function pressByKeyboard(page: Page, target: ReturnType<Page['locator']>) {
  await expect(target).toBeEnabled();
  const hasFocus = () => target.evaluate((element) => element === document.activeElement);
  for (let presses = 0; presses < 150 && !(await hasFocus()); presses++)
    await page.keyboard.press('Tab');
  await expect(target).toBeFocused();
  await page.keyboard.press('Enter');
}
