import { api, MINUTE_MS } from '@portal/contract';
import { demoSigner } from '@portal/sandbox/national/certificate';
import { useWorld, type TestPatient } from '@portal/sandbox/testing/world';
import base45 from 'base45';
import { decode, encode } from 'cborg';
import { eq } from 'drizzle-orm';
import { verify } from 'node:crypto';
import { inflateSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { notifications } from '../../../db/tables';

const world = useWorld();

async function resultNotices(patient: TestPatient) {
  await world.sync();
  return world.db.select().from(notifications).where(eq(notifications.userId, patient.user.id));
}

test('tests come newest first, page by page, with an inconclusive one as such', async () => {
  const patient = await world.patient({ withHistory: true });
  const first = await patient.call(api.listCovidTests, { query: { limit: 2 } });
  await world.national.addCovidTest(patient.personId);
  const second = await patient.call(api.listCovidTests, { query: { cursor: first.next! } });
  const results = [...first.items, ...second.items].map(({ result }) => result);
  expect(results).toEqual(['negative', 'inconclusive', 'positive']);
  expect(second.next).toBeNull();
});

test("the demo's certificate is a signed EU DCC that says it is a demo", async () => {
  const patient = await world.patient({ withHistory: true });
  const { qrPayload, certId, doses, demo } = await patient.call(api.getCertificate);
  expect([doses.length, demo]).toEqual([2, true]);
  const message = inflateSync(base45.decode(qrPayload!.slice('HC1:'.length))).subarray(1);
  const [header, , claims, signature] = decode(message);
  const signed = encode(['Signature1', header, new Uint8Array(), claims]);
  const key = { key: demoSigner.publicKey, dsaEncoding: 'ieee-p1363' as const };
  expect(verify('sha256', signed, key, signature)).toBe(true);
  const [dose] = decode(claims, { useMaps: true }).get(-260).get(1).get('v');
  expect([dose.get('ci'), dose.get('is')]).toEqual([certId, expect.stringContaining('DEMO')]);
});

test('a parent reads records, one who only books is refused, and a stranger finds nobody', async () => {
  const guardian = await world.national.addPatient();
  const expected = new Map<string, number>();
  for (const [relation, status] of [
    ['child', 200],
    ['other', 403],
    [null, 404],
  ] as const) {
    const { personId } = await world.national.addPatient({ birthDate: '2020-01-01' });
    if (relation) await world.national.associate(guardian, personId, relation);
    expected.set(personId, status);
  }
  const client = await world.signIn(guardian.phone);
  await client.call(api.identify, { body: guardian });
  for (const [personId, status] of expected) {
    expect((await client.send(api.listCovidTests, { query: { personId } })).status).toBe(status);
    expect((await client.send(api.getCertificate, { query: { personId } })).status).toBe(status);
  }
});

test('an outage is an error, never an empty list', async () => {
  const patient = await world.patient();
  world.faults.ehealth = 'down';
  expect((await patient.send(api.listCovidTests)).body.code).toBe('ehealth_unavailable');
});

test('a result is announced once and unnamed; an old or pending one is not', async () => {
  const patient = await world.patient({ withHistory: true });
  const id = await world.national.addCovidTest(patient.personId, { result: 'pending' });
  expect(await resultNotices(patient)).toEqual([]);

  for (let write = 0; write < 2; write++) {
    await world.national.addCovidTest(patient.personId, { id, result: 'positive' });
    await world.advance(MINUTE_MS);
  }
  const notices = await resultNotices(patient);
  expect(notices).toMatchObject([
    { targetRoute: '/records', kind: 'result', key: 'resultNotices.ready' },
  ]);
  expect(JSON.stringify(notices)).not.toMatch(/positive/i);
});

test('every change of a finished result gives a notice, whatever its status and age', async () => {
  const patient = await world.patient();
  const id = await world.national.addCovidTest(patient.personId, { takenAt: '2021-03-01' });
  const [negative] = await world.national.search(`Observation?_id=${id}`);
  const positive = { coding: [{ system: 'http://snomed.info/sct', code: '260373001' }] };
  const changes = [
    [{ status: 'amended', valueCodeableConcept: positive }, 1],
    [{ status: 'amended', valueCodeableConcept: positive, note: [{ text: 'Checked' }] }, 0],
    [{ status: 'final' }, 1],
    [{ status: 'final', valueCodeableConcept: positive }, 1],
    [{ status: 'entered-in-error' }, 1],
  ] as const;
  let count = (await resultNotices(patient)).length;
  for (const [change, added] of changes) {
    await world.national.put({ ...negative, ...change } as never);
    expect(await resultNotices(patient)).toHaveLength((count += added));
  }
});

test('a change to an old result that the feed never saw is found in its history', async () => {
  const patient = await world.patient();
  const takenAt = '2021-03-01T10:00:00.000Z';
  const [same, turned] = [
    await world.national.addCovidTest(patient.personId, { takenAt }),
    await world.national.addCovidTest(patient.personId, { takenAt }),
  ];
  await world.national.addCovidTest(patient.personId, { id: same, takenAt });
  await world.national.addCovidTest(patient.personId, { id: turned, takenAt, result: 'positive' });
  expect(await resultNotices(patient)).toMatchObject([{ key: 'resultNotices.corrected' }]);
});

test('one 429 is a pause, which calls made meanwhile do not prolong', async () => {
  const patient = await world.patient();
  world.faults.ehealth = 'throttle';
  expect((await patient.send(api.listCovidTests)).status).toBe(503);
  world.faults.ehealth = null;
  await world.advance(15_000);
  expect((await patient.send(api.listCovidTests)).status).toBe(503);
  await world.advance(11_000);
  expect((await patient.send(api.listCovidTests)).status).toBe(200);
});
