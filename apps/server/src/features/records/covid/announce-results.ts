import { after, DAY_MS, MINUTE_MS, screens } from '@portal/contract';
import { inArray } from 'drizzle-orm';
import { createHmac } from 'node:crypto';
import type { Db } from '../../../db/database';
import { persons, seenResults } from '../../../db/tables';
import type { Changes, CovidResultNews } from '../../../gateways/ehealth';
import type { Context } from '../../../platform/context';
import type { Schedule } from '../../../platform/jobs/schedules';
import type { Tx } from '../../../platform/transaction';
import { follow } from '../../directory';
import { notifyPerson } from '../../inbox';

/** An older result that is written again, say by a migration, is not news. */
const NEWS_FOR_MS = 14 * DAY_MS;

/** A write to a test, with what the portal knew before it. */
interface Write extends CovidResultNews {
  seen: typeof seenResults.$inferSelect | undefined;
  /** Whom to tell. Nobody, for someone who has never used the portal. */
  patientId: string | undefined;
}

function isFinished(result: CovidResultNews['result'] | null): boolean {
  return result !== null && result !== 'pending' && result !== 'withdrawn';
}

async function toWrites(db: Db, tests: CovidResultNews[]): Promise<Write[]> {
  if (tests.length === 0) return [];
  const testIds = tests.map(({ testId }) => testId);
  const personIds = tests.map(({ personId }) => personId);
  const seen = await db.select().from(seenResults).where(inArray(seenResults.testId, testIds));
  const known = await db.select().from(persons).where(inArray(persons.id, personIds));
  return tests.map((test) => {
    const person = known.find(({ id }) => id === test.personId);
    const patientId = person?.mergedInto ?? person?.id;
    return { ...test, seen: seen.find(({ testId }) => testId === test.testId), patientId };
  });
}

/** A test that is new to the feed may be older than the portal, so its history is asked. */
async function* writesSince(
  { db, ehealth }: Context,
  from: string | null,
): AsyncGenerator<Changes<Write>> {
  for await (const { items, mark } of ehealth.changedCovidResults(from)) {
    const writes = await toWrites(db, items);
    for (const write of writes) {
      if (write.seen || write.revised || !write.patientId) continue;
      const previous = await ehealth.readPreviousResult(write.testId);
      write.revised = isFinished(previous) && previous !== write.result;
    }
    yield { items: writes, mark };
  }
}

async function announce(tx: Tx, secret: string, write: Write): Promise<void> {
  const { testId, result, revised, issuedAt, seen, patientId } = write;
  const digest = createHmac('sha256', secret)
    .update(`result:${testId} ${result}`)
    .digest('base64url');
  const isChanged = seen ? seen.digest !== digest : revised;
  if (!isChanged && (seen || !isFinished(result))) return;
  const changes = seen ? seen.changes + 1 : 0;
  await tx.db
    .insert(seenResults)
    .values({ testId, digest, changes })
    .onConflictDoUpdate({ target: seenResults.testId, set: { digest, changes } });

  if (!patientId || (!isChanged && issuedAt < after(new Date(), -NEWS_FOR_MS))) return;
  const key = isChanged ? 'resultNotices.corrected' : 'resultNotices.ready';
  const once = isChanged ? `${key} ${testId} ${changes}` : `${key} ${testId}`;
  await notifyPerson(tx, patientId, { kind: 'result', key, targetRoute: screens.records, once });
}

/** A notice says that there is a result, or that it changed, and never what it is. */
export const announceResultsJob: Schedule = {
  name: 'records.announceResults',
  everyMs: MINUTE_MS,
  lane: 'ehealth',
  run: (context) =>
    follow(
      context,
      'covid-results',
      (mark) => writesSince(context, mark),
      async (tx, writes) => {
        for (const write of writes) await announce(tx, context.settings.secret, write);
      },
    ),
};
