import { postgresProgram } from '@portal/sandbox/testing/postgres';
import { fillWithSample, repliesFrom } from '@portal/sandbox/testing/sample';
import { createTestDatabase } from '@portal/sandbox/testing/test-database';
import { onPostgres, useWorld } from '@portal/sandbox/testing/world';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { PgDialect } from 'drizzle-orm/pg-core';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { dbOn, openPostgres } from './database';
import { openEmbedded } from './embedded';

const world = useWorld();
const savedFolder = join(import.meta.dirname, 'saved-data');
const migrationsFolder = join(import.meta.dirname, '../../migrations');

async function emptyDatabase() {
  const created = onPostgres ? await createTestDatabase() : undefined;
  const database = created ? openPostgres(created.url) : await openEmbedded();
  onTestFinished(() => database.close().then(created?.drop));
  return database;
}

test.each(readdirSync(savedFolder))('data saved as %s opens whole', async (file) => {
  const saved = JSON.parse(readFileSync(join(savedFolder, file), 'utf8'));
  const released = readMigrationFiles({ migrationsFolder }).slice(0, saved.migrations.length);
  expect(
    released.map(({ hash }) => ({ hash })),
    'a released migration never changes',
  ).toEqual(saved.migrations);

  const database = await emptyDatabase();
  await new PgDialect().migrate(released, dbOn(database.pool)._.session as never, {
    migrationsFolder,
  });
  const client = await database.pool.connect();
  // Lets the tables be filled in any order.
  await client.query('begin; set local session_replication_role = replica');
  for (const [table, rows] of Object.entries(saved.tables)) {
    const insert = `insert into ${table} overriding system value select * from json_populate_recordset(null::${table}, $1)`;
    await client.query(insert, [JSON.stringify(rows)]);
  }
  await client.query('commit').finally(() => client.release());

  vi.setSystemTime(saved.savedAt);
  onTestFinished(() => void vi.useRealTimers());
  const settings = { ...world.demo.portal.context.settings, secret: saved.secret };
  expect(await repliesFrom(database, settings, saved)).toMatchObject(saved.replies);
});

test.runIf(onPostgres)('a dump restored into an empty database serves the same data', async () => {
  const sample = await fillWithSample(world);
  const { database, portal } = world.demo;
  const restored = await emptyDatabase();
  const urlOf = ({ pool }) => pool.options.connectionString;

  const dump = execFileSync(postgresProgram('pg_dump'), ['--format=custom', urlOf(database)]);
  execFileSync(postgresProgram('pg_restore'), ['--no-owner', `--dbname=${urlOf(restored)}`], {
    input: dump,
  });

  const { settings } = portal.context;
  expect(await repliesFrom(restored, settings, sample)).toEqual(
    await repliesFrom(database, settings, sample),
  );
  const waiting = async ({ pool }) =>
    (await pool.query('select key, run_at from graphile_worker.jobs order by id')).rows;
  expect(await waiting(restored)).toEqual(await waiting(database));
  expect(await waiting(restored)).not.toEqual([]);
});
