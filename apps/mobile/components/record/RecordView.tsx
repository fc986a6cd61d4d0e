import type { MedicalRecord } from '@portal/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  Chip,
  DetailLine,
  Divider,
  EmptyState,
  GroupLabel,
  Text,
  useWhen,
  type Tone,
} from '@/components/ui';

interface RecordViewProps {
  record: MedicalRecord;
  /** Without a visit there is no place for a complaint. */
  ofVisit: boolean;
}

/** The record as the doctor sees it. The patient's preview is this same view. */
export function RecordView({ record, ofVisit }: RecordViewProps): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const { allergies, diagnoses, recentVisits } = record;
  const dateOf = (date: string): string =>
    date.length === 'YYYY-MM-DD'.length
      ? when.date(date, 'shortDate')
      : date.split('-').reverse().join('.');

  return (
    <View className="gap-3">
      {ofVisit && <ComplaintCard complaint={record.complaint} />}
      <Card>
        <Section label={t('record.allergies')}>
          {allergies.map(({ name, severe, reactions }, position) => (
            <View key={position} className="flex-row flex-wrap items-center gap-2">
              <Chip
                tone="danger"
                icon="alert-circle"
                label={severe ? t('record.severe', { name }) : name}
              />
              {reactions.length > 0 && (
                <Text variant="caption" className="shrink">
                  {reactions.join(', ')}
                </Text>
              )}
            </View>
          ))}
        </Section>
        <Divider />
        <Section label={t('record.diagnoses')}>
          {diagnoses.map(({ name, since }, position) => (
            <DetailLine key={position} icon="clipboard">
              {since ? t('record.since', { name, year: since.slice(0, 4) }) : name}
            </DetailLine>
          ))}
        </Section>
        <Divider />
        <Section label={t('record.recentVisits')}>
          {recentVisits.map(({ date, title, facility }, position) => (
            <DetailLine key={position} icon="calendar">
              {[date && dateOf(date), title, facility].filter(Boolean).join(' · ')}
            </DetailLine>
          ))}
        </Section>
      </Card>
    </View>
  );
}

export function NoAccessCard({
  cancelled,
  children,
}: {
  cancelled?: boolean;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const message = t(cancelled ? 'record.cancelled' : 'record.noAccess');
  return (
    <EmptyState icon="lock" title={t('errors.no_access')} message={message}>
      {children}
    </EmptyState>
  );
}

function Section({ label, children }: { label: string; children: ReactElement[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <GroupLabel>{label}</GroupLabel>
      {children.length > 0 ? children : <Text>{t('record.none')}</Text>}
    </View>
  );
}

function toneOfSeverity(severity: number): Tone {
  if (severity >= 9) return 'danger';
  return severity >= 5 ? 'warning' : 'neutral';
}

function ComplaintCard({ complaint }: Pick<MedicalRecord, 'complaint'>): ReactElement {
  const { t } = useTranslation();
  const label = <GroupLabel>{t('record.complaint')}</GroupLabel>;
  if (!complaint) {
    return (
      <Card>
        {label}
        <Text>{t('record.noComplaint')}</Text>
      </Card>
    );
  }
  const { text, severity, durationDays, terms } = complaint;
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {label}
        <Chip
          tone={toneOfSeverity(severity)}
          icon="alert-triangle"
          label={t('record.severity', { severity })}
        />
      </View>
      <Text variant="lead">{text}</Text>
      <DetailLine icon="clock">
        {durationDays === 0
          ? t('record.sinceToday')
          : t('record.duration', { count: durationDays })}
      </DetailLine>
      {terms.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {terms.map(({ code, name }) => (
            <Chip
              key={code}
              tone="neutral"
              icon="tag"
              label={name === code ? code : `${code} ${name}`}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
