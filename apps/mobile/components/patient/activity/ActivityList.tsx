import { dayOf, type AccessLogEntry, type AccessLogKind, type Page } from '@portal/contract';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, Row, Rows, TextLink, useIsCramped, useWhen } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { useProfile } from '@/context/profile';
import { useAccessLogInfiniteQuery } from '@/store/consents';
import { itemsOf } from '@/store/endpoints';
import { detailsOf, titleOf } from './activity-words';
import { DoctorFilter } from './DoctorFilter';
import { UnrecognisedSheet } from './UnrecognisedSheet';

const MARKS = {
  read: { icon: 'eye', tone: 'info' },
  refused: { icon: 'lock', tone: 'danger' },
  granted: { icon: 'check', tone: 'good' },
  shared: { icon: 'sliders', tone: 'good' },
  revoked: { icon: 'slash', tone: 'danger' },
  refused_elsewhere: { icon: 'slash', tone: 'danger' },
  withdrawn: { icon: 'minus-circle', tone: 'danger' },
  expired: { icon: 'clock', tone: 'neutral' },
  requested: { icon: 'help-circle', tone: 'warning' },
  declined: { icon: 'x', tone: 'neutral' },
  made_private: { icon: 'eye-off', tone: 'neutral' },
  made_visible: { icon: 'eye', tone: 'neutral' },
} as const satisfies Record<AccessLogKind, unknown>;

/** The lines by which somebody saw the record, or came to be able to. */
const QUESTIONABLE: AccessLogKind[] = ['read', 'granted', 'shared'];

interface DayOfLines {
  id: string;
  lines: AccessLogEntry[];
}

function byDay(entries: AccessLogEntry[]): Page<DayOfLines> {
  const days = new Map<string, AccessLogEntry[]>();
  for (const entry of entries)
    days.set(dayOf(entry.at), [...(days.get(dayOf(entry.at)) ?? []), entry]);
  return { items: [...days].map(([id, lines]) => ({ id, lines })), next: null };
}

export function ActivityList({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const isCramped = useIsCramped();
  const { personId, relation } = useProfile();
  const [doctorId, setDoctorId] = useState<string>();
  const [questioned, setQuestioned] = useState<{ entry: AccessLogEntry; open: boolean }>();
  const everything = useAccessLogInfiniteQuery({ query: { personId } });
  const query = useAccessLogInfiniteQuery({ query: { personId, doctorId } });
  const { currentData } = query;
  const days = useMemo(
    () => currentData && { pages: [byDay(itemsOf(currentData))] },
    [currentData],
  );
  const title = (entry: AccessLogEntry): string => titleOf(t, entry, relation === 'self');

  function renderLine(entry: AccessLogEntry): ReactElement {
    const time = when.zoned(when.date(entry.at, 'time'));
    const label = t('help.problem.accessTitle');
    return (
      <View key={entry.id}>
        <Row
          {...MARKS[entry.kind]}
          title={title(entry)}
          subtitle={[time, ...detailsOf(t, entry)].join(' · ')}
        />
        {QUESTIONABLE.includes(entry.kind) && (
          <TextLink
            label={label}
            accessibilityLabel={t('consent.actions.named', { action: label, name: title(entry) })}
            className={`-mt-3 self-start ${isCramped ? '' : 'ml-11'}`}
            onPress={() => setQuestioned({ entry, open: true })}
          />
        )}
      </View>
    );
  }

  return (
    <>
      <PagedList
        query={{ ...query, currentData: days }}
        header={
          <>
            {header}
            <DoctorFilter
              entries={itemsOf(everything.currentData)}
              value={doctorId}
              onChange={setDoctorId}
            />
          </>
        }
        groupOf={({ id }) => when.day(id)}
        renderItem={({ lines }) => <Rows>{lines.map(renderLine)}</Rows>}
        empty={
          <EmptyState
            icon="eye"
            title={t('consent.activity.emptyTitle')}
            message={t('consent.activity.emptyMessage')}
          />
        }
      />
      {questioned && (
        <UnrecognisedSheet
          key={questioned.entry.id}
          {...questioned}
          sentence={`${title(questioned.entry)} · ${when.long(questioned.entry.at)}`}
          onClose={() => setQuestioned({ ...questioned, open: false })}
        />
      )}
    </>
  );
}
