import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityList } from '@/components/patient/activity/ActivityList';
import { useSaveActivity } from '@/components/patient/activity/use-save-activity';
import { ChangeButton } from '@/components/patient/sharing/ChangeButton';
import { EmptyState, ErrorNotice, QueryState, Screen, Segments, TextLink } from '@/components/ui';
import { useProfile } from '@/context/profile';
import { useConsentsQuery } from '@/store/consents';
import { AccessList } from './AccessList';
import { savedMark } from './consent-words';

const TABS = ['access', 'activity'] as const;

type Tab = (typeof TABS)[number];

export function ConsentsScreen({ opensOn = 'access' }: { opensOn?: Tab }): ReactElement {
  const { t } = useTranslation();
  const { personId, canSeeRecords } = useProfile();
  const { saved } = useLocalSearchParams<{ saved?: string }>();
  const [tab, setTab] = useState(opensOn);
  const pdf = useSaveActivity();
  const query = useConsentsQuery({ query: { personId } }, { skip: !canSeeRecords });
  if (!canSeeRecords) return <ConsentsClosed />;

  const title = t('consent.title');
  const options = TABS.map((value) => ({ value, label: t(`consent.tabs.${value}`) }));
  const tabs = (
    <Segments label={t('consent.title')} options={options} value={tab} onChange={setTab} />
  );

  if (tab === 'activity') {
    return (
      <Screen
        title={title}
        scroll={false}
        actions={
          <TextLink label={t('consent.activity.savePdf')} disabled={pdf.busy} onPress={pdf.share} />
        }
      >
        <ActivityList
          header={
            <>
              {tabs}
              <ErrorNotice error={pdf.error} />
            </>
          }
        />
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
            saved={saved}
            onSaved={(consent) => router.setParams({ saved: savedMark(consent) })}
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
