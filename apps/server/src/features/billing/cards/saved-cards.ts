import { dayOf, MINUTE_MS, type CardLabel } from '@portal/contract';
import { and, desc, eq, isNotNull, ne, sql, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../../db/database';
import { users } from '../../../db/tables/accounts';
import {
  bankOrders,
  cards,
  discardedTokens,
  type CardRow,
  type OrderRow,
} from '../../../db/tables/billing';
import type { Charge } from '../../../gateways/bank';
import type { Context } from '../../../platform/context';
import type { OwedWork } from '../../../platform/jobs/owed-work';
import type { Tx } from '../../../platform/transaction';

/** An account together with the person it is linked to. */
export interface CardOwner {
  userId: string;
  personId: string;
}

export function ownedBy({ userId, personId }: CardOwner): SQL | undefined {
  return and(eq(cards.userId, userId), eq(cards.personId, personId));
}

export function readCards(db: Db, owner: CardOwner): Promise<CardRow[]> {
  return db.select().from(cards).where(ownedBy(owner)).orderBy(desc(cards.createdAt));
}

/** A card is valid through its expiry month. */
export function hasExpired({ expiry }: Pick<CardRow, 'expiry'>, now: Date): boolean {
  const [month, year] = expiry.split('/');
  return `20${year}-${month}` < dayOf(now).slice(0, 7);
}

/** Every change to an account's cards takes this. It works without the account's row, which may be gone. */
export async function lockCards(tx: Tx, userId: string): Promise<void> {
  await tx.db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`cards:${userId}`}, 0))`);
}

async function linkedPersonId(db: Db, userId: string): Promise<string | null> {
  const [user] = await db
    .select({ personId: users.personId })
    .from(users)
    .where(eq(users.id, userId));
  return user?.personId ?? null;
}

export async function discardToken(tx: Tx, token: string): Promise<void> {
  await tx.db.insert(discardedTokens).values({ id: randomUUID(), token, forgetAt: new Date() });
}

export async function deleteCards(tx: Tx, which: SQL | undefined): Promise<void> {
  for (const { id, userId, token } of await tx.db.delete(cards).where(which).returning()) {
    await discardToken(tx, token);
    tx.publish([`user:${userId}`], { kind: 'card', id });
  }
}

/** Locks the payer's cards, and tells whether the account is still linked as it was. */
export async function lockPayer(tx: Tx, order: OrderRow): Promise<boolean> {
  await lockCards(tx, order.userId);
  return (await linkedPersonId(tx.db, order.userId)) === order.payerPersonId;
}

/** Keeps the card that paid on the bank's page. It follows `lockPayer`. */
export async function attachCard(
  tx: Tx,
  order: OrderRow,
  label: CardLabel,
  { token, expiry }: NonNullable<Charge['binding']>,
): Promise<void> {
  const owner = { userId: order.userId, personId: order.payerPersonId };
  const now = new Date();
  const saved = await readCards(tx.db, owner);
  const binding = { token, clientId: order.id };
  const same = saved.find((card) => card.mask === label.mask && card.expiry === expiry);
  const id = same?.id ?? randomUUID();
  if (same) {
    // The newer binding is kept: the older may be the reason why the card was typed in again.
    await tx.db.update(cards).set(binding).where(eq(cards.id, id));
    if (same.token !== token) await discardToken(tx, same.token);
  } else {
    const card = { id, ...owner, ...label, ...binding, expiry, createdAt: now };
    await tx.db.insert(cards).values({ ...card, isDefault: false });
  }
  if (!saved.some((card) => card.isDefault && !hasExpired(card, now))) {
    await makeDefault(tx, owner, id);
  }
  tx.publish([`user:${owner.userId}`], { kind: 'card', id });
}

/** In two steps, since the index that allows one default is checked row by row. */
export async function makeDefault(tx: Tx, owner: CardOwner, cardId: string): Promise<void> {
  await tx.db.update(cards).set({ isDefault: false }).where(ownedBy(owner));
  await tx.db.update(cards).set({ isDefault: true }).where(eq(cards.id, cardId));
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
