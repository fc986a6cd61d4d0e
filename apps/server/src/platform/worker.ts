import { after, MINUTE_MS, SECOND_MS } from '@portal/contract';
import {
  Logger,
  run,
  runOnce,
  type Runner,
  type RunnerOptions,
  type Task,
  type WorkerEvents,
  type WorkerPool,
} from 'graphile-worker';
import { EventEmitter } from 'node:events';
import type pg from 'pg';
import type { Context } from './context';
import { Outage } from './errors';
import type { Feature } from './feature';
import { addJobs, freeJobs, queuedJob, renewLocks } from './job-queue';
import type { RecurringJob } from './jobs';
import { createTurns } from './turns';

const CONCURRENCY = 16;
/** A busy server fetches this many jobs at once, and an idle one looks no oftener than the delay. */
const LOCAL_QUEUE = {
  size: 64,
  ttl: 10 * SECOND_MS,
  refetchDelay: { durationMs: 20, threshold: 32 },
};
const POLL_MS = SECOND_MS;
const UPKEEP_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;
/** A live server renews its locks; the library alone would wait four hours for a killed one. */
const ABANDONED_AFTER_MS = 90 * SECOND_MS;

/** What the platform adds to a job's payload. */
interface Envelope {
  serialBy?: string;
  failures?: number;
}

export interface Worker {
  /** Runs jobs as they fall due, until stopped. It holds a connection. */
  runForever(): Promise<{ stop(): Promise<void> }>;
  /** Makes `runForever` look for jobs before its next poll. */
  wake(): void;
  /** Runs the jobs that are due now. For the embedded database, and for a clock that is stepped. */
  runDue(): Promise<void>;
  /** Runs every sync and sweep once, in the features' order. */
  runRecurring(): Promise<void>;
  /** Frees the jobs whose server has shown no sign of life since before `moment`. */
  freeAbandoned(moment: Date): Promise<void>;
}

export function createWorker(context: Context, pool: pg.Pool, features: Feature[]): Worker {
  const recurring = features.flatMap((feature) => feature.recurring ?? []);
  const handlers = features.flatMap((feature) => Object.entries(feature.jobs ?? {}));

  const turns = createTurns(context.db);
  const jobsInHand = new Set<string>();

  function tracked(task: Task): Task {
    return async (payload, helpers) => {
      jobsInHand.add(helpers.job.id);
      try {
        await task(payload, helpers);
      } finally {
        jobsInHand.delete(helpers.job.id);
      }
    };
  }

  /** The library's own retries back off for hours and then stop; money and consent cannot wait. */
  function retrying(handle: (context: Context, payload: never) => Promise<void>): Task {
    return async (payload, helpers) => {
      const job = helpers.job.task_identifier;
      const { failures = 0, ...given } = payload as Envelope;
      const { serialBy } = given;
      const work = (): Promise<void> => handle(context, payload as never);
      try {
        if (!serialBy) return await work();
        if (await turns.run(serialBy, work)) return;
      } catch (err) {
        context.log[err instanceof Outage ? 'warn' : 'error']({ err, job }, 'job will be retried');
      }
      const delay = Math.min(SECOND_MS * 2 ** failures, MAX_RETRY_DELAY_MS);
      // Its own key, so that it neither displaces a newer job nor piles up during an outage.
      const key = `retry:${JSON.stringify(given)}`;
      const options = { at: after(Date.now(), delay), key, serialBy };
      await addJobs(pool, [queuedJob(job, { ...given, failures: failures + 1 }, options)]);
    };
  }

  async function runLogged(job: RecurringJob): Promise<void> {
    await job.run(context).catch((err: unknown) => {
      const level = err instanceof Outage ? 'warn' : 'error';
      context.log[level]({ err, job: job.name }, 'recurring job failed');
    });
  }

  async function schedule(jobs: RecurringJob[], at: (job: RecurringJob) => Date): Promise<void> {
    const next = jobs.map((job) => ({
      ...queuedJob(job.name, {}, { at: at(job), key: at(job).toISOString() }),
      queue_name: job.name,
    }));
    await addJobs(pool, next);
  }

  // Every server works out the same moment, and so the same key.
  const nextTurn = ({ everyMs }: RecurringJob): Date =>
    new Date((Math.floor(Date.now() / everyMs) + 1) * everyMs);

  const options: RunnerOptions = {
    pgPool: pool,
    concurrency: CONCURRENCY,
    pollInterval: POLL_MS,
    noHandleSignals: true,
    parsedCronItems: [],
    // The library's messages quote errors, which can hold personal data.
    logger: new Logger(() => (level) => {
      if (level === 'error') context.log.warn('the job queue reported an error');
    }),
    preset: { worker: { useNodeTime: true } },
    taskList: Object.fromEntries([
      ...handlers.map(([name, handle]) => [
        name,
        tracked(retrying(handle as Parameters<typeof retrying>[0])),
      ]),
      ...recurring.map((job) => [
        job.name,
        tracked(async () => void (await turns.run(job.name, () => runLogged(job)))),
      ]),
    ]),
  };

  // Unbatched, a failure to mark a job done is an unhandled rejection, which ends the process.
  const batched = {
    useNodeTime: true,
    completeJobBatchDelay: 0,
    failJobBatchDelay: 0,
    localQueue: LOCAL_QUEUE,
  };

  let running: WorkerPool | undefined;
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:create', ({ workerPool }) => (running = workerPool));

  const worker: Worker = {
    async runForever() {
      await schedule(recurring, () => new Date());
      let runner: Runner | null = null;
      // The library stops for good when it loses the database at the wrong moment.
      events.on('pool:gracefulShutdown', ({ workerPool }) => {
        if (workerPool === running) runner = null;
      });
      async function keepUp(): Promise<void> {
        if (!runner) {
          runner = await run({ ...options, events, preset: { worker: batched } });
        }
        await schedule(recurring, nextTurn);
        await worker.freeAbandoned(after(Date.now(), -ABANDONED_AFTER_MS));
      }

      let upkeep = keepUp();
      await upkeep;
      const timer = setInterval(() => {
        upkeep = upkeep
          .then(keepUp)
          .catch((err: unknown) => context.log.warn({ err }, 'job upkeep failed'));
      }, UPKEEP_MS);
      return {
        async stop() {
          clearInterval(timer);
          await upkeep;
          await runner?.stop();
        },
      };
    },
    wake: () => running?.nudge(1),
    runDue: () => runOnce(options),
    async runRecurring() {
      for (const job of recurring) await runLogged(job);
    },
    async freeAbandoned(moment) {
      await renewLocks(pool, [...jobsInHand]);
      await turns.free(moment);
      await freeJobs(pool, moment);
    },
  };
  return worker;
}
