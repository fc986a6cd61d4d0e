import { VisitStatus } from '@portal/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, PagedList, Pills, Screen, TextLink } from '@/components/ui';
import { useProfile } from '@/context/profile';
import { useVisitsInfiniteQuery } from '@/store/visits';
import { ProfileSwitcher } from '../ProfileSwitcher';
import { VisitRow } from './VisitRow';

const periods = ['upcoming', 'past'] as const;
type Period = (typeof periods)[number];
type StatusFilter = VisitStatus | 'all';

export function Bookings(): ReactElement {
  const { t } = useTranslation();
  const { personId } = useProfile();
  const [when, setWhen] = useState<Period>('upcoming');
  const [status, setStatus] = useState<StatusFilter>('all');
  const query = useVisitsInfiniteQuery({
    query: { personId, when, ...(status !== 'all' && { status }) },
  });

  const filters = (
    <View className="gap-2">
      <ProfileSwitcher />
      <Pills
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
  return (
    <EmptyState
      icon="calendar"
      title={t('visits.list.empty')}
      message={t(when === 'past' ? 'visits.list.emptyPast' : 'visits.list.emptyUpcoming')}
    >
      <Button
        label={t('visits.list.book')}
        onPress={() => router.push('/providers?serviceType=consultation')}
      />
    </EmptyState>
  );
}
