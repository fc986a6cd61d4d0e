import { addToDay, type Consent } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow, Card, ErrorNotice, Item, Panel, Text, TextLink } from '@/components/ui';
import { useToday } from '@/lib/clock';
import { useUpdateConsentMutation } from '@/store/consents';
import { ChangeButton } from './ChangeButton';
import { describeGrantee, explainConsent } from './consent-words';
import type { SheetStep } from './ConsentSheet';
import { ConsentChip, GranteeMark } from './Grantee';

interface ConsentCardProps {
  consent: Consent;
  onOpen: (step: SheetStep) => void;
  onSaved: (consent: Consent) => void;
}

export function ConsentCard({ consent, onOpen, onSaved }: ConsentCardProps): ReactElement {
  const { t } = useTranslation();
  const { name, access, until, visits } = consent;
  const missed = access ? visits.find(({ allowedOnDay }) => !allowedOnDay) : undefined;
  const preview = t('consent.actions.preview');

  return (
    <Card>
      <Item
        leading={<GranteeMark consent={consent} />}
        title={name}
        subtitle={describeGrantee(t, consent)}
        trailing={<ConsentChip consent={consent} />}
      />
      <Text>{explainConsent(t, consent)}</Text>
      {missed && (
        <Panel tone="warning" icon="alert-triangle">
          {t('consent.why.missesVisit', { start: missed.start })}
        </Panel>
      )}
      {(access || visits.length > 0) && (
        <TextLink
          label={preview}
          className="-my-3 self-start"
          accessibilityLabel={t('consent.actions.named', { action: preview, name })}
          onPress={() => onOpen('preview')}
        />
      )}
      {access ? (
        <ButtonRow>
          <ChangeButton
            variant="outline"
            label={t(until ? 'consent.actions.changeEnd' : 'consent.actions.setEnd')}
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
      ) : (
        <Renewal consent={consent} onOpen={onOpen} onSaved={onSaved} />
      )}
    </Card>
  );
}

function Renewal({ consent, onOpen, onSaved }: ConsentCardProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [update, { isLoading, error }] = useUpdateConsentMutation();
  const { id, name, version } = consent;

  async function renew(): Promise<void> {
    const body = { granted: true, until: addToDay(today, 1, 'month'), version };
    const { data } = await update({ params: { id }, body });
    if (data) onSaved(data);
  }

  return (
    <>
      <ErrorNotice error={error} />
      <ButtonRow>
        <ChangeButton
          variant="outline"
          label={t('consent.actions.otherEnd')}
          about={name}
          disabled={isLoading}
          onPress={() => onOpen('end')}
        />
        <ChangeButton
          variant="outline"
          label={t('consent.actions.renew')}
          about={name}
          busy={isLoading}
          onPress={() => void renew()}
        />
      </ButtonRow>
    </>
  );
}
