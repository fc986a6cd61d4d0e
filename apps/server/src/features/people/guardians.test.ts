import { addToDay, after, api, dayOf, HOUR_MS, MINUTE_MS, startOfDay } from '@portal/contract';
import type { Relation } from '@portal/contract';
import type { ApiClient } from '@portal/sandbox/api-client';
import { signInAndIdentify } from '@portal/sandbox/signed-in-client';
import { listen } from '@portal/sandbox/testing/live-client';
import { storedNotices } from '@portal/sandbox/testing/stored-notices';
import { onPostgres, useWorld } from '@portal/sandbox/testing/world';
import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { notifyPerson } from '../inbox/notify';
import { currentAssociations } from './associations';

const world = useWorld();

const bornAgo = (years: number, plusDays = 0) =>
  addToDay(addToDay(dayOf(Date.now()), -years, 'year'), plusDays, 'day');

async function family(relation: Relation, birthDate = bornAgo(8)) {
  const parent = await world.national.addPatient();
  const dependant = await world.national.addPatient({ birthDate });
  await world.national.associate(parent, dependant.personId, relation);
  const guardian = Object.assign(await signInAndIdentify(world.origin, world.sms, parent), parent);
  return { guardian, dependant, personId: dependant.personId };
}

/** What a caller gets on asking for someone's visits, and for their consents. */
async function reach(client: ApiClient, personId: string) {
  const query = { personId };
  const visits = await client.send(api.listVisits, { query });
  const consents = await client.send(api.listConsents, { query });
  return [visits.body.code ?? 'ok', consents.body.code ?? 'ok'];
}
const ALL = ['ok', 'ok'];
const NOTHING = ['not_found', 'not_found'];

const associatesOf = async (client: ApiClient) =>
  (await client.call(api.getMe)).associations.map(({ relation, person }) => [relation, person.id]);
const noticeAbout = (personId: string) =>
  world.demo.portal.context.transact((tx) =>
    notifyPerson(tx, personId, {
      kind: 'consent',
      key: 'accountNotices.claimRefused',
      targetRoute: '/',
    }),
  );

test.each([
  ['child', ALL],
  ['ward', ALL],
  ['other', ['ok', 'records_closed']],
] as const)('a guardian of kind %s reaches %j', async (relation, expected) => {
  const { guardian, personId } = await family(relation);
  expect(await associatesOf(guardian)).toEqual([[relation, personId]]);
  expect(await reach(guardian, personId)).toEqual(expected);
});

test('an association goes one way and is never chained', async () => {
  const { guardian, dependant } = await family('ward', bornAgo(40));
  const { personId: grandchildId } = await world.national.addPatient({ birthDate: bornAgo(5) });
  await world.national.associate(dependant, grandchildId, 'child');
  const ward = await signInAndIdentify(world.origin, world.sms, dependant);
  expect(await reach(ward, grandchildId)).toEqual(ALL);
  expect(await reach(ward, guardian.personId)).toEqual(NOTHING);
  expect(await reach(guardian, grandchildId)).toEqual(NOTHING);
  expect(await reach(guardian, 'nobody')).toEqual(NOTHING);
});

test('refreshing a guardian does not disturb the account of an adult they act for', async () => {
  const { guardian, dependant } = await family('other', bornAgo(70));
  const adult = await signInAndIdentify(world.origin, world.sms, dependant);
  await world.advance(6 * MINUTE_MS);
  await guardian.call(api.getMe);
  expect((await adult.send(api.listConsents)).status).toBe(200);
});

test('a child’s association ends at midnight on the 18th birthday, with its notices', async () => {
  const birthDate = bornAgo(18, 2);
  const [child, ward] = [await family('child', birthDate), await family('ward', birthDate)];
  await noticeAbout(child.personId);
  const birthday = startOfDay(addToDay(birthDate, 18, 'year'));
  await world.advanceTo(after(birthday, -MINUTE_MS));
  expect(await reach(child.guardian, child.personId)).toEqual(ALL);
  expect(await storedNotices(world, child.guardian)).toHaveLength(1);
  const socket = await listen(child.guardian);
  await world.advanceTo(birthday);
  await socket.closed;
  expect(await reach(child.guardian, child.personId)).toEqual(NOTHING);
  expect(await storedNotices(world, child.guardian)).toEqual([]);
  expect(await reach(ward.guardian, ward.personId)).toEqual(ALL);
});

test('a child born on 29 February comes of age on 1 March', () => {
  const person = { id: 'leap', active: true, earliestBirthDate: '2096-02-29' } as never;
  const [association] = currentAssociations('parent', [
    { relation: 'child', personId: 'leap', person, endsAt: null },
  ]);
  expect(association!.endsAt).toEqual(startOfDay('2114-03-01'));
});

test('an ended association closes after 5 minutes, and the guardian’s devices hear', async () => {
  const { guardian, personId } = await family('child');
  await noticeAbout(personId);
  const socket = await listen(guardian);
  await world.national.endAssociation(guardian, personId);
  await world.advance(4 * MINUTE_MS);
  expect(await reach(guardian, personId)).toEqual(ALL);
  await world.advance(1.1 * MINUTE_MS);
  expect(await reach(guardian, personId)).toEqual(NOTHING);
  await socket.closed;
  // Relayed through PostgreSQL, the close can overtake it; the app refetches on reconnecting.
  if (!onPostgres) expect(socket.updates).toContainEqual({ kind: 'me', id: guardian.user.id });
  expect(await storedNotices(world, guardian)).toEqual([]);
});

