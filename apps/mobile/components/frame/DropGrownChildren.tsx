import { ADULT_AGE, ageOn, dayOf } from '@portal/contract';
import { useLayoutEffect } from 'react';
import { serverNow, useToday } from '@/lib/clock';
import { account } from '@/store/account';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

/** A parent's access ends at the child's 18th birthday, also where no server can say so. */
export function DropGrownChildren(): null {
  const dispatch = useAppDispatch();
  const associations = useAppSelector((state) => state.account.me?.associations);
  const tick = useToday();
  // Before the paint, so that a launch after the birthday never shows the child.
  useLayoutEffect(() => {
    const today = dayOf(serverNow());
    for (const { relation, person } of associations ?? []) {
      if (relation === 'child' && person.birthDate && ageOn(person.birthDate, today) >= ADULT_AGE)
        dispatch(account.actions.associationEnded(person.id));
    }
  }, [associations, tick, dispatch]);
  return null;
}
