import { dbOn, openPostgres } from '@portal/server/db/database';
import { features } from '@portal/server/portal';
import { ApiClient } from '../api-client';
import type { NewDoctor, NewPatient } from '../national';
import { signInAndIdentify } from '../signed-in-client';
import { startStandIns } from '../stand-ins';
import { runScheduleNow } from './run-schedule';
import { serveEnvironment, startServer } from './server-process';
import { createTestDatabase } from './test-database';

/** Two `serve` processes that share a new PostgreSQL database and the stand-ins, on real time. */
export async function startServers(environment: Record<string, string> = {}, serverUrl?: string) {
  const testDatabase = await createTestDatabase(serverUrl);
  const standIns = await startStandIns();
  const { national, sms, bank, faults } = standIns;
  const env = { ...serveEnvironment(testDatabase.url, standIns.settings), ...environment };
  const servers = await Promise.all([startServer(env), startServer(env)]);
  const { pool, close } = openPostgres(testDatabase.url);

  /** Has the servers run each sync and sweep now, and waits for them. */
  async function sync() {
    for (const schedule of features.flatMap(({ schedules = [] }) => schedules)) {
      await runScheduleNow(pool, schedule);
    }
  }

  return {
    servers,
    standIns,
    national,
    sms,
    bank,
    faults,
    pool,
    db: dbOn(pool),
    databaseUrl: testDatabase.url,
    sync,
    /** The same user, talking to server `position % 2`. */
    via: (position: number, user: ApiClient) =>
      new ApiClient(servers[position % 2]!.origin, user.accessToken),
    async patient(details?: NewPatient) {
      const person = await national.addPatient(details);
      return Object.assign(await signInAndIdentify(servers[0].origin, sms, person), person);
    },
    async doctor(details?: NewDoctor) {
      const doctor = await national.addDoctor(details);
      await sync();
      return Object.assign(await signInAndIdentify(servers[0].origin, sms, doctor), doctor);
    },
    async close() {
      await Promise.all(servers.map((server) => server.kill()));
      await Promise.all([close(), standIns.close()]);
      await testDatabase.drop();
    },
  };
}

export type Servers = Awaited<ReturnType<typeof startServers>>;
