// Draws the icons: `node apps/mobile/assets/draw-icon.mjs`, with CHROME_PATH naming a Chrome.
import { chromium } from '@playwright/test';
import { fileURLToPath } from 'node:url';

const GREEN = '#047857';

/** A heart with a cross cut out of it. */
const mark = (color) => `
  <mask id="cross">
    <rect width="100" height="100" fill="#fff" />
    <path d="M41.5 50h17M50 41.5v17" stroke="#000" stroke-width="5.5" stroke-linecap="round" />
  </mask>
  <path d="M50 74 28 52a14.5 14.5 0 0 1 22-19 14.5 14.5 0 0 1 22 19Z" fill="${color}" mask="url(#cross)" />`;

const PICTURES = [
  // The mark stays within the middle 60%, which is all that Android's masks promise to show.
  {
    file: 'icon.png',
    size: 1024,
    box: '0 0 100 100',
    shapes: `<rect width="100" height="100" fill="${GREEN}" />${mark('#fff')}`,
  },
  { file: 'splash.png', size: 1024, box: '10 10 80 80', shapes: mark(GREEN) },
  // Android draws only the outline of a notification's icon, so it is white on nothing.
  { file: 'notification.png', size: 96, box: '20 20 60 60', shapes: mark('#fff') },
];

const browser = await chromium.launch({ executablePath: process.env.CHROME_PATH });
for (const { file, size, box, shapes } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<svg viewBox="${box}" style="position: fixed; inset: 0">${shapes}</svg>`);
  const path = fileURLToPath(new URL(file, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
