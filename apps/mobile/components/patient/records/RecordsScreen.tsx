import { fullName } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, GroupLabel, QueryState, Screen, Text } from '@/components/ui';
import { useProfile } from '@/context/profile';
import { useCertificateQuery, useCovidTestsInfiniteQuery } from '@/store/covid';
import { itemsOf } from '@/store/endpoints';
import { ProfileSwitcher } from '../ProfileSwitcher';
import { CertificateCard } from './CertificateCard';
import { TestCard } from './TestCard';

export function RecordsScreen(): ReactElement {
  const { t } = useTranslation();
  const { person, canSeeRecords } = useProfile();
  if (canSeeRecords) return <OpenRecords />;
  return (
    <Screen tab title={t('covid.title')}>
      <ProfileSwitcher />
      <EmptyState
        icon="lock"
        title={t('covid.closedTitle')}
        message={t('covid.closedMessage', { name: fullName(person) })}
      />
    </Screen>
  );
}

/** The certificate and the tests load apart, so that a failure of one does not hide the other. */
function OpenRecords(): ReactElement {
  const { personId, person, relation } = useProfile();
  const { t } = useTranslation();
  const certificate = useCertificateQuery({ query: { personId } });
  const tests = useCovidTestsInfiniteQuery({ query: { personId } });
  const unreadable = { title: t('record.unreadable'), hint: t('record.unreadableHint') };
  return (
    <Screen
      tab
      title={t('covid.title')}
      onRefresh={() => Promise.all([certificate.refetch(), tests.refetch()])}
    >
      <ProfileSwitcher />
      {relation !== 'self' && <Text variant="subtitle">{fullName(person)}</Text>}
      <GroupLabel>{t('covid.certificate')}</GroupLabel>
      <QueryState query={certificate} ifFailed={unreadable} alwaysShowUpdated>
        {(data) => <CertificateCard certificate={data} />}
      </QueryState>
      <GroupLabel>{t('covid.tests')}</GroupLabel>
      <QueryState query={tests} ifFailed={unreadable}>
        {(data) =>
          itemsOf(data).length > 0 ? (
            itemsOf(data).map((test) => <TestCard key={test.id} test={test} />)
          ) : (
            <EmptyState
              icon="file-text"
              title={t('covid.noTests')}
              message={t('covid.noTestsHint')}
            />
          )
        }
      </QueryState>
      {tests.hasNextPage && (
        <Button
          variant="outline"
          label={t('covid.earlierTests')}
          busy={tests.isFetchingNextPage}
          onPress={() => void tests.fetchNextPage()}
        />
      )}
    </Screen>
  );
}
