import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** A PostgreSQL server on which tests may create databases. Without it they use the embedded one. */
const serverUrl = process.env.TEST_DATABASE_URL;

/** The embedded database runs one transaction at a time, so a race proves nothing on it. */
export const onPostgres = Boolean(serverUrl);

async function administer(command: string) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(command).finally(() => client.end());
}

export async function createTestDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(serverUrl!);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}
