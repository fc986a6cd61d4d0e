import { api } from '@portal/contract';
import type { Feature } from '../../platform/feature';
import { originOf, route } from '../../platform/http/route';
import { forgetFormerCards, tokensToForget } from './cards/forget-cards';
import { listCards, removeCard, setDefaultCard } from './cards/manage-cards';
import { getInvoice, listInvoices } from './invoices/read-invoices';
import { unpaidReminders } from './invoices/remind';
import { invoiceReports } from './invoices/report';
import { ordersToFollow } from './orders/follow-order';
import { orderGauges } from './orders/gauges';
import { paymentPages } from './orders/pages';
import { payInvoice } from './orders/pay';

/** The most that 3-D Secure carries of a header. */
const MAX_HEADER_LENGTH = 2048;

export const billingFeature: Feature = {
  routes: [
    route(api.listInvoices, (context, { caller, query }) => listInvoices(context, caller, query)),
    route(api.getInvoice, (context, { caller, params }) => getInvoice(context, caller, params.id)),
    route(api.payInvoice, (context, { caller, params, body, language, request }) =>
      payInvoice(context, {
        caller,
        invoiceId: params.id,
        payWith: body,
        device: {
          ...body.device,
          userAgent: (request.headers['user-agent'] ?? 'unknown').slice(0, MAX_HEADER_LENGTH),
          accept: (request.headers.accept ?? '*/*').slice(0, MAX_HEADER_LENGTH),
        },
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
  owed: [ordersToFollow, invoiceReports, tokensToForget],
  jobs: { 'billing.forgetCards': (context, { userId }) => forgetFormerCards(context, userId) },
  schedules: [unpaidReminders],
  gauges: orderGauges,
};
