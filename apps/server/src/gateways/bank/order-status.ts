import type { CardLabel, FailureReason } from '@portal/contract';
import { Outage } from '../../platform/errors';
import type { StatusReply } from './replies';
import type { Charge, OrderStatus } from './types';

export const LUMA_PER_AMD = 100;
export const AMD = '051';

const UNKNOWN_ORDER = 6;
const Status = { registered: 0, paid: 2, reversed: 3, refunded: 4, verifying: 5, declined: 6 };

const APPROVED = 0;
const NO_TRY_YET = -100;
const JUST_STARTED = [0, 1001, -9000];
const PROCESSING_TIMEOUTS = [-1, 151018, 151019];

/**
 * The bank's action codes for each reason. Those for a lost card and suspected fraud are left out
 * on purpose, so that whoever holds the card is told only "declined".
 */
const declines: [FailureReason, number[]][] = [
  ['not_enough_funds', [116]],
  ['card_expired', [101]],
  ['wrong_details', [111, 125, 71015]],
  ['card_restricted', [100, 104, 120, 902]],
  ['over_limit', [121, 123, 209, 903, -20010]],
  ['not_verified', [-2004, -2006, -2009, -2011, -2014, -2016, -2018, 151017]],
  ['issuer_unavailable', [103, 907, 909, 910]],
  ['saved_card_refused', [2003, 2004]],
  ['timed_out', [-2007]],
];

const brands: [string, RegExp][] = [
  ['Visa', /^4/],
  ['Mastercard', /^(5[1-5]|222[1-9]|22[3-9]|2[3-6]|27[01]|2720)/],
  ['Amex', /^3[47]/],
  ['ArCa', /^9051/],
];

function reasonOf(actionCode: number): FailureReason {
  return declines.find(([, codes]) => codes.includes(actionCode))?.[0] ?? 'declined';
}

/** The bank's masks vary; whatever it sends, only the last four digits are kept. */
function labelOf(pan = ''): CardLabel | null {
  const compact = pan.replace(/\s/g, '');
  const ending = /\d{2,4}$/.exec(compact)?.[0];
  if (!ending) return null;
  const brand = brands.find(([, prefix]) => prefix.test(compact))?.[0] ?? '';
  return { brand, mask: `•••• ${ending}` };
}

function chargeOf(reply: StatusReply, heldLuma: number): Charge {
  const { pan, expiration, approvalCode } = reply.cardAuthInfo ?? {};
  const token = reply.bindingInfo?.bindingId;
  const expiry = expiration && `${expiration.slice(4)}/${expiration.slice(2, 4)}`;
  return {
    amountAmd: heldLuma / LUMA_PER_AMD,
    inAmd: reply.currency === Number(AMD),
    reference: approvalCode ?? null,
    card: labelOf(pan),
    binding: token && expiry ? { token, expiry } : null,
  };
}

/**
 * How much was refunded, in luma (1/100 dram); null when the reply does not say. A listed refund
 * counts only if approved.
 */
function refundedLumaOf({ paymentAmountInfo, refunds = [] }: StatusReply): number | null {
  if (paymentAmountInfo?.refundedAmount) return paymentAmountInfo.refundedAmount;
  if (refunds.length === 0) return null;
  const made = refunds.filter(({ actionCode }) => actionCode === APPROVED);
  return made.reduce((sum, { amount }) => sum + amount, 0);
}

/**
 * Reads a status reply. Only `orderStatus` tells whether money moved, not `errorCode`; 0 is a valid
 * status, not a missing one.
 */
export function toOrderStatus(reply: StatusReply, orderNumber: string): OrderStatus {
  const { orderStatus, errorCode, amount } = reply;
  if (orderStatus === null || orderStatus === undefined) {
    if (errorCode === UNKNOWN_ORDER) return { state: 'unknown', bankOrderId: null };
    throw new Outage('bank', `no status (error ${errorCode})`);
  }
  if (reply.orderNumber !== orderNumber) throw new Outage('bank', 'the status of another order');
  const mdOrder = reply.attributes?.find(({ name }) => name === 'mdOrder')?.value;
  const bankOrderId = typeof mdOrder === 'string' ? mdOrder : null;
  const actionCode = reply.actionCode ?? NO_TRY_YET;

  switch (orderStatus) {
    case Status.paid:
      if (!amount || !reply.currency) throw new Outage('bank', 'a payment without its amount');
      return { bankOrderId, state: 'charged', charge: chargeOf(reply, amount) };
    case Status.refunded: {
      // A partial refund, made by hand at the bank, has this status too.
      const refunded = refundedLumaOf(reply);
      if (!amount || refunded === null || refunded >= amount) {
        return { bankOrderId, state: 'returned' };
      }
      return { bankOrderId, state: 'charged', charge: chargeOf(reply, amount - refunded) };
    }
    case Status.reversed:
      return { bankOrderId, state: 'returned' };
    case Status.declined:
      return { bankOrderId, state: 'closed', reason: reasonOf(actionCode) };
    case Status.verifying:
      return { bankOrderId, state: 'verifying' };
    case Status.registered:
      if (actionCode === NO_TRY_YET) return { bankOrderId, state: 'untried' };
      if (JUST_STARTED.includes(actionCode)) return { bankOrderId, state: 'in_progress' };
      if (PROCESSING_TIMEOUTS.includes(actionCode)) return { bankOrderId, state: 'undecided' };
      return { bankOrderId, state: 'declined', reason: reasonOf(actionCode) };
    default:
      return { bankOrderId, state: 'undecided' };
  }
}
