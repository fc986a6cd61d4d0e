import type { Consent } from '@portal/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateField, Grid, GroupLabel, Option, Panel, Text, useRich } from '@/components/ui';
import { useToday } from '@/lib/clock';
import type { EndDate } from './use-end-date';

interface EndDateStepProps {
  consent: Consent;
  end: EndDate;
  error: string | undefined;
  onPreview: () => void;
}

export function EndDateStep({ consent, end, error, onPreview }: EndDateStepProps): ReactElement {
  const { t } = useTranslation();
  const rich = useRich();
  const today = useToday();
  const { until } = end;

  function summary(): ReactNode {
    const who = t(`consent.end.${consent.granteeType}`);
    if (until === undefined) return t('consent.end.undated', { who });
    return until
      ? rich('consent.end.through', { who, until })
      : rich('consent.end.endless', { who });
  }

  return (
    <>
      <GroupLabel>{t('consent.end.label')}</GroupLabel>
      <View role="radiogroup" aria-label={t('consent.end.label')}>
        <Grid columns={2} stretch>
          {end.presets.map((preset) => (
            <Option
              key={preset}
              label={t(`consent.end.${preset}`)}
              selected={preset === end.preset}
              onPress={() => end.choose(preset)}
            />
          ))}
        </Grid>
      </View>
      {end.preset === 'picked' && (
        <DateField
          label={t('consent.end.field')}
          value={end.typed}
          onChangeText={end.type}
          min={today}
          error={error}
        />
      )}
      <Panel
        tone="info"
        icon="eye"
        action={{ label: t('consent.actions.preview'), onPress: onPreview }}
      >
        {summary()}
      </Panel>
      {until !== null && <Text variant="caption">{t('consent.end.afterwards')}</Text>}
    </>
  );
}
