import { isSameScope, scopeOf, USUAL_SCOPE, type Consent, type Scope } from '@portal/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangeButton } from '@/components/patient/sharing/ChangeButton';
import { RecordPreview } from '@/components/patient/sharing/RecordPreview';
import { ScopeSwitches } from '@/components/patient/sharing/ScopeSwitches';
import { Button, ButtonRow, ErrorNotice, Notice, Sheet, Text } from '@/components/ui';
import { useOnline } from '@/lib/connection';
import { describeGrantee, explainConsent } from './consent-words';
import { EndDateStep } from './EndDateStep';
import { GrantEffects, widensAccess } from './GrantEffects';
import { GranteeMark } from './Grantee';
import { RevokeStep } from './RevokeStep';
import { useEndDate } from './use-end-date';
import { useSaveConsent } from './use-save-consent';

export type SheetStep = 'end' | 'parts' | 'revoke' | 'preview';

interface ConsentSheetProps {
  /** The entry as it is now; it may change while the sheet is open. */
  consent: Consent;
  opensOn: SheetStep;
  onClose: () => void;
  onSaved: (consent: Consent) => void;
}

/** A grant opens on its own parts, or else on what is seen now, so that haste widens nothing. */
function firstScope({ entry, access, parts, includePrivate }: Consent): Scope {
  if (entry && (entry.live || !access)) return scopeOf(entry.parts, entry.includePrivate);
  return access ? { parts, includePrivate } : USUAL_SCOPE;
}

/** One sheet for every step, so that a date half typed survives a look at the preview. */
export function ConsentSheet(props: ConsentSheetProps): ReactElement {
  const { consent, opensOn, onClose, onSaved } = props;
  const { t } = useTranslation();
  const isOnline = useOnline();
  const [steps, setSteps] = useState([opensOn]);
  const step = steps.at(-1);
  const goTo = (next: SheetStep): void => setSteps([...steps, next]);
  const goBack = (): void => (steps.length === 1 ? onClose() : setSteps(steps.slice(0, -1)));
  const end = useEndDate(consent);
  const [scope, setScope] = useState(firstScope(consent));
  const [triedToSave, setTriedToSave] = useState(false);
  const { save, busy, failure, sent, conflicted } = useSaveConsent(consent, onSaved);
  const grant = end.until === undefined ? undefined : { ...scope, until: end.until };
  const isEmpty = scope.parts.length === 0;

  const dateRefused = failure?.field === 'until' && end.preset === 'picked';
  const dateRefusal = dateRefused && sent?.until === end.until ? failure.message : undefined;
  const problems = (
    <>
      {!isOnline && <Notice tone="warning">{t('consent.needsConnection')}</Notice>}
      {isOnline && !dateRefused && <ErrorNotice error={failure} />}
    </>
  );
  const beforeSaving = (
    <>
      {grant && !isEmpty && <GrantEffects consent={consent} grant={grant} />}
      {problems}
      {conflicted && (
        <Text weight="semibold">
          {t('consent.end.current', { sentence: explainConsent(t, consent) })}
        </Text>
      )}
    </>
  );
  const saveButton = (
    <ChangeButton
      label={t(grant && widensAccess(consent, grant) ? 'consent.actions.allow' : 'common.save')}
      busy={busy}
      disabled={isEmpty}
      onPress={() => (grant ? save(grant) : setTriedToSave(true))}
    />
  );
  const headings = {
    end: {
      title: consent.name,
      subtitle: describeGrantee(t, consent),
      leading: <GranteeMark consent={consent} />,
    },
    parts: { title: t('sharing.title', { name: consent.name }), subtitle: t('sharing.forGrant') },
    revoke: { title: t('consent.revoke.title') },
    preview: { title: t('consent.preview.title') },
  };

  return (
    <Sheet open onClose={onClose} locked={busy} {...headings[step ?? opensOn]}>
      {step === 'end' && (
        <>
          <EndDateStep
            consent={consent}
            scope={scope}
            end={end}
            error={(triedToSave && end.problem) || dateRefusal}
            onOpen={goTo}
          />
          {beforeSaving}
          {saveButton}
          {consent.reason !== 'revoked' && (
            <ChangeButton
              variant="softDanger"
              label={t(
                consent.access ? 'consent.actions.revokeAccess' : 'consent.actions.withhold',
              )}
              disabled={busy}
              onPress={() => goTo('revoke')}
            />
          )}
        </>
      )}
      {step === 'parts' && (
        <>
          <ScopeSwitches
            scope={scope}
            onChange={setScope}
            forFacility={consent.granteeType === 'facility'}
          />
          {isEmpty && <Notice tone="info">{t('sharing.needsPart')}</Notice>}
          {opensOn === 'parts' && beforeSaving}
          <ButtonRow>
            <Button
              variant="outline"
              label={t('consent.actions.preview')}
              onPress={() => goTo('preview')}
            />
            {opensOn === 'parts' ? (
              saveButton
            ) : (
              <Button label={t('common.done')} disabled={isEmpty} onPress={goBack} />
            )}
          </ButtonRow>
        </>
      )}
      {step === 'revoke' && (
        <>
          <RevokeStep consent={consent} />
          {problems}
          <ChangeButton
            variant="danger"
            label={t('consent.actions.revokeAccess')}
            busy={busy}
            onPress={() => save(null)}
          />
          <Button
            variant="outline"
            label={t('consent.revoke.keep')}
            disabled={busy}
            onPress={goBack}
          />
        </>
      )}
      {step === 'preview' && (
        <>
          <Preview consent={consent} draft={opensOn === 'preview' ? undefined : scope} />
          <Button variant="outline" label={t('common.back')} onPress={goBack} />
        </>
      )}
    </Sheet>
  );
}

/** While a grant is being made, the question is what it would show, not what shows now. */
function Preview({ consent, draft }: { consent: Consent; draft: Scope | undefined }): ReactElement {
  const { t } = useTranslation();
  const { personId, granteeType, visits } = consent;
  const [widest] = [...visits].sort((one, other) => other.parts.length - one.parts.length);
  const visit = granteeType === 'doctor' && widest?.allowed ? widest : undefined;
  const showsVisit = visit && !draft && isSameScope(visit, consent);
  return (
    <RecordPreview
      personId={personId}
      visitId={visit?.id}
      scope={showsVisit ? undefined : (draft ?? consent)}
      caption={
        showsVisit
          ? t('consent.preview.ofVisit', { doctorName: visit.doctorName, start: visit.start })
          : t(draft ? 'consent.preview.ifSaved' : 'consent.preview.general')
      }
    />
  );
}
