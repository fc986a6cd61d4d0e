import {
  addToDay,
  after,
  consentId,
  endOfDay,
  HOUR_MS,
  screens,
  startOfDay,
  type ConsentKey,
} from '@portal/contract';
import { consents } from '../../db/tables';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/transaction';
import { notifyPerson } from '../inbox';
import { lockPeople } from '../people';
import { announceChange } from './announce';
import { findEntry } from './choices';
import { isLive } from './decide';
import { hasKey, keyOf } from './entries';
import { loadStanding, type Entry } from './standing';
import { logEvents } from './write-log';

const WARNING_DAYS = 3;
const WARNING_TIME_OF_DAY_MS = 9 * HOUR_MS;

/** Access ends by the clock alone. These jobs only tell people and write the log. */
export function scheduleEnd(tx: Tx, entry: Entry, now: Date): void {
  const { until } = entry;
  if (until === null) return;
  const key = consentId(entry);
  tx.enqueue('consent.expire', keyOf(entry), { at: endOfDay(until), key });
  const at = after(startOfDay(addToDay(until, -WARNING_DAYS, 'day')), WARNING_TIME_OF_DAY_MS);
  if (at > now) tx.enqueue('consent.warnOfEnd', { ...keyOf(entry), until }, { at, key });
}

export async function warnOfEnd(
  context: Context,
  { until, ...key }: ConsentKey & { until: string },
): Promise<void> {
  await context.transact(async (tx) => {
    await lockPeople(tx, [key.personId]);
    const { choices, now } = await loadStanding(tx.db, key.personId);
    const entry = findEntry(choices, key.granteeType, key.granteeId);
    if (entry?.until !== until || !isLive(entry, now)) return;
    await notifyPerson(tx, key.personId, {
      kind: 'consent',
      key: 'consentNotices.ending',
      params: { grantee: entry.grantee.name, until },
      targetRoute: screens.consents,
      once: `consent-ending:${consentId(key)}:${until}`,
    });
  });
}

/** Logs a grant's expiry once, at the instant it happened. False when there is none to log. */
export async function logExpiry(tx: Tx, entry: Entry, now: Date): Promise<boolean> {
  const { personId, grantee, until } = entry;
  if (until === null || entry.expiryLogged || isLive(entry, now)) return false;
  await tx.db.update(consents).set({ expiryLogged: true }).where(hasKey(entry));
  await logEvents(tx, personId, [{ kind: 'expired', at: endOfDay(until), grantee, until }]);
  return true;
}

export async function expireConsent(context: Context, key: ConsentKey): Promise<void> {
  await context.transact(async (tx) => {
    await lockPeople(tx, [key.personId]);
    const standing = await loadStanding(tx.db, key.personId);
    const entry = findEntry(standing.choices, key.granteeType, key.granteeId);
    if (entry && (await logExpiry(tx, entry, standing.now))) {
      await announceChange(tx, standing, [entry.grantee]);
    }
  });
}
