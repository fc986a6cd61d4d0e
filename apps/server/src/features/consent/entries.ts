import type { ConsentKey } from '@portal/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { consents, type ConsentRow } from '../../db/tables';
import type { Tx } from '../../platform/transaction';

/** Drops the rest of a row, since a job's payload holds ids only. */
export function keyOf({ personId, granteeType, granteeId }: ConsentKey): ConsentKey {
  return { personId, granteeType, granteeId };
}

export function hasKey(key: ConsentKey): SQL | undefined {
  return and(
    eq(consents.personId, key.personId),
    eq(consents.granteeType, key.granteeType),
    eq(consents.granteeId, key.granteeId),
  );
}

/** Writes entries whole. Only those in `toReport` are sent to the national system. */
export async function saveEntries(
  tx: Tx,
  entries: ConsentRow[],
  toReport: ConsentRow[],
): Promise<void> {
  const now = new Date();
  await tx.db
    .insert(consents)
    .values(entries.map((entry) => ({ ...entry, reportAt: toReport.includes(entry) ? now : null })))
    .onConflictDoUpdate({
      target: [consents.personId, consents.granteeType, consents.granteeId],
      set: {
        state: sql`excluded.state`,
        until: sql`excluded.until`,
        parts: sql`excluded.parts`,
        includePrivate: sql`excluded.include_private`,
        grantedAt: sql`excluded.granted_at`,
        narrowedAt: sql`excluded.narrowed_at`,
        expiryLogged: sql`excluded.expiry_logged`,
        version: sql`excluded.version`,
        changedAt: sql`excluded.changed_at`,
        reportAt: sql`least(${consents.reportAt}, excluded.report_at)`,
      },
    });
}
