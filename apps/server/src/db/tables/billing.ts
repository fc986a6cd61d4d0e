import type { InvoiceStatus, RefundStatus } from '@portal/contract';
import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { persons } from './people';
import { visits } from './visits';

export const invoices = pgTable('invoices', {
  id: uuid().primaryKey(),
  visitId: uuid()
    .notNull()
    .unique()
    .references(() => visits.id),
  personId: text()
    .notNull()
    .references(() => persons.id),
  amountAmd: integer().notNull(),
  status: text().$type<InvoiceStatus>().notNull(),
  paidAt: instant(),
  failedAt: instant(),
  voidedAt: instant(),
  refund: text().$type<RefundStatus>(),
  createdAt: instant().notNull(),
});
export type InvoiceRow = typeof invoices.$inferSelect;
