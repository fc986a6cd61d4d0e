import { and, eq } from 'drizzle-orm';
import { isAccountActingFor } from '../../db/guardianship';
import { persons, smsOutbox, users } from '../../db/tables';
import type { Tx } from '../../platform/transaction';
import { unlink } from './link';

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
  const [user] = await tx.db
    .select()
    .from(users)
    .where(eq(users.personId, formerId))
    .for('no key update');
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
