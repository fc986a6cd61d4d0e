import { api, HOUR_MS } from '@portal/contract';
import { useWorld } from '@portal/sandbox/testing/world';
import { sql } from 'drizzle-orm';
import Fastify from 'fastify';
import { expect, onTestFinished, test, vi } from 'vitest';
import { together } from '../db/pipeline';
import { rootCause } from '../db/root-cause';
import { callOutside } from '../gateways/http';
import { createLocalBroadcaster } from './live/broadcaster';
import { createLog } from './log';
import { createTransact } from './transaction';

const world = useWorld();

function post(body: string, type = 'application/json') {
  return fetch(`${world.origin}/api/auth/otp`, {
    method: 'POST',
    headers: { 'content-type': type },
    body,
  });
}

test.each([
  [
    'an oversized body',
    () => post(JSON.stringify({ phone: 'x'.repeat(40_000) })),
    413,
    'too_large',
  ],
  ['broken JSON', () => post('{"phone":'), 400, 'invalid_input'],
  [
    'a form',
    () => post('phone=091234567', 'application/x-www-form-urlencoded'),
    400,
    'invalid_input',
  ],
  ['a broken address', () => fetch(`${world.origin}/api/visits/%E0%A4%A`), 400, 'invalid_input'],
])('%s is refused', async (_what, send, status, code) => {
  const response = await send();
  expect({ status: response.status, ...(await response.json()) }).toMatchObject({ status, code });
});

test('a field’s refusal names the field and the cause', async () => {
  const { body } = await world.anonymous.send(api.sendCode, { body: { phone: '12' } });
  expect(body).toMatchObject({
    field: 'phone',
    message: 'Enter a mobile number, such as 091 234567.',
  });
});

test('replies are not cached, and allow no foreign script or frame', async () => {
  const { headers } = await (await world.patient()).send(api.getMe);
  expect(headers.get('cache-control')).toBe('no-store');
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('content-security-policy')).toMatch(
    /default-src 'self';.*frame-ancestors 'self'/,
  );
  expect(world.logLines.join()).toContain(`"reqId":"${headers.get('x-request-id')}"`);
});

test('OpenAPI describes every endpoint of the contract', async () => {
  const { paths } = await (await fetch(`${world.origin}/api/openapi.json`)).json();
  const missing = Object.values(api).filter(
    ({ method, path }) => !paths[`/api${path.replace(/:(\w+)/g, '{$1}')}`]?.[method.toLowerCase()],
  );
  expect(missing.map(({ path }) => path)).toEqual([]);
});

test('a job is kept only if its transaction commits', async () => {
  const { transact } = world.demo.portal.context;
  const enqueue = (tx, slotId) =>
    tx.enqueue(
      'directory.slotChanged',
      { slotId },
      { key: slotId, at: new Date(Date.now() + HOUR_MS) },
    );
  await transact(async (tx) => enqueue(tx, 'kept'));
  const failing = transact(async (tx) => {
    enqueue(tx, 'dropped');
    throw new Error('refused');
  });
  await expect(failing).rejects.toThrow('refused');
  const { rows } = await world.db.execute(
    sql`select key from graphile_worker.jobs where key like 'directory.slot%'`,
  );
  expect(rows).toEqual([{ key: 'directory.slotChanged:kept' }]);
});

test('live updates go out when a commit gets no answer, but not after a rollback', async () => {
  const broadcaster = createLocalBroadcaster();
  const send = vi.spyOn(broadcaster, 'send');
  const query = async (text) => text === 'commit' && Promise.reject(new Error('no answer'));
  const transact = createTransact(
    { connect: async () => ({ query, release() {} }) } as never,
    broadcaster,
  );
  const publish = (tx, id) => tx.publish(['doctor:1'], { kind: 'record', id });

  await expect(transact(async (tx) => publish(tx, 'in doubt'))).rejects.toThrow('no answer');
  const refused = transact(async (tx) => {
    publish(tx, 'rolled back');
    throw new Error('refused');
  });
  await expect(refused).rejects.toThrow('refused');
  expect(send.mock.calls.map(([{ update }]) => update?.id)).toEqual(['in doubt']);
});

test('statements sent together run in order, and one that fails takes the others with it', async () => {
  const { transact } = world.demo.portal.context;
  await world.db.execute(sql`create table tally (n int)`);
  onTestFinished(async () => void (await world.db.execute(sql`drop table tally`)));
  const add = async (tx, n) => void (await tx.db.execute(sql`insert into tally values (${n})`));
  const count = async (db) => (await db.execute(sql`select from tally`)).rowCount;
  async function addLate(tx) {
    await count(tx.db).catch(() => undefined);
    await add(tx, 3);
  }

  const steps = (tx) => together([add(tx, 1), count(tx.db), add(tx, 2), count(tx.db)]);
  expect(await transact(steps)).toEqual([undefined, 1, undefined, 2]);
  const failed = await transact((tx) => together([add(tx, 3), add(tx, 'x'), addLate(tx)])).catch(
    (error) => error,
  );
  expect(rootCause(failed).code).toBe('22P02');
  const overtaken = await transact((tx) => together([addLate(tx), add(tx, 'x')])).catch(
    (error) => error,
  );
  expect(rootCause(overtaken).code).toBe('22P02');
  expect(await count(world.db)).toBe(2);
});

test('a logged database error has its code but not the query’s values', async () => {
  const lines: string[] = [];
  const log = createLog('info', { write: (line) => lines.push(line) });
  const err = await world.db.execute(sql`select ${'Anahit at home'}::int`).catch((error) => error);
  log.error({ err }, 'failed');
  log.error({ err }, err.message);
  log.error(err);
  expect(lines.map((line) => JSON.parse(line).err.code)).toEqual(['22P02', '22P02', '22P02']);
  expect(lines.join()).not.toContain('home');
});

test('an outside system’s oversized or late reply is an outage', async () => {
  const outside = Fastify({ forceCloseConnections: true })
    .get('/huge', async () => 'x'.repeat(9 * 1024 * 1024))
    .get('/late', () => undefined);
  const origin = await outside.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => outside.close());
  const call = (path, timeoutMs) =>
    callOutside('bank', origin + path, { method: 'GET', timeoutMs });
  await expect(call('/huge', 60_000)).rejects.toThrow(
    'bank: no answer (UND_ERR_RES_EXCEEDED_MAX_SIZE)',
  );
  await expect(call('/late', 50)).rejects.toThrow('bank: no answer');
});
