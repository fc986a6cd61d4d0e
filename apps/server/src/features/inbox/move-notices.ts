import { and, eq } from 'drizzle-orm';
import { isAccountActingFor } from '../../db/guardianship';
import { notifications } from '../../db/tables';
import type { Tx } from '../../platform/transaction';

/** Notices about a merged person open under the survivor's profile. */
export async function moveNotices(tx: Tx, formerId: string, survivorId: string): Promise<void> {
  await tx.db
    .update(notifications)
    .set({ personId: survivorId })
    .where(
      and(
        isAccountActingFor(notifications.userId, survivorId),
        eq(notifications.personId, formerId),
      ),
    );
}
