import { MINUTE_MS } from '@portal/contract';
import { Logger, runOnce, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import { EventEmitter } from 'node:events';
import type pg from 'pg';
import type { Logger as Log } from 'pino';
import { logFailure } from '../log';
import { waitAtMost } from '../wait';

/** Jobs are short, so one that has been locked for this long was left by a server that died. */
export const ABANDONED_AFTER_MS = 2 * MINUTE_MS;
/**
 * A round is one call of `runOnce`: it runs due jobs one after another until none is left. Several
 * rounds may overlap, so that one slow job does not hold up the others.
 */
const MAX_ROUNDS = 3;

export type Tasks = Record<string, (payload: never) => Promise<void>>;

/** Runs one lane's owed work or jobs. `inProgress` gives what it has started and not finished. */
export interface Runner {
  /** Starts what is due now, without waiting for it to end. It never throws. */
  startDue(): Promise<void>;
  inProgress(): Promise<unknown>[];
}

/**
 * Runs one lane's jobs with graphile-worker's `runOnce`. Its long-lived `run` is not used: that
 * keeps a connection, of which the embedded database has only one, and stops for good when
 * PostgreSQL restarts.
 */
export function createJobRunner(pool: pg.Pool, log: Log, tasks: Tasks): Runner {
  const taskList = Object.entries(tasks).map(([job, task]) => [
    job,
    (payload: never) =>
      task(payload).catch((err: unknown) => {
        logFailure(log, err, 'job will be retried', { job });
        // graphile-worker stores the error's message, and the real one can quote personal data.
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
    // These delays switch on batching, without which graphile-worker turns a failure to mark a job
    // done into an unhandled rejection.
    preset: { worker: { useNodeTime: true, completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
  // graphile-worker looks up its tasks once for each options object, and caches even a failed
  // lookup. A new object makes it look again.
  events.on('worker:getJob:error', () => (options = { ...options }));

  const running = new Set<Promise<unknown>>();
  return {
    inProgress: () => [...running],
    async startDue() {
      if (running.size >= MAX_ROUNDS) return;
      const jobs = runOnce(options).catch((err: unknown) =>
        log.warn({ err }, 'running jobs failed'),
      );
      // A round that loses its connection may never end, and would then count against the limit for
      // ever.
      const round = waitAtMost(ABANDONED_AFTER_MS, jobs).finally(() => running.delete(round));
      running.add(round);
    },
  };
}

/**
 * Unlocks the jobs that were locked before `moment`. Each round locks under its own worker id, so
 * newer jobs keep their locks.
 */
export async function unlockJobs(pool: pg.Pool, moment: Date): Promise<void> {
  await pool.query(
    `select graphile_worker.force_unlock_workers(array_agg(locked_by))
     from graphile_worker.jobs where locked_at <= $1 having count(*) > 0`,
    [moment],
  );
}
