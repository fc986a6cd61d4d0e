import { DAY_MS, MINUTE_MS } from '@portal/contract';
import { openWorld } from '@portal/sandbox/testing/open-world';
import { movementsOf } from '@portal/sandbox/testing/paying';
import { restoreSample, savedSamples } from '@portal/sandbox/testing/saved-data';
import { createTestDatabase, onPostgres } from '@portal/sandbox/testing/test-database';
import { sql } from 'drizzle-orm';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openPostgres } from '../../db/database';
import { openEmbedded } from '../../db/embedded';

/** The demo, started on the data folder and at the moment at which a release stopped. */
async function resume(saved) {
  const dataFolder = mkdtempSync(join(tmpdir(), 'portal-resumed-'));
  for (const [name, text] of Object.entries<string>(saved.journals)) {
    writeFileSync(join(dataFolder, name), text);
  }
  writeFileSync(join(dataFolder, 'clock.jsonl'), `${Date.parse(saved.savedAt) - Date.now()}\n`);
  const created = onPostgres ? await createTestDatabase() : undefined;
  const database = created
    ? openPostgres(created.url)
    : await openEmbedded(join(dataFolder, 'database'));
  await restoreSample(database, saved).finally(database.close);

  const world = await openWorld({ dataFolder, databaseUrl: created?.url, demoPeople: false });
  onTestFinished(async () => {
    await world.demo.close().then(created?.drop);
    rmSync(dataFolder, { recursive: true });
  });
  return world;
}

test.each(savedSamples.filter(({ waiting }) => waiting))(
  'the work left waiting in $file is carried out',
  async (saved) => {
    const { personId, remindedVisitId, refundedInvoiceId, erasedPhone } = saved.waiting;
    const world = await resume(saved);
    const rowsOf = async (query) => (await world.db.execute(query)).rows;
    const reported = (type) => world.national.search(`${type}?patient=Patient/${personId}`);
    const holders = () => rowsOf(sql`select from users where phone = ${erasedPhone}`);

    await world.advance(2 * MINUTE_MS);
    expect(await movementsOf(world, refundedInvoiceId)).toEqual([5000, -5000]);
    expect((await reported('Appointment')).map(({ status }) => status).sort()).toEqual([
      'booked',
      'cancelled',
    ]);
    expect((await reported('Invoice')).map(({ status }) => status).sort()).toEqual([
      'balanced',
      'cancelled',
    ]);
    expect((await reported('Consent')).map(({ provision }) => provision.type)).toEqual(['deny']);
    expect(saved.tables.discarded_tokens).toHaveLength(1);
    expect(await rowsOf(sql`select from discarded_tokens`)).toEqual([]);
    expect(await holders()).toHaveLength(1);

    await world.advance(15 * DAY_MS);
    const notices = await rowsOf(sql`select key from notifications
    where target_route like ${`%${remindedVisitId}`} order by created_at`);
    expect(notices.slice(0, 2)).toEqual([
      { key: 'visitNotices.dayBefore' },
      { key: 'visitNotices.hourBefore' },
    ]);
    expect(await holders()).toEqual([]);
    expect(
      await rowsOf(sql`select end_due_at = '2099-05-07T05:00:00Z' as warns from consents
        where until = '2099-05-10'`),
    ).toEqual([{ warns: true }]);
    expect(
      await rowsOf(
        sql`select task_identifier from graphile_worker.jobs where run_at < ${new Date()}`,
      ),
    ).toEqual([]);
  },
);
