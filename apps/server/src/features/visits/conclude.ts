import type { Visit } from '@portal/contract';
import { together } from '../../db/pipeline';
import type { Context, DoctorCaller } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import type { Tx } from '../../platform/transaction';
import { voidOrRefundInvoice } from '../billing';
import { tellPatient } from './notices';
import { outcomeRefusal, refundsNoShow, type Outcome } from './outcome';
import { presentVisit } from './present';
import { updateVisit } from './save';
import { lockView, type VisitView } from './view';
import { readVisitAs } from './viewer';

type Marked = Exclude<Outcome, 'doctor_late'>;

/** Marks a visit that was read under its person's lock, or refuses. A repeat changes nothing. */
export async function recordOutcome(tx: Tx, view: VisitView, outcome: Marked): Promise<VisitView> {
  const { visit } = view;
  if (visit.status === outcome) return view;
  const refusal = outcomeRefusal(view, outcome, new Date());
  if (refusal) throw new Refusal(refusal);

  const missed = outcome === 'no_show';
  const [marked] = await together([
    updateVisit(tx, view, { status: outcome }),
    missed && refundsNoShow(view) && voidOrRefundInvoice(tx, visit.id),
    tellPatient(tx, view, missed ? 'noShow' : 'completed'),
  ]);
  return { ...view, visit: marked };
}

export async function concludeVisit(
  context: Context,
  caller: DoctorCaller,
  visitId: string,
  outcome: Marked,
): Promise<Visit> {
  const opened = await readVisitAs(context, caller, visitId);
  const concluded = await context.transact(async (tx) =>
    recordOutcome(tx, await lockView(tx, opened.view.visit), outcome),
  );
  return presentVisit(concluded, opened.viewer);
}
