import { after, api, DAY_MS, MINUTE_MS, texts } from '@portal/contract';
import type { ApiClient } from '@portal/sandbox/api-client';
import type { Credentials } from '@portal/sandbox/national/types';
import { lastCode } from '@portal/sandbox/signed-in-client';
import { listen } from '@portal/sandbox/testing/live-client';
import { useWorld, type TestPatient } from '@portal/sandbox/testing/world';
import { describe, expect, test, vi } from 'vitest';
import { readAccount, signOutEverywhere, unlinkAccount } from '.';

const world = useWorld();

const claim = (client: ApiClient, { nationalId, birthDate }: Credentials) =>
  client.send(api.identify, { body: { nationalId, birthDate } });
const titlesOf = async (client: ApiClient) =>
  (await client.call(api.listNotifications)).items.map(({ title }) => title);
const storedUser = async ({ user }: TestPatient) => (await readAccount(world.db, user.id)).user;
const NEW_SIGN_IN = texts.en.accountNotices.newSignIn.title;

/** Lets days pass while these devices stay in use. */
async function use(days: number, ...clients: ApiClient[]) {
  for (let left = days; left > 0; left -= 29) {
    await world.advance(Math.min(left, 29) * DAY_MS);
    for (const client of clients) await client.call(api.getMe);
  }
}

describe('a code proves a number, not a person', () => {
  test('it leads Home for 30 days after an identification, or after a sign-in that did', async () => {
    const [returning, away] = [await world.patient(), await world.patient()];
    await world.advance(30 * DAY_MS - MINUTE_MS);
    expect((await world.signIn(returning.phone)).user.identified).toBe(true);
    await world.advance(2 * MINUTE_MS);
    expect((await world.signIn(away.phone)).user.identified).toBe(false);
    await world.advance(29 * DAY_MS);
    expect((await world.signIn(returning.phone)).user.identified).toBe(true);
  });

  test('a number’s new holder gets nothing of the account, also in an outage', async () => {
    const [owner, doctor] = [await world.patient({ withHistory: true }), await world.doctor()];
    await owner.call(api.updateMe, { body: { language: 'hy', pushToken: 'owners' } });
    await use(31, owner);
    const slotId = await world.slot({
      doctorId: doctor.doctorId,
      start: after(Date.now(), 2 * DAY_MS),
      price: 0,
    });
    const visit = await owner.call(api.bookVisit, { body: { slotId } });

    world.faults.ehealth = 'down';
    const stranger = await world.signIn(owner.phone);
    const socket = await listen(stranger);
    const blank = { identified: false, role: 'patient', personId: null, pushToken: null };
    expect(stranger.user).toMatchObject(blank);
    expect(await stranger.call(api.getMe)).toMatchObject({ ...blank, person: null });
    const grant = { granteeType: 'doctor', granteeId: doctor.doctorId, granted: true } as const;
    const answers = [
      await stranger.send(api.setConsent, { body: grant }),
      await stranger.send(api.cancelVisit, { params: visit }),
      await stranger.send(api.listNotifications),
      await stranger.send(api.listDevices),
      await stranger.send(api.signOutOthers),
      await stranger.send(api.requestDeletion),
    ];
    expect(answers.map(({ body }) => body.code)).toEqual(answers.map(() => 'not_identified'));
    expect((await claim(stranger, owner)).body.code).toBe('ehealth_unavailable');

    await owner.call(api.markAllRead);
    await stranger.call(api.updateMe, { body: { language: 'ru', pushToken: 'strangers' } });
    await stranger.call(api.signOut);
    await socket.closed;
    expect(socket.updates).toEqual([]);
    expect(await owner.call(api.getMe)).toMatchObject({ identified: true, pushToken: 'owners' });
    expect(await storedUser(owner)).toMatchObject({ language: 'hy' });
  });

  test('the owner identifies on the new device, and the others carry on as they were', async () => {
    const owner = await world.patient();
    await use(31, owner);
    const [second, third] = [await world.signIn(owner.phone), await world.signIn(owner.phone)];
    expect((await claim(second, owner)).status).toBe(200);

    const identified = async (client: ApiClient) => (await client.call(api.getMe)).identified;
    expect(await Promise.all([owner, second, third].map(identified))).toEqual([true, true, false]);
    expect((await world.signIn(owner.phone)).user.identified).toBe(true);
  });

  test('a device that gave no ID is signed out 30 days after the last proof, for good', async () => {
    const owner = await world.patient();
    const [byCode, withId] = [await world.signIn(owner.phone), await world.signIn(owner.phone)];
    await claim(withId, owner);
    await use(20, owner, byCode, withId);
    await (await world.signIn(owner.phone)).call(api.signOut);
    await use(29, owner, byCode, withId);
    await world.advance(DAY_MS - MINUTE_MS);
    expect((await byCode.call(api.getMe)).identified).toBe(true);

    // Its access token is only two minutes old.
    await world.advance(2 * MINUTE_MS);
    expect((await byCode.send(api.getMe)).status).toBe(401);
    expect((await withId.call(api.getMe)).identified).toBe(true);
    expect((await owner.call(api.listDevices)).items).toHaveLength(2);

    const back = await world.signIn(owner.phone);
    expect([back.user.identified, (await claim(back, owner)).status]).toEqual([false, 200]);
    expect((await byCode.send(api.getMe)).status).toBe(401);
  });

  test('an unidentified device does not keep the account from going dormant', async () => {
    const owner = await world.patient();
    await world.advance(170 * DAY_MS);
    const stranger = await world.signIn(owner.phone);
    await use(11, stranger);
    expect(await storedUser(owner)).toMatchObject({ personId: null });
  });

  test('an old device cannot reopen the 30 days by giving the ID again', async () => {
    const owner = await world.patient();
    await use(31, owner);
    expect((await claim(owner, owner)).status).toBe(200);
    expect((await world.signIn(owner.phone)).user.identified).toBe(false);
  });
});

