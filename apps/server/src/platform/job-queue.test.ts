import { after, HOUR_MS } from '@portal/contract';
import { onPostgres, useWorld } from '@portal/sandbox/testing/world';
import { setTimeout } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { addJobs, queuedJob } from './job-queue';
import { createWorker } from './worker';

const world = useWorld();

test.runIf(onPostgres)('a job outlives its twin being taken at the same moment', async () => {
  const { pool } = world.demo.database;
  const job = (news) =>
    queuedJob('test.twin', { news }, { key: 'one', at: after(Date.now(), HOUR_MS) });
  await addJobs(pool, [job('old')]);
  const taker = await pool.connect();
  await taker.query('begin');
  await taker.query(
    `update graphile_worker._private_jobs set locked_at = now() where key = 'test.twin:one'`,
  );

  const adding = addJobs(pool, [job('new')]);
  const waiting = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await pool.query(waiting)).rowCount, { timeout: 20_000 }).toBe(1);
  await taker.query('commit').finally(() => taker.release());
  await adding;

  const { rows } = await pool.query(
    `select payload, locked_at from graphile_worker._private_jobs where key = 'test.twin:one'`,
  );
  expect(rows).toEqual([{ payload: { news: 'new' }, locked_at: null }]);
});

test('a long job keeps its locks while its server lives', async () => {
  const { pool } = world.demo.database;
  const { context } = world.demo.portal;
  let finish;
  const finished = new Promise<void>((resolve) => (finish = resolve));
  const run = vi.fn(() => finished);
  const worker = createWorker(context, pool, [
    { routes: [], recurring: [{ name: 'test.long', everyMs: HOUR_MS, run }] },
  ]);
  await addJobs(pool, [{ ...queuedJob('test.long', {}), queue_name: 'test.long' }]);
  const round = worker.runDue();
  await vi.waitFor(() => expect(run).toHaveBeenCalled(), 20_000);
  const locks = async () => {
    const { rows } = await pool.query(
      `select job.locked_at is not null as job, queue.locked_at is not null as queue
       from graphile_worker._private_jobs job
       join graphile_worker._private_job_queues queue on queue.id = job.job_queue_id
       where queue_name = 'test.long'`,
    );
    return rows;
  };

  const whileRunning = new Date();
  await setTimeout(5);
  await worker.freeAbandoned(whileRunning);
  expect(await locks()).toEqual([{ job: true, queue: true }]);
  finish();
  await round;
  expect(run).toHaveBeenCalledOnce();
});
