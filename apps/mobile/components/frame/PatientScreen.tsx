import { Fragment, type ReactElement } from 'react';
import { useProfile } from '@/context/profile';
import { useSession } from '@/context/session';
import { ToFirstScreen } from './AreaGuard';

interface Props {
  children: ReactElement;
}

/** A profile switch starts the screen afresh, so nothing of one person shows under another's name. */
function PerProfile({ children }: Props): ReactElement {
  return <Fragment key={useProfile().personId}>{children}</Fragment>;
}

/** Wraps each screen that needs an identified patient. */
export function PatientScreen({ children }: Props): ReactElement {
  return useSession().status === 'patient' ? (
    <PerProfile>{children}</PerProfile>
  ) : (
    <ToFirstScreen />
  );
}
