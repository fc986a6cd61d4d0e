import { ServiceType } from '@portal/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MoveVisit } from '@/components/patient/booking/MoveVisit';
import { ProviderTimes, TimesScreen } from '@/components/patient/booking/ProviderTimes';
import { useDirectoryWords } from '@/components/directory/directory-words';

export default function ProviderScreen(): ReactElement {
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
