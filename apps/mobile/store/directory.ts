import { api, type Provider } from '@portal/contract';
import { portalApi } from './api';
import { itemsOf, read, readPages } from './endpoints';

export const {
  useProvidersInfiniteQuery,
  useSpecialtiesQuery,
  useProviderQuery,
  useSlotsInfiniteQuery,
  usePhysicianQuery,
} = portalApi.injectEndpoints({
  endpoints: (build) => ({
    providers: readPages(build, api.listProviders, { tags: ['providers'] }),
    specialties: read(build, api.listSpecialties, { tags: ['providers'] }),
    provider: read(build, api.readProvider, { tags: ['slots'] }),
    slots: readPages(build, api.listSlots, { tags: ['slots'] }),
    physician: read(build, api.readPhysician, { tags: ['physician', 'me'], keep: true }),
  }),
});

/** The first page of consultations. It shares an adult's list, which then opens at once. */
export function useFirstProviders(forChild: boolean): Provider[] {
  const query = { serviceType: 'consultation', forChild: forChild || undefined } as const;
  const { currentData, isError } = useProvidersInfiniteQuery({ query });
  return isError ? [] : itemsOf(currentData);
}
