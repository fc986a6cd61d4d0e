import type { ReactElement } from 'react';
import { ToFirstScreen } from '@/components/frame/AreaGuard';
import { IdentificationForm } from '@/components/sign-in/IdentificationForm';
import { useSession } from '@/context/session';

export default function IdentificationRoute(): ReactElement {
  return useSession().status === 'unidentified' ? <IdentificationForm /> : <ToFirstScreen />;
}
