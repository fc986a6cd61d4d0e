import { SECOND_MS } from '@portal/contract';
import { eq, sql } from 'drizzle-orm';
import { FEEDS, syncMarks, type FeedName } from '../../../db/tables';
import type { Changes } from '../../../gateways/ehealth';
import type { Context } from '../../../platform/context';
import type { Gauge } from '../../../platform/feature';
import type { Tx } from '../../../platform/transaction';

/** Keeps a statement far below PostgreSQL's limit on parameters, whatever size a page has. */
const BATCH_SIZE = 500;

/** A run stops after the page that it is on by then, since a job must be short. */
export const RUN_FOR_MS = 15 * SECOND_MS;

/** `readAt` is a moment before the items were asked for. */
export type Store<Item> = (tx: Tx, items: Item[], readAt: Date) => Promise<void>;

/** The wait is shorter than PostgreSQL's deadlock timeout: the sync gives way, never a patient's move. */
export async function giveWayToUsers(tx: Tx): Promise<void> {
  await tx.db.execute(sql`set local lock_timeout = '500ms'`);
}

/** A page commits with its mark, so a run that is cut short resumes where it stopped. */
export async function follow<Item>(
  context: Context,
  feed: FeedName,
  changesSince: (mark: string | null) => AsyncIterable<Changes<Item>>,
  store: Store<Item>,
): Promise<'more' | undefined> {
  const stopAt = performance.now() + RUN_FOR_MS;
  const [last] = await context.db.select().from(syncMarks).where(eq(syncMarks.feed, feed));
  let firstMark: string | undefined;
  let readAt = new Date();
  for await (const { items, mark } of changesSince(last?.mark ?? null)) {
    await context.transact(async (tx) => {
      if (items.length > 0) await giveWayToUsers(tx);
      for (let from = 0; from < items.length; from += BATCH_SIZE) {
        await store(tx, items.slice(from, from + BATCH_SIZE), readAt);
      }
      await tx.db
        .insert(syncMarks)
        .values({ feed, mark })
        .onConflictDoUpdate({ target: syncMarks.feed, set: { mark } });
    });
    // Stopping before the mark has moved on would read the same pages for ever.
    if (performance.now() > stopAt && mark > (firstMark ??= mark)) return 'more';
    readAt = new Date();
  }
}

/** What has never happened counts from 1970, so that it trips any alarm. */
export function secondsSince(moment: Date | string | undefined): number {
  return (Date.now() - new Date(moment ?? 0).getTime()) / SECOND_MS;
}

export const feedAge: Gauge = {
  name: 'feed_age_seconds',
  help: 'How far the portal is behind each of the national system’s change feeds',
  label: 'feed',
  async read({ db }) {
    const marks = await db.select().from(syncMarks);
    const markOf = (name: FeedName): string | undefined =>
      marks.find(({ feed }) => feed === name)?.mark;
    return Object.fromEntries(FEEDS.map((feed) => [feed, secondsSince(markOf(feed))]));
  },
};
