import { screens, type Language, type PrivateEntry } from '@portal/contract';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { recordedDate } from '@/components/record/recorded-date';
import {
  ConfirmSheet,
  EmptyState,
  ErrorNotice,
  GroupLabel,
  Panel,
  QueryState,
  Rows,
  Screen,
  SwitchRow,
  Text,
  TextLink,
  useIsCramped,
} from '@/components/ui';
import { useProfile } from '@/context/profile';
import { useOnline } from '@/lib/connection';
import { useLanguage } from '@/lib/i18n';
import { useCaptureBlocked } from '@/lib/screen-capture';
import { usePrivateEntriesQuery, useSetPrivateEntryMutation } from '@/store/consents';

const ROWS_AT_ONCE = 15;

export function PrivateEntriesScreen(): ReactElement {
  const { t } = useTranslation();
  const isPatient = useProfile().relation === 'self';
  const query = usePrivateEntriesQuery({ query: {} }, { skip: !isPatient });
  const [set, setting] = useSetPrivateEntryMutation();
  const [revealing, setRevealing] = useState<PrivateEntry | null>(null);
  useCaptureBlocked();

  async function save({ id }: PrivateEntry, isPrivate: boolean): Promise<void> {
    const { data } = await set({ params: { id }, query: {}, body: { private: isPrivate } });
    if (data) setRevealing(null);
  }

  function change(entry: PrivateEntry, isPrivate: boolean): void {
    setting.reset();
    if (isPrivate) void save(entry, true);
    else setRevealing(entry);
  }

  if (!isPatient) {
    return (
      <Screen title={t('sharing.private.title')} back={screens.consents}>
        <EmptyState icon="lock" title={t('sharing.private.patientOnly')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('sharing.private.title')}
      back={screens.consents}
      onRefresh={query.refetch}
      footer={!revealing && setting.error && <ErrorNotice error={setting.error} />}
    >
      <Text variant="lead">{t('sharing.private.intro')}</Text>
      <QueryState query={query}>
        {({ items }) =>
          (['diagnosis', 'visit'] as const).map((kind) => (
            <EntryGroup
              key={kind}
              label={t(kind === 'visit' ? 'record.recentVisits' : 'record.diagnoses')}
              entries={items.filter((entry) => entry.kind === kind && matters(entry))}
              onChange={change}
            />
          ))
        }
      </QueryState>
      <Panel tone="warning" icon="info">
        {t('sharing.inThisApp')}
      </Panel>
      {revealing && (
        <ConfirmSheet
          open
          title={t('sharing.private.revealTitle')}
          confirmLabel={t('sharing.private.reveal')}
          cancelLabel={t('sharing.private.keep')}
          busy={setting.isLoading}
          error={setting.error}
          onConfirm={() => void save(revealing, false)}
          onClose={() => setRevealing(null)}
        >
          {t('sharing.private.revealMessage', { name: nameOf(t, revealing) })}
        </ConfirmSheet>
      )}
    </Screen>
  );
}

/** Doctors are not shown a resolved diagnosis, so it matters only for the visits that it hides. */
function matters({ resolved, linkedVisits }: PrivateEntry): boolean {
  return !resolved || linkedVisits > 0;
}

interface EntryGroupProps {
  label: string;
  entries: PrivateEntry[];
  onChange: (entry: PrivateEntry, isPrivate: boolean) => void;
}

function EntryGroup({ label, entries, onChange }: EntryGroupProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOnline = useOnline();
  const [shown, setShown] = useState(ROWS_AT_ONCE);
  // Wrapped below the group's label, the column's heading would call the whole group private.
  const hasColumn = !useIsCramped();
  const privateWord = t('sharing.private.column');
  const subtitleOf = (entry: PrivateEntry): string =>
    [!hasColumn && entry.private && privateWord, ...detailsOf(t, language, entry)]
      .filter(Boolean)
      .join(' · ');
  return (
    <Rows>
      <View className="flex-row flex-wrap justify-between gap-x-3 py-3">
        <GroupLabel>{label}</GroupLabel>
        {hasColumn && <Text variant="label">{privateWord}</Text>}
      </View>
      {entries.length === 0 && <Text className="py-3">{t('record.none')}</Text>}
      {entries.slice(0, shown).map((entry) => (
        <SwitchRow
          key={entry.id}
          title={nameOf(t, entry)}
          subtitle={subtitleOf(entry)}
          value={entry.private}
          disabled={!isOnline || entry.fixedBy !== null}
          onChange={(isPrivate) => onChange(entry, isPrivate)}
        />
      ))}
      {entries.length > shown && (
        <TextLink
          label={t('sharing.private.more')}
          onPress={() => setShown(shown + ROWS_AT_ONCE)}
        />
      )}
    </Rows>
  );
}

function nameOf(t: TFunction, { name, kind }: PrivateEntry): string {
  return name || t(`record.unnamed.${kind}`);
}

function detailsOf(
  t: TFunction,
  language: Language,
  entry: PrivateEntry,
): (string | false | null)[] {
  const { kind, date, linkedVisits: count, fixedBy } = entry;
  const dated = (day: string): string | null =>
    kind === 'visit'
      ? recordedDate(day, language, 'shortDate')
      : t('sharing.private.since', { year: day.slice(0, 4) });
  return [
    date && dated(date),
    entry.facility,
    entry.suspected && t('record.suspected'),
    entry.resolved && t('sharing.private.resolved'),
    entry.private && count > 0 && t('sharing.private.hidesVisits', { count }),
    fixedBy && t(`sharing.private.fixedBy.${fixedBy}`),
  ];
}
