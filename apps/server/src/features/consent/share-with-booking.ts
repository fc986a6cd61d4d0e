import { ALL_PARTS, intersectScopes, showsMore, type SharingChoice } from '@portal/contract';
import type { VisitRow } from '../../db/tables';
import type { PatientCaller } from '../../platform/context';
import type { Tx } from '../../platform/transaction';
import { readerOf, scopeFor } from './present-access';
import { shareVisit } from './share-visit';
import { addSharing } from './sharings';
import { loadStanding } from './standing';
import { decideForVisit } from './visit-access';

/**
 * Stores the choice made at Confirm, if any. It belongs in the booking's transaction, so that no wider
 * access exists before it and none remains if the booking fails.
 */
export async function shareWithBooking(
  tx: Tx,
  caller: PatientCaller,
  visit: VisitRow,
  { sharing, allowAccess }: { sharing?: SharingChoice; allowAccess?: boolean },
): Promise<void> {
  const choice = sharing ?? (allowAccess ? { parts: ALL_PARTS } : undefined);
  if (choice) await shareVisit(tx, caller, visit, choice);
}

/**
 * After a lost reply, the patient may choose less and confirm again. A repeat only takes away, since
 * a late one must not undo a revocation. The person's row must be locked.
 */
export async function narrowWithRepeat(
  tx: Tx,
  caller: PatientCaller,
  visit: VisitRow,
  { parts, includePrivate = false, narrowOthers }: SharingChoice,
): Promise<void> {
  const chosen = { parts, includePrivate };
  const decision = await decideForVisit(tx.db, visit, new Date());
  const seen = scopeFor(readerOf(caller, visit.personId), decision);
  if (!showsMore(seen, chosen)) return;
  await shareVisit(tx, caller, visit, { ...intersectScopes(seen, chosen), narrowOthers });
}

/**
 * Keeps a visit that changed facility without the patient's act to what its doctor saw before, since
 * facilities can have different parts. The person's row must be locked.
 */
export async function limitToFormerAccess(
  tx: Tx,
  before: VisitRow,
  visit: VisitRow,
): Promise<void> {
  const now = new Date();
  const seen = await decideForVisit(tx.db, before, now);
  if (!showsMore(await decideForVisit(tx.db, visit, now), seen)) return;
  const { id: visitId, personId, doctorId } = visit;
  const { choiceTime: chosenAt } = await loadStanding(tx.db, personId);
  const { parts, includePrivate } = seen;
  await addSharing(tx, {
    personId,
    doctorId,
    visitId,
    parts,
    includePrivate,
    decidesAlone: false,
    chosenAt,
  });
}
