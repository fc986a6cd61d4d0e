import { MINUTE_MS } from '@portal/contract';
import { and, eq, inArray, isNotNull, isNull, or } from 'drizzle-orm';
import { persons } from '../../db/tables';
import type { PersonNews } from '../../gateways/ehealth';
import type { Schedule } from '../../platform/jobs/schedules';
import type { Tx } from '../../platform/transaction';
import { follow } from '../directory';
import { requestRefresh } from '../people';

/** Other changes to a record can wait until its holder needs them. */
async function refreshAffected(tx: Tx, news: PersonNews[]): Promise<void> {
  const mergedOrClosed = news
    .filter(({ active, mergedWith }) => !active || mergedWith.length > 0)
    .flatMap(({ personId, mergedWith }) => [personId, ...mergedWith]);
  const open = news.filter(({ active }) => active).map(({ personId }) => personId);
  const reopened = and(inArray(persons.id, open), eq(persons.active, false));
  const mayMerge = and(
    isNull(persons.mergedInto),
    or(inArray(persons.id, mergedOrClosed), reopened),
  );
  // A merge is undone or corrected by a change to either of its records.
  const ids = news.map(({ personId }) => personId);
  const mayUnmerge = and(
    isNotNull(persons.mergedInto),
    or(inArray(persons.id, ids), inArray(persons.mergedInto, ids)),
  );
  const affected = await tx.db
    .select({ id: persons.id })
    .from(persons)
    .where(or(mayMerge, mayUnmerge));
  await requestRefresh(
    tx,
    affected.map(({ id }) => id),
  );
}

/** Finds the merges, undone merges and deaths of people who do not open the app. */
export const followPeople: Schedule = {
  name: 'merging.followPeople',
  everyMs: MINUTE_MS,
  lane: 'ehealth',
  run: (context) => follow(context, 'people', context.ehealth.changedPeople, refreshAffected),
};
