import { useEffect } from 'react';
import { canSeeRecords } from '@/context/profile';
import { useSession } from '@/context/session';
import { useOnline } from '@/lib/connection';
import { fetchRecordsAhead } from '@/store/covid';
import { useAppDispatch } from '@/store/hooks';

/** A certificate is often needed where there is no signal, so the whole family's are fetched early. */
export function useRecordsAhead(): void {
  const dispatch = useAppDispatch();
  const session = useSession();
  const isOnline = useOnline();
  const me = session.status === 'patient' ? session.me : null;
  const dependants = me?.associations.filter(canSeeRecords).map(({ person }) => person.id) ?? [];
  const personIds = me?.personId ? [me.personId, ...dependants].join() : null;

  useEffect(() => {
    if (!personIds || !isOnline) return;
    for (const personId of personIds.split(',')) void dispatch(fetchRecordsAhead(personId));
  }, [personIds, isOnline, dispatch]);
}
