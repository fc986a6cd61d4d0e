import { createHash } from 'node:crypto';
import type pg from 'pg';
import type { JobOptions } from './jobs';

/** The library slows down with each named queue that it has seen, so objects share a few. */
const LANES = 32;

export interface QueuedJob {
  identifier: string;
  payload: unknown;
  queue_name: string | null;
  run_at: Date;
  job_key: string | null;
}

export function queuedJob(name: string, payload: unknown, options: JobOptions = {}): QueuedJob {
  const { at = new Date(), key, serialBy } = options;
  return {
    identifier: name,
    payload,
    queue_name: serialBy ? `lane-${laneOf(serialBy)}` : null,
    run_at: at,
    job_key: key ? `${name}:${key}` : null,
  };
}

function laneOf(value: string): number {
  return createHash('sha1').update(value).digest().readUInt8() % LANES;
}

/** Adds any number of jobs in one statement. Of two with one key, the later stands. */
export async function addJobs(client: pg.Pool | pg.PoolClient, jobs: QueuedJob[]): Promise<void> {
  const distinct = new Map(jobs.map((job, position) => [job.job_key ?? position, job]));
  await client.query({
    name: 'add_jobs',
    text: `select count(*) from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, $1::json)))`,
    values: [JSON.stringify([...distinct.values()])],
  });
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
