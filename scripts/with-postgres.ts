// Runs a command with TEST_DATABASE_URL set to a PostgreSQL server that lasts as long as it does.
import { startPostgres } from '@portal/sandbox/testing/postgres';
import { spawnSync } from 'node:child_process';

const [command = '', ...args] = process.argv.slice(2);
const postgres = await startPostgres();
// Ctrl-C ends the command; this process stays to remove the server.
process.on('SIGINT', () => undefined);
const env = { ...process.env, TEST_DATABASE_URL: postgres.url };
process.exitCode = spawnSync(command, args, { env, stdio: 'inherit' }).status ?? 1;
await postgres.remove();
