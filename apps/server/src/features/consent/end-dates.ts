import { consentId, endOfDay, screens, SECOND_MS, type ConsentKey } from '@portal/contract';
import { and, eq } from 'drizzle-orm';
import { consents } from '../../db/tables';
import type { Context } from '../../platform/context';
import type { OwedWork } from '../../platform/jobs/owed-work';
import type { Tx } from '../../platform/transaction';
import { notifyPerson } from '../inbox';
import { lockPeople } from '../people';
import { announceChange } from './announce';
import { isLive } from './decide';
import { nextEndStep, warningTime } from './entries';
import { loadStanding, type Entry } from './standing';
import { logEvents } from './write-log';

/** Logs a grant's expiry once, at the instant it happened. False when there is none to log. */
export async function logExpiry(tx: Tx, entry: Entry, now: Date): Promise<boolean> {
  const { personId, grantee, until } = entry;
  if (until === null || entry.expiryLogged || isLive(entry, now)) return false;
  await tx.db
    .update(consents)
    .set({ expiryLogged: true })
    .where(
      and(
        eq(consents.personId, personId),
        eq(consents.granteeType, grantee.type),
        eq(consents.granteeId, grantee.id),
      ),
    );
  await logEvents(tx, personId, [{ kind: 'expired', at: endOfDay(until), grantee, until }]);
  return true;
}

function warnOfEnd(tx: Tx, entry: Entry, until: string): Promise<void> {
  return notifyPerson(tx, entry.personId, {
    kind: 'consent',
    key: 'consentNotices.ending',
    params: { grantee: entry.grantee.name, until },
    targetRoute: screens.consents,
    once: `consent-ending:${consentId(entry)}:${until}`,
  });
}

/** Goes by the entry as it is now, so running late, twice or after a change does no harm. */
function followEndDate(context: Context, key: ConsentKey): Promise<Date | null> {
  return context.transact(async (tx) => {
    await lockPeople(tx, [key.personId]);
    const standing = await loadStanding(tx.db, key.personId);
    const { now } = standing;
    const entry = standing.choices.entry(key.granteeType, key.granteeId);
    if (!entry?.until) return null;
    if (!isLive(entry, now)) {
      if (await logExpiry(tx, entry, now)) announceChange(tx, standing, [entry.grantee]);
      return null;
    }
    if (now >= warningTime(entry.until)) await warnOfEnd(tx, entry, entry.until);
    return nextEndStep(entry, now);
  });
}

/** Access ends by the clock alone. This work only tells people and writes the log. */
export const endingConsents: OwedWork<typeof consents> = {
  name: 'consent.endDate',
  lane: 'local',
  table: consents,
  columns: {
    key: consents.reportId,
    dueAt: consents.endDueAt,
    lease: consents.endLease,
    failures: consents.endFailures,
  },
  leaseMs: 30 * SECOND_MS,
  run: followEndDate,
};
