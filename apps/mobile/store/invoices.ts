import { api } from '@portal/contract';
import { portalApi } from './api';
import { read, readPages, write } from './endpoints';

const invoiceReads = portalApi.injectEndpoints({
  endpoints: (build) => ({
    invoice: read(build, api.getInvoice, { tags: ['invoice', 'visit'] }),
    invoices: readPages(build, api.listInvoices, { tags: ['invoice', 'visit'] }),
  }),
});

export const { useInvoiceQuery, useInvoicesInfiniteQuery, usePayInvoiceMutation } =
  invoiceReads.injectEndpoints({
    endpoints: (build) => ({
      payInvoice: write(build, api.payInvoice, {
        changes: ['invoice', 'visit', 'card'],
        // The reply is shown at once, so that Pay is not offered again until the next fetch.
        async onQueryStarted({ params }, { dispatch, queryFulfilled }) {
          const reply = await queryFulfilled.catch(() => null);
          if (reply)
            dispatch(invoiceReads.util.updateQueryData('invoice', { params }, () => reply.data));
        },
      }),
    }),
  });
