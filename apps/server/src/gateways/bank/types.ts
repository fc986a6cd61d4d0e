import { MINUTE_MS, type CardLabel, type FailureReason, type Language } from '@portal/contract';

/** How long after its registration an order can be paid: the most that the bank allows. */
export const ORDER_LIFE_MS = 20 * MINUTE_MS;

export interface OrderRef {
  /** The portal's id, from which the order's number at the bank is made. */
  id: string;
  /** Orders for saved cards belong to the merchant's second login. */
  withSavedCard: boolean;
}

export interface NewOrder extends OrderRef {
  amountAmd: number;
  /** The bank saves a card under this id, and charges a saved card only under the same one. */
  clientId: string;
  returnUrl: string;
  language: Language;
}

export interface Charge {
  /** What the bank holds, which is not always what was asked for. */
  amountAmd: number;
  inAmd: boolean;
  reference: string | null;
  card: CardLabel | null;
  /** Present when the bank saved the card. `expiry` is MM/YY. */
  binding: { token: string; expiry: string } | null;
}

/** Only `closed` and `returned` are final: a declined order can be tried again on its page. */
export type OrderStatus = { bankOrderId: string | null } & (
  | { state: 'unknown' | 'untried' | 'in_progress' | 'verifying' | 'undecided' | 'returned' }
  | { state: 'declined' | 'closed'; reason: FailureReason }
  | { state: 'charged'; charge: Charge }
);

export interface Challenge {
  url: string;
  fields: Record<string, string>;
}

/** None of these says that money moved; only the order's status does. */
export type ChargeAnswer =
  { kind: 'processed' | 'refused' } | { kind: 'challenge'; challenge: Challenge };

/** The bank. Every call throws an Outage when it gets no usable answer. */
export interface BankGateway {
  /** Null when the bank already has this order, whose page it does not give out again. */
  register(order: NewOrder): Promise<{ bankOrderId: string; pageUrl: string } | null>;
  chargeSavedCard(bankOrderId: string, token: string, language: Language): Promise<ChargeAnswer>;
  readStatus(order: OrderRef): Promise<OrderStatus>;
  /** Asks for a refund; the order's status tells whether it was made. */
  refund(order: OrderRef, bankOrderId: string, amountAmd: number): Promise<void>;
  forgetCard(token: string): Promise<void>;
}
