import { addToDay, api, DAY_MS, dayOf, MINUTE_MS } from '@portal/contract';
import { ApiClient } from '@portal/sandbox/api-client';
import type { Credentials } from '@portal/sandbox/national/types';
import { listen } from '@portal/sandbox/testing/live-client';
import { storedNotices } from '@portal/sandbox/testing/stored-notices';
import { onPostgres, useWorld } from '@portal/sandbox/testing/world';
import { describe, expect, onTestFinished, test } from 'vitest';

const world = useWorld();

let serial = 0;
const newPhone = () => `+3749922${String(serial++).padStart(4, '0')}`;
const claim = (client: ApiClient, { nationalId, birthDate }: Omit<Credentials, 'phone'>) =>
  client.send(api.identify, { body: { nationalId, birthDate } });
const fail = (client: ApiClient, { nationalId }: { nationalId: string }) =>
  claim(client, { nationalId, birthDate: '1911-11-11' });

async function unidentified(details?: Parameters<typeof world.national.addPatient>[0]) {
  const person = await world.national.addPatient(details);
  return Object.assign(await world.signIn(person.phone), person);
}

/** A holder whose record lists no phone, with the notice that a refused second claim leaves. */
async function holderWithNotice() {
  const holder = await world.patient({ phoneOnFile: false });
  const answer = await claim(await world.signIn(newPhone()), holder);
  return { holder, answer };
}

describe('matching', () => {
  test('details typed as people type them identify, and open the API', async () => {
    const user = await unidentified({ birthDate: '1948-02-29' });
    expect((await user.send(api.listConsents)).body.code).toBe('not_identified');
    expect(await user.call(api.getMe)).toMatchObject({ person: null, associations: [] });
    const nationalId = user.nationalId.replace(/(....)/g, '$1 ');
    const { body } = await claim(user, { nationalId, birthDate: '29.2.1948' });
    expect(body).toMatchObject({ id: user.personId, birthDate: '1948-02-29' });
    expect(body).not.toHaveProperty('phones');
    expect(await user.call(api.getMe)).toMatchObject({ identified: true, person: body });
    expect((await user.send(api.listConsents)).status).toBe(200);
    expect((await claim(user, user)).body).toEqual(body);
  });

  test('a wrong date, an unknown ID and a phone not on file get one reply', async () => {
    const user = await unidentified();
    const answers = [
      await fail(user, user),
      await claim(user, { nationalId: '0000000001', birthDate: user.birthDate }),
      await claim(await world.signIn(newPhone()), user),
    ];
    const body = {
      code: 'identity_mismatch',
      message: 'Details do not match the national record.',
    };
    for (const answer of answers) expect([answer.status, answer.body]).toEqual([422, body]);
  });

  test('a record without a phone matches only where the operator allows it', async () => {
    const { settings } = world.demo.portal.context;
    onTestFinished(() => void (settings.identifyWithoutPhone = true));
    const user = await unidentified({ phoneOnFile: false });
    settings.identifyWithoutPhone = false;
    expect((await claim(user, user)).status).toBe(422);
    settings.identifyWithoutPhone = true;
    expect((await claim(user, user)).status).toBe(200);
  });

  test('someone can hold an account from their 18th birthday', async () => {
    const birthDate = addToDay(dayOf(Date.now()), -18, 'year');
    const adult = await unidentified({ birthDate });
    const minor = await unidentified({ birthDate: addToDay(birthDate, 2, 'day') });
    expect((await claim(adult, adult)).status).toBe(200);
    expect((await claim(minor, minor)).body.code).toBe('under_age');
    expect((await claim(await world.signIn(newPhone()), minor)).body.code).toBe(
      'identity_mismatch',
    );
  });
});

