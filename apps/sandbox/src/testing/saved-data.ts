import { dbOn, type Database } from '@portal/server/db/database';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { PgDialect } from 'drizzle-orm/pg-core';
import { Logger, runMigrations } from 'graphile-worker';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from 'vitest';

const serverFolder = join(import.meta.dirname, '../../../server');
const savedFolder = join(serverFolder, 'src/db/saved-data');
const migrationsFolder = join(serverFolder, 'migrations');

/** What each release saved with scripts/save-data-sample.ts. */
export const savedSamples = readdirSync(savedFolder).map((file) => ({
  file,
  ...JSON.parse(readFileSync(join(savedFolder, file), 'utf8')),
}));

/** Makes an empty database into the one that a release left behind. */
export async function restoreSample({ pool }: Database, saved: (typeof savedSamples)[number]) {
  const released = readMigrationFiles({ migrationsFolder }).slice(0, saved.migrations.length);
  expect(
    released.map(({ hash }) => ({ hash })),
    'a released migration never changes',
  ).toEqual(saved.migrations);

  await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
  await new PgDialect().migrate(released, dbOn(pool)._.session as never, { migrationsFolder });
  const client = await pool.connect();
  // Lets the tables be filled in any order.
  await client.query('begin; set local session_replication_role = replica');
  for (const [table, rows] of Object.entries(saved.tables)) {
    const insert = `insert into ${table} overriding system value select * from json_populate_recordset(null::${table}, $1)`;
    await client.query(insert, [JSON.stringify(rows)]);
  }
  await client.query(
    `select setval(pg_get_serial_sequence('access_log', 'id'), max(id)) from access_log`,
  );
  for (const { identifier, payload, key, run_at = saved.savedAt } of saved.jobs) {
    const add = 'select graphile_worker.add_job($1, $2, job_key => $3, run_at => $4)';
    await client.query(add, [identifier, JSON.stringify(payload), key, run_at]);
  }
  await client.query('commit').finally(() => client.release());
}
