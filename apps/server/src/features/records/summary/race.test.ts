import { ALL_PARTS, api } from '@portal/contract';
import { choose, patientWithVisit, readRecord } from '@portal/sandbox/testing/consenting';
import { setPrivate, share } from '@portal/sandbox/testing/sharing';
import { onPostgres, useWorld } from '@portal/sandbox/testing/world';
import { eq, sql } from 'drizzle-orm';
import { setTimeout } from 'node:timers/promises';
import { afterEach, expect, test, vi } from 'vitest';
import { accessLog } from '../../../db/tables';
import { changeConsent } from '../../consent/change-consent';
import { lockPerson } from '../../people/lock';

const world = useWorld();
afterEach(() => vi.restoreAllMocks());

const spyOnFetch = () => vi.spyOn(world.demo.portal.context.ehealth, 'readRecord');

test('a read that waits on a slow national system is refused by a revocation meanwhile', async () => {
  const { patient, doctor, visit } = await patientWithVisit(world);
  const fetching = vi.spyOn(world.demo.portal.context.ehealth, 'resolveOwner');
  world.faults.ehealth = 'slow';
  const reads = Array.from({ length: 5 }, () => readRecord(doctor, visit));
  await expect.poll(() => fetching).toHaveBeenCalledTimes(reads.length);
  await choose(patient, doctor, { granted: false });

  expect((await Promise.all(reads)).map(({ status }) => status)).toEqual(reads.map(() => 403));
  const { items } = await patient.call(api.listAccessLog);
  expect(items).toMatchObject([{ kind: 'refused', count: 5 }, { kind: 'revoked' }]);
});

test.runIf(onPostgres)('a read waits for a revocation that has not yet committed', async () => {
  const { patient, doctor, visit } = await patientWithVisit(world);
  const { personId } = patient;
  const waitingForLock = async () => {
    const { rowCount } = await world.db.execute(sql`select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`);
    return rowCount;
  };

  const { read } = await world.demo.portal.context.transact(async (tx) => {
    await lockPerson(tx, personId);
    const key = { personId, granteeType: 'doctor', granteeId: doctor.doctorId } as const;
    await changeConsent(tx, { personId } as never, key, { granted: false });
    const read = readRecord(doctor, visit);
    await expect.poll(waitingForLock, { timeout: 20_000 }).toBe(1);
    return { read };
  });
  expect((await read).status).toBe(403);
});

test.runIf(onPostgres)('of many racing reads, none is served after the revocation', async () => {
  const { patient, doctor, visit } = await patientWithVisit(world);
  const summary = await world.demo.portal.context.ehealth.readRecord({
    id: patient.personId,
    formerIds: [],
  });
  let fetches = 0;
  spyOnFetch().mockImplementation(() => setTimeout((fetches++ * 7) % 40, summary));
  let served = 0;

  for (let round = 0; round < 8; round++) {
    await choose(patient, doctor, { granted: true });
    const servedBefore = served;
    const readers = Array.from({ length: 12 }, async () => {
      while ((await readRecord(doctor, visit)).status === 200) served += 1;
    });
    await expect.poll(() => served, { timeout: 20_000 }).toBeGreaterThan(servedBefore + 12);
    await choose(patient, doctor, { granted: false });
    await Promise.all(readers);
  }

  // Ids are drawn while the person's row is locked, so they give the order of the decisions.
  const rows = await world.db
    .select()
    .from(accessLog)
    .where(eq(accessLog.personId, patient.personId))
    .orderBy(accessLog.id);
  const story = rows.map(({ kind }) => `${kind} `).join('');
  expect(story).toMatch(/^(granted (read )+revoked (refused ){12}){8}$/);
  expect(rows.filter(({ kind }) => kind === 'read')).toHaveLength(served);
});

const HIDDEN = 'Essential hypertension';
type Scene = Awaited<ReturnType<typeof patientWithVisit>>;
const narrowings = {
  sharing: ({ patient, visit }: Scene) => share(patient, visit, { parts: ['allergies'] }),
  'a grant’s parts': ({ patient, doctor }: Scene) =>
    choose(patient, doctor, { granted: true, parts: ['allergies'] }),
  'a private entry': ({ patient }: Scene) => setPrivate(patient, HIDDEN),
};

test.runIf(onPostgres).each(Object.keys(narrowings))(
  'of many racing reads, none decided after narrowing by %s is served wider',
  async (name) => {
    const scene = await patientWithVisit(world);
    const { patient, doctor, visit } = scene;
    let wide = 0;
    for (let round = 0; round < 3; round++) {
      await choose(patient, doctor, { granted: true, parts: ALL_PARTS });
      await setPrivate(patient, HIDDEN, false);
      const wideBefore = wide;
      const readers = Array.from({ length: 8 }, async () => {
        while (JSON.stringify((await readRecord(doctor, visit)).body).includes(HIDDEN)) wide += 1;
      });
      await expect.poll(() => wide, { timeout: 20_000 }).toBeGreaterThan(wideBefore + 8);
      await narrowings[name](scene);
      await Promise.all(readers);

      // Each reader stops at its first narrow reply, so a wide one after the change would be a ninth row.
      const rows = await world.db
        .select()
        .from(accessLog)
        .where(eq(accessLog.personId, patient.personId))
        .orderBy(accessLog.id);
      expect(rows.length - 1 - rows.findLastIndex(({ kind }) => kind !== 'read')).toBe(8);
    }
  },
);

test.runIf(onPostgres)('of grants that saw the same version, one succeeds', async () => {
  const { patient, doctor } = await patientWithVisit(world);
  const answers = await Promise.all(
    Array.from({ length: 10 }, () => choose(patient, doctor, { granted: true, version: 0 })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(409)]);
});
