import { MAX_GRANTEE_MATCHES, screens, type Consent, type GranteeMatch } from '@portal/contract';
import { router } from 'expo-router';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  EmptyState,
  GroupLabel,
  Item,
  QueryState,
  Screen,
  SearchField,
  Text,
} from '@/components/ui';
import { useSearch } from '@/components/ui/use-search';
import { useProfile } from '@/context/profile';
import { useGranteesQuery } from '@/store/consents';
import { describeGrantee, savedMark } from './consent-words';
import { ConsentSheet } from './ConsentSheet';
import { ConsentsClosed } from './ConsentsScreen';
import { ConsentChip, GranteeMark } from './Grantee';

export function GrantScreen(): ReactElement {
  const { t } = useTranslation();
  const { personId, canSeeRecords } = useProfile();
  const { field, q } = useSearch();
  const [picked, setPicked] = useState<Consent | null>(null);
  const query = useGranteesQuery({ query: { personId, q } }, { skip: !canSeeRecords });
  if (!canSeeRecords) return <ConsentsClosed />;

  function showInList(consent: Consent): void {
    setPicked(null);
    router.dismissTo({ pathname: screens.consents, params: { saved: savedMark(consent) } });
  }

  return (
    <Screen title={t('consent.actions.grant')} back={screens.consents}>
      <SearchField label={t('consent.search.label')} {...field} />
      <QueryState query={query}>
        {({ items }) => <Matches matches={items} onPick={setPicked} />}
      </QueryState>
      {picked && (
        <ConsentSheet
          consent={query.data?.items.find(({ id }) => id === picked.id) ?? picked}
          opensOn="end"
          onClose={() => setPicked(null)}
          onSaved={showInList}
        />
      )}
    </Screen>
  );
}

interface MatchesProps {
  matches: GranteeMatch[];
  onPick: (consent: Consent) => void;
}

function Matches({ matches, onPick }: MatchesProps): ReactElement {
  const { t } = useTranslation();
  const own = useProfile().relation === 'self' ? 'own' : 'theirs';
  if (matches.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('consent.search.emptyTitle')}
        message={t('consent.search.emptyMessage')}
      />
    );
  }
  return (
    <>
      {matches.map((match, position) => (
        <Fragment key={match.id}>
          {match.own !== matches[position - 1]?.own && (
            <GroupLabel>{t(`consent.search.${match.own ? own : 'others'}`)}</GroupLabel>
          )}
          <Card onPress={() => onPick(match)}>
            <Item
              leading={<GranteeMark consent={match} />}
              title={match.name}
              subtitle={describeGrantee(t, match)}
              trailing={match.reason === 'none' ? undefined : <ConsentChip consent={match} />}
              chevron={match.reason === 'none'}
            />
          </Card>
        </Fragment>
      ))}
      {matches.length === MAX_GRANTEE_MATCHES && (
        <Text variant="caption">{t('consent.search.narrow')}</Text>
      )}
    </>
  );
}
