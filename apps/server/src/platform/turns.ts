import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { batched, isAskedFor } from '../db/batch';
import type { Db } from '../db/database';
import { jobTurns } from '../db/tables';

export interface Turns {
  /** Runs `work` after this server's other work of that name. False if another server has the turn. */
  run(name: string, work: () => Promise<void>): Promise<boolean>;
  /** Renews this server's turns, and ends those that nobody has renewed since `moment`. */
  free(moment: Date): Promise<void>;
}

/**
 * Keeps jobs about one thing from running at the same time, on any server. The job library's named
 * queues would, but only while jobs are fetched one by one, and each fetch locks every queue.
 */
export function createTurns(db: Db): Turns {
  const holder = randomUUID();
  const insert = db
    .insert(jobTurns)
    .select(
      sql`select unnest(${sql.placeholder('names')}::text[]), ${holder}, ${sql.placeholder('now')}`,
    )
    // A turn that this server failed to give back is still its own.
    .onConflictDoUpdate({
      target: jobTurns.name,
      set: { takenAt: sql`excluded.taken_at` },
      setWhere: eq(jobTurns.holder, holder),
    })
    .returning({ name: jobTurns.name })
    .prepare('take_turns');
  const isOwn = and(isAskedFor(jobTurns.name), eq(jobTurns.holder, holder));
  const remove = db.delete(jobTurns).where(isOwn).prepare('end_turns');
  const renew = db
    .update(jobTurns)
    .set({ takenAt: sql`${sql.placeholder('now')}` })
    // A turn that is locked is just being taken or ended.
    .where(
      inArray(
        jobTurns.name,
        db
          .select({ name: jobTurns.name })
          .from(jobTurns)
          .where(isOwn)
          .for('update', { skipLocked: true }),
      ),
    )
    .prepare('renew_turns');

  const take = batched(async (names: readonly string[]) => {
    // In one order on every server, so that two batches cannot wait for each other.
    const taken = await insert.execute({ names: names.toSorted(), now: new Date() });
    return names.map((name) => taken.some((turn) => turn.name === name));
  });
  const end = batched(async (keys: readonly string[]) => {
    await remove.execute({ keys });
    return [...keys];
  });

  async function inTurn(name: string, work: () => Promise<void>): Promise<boolean> {
    if (!(await take(name))) return false;
    await work().finally(() => end(name));
    return true;
  }

  const lastOf = new Map<string, Promise<boolean>>();
  return {
    run(name, work) {
      const start = (): Promise<boolean> => inTurn(name, work);
      const mine = lastOf.get(name)?.then(start, start) ?? start();
      lastOf.set(name, mine);
      return mine.finally(() => lastOf.get(name) === mine && lastOf.delete(name));
    },
    async free(moment) {
      if (lastOf.size > 0) await renew.execute({ keys: [...lastOf.keys()], now: new Date() });
      await db.delete(jobTurns).where(lte(jobTurns.takenAt, moment));
    },
  };
}
