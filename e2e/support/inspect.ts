import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const STILL_FRAMES = 4;

const LANGUAGES = ['hy', 'ru', 'en'];
const SIZES = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
];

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

/** The same state in each language and size. The page is left as it was. */
async function captureVariants(page: Page, name: string) {
  const [ownSize, ownLanguage] = [
    page.viewportSize()!,
    await page.evaluate(() => navigator.language),
  ];
  for (const size of SIZES) {
    await page.setViewportSize(size);
    for (const language of LANGUAGES) {
      await setDeviceLanguage(page, language);
      // An open sheet slides to its new height.
      await untilStill(page);
      await page.screenshot({ path: `screenshots/${language}-${size.width}/${name}.png` });
    }
  }
  await setDeviceLanguage(page, ownLanguage);
  await page.setViewportSize(ownSize);
  await untilStill(page);
}

/** Holds the screen to WCAG 2.2 AA, and under `npm run screenshots` also saves it. */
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
  if (process.env.SCREENSHOTS) await page.screenshot({ path: `screenshots/${name}.png` });
  if (process.env.SCREENSHOTS === 'all') await captureVariants(page, name);
}
