import { MINUTE_MS, type CardLabel, type FailureReason, type Language } from '@portal/contract';
import type { PayerDevice } from '../../db/tables';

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

/** A form that the payer's browser must post to the card's issuer. */
export interface IssuerForm {
  url: string;
  fields: Record<string, string>;
}

export interface SavedCardCharge {
  bankOrderId: string;
  token: string;
  language: Language;
  device: PayerDevice | null;
  /**
   * Called when the issuer wants to check the device itself. The payer's browser has a few seconds
   * to post the form.
   */
  onDeviceCheck(form: IssuerForm): Promise<unknown>;
}

/**
 * None of these says that money moved; only the order's status does. `login_refused` is about the
 * merchant's login for saved cards, and says nothing about the card.
 */
export type ChargeAnswer =
  { kind: 'processed' | 'refused' | 'login_refused' } | { kind: 'challenge'; form: IssuerForm };

/** The bank. Every call throws an Outage when it gets no usable answer. */
export interface BankGateway {
  /** Null when the bank already has this order, whose page it does not give out again. */
  register(order: NewOrder): Promise<{ bankOrderId: string; pageUrl: string } | null>;
  chargeSavedCard(charge: SavedCardCharge): Promise<ChargeAnswer>;
  readStatus(order: OrderRef): Promise<OrderStatus>;
  /** Asks for a refund; the order's status tells whether it was made. */
  refund(order: OrderRef, bankOrderId: string, amountAmd: number): Promise<void>;
  forgetCard(token: string): Promise<void>;
}