describe('the lock', () => {
  test('the fifth failure locks for 30 minutes, through sign-out and further attempts', async () => {
    const user = await unidentified();
    for (let turn = 0; turn < 4; turn++) expect((await fail(user, user)).status).toBe(422);
    const fifth = await fail(user, user);
    expect([fifth.status, fifth.body.mismatch]).toEqual([429, true]);
    const { lockedUntil, message } = fifth.body;
    expect(message).toMatch(/locked until \d\d:\d\d \(Yerevan time\)/);
    expect((Date.parse(lockedUntil!) - Date.now()) / MINUTE_MS).toBeCloseTo(30, 0);

    await user.call(api.signOut);
    await world.advance(29 * MINUTE_MS);
    const again = await world.signIn(user.phone);
    for (const { status, body } of [await claim(again, user), await fail(again, user)]) {
      expect([status, body.lockedUntil, body.mismatch]).toEqual([429, lockedUntil, undefined]);
    }
    await world.advanceTo(new Date(lockedUntil!));
    for (let turn = 0; turn < 4; turn++) expect((await fail(again, user)).status).toBe(422);
    expect((await claim(again, user)).status).toBe(200);
  });

  test('malformed input and an outage do not count', async () => {
    const user = await unidentified();
    for (let turn = 0; turn < 4; turn++) await fail(user, user);
    expect((await fail(user, { nationalId: '123456789' })).body.message).toContain('10 digits');
    const today = await claim(user, { ...user, birthDate: dayOf(Date.now()) });
    expect([today.status, today.body.message]).toEqual([400, expect.stringContaining('past')]);
    world.faults.ehealth = 'down';
    expect((await fail(user, user)).body.code).toBe('ehealth_unavailable');
    world.faults.ehealth = null;
    expect((await claim(user, user)).status).toBe(200);
  });

  test('identifying as oneself again buys no more guesses', async () => {
    const user = await world.patient();
    for (let turn = 0; turn < 4; turn++) await fail(user, { nationalId: '0000000002' });
    await claim(user, user);
    expect((await fail(user, { nationalId: '0000000002' })).status).toBe(429);
  });

  test.each(['real', 'unknown'])('ten failures from any accounts lock a %s ID', async (kind) => {
    const owner = await unidentified();
    const target = kind === 'real' ? owner : { ...owner, nationalId: '0000000003' };
    const failAsNew = async () => (await fail(await world.signIn(newPhone()), target)).status;
    await failAsNew();
    await world.advance(30 * MINUTE_MS);
    const statuses = [];
    for (let turn = 0; turn < 10; turn++) statuses.push(await failAsNew());
    expect(statuses).toEqual([...Array(9).fill(422), 429]);
    expect((await claim(owner, target)).body.code).toBe('identification_locked');
    await world.advance(30 * MINUTE_MS);
    expect((await claim(owner, owner)).status).toBe(200);
  });

  test.runIf(onPostgres)('of 25 parallel guesses, five are judged', async () => {
    const user = await unidentified();
    const answers = await Promise.all(Array.from({ length: 25 }, () => fail(user, user)));
    expect(answers.filter(({ status }) => status === 422)).toHaveLength(4);
    expect(answers.filter(({ body }) => body.mismatch)).toHaveLength(1);
    expect(answers.filter(({ status }) => status === 429)).toHaveLength(21);
  });
});

describe('one account for a person', () => {
  test('a second claim without a phone on record is refused, and the holder is told', async () => {
    const { holder, answer } = await holderWithNotice();
    expect([answer.status, answer.body.code]).toEqual([409, 'already_linked']);
    await claim(await world.signIn(newPhone()), holder);
    expect(await storedNotices(world, holder)).toMatchObject([
      { key: 'accountNotices.claimRefused' },
    ]);
  });

  test('a phone on record takes the person over, and the older account is signed out', async () => {
    const older = await world.patient();
    const socket = await listen(older);
    const newer = await world.signIn(newPhone());
    await world.national.setPhone(older.personId, newer.user.phone);
    expect((await claim(newer, older)).status).toBe(200);
    await socket.closed;
    expect((await older.send(api.getMe)).status).toBe(401);
    expect((await world.signIn(older.phone)).user.identified).toBe(false);
  });

  test.runIf(onPostgres)('of eight parallel claims, one links', async () => {
    const person = await world.national.addPatient({ phoneOnFile: false });
    const clients = await Promise.all(Array.from({ length: 8 }, () => world.signIn(newPhone())));
    const answers = await Promise.all(clients.map((client) => claim(client, person)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(7).fill(409)]);
  });
});

