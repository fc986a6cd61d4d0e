import type pg from 'pg';

/** graphile-worker's default of 25 attempts would give up after four days. */
const MAX_ATTEMPTS = 10_000;

export interface JobOptions {
  /** When to run it. The default is now. */
  at?: Date;
  /** Replaces the waiting job of the same name and key. */
  key?: string;
}

export async function addJob(
  connection: pg.Pool | pg.PoolClient,
  name: string,
  payload: object,
  { at = new Date(), key }: JobOptions = {},
): Promise<void> {
  let id;
  // graphile-worker adds no job if a worker takes the one with the same key at that very moment.
  while (!id) {
    const { rows } = await connection.query<{ id: string | null }>({
      name: 'add_job',
      text: `select id from graphile_worker.add_job(
        $1, $2, run_at => $3, job_key => $4, max_attempts => ${MAX_ATTEMPTS})`,
      values: [name, JSON.stringify(payload), at, key && `${name}:${key}`],
    });
    id = rows[0]?.id;
  }
}
