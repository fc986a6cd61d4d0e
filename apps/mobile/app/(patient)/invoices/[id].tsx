import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { laterScreen } from '@/components/frame/later-screen';

const PaymentPage = laterScreen('PaymentPage');

export default function PaymentRoute(): ReactElement {
  const { id, then } = useLocalSearchParams<{ id: string; then?: string }>();
  return <PaymentPage key={id} invoiceId={id} thenComplaint={then === 'complaint'} />;
}
