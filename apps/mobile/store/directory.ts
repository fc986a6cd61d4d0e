import { api, type ServiceType } from '@portal/contract';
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

/** When the earliest free slot starts. It shares the providers' list, which then opens at once. */
export function useEarliestSlot(serviceType: ServiceType): string | undefined {
  const { currentData, isError } = useProvidersInfiniteQuery({ query: { serviceType } });
  return isError ? undefined : itemsOf(currentData)[0]?.slots[0]?.start;
}
