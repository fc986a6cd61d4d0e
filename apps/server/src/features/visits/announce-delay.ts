import { after, DELAY_REACH_MS, MINUTE_MS, type api, type ReplyOf } from '@portal/contract';
import { and, eq, gt, lte } from 'drizzle-orm';
import { visits } from '../../db/tables';
import type { Context } from '../../platform/context';
import type { Call } from '../../platform/http/route';
import { tellPatient } from './notices';
import { updateArrangements } from './save';
import { lockView } from './view';

/**
 * Puts back the expected time of the doctor's next visits. A delay never shrinks, since a patient who
 * was told of it must not become a no-show by relying on it.
 */
export async function announceDelay(
  context: Context,
  { caller, body: { minutes } }: Call<typeof api.announceDelay>,
): Promise<ReplyOf<typeof api.announceDelay>> {
  const now = new Date();
  const next = await context.db
    .select({ id: visits.id, personId: visits.personId, start: visits.start })
    .from(visits)
    .where(
      and(
        eq(visits.doctorId, caller.doctorId),
        gt(visits.start, after(now, -minutes * MINUTE_MS)),
        lte(visits.start, after(now, DELAY_REACH_MS)),
        eq(visits.status, 'booked'),
      ),
    );

  let delayed = 0;
  for (const found of next) {
    await context.transact(async (tx) => {
      const view = await lockView(tx, found);
      const { status, start, delayMinutes } = view.visit;
      const hasMoved = start.getTime() !== found.start.getTime();
      if (status !== 'booked' || hasMoved || view.consultation?.connectedAt) return;
      delayed++;
      if (delayMinutes >= minutes) return;
      const visit = await updateArrangements(tx, view.visit, { delayMinutes: minutes });
      await tellPatient(tx, { ...view, visit }, 'delayed');
    });
  }
  return { delayed };
}
