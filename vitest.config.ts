import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps/server,apps/sandbox,packages/*}/src/**/*.test.ts', 'cli/**/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
