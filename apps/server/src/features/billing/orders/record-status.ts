import { after, MINUTE_MS } from '@portal/contract';
import type { ChargeKind, InvoiceRow, OrderRow } from '../../../db/tables/billing';
import type { Charge, OrderStatus } from '../../../gateways/bank';
import type { Context } from '../../../platform/context';
import { saveBill, saveOrder } from '../invoices/bill';
import { attachCard, discardToken, lockPayer } from '../cards/saved-cards';
import {
  changeOrder,
  failAttempt,
  interruptAttempt,
  tellPatient,
  type LockedOrder,
  type SeenOrder,
} from './change-order';
import { isBusy, isOpen, refOf } from './order';

/** Long enough for a registration that was held up on its way to have lapsed as well. */
const UNKNOWN_FOR_MS = 25 * MINUTE_MS;

type Consequence = (locked: LockedOrder) => Promise<void>;

function kindOf(charge: Charge, invoice: InvoiceRow): ChargeKind {
  if (!charge.inAmd || charge.amountAmd !== invoice.amountAmd || invoice.paidAt) return 'surplus';
  return invoice.voidedAt ? 'late' : 'payment';
}

/** The first right charge pays the invoice. Every other is owed back at once. */
async function recordCharge(locked: LockedOrder, charge: Charge): Promise<void> {
  const { tx, bill, order, now } = locked;
  if (order.chargedAt) return;
  // Nothing about the card is kept for an account that was erased or unlinked meanwhile.
  const card = (await lockPayer(tx, order)) ? charge.card : null;
  const chargeKind = kindOf(charge, bill.invoice);
  const pays = chargeKind === 'payment';
  // An attempt is open only on an invoice that is due, so nothing but the amount can be wrong.
  if (!pays) await failAttempt(locked, 'wrong_amount');

  const chargedAmd = charge.inAmd ? charge.amountAmd : null;
  await saveOrder(tx, order, {
    state: 'charged',
    chargeKind,
    chargedAt: now,
    chargedAmd,
    card,
    reference: charge.reference,
    refundOwedAt: pays ? null : now,
    settled: pays,
    nextCheckAt: pays ? null : now,
  });
  await saveBill(tx, bill, pays ? { paidAt: now } : {});
  if (!order.cardId && charge.binding) {
    if (card) await attachCard(tx, order, card, charge.binding);
    else await discardToken(tx, charge.binding.token);
  }
  await tellPatient(tx, bill.invoice, pays ? 'paid' : 'returning');
}

async function recordRefund({ tx, bill, order, now }: LockedOrder): Promise<void> {
  if (!order.refundOwedAt || order.refundedAt) return;
  await saveOrder(tx, order, { refundedAt: now, settled: true, nextCheckAt: null });
  await saveBill(tx, bill);
  await tellPatient(
    tx,
    bill.invoice,
    'refunded',
    order.chargedAmd ? { amount: order.chargedAmd } : {},
  );
}

/** Stops asking about an order that never took money and no longer can. */
function closing(end: Consequence): Consequence {
  return async (locked) => {
    if (locked.order.chargedAt) return;
    await end(locked);
    await saveOrder(locked.tx, locked.order, { settled: true, nextCheckAt: null });
  };
}

function whileCharging(consequence: Consequence): Consequence {
  return async (locked) => (locked.order.state === 'charging' ? consequence(locked) : undefined);
}

async function markUndecided({ tx, bill, order }: LockedOrder): Promise<void> {
  await saveOrder(tx, order, { state: 'undecided' });
  await saveBill(tx, bill);
}

/** What the bank's answer changes, or null, so that the usual "no news" takes no lock. */
function consequenceOf(status: OrderStatus, order: OrderRow, askedAt: Date): Consequence | null {
  const chargeWasSent = order.state === 'charging' && !isBusy(order, askedAt);
  switch (status.state) {
    case 'charged':
      return order.chargedAt ? null : (locked) => recordCharge(locked, status.charge);
    case 'returned':
      return order.chargedAt ? recordRefund : closing((locked) => failAttempt(locked, 'reversed'));
    case 'closed':
      return closing((locked) => failAttempt(locked, status.reason));
    case 'declined':
      return isOpen(order) ? (locked) => failAttempt(locked, status.reason) : null;
    case 'unknown':
      return askedAt >= after(order.createdAt, UNKNOWN_FOR_MS) ? closing(interruptAttempt) : null;
    case 'verifying':
      // The reply that held the issuer's page was lost, and the bank does not repeat it.
      return chargeWasSent ? whileCharging(interruptAttempt) : null;
    case 'undecided':
      return chargeWasSent ? whileCharging(markUndecided) : null;
    case 'untried':
    case 'in_progress':
      return null;
  }
}

/** Asks the bank about an order and records the answer. Nothing else makes an invoice paid or refunded. */
export async function checkOrder(context: Context, seen: SeenOrder): Promise<OrderStatus> {
  const askedAt = new Date();
  const status = await context.bank.readStatus(refOf(seen.order));
  const consequence = consequenceOf(status, seen.order, askedAt);
  if (consequence) await changeOrder(context, seen, consequence);
  return status;
}
