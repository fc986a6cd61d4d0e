import type pg from 'pg';
import type { Context } from '../context';
import type { Lane } from './lanes';

/** A sync or sweep. It runs once in each period, on one server at a time. */
export interface Schedule {
  name: string;
  everyMs: number;
  lane: Lane;
  /** It ends within a minute. Longer work stops after a page and returns `more`, to run again soon. */
  run(context: Context): Promise<void | 'more'>;
}

/** Every server works out the same moment. */
export function nextRunOf({ everyMs }: Schedule): Date {
  return new Date((Math.floor(Date.now() / everyMs) + 1) * everyMs);
}

/** Adds a job for each schedule that has none waiting or running. Its key allows one at a time. */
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

/** The last act of a run that left work: its key passes to a job that is due at once. */
export async function continueSchedule(pool: pg.Pool, { name }: Schedule): Promise<void> {
  await pool.query('select graphile_worker.add_job($1, run_at => $2, job_key => $1)', [
    name,
    new Date(),
  ]);
}
