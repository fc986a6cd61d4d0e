import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';

// Its tests install from the registry, so `npm test` does not match their names.
export default defineConfig({
  ...base,
  testDir: '.',
  testMatch: '*.check.ts',
  outputDir: '../../test-results/package',
  workers: 1,
  timeout: 1_200_000,
});
