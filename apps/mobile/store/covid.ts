import { api } from '@portal/contract';
import type { AppThunk } from '.';
import { portalApi } from './api';
import { read, readPages } from './endpoints';

const covidApi = portalApi.injectEndpoints({
  endpoints: (build) => ({
    // A new result is announced by a notification.
    covidTests: readPages(build, api.listCovidTests, {
      tags: ['covid', 'notification'],
      keep: true,
    }),
    certificate: read(build, api.getCertificate, { tags: ['certificate'], keep: true }),
  }),
});

export const { useCovidTestsInfiniteQuery, useCertificateQuery } = covidApi;

/** Saves a person's records for use without a connection. */
export function fetchRecordsAhead(personId: string): AppThunk {
  return async (dispatch) => {
    const request = { query: { personId } };
    const once = { subscribe: false, forceRefetch: true };
    await Promise.all([
      dispatch(covidApi.endpoints.covidTests.initiate(request, once)),
      dispatch(covidApi.endpoints.certificate.initiate(request, once)),
    ]);
  };
}
