import { execFileSync } from 'node:child_process';

/** Some tests run the built command, which must match the source under test. */
export default function buildServer() {
  execFileSync(process.execPath, ['scripts/prepare.mjs', '--server-only'], { stdio: 'inherit' });
}
