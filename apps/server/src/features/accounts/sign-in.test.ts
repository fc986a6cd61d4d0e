import { api, DAY_MS, Language, MINUTE_MS, SECOND_MS } from '@portal/contract';
import { ApiClient } from '@portal/sandbox/api-client';
import { lastCode } from '@portal/sandbox/signed-in-client';
import { everyRow } from '@portal/sandbox/testing/every-row';
import { listen } from '@portal/sandbox/testing/live-client';
import { onPostgres, useWorld } from '@portal/sandbox/testing/world';
import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';
import { accessTokens, devices, refreshTokens, signInCodes } from '../../db/tables';
import type { Settings } from '../../platform/config/settings';

const world = useWorld();

let serial = 0;
const newPhone = () => `+3749911${String(serial++).padStart(4, '0')}`;
const ask = (phone: string, headers?: Record<string, string>) =>
  world.anonymous.send(api.sendCode, { body: { phone }, headers });
const verify = (phone: string, code = lastCode(world.sms, phone)) =>
  world.anonymous.send(api.verifyCode, { body: { phone, code } });
const wrongCode = (phone: string) =>
  (lastCode(world.sms, phone) === '000000' ? '1' : '0').repeat(6);
const refresh = (refreshToken?: string) =>
  world.anonymous.send(api.refresh, { body: { refreshToken } });
const statusWith = async (accessToken?: string) =>
  (await new ApiClient(world.origin, accessToken).send(api.getMe)).status;
const times = <Result>(count: number, act: () => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, act));

function withSettings(changes: Partial<Settings>) {
  const { settings } = world.demo.portal.context;
  const before = { ...settings };
  Object.assign(settings, changes);
  onTestFinished(() => void Object.assign(settings, before));
}

describe('codes', () => {
  test('a code signs in once, however the number and the code are typed', async () => {
    await ask('(091) 12-34-56');
    const code = lastCode(world.sms, '+37491123456');
    const { body } = await verify('0037491123456', ` ${code.slice(0, 3)} ${code.slice(3)}`);
    expect(body.user).toMatchObject({ phone: '+37491123456', role: 'patient', identified: false });
    expect(await statusWith(body.accessToken)).toBe(200);
    expect((await verify('+37491123456', code)).body.code).toBe('code_expired');
  });

  test('a code with leading zeros works', async () => {
    let phone = newPhone();
    await ask(phone);
    while (!lastCode(world.sms, phone).startsWith('0')) await ask((phone = newPhone()));
    expect((await verify(phone)).status).toBe(200);
  });

  test.each(Language.options)('the message in %s arrives whole, in one part', async (language) => {
    const phone = newPhone();
    await ask(phone, { 'accept-language': language });
    const { text } = world.sms.inbox(phone)[0]!;
    expect(text.length).toBeLessThanOrEqual(70);
    expect(text).toMatch({ en: /code/, hy: /կոդ/, ru: /код/ }[language]);
  });

  test('a code lasts 5 minutes', async () => {
    const [early, late] = [newPhone(), newPhone()];
    await Promise.all([ask(early), ask(late)]);
    await world.advance(4.5 * MINUTE_MS);
    expect((await verify(early)).status).toBe(200);
    await world.advance(30 * SECOND_MS);
    expect((await verify(late)).body.code).toBe('code_expired');
  });

  test.each([
    [4, 200],
    [5, 422],
  ])('after %i wrong guesses the right code gets %i', async (guesses, status) => {
    const phone = newPhone();
    await ask(phone);
    await times(guesses, () => verify(phone, wrongCode(phone)));
    expect((await verify(phone)).status).toBe(status);
  });

  test('a new code replaces the last, and no code opens another number', async () => {
    const [phone, other] = [newPhone(), newPhone()];
    await ask(phone);
    const first = lastCode(world.sms, phone);
    expect((await verify(other, first)).status).toBe(422);
    await world.advance(31 * SECOND_MS);
    await ask(phone);
    expect((await verify(phone, first)).body.code).toBe('code_wrong');
    expect((await verify(phone)).status).toBe(200);
  });

  test('unused codes are limited to one in 30 seconds and five an hour', async () => {
    const phone = newPhone();
    expect((await ask(phone)).body).toEqual({ resendInSeconds: 30 });
    expect((await ask(phone)).body).toMatchObject({
      code: 'code_too_soon',
      retryAt: expect.any(String),
    });
    const statuses = [];
    for (let more = 0; more < 5; more++) {
      await world.advance(31 * SECOND_MS);
      statuses.push((await ask(phone)).status);
    }
    expect(statuses).toEqual([200, 200, 200, 200, 429]);
    await world.advanceTo(new Date((await ask(phone)).body.retryAt!));
    expect((await ask(phone)).status).toBe(200);
  });

  test('used codes do not count, and a known number gets the reply of an unknown one', async () => {
    const phone = newPhone();
    for (let turn = 0; turn < 7; turn++) await world.signIn(phone);
    expect((await ask(phone)).body).toEqual((await ask(newPhone())).body);
  });

  test('an SMS outage is told, and does not count against the number', async () => {
    const phone = newPhone();
    world.faults.sms = 'down';
    expect((await ask(phone)).body.code).toBe('sms_unavailable');
    world.faults.sms = null;
    expect((await ask(phone)).status).toBe(200);
  });

  test.runIf(onPostgres)('parallel calls get one code, five guesses and one sign-in', async () => {
    const [guessed, used] = [newPhone(), newPhone()];
    await times(20, () => ask(guessed));
    expect(world.sms.inbox(guessed)).toHaveLength(1);
    const guesses = await times(30, () => verify(guessed, wrongCode(guessed)));
    expect(guesses.filter(({ body }) => body.code === 'code_wrong')).toHaveLength(5);
    await ask(used);
    const uses = await times(5, () => verify(used));
    expect(uses.map(({ status }) => status).sort()).toEqual([200, 422, 422, 422, 422]);
  });
});