describe('the list of devices', () => {
  test('it names each, and marks the caller’s', async () => {
    const owner = await world.patient();
    const { phone } = owner;
    for (const extra of [{ deviceKind: 'android' }, { cookie: true }] as const) {
      await world.anonymous.call(api.sendCode, { body: { phone } });
      const body = { phone, code: lastCode(world.sms, phone), ...extra };
      await world.anonymous.call(api.verifyCode, { body });
    }
    const first = await owner.call(api.listDevices, { query: { limit: 2 } });
    const rest = await owner.call(api.listDevices, { query: { cursor: first.next! } });
    expect([...first.items, ...rest.items]).toMatchObject([
      { kind: 'browser', current: false },
      { kind: 'android', current: false },
      { kind: 'unknown', current: true, identified: true },
    ]);
  });

  test('a new sign-in is announced at once, to the other devices only', async () => {
    const owner = await world.patient();
    const socket = await listen(owner);
    const newcomer = await world.signIn(owner.phone);
    await vi.waitUntil(() => socket.updates.some(({ kind }) => kind === 'notification'));
    await newcomer.call(api.markAllRead);

    expect([await titlesOf(owner), await titlesOf(newcomer)]).toEqual([[NEW_SIGN_IN], []]);
    expect(await owner.call(api.countUnread)).toEqual({ count: 1 });
  });

  test('a lost phone is signed out from another, and its next code opens nothing', async () => {
    const owner = await world.patient();
    const [lost, kept] = [await world.signIn(owner.phone), await world.signIn(owner.phone)];
    const socket = await listen(lost);
    const params = (await lost.call(api.listDevices)).items.find(({ current }) => current)!;

    await owner.call(api.signOutDevice, { params });
    await socket.closed;
    expect((await lost.send(api.getMe)).status).toBe(401);
    expect((await kept.call(api.getMe)).identified).toBe(true);
    expect((await owner.send(api.signOutDevice, { params })).status).toBe(404);
    expect((await world.signIn(owner.phone)).user.identified).toBe(false);
  });

  test.each(['patient', 'doctor'] as const)('a %s signs out all the others', async (role) => {
    const owner = await world[role]();
    const others = [await world.signIn(owner.phone), await world.signIn(owner.phone)];
    expect((await owner.call(api.signOutOthers)).items).toMatchObject([{ current: true }]);
    for (const other of others) expect((await other.send(api.getMe)).status).toBe(401);
  });
});

describe('the operator', () => {
  test('signs out every device, after which the owner identifies again', async () => {
    const owner = await world.patient();
    expect(await signOutEverywhere(world.demo.portal.context, owner.user.id)).toBe(1);
    expect((await owner.send(api.getMe)).status).toBe(401);
    const back = await world.signIn(owner.phone);
    expect([back.user.identified, (await claim(back, owner)).status]).toEqual([false, 200]);
  });

  test('unlinks an account, which frees its person for another phone', async () => {
    const holder = await world.patient({ phoneOnFile: false });
    const owner = await world.signIn('+37499550000');
    expect((await claim(owner, holder)).status).toBe(409);
    await unlinkAccount(world.demo.portal.context, holder.user.id);
    expect((await holder.send(api.getMe)).status).toBe(401);
    expect((await claim(owner, holder)).status).toBe(200);
  });
});
