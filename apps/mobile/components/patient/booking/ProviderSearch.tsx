import type { Provider, ServiceType } from '@portal/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Button, EmptyState, PagedList, Pills, Screen, SearchField } from '@/components/ui';
import { useDirectoryWords } from '@/components/directory/directory-words';
import { useProvidersInfiniteQuery, useSpecialtiesQuery } from '@/store/directory';
import { BookingSheet } from './BookingSheet';
import type { ChosenSlot } from './chosen-slot';
import { ProviderCard } from './ProviderCard';
import { ZoneNote } from './ZoneNote';

const TYPING_PAUSE_MS = 250;
const MAX_SEARCH_LENGTH = 100;
const ANY_SPECIALTY = '';
const DIAGNOSTICS = ['lab', 'instrumental'] as const;

function keyOf({ id, service }: Provider): string {
  return `${id} ${service?.code ?? ''}`;
}

/** A provider's page opens on top of this screen, so the search and the filter outlast it. */
export function ProviderSearch({ serviceType }: { serviceType: ServiceType }): ReactElement {
  const { t } = useTranslation();
  const words = useDirectoryWords();
  const [typed, setTyped] = useState('');
  const [specialty, setSpecialty] = useState(ANY_SPECIALTY);
  const [choice, setChoice] = useState<ChosenSlot | null>(null);
  const [q] = useDebounce(typed.trim().slice(0, MAX_SEARCH_LENGTH), TYPING_PAUSE_MS);
  const providers = useProvidersInfiniteQuery({
    query: { serviceType, q: q || undefined, specialty: specialty || undefined },
  });
  const isConsultation = serviceType === 'consultation';

  function showAll(): void {
    setTyped('');
    setSpecialty(ANY_SPECIALTY);
  }

  const header = (
    <View className="gap-3">
      <SearchField
        label={t(isConsultation ? 'booking.find.searchDoctors' : 'booking.find.searchTests')}
        value={typed}
        onChangeText={setTyped}
      />
      {isConsultation ? (
        <SpecialtyFilter value={specialty} onChange={setSpecialty} />
      ) : (
        <Pills
          label={t('booking.find.serviceType')}
          options={DIAGNOSTICS.map((value) => ({ value, label: t(`booking.find.types.${value}`) }))}
          value={serviceType}
          onChange={(value) => router.setParams({ serviceType: value })}
        />
      )}
      <ZoneNote />
    </View>
  );
  const empty =
    q || specialty ? (
      <EmptyState
        icon="search"
        title={t('booking.find.noMatch')}
        message={t('booking.find.noMatchHint')}
      >
        <Button variant="outline" label={t('booking.find.showAll')} onPress={showAll} />
      </EmptyState>
    ) : (
      <EmptyState
        icon="calendar"
        title={t('booking.times.none')}
        message={t('booking.times.noneHint')}
      >
        <Button
          variant="outline"
          label={t('booking.times.checkAgain')}
          busy={providers.isFetching}
          onPress={() => void providers.refetch()}
        />
      </EmptyState>
    );

  return (
    <Screen
      title={isConsultation ? words.serviceType(serviceType) : t('booking.find.diagnostics')}
      scroll={false}
    >
      <PagedList
        query={providers}
        keyOf={keyOf}
        header={header}
        empty={empty}
        renderItem={(provider) => <ProviderCard provider={provider} onChoose={setChoice} />}
      />
      {choice && <BookingSheet choice={choice} onChange={setChoice} />}
    </Screen>
  );
}

interface FilterProps {
  value: string;
  onChange(specialty: string): void;
}

/** Without its specialties the list can still be searched, so a failed load leaves only "All". */
function SpecialtyFilter({ value, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const words = useDirectoryWords();
  const { data } = useSpecialtiesQuery({ query: { serviceType: 'consultation' } });
  const specialties = (data?.items ?? [])
    .map((specialty) => ({ value: specialty.key, label: words.specialty(specialty) }))
    .sort((one, other) => one.label.localeCompare(other.label));
  return (
    <Pills
      label={t('booking.find.specialty')}
      options={[{ value: ANY_SPECIALTY, label: t('booking.find.all') }, ...specialties]}
      value={value}
      onChange={onChange}
    />
  );
}
