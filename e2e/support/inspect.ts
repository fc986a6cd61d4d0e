import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { findLayoutFaults } from './layout-faults';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const STILL_FRAMES = 4;

export const SMALL = { width: 320, height: 640 };
const USUAL = { width: 390, height: 844 };
const WIDE = { width: 1280, height: 800 };

const VARIANTS = [
  ...['hy', 'ru', 'en'].flatMap((language) => [
    { language, size: USUAL, fontScale: 1 },
    { language, size: SMALL, fontScale: 1 },
    { language, size: SMALL, fontScale: 2 },
  ]),
  { language: 'en', size: WIDE, fontScale: 1 },
  { language: 'ru', size: WIDE, fontScale: 2 },
];

const fontScales = new WeakMap<Page, number>();

/** Changes the browser's own font size setting, which the app follows as it does a phone's. */
async function setFontScale(page: Page, scale: number) {
  if (scale === (fontScales.get(page) ?? 1)) return;
  const standard = 16 * scale;
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard } });
  // Chromium applies the setting to an open page only when it next works out the styles.
  await page.evaluate((size) => (document.body.style.fontSize = `${size}px`), standard);
  fontScales.set(page, scale);
}

/** Doubles the text, as a phone's largest setting does. */
export function enlargeText(page: Page) {
  return setFontScale(page, 2);
}

export function setDeviceLanguage(page: Page, language: string) {
  return page.evaluate((tag) => {
    Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
    Object.defineProperty(navigator, 'language', { value: tag, configurable: true });
    dispatchEvent(new Event('languagechange'));
  }, language);
}

/** Waits until nothing moves or fades, spinners aside: a sliding sheet has colours that nobody reads. */
export function untilStill(page: Page) {
  return page.evaluate(async (wanted) => {
    let stillFrames = 0;
    const observer = new MutationObserver(() => (stillFrames = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['style'] });
    const willEnd = (animation: Animation) =>
      animation.playState === 'running' && animation.effect?.getTiming().iterations !== Infinity;
    while (stillFrames++ < wanted) {
      await new Promise(requestAnimationFrame);
      if (document.getAnimations().some(willEnd)) stillFrames = 0;
    }
    observer.disconnect();
  }, STILL_FRAMES);
}

async function expectSoundLayout(page: Page, name: string) {
  expect.soft(await page.evaluate(findLayoutFaults), `layout of ${name}`).toEqual([]);
}

async function show(page: Page, { language, size, fontScale }: (typeof VARIANTS)[number]) {
  await page.setViewportSize(size);
  await setFontScale(page, fontScale);
  await setDeviceLanguage(page, language);
  // An open sheet slides to its new height.
  await untilStill(page);
}

/** The same state in each language, width and text size. The page is left as it was. */
async function inspectVariants(page: Page, name: string) {
  const own = {
    language: await page.evaluate(() => navigator.language),
    size: page.viewportSize()!,
    fontScale: fontScales.get(page) ?? 1,
  };
  // The doctor's three panes are another page, which would close the sheet.
  const staysNarrow =
    page.url().includes('/doctor') && (await page.getByRole('dialog').isVisible());
  for (const variant of VARIANTS.filter(({ size }) => size !== WIDE || !staysNarrow)) {
    const { language, size, fontScale } = variant;
    const folder = `${language}-${size.width}${fontScale > 1 ? '-large' : ''}`;
    await show(page, variant);
    await page.screenshot({ path: `screenshots/${folder}/${name}.png` });
    await expectSoundLayout(page, `${folder}/${name}`);
  }
  await show(page, own);
}

/** Holds the screen to WCAG 2.2 AA and a sound layout, and under `npm run screenshots` also saves it. */
export async function inspect(page: Page, name: string) {
  await untilStill(page);
  const { violations } = await new AxeBuilder({ page })
    // Otherwise each run opens a second page. Every frame here has the app's own origin.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_22_AA)
    .analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
  expect.soft(found, `accessibility of ${name}`).toEqual([]);
  await expectSoundLayout(page, name);
  if (process.env.SCREENSHOTS) await page.screenshot({ path: `screenshots/${name}.png` });
  if (process.env.SCREENSHOTS === 'all') await inspectVariants(page, name);
}
