import type { Tx } from '../../platform/transaction';
import { unlinkUnlessOwn } from '../accounts';
import { returnInvoices } from '../billing';
import { endForeignGrants, returnConsents } from '../consent';
import { returnErasures } from '../erasure';
import { endFollowersAssociations } from '../people';
import { returnVisits } from '../visits';
import { takeMergeRecord } from './merge-record';

/**
 * Has each feature give back what was made for a record whose merge is undone, and close the
 * survivor's record to whoever came with it. Both people are locked.
 */
export async function restore(tx: Tx, restoredId: string, survivorId: string): Promise<void> {
  const merge = await takeMergeRecord(tx, restoredId);
  const visits = await returnVisits(tx, merge, survivorId);
  const visitIds = visits.map(({ id }) => id);
  await returnInvoices(tx, restoredId, visitIds);
  await returnConsents(tx, merge, survivorId, visits);

  const keepsAccount = await unlinkUnlessOwn(tx, merge, survivorId);
  await endForeignGrants(tx, restoredId, survivorId, keepsAccount ? null : merge.mergedAt);
  await endFollowersAssociations(tx, merge, survivorId);
  await returnErasures(tx, merge, survivorId);
  // The survivor's app fetches everything anew on reconnecting, and so drops what has left.
  tx.disconnect([`person:${survivorId}`]);
}
