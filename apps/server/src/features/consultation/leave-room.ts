import type { api } from '@portal/contract';
import type { Context } from '../../platform/context';
import type { Call } from '../../platform/http/route';
import { isPresent, lockView, publishVisit, readVisitAs } from '../visits';
import { progressOf, saveProgress } from './progress';
import { alertSeat, deleteSeat, isSeatOf, readSeats } from './seats';

/** A device that has lost its seat changes nothing by leaving. */
export async function leaveRoom(
  context: Context,
  { caller, params, query }: Call<typeof api.leaveRoom>,
): Promise<void> {
  const opened = await readVisitAs(context, caller, params.id);
  await context.transact(async (tx) => {
    const view = await lockView(tx, opened.view.visit);
    const { own, other } = await readSeats(tx, params.id, caller.role);
    if (!own || !isSeatOf(own, caller)) return;
    if (query.session && query.session !== own.session) return;

    await deleteSeat(tx, own);
    const now = new Date();
    if (isPresent(view.consultation, caller.role, now)) {
      await saveProgress(tx, { ...progressOf(view), [`${caller.role}PresentUntil`]: now });
    }
    alertSeat(tx, other);
    publishVisit(tx, view.visit);
  });
}
