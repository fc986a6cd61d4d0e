import type { Me } from '@portal/contract';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { failureOf, type Failure } from '@/lib/failure';
import { markIntroSeen } from '@/lib/preferences';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useMeQuery } from '@/store/me';
import { endSession } from '@/store/session';

type AccountStatus = 'unidentified' | 'patient' | 'doctor' | 'deletionPending';

export type Session =
  | { status: 'starting' }
  | { status: 'signedOut' }
  /** Possibly signed in, but the server does not answer and nothing is cached. */
  | { status: 'unreachable'; failure: Failure; retry: () => void }
  | { status: AccountStatus; me: Me };

const SessionContext = createContext<Session>({ status: 'starting' });

function statusOf(me: Me): AccountStatus {
  if (me.deletionRequestedAt) return 'deletionPending';
  if (!me.identified) return 'unidentified';
  return me.role === 'doctor' || me.person ? me.role : 'unidentified';
}

export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const phase = useAppSelector((state) => state.phase);
  const me = useAppSelector((state) => state.account.me);
  const { error, refetch } = useMeQuery(undefined, { skip: phase !== 'signedIn' });

  // Someone who came in by a link has no use for the intro after signing out.
  const hasAccount = me !== null;
  useEffect(() => void (hasAccount && markIntroSeen()), [hasAccount]);

  const session = useMemo((): Session => {
    if (phase !== 'signedIn') return { status: phase };
    if (me) return { status: statusOf(me), me };
    if (!error) return { status: 'starting' };
    return { status: 'unreachable', failure: failureOf(error), retry: () => void refetch() };
  }, [phase, me, error, refetch]);

  return <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): Session {
  return use(SessionContext);
}

/** For screens behind the root layout's guard, which mounts them only with an account. */
export function useMe(): Me {
  const session = useSession();
  if (!('me' in session)) throw new Error('useMe needs a signed-in account.');
  return session.me;
}

export function useSignOut(): () => void {
  const dispatch = useAppDispatch();
  return useCallback(() => void dispatch(endSession()), [dispatch]);
}
