import { MINUTE_MS } from '@portal/contract';
import { Logger, runOnce, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import { EventEmitter } from 'node:events';
import type pg from 'pg';
import type { Logger as Log } from 'pino';
import { logFailure } from '../log';
import { waitAtMost } from '../wait';

/** Jobs are short, so one that has been locked for this long was left by a server that died. */
export const ABANDONED_AFTER_MS = 2 * MINUTE_MS;
/** A round runs one job at a time until none is due, so a slow job holds up only its own round. */
const MAX_ROUNDS = 3;

export type Tasks = Record<string, (payload: never) => Promise<void>>;

/** Starts work, and knows what it has started. */
export interface Runner {
  /** Starts what is due now, without waiting for it to end. It never throws. */
  startDue(): Promise<void>;
  inHand(): Promise<unknown>[];
}

/**
 * Runs one lane's jobs in rounds of the library's `runOnce`. Its `run` would hold a connection, of
 * which the embedded database has only one, and stops for good when PostgreSQL restarts.
 */
export function createJobRunner(pool: pg.Pool, log: Log, tasks: Tasks): Runner {
  const taskList = Object.entries(tasks).map(([job, task]) => [
    job,
    (payload: never) =>
      task(payload).catch((err: unknown) => {
        logFailure(log, err, 'job will be retried', { job });
        // The library stores the message, and the original can quote personal data.
        throw new Error('The job failed; see the log.');
      }),
  ]);
  const events: WorkerEvents = new EventEmitter();
  let options: RunnerOptions = {
    pgPool: pool,
    taskList: Object.fromEntries(taskList),
    concurrency: 1,
    noHandleSignals: true,
    events,
    logger: new Logger(() => () => undefined),
    // Without batching, a failure to mark a job done is an unhandled rejection in the library.
    preset: { worker: { useNodeTime: true, completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
  // The library caches its first lookup of the tasks for each options object, even a failed one.
  events.on('worker:getJob:error', () => (options = { ...options }));

  const running = new Set<Promise<unknown>>();
  return {
    inHand: () => [...running],
    async startDue() {
      if (running.size >= MAX_ROUNDS) return;
      const jobs = runOnce(options).catch((err: unknown) =>
        log.warn({ err }, 'running jobs failed'),
      );
      // After losing the database, a round can fail to end.
      const round = waitAtMost(ABANDONED_AFTER_MS, jobs).finally(() => running.delete(round));
      running.add(round);
    },
  };
}

/** Frees the jobs that were locked before `moment`. Each round locks under a name of its own. */
export async function unlockJobs(pool: pg.Pool, moment: Date): Promise<void> {
  await pool.query(
    `select graphile_worker.force_unlock_workers(array_agg(locked_by))
     from graphile_worker.jobs where locked_at <= $1 having count(*) > 0`,
    [moment],
  );
}
