import { eq } from 'drizzle-orm';
import { users } from '../../db/tables';
import type { Tx } from '../../platform/transaction';

/** An account that waits for its erasure gets no push notifications. */
export async function markForDeletion(tx: Tx, userId: string, requestedAt: Date): Promise<void> {
  await tx.db
    .update(users)
    .set({ deletionRequestedAt: requestedAt, pushToken: null })
    .where(eq(users.id, userId));
}

export async function unmarkForDeletion(tx: Tx, userId: string): Promise<void> {
  await tx.db.update(users).set({ deletionRequestedAt: null }).where(eq(users.id, userId));
}

export async function deleteUser(tx: Tx, userId: string): Promise<void> {
  await tx.db.delete(users).where(eq(users.id, userId));
}
