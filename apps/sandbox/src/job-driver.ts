import { MINUTE_MS } from '@portal/contract';
import type { Portal } from '@portal/server/portal';
import type pg from 'pg';
import type { Clock } from './clock';

const POLL_MS = 250;
/** A round ends with its slowest job, so a few may overlap. */
const MAX_ROUNDS = 3;
/** More turns than any job needs to finish. One that cannot, for want of a handler say, is left. */
const MAX_TURNS = 100;
/** During a fault a job fails each minute, and a month of such turns would take hours. */
const MAX_TURNS_IN_FAULT = 6;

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
  /** Whether a system that jobs call is misbehaving. */
  hasFault(): boolean;
}

interface WaitingJob {
  /** It stays the same when a job books its own next turn. */
  name: string;
  at: Date;
}

/** Runs the portal's jobs in rounds, which suits the one-connection database and a movable clock. */
export function driveJobs(options: DriverOptions): JobDriver {
  const { portal, pool, clock, beforeSync, hasFault } = options;
  const { worker, context } = portal;
  const rounds = new Set<Promise<void>>();
  let turn: Promise<void> = Promise.resolve();
  let stopped = false;
  const report = (err: unknown): void => context.log.error({ err }, 'running jobs failed');

  async function nextJob(except: string[] = []): Promise<WaitingJob | undefined> {
    const { rows } = await pool.query<WaitingJob>(
      `select coalesce(key, id::text) as name, run_at as at from graphile_worker.jobs
       where locked_at is null and attempts < max_attempts and coalesce(key, id::text) <> all($1)
       order by run_at limit 1`,
      [except],
    );
    return rows[0];
  }

  async function runIfDue(): Promise<void> {
    const next = await nextJob();
    if (next && next.at <= new Date()) await worker.runDue();
  }

  function wake(): void {
    if (stopped || rounds.size >= MAX_ROUNDS) return;
    const round = runIfDue()
      .catch(report)
      .finally(() => rounds.delete(round));
    rounds.add(round);
  }

  /** A job that has used up its turns no longer stops the clock, but runs whenever it does stop. */
  async function runUntil(moment: () => Date): Promise<void> {
    const turns = new Map<string, number>();
    while (!stopped) {
      await Promise.all(rounds);
      const limit = hasFault() ? MAX_TURNS_IN_FAULT : MAX_TURNS;
      const usedUp = [...turns].filter(([, taken]) => taken >= limit).map(([name]) => name);
      const next = await nextJob(usedUp);
      if (rounds.size > 0) continue;
      if (!next || next.at > moment()) return;
      turns.set(next.name, (turns.get(next.name) ?? 0) + 1);
      clock.advanceTo(next.at);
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
