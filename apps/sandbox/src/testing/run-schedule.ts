import { addScheduleJobs, type Schedule } from '@portal/server/platform/jobs/schedules';
import { setTimeout } from 'node:timers/promises';
import type pg from 'pg';

/** Has a `serve` process start a run of the schedule now, and waits until it has nothing more to do. */
export async function runScheduleNow(pool: pg.Pool, schedule: Schedule) {
  const count = async (query: string, ...values: unknown[]) =>
    (await pool.query(query, [schedule.name, ...values])).rowCount;
  // A run that is under way cannot be moved, and may have begun too early.
  const makeDue = `select from graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs where key = $1), run_at => $2)`;
  const now = new Date();
  for (;;) {
    await addScheduleJobs(pool, [schedule], () => new Date(now.getTime() + 60_000));
    if (await count(makeDue, now)) break;
    await setTimeout(50);
  }
  const due = `select from graphile_worker.jobs where key = $1 and run_at <= now()`;
  while (await count(due)) await setTimeout(20);
}
