import { after, api, DAY_MS, HOUR_MS, LIVE_PATH, MINUTE_MS } from '@portal/contract';
import { ApiClient } from '@portal/sandbox/api-client';
import { lastCode } from '@portal/sandbox/signed-in-client';
import { listen } from '@portal/sandbox/testing/live-client';
import { payInvoice } from '@portal/sandbox/testing/paying';
import { useWorld } from '@portal/sandbox/testing/world';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'undici';

const limits = {
  requestsPerAddressPerMinute: 250,
  requestsPerAccountPerMinute: 100,
  codesPerAddressPerHour: 20,
  foreignCodesPerHour: 20,
};
const world = useWorld({ settings: { limits, trustedProxies: ['127.0.0.1'] } });

async function statusesOf(count: number, act: (n: number) => Promise<{ status: number }>) {
  const statuses = [];
  for (let n = 0; n < count; n++) statuses.push((await act(n)).status);
  return statuses;
}
const badToken = () => new ApiClient(world.origin, 'made-up');
const spendAddress = () => statusesOf(251, () => badToken().send(api.getMe));

// Each test has a whole minute's and a whole hour's allowance.
beforeEach(() => world.advanceTo(new Date((Math.floor(Date.now() / HOUR_MS) + 2) * HOUR_MS)));

describe('requests', () => {
  test('bad tokens count against their address, and `/health` does not', async () => {
    const health = () => fetch(`${world.origin}/health`);
    expect(new Set(await statusesOf(260, health))).toEqual(new Set([204]));
    expect((await spendAddress()).slice(-2)).toEqual([401, 429]);
    expect((await health()).status).toBe(204);

    const { body, headers } = await world.anonymous.send(api.sendCode, {
      body: { phone: '091000000' },
    });
    expect(body).toMatchObject({ code: 'rate_limited', retryAt: expect.any(String) });
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
    const elsewhere = { headers: { 'x-forwarded-for': '192.0.2.1' } };
    expect((await badToken().send(api.getMe, elsewhere)).status).toBe(401);
  });

  test('a neighbour of a spent address renews a lapsed token, pays, revokes and cancels', async () => {
    const [patient, { doctorId }] = [await world.patient(), await world.doctor()];
    const slotId = await world.slot({ doctorId, start: after(Date.now(), 2 * DAY_MS) });
    const visit = await patient.call(api.bookVisit, { body: { slotId } });
    await world.advanceTo(new Date((Math.floor(Date.now() / MINUTE_MS) + 20) * MINUTE_MS));
    expect((await spendAddress()).at(-1)).toBe(429);

    await payInvoice(world, patient, visit.invoiceId!);
    await listen(patient);
    const body = { granteeType: 'doctor', granteeId: doctorId, granted: false } as const;
    await patient.call(api.setConsent, { body });
    expect((await patient.call(api.cancelVisit, { params: visit })).status).toBe('cancelled');
    await patient.call(api.signOut);
    expect((await badToken().send(api.getMe)).status).toBe(429);
  });

  test('an account has a limit of its own, which an unidentified device cannot spend', async () => {
    const [owner, other] = [await world.patient(), await world.patient()];
    await world.advance(25 * DAY_MS);
    for (const client of [owner, other]) await client.call(api.getMe);
    await world.advanceTo(new Date((Math.floor(Date.now() / DAY_MS) + 7) * DAY_MS));
    const stranger = await world.signIn(owner.phone);

    expect((await statusesOf(101, () => stranger.send(api.getMe))).slice(-2)).toEqual([200, 429]);
    expect((await statusesOf(101, () => owner.send(api.getMe))).slice(-2)).toEqual([200, 429]);
    expect((await other.send(api.getMe)).status).toBe(200);
  });

  test('made-up refresh tokens count against their address', async () => {
    const body = { refreshToken: 'made-up' };
    const statuses = await statusesOf(251, () => world.anonymous.send(api.refresh, { body }));
    expect(statuses.slice(-2)).toEqual([401, 429]);
  });
});

