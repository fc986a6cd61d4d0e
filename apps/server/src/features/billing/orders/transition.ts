import { after, DAY_MS, MINUTE_MS, type FailureReason } from '@portal/contract';
import type { ChargeKind, OrderRow } from '../../../db/tables';
import type { Charge, ChargeAnswer, IssuerForm, OrderStatus } from '../../../gateways/bank';
import type { InvoiceStanding } from '../invoices/invoice-state';
import { hasLapsed, isBeingSent, isOpen, orderPageUrl } from './order';

/** How long the bank may call an order unknown. By then even a delayed registration has expired. */
const UNKNOWN_FOR_MS = 25 * MINUTE_MS;
/** An order that the bank did register may have been paid, so "unknown" is doubted for much longer. */
const MISLAID_FOR_MS = 3 * DAY_MS;

/** An order without the columns that schedule its next check, on which no transition depends. */
export type Order = Omit<OrderRow, 'nextCheckAt' | 'checkLease' | 'checkFailures'>;

/** The columns of an order that a transition may change. */
export const STATE_COLUMNS = [
  'state',
  'device',
  'bankOrderId',
  'pageUrl',
  'issuerForm',
  'failure',
  'endedAt',
  'chargeKind',
  'chargedAt',
  'chargedAmd',
  'reference',
  'refundOwedAt',
  'refundedAt',
  'settled',
] as const;
type Changes = Partial<Pick<Order, (typeof STATE_COLUMNS)[number]>>;

/** All else that a transition may depend on. */
export interface Circumstances {
  now: Date;
  invoice: { standing: InvoiceStanding; amountAmd: number };
  /** Another order of the invoice is `charging`. */
  otherIsCharging: boolean;
}

/** The result of the call to the bank that came just before a status check. */
type Preceding = 'charge_processed' | 'charge_refused' | 'refund';

export type BankCall =
  | { name: 'register' }
  | { name: 'charge'; bankOrderId: string }
  | { name: 'read_status'; after?: Preceding }
  | { name: 'refund'; bankOrderId: string; amountAmd: number };

export type OrderEvent =
  /**
   * The order's next check is due. `originServed` is false if the portal no longer serves the
   * origin of its pages.
   */
  | { type: 'due'; originServed: boolean }
  | { type: 'registered'; bankOrderId: string; pageUrl: string }
  | { type: 'already_registered' }
  | { type: 'card_removed' }
  | { type: 'device_check_asked'; form: IssuerForm }
  | { type: 'charge_answered'; answer: ChargeAnswer }
  | { type: 'status_read'; status: OrderStatus; after?: Preceding }
  | { type: 'refund_sent' }
  | { type: 'call_failed' }
  /** The payer chose another way, or the invoice is no longer due. */
  | { type: 'dropped' }
  | { type: 'refund_owed' };

export type Effect =
  | { type: 'pay_invoice' }
  | { type: 'fail_invoice' }
  | { type: 'keep_card'; charge: Charge }
  | { type: 'notify'; notice: 'paid' | 'returning' | 'refunded' };

export interface Transition {
  changes?: Changes;
  /** They are carried out in the transaction that saves the changes, and never come without any. */
  effects?: Effect[];
  /** A call to the bank, made after the commit by the server that holds the order's lease. */
  call?: BankCall;
}

const NOTHING: Transition = {};
const READ_STATUS: Transition = { call: { name: 'read_status' } };

function withChanges(transition: Transition, changes: Changes): Transition {
  return { ...transition, changes: { ...transition.changes, ...changes } };
}

/** Ends an attempt that the bank refused. It happens once, however often the bank repeats itself. */
function fail(order: Order, failure: FailureReason, now: Date): Transition {
  if (!isOpen(order)) return NOTHING;
  return {
    changes: { state: 'failed', failure, endedAt: now },
    effects: [{ type: 'fail_invoice' }],
  };
}

