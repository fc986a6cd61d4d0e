import type { Tx } from '../../platform/transaction';
import { returnInvoices } from '../billing';
import { returnConsents } from '../consent';
import { returnVisits } from '../visits';

/** Has each feature give back what was made for a record whose merge is undone. Both are locked. */
export async function restore(tx: Tx, restoredId: string, survivorId: string): Promise<void> {
  const visits = await returnVisits(tx, restoredId, survivorId);
  const visitIds = visits.map(({ id }) => id);
  await returnInvoices(tx, restoredId, visitIds);
  await returnConsents(tx, restoredId, survivorId, visits);
  // The survivor's app fetches everything anew on reconnecting, and so drops what has left.
  tx.disconnect([`person:${survivorId}`]);
}
