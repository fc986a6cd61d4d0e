import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, QueryState, Text } from '@/components/ui';
import { isCurrent } from '@/components/visits/timing';
import { useProfile } from '@/context/profile';
import { useNow } from '@/lib/clock';
import { upcomingOf, useUpcomingVisitsQuery } from '@/store/visits';
import { VisitRow } from './VisitRow';

/** The first visit that has not begun. Those that have stand at the top of Home. */
export function NextVisitCard(): ReactElement {
  const { t } = useTranslation();
  const { personId } = useProfile();
  const now = useNow();
  const query = useUpcomingVisitsQuery(upcomingOf(personId));
  return (
    <QueryState query={query}>
      {({ items }) => {
        const next = items.find((visit) => !isCurrent(visit, now));
        if (next) return <VisitRow visit={next} label={t('visits.next')} />;
        return (
          items.length === 0 && (
            <Card>
              <Text variant="label">{t('visits.next')}</Text>
              <Text>{t('visits.list.emptyUpcoming')}</Text>
            </Card>
          )
        );
      }}
    </QueryState>
  );
}
