import type { Allergy, Diagnosis, MedicalRecord, RecordPart } from '@portal/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Beside,
  Card,
  Chip,
  DetailLine,
  Divider,
  EmptyState,
  GroupLabel,
  Text,
  type Tone,
} from '@/components/ui';
import { useLanguage } from '@/lib/i18n';
import { onsetWords } from './record-words';
import { recordedDate } from './recorded-date';

interface RecordViewProps {
  record: MedicalRecord;
  /** Without a visit there is no place for a complaint. */
  ofVisit: boolean;
  /** Stands beside each part that is not shared. */
  besideWithheld?: ReactNode;
}

/** The record as the doctor sees it. The patient's preview is this same view. */
export function RecordView({ record, ofVisit, besideWithheld }: RecordViewProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { allergies, noKnownAllergies, diagnoses, recentVisits } = record;
  const section = (part: RecordPart): Omit<SectionProps, 'children'> => ({
    label: t(`record.${part}`),
    withheld: record.withheld.includes(part),
    besideWithheld,
  });

  return (
    <View className="gap-3">
      {record.withheld.includes('complaint') ? (
        <Card>
          <Section {...section('complaint')} />
        </Card>
      ) : (
        ofVisit && <ComplaintCard complaint={record.complaint} />
      )}
      <Card>
        <Section {...section('allergies')}>
          {allergies && [
            ...allergies.map((allergy, position) => <AllergyLine key={position} {...allergy} />),
            ...noKnownAllergies.map((kind) => (
              <Text key={kind}>{t(`record.noKnown.${kind}`)}</Text>
            )),
          ]}
        </Section>
        <Divider />
        <Section {...section('diagnoses')}>
          {diagnoses?.map((diagnosis, position) => (
            <DiagnosisLine key={position} {...diagnosis} />
          ))}
        </Section>
        <Divider />
        <Section {...section('recentVisits')}>
          {recentVisits?.map(({ date, title, facility }, position) => (
            <DetailLine key={position} icon="calendar">
              {[recordedDate(date, language, 'shortDate'), title, facility]
                .filter(Boolean)
                .join(' · ') || t('record.unnamed.visit')}
            </DetailLine>
          ))}
        </Section>
      </Card>
      <Text variant="caption" className="text-center">
        {t('record.mayBeIncomplete')}
      </Text>
    </View>
  );
}

export function NoAccessCard({
  message,
  children,
}: {
  message: string;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="lock" title={t('errors.no_access')} message={message}>
      {children}
    </EmptyState>
  );
}

interface SectionProps {
  label: string;
  withheld: boolean;
  besideWithheld: ReactNode;
  /** No list at all means that the part could not be read, which must never look like "none". */
  children?: ReactElement[] | null;
}

function Section({ label, withheld, besideWithheld, children }: SectionProps): ReactElement {
  const { t } = useTranslation();
  if (withheld) {
    return (
      <View className="gap-2">
        <GroupLabel>{label}</GroupLabel>
        <Beside room={112} trailing={besideWithheld}>
          <DetailLine icon="lock" color="muted">
            {t('record.withheld')}
          </DetailLine>
        </Beside>
      </View>
    );
  }
  return (
    <View className="gap-2">
      <GroupLabel>{label}</GroupLabel>
      {children ?? (
        <DetailLine icon="alert-triangle" color="warning-text" title={t('record.unreadable')}>
          {t('record.unreadableHint')}
        </DetailLine>
      )}
      {children?.length === 0 && <Text>{t('record.none')}</Text>}
    </View>
  );
}

function SuspectedChip(): ReactElement {
  const { t } = useTranslation();
  return <Chip tone="warning" icon="help-circle" label={t('record.suspected')} />;
}

function AllergyLine({ name, severe, reactions, suspected }: Allergy): ReactElement {
  const { t } = useTranslation();
  const substance = name || t('record.unnamed.allergy');
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Chip
        tone="danger"
        icon="alert-circle"
        label={severe ? t('record.severe', { name: substance }) : substance}
      />
      {suspected && <SuspectedChip />}
      {reactions.length > 0 && (
        <Text variant="caption" className="shrink">
          {reactions.join(', ')}
        </Text>
      )}
    </View>
  );
}

function DiagnosisLine(diagnosis: Diagnosis): ReactElement {
  const { t } = useTranslation();
  const { name, suspected } = diagnosis;
  return (
    <Beside room={176} trailing={suspected && <SuspectedChip />}>
      <DetailLine icon={suspected ? 'help-circle' : 'clipboard'}>
        {[name || t('record.unnamed.diagnosis'), onsetWords(diagnosis, t)]
          .filter(Boolean)
          .join(', ')}
      </DetailLine>
    </Beside>
  );
}

function toneOfSeverity(severity: number): Tone {
  if (severity >= 9) return 'danger';
  return severity >= 5 ? 'warning' : 'neutral';
}

export function ComplaintCard({ complaint }: Pick<MedicalRecord, 'complaint'>): ReactElement {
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
