import { after, SECOND_MS } from '@portal/contract';
import type pg from 'pg';
import type { Context } from '../context';
import { owedWorkOf, type Feature } from '../feature';
import { logFailure } from '../log';
import { waitAtMost } from '../wait';
import { laneOfJob } from './catalogue';
import {
  ABANDONED_AFTER_MS,
  createJobRunner,
  unlockJobs,
  type Runner,
  type Tasks,
} from './job-runner';
import { LANE_WIDTH, LANES, type Lane } from './lanes';
import { endLeases } from './leases';
import { createOwedRunner, leasedRunsOf } from './owed-runner';
import { addScheduleJobs, continueSchedule, nextRunOf, type Schedule } from './schedules';

const OWED_POLL_MS = 250;
const JOB_POLL_MS = 500;
const SCHEDULE_POLL_MS = 5 * SECOND_MS;
const UNLOCK_POLL_MS = 30 * SECOND_MS;
/**
 * How long a stopping server waits for its work. What is unfinished by then is taken over by
 * another.
 */
const STOP_PATIENCE_MS = 10 * SECOND_MS;

export interface Worker {
  /** Polls for work until it is stopped, and runs the schedules. */
  start(): Promise<void>;
  /** Starts the owed work and the one-off jobs that are due, for a caller that polls by itself. */
  startDue(): Promise<void>;
  isBusy(): boolean;
  /** Waits until all that was started has ended. */
  finish(): Promise<void>;
  /** Runs the named schedules once, by default all, in the features' order. */
  runSchedules(names?: string[]): Promise<void>;
  /**
   * Ends every lease and job lock left by a dead server. Only for a database that no other server
   * uses.
   */
  takeOver(): Promise<void>;
  stop(): Promise<void>;
}

/** All background work, with a runner for each lane's owed work and another for its jobs. */
export function createWorker(context: Context, pool: pg.Pool, features: Feature[]): Worker {
  const { db, log } = context;
  const owed = owedWorkOf(features);
  const schedules = features.flatMap((feature) => feature.schedules ?? []);
  const stopping = new AbortController();
  const timers: NodeJS.Timeout[] = [];

  /** True when work is left for another run. */
  async function runSchedule(schedule: Schedule): Promise<boolean> {
    try {
      return (await schedule.run(context)) === 'more';
    } catch (err) {
      logFailure(log, err, 'a schedule failed', { job: schedule.name });
      return false;
    }
  }

  async function runScheduleJob(schedule: Schedule): Promise<void> {
    if (await runSchedule(schedule)) await continueSchedule(pool, schedule);
  }

  function tasksOf(lane: Lane): Tasks {
    const handlers = features
      .flatMap(({ jobs = {} }) => Object.entries(jobs))
      .filter(([name]) => laneOfJob(name) === lane);
    return Object.fromEntries([
      ...handlers.map(([name, handle]) => [name, (payload: never) => handle(context, payload)]),
      ...schedules
        .filter((schedule) => schedule.lane === lane)
        .map((schedule) => [schedule.name, () => runScheduleJob(schedule)]),
    ]);
  }

  const owedRunners = LANES.map((lane) => {
    const works = owed.filter((work) => work.lane === lane);
    return createOwedRunner(context, works, LANE_WIDTH[lane], stopping.signal);
  });
  const jobRunners = LANES.map(tasksOf)
    .filter((tasks) => Object.keys(tasks).length > 0)
    .map((tasks) => createJobRunner(pool, log, tasks));
  const runners = [...owedRunners, ...jobRunners];
  const inProgress = (): Promise<unknown>[] => [
    ...runners.flatMap((runner) => runner.inProgress()),
    ...leasedRunsOf(context),
  ];

  async function startDue(some: Runner[]): Promise<void> {
    await Promise.all(some.map((runner) => runner.startDue()));
  }

  function poll(everyMs: number, step: () => Promise<void>): void {
    const report = (err: unknown): void => log.warn({ err }, 'job upkeep failed');
    timers.push(setInterval(() => void step().catch(report), everyMs));
  }

  async function finish(): Promise<void> {
    while (inProgress().length > 0) await Promise.all(inProgress());
  }

  return {
    async start() {
      await addScheduleJobs(pool, schedules, () => new Date());
      poll(OWED_POLL_MS, () => startDue(owedRunners));
      poll(JOB_POLL_MS, () => startDue(jobRunners));
      poll(SCHEDULE_POLL_MS, () => addScheduleJobs(pool, schedules, nextRunOf));
      poll(UNLOCK_POLL_MS, () => unlockJobs(pool, after(Date.now(), -ABANDONED_AFTER_MS)));
    },
    startDue: () => startDue(runners),
    isBusy: () => inProgress().length > 0,
    finish,
    async runSchedules(names) {
      for (const schedule of schedules.filter(({ name }) => names?.includes(name) ?? true)) {
        let more = true;
        while (more) more = await runSchedule(schedule);
      }
    },
    async takeOver() {
      await unlockJobs(pool, new Date());
      for (const work of owed) await endLeases(db, work);
    },
    async stop() {
      stopping.abort();
      timers.forEach(clearInterval);
      await waitAtMost(STOP_PATIENCE_MS, finish());
    },
  };
}
