import { ServiceType } from '@portal/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useDirectoryWords } from '@/components/directory/directory-words';
import { MoveVisit } from './MoveVisit';
import { ProviderTimes, TimesScreen } from './ProviderTimes';

export function ProviderScreen(): ReactElement {
  const words = useDirectoryWords();
  const { id, serviceCode, facilityId, moveVisitId, ...params } = useLocalSearchParams<{
    id: string;
    serviceType?: string;
    serviceCode?: string;
    facilityId?: string;
    moveVisitId?: string;
  }>();
  if (moveVisitId) return <MoveVisit visitId={moveVisitId} />;

  const serviceType = ServiceType.catch('consultation').parse(params.serviceType);
  return (
    <TimesScreen title={words.serviceType(serviceType)}>
      <ProviderTimes offer={{ providerId: id, serviceType, serviceCode, facilityId }} />
    </TimesScreen>
  );
}
