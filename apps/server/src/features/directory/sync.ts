import { SECOND_MS } from '@portal/contract';
import { eq, sql } from 'drizzle-orm';
import { syncMarks } from '../../db/tables';
import type { Changes } from '../../gateways/ehealth';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/transaction';
import { refreshOfferings } from './refresh-offerings';
import { storeDoctors, storeFacilities, storeSlots } from './store';

/** Keeps a statement far below PostgreSQL's limit on parameters, whatever size a page has. */
const BATCH_SIZE = 500;

/** A run stops after the page that it is on by then, since a job must be short. */
const RUN_FOR_MS = 15 * SECOND_MS;

/** Copies what changed in the national system since the last run. */
export async function syncDirectory(context: Context): Promise<void | 'more'> {
  const { ehealth } = context;
  const more =
    (await follow(
      context,
      'facilities',
      (mark) => ehealth.changedFacilities(mark),
      storeFacilities,
    )) ??
    (await follow(context, 'doctors', (mark) => ehealth.changedDoctors(mark), storeDoctors)) ??
    (await follow(context, 'slots', (mark) => ehealth.changedSlots(mark), storeSlots));
  await refreshOfferings(context);
  return more;
}

/** A page commits with its mark, so a run that is cut short resumes where it stopped. */
export async function follow<Item>(
  context: Context,
  feed: typeof syncMarks.$inferSelect.feed,
  changesSince: (mark: string | null) => AsyncIterable<Changes<Item>>,
  store: (tx: Tx, items: Item[]) => Promise<void>,
): Promise<'more' | undefined> {
  const stopAt = performance.now() + RUN_FOR_MS;
  const [last] = await context.db.select().from(syncMarks).where(eq(syncMarks.feed, feed));
  let firstMark: string | undefined;
  for await (const { items, mark } of changesSince(last?.mark ?? null)) {
    await context.transact(async (tx) => {
      // Shorter than PostgreSQL's deadlock timeout: the sync gives way, never a patient's move.
      await tx.db.execute(sql`set local lock_timeout = '500ms'`);
      for (let from = 0; from < items.length; from += BATCH_SIZE) {
        await store(tx, items.slice(from, from + BATCH_SIZE));
      }
      await tx.db
        .insert(syncMarks)
        .values({ feed, mark })
        .onConflictDoUpdate({ target: syncMarks.feed, set: { mark } });
    });
    // Stopping before the mark has moved on would read the same pages for ever.
    if (performance.now() > stopAt && mark > (firstMark ??= mark)) return 'more';
  }
}
