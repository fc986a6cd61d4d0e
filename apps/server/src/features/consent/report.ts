import { consentId, type ConsentKey } from '@portal/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import { consents } from '../../db/tables';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/transaction';

declare module '../../platform/jobs' {
  interface JobPayloads {
    'consent.report': ConsentKey;
  }
}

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

export function enqueueReport(tx: Tx, entry: ConsentKey): void {
  const id = consentId(entry);
  tx.enqueue('consent.report', keyOf(entry), { key: id, serialBy: id });
}

/** Sends the entry as it is now, one report at a time, so a late retry cannot undo a revocation. */
export async function reportConsent({ db, ehealth }: Context, key: ConsentKey): Promise<void> {
  const [row] = await db.select().from(consents).where(hasKey(key));
  if (row) await ehealth.reportConsent(row);
}
