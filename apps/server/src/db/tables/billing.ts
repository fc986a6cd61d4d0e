import type {
  CardLabel,
  FailureReason,
  InvoiceStatus,
  Language,
  RefundStatus,
} from '@portal/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { owedIndex, reportColumns, reportIndexes, type ReportColumnName } from './owed';
import { persons } from './people';
import { visits } from './visits';

export const invoices = pgTable(
  'invoices',
  {
    id: uuid().primaryKey(),
    visitId: uuid()
      .notNull()
      .unique()
      .references(() => visits.id),
    personId: text()
      .notNull()
      .references(() => persons.id),
    amountAmd: integer().notNull(),
    /** Read it through `invoiceStatusAt`, which turns `failed` back into `unpaid`. */
    status: text().$type<InvoiceStatus>().notNull(),
    paidAt: instant(),
    failedAt: instant(),
    voidedAt: instant(),
    refund: text().$type<RefundStatus>(),
    /** When the patient was told that it is still unpaid. */
    remindedAt: instant(),
    createdAt: instant().notNull(),
    ...reportColumns,
  },
  (table) => [
    index().on(table.personId, table.createdAt, table.id),
    index('invoices_due')
      .on(table.personId, table.createdAt, table.id)
      .where(sql`status <> 'paid' and voided_at is null`),
    index('invoices_to_remind')
      .on(table.createdAt)
      .where(sql`status <> 'paid' and voided_at is null and reminded_at is null`),
    ...reportIndexes('invoices', table),
  ],
);
export type InvoiceRow = Omit<typeof invoices.$inferSelect, ReportColumnName>;

/**
 * How far the user's attempt has come. The first four are open: `starting` cannot take money yet,
 * `charging` was sent with a saved card, `on_page` waits for the user, and `undecided` timed out
 * inside the bank. An attempt that is `failed`, `interrupted` or `dropped` may still be approved.
 */
export type AttemptState =
  | 'starting'
  | 'charging'
  | 'on_page'
  | 'undecided'
  | 'failed'
  | 'interrupted'
  | 'dropped'
  | 'charged';

/**
 * `payment` paid the invoice, `late` came after it was voided, and `surplus` is a second charge or
 * a wrong amount.
 */
export type ChargeKind = 'payment' | 'late' | 'surplus';

export interface PayerDevice {
  userAgent: string;
  accept: string;
  screenWidth?: number;
  screenHeight?: number;
  timeZoneOffset?: number;
}

/**
 * One attempt to pay, and the order that stands for it at the bank. It is written before the bank hears
 * of it, and from then on its state changes only as billing's `transition` decides.
 */
export const bankOrders = pgTable(
  'bank_orders',
  {
    id: uuid().primaryKey(),
    invoiceId: uuid()
      .notNull()
      .references(() => invoices.id),
    /** Not a foreign key: a refund outlives an erased account. */
    userId: uuid().notNull(),
    /** The person to whom the paying account was linked at the time. */
    payerPersonId: text().notNull(),
    /** Null for a new card. It also tells which of the bank's two logins owns the order. */
    cardId: uuid(),
    origin: text().notNull(),
    language: text().$type<Language>().notNull(),
    createdAt: instant().notNull(),

    state: text().$type<AttemptState>().notNull(),
    /** What a saved card's issuer is told of the payer's device. Kept only until the charge is answered. */
    device: jsonb().$type<PayerDevice>(),
    bankOrderId: text(),
    pageUrl: text(),
    /**
     * The 3-D Secure form that `pageUrl` posts to a saved card's issuer: first the device check,
     * then the challenge.
     */
    issuerForm: jsonb('challenge').$type<{ url: string; fields: Record<string, string> }>(),
    failure: text().$type<FailureReason>(),
    /** When it failed or was interrupted. */
    endedAt: instant(),

    chargeKind: text().$type<ChargeKind>(),
    chargedAt: instant(),
    chargedAmd: numeric({ mode: 'number' }),
    card: jsonb().$type<CardLabel>(),
    reference: text(),
    refundOwedAt: instant(),
    refundedAt: instant(),

    /** Nothing more can happen to it at the bank, and no refund is owed. */
    settled: boolean().notNull().default(false),
    /** When to ask the bank next. Only the server that holds the lease sends a charge or a refund. */
    nextCheckAt: instant(),
    checkLease: instant(),
    checkFailures: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.invoiceId),
    index('bank_orders_with_card')
      .on(table.userId)
      .where(sql`card is not null`),
    uniqueIndex('bank_orders_one_payment')
      .on(table.invoiceId)
      .where(sql`charge_kind = 'payment'`),
    uniqueIndex('bank_orders_one_open_attempt')
      .on(table.invoiceId, table.userId)
      .where(sql`state in ('starting', 'charging', 'on_page', 'undecided')`),
    index('bank_orders_not_settled')
      .on(table.createdAt)
      .where(sql`not settled`),
    // For support: a receipt's reference, and a day's statement.
    index()
      .on(table.reference)
      .where(sql`reference is not null`),
    index()
      .on(table.chargedAt)
      .where(sql`charged_at is not null`),
    index()
      .on(table.refundedAt)
      .where(sql`refunded_at is not null`),
    owedIndex('bank_orders_to_check', table.nextCheckAt, table.checkLease),
  ],
);
export type OrderRow = typeof bankOrders.$inferSelect;

/** A card belongs to an account only while that account is linked to `personId`. */
export const cards = pgTable(
  'cards',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    personId: text().notNull(),
    mask: text().notNull(),
    brand: text().notNull(),
    expiry: text().notNull(),
    /**
     * The bank's token for the card (its "binding"), and the client id it was saved under. Neither
     * leaves the server.
     */
    token: text().notNull(),
    clientId: text().notNull(),
    isDefault: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('cards_listed_once').on(table.userId, table.personId, table.mask, table.expiry),
    uniqueIndex('cards_one_default')
      .on(table.userId, table.personId)
      .where(sql`is_default`),
  ],
);
export type CardRow = typeof cards.$inferSelect;

/** Tokens of cards that are gone here, kept only until the bank has forgotten them too. */
export const discardedTokens = pgTable(
  'discarded_tokens',
  {
    id: uuid().primaryKey(),
    token: text().notNull(),
    forgetAt: instant(),
    forgetLease: instant(),
    forgetFailures: integer().notNull().default(0),
  },
  (table) => [owedIndex('discarded_tokens_to_forget', table.forgetAt, table.forgetLease)],
);
