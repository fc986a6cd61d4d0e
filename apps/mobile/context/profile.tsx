import { seesRecords, type Me, type Person, type Relation } from '@portal/contract';
import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { account } from '@/store/account';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useSession } from './session';

export interface Profile {
  person: Person;
  relation: Relation | 'self';
}

interface OpenProfile extends Profile {
  personId: string;
  canSeeRecords: boolean;
  /** The account's own first, then its associated persons. */
  profiles: Profile[];
  open: (personId: string) => void;
}

const ProfileContext = createContext<OpenProfile | null>(null);

export function canSeeRecords({ relation }: Profile): boolean {
  return seesRecords(relation);
}

function profilesOf({ person, associations }: Me): Profile[] {
  return person ? [{ person, relation: 'self' }, ...associations] : [];
}

export function ProfileProvider({ children }: { children: ReactNode }): ReactElement {
  const session = useSession();
  const me = session.status === 'patient' ? session.me : null;
  const dispatch = useAppDispatch();
  const openPersonId = useAppSelector((state) => state.account.openPersonId);

  const value = useMemo((): OpenProfile | null => {
    const profiles = me ? profilesOf(me) : [];
    const profile = profiles.find(({ person }) => person.id === openPersonId) ?? profiles[0];
    if (!profile) return null;
    return {
      ...profile,
      personId: profile.person.id,
      canSeeRecords: canSeeRecords(profile),
      profiles,
      open: (personId) => void dispatch(account.actions.profileOpened(personId)),
    };
  }, [me, openPersonId, dispatch]);

  return <ProfileContext value={value}>{children}</ProfileContext>;
}

/** Whose data the patient's screens show. */
export function useProfile(): OpenProfile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('useProfile needs an identified patient.');
  return profile;
}
