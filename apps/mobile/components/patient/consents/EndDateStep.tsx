import type { Consent, Scope } from '@portal/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listScope } from '@/components/patient/sharing/scope-words';
import {
  DateField,
  DetailLine,
  Grid,
  GroupLabel,
  Option,
  Panel,
  Text,
  TextLink,
  useRich,
} from '@/components/ui';
import { useToday } from '@/lib/clock';
import type { EndDate } from './use-end-date';

interface EndDateStepProps {
  consent: Consent;
  scope: Scope;
  end: EndDate;
  error: string | undefined;
  onOpen: (step: 'parts' | 'preview') => void;
}

export function EndDateStep({
  consent,
  scope,
  end,
  error,
  onOpen,
}: EndDateStepProps): ReactElement {
  const { t } = useTranslation();
  const rich = useRich();
  const today = useToday();
  const { until } = end;

  function summary(): ReactNode {
    const who = t(`consent.end.${consent.granteeType}`, { parts: listScope(t, scope) });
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
      <Panel tone="info">
        <DetailLine icon="eye" color="info-text">
          {summary()}
        </DetailLine>
        <View className="-my-2.5 ml-6 flex-row flex-wrap gap-x-6">
          {(['preview', 'parts'] as const).map((step) => (
            <TextLink
              key={step}
              underline
              color="info-text"
              label={t(`consent.actions.${step}`)}
              onPress={() => onOpen(step)}
            />
          ))}
        </View>
      </Panel>
      {until !== null && <Text variant="caption">{t('consent.end.afterwards')}</Text>}
    </>
  );
}
