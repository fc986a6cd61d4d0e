import { MINUTE_MS } from '@portal/contract';
import { backlogOf } from '@portal/server/platform/jobs/backlog';
import { features, type Portal } from '@portal/server/portal';
import { sql } from 'drizzle-orm';
import type { Clock } from './clock';

const POLL_MS = 250;
/** More runs than any work needs to finish. Work that cannot, for want of a handler say, is left. */
const MAX_RUNS = 100;
/** During a fault work fails each minute, and a month of such retries would take hours. */
const MAX_RUNS_IN_FAULT = 6;

export interface JobDriver {
  /** Waits until no work is running or due. */
  settle(): Promise<void>;
  /** Runs the named schedules once, by default all, and the work that they cause. */
  sync(schedules?: string[]): Promise<void>;
  /** Moves the clock to each moment at which work falls due, up to `moment`, and then syncs. */
  advanceTo(moment: Date): Promise<void>;
  /** Moves the clock as if no server ran meanwhile: all that falls due runs at `moment`. */
  skipTo(moment: Date): Promise<void>;
  stop(): Promise<void>;
}

interface DriverOptions {
  portal: Portal;
  clock: Clock;
  beforeSync(): Promise<void>;
  /** Whether a system that background work calls is misbehaving. */
  hasFault(): boolean;
}

interface Waiting {
  /** It stays the same when work is retried or asks to run again. */
  name: string;
  at: Date;
}

/** Polls the portal's worker in place of its own timers, so that the clock can be moved. */
export function driveJobs({ portal, clock, beforeSync, hasFault }: DriverOptions): JobDriver {
  const { worker, context } = portal;
  const report = (err: unknown): void => context.log.error({ err }, 'running jobs failed');
  let queue: Promise<void> = Promise.resolve();
  let stopped = false;

  const findNext = context.db
    .select({ name: sql<string>`name`, at: sql`at`.mapWith((at: string) => new Date(at)) })
    .from(backlogOf(features))
    .where(sql`name <> all(${sql.placeholder('except')})`)
    .orderBy(sql`at`)
    .limit(1)
    .prepare('next_waiting');

  async function nextWaiting(except: string[] = []): Promise<Waiting | undefined> {
    return (await findNext.execute({ except }))[0];
  }

  async function poll(): Promise<void> {
    const next = await nextWaiting();
    if (next && next.at <= new Date() && !stopped) await worker.startDue();
  }

  /** Work that has used up its runs no longer stops the clock, but runs whenever it does stop. */
  async function runUntil(moment: () => Date): Promise<void> {
    const runs = new Map<string, number>();
    while (!stopped) {
      await worker.finish();
      const limit = hasFault() ? MAX_RUNS_IN_FAULT : MAX_RUNS;
      const usedUp = [...runs].filter(([, count]) => count >= limit).map(([name]) => name);
      const next = await nextWaiting(usedUp);
      // A poll has started something meanwhile, which may add work.
      if (worker.isBusy()) continue;
      if (!next || next.at > moment()) return;
      runs.set(next.name, (runs.get(next.name) ?? 0) + 1);
      clock.advanceTo(next.at);
      await worker.startDue();
    }
  }

  const settle = (): Promise<void> => runUntil(() => new Date());

  async function sync(schedules?: string[]): Promise<void> {
    await beforeSync();
    await worker.runSchedules(schedules);
    await settle();
  }

  function queued(work: () => Promise<void>): Promise<void> {
    const done = queue.then(work);
    queue = done.catch(() => undefined);
    return done;
  }

  function moveClock(moment: Date, runWork: () => Promise<void>): Promise<void> {
    return queued(async () => {
      await runWork();
      clock.advanceTo(moment);
      await sync();
    });
  }

  let polling: Promise<void> | null = null;
  const timers = [
    setInterval(
      () =>
        (polling ??= poll()
          .catch(report)
          .finally(() => (polling = null))),
      POLL_MS,
    ),
    setInterval(() => queued(sync).catch(report), MINUTE_MS),
  ];

  return {
    settle,
    sync: (schedules) => queued(() => sync(schedules)),
    advanceTo: (moment) => moveClock(moment, () => runUntil(() => moment)),
    skipTo: (moment) => moveClock(moment, settle),
    async stop() {
      stopped = true;
      timers.forEach(clearInterval);
      await Promise.all([queue, polling]);
      await worker.finish();
    },
  };
}
