import type pg from 'pg';
import type { JobOptions } from './jobs';

export interface QueuedJob {
  identifier: string;
  payload: unknown;
  queue_name?: string;
  run_at: Date;
  job_key: string | null;
}

export function queuedJob(name: string, payload: object, options: JobOptions = {}): QueuedJob {
  const { at = new Date(), key, serialBy } = options;
  return {
    identifier: name,
    payload: { ...payload, serialBy },
    run_at: at,
    job_key: key ? `${name}:${key}` : null,
  };
}

/**
 * Adds jobs without the library's NOTIFY, under which PostgreSQL commits one transaction at a time.
 * It gives back those that it must leave to the library, such as one that replaces another.
 */
async function addQuietly(client: pg.PoolClient, jobs: QueuedJob[]): Promise<QueuedJob[]> {
  const { rows } = await client.query<{ key: string }>({
    name: 'add_jobs_quietly',
    text: `insert into graphile_worker._private_jobs (task_id, payload, run_at, key)
      select tasks.id, payload, run_at, job_key
      from json_populate_recordset(null::graphile_worker.job_spec, $1::json)
      join graphile_worker._private_tasks as tasks using (identifier)
      where job_key is not null and queue_name is null
      on conflict (key) do nothing returning key`,
    values: [JSON.stringify(jobs)],
  });
  const added = new Set<string | null>(rows.map(({ key }) => key));
  return jobs.filter(({ job_key }) => !added.has(job_key));
}

/** Of two jobs with one key, the later stands. */
function distinct(jobs: QueuedJob[]): QueuedJob[] {
  return [...new Map(jobs.map((job, position) => [job.job_key ?? position, job])).values()];
}

/** Adds any number of jobs, as a rule in one statement, and wakes every server's worker. */
export async function addJobs(client: pg.Pool | pg.PoolClient, jobs: QueuedJob[]): Promise<void> {
  let missing = distinct(jobs);
  // The library silently drops a job if a worker takes the one that it replaces at that moment.
  while (missing.length > 0) {
    const { rows } = await client.query<{ key: string | null }>({
      name: 'add_jobs',
      text: `select key from graphile_worker.add_jobs(array(
        select json_populate_recordset(null::graphile_worker.job_spec, $1::json)))`,
      values: [JSON.stringify(missing)],
    });
    const added = new Set(rows.map(({ key }) => key));
    missing = missing.filter(({ job_key }) => job_key !== null && !added.has(job_key));
  }
}

/** For a transaction, whose server wakes its own worker after the commit. */
export async function addJobsWithin(client: pg.PoolClient, jobs: QueuedJob[]): Promise<void> {
  const left = await addQuietly(client, distinct(jobs));
  if (left.length > 0) await addJobs(client, left);
}

/** Shows that these jobs are still running, so that they and their queues do not pass for abandoned. */
export async function renewLocks(pool: pg.Pool, jobIds: string[]): Promise<void> {
  if (jobIds.length === 0) return;
  await pool.query(
    `with running as (
       select id, job_queue_id from graphile_worker._private_jobs
       where id = any($1::bigint[]) and locked_at is not null for update skip locked
     ), queues as (
       update graphile_worker._private_job_queues set locked_at = $2
       where id in (select job_queue_id from running) and locked_at is not null
     )
     update graphile_worker._private_jobs set locked_at = $2 where id in (select id from running)`,
    [jobIds, new Date()],
  );
}

/**
 * Frees jobs and queues locked before `moment`, and drops such jobs as have since been replaced.
 * The library can only free all of a server's jobs at once, also those that it is still running.
 */
export async function freeJobs(pool: pg.Pool, moment: Date): Promise<void> {
  await pool.query(
    `with queues as (
       update graphile_worker._private_job_queues set locked_at = null, locked_by = null
       where locked_at <= $1
     ), replaced as (
       delete from graphile_worker._private_jobs where locked_at <= $1 and attempts >= max_attempts
     )
     update graphile_worker._private_jobs set locked_at = null, locked_by = null, attempts = 0
     where locked_at <= $1 and attempts < max_attempts`,
    [moment],
  );
}
