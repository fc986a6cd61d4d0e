import type { Visit, VisitStatus } from '@portal/contract';
import type { PagedQuery } from '@/components/ui/PagedList';
import { useOnline } from '@/lib/connection';
import { itemsOf } from '@/store/endpoints';
import { useSavedVisits, useVisitsInfiniteQuery, type Period } from '@/store/visits';

export type StatusFilter = VisitStatus | 'all';

/** Without a connection, a status is picked out of the whole list, which is always saved. */
export function useVisitList(
  personId: string,
  when: Period,
  status: StatusFilter,
): PagedQuery<Visit> {
  const isOnline = useOnline();
  const query = useVisitsInfiniteQuery({
    query: { personId, when, ...(status !== 'all' && { status }) },
  });
  const { currentData: whole, fulfilledTimeStamp } = useSavedVisits(personId, when);
  if (isOnline || status === 'all' || !whole) return query;

  const items = itemsOf(whole).filter((visit) => visit.status === status);
  // A match may be on a page that was never loaded, so "none" could be untrue.
  if (items.length === 0 && whole.pages.at(-1)?.next) return query;
  const currentData = { pages: [{ items, next: null }] };
  return { ...query, currentData, fulfilledTimeStamp, hasNextPage: false };
}
