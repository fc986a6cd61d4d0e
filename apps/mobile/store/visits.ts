import { api, type Page, type Visit } from '@portal/contract';
import type { InfiniteData } from '@reduxjs/toolkit/query';
import { portalApi, type Tag } from './api';
import { itemsOf, read, readPages, write } from './endpoints';

const changes: Tag[] = ['visit', 'slots', 'providers', 'physician', 'consent', 'invoice'];
/** A visit carries the state of its invoice. */
const tags: Tag[] = ['visit', 'invoice'];

const visitsApi = portalApi.injectEndpoints({
  endpoints: (build) => ({
    visits: readPages(build, api.listVisits, { tags, keep: true }),
    upcomingVisits: read(build, api.listVisits, { tags, keep: true }),
    visit: read(build, api.readVisit, { tags: [...tags, 'consent'], keep: true }),
    bookingTerms: read(build, api.readBookingTerms, {
      tags: ['consent', 'slots'],
      keepUnusedDataFor: 0,
    }),
    calendarFile: write(build, api.readCalendarFile, { changes: [] }),
    bookVisit: write(build, api.bookVisit, { changes }),
    moveVisit: write(build, api.moveVisit, { changes }),
    cancelVisit: write(build, api.cancelVisit, { changes }),

    // What a doctor reads about patients is never saved on the device.
    doctorDays: read(build, api.readDoctorDays, { tags }),
    doctorVisits: readPages(build, api.listVisits, { tags }),
    doctorVisit: read(build, api.readVisit, { tags }),
    completeVisit: write(build, api.completeVisit, { changes: ['visit'] }),
    markNoShow: write(build, api.markNoShow, { changes: ['visit'] }),
  }),
});

export const {
  useVisitsInfiniteQuery,
  useUpcomingVisitsQuery,
  useVisitQuery,
  useBookingTermsQuery,
  useCalendarFileMutation,
  useBookVisitMutation,
  useMoveVisitMutation,
  useCancelVisitMutation,
  useDoctorDaysQuery,
  useDoctorVisitsInfiniteQuery,
  useDoctorVisitQuery,
  useCompleteVisitMutation,
  useMarkNoShowMutation,
} = visitsApi;

/** The argument of `useUpcomingVisitsQuery`: a person's visits that are still booked. */
export function upcomingOf(personId: string): {
  query: { personId: string; when: 'upcoming'; status: 'booked' };
} {
  return { query: { personId, when: 'upcoming', status: 'booked' } };
}

/** Deadlines pass with no message from the server, so an open visit asks again now and then. */
export const followClock = { pollingInterval: 20_000 };

/** Holds both of the Bookings lists, so that they are there offline without having been opened. */
export function useFetchVisitsAhead(personId: string): void {
  useVisitsInfiniteQuery({ query: { personId, when: 'upcoming' } });
  useVisitsInfiniteQuery({ query: { personId, when: 'past' } });
}

export type Period = 'upcoming' | 'past';

/** One of the Bookings lists, unfiltered, as it was last loaded. Nothing is fetched. */
export function useSavedVisits(
  personId: string,
  when: Period,
): { currentData?: InfiniteData<Page<Visit>, string | null>; fulfilledTimeStamp?: number } {
  return visitsApi.endpoints.visits.useInfiniteQueryState({ query: { personId, when } });
}

/** A visit as the Bookings lists last had it. Nothing is fetched. */
export function useListedVisit(
  personId: string,
  visitId: string,
): { visit: Visit; fetchedAt: number | undefined } | undefined {
  const upcoming = useSavedVisits(personId, 'upcoming');
  const past = useSavedVisits(personId, 'past');
  for (const { currentData, fulfilledTimeStamp } of [upcoming, past]) {
    const visit = itemsOf(currentData).find(({ id }) => id === visitId);
    if (visit) return { visit, fetchedAt: fulfilledTimeStamp };
  }
  return undefined;
}
