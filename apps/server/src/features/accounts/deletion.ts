import { eq, sql } from 'drizzle-orm';
import { statement } from '../../db/database';
import { placeholdersOf } from '../../db/placeholders';
import { users } from '../../db/tables';
import type { Tx } from '../../platform/transaction';

const mark = statement((db) =>
  db
    .update(users)
    .set({ ...placeholdersOf(users, ['deletionRequestedAt']), pushToken: null })
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('mark_for_deletion'),
);

/** An account that waits for its erasure gets no push notifications. */
export async function markForDeletion(tx: Tx, userId: string, requestedAt: Date): Promise<void> {
  await mark(tx.db).execute({ userId, deletionRequestedAt: requestedAt });
}

export async function unmarkForDeletion(tx: Tx, userId: string): Promise<void> {
  await tx.db.update(users).set({ deletionRequestedAt: null }).where(eq(users.id, userId));
}

export async function deleteUser(tx: Tx, userId: string): Promise<void> {
  await tx.db.delete(users).where(eq(users.id, userId));
}
