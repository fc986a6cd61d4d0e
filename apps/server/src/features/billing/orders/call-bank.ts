import type { CardRow, OrderRow } from '../../../db/tables';
import { CALL_TIMEOUT_MS, CHARGE_TIMEOUT_MS } from '../../../gateways/bank';
import type { Context } from '../../../platform/context';
import { findUsableCard } from '../cards/saved-cards';
import { recordEvent } from './apply-event';
import { orderPageUrl, refOf } from './order';
import type { BankCall, OrderEvent } from './transition';

export function timeLimitOf({ name }: BankCall): number {
  return name === 'charge' ? CHARGE_TIMEOUT_MS : CALL_TIMEOUT_MS;
}

/** The bank refuses a second order with one number, so this is safe to repeat. */
async function register(
  { bank }: Context,
  order: OrderRow,
  amountAmd: number,
  card: CardRow | undefined,
): Promise<OrderEvent> {
  const registered = await bank.register({
    ...refOf(order),
    amountAmd,
    // Each card is saved under a client id of its own, so forgetting one can never touch another.
    clientId: card?.clientId ?? order.id,
    language: order.language,
    returnUrl: orderPageUrl(order, 'return'),
  });
  return registered ? { type: 'registered', ...registered } : { type: 'already_registered' };
}

async function charge(
  context: Context,
  order: OrderRow,
  bankOrderId: string,
  { token }: CardRow,
): Promise<OrderEvent> {
  const answer = await context.bank.chargeSavedCard({
    bankOrderId,
    token,
    language: order.language,
    device: order.device,
    onDeviceCheck: (form) => recordEvent(context, order, { type: 'device_check_asked', form }),
  });
  if (answer.kind === 'login_refused') {
    context.log.error({ orderId: order.id }, 'the bank refused the login for saved cards');
  }
  return { type: 'charge_answered', answer };
}

/** Makes the call that a transition asked for, and gives the bank's answer as the next event. */
export async function callBank(
  context: Context,
  order: OrderRow,
  amountAmd: number,
  call: BankCall,
): Promise<OrderEvent> {
  switch (call.name) {
    case 'register':
    case 'charge': {
      if (!order.cardId) return register(context, order, amountAmd, undefined);
      const card = await findUsableCard(context.db, order.cardId);
      if (!card) return { type: 'card_removed' };
      return call.name === 'charge'
        ? charge(context, order, call.bankOrderId, card)
        : register(context, order, amountAmd, card);
    }
    case 'read_status': {
      const status = await context.bank.readStatus(refOf(order));
      return { type: 'status_read', status, after: call.after };
    }
    case 'refund':
      await context.bank.refund(refOf(order), call.bankOrderId, call.amountAmd);
      return { type: 'refund_sent' };
  }
}
