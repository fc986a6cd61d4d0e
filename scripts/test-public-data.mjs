import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

const [given, ...options] = process.argv.slice(2);
const folder = resolve(process.env.INIT_CWD ?? '.', given ?? '');

if (!given || !['fhir', 'ips', 'dcc', 'icd10'].every((name) => existsSync(join(folder, name)))) {
  console.error(
    'Usage: npm run test:public-data -- DIR, where DIR holds fhir/, ips/, dcc/ and icd10/.',
  );
  process.exit(2);
}

const command = ['node_modules/@playwright/test/cli.js', 'test', '--config', 'e2e/public-data'];
const { status } = spawnSync(process.execPath, [...command, ...options], {
  stdio: 'inherit',
  env: { ...process.env, PUBLIC_DATA: folder },
});
process.exit(status ?? 1);
