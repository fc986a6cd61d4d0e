import { PAEDIATRICS, type Provider, type ServiceType } from '@portal/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, Pills, Screen, SearchField } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { useSearch } from '@/components/ui/use-search';
import { useDirectoryWords } from '@/components/directory/directory-words';
import { useProvidersInfiniteQuery } from '@/store/directory';
import { itemsOf } from '@/store/endpoints';
import { EmergencyLine } from '../complaint/EmergencyLine';
import { useIsChild } from '../use-is-child';
import { BookingSheet } from './BookingSheet';
import type { ChosenSlot } from './chosen-slot';
import { NobodyToday } from './NobodyToday';
import { ProviderCard } from './ProviderCard';
import { ANY_SPECIALTY, SpecialtyFilter } from './SpecialtyFilter';
import { ZoneNote } from './ZoneNote';

const DIAGNOSTICS = ['lab', 'instrumental'] as const;

function keyOf({ id, facilityId, service }: Provider): string {
  return `${id} ${facilityId} ${service?.code ?? ''}`;
}

/** A provider's page opens on top of this screen, so the search and the filter outlast it. */
export function ProviderSearch({ serviceType }: { serviceType: ServiceType }): ReactElement {
  const { t } = useTranslation();
  const words = useDirectoryWords();
  const { field, q } = useSearch();
  const [chosenSpecialty, setSpecialty] = useState<string>();
  const [choice, setChoice] = useState<ChosenSlot | null>(null);
  const isConsultation = serviceType === 'consultation';
  const forChild = useIsChild() && isConsultation;
  const query = { serviceType, q: q || undefined, forChild: forChild || undefined };

  // A child's list opens on paediatrics, unless the search asks for somebody else.
  const best = itemsOf(useProvidersInfiniteQuery({ query }, { skip: !forChild }).data)[0];
  const suggested = forChild && best?.specialtyCode === PAEDIATRICS ? PAEDIATRICS : ANY_SPECIALTY;
  const specialty = chosenSpecialty ?? suggested;
  const providers = useProvidersInfiniteQuery({
    query: { ...query, specialty: specialty || undefined },
  });
  // Where the best match comes first, the earliest time may be on a later page.
  const hasEarliest = !providers.hasNextPage || (!q && (specialty !== ANY_SPECIALTY || !forChild));

  function showAll(): void {
    field.onChangeText('');
    setSpecialty(ANY_SPECIALTY);
  }

  const header = (
    <View className="gap-3">
      <SearchField
        label={t(isConsultation ? 'booking.find.searchDoctors' : 'booking.find.searchTests')}
        {...field}
      />
      {isConsultation ? (
        <>
          <SpecialtyFilter value={specialty} forChild={forChild} onChange={setSpecialty} />
          <EmergencyLine />
          {hasEarliest && <NobodyToday providers={itemsOf(providers.currentData)} />}
        </>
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
