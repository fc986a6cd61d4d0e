import type { Tx } from '../../platform/transaction';
import { moveAccount, moveTextMessages } from '../accounts';
import { moveInvoices, movePayer } from '../billing';
import { moveConsents } from '../consent';
import { moveErasures } from '../erasure';
import { moveNotices } from '../inbox';
import { moveAssociations } from '../people';
import { moveVisits } from '../visits';
import { recordMerge } from './merge-record';

/**
 * Has each feature file under the survivor what it holds of a merged person. Both are locked, and
 * the survivor's copy is already saved. A feature that keeps rows by person must be called here.
 */
export async function moveToSurvivor(tx: Tx, formerId: string, survivorId: string): Promise<void> {
  await recordMerge(tx, formerId, survivorId);
  await moveVisits(tx, formerId, survivorId);
  await moveInvoices(tx, formerId, survivorId);
  await moveConsents(tx, formerId, survivorId);

  const userId = await moveAccount(tx, formerId, survivorId);
  if (userId) await movePayer(tx, userId, formerId, survivorId);
  await moveAssociations(tx, formerId, survivorId, { withAccount: userId !== null });
  await moveErasures(tx, formerId, survivorId);
  // These are found through the survivor's account and guardians, so they come after both.
  await moveNotices(tx, formerId, survivorId);
  await moveTextMessages(tx, formerId, survivorId);

  // A socket's rooms are fixed when it connects. The app fetches everything anew on reconnecting.
  tx.publish([`person:${formerId}`], { kind: 'me', id: survivorId });
  tx.disconnect([`person:${formerId}`, `person:${survivorId}`]);
}
