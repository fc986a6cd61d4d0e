import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** A sheet that is still sliding in has colours and sizes that nobody reads. */
const ANIMATION_MS = 450;

/** Holds the screen to WCAG 2.2 AA, and under `npm run screenshots` also saves it. */
export async function inspect(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_MS);
  if (process.env.SCREENSHOTS) await page.screenshot({ path: `screenshots/${name}.png` });
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_22_AA).analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
  expect.soft(found, `accessibility of ${name}`).toEqual([]);
}
