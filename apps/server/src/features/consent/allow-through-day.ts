import { dayOf } from '@portal/contract';
import type { PatientCaller } from '../../platform/context';
import type { Tx } from '../../platform/transaction';
import { changeConsent } from './change-consent';
import { onTheDay } from './decide';
import { decideForVisit, type VisitLike } from './visit-access';

/**
 * The one tap beside Confirm. It belongs in the booking's transaction, with the person locked, so
 * that it stands only if the booking does. It never shortens access that already covers the day.
 */
export async function allowThroughDay(
  tx: Tx,
  caller: PatientCaller,
  visit: VisitLike,
): Promise<void> {
  const moment = onTheDay(visit, new Date());
  if ((await decideForVisit(tx.db, visit, moment)).allowed) return;
  const key = { personId: visit.personId, granteeId: visit.doctorId };
  const choice = { granted: true, until: dayOf(moment) };
  await changeConsent(tx, caller, { ...key, granteeType: 'doctor' }, choice);
}
