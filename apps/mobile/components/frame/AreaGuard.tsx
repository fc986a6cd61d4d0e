import { screens } from '@portal/contract';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useSession, type Session } from '@/context/session';
import { introSeen } from '@/lib/preferences';
import { Launch } from './Launch';

type Status = Exclude<Session['status'], 'starting' | 'unreachable'>;

/** Who may mount each of the root's routes. One that is not listed is closed to everyone. */
const ADMITTED: Record<string, Status[]> = {
  '(intro)': ['signedOut'],
  // A sign-in link for someone else must offer a way through.
  '(sign-in)': ['signedOut', 'unidentified', 'patient', 'doctor', 'deletionPending'],
  '(patient)': ['unidentified', 'patient'],
  '(doctor)': ['doctor'],
  'deletion-pending': ['deletionPending'],
};

const FIRST_SCREEN: Record<Status, string> = {
  signedOut: screens.signIn,
  unidentified: '/identification',
  patient: screens.home,
  doctor: '/doctor',
  deletionPending: '/deletion-pending',
};

/** Leads to where the session belongs, as soon as that is known. */
export function ToFirstScreen(): ReactElement {
  const { status } = useSession();
  if (status === 'starting' || status === 'unreachable') return <Launch />;
  const isFirstLaunch = status === 'signedOut' && !introSeen.get();
  return <Redirect href={isFirstLaunch ? '/intro' : FIRST_SCREEN[status]} />;
}

interface AreaGuardProps {
  area: string;
  children: ReactElement;
}

export function AreaGuard({ area, children }: AreaGuardProps): ReactElement {
  const { status } = useSession();
  return ADMITTED[area]?.some((admitted) => admitted === status) ? children : <ToFirstScreen />;
}
