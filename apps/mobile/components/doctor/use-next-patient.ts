import type { Visit } from '@portal/contract';
import { useNow } from '@/lib/clock';
import { itemsOf } from '@/store/endpoints';
import { followClock, useDoctorVisitsInfiniteQuery } from '@/store/visits';
import { nextPatientOf } from './day-order';

/** Enough for a day of visits that were left open, and those that follow. */
const LIMIT = 50;

/** It does not go by the day's list, since a room can be open on both sides of midnight. */
export function useNextPatient(afterVisitId?: string): Visit | undefined {
  const query = { when: 'upcoming', status: 'booked', limit: LIMIT } as const;
  const { currentData } = useDoctorVisitsInfiniteQuery({ query }, followClock);
  const others = itemsOf(currentData).filter(({ id }) => id !== afterVisitId);
  return nextPatientOf(others, useNow());
}
