import { ServiceType } from '@portal/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ProviderSearch } from '@/components/patient/booking/ProviderSearch';

const Searchable = ServiceType.exclude(['primary']).catch('consultation');

export default function ProvidersScreen(): ReactElement {
  const { serviceType } = useLocalSearchParams();
  return <ProviderSearch serviceType={Searchable.parse(serviceType)} />;
}
