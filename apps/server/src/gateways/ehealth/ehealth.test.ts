import { after, DAY_MS, HOUR_MS, MINUTE_MS } from '@portal/contract';
import { startStandIns, type StandIns } from '@portal/sandbox/stand-ins';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createEhealthGateway, type Changes, type EhealthGateway } from '.';
import { createLog } from '../../platform/log';

const log = createLog('silent');
let standIns: StandIns;
let national: StandIns['national'];
let gateway: EhealthGateway;

async function start(folder?: string) {
  standIns = await startStandIns(folder);
  national = standIns.national;
  gateway = createEhealthGateway(standIns.settings.ehealth, log);
}

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  await start();
});
afterEach(async () => {
  await standIns.close();
  vi.useRealTimers();
});

const pass = (ms: number) => vi.setSystemTime(Date.now() + ms);
const put = (resource: object) => national.put(resource as never);
const owner = (id: string) => ({ id, formerIds: [] });
const coded = (system: string, code: string) => ({ coding: [{ system, code }] });

async function drain<Item>(changes: AsyncIterable<Changes<Item>>, onPage = async () => {}) {
  const all = { items: [] as Item[], mark: '' };
  for await (const { items, mark } of changes) {
    Object.assign(all, { items: [...all.items, ...items], mark });
    await onPage();
  }
  return all;
}

/** A gateway whose searches all get this answer. */
async function answering(bundle: (origin: string) => object) {
  const server = createServer((_request, reply) =>
    reply.end(JSON.stringify({ resourceType: 'Bundle', ...bundle(baseUrl) })),
  );
  await new Promise<void>((ready) => server.listen(0, '127.0.0.1', ready));
  onTestFinished(() => void server.close());
  const baseUrl = `http://127.0.0.1:${Object(server.address()).port}`;
  return createEhealthGateway({ ...standIns.settings.ehealth, baseUrl }, log);
}

test.each([0, 1])('an update while paging hides no slot, with stamps %i ms apart', async (gap) => {
  const { doctorId } = await national.addDoctor();
  const ids: string[] = [];
  for (let n = 1000; n < 1450; n++) {
    ids.push(await national.addSlot({ id: `s${n}`, doctorId, start: after(new Date(), DAY_MS) }));
    pass(gap);
  }
  pass(MINUTE_MS);
  const { items } = await drain(gateway.changedSlots(null), () =>
    national.updateSlot('s1000', { price: 1 }),
  );
  expect(new Set(items.map(({ id }) => id))).toEqual(new Set(ids));
});

test('a later sync reads only what changed, and takes a malformed slot for unclear', async () => {
  const { doctorId } = await national.addDoctor();
  const id = await national.addSlot({ doctorId, start: new Date() });
  await national.addSlot({ doctorId, start: new Date() });
  pass(MINUTE_MS);
  const { mark } = await drain(gateway.changedSlots(null));
  await put({ resourceType: 'Slot', serviceCategory: 'odd', schedule: 7 });
  await national.addSlot({ doctorId, start: new Date(), price: 10.5 });
  await national.addSlot({ doctorId, start: new Date(), minutes: 8 * 24 * 60 });
  await national.updateSlot(id, { withdrawn: true });
  const { items } = await drain(gateway.changedSlots(mark));
  const statuses = items.map(({ status }) => status).sort();
  expect(statuses).toEqual(['unclear', 'unclear', 'unclear', 'withdrawn']);
  expect(items.find(({ status }) => status === 'withdrawn')?.id).toBe(id);
});

test('a token is renewed when it expires, and when it is refused early', async () => {
  const { personId } = await national.addPatient();
  await gateway.readPerson(personId);
  pass(2 * HOUR_MS);
  expect(await gateway.readPerson(personId)).toMatchObject({ id: personId });
  pass(2 * HOUR_MS);
  // The gateway alone still believes in its token.
  vi.spyOn(Date, 'now').mockReturnValueOnce(0);
  expect(await gateway.readPerson(personId)).toMatchObject({ id: personId });
});

test('a next link to another origin, or without end, is an outage', async () => {
  const next = (url: string) => ({ link: [{ relation: 'next', url }] });
  const astray = await answering(() => next(`${standIns.settings.ehealth.baseUrl}Patient`));
  await expect(astray.findPerson('1234567890')).rejects.toThrow('leads elsewhere');
  const endless = await answering(next);
  await expect(endless.findPerson('1234567890')).rejects.toThrow('does not end');
});