describe('sockets', () => {
  test('those that fail to sign in count against their address', async () => {
    await statusesOf(248, () => badToken().send(api.getMe));
    await expect(listen(world.anonymous)).rejects.toThrow('unauthorized');
    await expect(listen(badToken())).rejects.toThrow('unauthorized');
    await expect(listen(world.anonymous)).rejects.toThrow('rate_limited');
  });

  test('of those that stay silent the oldest are closed, and a neighbour still gets in', async () => {
    const patient = await world.patient();
    const url = `${world.origin.replace('http', 'ws')}${LIVE_PATH}/?EIO=4&transport=websocket`;
    const sockets: WebSocket[] = [];
    onTestFinished(() => sockets.forEach((socket) => socket.close()));
    while (sockets.length < 230) {
      const socket = new WebSocket(url);
      sockets.push(socket);
      await new Promise((resolve) => socket.addEventListener('message', resolve));
    }
    await listen(patient);
    const closed = () => sockets.filter(({ readyState }) => readyState === WebSocket.CLOSED);
    await vi.waitUntil(() => closed().length >= 30);
    expect(closed()[0]).toBe(sockets[0]);
    expect((await statusesOf(221, () => badToken().send(api.getMe))).at(-1)).toBe(429);
  });
});

describe('codes', () => {
  let serial = 0;
  const homePhone = () => `+3749977${String(serial++).padStart(4, '0')}`;
  const foreignPhone = () => `+7916123${String(serial++).padStart(4, '0')}`;
  const ask = (phone: string, address = '192.0.2.1') =>
    world.anonymous.send(api.sendCode, {
      body: { phone },
      headers: { 'x-forwarded-for': address },
    });

  test('only those that were sent and not used count against an address', async () => {
    await statusesOf(25, async () => {
      const phone = homePhone();
      expect((await ask(phone)).status).toBe(200);
      return world.anonymous.send(api.verifyCode, {
        body: { phone, code: lastCode(world.sms, phone) },
      });
    });
    world.faults.sms = 'down';
    expect(new Set(await statusesOf(25, () => ask(homePhone())))).toEqual(new Set([503]));
    world.faults.sms = null;

    expect(new Set(await statusesOf(20, () => ask(homePhone())))).toEqual(new Set([200]));
    await world.advance(5.5 * MINUTE_MS);
    const { body } = await ask(homePhone());
    expect(body.message).toBe('Too many requests. Try again in 55 min.');
    expect((await ask(homePhone(), '192.0.2.2')).status).toBe(200);
    await world.advanceTo(new Date(body.retryAt!));
    expect((await ask(homePhone())).status).toBe(200);
  });

  test('an address gets a tenth of the foreign ones, and those not sent are given back', async () => {
    world.faults.sms = 'down';
    await statusesOf(3, () => ask(foreignPhone()));
    world.faults.sms = null;
    expect(await statusesOf(3, () => ask(foreignPhone()))).toEqual([200, 200, 429]);
    const others = await statusesOf(19, (n) => ask(foreignPhone(), `192.0.2.${10 + n}`));
    expect(others).toEqual([...Array(18).fill(200), 429]);
    expect((await ask(homePhone())).status).toBe(200);
  });
});

test('a proxy that `TLS_PROXY` does not name is warned of, once an hour', async () => {
  const warnings = () => world.logLines.filter((line) => line.includes('TLS_PROXY'));
  const forwardFrom = (remoteAddress: string) =>
    world.demo.portal.app.inject({
      url: '/api/me',
      remoteAddress,
      headers: { 'x-forwarded-for': '192.0.2.1' },
    });
  await forwardFrom('127.0.0.1');
  expect(warnings()).toEqual([]);
  await forwardFrom('127.0.0.2');
  await forwardFrom('127.0.0.2');
  expect(warnings()).toEqual([expect.stringContaining('"level":40')]);
});
