import { api } from '@portal/contract';
import type { Feature } from '../../platform/feature';
import { originOf, route } from '../../platform/route';
import { forgetFormerCards, forgetToken } from './cards';
import { followOrder } from './follow-order';
import { listCards, removeCard, setDefaultCard } from './manage-cards';
import { paymentPages } from './pages';
import { payInvoice } from './pay';
import { getInvoice, listInvoices } from './read-invoices';
import { reportInvoice } from './report';
import { billingGauges, billingSweeps } from './sweeps';

export const billingFeature: Feature = {
  routes: [
    route(api.listInvoices, (context, { caller, query }) => listInvoices(context, caller, query)),
    route(api.getInvoice, (context, { caller, params }) => getInvoice(context, caller, params.id)),
    route(api.payInvoice, (context, { caller, params, body, language, request }) =>
      payInvoice(context, {
        caller,
        invoiceId: params.id,
        payWith: body,
        origin: originOf(context, request),
        language,
      }),
    ),
    route(api.listCards, (context, { caller, query }) => listCards(context, caller, query)),
    route(api.setDefaultCard, (context, { caller, params }) =>
      setDefaultCard(context, caller, params.id),
    ),
    route(api.removeCard, (context, { caller, params }) => removeCard(context, caller, params.id)),
  ],
  pages: paymentPages,
  jobs: {
    'billing.followOrder': (context, { orderId }) => followOrder(context, orderId),
    'billing.reportInvoice': (context, { invoiceId }) => reportInvoice(context, invoiceId),
    'billing.forgetCards': (context, { userId }) => forgetFormerCards(context, userId),
    'billing.forgetToken': (context, { id }) => forgetToken(context, id),
  },
  recurring: billingSweeps,
  gauges: billingGauges,
};
