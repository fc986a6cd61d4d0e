import { roomOpensAt, type api, type ReplyOf } from '@portal/contract';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import type { Call } from '../../platform/http/route';
import { callRefusal, currentTaker, lockView, publishVisit, readVisitAs } from '../visits';
import { progressOf, saveProgress, withAttempt } from './progress';

/** Gives the doctor the number to phone. Once the room has opened, that is recorded as an attempt. */
export async function takeNumber(
  context: Context,
  { caller, params }: Call<typeof api.readCallNumber>,
): Promise<ReplyOf<typeof api.readCallNumber>> {
  const { view: opened } = await readVisitAs(context, caller, params.id);
  const refusal = callRefusal(opened, new Date());
  if (refusal) throw new Refusal(refusal);
  const taker = await currentTaker(context, opened.visit);
  if (!taker || new Date() < roomOpensAt(opened.visit.start)) return { contact: taker };

  await context.transact(async (tx) => {
    const view = await lockView(tx, opened.visit);
    // The patient may have stopped waiting meanwhile.
    if (view.visit.status !== 'booked') throw new Refusal('visit_closed');
    const progress = progressOf(view);
    const attempts = withAttempt(progress.attempts, view.visit, { kind: 'phone', now: new Date() });
    if (attempts === progress.attempts) return;
    await saveProgress(tx, { ...progress, attempts });
    publishVisit(tx, view.visit);
  });
  return { contact: taker };
}