/**
 * Ends an attempt that cannot be finished. No card was declined, so the invoice is simply unpaid
 * again.
 */
function interrupt(order: Order, now: Date): Transition {
  return isOpen(order) ? { changes: { state: 'interrupted', endedAt: now } } : NOTHING;
}

/** Stops asking about an order that never took money and no longer can. */
function settleUncharged(order: Order, ending: Transition): Transition {
  return order.chargedAt ? NOTHING : withChanges(ending, { settled: true });
}

/**
 * Sends the charge if the invoice is still payable. The bank charges an order at most once, so it
 * is safe to repeat.
 */
function charge(order: Order, bankOrderId: string | null, given: Circumstances): Transition {
  const { now, invoice, otherIsCharging } = given;
  if (!bankOrderId || hasLapsed(order, now) || invoice.standing !== 'payable') {
    return interrupt(order, now);
  }
  if (otherIsCharging) return { changes: { state: 'starting', bankOrderId } };
  return { changes: { state: 'charging', bankOrderId }, call: { name: 'charge', bankOrderId } };
}

function onDue(order: Order, originServed: boolean, given: Circumstances): Transition {
  if (order.settled) return NOTHING;
  if (order.state === 'on_page' && !originServed) {
    return { ...interrupt(order, given.now), ...READ_STATUS };
  }
  if (order.state !== 'starting') return READ_STATUS;
  if (hasLapsed(order, given.now)) return interrupt(order, given.now);
  if (order.bankOrderId) return charge(order, order.bankOrderId, given);
  return { call: { name: 'register' } };
}

function onChargeAnswered(order: Order, answer: ChargeAnswer): Transition {
  if (order.state !== 'charging') return READ_STATUS;
  switch (answer.kind) {
    case 'challenge': {
      const pageUrl = orderPageUrl(order, 'verify');
      return { changes: { state: 'on_page', issuerForm: answer.form, pageUrl } };
    }
    case 'login_refused':
      // Nothing is wrong with the card and nothing was charged, so the payer may choose again.
      return { changes: { state: 'starting' } };
    case 'processed':
      return { call: { name: 'read_status', after: 'charge_processed' } };
    case 'refused':
      // A refusal may only mean that an earlier call got through.
      return { call: { name: 'read_status', after: 'charge_refused' } };
  }
}

function kindOf(taken: Charge, { standing, amountAmd }: Circumstances['invoice']): ChargeKind {
  if (!taken.inAmd || taken.amountAmd !== amountAmd || standing === 'paid') return 'surplus';
  return standing === 'voided' ? 'late' : 'payment';
}

/** The first charge of the right amount pays the invoice. Any other charge is refunded. */
function recordCharge(order: Order, taken: Charge, { now, invoice }: Circumstances): Transition {
  const chargeKind = kindOf(taken, invoice);
  const changes: Changes = {
    state: 'charged',
    chargeKind,
    chargedAt: now,
    chargedAmd: taken.inAmd ? taken.amountAmd : null,
    reference: taken.reference,
  };
  const keepCard: Effect = { type: 'keep_card', charge: taken };
  if (chargeKind === 'payment') {
    return {
      changes: { ...changes, settled: true },
      effects: [{ type: 'pay_invoice' }, keepCard, { type: 'notify', notice: 'paid' }],
    };
  }
  // An attempt is open only on an invoice that is due, so nothing but the amount can be wrong.
  const failed = fail(order, 'wrong_amount', now);
  return {
    changes: { ...failed.changes, ...changes, refundOwedAt: now, settled: false },
    effects: [...(failed.effects ?? []), keepCard, { type: 'notify', notice: 'returning' }],
    ...READ_STATUS,
  };
}

const owesRefund = (order: Order): boolean => order.refundOwedAt !== null && !order.refundedAt;

