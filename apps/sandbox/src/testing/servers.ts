import { dbOn, openPostgres } from '@portal/server/db/database';
import { addJobs, queuedJob } from '@portal/server/platform/job-queue';
import { features } from '@portal/server/portal';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { ApiClient } from '../api-client';
import type { NewDoctor, NewPatient } from '../national';
import { signInAndIdentify } from '../signed-in-client';
import { startStandIns } from '../stand-ins';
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
    for (const { name } of features.flatMap(({ recurring = [] }) => recurring)) {
      const job = { ...queuedJob(name, {}, { key: randomUUID() }), queue_name: name };
      await addJobs(pool, [job]);
      const waiting = () =>
        pool.query('select from graphile_worker.jobs where key = $1', [job.job_key]);
      while ((await waiting()).rowCount) await setTimeout(50);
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
