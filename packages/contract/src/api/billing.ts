import { z } from 'zod';
import { endpoint, pageOf, pageQuery } from '../endpoint';
import {
  DirectoryText,
  idParams,
  Instant,
  InvoiceStatus,
  personQuery,
  PortalId,
  RefundStatus,
  ServiceType,
} from '../model';
import { SECOND_MS } from '../time';

/** How long an invoice reads as `failed` before it reads as `unpaid` again. */
export const FAILED_FOR_MS = 3 * SECOND_MS;

export const FailureReason = z.enum([
  'declined',
  'not_enough_funds',
  'card_expired',
  'wrong_details',
  'card_restricted',
  'over_limit',
  'not_verified',
  'issuer_unavailable',
  'saved_card_refused',
  'timed_out',
  'reversed',
  'wrong_amount',
]);
export type FailureReason = z.infer<typeof FailureReason>;

export const CardLabel = z.object({ brand: z.string(), mask: z.string() });
export type CardLabel = z.infer<typeof CardLabel>;

export const Card = CardLabel.extend({
  id: z.string(),
  userId: z.string(),
  /** MM/YY. */
  expiry: z.string(),
  expired: z.boolean(),
  isDefault: z.boolean(),
});
export type Card = z.infer<typeof Card>;

/** The card, and the reason for a decline, are told only to the account that paid. */
export const InvoiceEvent = z.object({
  kind: z.enum([
    'issued',
    'failed',
    'interrupted',
    'paid',
    'voided',
    'extra_charge',
    'refund_pending',
    'refunded',
  ]),
  at: Instant,
  amountAmd: z.number().optional(),
  reason: FailureReason.optional(),
  card: CardLabel.optional(),
  /** The bank's approval code. */
  reference: z.string().optional(),
});
export type InvoiceEvent = z.infer<typeof InvoiceEvent>;

export const Invoice = z.object({
  id: z.string(),
  visitId: z.string(),
  personId: z.string(),
  patientName: z.string(),
  amountAmd: z.int(),
  status: InvoiceStatus,
  createdAt: Instant,
  paidAt: Instant.nullable(),
  voidedAt: Instant.nullable(),
  refund: RefundStatus.nullable(),
  lastFailure: z.object({ reason: FailureReason, at: Instant }).nullable(),
  canPay: z.boolean(),
  payBy: Instant,
  /** The visit cannot take place until this is paid. */
  blocked: z.boolean(),
  /** The caller's payment under way. `cardId` is null for a new card. */
  attempt: z
    .object({ id: z.string(), cardId: z.string().nullable(), canReplace: z.boolean() })
    .nullable(),
  /** Where the caller must go to finish that payment. It can change while the attempt is open. */
  bankPageUrl: z.string().nullable(),
  someoneElsePaying: z.boolean(),
  /** Another account's charge is on its way to the bank, and until it is answered Pay starts nothing. */
  someoneElseCharging: z.boolean(),
  visit: z.object({
    serviceType: ServiceType,
    serviceCode: z.string().nullable(),
    serviceName: z.string().nullable(),
    start: Instant,
    doctorName: DirectoryText,
    facilityName: DirectoryText,
  }),
  /** Newest first. */
  timeline: z.array(InvoiceEvent),
});
export type Invoice = z.infer<typeof Invoice>;

const Pixels = z.int().min(0).max(999_999);

/** What a saved card's issuer asks about the device, for 3-D Secure 2. */
const DeviceDetails = z.object({
  screenWidth: Pixels,
  screenHeight: Pixels,
  /** As `Date.getTimezoneOffset` gives it. */
  timeZoneOffset: z.int().min(-1440).max(1440),
});

/** With neither `cardId` nor `newCard`, the default card pays, or a new one where there is none. */
export const PayWith = z
  .object({
    cardId: PortalId.nullish(),
    newCard: z.boolean().optional(),
    device: DeviceDetails.optional(),
  })
  .refine(({ cardId, newCard }) => !(cardId && newCard), { path: ['newCard'] });
export type PayWith = z.infer<typeof PayWith>;

export const billingApi = {
  listInvoices: endpoint({
    method: 'GET',
    path: '/invoices',
    audience: 'patient',
    summary: 'A person’s invoices, or those of everyone the caller acts for, newest first',
    query: z.object({
      ...personQuery,
      ...pageQuery,
      scope: z.enum(['person', 'everyone']).default('person'),
      /** `unpaid` is all that is still to be paid. */
      status: z.enum(['unpaid', 'paid']).optional(),
    }),
    reply: pageOf(Invoice),
  }),
  getInvoice: endpoint({
    method: 'GET',
    path: '/invoices/:id',
    audience: 'patient',
    summary: 'An invoice with its timeline',
    params: idParams,
    reply: Invoice,
  }),
  payInvoice: endpoint({
    method: 'POST',
    path: '/invoices/:id/pay',
    audience: 'patient',
    summary: 'Start a payment, or join the caller’s open one',
    params: idParams,
    body: PayWith,
    reply: Invoice,
  }),
  listCards: endpoint({
    method: 'GET',
    path: '/cards',
    audience: 'patient',
    summary: 'The account’s saved cards, newest first',
    query: z.object(pageQuery),
    reply: pageOf(Card),
  }),
  setDefaultCard: endpoint({
    method: 'POST',
    path: '/cards/:id/default',
    audience: 'patient',
    summary: 'Make a card the default',
    params: idParams,
  }),
  removeCard: endpoint({
    method: 'DELETE',
    path: '/cards/:id',
    audience: 'patient',
    summary: 'Remove a card, also at the bank',
    params: idParams,
  }),
};