test('a new association appears, and its live updates follow', async () => {
  const guardian = await world.patient();
  const { personId } = await world.national.addPatient({ birthDate: bornAgo(1) });
  const { doctorId } = await world.doctor();
  await world.national.associate(guardian, personId, 'child');
  await world.advance(6 * MINUTE_MS);
  const socket = await listen(guardian);
  const body = { personId, granteeType: 'doctor', granteeId: doctorId, granted: true } as const;
  await guardian.call(api.setConsent, { body });
  await expect.poll(() => socket.updates).toContainEqual({ kind: 'consent', id: personId });
});

test('an `other` guardian’s socket hears nothing of consents or of who looked', async () => {
  const { guardian, dependant, personId } = await family('other', bornAgo(70));
  const patient = await signInAndIdentify(world.origin, world.sms, dependant);
  const { doctorId } = await world.doctor();
  const [helpers, own] = [await listen(guardian), await listen(patient)];
  const body = { granteeType: 'doctor', granteeId: doctorId, granted: true } as const;
  await patient.call(api.setConsent, { body });
  await expect.poll(() => own.updates).toContainEqual({ kind: 'access-log', id: personId });
  await guardian.call(api.markAllRead);
  await expect.poll(() => helpers.updates.map(({ kind }) => kind)).toEqual(['notification']);
});

test('the inbox alone does not keep an ended association open', async () => {
  const { guardian, personId } = await family('child');
  await noticeAbout(personId);
  expect((await guardian.call(api.listNotifications)).items).toHaveLength(1);
  await world.national.endAssociation(guardian, personId);
  await world.advance(6 * MINUTE_MS);
  expect((await guardian.call(api.listNotifications)).items).toEqual([]);
});

test('a slow national system is waited for before a number’s new holder is let in', async () => {
  const former = await world.patient();
  await world.national.setPhone(former.personId, '+37499338888');
  await world.advance(6 * MINUTE_MS);
  const { ehealth } = world.demo.portal.context;
  const { readPerson } = ehealth;
  const asked = vi.spyOn(ehealth, 'readPerson');
  asked.mockImplementation((id) => setTimeout(2000).then(() => readPerson(id)));
  onTestFinished(() => asked.mockRestore());
  expect((await world.signIn(former.phone)).user.identified).toBe(false);
});

test('a socket whose device signed out while it was being admitted is closed', async () => {
  const patient = await world.patient();
  await world.advance(6 * MINUTE_MS);
  const { ehealth } = world.demo.portal.context;
  const { readPerson } = ehealth;
  const asked = vi.spyOn(ehealth, 'readPerson');
  asked.mockImplementationOnce((id) =>
    patient.call(api.signOut, { body: {} }).then(() => readPerson(id)),
  );
  onTestFinished(() => asked.mockRestore());
  expect(await (await listen(patient)).closed).toBe('io server disconnect');
});

test('in an outage the copy serves, but for acting as a guardian only for 24 hours', async () => {
  const { guardian, personId } = await family('child');
  await noticeAbout(personId);
  world.faults.ehealth = 'down';
  await world.advance(23 * HOUR_MS);
  expect(await reach(guardian, personId)).toEqual(ALL);
  await world.advance(HOUR_MS + MINUTE_MS);
  expect(await reach(guardian, personId)).toEqual(['ehealth_unavailable', 'ehealth_unavailable']);
  const me = await guardian.call(api.getMe);
  expect(me).toMatchObject({ associations: [], associationsUnavailable: true });
  expect((await guardian.call(api.listNotifications)).items).toEqual([]);
  expect(await reach(guardian, guardian.personId)).toEqual(ALL);
  world.faults.ehealth = null;
  expect(await reach(guardian, personId)).toEqual(ALL);
});

test('a national system that hangs holds up no call that the copy can serve', async () => {
  const { guardian, personId } = await family('child');
  await world.national.endAssociation(guardian, personId);
  await world.advance(6 * MINUTE_MS);
  const { ehealth } = world.demo.portal.context;
  const { readPerson } = ehealth;
  let answer = () => {};
  const held = new Promise<void>((resolve) => (answer = resolve));
  const asked = vi.spyOn(ehealth, 'readPerson');
  asked.mockImplementation((id) => held.then(() => readPerson(id)));
  onTestFinished(() => asked.mockRestore());

  expect(await associatesOf(guardian)).toEqual([['child', personId]]);
  expect(await reach(guardian, personId)).toEqual(ALL);
  expect(asked).toHaveBeenCalledTimes(1);
  answer();
  await expect.poll(() => reach(guardian, personId), { timeout: 10_000 }).toEqual(NOTHING);
});

test.runIf(onPostgres)('two people who act for each other refresh at once', async () => {
  const pair = [await world.patient(), await world.patient()] as const;
  await world.national.associate(pair[0], pair[1].personId, 'other');
  await world.national.associate(pair[1], pair[0].personId, 'other');
  const linesBefore = world.logLines.length;
  for (let round = 0; round < 5; round++) {
    await world.advance(6 * MINUTE_MS);
    expect(await Promise.all(pair.map(associatesOf))).toEqual([
      [['other', pair[1].personId]],
      [['other', pair[0].personId]],
    ]);
  }
  expect(world.logLines.slice(linesBefore).join()).not.toContain('failed');
});
