// Saves invented data as the current schema holds it. Run it once for each release that has new
// migrations: saved-data.test.ts then holds every later release to opening that data.
import { openWorld } from '@portal/sandbox/testing/open-world';
import { fillWithSample, repliesFrom } from '@portal/sandbox/testing/sample';
import { leaveWorkWaiting } from '@portal/sandbox/testing/waiting-work';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const dataFolder = mkdtempSync(join(tmpdir(), 'portal-sample-'));
const world = await openWorld({
  dataFolder,
  demoPeople: false,
  settings: { secret: 'the secret of the saved sample' },
});
const { database, portal } = world.demo;
const { settings } = portal.context;
const sample = await fillWithSample(world);
const waiting = await leaveWorkWaiting(world);

async function rowsOf<Row extends object>(query: string): Promise<Row[]> {
  return (await database.pool.query<Row>(query)).rows;
}

const tables: Record<string, unknown> = {};
for (const { name } of await rowsOf<{ name: string }>(
  `select tablename as name from pg_tables where schemaname = 'public' order by 1`,
)) {
  tables[name] = (await rowsOf<{ row: object }>(`select to_jsonb(t) as row from ${name} t`)).map(
    ({ row }) => row,
  );
}
const journals = readdirSync(dataFolder)
  .filter((name) => name.endsWith('.jsonl'))
  .map((name) => [name, readFileSync(join(dataFolder, name), 'utf8')]);
const saved = {
  savedAt: new Date(),
  migrations: await rowsOf('select hash from drizzle.__drizzle_migrations order by id'),
  secret: settings.secret,
  ...sample,
  waiting,
  tables,
  // The library's public view leaves out the payload.
  jobs: await rowsOf(`select task_identifier as identifier, payload, jobs.key, jobs.run_at
    from graphile_worker.jobs join graphile_worker._private_jobs using (id)`),
  journals: Object.fromEntries(journals),
  replies: await repliesFrom(database, settings, sample),
};
const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
writeFileSync(
  `apps/server/src/db/saved-data/${version}.json`,
  `${JSON.stringify(saved, null, 2)}\n`,
);
await world.demo.close();
rmSync(dataFolder, { recursive: true });
