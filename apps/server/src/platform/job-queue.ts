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
