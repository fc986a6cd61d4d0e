import { erasureDeadline, type User } from '@portal/contract';
import { and, eq, isNull } from 'drizzle-orm';
import { users } from '../../db/tables';
import type { Caller, Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { endDevices, presentUser, readAccount } from '../accounts';
import { cancelUnreachableConsultations } from '../visits';
import { lockHousehold } from './household';

export function requestDeletion(context: Context, { userId, personId }: Caller): Promise<User> {
  return context.transact(async (tx) => {
    const household = await lockHousehold(tx, personId);
    const now = new Date();
    const { rowCount } = await tx.db
      .update(users)
      .set({ deletionRequestedAt: now, pushToken: null })
      .where(and(eq(users.id, userId), isNull(users.deletionRequestedAt)));
    if (!rowCount) throw new Refusal('deletion_pending');

    await endDevices(tx, userId);
    for (const id of household) await cancelUnreachableConsultations(tx, id);
    // The person is named here, since the account may be unlinked by the time it is erased.
    tx.enqueue('erasure.erase', { userId, personId }, { at: erasureDeadline(now), key: userId });
    return presentUser(context.settings, await readAccount(tx.db, userId));
  });
}

export function withdrawDeletion(context: Context, caller: Caller): Promise<void> {
  const { userId } = caller;
  return context.transact(async (tx) => {
    const { rowCount } = await tx.db
      .update(users)
      .set({ deletionRequestedAt: null })
      .where(eq(users.id, userId));
    if (!rowCount) throw new Refusal('unauthorized');
    if (!caller.deletionRequestedAt) return;
    tx.publish([`user:${userId}`], { kind: 'me', id: userId });
    tx.disconnect([`user:${userId}`]);
  });
}
