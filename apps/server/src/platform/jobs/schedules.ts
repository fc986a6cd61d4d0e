import type pg from 'pg';
import type { Context } from '../context';
import type { Lane } from './lanes';

/** A sync or sweep. It runs once in each period, on one server at a time. */
export interface Schedule {
  name: string;
  everyMs: number;
  lane: Lane;
  /**
   * Must end within a minute. Longer work stops after a page and returns `more`, to run again at
   * once.
   */
  run(context: Context): Promise<void | 'more'>;
}

/** The start of the next period, which is the same moment on every server. */
export function nextRunOf({ everyMs }: Schedule): Date {
  return new Date((Math.floor(Date.now() / everyMs) + 1) * everyMs);
}

/** Adds a job for each schedule that has none waiting or running. The job key prevents duplicates. */
export async function addScheduleJobs(
  pool: pg.Pool,
  schedules: Schedule[],
  runAt: (schedule: Schedule) => Date,
): Promise<void> {
  await pool.query(
    `select graphile_worker.add_job(name, run_at => at, job_key => name, job_key_mode => 'unsafe_dedupe')
     from unnest($1::text[], $2::timestamptz[]) as schedules (name, at)
     where not exists (select from graphile_worker.jobs where key = name)`,
    [schedules.map(({ name }) => name), schedules.map(runAt)],
  );
}

/**
 * Adds a job, due now, for a schedule that has more to do. Call it last, since the new job can
 * start at once.
 */
export async function continueSchedule(pool: pg.Pool, { name }: Schedule): Promise<void> {
  await pool.query('select graphile_worker.add_job($1, run_at => $2, job_key => $1)', [
    name,
    new Date(),
  ]);
}