describe('tokens', () => {
  test('no code or token is stored, and neither token stands in for the other', async () => {
    const { accessToken, refreshToken } = await world.signIn(newPhone());
    const successor = (await refresh(refreshToken)).body.refreshToken;
    const phone = newPhone();
    await ask(phone);
    const stored = await everyRow(world);
    for (const secret of [
      accessToken,
      refreshToken,
      successor,
      `"${lastCode(world.sms, phone)}"`,
    ]) {
      expect(stored).not.toContain(secret);
    }
    expect(await statusWith(refreshToken)).toBe(401);
    expect((await refresh(accessToken)).status).toBe(401);
  });

  test('an access token lasts 15 minutes, and a refresh token 30 days', async () => {
    const [kept, left] = [await world.signIn(newPhone()), await world.signIn(newPhone())];
    await world.advance(14.5 * MINUTE_MS);
    expect(await statusWith(kept.accessToken)).toBe(200);
    await world.advance(30 * SECOND_MS);
    expect(await statusWith(kept.accessToken)).toBe(401);
    await world.advance(29 * DAY_MS);
    const renewed = await refresh(kept.refreshToken);
    await world.advance(DAY_MS);
    expect((await refresh(left.refreshToken)).status).toBe(401);
    expect((await refresh(renewed.body.refreshToken)).status).toBe(200);
  });

  test('a replay gets the same successor, at once or a day later', async () => {
    const { refreshToken } = await world.signIn(newPhone());
    const answers = await times(5, () => refresh(refreshToken));
    for (const { body } of answers) expect(await statusWith(body.accessToken)).toBe(200);
    await world.advance(DAY_MS);
    answers.push(await refresh(refreshToken));
    const successors = new Set(answers.map(({ body }) => body.refreshToken));
    expect([...successors]).toEqual([expect.not.stringContaining(refreshToken!)]);
  });

  test('reuse over 60 seconds after the successor’s first use ends that device only', async () => {
    const phone = newPhone();
    const [{ refreshToken: first }, other] = [await world.signIn(phone), await world.signIn(phone)];
    const second = (await refresh(first)).body.refreshToken;
    const third = (await refresh(second)).body;
    await world.advance(45 * SECOND_MS);
    expect((await refresh(first)).body.refreshToken).toBe(second);
    await refresh(second);
    await world.advance(16 * SECOND_MS);
    expect((await refresh(first)).status).toBe(401);
    expect((await refresh(third.refreshToken)).status).toBe(401);
    expect(await statusWith(third.accessToken)).toBe(401);
    expect(await statusWith(other.accessToken)).toBe(200);
  });

  test.each(['refresh', 'access'])('sign-out by %s token ends a device at once', async (kind) => {
    const phone = newPhone();
    const [device, other] = [await world.signIn(phone), await world.signIn(phone)];
    const socket = await listen(device);
    const { refreshToken } = device;
    if (kind === 'refresh') await world.anonymous.call(api.signOut, { body: { refreshToken } });
    else await device.call(api.signOut);
    expect(await statusWith(device.accessToken)).toBe(401);
    expect((await refresh(refreshToken)).status).toBe(401);
    expect(await socket.closed).toBe('io server disconnect');
    await expect(listen(device)).rejects.toThrow('unauthorized');
    expect(await statusWith(other.accessToken)).toBe(200);
  });

  test('requests that share a lookup each get their own account', async () => {
    const clients = await times(8, () => world.signIn(newPhone()));
    const strangers = times(3, () => statusWith('unknown'));
    const answers = await Promise.all([...clients, ...clients].map((one) => one.call(api.getMe)));
    expect(answers.map(({ id }) => id)).toEqual(
      [...clients, ...clients].map(({ user }) => user.id),
    );
    expect(await strangers).toEqual([401, 401, 401]);
  });

  test('the push token is saved, and sign-out drops it', async () => {
    const client = await world.signIn(newPhone());
    await client.call(api.updateMe, { body: { pushToken: 'local-1' } });
    await client.call(api.updateMe, { body: { language: 'hy' } });
    expect((await client.call(api.getMe)).pushToken).toBe('local-1');
    await client.call(api.signOut);
    expect((await world.signIn(client.user.phone)).user.pushToken).toBeNull();
  });

  test('spent rows are swept, also more than one statement deletes', async () => {
    const { user } = await world.signIn(newPhone());
    await world.db.execute(sql`insert into refresh_tokens (hash, device_id, expires_at)
      select 'spent-' || n, id, expires_at from devices, generate_series(1, 5001) as n
      where user_id = ${user.id}`);
    await ask(newPhone());
    await world.advance(30 * DAY_MS);
    for (const table of [accessTokens, refreshTokens, devices, signInCodes]) {
      expect(await world.db.$count(table)).toBe(0);
    }
  });
});