function onStatusRead(
  order: Order,
  { status, after: preceding }: Extract<OrderEvent, { type: 'status_read' }>,
  given: Circumstances,
): Transition {
  const { now } = given;
  const bankOrderId = order.bankOrderId ?? status.bankOrderId;
  switch (status.state) {
    case 'charged':
      if (!order.chargedAt) {
        return withChanges(recordCharge(order, status.charge, given), { bankOrderId });
      }
      // A refund takes no idempotency key, so each try is for what the bank has just said it holds.
      return owesRefund(order) && bankOrderId && preceding !== 'refund'
        ? { call: { name: 'refund', bankOrderId, amountAmd: status.charge.amountAmd } }
        : NOTHING;
    case 'returned':
      if (!owesRefund(order)) return settleUncharged(order, fail(order, 'reversed', now));
      return {
        changes: { refundedAt: now, settled: true },
        effects: [{ type: 'notify', notice: 'refunded' }],
      };
    case 'closed':
      return settleUncharged(order, fail(order, status.reason, now));
    case 'declined':
      return fail(order, status.reason, now);
    case 'unknown':
      if (now < after(order.createdAt, UNKNOWN_FOR_MS)) return NOTHING;
      if (bankOrderId && now < after(order.createdAt, MISLAID_FOR_MS)) return interrupt(order, now);
      return settleUncharged(order, interrupt(order, now));
    case 'untried':
      if (!isBeingSent(order) || preceding === 'charge_processed') return NOTHING;
      if (preceding === 'charge_refused') return fail(order, 'saved_card_refused', now);
      return charge(order, bankOrderId, given);
    case 'verifying':
      // The reply that held the issuer's page was lost, and the bank does not repeat it.
      return order.state === 'charging' ? interrupt(order, now) : NOTHING;
    case 'undecided':
      return order.state === 'charging' ? { changes: { state: 'undecided' } } : NOTHING;
    case 'in_progress':
      return NOTHING;
  }
}

function respond(order: Order, event: OrderEvent, given: Circumstances): Transition {
  const { now } = given;
  switch (event.type) {
    case 'due':
      return onDue(order, event.originServed, given);
    case 'registered': {
      const { bankOrderId, pageUrl } = event;
      if (order.state !== 'starting') return { changes: { bankOrderId } };
      if (order.cardId) return charge(order, bankOrderId, given);
      return { changes: { state: 'on_page', bankOrderId, pageUrl } };
    }
    case 'already_registered':
      // The bank gives out an order's page only once, but its status holds the id that a charge needs.
      return order.cardId ? READ_STATUS : interrupt(order, now);
    case 'card_removed':
      return isBeingSent(order) ? interrupt(order, now) : NOTHING;
    case 'device_check_asked':
      if (order.state !== 'charging') return NOTHING;
      return { changes: { issuerForm: event.form, pageUrl: orderPageUrl(order, 'deviceCheck') } };
    case 'charge_answered':
      return onChargeAnswered(order, event.answer);
    case 'status_read':
      return onStatusRead(order, event, given);
    case 'refund_sent':
      return { call: { name: 'read_status', after: 'refund' } };
    case 'call_failed':
      // A saved card's registration is retried. A new card's ends here, since the payer is waiting
      // for the bank's page.
      return order.state === 'starting' && !order.cardId ? interrupt(order, now) : NOTHING;
    case 'dropped':
      return isOpen(order) ? { changes: { state: 'dropped' } } : NOTHING;
    case 'refund_owed':
      if (!order.chargedAt || order.refundOwedAt) return NOTHING;
      return { changes: { refundOwedAt: now, settled: false }, ...READ_STATUS };
  }
}

/** The only place that decides what becomes of an order. It reads no clock and does nothing itself. */
export function transition(order: Order, event: OrderEvent, given: Circumstances): Transition {
  const result = respond(order, event, given);
  const forgetDevice = order.device && !isBeingSent({ ...order, ...result.changes });
  return forgetDevice ? withChanges(result, { device: null }) : result;
}
