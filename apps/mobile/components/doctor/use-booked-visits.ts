import type { Visit } from '@portal/contract';
import { useNow } from '@/lib/clock';
import { itemsOf } from '@/store/endpoints';
import { followClock, useDoctorVisitsInfiniteQuery } from '@/store/visits';
import { canBeDelayed, nextPatientOf } from './day-order';

/** Enough for a day of visits that were left open, and those that follow. */
const LIMIT = 50;

/** Not the day's list, since the next visit can be on the other side of midnight. */
function useBookedVisits(): Visit[] {
  const query = { when: 'upcoming', status: 'booked', limit: LIMIT } as const;
  return itemsOf(useDoctorVisitsInfiniteQuery({ query }, followClock).currentData);
}

export function useNextPatient(afterVisitId?: string): Visit | undefined {
  const others = useBookedVisits().filter(({ id }) => id !== afterVisitId);
  return nextPatientOf(others, useNow());
}

export function useHasVisitToDelay(): boolean {
  const now = useNow();
  return useBookedVisits().some((visit) => canBeDelayed(visit, now));
}
