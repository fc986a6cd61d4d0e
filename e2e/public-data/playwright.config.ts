import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';

// Its tests need a folder that is not in the repository, so `npm test` does not match their names.
export default defineConfig({
  ...base,
  testDir: '.',
  testMatch: '*.check.ts',
  outputDir: '../../test-results/public-data',
  workers: 1,
});
