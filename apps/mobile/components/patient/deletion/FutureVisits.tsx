import { fullName, type Person, type Visit } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, GroupLabel, Item, QueryState, Text, useWhen } from '@/components/ui';
import { CancelVisitButton } from '@/components/visits/CancelVisitButton';
import { useProfile } from '@/context/profile';
import { useDirectoryWords } from '@/components/directory/directory-words';
import { useNow } from '@/lib/clock';
import { upcomingOf, useUpcomingVisitsQuery } from '@/store/visits';

/** The booked visits of everyone the account acts for, since it gets no more reminders of them. */
export function FutureVisits(): ReactElement {
  const { t } = useTranslation();
  const { profiles } = useProfile();
  return (
    <>
      <GroupLabel>{t('erasure.visits.title')}</GroupLabel>
      <Text variant="caption">{t('erasure.visits.hint')}</Text>
      {profiles.map(({ person }) => (
        <VisitsOf key={person.id} person={person} named={profiles.length > 1} />
      ))}
    </>
  );
}

function VisitsOf({ person, named }: { person: Person; named: boolean }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const query = useUpcomingVisitsQuery(upcomingOf(person.id));
  return (
    <>
      {named && (
        <Text weight="semibold" heading={3}>
          {fullName(person)}
        </Text>
      )}
      <QueryState query={query}>
        {({ items }) => {
          const future = items.filter(({ end }) => new Date(end) > now);
          return future.length === 0 ? (
            <Card>
              <Text>{t('erasure.visits.none')}</Text>
            </Card>
          ) : (
            future.map((visit) => <FutureVisit key={visit.id} visit={visit} />)
          );
        }}
      </QueryState>
    </>
  );
}

function FutureVisit({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const words = useDirectoryWords();
  return (
    <Card>
      <Item
        title={when.zoned(when.long(visit.start))}
        subtitle={`${words.service(visit)} · ${visit.doctor.name}`}
      />
      <CancelVisitButton visit={visit} />
      {!visit.canCancel && (
        <Text variant="caption">
          {t(visit.cancelUntil ? 'visits.cancel.closed' : 'visits.cancel.notYours')}
        </Text>
      )}
    </Card>
  );
}
