import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { laterScreen } from '@/components/frame/later-screen';

const RoomPage = laterScreen('RoomPage');

export default function RoomRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RoomPage key={id} visitId={id} />;
}
