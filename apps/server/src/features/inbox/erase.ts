import { and, eq } from 'drizzle-orm';
import { notifications } from '../../db/tables';
import type { Tx } from '../../platform/transaction';

/** Deletes an account's notices: all of them, or those about one person. */
export async function eraseInbox(tx: Tx, userId: string, aboutPersonId?: string): Promise<void> {
  const about = aboutPersonId === undefined ? undefined : eq(notifications.personId, aboutPersonId);
  await tx.db.delete(notifications).where(and(eq(notifications.userId, userId), about));
  tx.publish([`user:${userId}`], { kind: 'notification', id: userId });
}
