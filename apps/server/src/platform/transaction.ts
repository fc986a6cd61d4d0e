import type { LiveUpdate } from '@portal/contract';
import type pg from 'pg';
import { dbOn, type Db } from '../db/database';
import { addJobsWithin, queuedJob, type QueuedJob } from './job-queue';
import type { JobName, JobOptions, JobPayloads } from './jobs';
import type { Live, Room } from './live';

/** One database transaction. Its jobs commit with it; its live updates go out after the commit. */
export interface Tx {
  db: Db;
  enqueue<Name extends JobName>(name: Name, payload: JobPayloads[Name], options?: JobOptions): void;
  publish(rooms: Room[], update: LiveUpdate): void;
  /** Closes sockets. A client that is still signed in reconnects, into the rooms it now belongs to. */
  disconnect(rooms: Room[]): void;
}

export type Transact = <Result>(work: (tx: Tx) => Promise<Result>) => Promise<Result>;

export function createTransact(pool: pg.Pool, live: Live, onJobsAdded: () => void): Transact {
  return async (work) => {
    const jobs: QueuedJob[] = [];
    const afterCommit: (() => void)[] = [];
    const client = await pool.connect();
    try {
      await client.query('begin');
      const result = await work({
        db: dbOn(client),
        enqueue: (name, payload, options) => jobs.push(queuedJob(name, payload, options)),
        publish: (rooms, update) => afterCommit.push(() => live.publish(rooms, update)),
        disconnect: (rooms) => afterCommit.push(() => live.disconnect(rooms)),
      });
      if (jobs.length > 0) {
        await addJobsWithin(client, jobs);
        afterCommit.push(onJobsAdded);
      }
      await client.query('commit');
      for (const effect of afterCommit) effect();
      return result;
    } catch (error) {
      // Where the connection is lost the database has rolled back, and the first error says why.
      await client.query('rollback').catch(() => undefined);
      throw error;
    } finally {
      client.release();
    }
  };
}
