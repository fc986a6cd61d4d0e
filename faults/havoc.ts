import { SECOND_MS } from '@portal/contract';
import { noFaults } from '@portal/sandbox/faults';
import type { Postgres } from '@portal/sandbox/testing/postgres';
import type { Servers } from '@portal/sandbox/testing/servers';
import { randomInt } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

const KILLS_PER_DATABASE_CRASH = 6;
const DROPS_PER_KILL = 1.25;
const OUTSIDE_FAULTS = [
  { bank: 'down', ehealth: 'slow' },
  { bank: 'lose_reply', ehealth: 'hang' },
  { bank: 'slow', ehealth: 'down' },
  { bank: 'hang', ehealth: 'lose_reply' },
  {},
] as const;

export interface Havoc {
  databaseCrashes: number;
  /** Times that all of the servers' connections were ended at once. */
  connectionDrops: number;
}

async function dropConnections({ pool }: Servers): Promise<void> {
  await pool.query(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
}

/** Kills each server alternately under changing outside faults, drops connections and crashes the database. */
export async function wreakHavoc(
  cluster: Servers,
  postgres: Postgres,
  kills: number,
): Promise<Havoc> {
  let databaseCrashes = 0;
  let connectionDrops = 0;
  for (let kill = 0; kill < kills; kill++) {
    Object.assign(cluster.faults, noFaults(), OUTSIDE_FAULTS[kill % OUTSIDE_FAULTS.length]);
    for (; connectionDrops < (kill + 1) * DROPS_PER_KILL; connectionDrops++) {
      await setTimeout(randomInt(SECOND_MS, 2 * SECOND_MS));
      await dropConnections(cluster);
    }
    await setTimeout(randomInt(SECOND_MS, 3 * SECOND_MS));
    const server = cluster.servers[kill % 2 === 0 ? 0 : 1];
    if (!server.running())
      throw new Error(`A server ended by itself:\n${server.logLines.slice(-20).join('\n')}`);
    await server.kill();
    await server.start();
    if (kill % KILLS_PER_DATABASE_CRASH === 1) {
      await postgres.crash();
      await setTimeout(2 * SECOND_MS);
      await postgres.start();
      databaseCrashes++;
    }
  }
  Object.assign(cluster.faults, noFaults());
  return { databaseCrashes, connectionDrops };
}
