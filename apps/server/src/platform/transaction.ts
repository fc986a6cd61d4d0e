import type { LiveUpdate } from '@portal/contract';
import type pg from 'pg';
import { dbOn, type Db } from '../db/database';
import type { JobName, JobPayloads } from './jobs/catalogue';
import { addJob, type JobOptions } from './jobs/enqueue';
import type { Broadcast, Broadcaster, Room } from './live/broadcaster';

/** One database transaction. Its jobs commit with it; its live updates go out after the commit. */
export interface Tx {
  db: Db;
  enqueue<Name extends JobName>(name: Name, payload: JobPayloads[Name], options?: JobOptions): void;
  publish(rooms: Room[], update: LiveUpdate): void;
  /** Closes sockets. A client that is still signed in reconnects, into the rooms it now belongs to. */
  disconnect(rooms: Room[]): void;
}

export type Transact = <Result>(work: (tx: Tx) => Promise<Result>) => Promise<Result>;

export function createTransact(pool: pg.Pool, broadcaster: Broadcaster): Transact {
  return async (work) => {
    const jobs: [JobName, object, JobOptions?][] = [];
    const broadcasts: Broadcast[] = [];
    const client = await pool.connect();
    try {
      // This waits for its answer: were it to fail, statements sent with it would each commit alone.
      await client.query('begin');
      const result = await work({
        db: dbOn(client),
        enqueue: (...job) => jobs.push(job),
        publish: (rooms, update) => broadcasts.push({ rooms, update }),
        disconnect: (rooms) => broadcasts.push({ rooms }),
      });
      for (const job of jobs) await addJob(client, ...job);
      // A commit that gets no answer may still have happened. A needless update costs only a refetch,
      // while a missing one would leave a revoked record on a doctor's screen.
      await client.query('commit').finally(() => {
        // socket.io would take an empty list of rooms to mean everybody.
        for (const broadcast of broadcasts)
          if (broadcast.rooms.length > 0) broadcaster.send(broadcast);
      });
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
