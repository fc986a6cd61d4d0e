import type { ReactElement } from 'react';
import { ConsentsScreen } from '@/components/patient/consents/ConsentsScreen';

export default function ActivityRoute(): ReactElement {
  return <ConsentsScreen opensOn="activity" />;
}
