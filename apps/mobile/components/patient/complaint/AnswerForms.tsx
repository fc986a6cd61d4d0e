import { ComplaintAnswers, describeIssue, MAX_SEVERITY } from '@portal/contract';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Field, Grid, Option, Text } from '@/components/ui';

const COMMON_DURATIONS = [0, 1, 3, 7, 14, 30];
const SEVERITIES = Array.from({ length: MAX_SEVERITY }, (_, position) => position + 1);

export function durationWords(t: TFunction, days: number): string {
  return days === 0 ? t('complaint.sinceToday') : t('complaint.days', { count: days });
}

interface TextFormProps {
  draft: string;
  onDraft: (text: string) => void;
  onAnswer: (text: string) => void;
}

export function TextForm({ draft, onDraft, onAnswer }: TextFormProps): ReactElement {
  const { t } = useTranslation();
  const [tried, setTried] = useState(false);
  const { data, error } = ComplaintAnswers.shape.text.safeParse(draft);
  const issue = tried ? error?.issues[0] : undefined;
  return (
    <>
      <Field
        label={t('complaint.textLabel')}
        placeholder={t('complaint.textExample')}
        value={draft}
        onChangeText={onDraft}
        error={issue && describeIssue(issue, t)}
        multiline
        textAlignVertical="top"
        style={{ minHeight: 96 }}
      />
      <Button
        label={t('complaint.next')}
        onPress={() => (data ? onAnswer(data) : setTried(true))}
      />
    </>
  );
}

export function DurationForm({ onAnswer }: { onAnswer: (days: number) => void }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  // "5 days" reads as 5; "2 weeks" must not read as 2.
  const digits = /^(\d+)\s*(d|days?|օր|дн|дня|дней|день)?\.?$/i.exec(typed.trim())?.[1];
  const days = ComplaintAnswers.shape.durationDays.safeParse(Number(digits)).data;
  const submit = (): void => (days === undefined ? setTried(true) : onAnswer(days));
  return (
    <>
      <Grid columns={3}>
        {COMMON_DURATIONS.map((common) => (
          <Option key={common} label={durationWords(t, common)} onPress={() => onAnswer(common)} />
        ))}
      </Grid>
      <Field
        label={t('complaint.daysLabel')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        error={tried && days === undefined ? t('complaint.daysProblem') : undefined}
        inputMode="numeric"
      />
      {typed !== '' && <Button label={t('complaint.next')} onPress={submit} />}
    </>
  );
}

export function SeverityForm({ onAnswer }: { onAnswer: (severity: number) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <Grid columns={5}>
        {SEVERITIES.map((severity) => (
          <Option
            key={severity}
            label={String(severity)}
            accessibilityLabel={t('complaint.severity', { severity })}
            onPress={() => onAnswer(severity)}
          />
        ))}
      </Grid>
      <Text variant="caption">{t('complaint.severityScale')}</Text>
    </View>
  );
}