test("a server that ignores the search leaks nobody else's record", async () => {
  const { personId } = await national.addPatient({ withHistory: true });
  const types = [
    'Patient',
    'Condition',
    'AllergyIntolerance',
    'Encounter',
    'Observation',
    'Immunization',
    'DocumentReference',
  ];
  const everything = (await Promise.all(types.map((type) => national.search(type)))).flat();
  const careless = await answering(() => ({ entry: everything.map((resource) => ({ resource })) }));
  expect(await careless.readCovidTests(owner(personId))).toHaveLength(3);
  expect(await careless.findPerson('1234567890')).toBeNull();
  expect(await careless.readCovidTests(owner('other'))).toEqual([]);
  expect(await careless.readCertificate(owner('other'))).toMatchObject({
    doses: [],
    qrPayload: null,
  });
  expect(Object.values(await careless.readRecord(owner('other'))).flat()).toEqual([]);
});

test('an ID finds a merged record, but not one of two people, nor a list of IDs', async () => {
  const [old, survivor] = [await national.addPatient(), await national.addPatient()];
  expect(await gateway.findPerson(`0,${old.nationalId}`)).toBeNull();
  const [record] = await national.search(`Patient?_id=${old.personId}`);
  const other = { reference: `Patient/${survivor.personId}` };
  await put({ ...record, link: [{ type: 'replaced-by', other }] });
  expect(await gateway.findPerson(old.nationalId)).toMatchObject({ id: survivor.personId });
  expect(await gateway.readPerson(old.personId)).toMatchObject({ id: survivor.personId });
  await put({ ...record, id: 'twin' });
  expect(await gateway.findPerson(old.nationalId)).toBeNull();
});

test.each([
  { relationship: [coded('http://terminology.hl7.org/CodeSystem/v3-RoleCode', 'SPS')] },
  { period: { end: '2020' } },
  { period: { end: 'soon' } },
  { active: false },
])('a relative with %j acts for nobody', async (change) => {
  const guardian = await national.addPatient();
  await national.associate(guardian, (await national.addPatient()).personId, 'ward');
  expect(await gateway.readAssociations(guardian.nationalId)).toHaveLength(1);
  await put({ ...(await national.search('RelatedPerson'))[0], ...change });
  expect(await gateway.readAssociations(guardian.nationalId)).toEqual([]);
});

test('an unreadable result is never negative, and a malformed allergy fails its part', async () => {
  const subject = { reference: 'Patient/p' };
  const code = coded('http://loinc.org', '94500-6');
  const observation = { resourceType: 'Observation', subject, code, effectiveDateTime: '2021-03' };
  await put({ ...observation, status: 'final', valueString: 'see note' });
  await put({ ...observation, status: 'entered-in-error' });
  expect(await gateway.readCovidTests(owner('p'))).toMatchObject([
    { result: 'inconclusive', takenAt: '2021-03' },
  ]);
  await put({ resourceType: 'AllergyIntolerance', patient: subject, reaction: 'rash' });
  expect(await gateway.readRecord(owner('p'))).toMatchObject({ allergies: null, diagnoses: [] });
});

test('the demo survives a restart, stays stocked and invents nobody twice', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'national-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  await standIns.close();
  await start(folder);
  await national.keepDemoStocked();
  const people = national.demoPeople();
  const before = await national.addPatient({ phoneOnFile: false });
  await standIns.close();
  pass(30 * DAY_MS);
  await start(folder);
  await national.keepDemoStocked();

  expect(national.demoPeople()).toEqual(people);
  expect((await national.addPatient()).phone).not.toBe(before.phone);
  const farAhead = after(new Date(), 14 * DAY_MS - HOUR_MS).toISOString();
  expect(await national.search(`Slot?start=gt${farAhead}`)).not.toEqual([]);
  const unclaimed = people.patients.at(-1)!;
  expect(await gateway.findPerson(unclaimed.nationalId)).toMatchObject({ phones: [] });
  expect(national.demoPeople().patients.at(-1)?.nationalId).not.toBe(unclaimed.nationalId);
});
