import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { laterScreen } from '@/components/frame/later-screen';

const VisitPage = laterScreen('VisitPage');

export default function VisitRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <VisitPage key={id} visitId={id} />;
}
