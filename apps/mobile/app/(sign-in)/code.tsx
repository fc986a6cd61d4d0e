import { normalizePhone } from '@portal/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ToFirstScreen } from '@/components/frame/AreaGuard';
import { CodeForm } from '@/components/sign-in/CodeForm';
import { useSession } from '@/context/session';

export default function CodeRoute(): ReactElement {
  const { status } = useSession();
  const params = useLocalSearchParams();
  const phone = normalizePhone(String(params.phone ?? ''));
  if (status !== 'signedOut' || !phone) return <ToFirstScreen />;
  const asked = { sent: params.sent === 'true', resendAt: Number(params.resendAt) || 0 };
  return <CodeForm phone={phone} firstAsked={asked} />;
}
