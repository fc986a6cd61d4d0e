import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Pills, QueryState, Screen } from '@/components/ui';
import { useProfile } from '@/context/profile';
import { useConsentsQuery } from '@/store/consents';
import { AccessList } from './AccessList';
import { ActivityList } from './ActivityList';
import { ChangeButton } from './ChangeButton';

const TABS = ['access', 'activity'] as const;

export function ConsentsScreen(): ReactElement {
  const { t } = useTranslation();
  const { personId, person, relation, canSeeRecords } = useProfile();
  const { saved } = useLocalSearchParams<{ saved?: string }>();
  const [tab, setTab] = useState<(typeof TABS)[number]>('access');
  const query = useConsentsQuery({ query: { personId } }, { skip: !canSeeRecords });
  if (!canSeeRecords) return <ConsentsClosed />;

  const title =
    relation === 'self' ? t('consent.title') : t('consent.titleFor', { name: person.firstName });
  const options = TABS.map((value) => ({ value, label: t(`consent.tabs.${value}`) }));
  const tabs = <Pills label={t('consent.title')} options={options} value={tab} onChange={setTab} />;

  if (tab === 'activity') {
    return (
      <Screen title={title} scroll={false}>
        <ActivityList header={tabs} />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      onRefresh={query.refetch}
      footer={
        <ChangeButton
          icon="plus"
          label={t('consent.actions.grant')}
          onPress={() => router.push('/consents/grant')}
        />
      }
    >
      {tabs}
      <QueryState query={query}>
        {(list) => (
          <AccessList
            list={list}
            savedId={saved}
            onSaved={({ id }) => router.setParams({ saved: id })}
          />
        )}
      </QueryState>
    </Screen>
  );
}

export function ConsentsClosed(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('consent.title')}>
      <EmptyState
        icon="lock"
        title={t('consent.closedTitle')}
        message={t('errors.records_closed')}
      />
    </Screen>
  );
}
