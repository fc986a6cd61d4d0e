import { eq, ne } from 'drizzle-orm';
import { consents, owedReport } from '../../db/tables';
import { REPORT_LEASE_MS } from '../../gateways/ehealth';
import type { OwedWork } from '../../platform/jobs/owed-work';

const reports: Omit<OwedWork<typeof consents>, 'name'> = {
  lane: 'ehealth',
  table: consents,
  columns: owedReport(consents, consents.reportId),
  leaseMs: REPORT_LEASE_MS,
  run: ({ ehealth }, entry) => ehealth.reportConsent(entry),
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
