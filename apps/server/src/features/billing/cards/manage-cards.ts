import { type api, type Card, type Page, type ParsedRequestOf } from '@portal/contract';
import { and, eq } from 'drizzle-orm';
import { statement } from '../../../db/database';
import { cards, type CardRow } from '../../../db/tables/billing';
import type { Context } from '../../../platform/context';
import { found, Refusal } from '../../../platform/errors';
import {
  InstantAndId,
  keyset,
  LOWEST_ID,
  pageLimit,
  readPage,
} from '../../../platform/http/paging';
import type { Tx } from '../../../platform/transaction';
import { deleteCards } from './forget-cards';
import {
  hasExpired,
  isOwnersCard,
  lockCards,
  makeDefault,
  readCards,
  type CardOwner,
} from './saved-cards';

const newestFirst = keyset('desc', cards.createdAt, cards.id);

const findPage = statement((db) =>
  db
    .select()
    .from(cards)
    .where(and(isOwnersCard, newestFirst.beyondCursor))
    .orderBy(...newestFirst.order)
    .limit(pageLimit)
    .prepare('list_cards'),
);

function presentCard(card: CardRow): Card {
  const { id, userId, brand, mask, expiry, isDefault } = card;
  return { id, userId, brand, mask, expiry, isDefault, expired: hasExpired(card, new Date()) };
}

export function listCards(
  { db }: Context,
  { userId, personId }: CardOwner,
  query: ParsedRequestOf<typeof api.listCards>['query'],
): Promise<Page<Card>> {
  return readPage(query, {
    key: InstantAndId,
    first: ['infinity', LOWEST_ID],
    keyOf: (card: CardRow) => [card.createdAt, card.id],
    read: (page) => findPage(db).execute({ userId, personId, ...page }),
    present: presentCard,
  });
}

function changeCard(
  context: Context,
  owner: CardOwner,
  cardId: string,
  change: (tx: Tx, card: CardRow, others: CardRow[]) => Promise<void>,
): Promise<void> {
  return context.transact(async (tx) => {
    await lockCards(tx, owner.userId);
    const saved = await readCards(tx.db, owner);
    const card = found(saved.find(({ id }) => id === cardId.toLowerCase()));
    await change(
      tx,
      card,
      saved.filter((other) => other !== card),
    );
  });
}

export function setDefaultCard(context: Context, owner: CardOwner, cardId: string): Promise<void> {
  return changeCard(context, owner, cardId, async (tx, card) => {
    if (hasExpired(card, new Date())) throw new Refusal('card_expired');
    await makeDefault(tx, owner, card.id);
    tx.publish([`user:${owner.userId}`], { kind: 'card', id: card.id });
  });
}

/** The newest card that still works takes a removed default's place. */
export function removeCard(context: Context, owner: CardOwner, cardId: string): Promise<void> {
  return changeCard(context, owner, cardId, async (tx, card, others) => {
    await deleteCards(tx, eq(cards.id, card.id));
    const replacement = others.find((other) => !hasExpired(other, new Date())) ?? others[0];
    if (card.isDefault && replacement) await makeDefault(tx, owner, replacement.id);
  });
}
