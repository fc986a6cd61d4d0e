import { after, DAY_MS } from '@portal/contract';
import { restoreSample, savedSamples } from '@portal/sandbox/testing/saved-data';
import { createTestDatabase } from '@portal/sandbox/testing/test-database';
import { onPostgres, useWorld } from '@portal/sandbox/testing/world';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openPostgres } from '../../db/database';
import { openEmbedded } from '../../db/embedded';
import { migrate } from '../../db/migrate';
import { erasures, users } from '../../db/tables';
import { createLog } from '../../platform/log';
import { createPortal } from '../../portal';
import { keyedHash } from './secrets';

const world = useWorld();

/** The sample of release 0.1.0, after `change` has been made to its rows and jobs. */
async function upgraded(change: (saved, settings) => void) {
  const saved = structuredClone(savedSamples.find(({ file }) => file === '0.1.0.json'));
  const settings = { ...world.demo.portal.context.settings, secret: saved.secret };
  change(saved, settings);
  const created = onPostgres ? await createTestDatabase() : undefined;
  const database = created ? openPostgres(created.url) : await openEmbedded();
  await restoreSample(database, saved);
  await migrate(database);
  const portal = await createPortal({ database, settings, log: createLog('error') });
  onTestFinished(() => portal.close().then(database.close).then(created?.drop));
  return { saved, ...portal };
}

test('devices that signed in under 0.1.0 stay signed in, and an erasure stays due', async () => {
  const leaver = { id: crypto.randomUUID(), personId: 'the-person-it-was-linked-to' };
  const { saved, app, context } = await upgraded(({ tables, jobs, savedAt }, settings) => {
    // The sample keeps only hashes, so each device is given a token that is its id.
    for (const row of tables.refresh_tokens)
      row.hash = keyedHash(settings, 'refresh', row.device_id);
    const unlinked = { phone: '+37444000199', person_id: null, deletion_requested_at: savedAt };
    tables.users.push({ ...tables.users[0], id: leaver.id, ...unlinked });
    const payload = { userId: leaver.id, personId: leaver.personId };
    jobs.push({ identifier: 'erasure.erase', payload, key: `erasure.erase:${leaver.id}` });
  });
  vi.useFakeTimers({ toFake: ['Date'], now: after(saved.savedAt, 29 * DAY_MS) });
  onTestFinished(() => void vi.useRealTimers());
  world.faults.ehealth = 'down';

  const renewed = [];
  for (const { id: refreshToken } of saved.tables.devices) {
    const reply = await app.inject({
      method: 'POST',
      url: '/api/auth/refresh',
      body: { refreshToken },
    });
    renewed.push(reply.json().user);
  }
  expect(renewed).toMatchObject([
    { role: 'patient', identified: true },
    { role: 'doctor', identified: true },
  ]);
  const proofs = (await context.db.select().from(users)).flatMap(({ provedAt }) => provedAt ?? []);
  expect(new Set(proofs)).toEqual(
    new Set(saved.tables.devices.map((row) => new Date(row.signed_in_at))),
  );
  expect(await context.db.select().from(erasures)).toMatchObject([
    { userId: leaver.id, personId: leaver.personId, dueAt: after(saved.savedAt, 14 * DAY_MS) },
  ]);
});