describe('in a browser', () => {
  async function signInWithCookie() {
    const phone = newPhone();
    await ask(phone);
    const body = { phone, code: lastCode(world.sms, phone), cookie: true };
    return world.anonymous.send(api.verifyCode, { body });
  }
  const cookieOf = ({ headers }: { headers: Headers }) => headers.get('set-cookie')!.split('; ');

  test('the refresh token is only ever in a cookie that ends with the browser', async () => {
    const signedIn = await signInWithCookie();
    const [cookie, ...attributes] = cookieOf(signedIn);
    expect(cookie).toMatch(`refresh_${new URL(world.origin).port}=`);
    expect(attributes.sort()).toEqual(['HttpOnly', 'Path=/api/auth', 'SameSite=Strict']);
    const renewed = await world.anonymous.send(api.refresh, { headers: { cookie: cookie! } });
    expect([signedIn.body.refreshToken, renewed.body.refreshToken]).toEqual([undefined, undefined]);

    const headers = { cookie: cookieOf(renewed)[0]! };
    expect(headers.cookie).not.toBe(cookie);
    expect(cookieOf(await world.anonymous.send(api.signOut, { headers }))).toContain('Max-Age=0');
    expect(await statusWith(renewed.body.accessToken)).toBe(401);
  });

  test('the cookie is Secure behind TLS', async () => {
    withSettings({ secure: true });
    expect(cookieOf(await signInWithCookie())).toContain('Secure');
  });
});
