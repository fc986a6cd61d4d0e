import { MINUTE_MS } from '@portal/contract';
import type { Portal } from '@portal/server/portal';
import type pg from 'pg';
import type { Clock } from './clock';

const POLL_MS = 250;
/** A round ends with its slowest job, so a few may overlap. */
const MAX_ROUNDS = 3;

export interface JobDriver {
  /** Starts whatever is due, without waiting for it. */
  wake(): void;
  /** Waits until no job is running or due. */
  settle(): Promise<void>;
  /** Runs the syncs and sweeps once, and the jobs that they cause. */
  sync(): Promise<void>;
  /** Moves the clock to each waiting job's time in turn, up to `moment`, and then syncs. */
  advanceTo(moment: Date): Promise<void>;
  stop(): Promise<void>;
}

interface DriverOptions {
  portal: Portal;
  pool: pg.Pool;
  clock: Clock;
  beforeSync(): Promise<void>;
}

/** Runs the portal's jobs in rounds, which suits the one-connection database and a movable clock. */
export function driveJobs({ portal, pool, clock, beforeSync }: DriverOptions): JobDriver {
  const { worker, context } = portal;
  const rounds = new Set<Promise<void>>();
  let turn: Promise<void> = Promise.resolve();
  let stopped = false;
  const report = (err: unknown): void => context.log.error({ err }, 'running jobs failed');

  async function nextJobTime(): Promise<Date | null> {
    const { rows } = await pool.query<{ at: Date | null }>(
      `select min(run_at) as at from graphile_worker.jobs
       where locked_at is null and attempts < max_attempts`,
    );
    return rows[0]?.at ?? null;
  }

  async function runIfDue(): Promise<void> {
    const next = await nextJobTime();
    if (next && next <= new Date()) await worker.runDue();
  }

  function wake(): void {
    if (stopped || rounds.size >= MAX_ROUNDS) return;
    const round = runIfDue()
      .catch(report)
      .finally(() => rounds.delete(round));
    rounds.add(round);
  }

  async function runUntil(moment: () => Date): Promise<void> {
    while (!stopped) {
      await Promise.all(rounds);
      const next = await nextJobTime();
      if (rounds.size > 0) continue;
      if (!next || next > moment()) return;
      clock.advanceTo(next);
      wake();
    }
  }

  const settle = (): Promise<void> => runUntil(() => new Date());

  async function sync(): Promise<void> {
    await beforeSync();
    await worker.runRecurring();
    await settle();
  }

  function inTurn(work: () => Promise<void>): Promise<void> {
    const done = turn.then(work);
    turn = done.catch(() => undefined);
    return done;
  }

  const timers = [
    setInterval(wake, POLL_MS),
    setInterval(() => inTurn(sync).catch(report), MINUTE_MS),
  ];

  return {
    wake,
    settle,
    sync: () => inTurn(sync),
    advanceTo: (moment) =>
      inTurn(async () => {
        await runUntil(() => moment);
        clock.advanceTo(moment);
        await sync();
      }),
    async stop() {
      stopped = true;
      timers.forEach(clearInterval);
      await Promise.all([turn, ...rounds]);
    },
  };
}
