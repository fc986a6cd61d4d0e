import { targetAt } from '@portal/sandbox/testing/real-fhir/target';
import { spawnSync } from 'node:child_process';

const [url] = process.argv.slice(2);
try {
  if (url) targetAt(url, process.env);
} catch (error) {
  console.error(`${(error as Error).message}\nUsage: npm run test:fhir -- [URL]`);
  process.exit(2);
}

const config = 'apps/sandbox/src/testing/real-fhir/vitest.config.ts';
const { status } = spawnSync(
  process.execPath,
  ['node_modules/vitest/vitest.mjs', 'run', '--config', config],
  {
    stdio: 'inherit',
    env: { ...process.env, FHIR_URL: url ?? '' },
  },
);
process.exit(status ?? 1);
