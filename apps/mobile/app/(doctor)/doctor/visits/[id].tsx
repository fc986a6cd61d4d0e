import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { laterScreen } from '@/components/frame/later-screen';

const DoctorVisitPage = laterScreen('DoctorVisitPage');

export default function DoctorVisitRoute(): ReactElement {
  const { id, call } = useLocalSearchParams<{ id: string; call?: string }>();
  return <DoctorVisitPage key={id} visitId={id} wantsCall={call === 'on'} />;
}
