import type { CardLabel } from '@portal/contract';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { bankOrders, cards, type OrderRow } from '../../../db/tables';
import type { Charge } from '../../../gateways/bank';
import type { Tx } from '../../../platform/transaction';
import { discardToken } from './forget-cards';
import { hasExpired, linkedPersonId, lockCards, makeDefault, readCards } from './saved-cards';

async function attachCard(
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

/** Notes on an order which card paid it, and saves one that was typed on the bank's page. */
export async function keepCard(tx: Tx, order: OrderRow, charge: Charge): Promise<void> {
  await lockCards(tx, order.userId);
  // Nothing about the card is kept for an account that was erased or unlinked meanwhile.
  const isLinked = (await linkedPersonId(tx.db, order.userId)) === order.payerPersonId;
  const card = isLinked ? charge.card : null;
  if (card) await tx.db.update(bankOrders).set({ card }).where(eq(bankOrders.id, order.id));
  if (order.cardId || !charge.binding) return;
  if (card) await attachCard(tx, order, card, charge.binding);
  else await discardToken(tx, charge.binding.token);
}
