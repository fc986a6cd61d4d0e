import { and, eq, not } from 'drizzle-orm';
import { isAccountActingFor } from '../../db/guardianship';
import { merges, users, type MergeRow } from '../../db/tables';
import type { Tx } from '../../platform/transaction';

/** Notes whose accounts are whose, before a merge moves any. */
export async function recordMerge(tx: Tx, formerId: string, survivorId: string): Promise<void> {
  const [own] = await tx.db.select().from(users).where(eq(users.personId, survivorId));
  const followers = await tx.db
    .select({ id: users.id })
    .from(users)
    .where(
      and(isAccountActingFor(users.id, formerId), not(isAccountActingFor(users.id, survivorId))),
    );
  await tx.db.insert(merges).values({
    formerId,
    mergedAt: new Date(),
    survivorsUserId: own?.id,
    followerUserIds: followers.map(({ id }) => id),
  });
}

/** Deletes and gives what was noted of a merge. One that is older than the table has no followers. */
export async function takeMergeRecord(tx: Tx, formerId: string): Promise<MergeRow> {
  const [merge] = await tx.db.delete(merges).where(eq(merges.formerId, formerId)).returning();
  return merge ?? { formerId, mergedAt: new Date(), survivorsUserId: null, followerUserIds: [] };
}
