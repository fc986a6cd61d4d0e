import { sql } from 'drizzle-orm';
import { personRefreshes } from '../../db/tables';
import type { Tx } from '../../platform/transaction';

/** Has these known people's records read again, in the national system's lane and with retries. */
export async function requestRefresh(tx: Tx, personIds: string[]): Promise<void> {
  if (personIds.length === 0) return;
  const dueAt = new Date();
  await tx.db
    .insert(personRefreshes)
    .values([...new Set(personIds)].sort().map((personId) => ({ personId, dueAt })))
    .onConflictDoUpdate({ target: personRefreshes.personId, set: { dueAt: sql`excluded.due_at` } });
}
