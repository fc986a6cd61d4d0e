import { after, MINUTE_MS, SECOND_MS } from '@portal/contract';
import type { Db } from '../../db/database';
import { oncePer } from '../../db/once-per';
import type { Context } from '../context';
import { Rejection } from '../errors';
import { logFailure } from '../log';
import type { Runner } from './job-runner';
import { claimedOf, createLeases, type Claimed, type Outcome } from './leases';
import type { OwedWork } from './owed-work';

const LONGEST_RETRY_DELAY_MS = MINUTE_MS;

const leasesOn = oncePer((db: Db) => oncePer((work: OwedWork) => createLeases(db, work)));

/** What `runLeased` has started and not finished. The worker waits for it like its own work. */
export const leasedRunsOf = oncePer<Context, Set<Promise<unknown>>>(() => new Set());

async function attempt(context: Context, work: OwedWork, claimed: Claimed): Promise<Outcome> {
  try {
    const nextAt = (await work.run(context, claimed.row)) ?? null;
    return { nextAt, failures: 0, rejection: null };
  } catch (err) {
    const about = { work: work.name, id: claimed.key };
    if (err instanceof Rejection && work.columns.rejection) {
      logFailure(context.log, err, 'work was set aside', about);
      return { nextAt: null, failures: 0, rejection: err.code };
    }
    logFailure(context.log, err, 'work will be retried', about);
    const delayMs = Math.min(SECOND_MS * 2 ** claimed.failures, LONGEST_RETRY_DELAY_MS);
    return { nextAt: after(Date.now(), delayMs), failures: claimed.failures + 1, rejection: null };
  }
}

async function perform(context: Context, work: OwedWork, claimed: Claimed): Promise<Outcome> {
  const outcome = await attempt(context, work, claimed);
  await leasesOn(context.db)(work)
    .release(claimed, outcome)
    .catch((err: unknown) => {
      context.log.warn({ err, work: work.name, id: claimed.key }, 'a lease was left to lapse');
    });
  return outcome;
}

/** Runs a row's work now instead of at the next poll. The caller inserted the row with a lease. */
export async function runLeased(
  context: Context,
  work: OwedWork,
  row: Claimed['row'],
): Promise<void> {
  const running = leasedRunsOf(context);
  const task = perform(context, work, claimedOf(work, row));
  running.add(task);
  await task.finally(() => running.delete(task));
}

/** Does one lane's owed work, at most `width` rows at a time, until `stopping` is aborted. */
export function createOwedRunner(
  context: Context,
  works: OwedWork[],
  width: number,
  stopping: AbortSignal,
): Runner {
  const urgent = works.filter((work) => work.urgent);
  const others = works.filter((work) => !work.urgent);
  const running = new Set<Promise<unknown>>();
  let claiming: Promise<void> | null = null;
  /** The kinds of work that have not been found exhausted since the last poll. */
  const mayBeDue = new Set<OwedWork>();

  function start(work: OwedWork, claimed: Claimed): void {
    const task = perform(context, work, claimed).then(({ failures }) => {
      running.delete(task);
      // Claiming again only when half the lane is free keeps the queries few. After a failure the
      // lane waits for the next poll, so that a long backlog does not flood a system that is down.
      if (mayBeDue.size > 0 && failures === 0 && running.size <= width / 2) void fill();
    });
    running.add(task);
  }

  async function claimAndStart(): Promise<void> {
    // The kinds of work rotate, so that a backlog of one kind cannot starve the others.
    others.push(...others.splice(0, 1));
    for (const work of [...urgent, ...others]) {
      const room = width - running.size;
      if (stopping.aborted || room === 0) return;
      if (!mayBeDue.delete(work)) continue;
      const rows = await leasesOn(context.db)(work).claim(room);
      for (const claimed of rows) start(work, claimed);
      if (rows.length === room) mayBeDue.add(work);
    }
  }

  function fill(): Promise<void> {
    claiming ??= claimAndStart()
      .catch((err: unknown) => context.log.warn({ err }, 'claiming work failed'))
      .finally(() => (claiming = null));
    return claiming;
  }

  function startDue(): Promise<void> {
    for (const work of works) mayBeDue.add(work);
    return fill();
  }

  return { startDue, inProgress: () => (claiming ? [claiming, ...running] : [...running]) };
}
