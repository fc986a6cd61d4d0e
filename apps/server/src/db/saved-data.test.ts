import { ALL_PARTS } from '@portal/contract';
import { postgresProgram } from '@portal/sandbox/testing/postgres';
import { fillWithSample, repliesFrom } from '@portal/sandbox/testing/sample';
import { restoreSample, savedSamples } from '@portal/sandbox/testing/saved-data';
import { createTestDatabase } from '@portal/sandbox/testing/test-database';
import { onPostgres, useWorld } from '@portal/sandbox/testing/world';
import { execFileSync } from 'node:child_process';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openPostgres } from './database';
import { openEmbedded } from './embedded';

const world = useWorld();

async function emptyDatabase() {
  const created = onPostgres ? await createTestDatabase() : undefined;
  const database = created ? openPostgres(created.url) : await openEmbedded();
  onTestFinished(() => database.close().then(created?.drop));
  return database;
}

test.each(savedSamples)('data saved as $file opens whole', async (saved) => {
  const database = await emptyDatabase();
  await restoreSample(database, saved);

  vi.useFakeTimers({ toFake: ['Date'], now: new Date(saved.savedAt) });
  onTestFinished(() => void vi.useRealTimers());
  const settings = { ...world.demo.portal.context.settings, secret: saved.secret };
  const replies = await repliesFrom(database, settings, saved);
  expect(replies).toMatchObject(saved.replies);

  // A grant and a read from before records had parts mean all four.
  const whole = { parts: ALL_PARTS, includePrivate: false };
  expect(replies['/api/consents'].items).toContainEqual(
    expect.objectContaining({ granted: true, ...whole }),
  );
  expect(replies['/api/access-log'].items).toContainEqual(
    expect.objectContaining({ kind: 'read', ...whole }),
  );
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
