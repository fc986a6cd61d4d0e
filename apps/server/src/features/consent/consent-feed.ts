import { MINUTE_MS } from '@portal/contract';
import { and, inArray, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { persons } from '../../db/tables';
import type { ConsentNews } from '../../gateways/ehealth';
import type { Context } from '../../platform/context';
import type { JobPayloads } from '../../platform/jobs/catalogue';
import type { Schedule } from '../../platform/jobs/schedules';
import type { Tx } from '../../platform/transaction';
import { follow } from '../directory';
import { recordOwner } from '../people';
import { openedVisitIds } from './opened-visits';
import { refreshRefusals } from './outside-refusals';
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

/**
 * A job, so that a failed read is tried again and holds up no other. Anybody without an open page can
 * wait, since their refusals are read again before a record is shown.
 */
export async function refreshForOpenPage(
  context: Context,
  { personId }: JobPayloads['consent.refreshRefusals'],
): Promise<void> {
  // A merge found on the way is thrown once it is carried out, and the next try has the survivor.
  const [ownerId] = await withOpenPage(context.db, [personId]);
  if (ownerId) await refreshRefusals(context, await recordOwner(context, ownerId));
}

async function storeNews(tx: Tx, news: ConsentNews[]): Promise<void> {
  const outside = news.filter(({ report }) => !report).map(({ personId }) => personId);
  for (const personId of await withOpenPage(tx.db, outside)) {
    tx.enqueue('consent.refreshRefusals', { personId }, { key: personId });
  }
  const reports = news.flatMap(({ report }) => report ?? []);
  await replaceOutdatedReports(tx, reports);
}

/** Brings refusals recorded elsewhere to pages that are open, and finds our reports stored out of order. */
export const consentFeed: Schedule = {
  name: 'consent.followChanges',
  everyMs: MINUTE_MS,
  lane: 'ehealth',
  run: (context) =>
    follow(context, 'consents', (mark) => context.ehealth.changedConsents(mark), storeNews),
};
