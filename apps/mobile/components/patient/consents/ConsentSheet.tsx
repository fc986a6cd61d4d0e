import type { Consent, ConsentChoice } from '@portal/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Notice, Sheet, Text } from '@/components/ui';
import { useOnline } from '@/lib/connection';
import { failureOf } from '@/lib/failure';
import { useUpdateConsentMutation } from '@/store/consents';
import { ChangeButton } from './ChangeButton';
import { describeGrantee, explainConsent } from './consent-words';
import { EndDateStep } from './EndDateStep';
import { GranteeMark } from './Grantee';
import { PreviewStep } from './PreviewStep';
import { RevokeStep } from './RevokeStep';
import { useEndDate } from './use-end-date';

export type SheetStep = 'end' | 'revoke' | 'preview';

interface ConsentSheetProps {
  /** The entry as it is now; it may change while the sheet is open. */
  consent: Consent;
  opensOn: SheetStep;
  onClose: () => void;
  onSaved: (consent: Consent) => void;
}

/** One sheet for every step, so that a date half typed survives a look at the preview. */
export function ConsentSheet({
  consent,
  opensOn,
  onClose,
  onSaved,
}: ConsentSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const [step, setStep] = useState(opensOn);
  const end = useEndDate(consent);
  const [triedToSave, setTriedToSave] = useState(false);
  const [update, { isLoading, error, originalArgs }] = useUpdateConsentMutation();
  // A grant answers the entry that the sheet opened on, until a conflict has shown the newer one.
  const [openedVersion] = useState(consent.version);
  const [showsConflict, setShowsConflict] = useState(false);

  async function send(body: ConsentChoice): Promise<void> {
    const answer = await update({ params: { id: consent.id }, body });
    if (answer.data) onSaved(answer.data);
    else if (failureOf(answer.error)?.code === 'consent_stale') setShowsConflict(true);
  }

  function grant(): void {
    setTriedToSave(true);
    if (end.until === undefined) return;
    const version = showsConflict ? consent.version : openedVersion;
    void send({ granted: true, until: end.until, version });
  }

  const failure = failureOf(error);
  const dateRefused = failure?.field === 'until' && end.preset === 'picked';
  const dateRefusal =
    dateRefused && originalArgs?.body.until === end.until ? failure.message : undefined;
  const leave = (): void => (step === opensOn ? onClose() : setStep(opensOn));
  const problems = (
    <>
      {!isOnline && <Notice tone="warning">{t('consent.needsConnection')}</Notice>}
      {isOnline && !dateRefused && <ErrorNotice error={error} />}
    </>
  );
  const heading =
    step === 'end'
      ? {
          title: consent.name,
          subtitle: describeGrantee(t, consent),
          leading: <GranteeMark consent={consent} />,
        }
      : { title: t(`consent.${step}.title`) };

  return (
    <Sheet open onClose={onClose} locked={isLoading} {...heading}>
      {step === 'end' && (
        <>
          <EndDateStep
            consent={consent}
            end={end}
            error={(triedToSave && end.problem) || dateRefusal}
            onPreview={() => setStep('preview')}
          />
          {problems}
          {showsConflict && (
            <Text weight="semibold">
              {t('consent.end.current', { sentence: explainConsent(t, consent) })}
            </Text>
          )}
          <ChangeButton
            label={t(consent.access ? 'common.save' : 'consent.actions.allow')}
            busy={isLoading}
            onPress={grant}
          />
          {consent.reason !== 'revoked' && (
            <ChangeButton
              variant="softDanger"
              label={t(
                consent.access ? 'consent.actions.revokeAccess' : 'consent.actions.withhold',
              )}
              disabled={isLoading}
              onPress={() => setStep('revoke')}
            />
          )}
        </>
      )}
      {step === 'revoke' && (
        <>
          <RevokeStep consent={consent} />
          {problems}
          <ChangeButton
            variant="danger"
            label={t('consent.actions.revokeAccess')}
            busy={isLoading}
            onPress={() => void send({ granted: false })}
          />
          <Button
            variant="outline"
            label={t('consent.revoke.keep')}
            disabled={isLoading}
            onPress={leave}
          />
        </>
      )}
      {step === 'preview' && (
        <>
          <PreviewStep consent={consent} ifGranted={opensOn === 'end'} />
          <Button variant="outline" label={t('common.back')} onPress={leave} />
        </>
      )}
    </Sheet>
  );
}
