import { dayOf } from '@portal/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
import { statement, type Db } from '../../../db/database';
import { lockKey } from '../../../db/lock-key';
import { cards, users, type CardRow } from '../../../db/tables';
import type { Tx } from '../../../platform/transaction';

/** An account together with the person it is linked to. */
export interface CardOwner {
  userId: string;
  personId: string;
}

/** A condition on the query's card, for a statement that is given a `CardOwner`. */
export const isOwnersCard = and(
  eq(cards.userId, sql.placeholder('userId')),
  eq(cards.personId, sql.placeholder('personId')),
);

const findCards = statement((db) =>
  db.select().from(cards).where(isOwnersCard).orderBy(desc(cards.createdAt)).prepare('read_cards'),
);

export function readCards(db: Db, owner: CardOwner): Promise<CardRow[]> {
  return findCards(db).execute({ ...owner });
}

const findUsable = statement((db) =>
  db
    .select({ card: cards })
    .from(cards)
    .innerJoin(users, and(eq(users.id, cards.userId), eq(users.personId, cards.personId)))
    .where(eq(cards.id, sql.placeholder('cardId')))
    .prepare('find_usable_card'),
);

/** The card, unless it was removed or its account is no longer linked to the person who saved it. */
export async function findUsableCard(db: Db, cardId: string): Promise<CardRow | undefined> {
  const [row] = await findUsable(db).execute({ cardId });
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
export function lockCards(tx: Tx, userId: string): Promise<void> {
  return lockKey(tx.db, `cards:${userId}`);
}

export async function linkedPersonId(db: Db, userId: string): Promise<string | null> {
  const [user] = await db
    .select({ personId: users.personId })
    .from(users)
    .where(eq(users.id, userId));
  return user?.personId ?? null;
}

const clearDefault = statement((db) =>
  db.update(cards).set({ isDefault: false }).where(isOwnersCard).prepare('clear_default_card'),
);

/** In two steps, since the index that allows one default is checked row by row. */
export async function makeDefault(tx: Tx, owner: CardOwner, cardId: string): Promise<void> {
  await clearDefault(tx.db).execute({ ...owner });
  await tx.db.update(cards).set({ isDefault: true }).where(eq(cards.id, cardId));
}