describe('reissued numbers', () => {
  test.each([
    ['another phone', '+37499339999'],
    ['no phone', null],
  ])('when the record comes to list %s, the next refresh unlinks', async (_, phone) => {
    const user = await world.patient();
    await world.national.setPhone(user.personId, phone);
    await world.advance(6 * MINUTE_MS);
    const { refreshToken } = user;
    const renewed = await user.call(api.refresh, { body: { refreshToken } });
    expect(renewed.user).toMatchObject({ identified: false, personId: null });
    expect((await user.send(api.listConsents)).body.code).toBe('not_identified');
  });

  test('a number’s new holder sees nothing of the old, whose device ends', async () => {
    const old = await world.patient();
    await world.national.setPhone(old.personId, newPhone());
    const next = await world.national.addPatient();
    await world.national.setPhone(next.personId, old.phone);
    await world.advance(6 * MINUTE_MS);
    const device = await world.signIn(old.phone);
    expect(await device.call(api.getMe)).toMatchObject({ identified: false, person: null });
    expect((await claim(device, next)).status).toBe(200);
    expect((await old.send(api.getMe)).status).toBe(401);
  });

  test('identifying as another person erases the inbox and ends other devices', async () => {
    const { holder } = await holderWithNotice();
    const otherDevice = await world.signIn(holder.phone);
    await claim(holder, await world.national.addPatient({ phoneOnFile: false }));
    expect(await storedNotices(world, holder)).toEqual([]);
    expect((await otherDevice.send(api.getMe)).status).toBe(401);
  });

  test('a code from over 30 days ago no longer vouches for the number', async () => {
    const user = await unidentified();
    for (const days of [20, 11]) {
      await world.advance(days * DAY_MS);
      await user.call(api.getMe);
    }
    expect((await claim(user, user)).status).toBe(401);
    expect((await claim(await world.signIn(user.phone), user)).status).toBe(200);
  });

  test('an account unused for 180 days must identify again, with an empty inbox', async () => {
    const [used, { holder: unused }] = [await world.patient(), await holderWithNotice()];
    await world.advance(179 * DAY_MS);
    const device = await world.signIn(used.phone);
    await claim(device, used);
    await world.advance(DAY_MS);
    expect((await device.call(api.getMe)).identified).toBe(true);
    const back = await world.signIn(unused.phone);
    expect(back.user.identified).toBe(false);
    await claim(back, unused);
    expect(await storedNotices(world, back)).toEqual([]);
  });
});

describe('doctors', () => {
  test('the role follows the work phone, and one person can hold both accounts', async () => {
    const { doctorId, ...work } = await world.national.addDoctor();
    const patient = await world.national.addPatient({ birthDate: work.birthDate });
    const [record] = await world.national.search(`Patient?_id=${patient.personId}`);
    const system = world.demo.portal.context.settings.ehealth.nationalIdSystem;
    await world.national.put({
      ...record,
      identifier: [{ system, value: work.nationalId }],
    } as never);

    const [atWork, atHome] = [await world.signIn(work.phone), await world.signIn(patient.phone)];
    expect((await fail(atWork, work)).status).toBe(422);
    await claim(atWork, work);
    await claim(atHome, work);
    expect(await atWork.call(api.getMe)).toMatchObject({
      role: 'doctor',
      identified: true,
      personId: null,
      doctor: { id: doctorId },
    });
    expect(await atHome.call(api.getMe)).toMatchObject({
      role: 'patient',
      personId: patient.personId,
      doctor: null,
    });
    expect((await claim(await world.signIn(newPhone()), work)).status).toBe(422);
  });

  test('a practitioner made inactive loses access at the next sync', async () => {
    const doctor = await world.doctor();
    const socket = await listen(doctor);
    await world.national.updateDoctor(doctor.doctorId, { active: false });
    await world.sync();
    await socket.closed;
    const sameToken = new ApiClient(world.origin, doctor.accessToken);
    expect(await sameToken.call(api.getMe)).toMatchObject({ role: 'patient', identified: false });
    expect((await claim(doctor, doctor)).status).toBe(422);
  });
});
