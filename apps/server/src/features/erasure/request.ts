import { erasureDeadline, type User } from '@portal/contract';
import { and, eq, inArray } from 'drizzle-orm';
import { statement } from '../../db/database';
import { together } from '../../db/pipeline';
import { placeholdersOf } from '../../db/placeholders';
import { erasures, type MergeRow } from '../../db/tables';
import type { Caller, Context } from '../../platform/context';
import { PersonMerged, Refusal } from '../../platform/errors';
import type { Tx } from '../../platform/transaction';
import {
  endDevices,
  lockCallersAccount,
  markForDeletion,
  presentUser,
  readAccount,
  unmarkForDeletion,
} from '../accounts';
import { cancelUnreachableConsultations } from '../visits';
import { lockHousehold } from './household';

const insertErasure = statement((db) =>
  db
    .insert(erasures)
    .values(placeholdersOf(erasures, ['userId', 'personId', 'requestedAt', 'dueAt']))
    .prepare('insert_erasure'),
);

export function requestDeletion(context: Context, caller: Caller): Promise<User> {
  const { userId, personId } = caller;
  return context.transact(async (tx) => {
    const household = await lockHousehold(tx, personId);
    const user = await lockCallersAccount(tx, caller);
    if (user.personId !== personId) throw new PersonMerged();
    if (user.deletionRequestedAt) throw new Refusal('deletion_pending');
    const requestedAt = new Date();
    const dueAt = erasureDeadline(requestedAt);
    await together([
      markForDeletion(tx, userId, requestedAt),
      endDevices(tx, userId),
      // The person is named here, since the account may be unlinked by the time it is erased.
      insertErasure(tx.db).execute({ userId, personId, requestedAt, dueAt }),
    ]);
    for (const id of household) await cancelUnreachableConsultations(tx, id);
    return presentUser(context.settings, await readAccount(tx.db, userId), { identified: true });
  });
}

export function withdrawDeletion(context: Context, caller: Caller): Promise<void> {
  const { userId } = caller;
  return context.transact(async (tx) => {
    const user = await lockCallersAccount(tx, caller);
    if (!user.deletionRequestedAt) return;
    await unmarkForDeletion(tx, userId);
    await tx.db.delete(erasures).where(eq(erasures.userId, userId));
    tx.publish([`user:${userId}`], { kind: 'me', id: userId });
    tx.disconnect([`user:${userId}`]);
  });
}

/** Lets erasures that are still to be done follow a merged record to its survivor. */
export async function moveErasures(tx: Tx, formerId: string, survivorId: string): Promise<void> {
  await tx.db.update(erasures).set({ personId: survivorId }).where(eq(erasures.personId, formerId));
}

/** When a merge is undone, a request by the account that came with it must not erase the survivor. */
export async function returnErasures(
  tx: Tx,
  { formerId, followerUserIds }: MergeRow,
  survivorId: string,
): Promise<void> {
  await tx.db
    .update(erasures)
    .set({ personId: formerId })
    .where(and(eq(erasures.personId, survivorId), inArray(erasures.userId, followerUserIds)));
}
