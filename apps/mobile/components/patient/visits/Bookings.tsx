import { VisitStatus } from '@portal/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, Pills, Screen, Segments, TextLink } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { useProfile } from '@/context/profile';
import { useSignal } from '@/lib/signal';
import { useSavedVisits, type Period } from '@/store/visits';
import { ProfileSwitcher } from '../ProfileSwitcher';
import { filterResets } from './see-booked-visits';
import { useVisitList, type StatusFilter } from './use-visit-list';
import { VisitRow } from './VisitRow';

const periods = ['upcoming', 'past'] as const;

export function Bookings(): ReactElement {
  return <FilteredVisits key={useSignal(filterResets)} />;
}

function FilteredVisits(): ReactElement {
  const { t } = useTranslation();
  const { personId } = useProfile();
  const [when, setWhen] = useState<Period>('upcoming');
  const [status, setStatus] = useState<StatusFilter>('all');
  const query = useVisitList(personId, when, status);

  const filters = (
    <View className="gap-2">
      <ProfileSwitcher />
      <Segments
        label={t('visits.list.when')}
        options={periods.map((value) => ({ value, label: t(`visits.list.${value}`) }))}
        value={when}
        onChange={setWhen}
      />
      <Pills<StatusFilter>
        label={t('visits.list.status')}
        options={[
          { value: 'all', label: t('visits.list.all') },
          ...VisitStatus.options.map((value) => ({ value, label: t(`visits.status.${value}`) })),
        ]}
        value={status}
        onChange={setStatus}
      />
    </View>
  );
  const noMatch = (
    <EmptyState icon="filter" title={t('visits.list.noMatch')}>
      <Button variant="outline" label={t('visits.list.showAll')} onPress={() => setStatus('all')} />
    </EmptyState>
  );

  return (
    <Screen
      tab
      scroll={false}
      title={t('visits.list.title')}
      actions={
        <TextLink label={t('visits.list.paidVisits')} onPress={() => router.push('/invoices')} />
      }
    >
      <PagedList
        query={query}
        header={filters}
        renderItem={(visit) => <VisitRow visit={visit} />}
        empty={status === 'all' ? <NoVisits when={when} /> : noMatch}
      />
    </Screen>
  );
}

function NoVisits({ when }: { when: Period }): ReactElement {
  const { t } = useTranslation();
  const other = useSavedVisits(useProfile().personId, when === 'past' ? 'upcoming' : 'past');
  const hasNoneAtAll = other.currentData?.pages[0]?.items.length === 0;
  return (
    <EmptyState
      icon="calendar"
      title={t(hasNoneAtAll ? 'visits.list.empty' : `visits.list.none.${when}`)}
      message={t(when === 'past' ? 'visits.list.emptyPast' : 'visits.list.emptyUpcoming')}
    >
      <Button
        label={t('visits.list.book')}
        onPress={() => router.push('/providers?serviceType=consultation')}
      />
    </EmptyState>
  );
}
