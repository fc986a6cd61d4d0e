import { api } from '@portal/contract';
import { portalApi } from './api';
import { read, readPages, write } from './endpoints';

const listApi = portalApi.injectEndpoints({
  endpoints: (build) => ({
    // A visit brings implicit access with it, so the list follows visits too.
    consents: read(build, api.listConsents, { tags: ['consent', 'visit'], keep: true }),
  }),
});

const privateApi = portalApi.injectEndpoints({
  endpoints: (build) => ({
    privateEntries: read(build, api.listPrivateEntries, {
      tags: ['consent'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useConsentsQuery } = listApi;
export const { usePrivateEntriesQuery } = privateApi;

export const {
  useAccessLogInfiniteQuery,
  useConsentQuery,
  useGranteesQuery,
  useRecordPreviewQuery,
  useUpdateConsentMutation,
  useShareVisitMutation,
  useSetPrivateEntryMutation,
  useDeclineAccessRequestMutation,
  useAccessRequestQuery,
  useRequestAccessMutation,
} = portalApi.injectEndpoints({
  endpoints: (build) => ({
    accessLog: readPages(build, api.listAccessLog, { tags: ['access-log'] }),
    consent: read(build, api.readConsent, { tags: ['consent', 'visit'], keepUnusedDataFor: 0 }),
    grantees: read(build, api.searchGrantees, { tags: ['consent'] }),
    recordPreview: read(build, api.previewRecord, { tags: ['consent'], keepUnusedDataFor: 0 }),
    updateConsent: write(build, api.updateConsent, {
      changes: ['consent', 'access-log', 'visit'],
      // Shows the server's answer at once, so that a slow refetch cannot contradict "Saved".
      async onQueryStarted(_request, { dispatch, queryFulfilled }) {
        const saved = (await queryFulfilled.catch(() => null))?.data;
        if (!saved) return;
        const query = { personId: saved.personId };
        dispatch(
          listApi.util.updateQueryData('consents', { query }, ({ items }) => {
            const position = items.findIndex(({ id }) => id === saved.id);
            items[position < 0 ? items.length : position] = saved;
          }),
        );
      },
    }),
    shareVisit: write(build, api.shareVisit, { changes: ['consent', 'access-log', 'visit'] }),
    setPrivateEntry: write(build, api.setPrivateEntry, {
      changes: ['consent', 'access-log'],
      // The list is read from the national system, which is too slow for a switch to wait on.
      async onQueryStarted(_request, { dispatch, queryFulfilled }) {
        const saved = (await queryFulfilled.catch(() => null))?.data;
        if (!saved) return;
        dispatch(
          privateApi.util.updateQueryData('privateEntries', { query: {} }, (list) => {
            list.items = list.items.map((entry) => (entry.id === saved.id ? saved : entry));
          }),
        );
      },
    }),
    declineAccessRequest: write(build, api.declineAccessRequest, {
      changes: ['consent', 'access-log'],
    }),
    accessRequest: read(build, api.getAccessRequest, { tags: ['record'], keepUnusedDataFor: 0 }),
    requestAccess: write(build, api.requestAccess, { changes: ['record'] }),
  }),
});
