import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps/server,apps/sandbox,packages/*}/src/**/*.test.ts', 'cli/**/*.test.ts'],
    globalSetup: 'apps/sandbox/src/testing/build-server.ts',
    // Each process loads the server and FHIR's definitions once, not once a file.
    isolate: false,
    unstubEnvs: true,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
