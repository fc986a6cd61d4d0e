import { and, eq } from 'drizzle-orm';
import { isAccountActingFor } from '../../db/guardianship';
import { persons, smsOutbox, users, type MergeRow, type UserRow } from '../../db/tables';
import type { Tx } from '../../platform/transaction';
import { unlink } from './link';

async function lockAccountOf(tx: Tx, personId: string): Promise<UserRow | undefined> {
  const [user] = await tx.db
    .select()
    .from(users)
    .where(eq(users.personId, personId))
    .for('no key update');
  return user;
}

/**
 * A merged person's account follows the survivor if that lists its phone and has no account yet, and
 * is unlinked otherwise. Gives the id of an account that followed.
 */
export async function moveAccount(
  tx: Tx,
  formerId: string,
  survivorId: string,
): Promise<string | null> {
  // The survivor's copy has just been replaced, and may no longer bear out its own account.
  tx.enqueue('accounts.reviewLink', { personId: survivorId }, { key: survivorId });
  const user = await lockAccountOf(tx, formerId);
  if (!user) return null;
  const [survivor] = await tx.db
    .select({ phones: persons.phones, userId: users.id })
    .from(persons)
    .leftJoin(users, eq(users.personId, persons.id))
    .where(eq(persons.id, survivorId));
  if (!survivor?.phones.includes(user.phone) || survivor.userId) {
    await unlink(tx, user.id);
    return null;
  }
  await tx.db.update(users).set({ personId: survivorId }).where(eq(users.id, user.id));
  return user.id;
}

/**
 * When a merge is undone, any account but the one that the survivor had before may be the other
 * person's, and must identify again. Tells whether the survivor still has an account.
 */
export async function unlinkUnlessOwn(
  tx: Tx,
  { survivorsUserId }: MergeRow,
  survivorId: string,
): Promise<boolean> {
  const user = await lockAccountOf(tx, survivorId);
  if (user?.id === survivorsUserId) return true;
  if (user) await unlink(tx, user.id);
  return false;
}

export async function moveTextMessages(
  tx: Tx,
  formerId: string,
  survivorId: string,
): Promise<void> {
  await tx.db
    .update(smsOutbox)
    .set({ personId: survivorId })
    .where(and(isAccountActingFor(smsOutbox.userId, survivorId), eq(smsOutbox.personId, formerId)));
}
