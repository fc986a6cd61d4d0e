import { after, DAY_MS, MINUTE_MS, screens } from '@portal/contract';
import { inArray } from 'drizzle-orm';
import { createHmac } from 'node:crypto';
import { persons, seenResults } from '../../../db/tables';
import type { CovidResultNews } from '../../../gateways/ehealth';
import type { Context } from '../../../platform/context';
import type { Schedule } from '../../../platform/jobs/schedules';
import type { Tx } from '../../../platform/transaction';
import { follow } from '../../directory';
import { notifyPerson } from '../../inbox';

/** An older result that is written again, say by a migration, is not news. */
const NEWS_FOR_MS = 14 * DAY_MS;

function firstNotice({
  revised,
  issuedAt,
}: CovidResultNews): `resultNotices.${'ready' | 'corrected'}` | null {
  if (revised) return 'resultNotices.corrected';
  return issuedAt >= after(new Date(), -NEWS_FOR_MS) ? 'resultNotices.ready' : null;
}

async function announce({ settings }: Context, tx: Tx, tests: CovidResultNews[]): Promise<void> {
  const testIds = tests.map(({ testId }) => testId);
  const personIds = tests.map(({ personId }) => personId);
  const seen = await tx.db.select().from(seenResults).where(inArray(seenResults.testId, testIds));
  const known = await tx.db
    .select({ id: persons.id, mergedInto: persons.mergedInto })
    .from(persons)
    .where(inArray(persons.id, personIds));

  for (const test of tests) {
    const { testId, result } = test;
    const before = seen.find((row) => row.testId === testId);
    const digest = createHmac('sha256', settings.secret)
      .update(`result:${testId} ${result}`)
      .digest('base64url');
    if (before ? before.digest === digest : result === 'pending' || result === 'withdrawn')
      continue;
    const changes = before ? before.changes + 1 : 0;
    await tx.db
      .insert(seenResults)
      .values({ testId, digest, changes })
      .onConflictDoUpdate({ target: seenResults.testId, set: { digest, changes } });

    const key = before ? 'resultNotices.corrected' : firstNotice(test);
    const person = known.find(({ id }) => id === test.personId);
    if (!key || !person) continue;
    await notifyPerson(tx, person.mergedInto ?? person.id, {
      kind: 'result',
      key,
      targetRoute: screens.records,
      once: before ? `${key} ${testId} ${changes}` : `${key} ${testId}`,
    });
  }
}

/** A notice says that there is a result, or that it changed, and never what it is. */
export const announceResultsJob: Schedule = {
  name: 'records.announceResults',
  everyMs: MINUTE_MS,
  lane: 'ehealth',
  run: (context) =>
    follow(context, 'covid-results', context.ehealth.changedCovidResults, (tx, tests) =>
      announce(context, tx, tests),
    ),
};
