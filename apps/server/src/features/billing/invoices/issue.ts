import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { statement } from '../../../db/database';
import { invoices, type InvoiceRow } from '../../../db/tables/billing';
import type { VisitRow } from '../../../db/tables/visits';
import type { Tx } from '../../../platform/transaction';

const insertInvoice = statement((db) =>
  db
    .insert(invoices)
    .values({
      id: sql.placeholder('id'),
      visitId: sql.placeholder('visitId'),
      personId: sql.placeholder('personId'),
      amountAmd: sql.placeholder('amountAmd'),
      status: 'unpaid',
      createdAt: sql.placeholder('createdAt'),
      reportAt: sql.placeholder('createdAt'),
    })
    .prepare('issue_invoice'),
);

/** Bills a priced visit, in the transaction that books it. */
export async function issueInvoice(
  tx: Tx,
  visit: Pick<VisitRow, 'id' | 'personId' | 'priceAmd'>,
): Promise<InvoiceRow> {
  const invoice: InvoiceRow = {
    id: randomUUID(),
    visitId: visit.id,
    personId: visit.personId,
    amountAmd: visit.priceAmd,
    status: 'unpaid',
    paidAt: null,
    failedAt: null,
    voidedAt: null,
    refund: null,
    remindedAt: null,
    createdAt: new Date(),
  };
  await insertInvoice(tx.db).execute(invoice);
  return invoice;
}
