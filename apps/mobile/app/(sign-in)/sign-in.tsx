import { normalizePhone } from '@portal/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ToFirstScreen } from '@/components/frame/AreaGuard';
import { PhoneForm } from '@/components/sign-in/PhoneForm';
import { SwitchAccount } from '@/components/sign-in/SwitchAccount';
import { useSession } from '@/context/session';

export default function SignInRoute(): ReactElement {
  const session = useSession();
  const phone = normalizePhone(String(useLocalSearchParams().phone ?? ''));

  if (session.status === 'signedOut') return <PhoneForm key={phone} initialPhone={phone} />;
  if ('me' in session && phone && phone !== session.me.phone) {
    return <SwitchAccount from={session.me.phone} to={phone} />;
  }
  return <ToFirstScreen />;
}
