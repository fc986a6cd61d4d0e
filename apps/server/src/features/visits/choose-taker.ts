import type { api, VisitDetail } from '@portal/contract';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import type { Call } from '../../platform/http/route';
import { chosenTakerUserId } from './call-takers';
import { readVisit } from './read-visit';
import { updateArrangements } from './save';
import { lockView } from './view';
import { readVisitAs } from './viewer';

export async function chooseCallTaker(
  context: Context,
  { caller, params, body }: Call<typeof api.chooseCallTaker>,
): Promise<VisitDetail> {
  const { view, viewer } = await readVisitAs(context, caller, params.id);
  if (view.visit.serviceType !== 'consultation') throw new Refusal('forbidden');
  await context.transact(async (tx) => {
    const { visit } = await lockView(tx, view.visit);
    if (visit.status !== 'booked') throw new Refusal('visit_closed');
    const callTakerUserId = await chosenTakerUserId(tx.db, viewer, visit, body.personId);
    await updateArrangements(tx, visit, { callTakerUserId });
  });
  return readVisit(context, caller, params.id);
}
