import { api } from '@portal/contract';
import { useEffect } from 'react';
import { useOnline } from '@/lib/connection';
import { portalApi } from './api';
import { read, readPages } from './endpoints';
import { useAppDispatch } from './hooks';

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

/** Saves a person's records for offline use. It does not subscribe, to spare the national system. */
export function useFetchRecordsAhead(personId: string | null): void {
  const dispatch = useAppDispatch();
  const isOnline = useOnline();
  useEffect(() => {
    if (!personId || !isOnline) return;
    const request = { query: { personId } };
    const once = { subscribe: false, forceRefetch: true };
    void dispatch(covidApi.endpoints.covidTests.initiate(request, once));
    void dispatch(covidApi.endpoints.certificate.initiate(request, once));
  }, [personId, isOnline, dispatch]);
}
