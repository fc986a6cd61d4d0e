import type { api, Visit } from '@portal/contract';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import type { Call } from '../../platform/http/route';
import { cancelVisit } from './cancel';
import { outcomeRefusal } from './outcome';
import { presentVisit } from './present';
import { mayStopWaiting } from './room';
import { lockView } from './view';
import { readVisitAs } from './viewer';

/** Ends a consultation to which the doctor has not come, with a full refund. A repeat changes nothing. */
export async function stopWaiting(
  context: Context,
  { caller, params }: Call<typeof api.stopWaiting>,
): Promise<Visit> {
  const { view: opened, viewer } = await readVisitAs(context, caller, params.id);
  if (!(await mayStopWaiting(context, caller, viewer, opened))) throw new Refusal('forbidden');
  const ended = await context.transact(async (tx) => {
    const view = await lockView(tx, opened.visit);
    if (view.visit.cancelReason === 'doctor_late') return view;
    const refusal = outcomeRefusal(view, 'doctor_late', new Date());
    if (refusal) throw new Refusal(refusal);
    return cancelVisit(tx, view, 'doctor_late', caller.userId);
  });
  return presentVisit(ended, viewer);
}
