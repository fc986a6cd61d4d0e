import { api } from '@portal/contract';
import type { Feature } from '../../platform/feature';
import { originOf, route } from '../../platform/http/route';
import { forgetFormerCards, tokensToForget } from './cards/saved-cards';
import { unsettledOrders } from './orders/follow-order';
import { listCards, removeCard, setDefaultCard } from './cards/manage-cards';
import { paymentPages } from './orders/pages';
import { payInvoice } from './orders/pay';
import { getInvoice, listInvoices } from './invoices/read-invoices';
import { invoiceReports } from './invoices/report';
import { billingGauges, billingSweeps } from './invoices/remind';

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
