import { and, eq, isNotNull, isNull, lte, or, sql } from 'drizzle-orm';
import { consents, privateEntries } from '../../db/tables';
import type { Tx } from '../../platform/transaction';

/**
 * A record whose merge was undone shows nobody more than it did before: whoever it had revoked or
 * narrowed is revoked again, and private entries stay private. The restored person must be locked.
 */
export async function restoreRefusals(
  tx: Tx,
  restoredId: string,
  survivorId: string,
): Promise<void> {
  const now = new Date();
  await tx.db
    .update(consents)
    .set({ state: 'revoked', version: sql`${consents.version} + 1`, changedAt: now, reportAt: now })
    .where(
      and(
        eq(consents.personId, restoredId),
        eq(consents.state, 'withdrawn'),
        isNotNull(consents.narrowedAt),
        or(isNull(consents.grantedAt), lte(consents.grantedAt, consents.narrowedAt)),
      ),
    );
  // A mark on an entry of the other record has no effect here.
  const marks = await tx.db
    .select()
    .from(privateEntries)
    .where(and(eq(privateEntries.personId, survivorId), eq(privateEntries.private, true)));
  if (marks.length === 0) return;
  await tx.db
    .insert(privateEntries)
    .values(marks.map((mark) => ({ ...mark, personId: restoredId })))
    .onConflictDoNothing();
}
