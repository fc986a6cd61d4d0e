import { owedReport, visits } from '../../db/tables';
import { REPORT_LEASE_MS } from '../../gateways/ehealth';
import type { OwedWork } from '../../platform/jobs/owed-work';

export const visitReports: OwedWork<typeof visits> = {
  name: 'visits.report',
  lane: 'ehealth',
  table: visits,
  columns: owedReport(visits, visits.id),
  leaseMs: REPORT_LEASE_MS,
  run: ({ ehealth }, visit) => ehealth.reportVisit(visit),
};
