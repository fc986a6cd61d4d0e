import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { test } from '../support/fixtures';
import { runMainJob } from '../support/main-job';

const checkout = process.cwd();

function npm(cwd: string, ...args: string[]) {
  // Without the settings that `npm run` hands down from this checkout.
  const env = Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) => !/^npm_(package|lifecycle|config_local)/.test(name),
    ),
  );
  return execFileSync('npm', [...args, '--loglevel=error'], { cwd, env, encoding: 'utf8' });
}

const sources = {
  'the packed tarball': (folder: string) =>
    join(folder, npm(checkout, 'pack', '--pack-destination', folder).trim().split('\n').at(-1)!),
  'a git URL': () => `git+${pathToFileURL(checkout)}`,
};

for (const [name, source] of Object.entries(sources)) {
  test(`installed from ${name}, the package runs the main job`, async ({ context }) => {
    const folder = mkdtempSync(join(tmpdir(), 'portal-installed-'));
    try {
      writeFileSync(join(folder, 'package.json'), '{ "private": true }');
      npm(folder, 'install', source(folder));
      await runMainJob(
        context,
        join(folder, 'data'),
        join(folder, 'node_modules/.bin/national-patient-health'),
      );
    } finally {
      rmSync(folder, { recursive: true });
    }
  });
}
