import { PortalId, type api, type Card, type Page, type ParsedRequestOf } from '@portal/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { statement } from '../../db/database';
import { cards, type CardRow } from '../../db/tables/billing';
import type { Context } from '../../platform/context';
import { found, Refusal } from '../../platform/errors';
import { CursorInstant, readCursor, toPage } from '../../platform/paging';
import type { Tx } from '../../platform/transaction';
import {
  deleteCards,
  hasExpired,
  lockCards,
  makeDefault,
  readCards,
  type CardOwner,
} from './cards';

const Cursor = z.tuple([CursorInstant, PortalId]);

const findPage = statement((db) =>
  db
    .select()
    .from(cards)
    .where(
      and(
        eq(cards.userId, sql.placeholder('userId')),
        eq(cards.personId, sql.placeholder('personId')),
        sql`((${cards.createdAt}, ${cards.id}) <
          (${sql.placeholder('beforeAt')}::timestamptz, ${sql.placeholder('beforeId')}::uuid)
        ) is not false`,
      ),
    )
    .orderBy(desc(cards.createdAt), desc(cards.id))
    .limit(sql.placeholder('limit'))
    .prepare('list_cards'),
);

function presentCard(card: CardRow): Card {
  const { id, userId, brand, mask, expiry, isDefault } = card;
  return { id, userId, brand, mask, expiry, isDefault, expired: hasExpired(card, new Date()) };
}

export async function listCards(
  { db }: Context,
  { userId, personId }: CardOwner,
  { cursor, limit }: ParsedRequestOf<typeof api.listCards>['query'],
): Promise<Page<Card>> {
  const [beforeAt = null, beforeId = null] = readCursor(cursor, Cursor) ?? [];
  const rows = await findPage(db).execute({
    userId,
    personId,
    beforeAt,
    beforeId,
    limit: limit + 1,
  });
  return toPage(rows, limit, (card) => [card.createdAt, card.id], presentCard);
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
    const heir = others.find((other) => !hasExpired(other, new Date())) ?? others[0];
    if (card.isDefault && heir) await makeDefault(tx, owner, heir.id);
  });
}
