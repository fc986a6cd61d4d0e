import { and, eq, inArray, isNotNull, not, or } from 'drizzle-orm';
import { bankOrders, cards, invoices } from '../../db/tables';
import type { Tx } from '../../platform/transaction';

/** Files a merged person's invoices under the survivor, and has them reported again. */
export async function moveInvoices(tx: Tx, formerId: string, survivorId: string): Promise<void> {
  await tx.db
    .update(invoices)
    .set({ personId: survivorId, reportAt: new Date() })
    .where(eq(invoices.personId, formerId));
}

/** The invoices of visits that an undone merge gives back go with them, and are reported again. */
export async function returnInvoices(
  tx: Tx,
  restoredId: string,
  visitIds: string[],
): Promise<void> {
  await tx.db
    .update(invoices)
    .set({ personId: restoredId, reportAt: new Date() })
    .where(inArray(invoices.visitId, visitIds));
}

/** When a merge moves an account to the surviving person, its cards and orders move with it. */
export async function movePayer(
  tx: Tx,
  userId: string,
  formerId: string,
  survivorId: string,
): Promise<void> {
  // Only unsettled orders and those that show a card still need their payer. Each kind has an
  // index.
  const matters = or(not(bankOrders.settled), isNotNull(bankOrders.card));
  await tx.db
    .update(bankOrders)
    .set({ payerPersonId: survivorId })
    .where(and(eq(bankOrders.userId, userId), eq(bankOrders.payerPersonId, formerId), matters));
  await tx.db
    .update(cards)
    .set({ personId: survivorId })
    .where(and(eq(cards.userId, userId), eq(cards.personId, formerId)));
}
