import type { AccessLogEntry, AccessLogKind } from '@portal/contract';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, Row, Rows, useWhen } from '@/components/ui';
import { useProfile } from '@/context/profile';
import { useAccessLogInfiniteQuery } from '@/store/consents';

const marks = {
  read: { icon: 'eye', tone: 'info' },
  refused: { icon: 'lock', tone: 'danger' },
  granted: { icon: 'check', tone: 'good' },
  revoked: { icon: 'slash', tone: 'danger' },
  withdrawn: { icon: 'minus-circle', tone: 'danger' },
  expired: { icon: 'clock', tone: 'neutral' },
  requested: { icon: 'help-circle', tone: 'warning' },
  declined: { icon: 'x', tone: 'neutral' },
} as const satisfies Record<AccessLogKind, unknown>;

export function ActivityList({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const { personId, relation } = useProfile();
  const query = useAccessLogInfiniteQuery({ query: { personId } });

  function renderEntry(entry: AccessLogEntry): ReactElement {
    const { kind, at, count, lastAt } = entry;
    const repeats = count > 1 && t('consent.activity.repeats', { times: count, lastAt });
    const details = [when.zoned(when.date(at, 'time')), detailOf(t, entry), repeats];
    return (
      <Rows>
        <Row
          {...marks[kind]}
          title={titleOf(t, entry, relation === 'self')}
          subtitle={details.filter(Boolean).join(' · ')}
        />
      </Rows>
    );
  }

  return (
    <PagedList
      query={query}
      header={header}
      groupOf={({ at }) => when.day(at)}
      renderItem={renderEntry}
      empty={
        <EmptyState
          icon="eye"
          title={t('consent.activity.emptyTitle')}
          message={t('consent.activity.emptyMessage')}
        />
      }
    />
  );
}

function titleOf(t: TFunction, entry: AccessLogEntry, ownRecord: boolean): string {
  const { kind, byCaller, actorName, granteeName } = entry;
  const names = { actorName, granteeName };
  switch (kind) {
    case 'read':
      return t(ownRecord ? 'consent.activity.readYours' : 'consent.activity.read', names);
    case 'refused':
    case 'requested':
    case 'expired':
      return t(`consent.activity.${kind}`, names);
    default:
      return t(`consent.activity.${byCaller ? 'byYou' : 'byOther'}.${kind}`, names);
  }
}

function detailOf(t: TFunction, { kind, until, facilityName }: AccessLogEntry): string | null {
  switch (kind) {
    case 'granted':
      return until ? t('consent.activity.through', { until }) : t('consent.activity.endless');
    case 'refused':
      return t('consent.activity.notShown');
    case 'expired':
      return t('consent.activity.endPassed');
    case 'withdrawn':
      return t('consent.activity.withClinic');
    case 'read':
    case 'requested':
      return facilityName;
    default:
      return null;
  }
}
