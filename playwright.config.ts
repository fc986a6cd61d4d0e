import { defineConfig } from '@playwright/test';
import { browserPath, FAKE_MEDIA } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'test-results/browser',
  // Each worker has a demo of its own, so a test may move the clock or start a fault.
  workers: '75%',
  timeout: process.env.SCREENSHOTS ? 600_000 : 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  // Rarely, and for no known cause, a page freezes. A test that passes on retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Yerevan',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: browserPath(), args: FAKE_MEDIA },
  },
});
