import { after, MINUTE_MS } from '@portal/contract';
import { and, inArray, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { persons } from '../../db/tables';
import type { Changes, ConsentNews } from '../../gateways/ehealth';
import type { Context } from '../../platform/context';
import type { Schedule } from '../../platform/jobs/schedules';
import { follow } from '../directory';
import { openedVisitIds } from './opened-visits';
import { tryRefreshRefusals } from './outside-refusals';
import { replaceOutdatedReports } from './report';

/** A failed read keeps the mark back, to be tried again. It gives up, since each run reads from there. */
const RETRY_FOR_MS = 15 * MINUTE_MS;

/** Of these people, or the records that they were merged into, those whom a doctor may be looking at. */
async function withOpenPage(db: Db, personIds: string[]): Promise<string[]> {
  if (personIds.length === 0) return [];
  const ownerId = sql<string>`coalesce(${persons.mergedInto}, ${persons.id})`;
  const isOpen = sql`exists (${openedVisitIds(ownerId, new Date())})`;
  const rows = await db
    .selectDistinct({ id: ownerId })
    .from(persons)
    .where(and(inArray(persons.id, personIds), isOpen));
  return rows.map(({ id }) => id);
}

/** Anybody else's refusals can wait, since they are read again before a record is shown. */
async function* changesSince(
  context: Context,
  mark: string | null,
): AsyncGenerator<Changes<ConsentNews>> {
  const retriedSince = after(Date.now(), -RETRY_FOR_MS).toISOString();
  let reached = mark;
  let heldAt: string | undefined;
  for await (const page of context.ehealth.changedConsents(mark)) {
    const outside = page.items.filter(({ report }) => !report).map(({ personId }) => personId);
    const watched = await withOpenPage(context.db, outside);
    // A merge found on the way is thrown once it is carried out, and the next run has the survivor.
    const wereRead = await Promise.all(watched.map((id) => tryRefreshRefusals(context, id)));
    if (wereRead.includes(false) && reached && reached > retriedSince) heldAt ??= reached;
    reached = page.mark;
    yield { ...page, mark: heldAt ?? page.mark };
  }
}

/** Brings refusals recorded elsewhere to pages that are open, and finds our reports stored out of order. */
export const consentFeed: Schedule = {
  name: 'consent.followChanges',
  everyMs: MINUTE_MS,
  lane: 'ehealth',
  run: (context) =>
    follow(
      context,
      'consents',
      (mark) => changesSince(context, mark),
      (tx, news) =>
        replaceOutdatedReports(
          tx,
          news.flatMap(({ report }) => report ?? []),
        ),
    ),
};
