import type { ReactElement } from 'react';
import { laterScreen } from '@/components/frame/later-screen';

const ConsentsScreen = laterScreen('ConsentsScreen');

export default function ActivityRoute(): ReactElement {
  return <ConsentsScreen opensOn="activity" />;
}
