import { seesRecords, type Me, type Person, type Relation } from '@portal/contract';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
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

export const ProfileContext = createContext<OpenProfile | null>(null);

function profilesOf({ person, associations }: Me): Profile[] {
  return person ? [{ person, relation: 'self' }, ...associations] : [];
}

/** Null when the account does not act for that person. */
export function asProfile(
  profiles: Profile[],
  personId: string | null,
  open: OpenProfile['open'],
): OpenProfile | null {
  const profile = profiles.find(({ person }) => person.id === personId);
  if (!profile) return null;
  const canSeeRecords = seesRecords(profile.relation);
  return { ...profile, personId: profile.person.id, canSeeRecords, profiles, open };
}

export function ProfileProvider({ children }: { children: ReactNode }): ReactElement {
  const session = useSession();
  const me = session.status === 'patient' ? session.me : null;
  const dispatch = useAppDispatch();
  const openPersonId = useAppSelector((state) => state.account.openPersonId);

  const value = useMemo((): OpenProfile | null => {
    if (!me) return null;
    const profiles = profilesOf(me);
    const open = (personId: string): void => void dispatch(account.actions.profileOpened(personId));
    return (
      asProfile(profiles, openPersonId, open) ?? asProfile(profiles, me.person?.id ?? null, open)
    );
  }, [me, openPersonId, dispatch]);

  return <ProfileContext value={value}>{children}</ProfileContext>;
}

/** The person for whom this screen acts. */
export function useProfile(): OpenProfile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('useProfile needs an identified patient.');
  return profile;
}

/** Writes a person into this screen's address, where `PersonScreen` reads it. */
export function useSetPersonParam(): (personId: string) => void {
  const navigation = useNavigation<NavigationProp<Record<string, { personId: string }>>>();
  return useCallback((personId) => navigation.setParams({ personId }), [navigation]);
}

/**
 * Makes a screen about a visit, invoice or consent act for that object's person, whichever profile
 * is open. `useProfile` then gives that person here, and on every screen opened from here.
 */
export function useActFor(personId: string | undefined): void {
  const setParam = useSetPersonParam();
  const actingFor = useProfile().personId;
  useEffect(() => {
    if (personId && personId !== actingFor) setParam(personId);
  }, [personId, actingFor, setParam]);
}
