import { addToDay, after, ALL_PARTS, endOfDay, HOUR_MS, startOfDay } from '@portal/contract';
import { sql } from 'drizzle-orm';
import { statement } from '../../db/database';
import { placeholdersOf } from '../../db/placeholders';
import { consents, type ConsentRow } from '../../db/tables';
import type { Tx } from '../../platform/transaction';

const WARNING_DAYS = 3;
const WARNING_TIME_OF_DAY_MS = 9 * HOUR_MS;

/** When the patient is told that a grant with this last day ends soon. */
export function warningTime(until: string): Date {
  return after(startOfDay(addToDay(until, -WARNING_DAYS, 'day')), WARNING_TIME_OF_DAY_MS);
}

/** The warning if it is still to come, and otherwise the expiry. */
export function nextEndStep({ until }: Pick<ConsentRow, 'until'>, now: Date): Date | null {
  if (until === null) return null;
  const warning = warningTime(until);
  return warning > now ? warning : endOfDay(until);
}

/** Whether a grant gives less than a visit would by itself. */
export function isLimited({ until, parts }: Pick<ConsentRow, 'until' | 'parts'>): boolean {
  return until !== null || parts.length < ALL_PARTS.length;
}

const terms = placeholdersOf(consents, [
  'state',
  'until',
  'parts',
  'includePrivate',
  'grantedAt',
  'narrowedAt',
  'closedSince',
  'expiryLogged',
  'version',
  'changedAt',
]);

const upsert = statement((db) =>
  db
    .insert(consents)
    .values({
      ...terms,
      ...placeholdersOf(consents, ['personId', 'granteeType', 'granteeId', 'reportAt', 'endDueAt']),
    })
    .onConflictDoUpdate({
      target: [consents.personId, consents.granteeType, consents.granteeId],
      set: {
        ...terms,
        reportAt: sql`least(${consents.reportAt}, excluded.report_at)`,
        // While the date stays, a warning that is due and not yet sent must not be skipped.
        endDueAt: sql`least(excluded.end_due_at,
          case when ${consents.until} = excluded.until then ${consents.endDueAt} end)`,
      },
    })
    .prepare('save_consent'),
);

/** Writes entries whole. Only those in `toReport` are sent to the national system. */
export async function saveEntries(
  tx: Tx,
  entries: ConsentRow[],
  toReport: ConsentRow[],
): Promise<void> {
  const now = new Date();
  for (const entry of entries) {
    const reportAt = toReport.includes(entry) ? now : null;
    await upsert(tx.db).execute({ reportAt, endDueAt: nextEndStep(entry, now), ...entry });
  }
}
