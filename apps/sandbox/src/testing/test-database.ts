import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** A PostgreSQL server on which tests may create databases. Without it they use the embedded one. */
const defaultServer = process.env.TEST_DATABASE_URL;

/** The embedded database runs one transaction at a time, so a race proves nothing on it. */
export const onPostgres = Boolean(defaultServer);

async function administer(serverUrl: string, command: string) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(command).finally(() => client.end());
}

export async function createTestDatabase(serverUrl = defaultServer!) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => administer(serverUrl, `drop database ${name} with (force)`) };
}
