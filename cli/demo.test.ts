import { api, DAY_MS } from '@portal/contract';
import { ApiClient } from '@portal/sandbox/api-client';
import { runCommand, startDemoProcess } from '@portal/sandbox/testing/demo-process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';

const scratch = mkdtempSync(join(tmpdir(), 'portal-demo-'));
const dataFolder = join(scratch, 'not yet', 'տվյալներ');
let demo: Awaited<ReturnType<typeof startDemoProcess>>;

beforeAll(async () => {
  demo = await startDemoProcess(dataFolder);
});
afterAll(async () => {
  await demo.kill();
  rmSync(scratch, { recursive: true });
});

async function sandbox(path: string, body?: object) {
  const post = body && {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
  return (await fetch(`${demo.doctorOrigin}/sandbox/${path}`, post)).json();
}

async function signIn(phone: string) {
  const client = new ApiClient(demo.doctorOrigin);
  await client.call(api.sendCode, { body: { phone } });
  const { items } = await sandbox(`sms?phone=${encodeURIComponent(phone)}`);
  const code = /\d{6}/.exec(items[0].text)![0];
  client.accessToken = (await client.call(api.verifyCode, { body: { phone, code } })).accessToken;
  return client;
}

test('a busy port gets a clear message, and no data is touched', async () => {
  const { port } = new URL(demo.patientOrigin);
  const other = join(scratch, 'other');
  expect(await runCommand(['demo', '--port', port, '--data', other])).toEqual({
    exitCode: 1,
    output: `Port ${port} is already in use. Choose another with --port.\n`,
  });
  expect(existsSync(other)).toBe(false);
});

test('a data folder in use gets a clear message, and the first demo carries on', async () => {
  const { exitCode, output } = await runCommand(['demo', '--port', '0', '--data', dataFolder]);
  expect(exitCode).toBe(1);
  expect(output).toContain('is already in use by another demo');
  expect((await fetch(`${demo.patientOrigin}/health`)).status).toBe(204);
});

test('data and the moved clock outlive a kill and a clean stop', async () => {
  const to = new Date(Date.now() + 20 * DAY_MS).toISOString();
  await sandbox('clock', { to });
  const { patients, doctors } = await sandbox('people');
  const { phone, nationalId, birthDate } = patients[0];
  const patient = await signIn(phone);
  await patient.call(api.identify, { body: { nationalId, birthDate } });
  const providerId = doctors.find((doctor) => doctor.roundTheClock).doctorId;
  const slots = await patient.call(api.listSlots, {
    query: { providerId, serviceType: 'consultation' },
  });
  const visit = await patient.call(api.bookVisit, { body: { slotId: slots.items.at(-1)!.id } });

  await demo.kill();
  demo = await startDemoProcess(dataFolder);
  expect(await demo.stop()).toBe(0);
  demo = await startDemoProcess(dataFolder);

  const sameDevice = new ApiClient(demo.doctorOrigin, patient.accessToken);
  expect(await sameDevice.call(api.readVisit, { params: visit })).toMatchObject({
    status: 'booked',
  });
  expect((await sandbox('clock')).now >= to).toBe(true);
}, 300_000);

test('restarted around each of them, a visit still gets exactly two reminders', async () => {
  const { patients } = await sandbox('checks/7', {});
  const [{ phone }] = patients;
  const [visit] = (await (await signIn(phone)).call(api.listVisits)).items;
  for (const moment of visit.reminders) {
    await sandbox('clock', { to: moment });
    await demo.kill();
    demo = await startDemoProcess(dataFolder);
  }
  await sandbox('clock', { to: visit.start });
  const { items } = await (await signIn(phone)).call(api.listNotifications);
  expect(items.filter(({ kind }) => kind === 'reminder')).toHaveLength(2);
}, 300_000);

test.each([
  [['demo', '--port', 'abc'], '--port takes a number'],
  [['demo', '--prot', '1'], "Unknown option '--prot'"],
  [['dmeo'], 'There is no command "dmeo"'],
  [['serve'], 'DATABASE_URL is missing'],
  [['migrate'], 'DATABASE_URL is missing'],
])('%j is refused', async (args, message) => {
  expect(await runCommand(args)).toEqual({ exitCode: 1, output: expect.stringContaining(message) });
});
