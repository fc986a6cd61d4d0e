import { MINUTE_MS } from '@portal/contract';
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
  for await (const page of context.ehealth.changedConsents(mark)) {
    const outside = page.items.filter(({ report }) => !report).map(({ personId }) => personId);
    const watched = await withOpenPage(context.db, outside);
    // A merge found on the way is thrown once it is carried out, and the next run has the survivor.
    await Promise.all(watched.map((personId) => tryRefreshRefusals(context, personId)));
    yield page;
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
