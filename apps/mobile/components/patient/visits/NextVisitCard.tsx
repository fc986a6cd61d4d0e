import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, QueryState, Text } from '@/components/ui';
import { useProfile } from '@/context/profile';
import { upcomingOf, useUpcomingVisitsQuery } from '@/store/visits';
import { VisitRow } from './VisitRow';

export function NextVisitCard(): ReactElement {
  const { t } = useTranslation();
  const { personId } = useProfile();
  const query = useUpcomingVisitsQuery(upcomingOf(personId));
  return (
    <QueryState query={query}>
      {({ items: [visit] }) =>
        visit ? (
          <VisitRow visit={visit} label={t('visits.next')} />
        ) : (
          <Card>
            <Text variant="label">{t('visits.next')}</Text>
            <Text>{t('visits.list.emptyUpcoming')}</Text>
          </Card>
        )
      }
    </QueryState>
  );
}
