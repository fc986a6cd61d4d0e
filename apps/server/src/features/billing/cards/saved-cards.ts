import { dayOf } from '@portal/contract';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../../db/database';
import { cards, users, type CardRow } from '../../../db/tables';
import type { Tx } from '../../../platform/transaction';

/** An account together with the person it is linked to. */
export interface CardOwner {
  userId: string;
  personId: string;
}

function ownedBy({ userId, personId }: CardOwner): SQL | undefined {
  return and(eq(cards.userId, userId), eq(cards.personId, personId));
}

export function readCards(db: Db, owner: CardOwner): Promise<CardRow[]> {
  return db.select().from(cards).where(ownedBy(owner)).orderBy(desc(cards.createdAt));
}

/** The card, unless it was removed or its account is no longer linked to the person who saved it. */
export async function findUsableCard(db: Db, cardId: string): Promise<CardRow | undefined> {
  const [row] = await db
    .select({ card: cards })
    .from(cards)
    .innerJoin(users, and(eq(users.id, cards.userId), eq(users.personId, cards.personId)))
    .where(eq(cards.id, cardId));
  return row?.card;
}

/** A card is valid through its expiry month. */
export function hasExpired({ expiry }: Pick<CardRow, 'expiry'>, now: Date): boolean {
  const [month, year] = expiry.split('/');
  return `20${year}-${month}` < dayOf(now).slice(0, 7);
}

/**
 * Every change to an account's cards takes this lock. It is advisory, since the account's row may
 * have been erased.
 */
export async function lockCards(tx: Tx, userId: string): Promise<void> {
  await tx.db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`cards:${userId}`}, 0))`);
}

export async function linkedPersonId(db: Db, userId: string): Promise<string | null> {
  const [user] = await db
    .select({ personId: users.personId })
    .from(users)
    .where(eq(users.id, userId));
  return user?.personId ?? null;
}

/** In two steps, since the index that allows one default is checked row by row. */
export async function makeDefault(tx: Tx, owner: CardOwner, cardId: string): Promise<void> {
  await tx.db.update(cards).set({ isDefault: false }).where(ownedBy(owner));
  await tx.db.update(cards).set({ isDefault: true }).where(eq(cards.id, cardId));
}
