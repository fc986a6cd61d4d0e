import { after, MINUTE_MS } from '@portal/contract';
import { eq, ne } from 'drizzle-orm';
import { consents, owedReport } from '../../db/tables';
import { REPORT_LEASE_MS } from '../../gateways/ehealth';
import type { Context } from '../../platform/context';
import { Rejection } from '../../platform/errors';
import type { JobPayloads } from '../../platform/jobs/catalogue';
import type { OwedWork } from '../../platform/jobs/owed-work';

/** By then the national system has either stored or dropped a write that we gave up waiting for. */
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
