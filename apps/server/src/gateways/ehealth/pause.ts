import { SECOND_MS } from '@portal/contract';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { outsidePauses } from '../../db/tables';
import { Outage } from '../../platform/errors';
import { Throttled } from '../throttled';

/** How soon a server hears of a pause that another server began. */
const POLL_MS = SECOND_MS;

/**
 * Makes calls to the national system, except during the pause that follows a 429: each refused call
 * would restart its block. Servers share the pause through `db`.
 */
export function createPause(db?: Db): <Result>(call: () => Promise<Result>) => Promise<Result> {
  let untilMs = 0;
  let poll: { at: number; done: Promise<void> } | undefined;

  async function load(from: Db): Promise<void> {
    const [row] = await from
      .select()
      .from(outsidePauses)
      .where(eq(outsidePauses.system, 'ehealth'));
    untilMs = Math.max(untilMs, row?.until.getTime() ?? 0);
  }

  async function begin(until: Date): Promise<void> {
    untilMs = Math.max(untilMs, until.getTime());
    await db
      ?.insert(outsidePauses)
      .values({ system: 'ehealth', until })
      .onConflictDoUpdate({
        target: outsidePauses.system,
        set: { until: sql`greatest(${outsidePauses.until}, excluded.until)` },
      });
  }

  return async (call) => {
    const at = performance.now();
    if (db && (!poll || at - poll.at >= POLL_MS)) poll = { at, done: load(db) };
    await poll?.done;
    if (Date.now() < untilMs) throw new Outage('ehealth', 'paused after status 429');
    try {
      return await call();
    } catch (error) {
      if (error instanceof Throttled) await begin(error.until);
      throw error;
    }
  };
}
