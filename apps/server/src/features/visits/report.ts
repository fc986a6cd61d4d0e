import { isAskedFor, lookUp } from '../../db/batch';
import { visits } from '../../db/tables';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/transaction';

declare module '../../platform/jobs' {
  interface JobPayloads {
    'visits.report': { visitId: string };
  }
}

const findReport = lookUp(
  (db) =>
    db
      .select({
        id: visits.id,
        personId: visits.personId,
        doctorId: visits.doctorId,
        slotId: visits.slotId,
        serviceType: visits.serviceType,
        status: visits.status,
        start: visits.start,
        end: visits.end,
      })
      .from(visits)
      .where(isAskedFor(visits.id))
      .prepare('find_visit_report'),
  ({ id }) => id,
);

export function enqueueReport(tx: Tx, visitId: string): void {
  tx.enqueue('visits.report', { visitId }, { key: visitId, serialBy: visitId });
}

/** Sends the state of the moment, so a report held up by an outage cannot undo a later one. */
export async function reportVisit(context: Context, payload: { visitId: string }): Promise<void> {
  const report = await findReport(context.db, payload.visitId);
  if (report) await context.ehealth.reportVisit(report);
}
