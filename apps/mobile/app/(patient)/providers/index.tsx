import { ServiceType } from '@portal/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { laterScreen } from '@/components/frame/later-screen';

const ProviderSearch = laterScreen('ProviderSearch');
const Searchable = ServiceType.exclude(['primary']).catch('consultation');

export default function ProvidersScreen(): ReactElement {
  const { serviceType } = useLocalSearchParams();
  return <ProviderSearch serviceType={Searchable.parse(serviceType)} />;
}
