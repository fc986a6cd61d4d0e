import { api, MINUTE_MS } from '@portal/contract';
import { ApiClient } from '@portal/sandbox/api-client';
import { startDemo } from '@portal/sandbox/demo';
import { freePort } from '@portal/sandbox/testing/server-process';
import { spawn } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createSmsGateway } from '.';

// From Debian's packages kannel and kannel-extras.
const FAKE_CENTRE = '/usr/lib/kannel/test/fakesmsc';

/** Starts one of Kannel's programs, waits for it to print `ready`, and gives a reader of its output. */
async function start(program: string, args: string[], ready: string) {
  const child = spawn(program, args);
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  await vi.waitFor(() => expect(output).toContain(ready), MINUTE_MS);
  return () => output;
}

async function startKannel() {
  const [admin, box, centre, sendsms] = await Promise.all([
    freePort(),
    freePort(),
    freePort(),
    freePort(),
  ]);
  const folder = mkdtempSync(join(tmpdir(), 'portal-kannel-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const groups = [
    `group = core; admin-port = ${admin}; admin-interface = 127.0.0.1; admin-password = test; smsbox-port = ${box}; smsbox-interface = 127.0.0.1`,
    `group = smsc; smsc = fake; port = ${centre}; connect-allow-ip = 127.0.0.1`,
    `group = smsbox; bearerbox-host = 127.0.0.1; sendsms-port = ${sendsms}; sendsms-interface = 127.0.0.1`,
    'group = sendsms-user; username = portal; password = "p&ss word"',
  ];
  const config = join(folder, 'kannel.conf');
  writeFileSync(config, `${groups.join('\n\n').replaceAll('; ', '\n')}\n`);

  await start('/usr/sbin/bearerbox', [config], 'Start-up done');
  await start('/usr/sbin/smsbox', [config], 'Connected to bearerbox');
  const received = await start(
    FAKE_CENTRE,
    ['-H', '127.0.0.1', '-r', `${centre}`, '-m', '0', '1 2 text x'],
    'starting',
  );
  const url = `http://127.0.0.1:${sendsms}/cgi-bin/sendsms`;
  return { received, sms: { url, userName: 'portal', password: 'p&ss word', sender: 'eHealth' } };
}

function decodeUcs2(escaped: string) {
  const bytes = escaped
    .replaceAll('+', ' ')
    .replace(/%(..)/g, (_all, hex) => String.fromCharCode(parseInt(hex, 16)));
  return Buffer.from(bytes, 'latin1').swap16().toString('utf16le');
}

test.runIf(existsSync(FAKE_CENTRE))(
  'a code goes through the real Kannel in Armenian, and signs in',
  async () => {
    const { received, sms } = await startKannel();
    const demo = await startDemo({ port: 0, demoPeople: false, settings: { sms } });
    onTestFinished(demo.close);
    const client = new ApiClient(demo.doctorOrigin);
    const phone = '+37491000001';

    await client.call(api.sendCode, { body: { phone }, headers: { 'accept-language': 'hy' } });
    const [, escaped] = await vi.waitUntil(
      () => /<eHealth \+37491000001 ucs-2 (\S+)>/.exec(received()),
      MINUTE_MS,
    );
    const text = decodeUcs2(escaped);
    expect(text).toMatch(/կոդ/i);
    const code = /\d{6}/.exec(text)![0];
    expect((await client.call(api.verifyCode, { body: { phone, code } })).user.phone).toBe(phone);

    const wrongLogin = createSmsGateway({ ...sms, password: 'wrong' });
    await expect(wrongLogin.send(phone, 'Hello', 5)).rejects.toThrow('sms: status 403');
    await expect(wrongLogin.checkLogin()).rejects.toThrow('sms: status 403');
    await expect(createSmsGateway(sms).checkLogin()).resolves.toBeUndefined();
  },
);
