import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps/server,apps/sandbox,packages/*}/src/**/*.test.ts', 'cli/**/*.test.ts'],
    globalSetup: 'apps/sandbox/src/testing/build-server.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
