import { setTimeout } from 'node:timers/promises';

/** Waits for `work` no longer than `ms`, and gives undefined if it is late. The work carries on. */
export async function waitAtMost<Result>(
  ms: number,
  work: Promise<Result>,
): Promise<Result | undefined> {
  const done = new AbortController();
  const timeUp = setTimeout(Math.max(ms, 0), undefined, done).catch(() => undefined);
  return Promise.race([work, timeUp]).finally(() => done.abort());
}
