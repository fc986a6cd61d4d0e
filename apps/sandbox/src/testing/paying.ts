import { after, api } from '@portal/contract';
import { bankOrders } from '@portal/server/db/tables/billing';
import { eq } from 'drizzle-orm';
import type { ApiClient } from '../api-client';
import { payOnPage } from '../bank/card-holder';
import type { TestCard } from '../bank/test-cards';
import type { World } from './world';

/** Pays with a new card on the bank's page, and gives the invoice once the portal has heard. */
export async function payInvoice(
  world: Pick<World, 'settle'>,
  client: ApiClient,
  invoiceId: string,
  card?: TestCard,
  expiry?: string,
) {
  const params = { id: invoiceId };
  const { bankPageUrl } = await client.call(api.payInvoice, { params, body: { newCard: true } });
  await payOnPage(bankPageUrl!, card, expiry);
  await world.settle();
  return client.call(api.getInvoice, { params });
}

/** What the bank's own ledger holds for an invoice, in AMD: charges above zero, refunds below. */
export async function movementsOf({ db, bank }: Pick<World, 'db' | 'bank'>, invoiceId: string) {
  const orders = await db.select().from(bankOrders).where(eq(bankOrders.invoiceId, invoiceId));
  const ids = orders.map(({ id }) => bank.books.orderNumbered(id.replaceAll('-', ''))?.id);
  return bank
    .ledger()
    .filter(({ orderId }) => ids.includes(orderId))
    .map(({ kind, amountLuma }) => (kind === 'charge' ? amountLuma : -amountLuma) / 100);
}

/** Lets time pass as if no server ran meanwhile: the jobs that fall due all run at its end. */
export function stallJobs(world: World, ms: number) {
  return world.demo.jobs.skipTo(after(Date.now(), ms));
}
