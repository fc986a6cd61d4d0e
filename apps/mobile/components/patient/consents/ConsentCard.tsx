import { isSameScope, USUAL_SCOPE, type Consent } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChangeButton } from '@/components/patient/sharing/ChangeButton';
import { describeScope } from '@/components/patient/sharing/scope-words';
import { ButtonRow, Card, DetailLine, Item, Panel, Text, TextLink } from '@/components/ui';
import { useOnline } from '@/lib/connection';
import { describeGrantee, explainConsent } from './consent-words';
import type { SheetStep } from './ConsentSheet';
import { ConsentChip, GranteeMark } from './Grantee';

interface ConsentCardProps {
  consent: Consent;
  onOpen: (step: SheetStep) => void;
  /** Opens the sharing for one of the doctor's visits. */
  onShare: (visitId: string) => void;
}

export function ConsentCard({ consent, onOpen, onShare }: ConsentCardProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { name, access, visits, entry, granteeType, reason } = consent;
  const missed = access ? visits.find(({ allowedOnDay }) => !allowedOnDay) : undefined;
  const openVisits = visits.filter(({ allowed }) => allowed || reason === 'not_shared');
  const sharedVisit = granteeType === 'doctor' ? openVisits.at(-1) : undefined;
  // The parts are changed where they were decided: in the entry, or else for the visit.
  const chooseParts =
    entry?.live && (reason === 'granted' || !sharedVisit)
      ? () => onOpen('parts')
      : sharedVisit && (() => onShare(sharedVisit.id));
  const link = (label: string): { label: string; accessibilityLabel: string } => ({
    label,
    accessibilityLabel: t('consent.actions.named', { action: label, name }),
  });

  return (
    <Card>
      <Item
        leading={<GranteeMark consent={consent} />}
        title={name}
        subtitle={describeGrantee(t, consent)}
        trailing={<ConsentChip consent={consent} />}
      />
      <Text>{explainConsent(t, consent)}</Text>
      {access && !isSameScope(consent, USUAL_SCOPE) && (
        <DetailLine icon="eye">{describeScope(t, consent)}</DetailLine>
      )}
      {missed && (
        <Panel tone="warning" icon="alert-triangle">
          {t('consent.why.missesVisit', { start: missed.start })}
        </Panel>
      )}
      {(access || visits.length > 0 || chooseParts) && (
        <View className="-my-3 flex-row flex-wrap gap-x-6">
          <TextLink {...link(t('consent.actions.preview'))} onPress={() => onOpen('preview')} />
          {chooseParts && (
            <TextLink
              {...link(t('consent.actions.parts'))}
              disabled={!isOnline}
              onPress={chooseParts}
            />
          )}
        </View>
      )}
      <Actions consent={consent} onOpen={onOpen} />
    </Card>
  );
}

/** Every one of them opens a sheet: no tap on a card changes access by itself. */
function Actions({ consent, onOpen }: Omit<ConsentCardProps, 'onShare'>): ReactElement | null {
  const { t } = useTranslation();
  const { name, access, until, entry, granteeType, reason } = consent;
  if (access || entry?.live) {
    const endLabel = until ? 'changeEnd' : 'setEnd';
    const isRefused = entry?.live === false || consent.refusedElsewhereAt !== null;
    return (
      <ButtonRow>
        <ChangeButton
          variant="outline"
          label={t(`consent.actions.${isRefused ? 'grantAgain' : endLabel}`)}
          about={name}
          onPress={() => onOpen('end')}
        />
        <ChangeButton
          variant="softDanger"
          label={t('consent.actions.revoke')}
          about={name}
          onPress={() => onOpen('revoke')}
        />
      </ButtonRow>
    );
  }
  if (granteeType === 'facility' && reason === 'refused_elsewhere') return null;
  return (
    <ChangeButton
      variant="outline"
      label={t('consent.actions.grantAgain')}
      about={name}
      onPress={() => onOpen('end')}
    />
  );
}
