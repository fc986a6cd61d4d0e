import { api, SECOND_MS } from '@portal/contract';
import { ApiClient } from '@portal/sandbox/api-client';
import { openFlakyLink } from '@portal/sandbox/testing/flaky-link';
import { listen } from '@portal/sandbox/testing/live-client';
import { serveEnvironment, startServer } from '@portal/sandbox/testing/server-process';
import { startServers, type Servers } from '@portal/sandbox/testing/servers';
import { onPostgres } from '@portal/sandbox/testing/test-database';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

const PATIENCE = { timeout: 60 * SECOND_MS, interval: 100 };

describe.runIf(onPostgres)('serve, when it loses the database', () => {
  let cluster: Servers;
  beforeAll(async () => {
    cluster = await startServers();
  });
  afterAll(() => cluster.close());

  const healthOf = async ({ origin }) => (await fetch(`${origin}/health`)).status;

  /** A third server, whose connections bear a name. */
  async function namedServer(name: string, url = cluster.databaseUrl) {
    const environment = serveEnvironment(
      `${url}?application_name=${name}`,
      cluster.standIns.settings,
    );
    const server = await startServer({ ...environment, DATABASE_POOL_SIZE: '8' });
    onTestFinished(async () => void (await server.kill()));
    return server;
  }

  async function terminate(name: string, statement = '%') {
    const { rowCount } = await cluster.pool.query(
      `select pg_terminate_backend(pid) from pg_stat_activity where application_name = $1 and query like $2`,
      [name, statement],
    );
    return rowCount;
  }

  test('while all is well it logs no warning, also when another server stops', async () => {
    const [quiet, other] = [await namedServer('quiet'), await namedServer('other')];
    const patient = await cluster.patient();
    const socket = await listen(new ApiClient(quiet.origin, patient.accessToken));
    const closed = vi.fn();
    void socket.closed.then(closed);
    expect(await other.stop()).toBe(0);
    await cluster.sync();

    expect(closed).not.toHaveBeenCalled();
    expect(await quiet.stop()).toBe(0);
    const sinceReady = quiet.logLines.slice(
      quiet.logLines.findIndex((line) => line.includes('"ready"')),
    );
    expect(sinceReady.filter((line) => !line.startsWith('{"level":30'))).toEqual([]);
  });

  // Early, since a server that a later test cuts off would have the same effect.
  test('a server that dies may have had an update to send, so the others close their sockets', async () => {
    const [dying, doctor] = [await namedServer('dying'), await cluster.doctor()];
    const doctorsPage = await listen(doctor);

    await dying.kill();

    expect(await doctorsPage.closed).toBe('io server disconnect');
  });

  test('it recovers from more dropped connections than its pool holds, and still stops cleanly', async () => {
    const [server, patient] = [await namedServer('dropped'), await cluster.patient()];
    const client = new ApiClient(server.origin, patient.accessToken);
    for (let drop = 0; drop < 19; drop++) {
      await expect.poll(() => listen(client).then(() => healthOf(server)), PATIENCE).toBe(204);
      expect(await terminate('dropped')).toBeGreaterThan(0);
    }

    await expect.poll(async () => (await client.send(api.listVisits)).status, PATIENCE).toBe(200);
    expect(await server.stop()).toBe(0);
  });

  test('when its connections go silent it answers 503, closes its sockets, and recovers', async () => {
    const link = await openFlakyLink(cluster.databaseUrl);
    onTestFinished(link.close);
    const [server, patient] = [await namedServer('silent', link.url), await cluster.patient()];
    const client = new ApiClient(server.origin, patient.accessToken);
    const socket = await listen(client);

    link.goSilent();
    const [health, call] = await Promise.all([healthOf(server), client.send(api.listVisits)]);
    expect([health, call.status]).toEqual([503, 503]);
    await socket.closed;

    link.comeBack();
    await expect.poll(() => listen(client).then(() => healthOf(server)), PATIENCE).toBe(204);
    expect((await client.send(api.listVisits)).status).toBe(200);
    expect(await server.stop()).toBe(0);
  });

  test('a server whose LISTEN is dropped closes its sockets, and hears the others again', async () => {
    const [server, patient, doctor] = [
      await namedServer('deaf'),
      await cluster.patient(),
      await cluster.doctor(),
    ];
    const there = ({ accessToken }) => new ApiClient(server.origin, accessToken);
    const doctorsPage = await listen(there(doctor));

    expect(await terminate('deaf', 'listen %')).toBe(1);
    expect(await doctorsPage.closed).toBe('io server disconnect');

    const again = await vi.waitFor(() => listen(there(patient)), PATIENCE);
    const body = { granteeType: 'doctor', granteeId: doctor.doctorId, granted: false } as const;
    await patient.call(api.setConsent, { body });
    await expect
      .poll(() => again.updates, PATIENCE)
      .toContainEqual({ kind: 'consent', id: patient.personId });
  });
});
