import { SECOND_MS } from '@portal/contract';
import { noFaults } from '@portal/sandbox/faults';
import type { Postgres } from '@portal/sandbox/testing/postgres';
import type { Servers } from '@portal/sandbox/testing/servers';
import { randomInt } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

const KILLS_PER_DATABASE_CRASH = 6;
const OUTSIDE_FAULTS = [
  { bank: 'down', ehealth: 'slow' },
  { bank: 'lose_reply' },
  { bank: 'slow', ehealth: 'down' },
  { ehealth: 'lose_reply' },
  {},
] as const;

/** Kills the servers in turn, each time under another outside fault, and crashes the database. */
export async function wreakHavoc(
  cluster: Servers,
  postgres: Postgres,
  kills: number,
): Promise<{ databaseCrashes: number }> {
  let databaseCrashes = 0;
  for (let kill = 0; kill < kills; kill++) {
    Object.assign(cluster.faults, noFaults(), OUTSIDE_FAULTS[kill % OUTSIDE_FAULTS.length]);
    await setTimeout(randomInt(2 * SECOND_MS, 5 * SECOND_MS));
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
  return { databaseCrashes };
}
