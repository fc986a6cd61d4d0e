import { api, LIVE_EVENT, LIVE_PATH, MINUTE_MS } from '@portal/contract';
import { makeCertificate } from '@portal/sandbox/testing/certificate';
import { runCommand } from '@portal/sandbox/testing/demo-process';
import { serveEnvironment, startServer } from '@portal/sandbox/testing/server-process';
import { startServers, type Servers } from '@portal/sandbox/testing/servers';
import { onPostgres } from '@portal/sandbox/testing/test-database';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { io } from 'socket.io-client';
import { Agent, request } from 'undici';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

describe.runIf(onPostgres)('serve', () => {
  const scratch = mkdtempSync(join(tmpdir(), 'portal-serve-'));
  let cluster: Servers;
  const environment = () => serveEnvironment(cluster.databaseUrl, cluster.standIns.settings);

  // Both servers start on an empty database at once, so both try to migrate it.
  beforeAll(async () => {
    cluster = await startServers();
  });
  afterAll(async () => {
    await cluster.close();
    rmSync(scratch, { recursive: true });
  });

  async function extraServer(changes: Record<string, string>) {
    const server = await startServer({ ...environment(), ...changes });
    onTestFinished(async () => void (await server.kill()));
    return server;
  }

  test('it has no sandbox, and shows metrics only on their own port', async () => {
    const [{ origin, metricsUrl }] = cluster.servers;
    for (const path of ['/sandbox/people', '/sandbox/sms', '/sandbox/clock', '/metrics']) {
      expect((await fetch(origin + path)).status, path).toBe(404);
    }
    const metrics = await (await fetch(metricsUrl)).text();
    expect(metrics).toMatch(/^portal_report_backlog 0$/m);
    expect(metrics).toMatch(/^portal_\w*refunds\w* 0$/m);
    expect(metrics).toMatch(/^portal_\w*stuck\w* 0$/m);
    expect(metrics).toContain('portal_request_duration_seconds_count');
  });

  test('a change on one server reaches a socket on the other, and so does a sign-out', async () => {
    const [patient, doctor] = [await cluster.patient(), await cluster.doctor()];
    const auth = { token: patient.accessToken };
    const socket = io(cluster.servers[1].origin, {
      path: LIVE_PATH,
      transports: ['websocket'],
      auth,
    });
    onTestFinished(() => void socket.close());
    const heard: unknown[] = [];
    socket.on(LIVE_EVENT, (update) => heard.push(update));
    await vi.waitUntil(() => socket.connected, { timeout: MINUTE_MS });

    const body = { granteeType: 'doctor', granteeId: doctor.doctorId, granted: true } as const;
    await patient.call(api.setConsent, { body });
    await vi.waitFor(
      () => expect(heard).toContainEqual({ kind: 'consent', id: patient.personId }),
      MINUTE_MS,
    );
    await patient.call(api.signOut, { body: { refreshToken: patient.refreshToken } });
    await vi.waitUntil(() => socket.disconnected, { timeout: MINUTE_MS });
  });

  test('the limit on requests holds across servers', async () => {
    const limit = 50;
    const limited = { REQUESTS_PER_ADDRESS_PER_MINUTE: String(limit) };
    const servers = await Promise.all([extraServer(limited), extraServer(limited)]);
    // The count starts again each minute.
    await vi.waitUntil(() => Date.now() % MINUTE_MS < MINUTE_MS / 2, { timeout: MINUTE_MS });
    const statuses: number[] = [];
    for (let sent = 0; sent < 2 * limit; sent++) {
      statuses.push((await fetch(`${servers[sent % 2].origin}/api/me`)).status);
      await setTimeout(10);
    }
    expect(new Set(statuses.slice(0, limit))).toEqual(new Set([401]));
    expect(statuses.slice(-2)).toEqual([429, 429]);
  });

  test('asked to stop, it finishes the call in progress', async () => {
    const server = await extraServer({});
    const { phone } = await cluster.national.addPatient();
    cluster.faults.sms = 'slow';
    onTestFinished(() => void (cluster.faults.sms = null));
    const countCodes = async () => (await cluster.pool.query('select from sign_in_codes')).rowCount;
    const before = await countCodes();
    const headers = { 'content-type': 'application/json' };
    const call = fetch(`${server.origin}/api/auth/otp`, {
      method: 'POST',
      headers,
      body: JSON.stringify({ phone }),
    });
    await vi.waitUntil(async () => (await countCodes()) !== before, { timeout: MINUTE_MS });
    expect(await server.stop()).toBe(0);
    expect((await call).status).toBe(200);
  });

  test('with a certificate it speaks TLS, asks browsers to keep to it, and reloads it on SIGHUP', async () => {
    const files = {
      TLS_CERT_FILE: join(scratch, 'cert.pem'),
      TLS_KEY_FILE: join(scratch, 'key.pem'),
    };
    async function install() {
      const { cert, key } = await makeCertificate();
      writeFileSync(files.TLS_CERT_FILE, cert);
      writeFileSync(files.TLS_KEY_FILE, key);
      return cert;
    }
    const first = await install();
    const { origin, signal, logLines } = await extraServer({ ...files, TLS_PROXY: '' });
    const health = (ca) =>
      request(`${origin}/health`, { dispatcher: new Agent({ connect: { ca } }) });
    async function hangUp(expected) {
      signal('SIGHUP');
      await vi.waitFor(() => expect(logLines.join()).toContain(expected), MINUTE_MS);
    }

    const reply = await health(first);
    expect(reply.statusCode).toBe(204);
    expect(reply.headers['strict-transport-security']).toContain('max-age=');
    await expect(fetch(`${origin.replace('https', 'http')}/health`)).rejects.toThrow();

    writeFileSync(files.TLS_KEY_FILE, 'half written');
    await hangUp('the old one stays');
    expect((await health(first)).statusCode).toBe(204);
    const renewed = await install();
    await hangUp('was reloaded');
    expect((await health(renewed)).statusCode).toBe(204);
  });

  test('migrate can be repeated, and the demo refuses a production database', async () => {
    const env = { DATABASE_URL: cluster.databaseUrl };
    expect(await runCommand(['migrate'], env)).toEqual({
      exitCode: 0,
      output: 'The database is up to date.\n',
    });
    const demo = await runCommand(['demo', '--port', '0', '--data', join(scratch, 'demo')], env);
    expect(demo).toEqual({
      exitCode: 1,
      output: expect.stringContaining('leads to a production database'),
    });
  });
});
