// Draws icon.png: `node apps/mobile/assets/draw-icon.mjs`, with CHROME_PATH naming a Chrome.
import { chromium } from '@playwright/test';
import { fileURLToPath } from 'node:url';

const SIZE = 1024;

// The mark stays within the middle 60%, which is all that Android's masks promise to show.
const ICON = `
  <svg viewBox="0 0 100 100" style="position: fixed; inset: 0">
    <rect width="100" height="100" fill="#047857" />
    <path d="M50 74 28 52a14.5 14.5 0 0 1 22-19 14.5 14.5 0 0 1 22 19Z" fill="#fff" />
    <path d="M41.5 50h17M50 41.5v17" stroke="#047857" stroke-width="5.5" stroke-linecap="round" />
  </svg>`;

const browser = await chromium.launch({ executablePath: process.env.CHROME_PATH });
const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
await page.setContent(ICON);
await page.screenshot({ path: fileURLToPath(new URL('icon.png', import.meta.url)) });
await browser.close();
