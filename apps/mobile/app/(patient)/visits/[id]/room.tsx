import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RoomPage } from '@/components/patient/consultation/RoomPage';

export default function RoomRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RoomPage key={id} visitId={id} />;
}
