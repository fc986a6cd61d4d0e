import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './server-process';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

const debian = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
const programFolder = [
  ...debian.map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
  ...(process.env.PATH ?? '').split(delimiter),
].find((candidate) => existsSync(join(candidate, 'initdb')));

export const hasPostgres = programFolder !== undefined;

/** The path of one of PostgreSQL's programs, from the installation that has a server. */
export function postgresProgram(name: string) {
  if (!programFolder)
    throw new Error('This needs PostgreSQL 15 or later, with initdb on the PATH.');
  return join(programFolder, name);
}

/** A throwaway PostgreSQL server on loopback, with the default durability. */
export async function startPostgres(settings: Record<string, string | number> = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'portal-postgres-'));
  // PostgreSQL refuses to run as root.
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  const user = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (name: string, ...args: string[]) =>
    promisify(execFile)(postgresProgram(name), ['-D', folder, ...args], { ...user, cwd: folder });

  const port = await freePort();
  const all = {
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: "''",
    max_connections: 400,
    ...settings,
  };
  const options = Object.entries(all).map(([name, value]) => `-c ${name}=${value}`);
  const start = () => run('pg_ctl', 'start', '-l', join(folder, 'log'), '-o', options.join(' '));
  const crash = () => run('pg_ctl', 'stop', '-m', 'immediate');

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    /** Ends the server without a checkpoint, as a crash would. */
    crash,
    remove: () => crash().finally(() => rmSync(folder, { recursive: true })),
  };
}

export type Postgres = Awaited<ReturnType<typeof startPostgres>>;
