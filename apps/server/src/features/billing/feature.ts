import { api } from '@portal/contract';
import type { Feature } from '../../platform/feature';
import { originOf, route } from '../../platform/http/route';
import { forgetFormerCards, tokensToForget } from './cards';
import { unsettledOrders } from './follow-order';
import { listCards, removeCard, setDefaultCard } from './manage-cards';
import { paymentPages } from './pages';
import { payInvoice } from './pay';
import { getInvoice, listInvoices } from './read-invoices';
import { invoiceReports } from './report';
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
  owed: [unsettledOrders, invoiceReports, tokensToForget],
  jobs: { 'billing.forgetCards': (context, { userId }) => forgetFormerCards(context, userId) },
  schedules: billingSweeps,
  gauges: billingGauges,
};
