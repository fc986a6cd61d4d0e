import { DAY_MS } from '@portal/contract';
import { and, eq, gt, inArray, isNotNull, sql } from 'drizzle-orm';
import { visits } from '../../../db/tables';
import type { Context } from '../../../platform/context';
import { COMPARISON_PAGE_SIZE, comparisonSchedule } from '../../directory';

async function comparePage({ db, ehealth }: Context, afterId: string): Promise<string | null> {
  const page = await db
    .select({ id: visits.id, appointmentId: sql<string>`${visits.reportedId}` })
    .from(visits)
    .where(
      and(
        afterId ? gt(visits.id, afterId) : undefined,
        eq(visits.status, 'booked'),
        gt(visits.start, new Date()),
        isNotNull(visits.reportedId),
      ),
    )
    .orderBy(visits.id)
    .limit(COMPARISON_PAGE_SIZE);
  const deleted = await ehealth.deletedAppointments(page.map((visit) => visit.appointmentId));
  const ids = page.filter((visit) => deleted.includes(visit.appointmentId)).map(({ id }) => id);
  if (ids.length > 0) {
    await db.update(visits).set({ reportAt: new Date() }).where(inArray(visits.id, ids));
  }
  return page[COMPARISON_PAGE_SIZE - 1]?.id ?? null;
}

/** Has a coming visit reported again when its Appointment was deleted. The report decides what follows. */
export const findDeletedAppointments = comparisonSchedule({
  name: 'appointments.all',
  everyMs: DAY_MS,
  comparePage,
});
