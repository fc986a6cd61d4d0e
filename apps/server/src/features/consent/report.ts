import { after, MINUTE_MS } from '@portal/contract';
import { eq, ne, sql } from 'drizzle-orm';
import { consents, owedReport } from '../../db/tables';
import { REPORT_LEASE_MS, type StoredReport } from '../../gateways/ehealth';
import type { Context } from '../../platform/context';
import { Rejection } from '../../platform/errors';
import type { JobPayloads } from '../../platform/jobs/catalogue';
import type { OwedWork } from '../../platform/jobs/owed-work';
import type { Tx } from '../../platform/transaction';

/** By then a write that we gave up waiting for is stored or dropped. The feed finds any later one. */
const LATE_WRITE_MS = 10 * MINUTE_MS;

/**
 * A grant that timed out can still be stored after the revocation that followed it. The repeat is a
 * job, because the row's own due time would be cleared by any report in between.
 */
async function report(context: Context, entry: typeof consents.$inferSelect): Promise<void> {
  try {
    await context.ehealth.reportConsent(entry);
  } catch (error) {
    if (error instanceof Rejection) throw error;
    const { reportId } = entry;
    const options = { at: after(Date.now(), LATE_WRITE_MS), key: reportId };
    await context.transact(async (tx) => tx.enqueue('consent.reportAgain', { reportId }, options));
    throw error;
  }
}

export async function reportAgain(
  { db }: Context,
  { reportId }: JobPayloads['consent.reportAgain'],
): Promise<void> {
  await db.update(consents).set({ reportAt: new Date() }).where(eq(consents.reportId, reportId));
}

/**
 * Reports an entry again where the national system has just stored an earlier state of it. Times
 * count to the second, which is all that a server need keep of them.
 */
export async function replaceOutdatedReports(tx: Tx, stored: StoredReport[]): Promise<void> {
  if (stored.length === 0) return;
  await tx.db
    .update(consents)
    .set({ reportAt: new Date() })
    .from(
      sql`json_to_recordset(${JSON.stringify(stored)})
        as stored ("reportId" uuid, "changedAt" timestamptz, permits boolean)`,
    )
    .where(
      sql`${consents.reportId} = stored."reportId"
        and (date_trunc('second', ${consents.changedAt}) > stored."changedAt"
          or (stored.permits and ${consents.state} <> 'granted'))`,
    );
}

const reports: Omit<OwedWork<typeof consents>, 'name'> = {
  lane: 'ehealth',
  table: consents,
  columns: owedReport(consents, consents.reportId),
  leaseMs: REPORT_LEASE_MS,
  run: report,
};

/** After an outage, whatever takes access away reaches the national system first. */
export const consentReports: OwedWork<typeof consents>[] = [
  {
    ...reports,
    name: 'consent.reportRevocation',
    only: ne(consents.state, 'granted'),
    urgent: true,
  },
  { ...reports, name: 'consent.reportGrant', only: eq(consents.state, 'granted') },
];
