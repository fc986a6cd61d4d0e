import { MINUTE_MS } from '@portal/contract';
import { and, eq, isNotNull, ne, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { bankOrders, cards, discardedTokens } from '../../../db/tables';
import type { Context } from '../../../platform/context';
import type { OwedWork } from '../../../platform/jobs/owed-work';
import type { Tx } from '../../../platform/transaction';
import { linkedPersonId, lockCards } from './saved-cards';

export async function discardToken(tx: Tx, token: string): Promise<void> {
  await tx.db.insert(discardedTokens).values({ id: randomUUID(), token, forgetAt: new Date() });
}

export async function deleteCards(tx: Tx, which: SQL | undefined): Promise<void> {
  for (const { id, userId, token } of await tx.db.delete(cards).where(which).returning()) {
    await discardToken(tx, token);
    tx.publish([`user:${userId}`], { kind: 'card', id });
  }
}

/** Deletes all of an account's cards now, and at the bank as soon as it answers. */
export async function eraseCards(tx: Tx, userId: string): Promise<void> {
  await lockCards(tx, userId);
  await deleteCards(tx, eq(cards.userId, userId));
  const paidByAccount = and(eq(bankOrders.userId, userId), isNotNull(bankOrders.card));
  await tx.db.update(bankOrders).set({ card: null }).where(paidByAccount);
}

/** Deletes the cards that an account saved while it was linked to somebody it no longer is. */
export function forgetFormerCards(context: Context, userId: string): Promise<void> {
  return context.transact(async (tx) => {
    await lockCards(tx, userId);
    const personId = await linkedPersonId(tx.db, userId);
    const former = personId ? ne(cards.personId, personId) : undefined;
    await deleteCards(tx, and(eq(cards.userId, userId), former));
  });
}

export const tokensToForget: OwedWork<typeof discardedTokens> = {
  name: 'billing.forgetToken',
  lane: 'bank',
  table: discardedTokens,
  columns: {
    key: discardedTokens.id,
    dueAt: discardedTokens.forgetAt,
    lease: discardedTokens.forgetLease,
    failures: discardedTokens.forgetFailures,
  },
  leaseMs: MINUTE_MS,
  async run({ db, bank }, { id, token }) {
    await bank.forgetCard(token);
    await db.delete(discardedTokens).where(eq(discardedTokens.id, id));
  },
};
