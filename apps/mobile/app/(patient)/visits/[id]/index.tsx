import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { VisitPage } from '@/components/patient/visits/VisitPage';

export default function VisitRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <VisitPage key={id} visitId={id} />;
}
