import type { Feature } from '../../platform/feature';
import { forgetFormerCards, forgetToken } from './cards';
import { reportInvoice } from './report';

export const billingFeature: Feature = {
  jobs: {
    'billing.reportInvoice': (context, { invoiceId }) => reportInvoice(context, invoiceId),
    'billing.forgetCards': (context, { userId }) => forgetFormerCards(context, userId),
    'billing.forgetToken': (context, { id }) => forgetToken(context, id),
  },
};
