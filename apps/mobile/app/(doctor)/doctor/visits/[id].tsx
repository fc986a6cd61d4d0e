import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DoctorVisitPage } from '@/components/doctor/DoctorVisitPage';

export default function DoctorVisitRoute(): ReactElement {
  const { id, call } = useLocalSearchParams<{ id: string; call?: string }>();
  return <DoctorVisitPage key={id} visitId={id} wantsCall={call === 'on'} />;
}
