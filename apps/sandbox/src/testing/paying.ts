import { api } from '@portal/contract';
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
