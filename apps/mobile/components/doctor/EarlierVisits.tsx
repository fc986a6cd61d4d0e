import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, Screen, SearchField, useWhen } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { useSearch } from '@/components/ui/use-search';
import { useDoctorVisitsInfiniteQuery } from '@/store/visits';
import { DoctorVisitRow } from './DoctorVisitRow';

/** The doctor's past visits by day, and a search by the patient's name among all of their own. */
export function EarlierVisits(): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const { field, q } = useSearch();
  const query = useDoctorVisitsInfiniteQuery({ query: q ? { q } : { when: 'past' } });
  const empty = q ? 'noMatch' : 'none';
  return (
    <Screen title={t('record.earlier.title')} back="/doctor" scroll={false}>
      <View className="px-4 pt-4">
        <SearchField label={t('record.earlier.search')} {...field} />
      </View>
      <PagedList
        query={query}
        groupOf={({ start }) => when.day(start)}
        renderItem={(visit) => <DoctorVisitRow visit={visit} />}
        empty={
          <EmptyState
            icon={q ? 'search' : 'calendar'}
            title={t(`record.earlier.${empty}`)}
            message={t(`record.earlier.${empty}Hint`)}
          />
        }
      />
    </Screen>
  );
}
