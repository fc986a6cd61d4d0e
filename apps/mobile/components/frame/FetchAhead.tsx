import { seesRecords } from '@portal/contract';
import type { ReactElement } from 'react';
import { useProfile, type Profile } from '@/context/profile';
import { useFetchRecordsAhead } from '@/store/covid';
import { usePhysicianQuery } from '@/store/directory';
import { useNotificationsInfiniteQuery } from '@/store/notifications';
import { upcomingOf, useFetchVisitsAhead, useUpcomingVisitsQuery } from '@/store/visits';

function FetchFor({ profile }: { profile: Profile }): null {
  const personId = profile.person.id;
  usePhysicianQuery({ params: { id: personId } });
  useUpcomingVisitsQuery(upcomingOf(personId));
  useFetchVisitsAhead(personId);
  useFetchRecordsAhead(seesRecords(profile.relation) ? personId : null);
  return null;
}

/** Keeps what must work offline in the cache, for every profile, whether or not it was opened. */
export function FetchAhead(): ReactElement[] {
  useNotificationsInfiniteQuery({ query: {} });
  return useProfile().profiles.map((profile) => (
    <FetchFor key={profile.person.id} profile={profile} />
  ));
}
