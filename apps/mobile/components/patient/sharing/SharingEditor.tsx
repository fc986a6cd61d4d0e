import {
  consentId,
  showsMore,
  USUAL_SCOPE,
  type Scope,
  type SharingChoice,
  type VisitAccess,
} from '@portal/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  DetailLine,
  Notice,
  Panel,
  SwitchRow,
  Text,
  useWhen,
} from '@/components/ui';
import { useConsentQuery } from '@/store/consents';
import { ChangeButton } from './ChangeButton';
import { RecordPreview } from './RecordPreview';
import { addedScope, listScope } from './scope-words';
import { ScopeSwitches } from './ScopeSwitches';

export type ChosenSharing = Scope & Pick<SharingChoice, 'narrowOthers'>;

/** What the switches open on. Where a refusal closes the record, allowing it takes one tap. */
export function offeredScope(access: VisitAccess): Scope {
  return access.allowed || access.reason === 'not_shared' ? access : USUAL_SCOPE;
}

interface SharingEditorProps {
  personId: string;
  doctorId: string;
  /** Undefined for a visit that is not booked yet. */
  visitId: string | undefined;
  /** What the doctor sees if nothing is saved. */
  current: Scope;
  initial: ChosenSharing;
  onSave: (sharing: ChosenSharing) => void;
  busy?: boolean;
  /** Shown above the buttons. */
  children?: ReactNode;
}

/** Chooses what a doctor sees for one visit. It is the content of a sheet. */
export function SharingEditor(props: SharingEditorProps): ReactElement {
  const { personId, doctorId, visitId, current, initial, onSave, busy, children } = props;
  const { t } = useTranslation();
  const when = useWhen();
  const [scope, setScope] = useState<Scope>(initial);
  const [narrowOthers, setNarrowOthers] = useState(initial.narrowOthers ?? false);
  const [previewing, setPreviewing] = useState(false);
  const id = consentId({ personId, granteeType: 'doctor', granteeId: doctorId });
  const consent = useConsentQuery({ params: { id } }).currentData;
  const wider = [...(consent?.earlierVisits ?? []), ...(consent?.visits ?? [])].filter(
    (visit) => visit.id !== visitId && showsMore(visit, scope),
  );
  const widens = showsMore(scope, current);

  if (previewing) {
    return (
      <>
        <RecordPreview
          personId={personId}
          visitId={visitId}
          scope={scope}
          caption={t('consent.preview.ifSaved')}
        />
        <Button variant="outline" label={t('common.back')} onPress={() => setPreviewing(false)} />
      </>
    );
  }
  return (
    <>
      <ScopeSwitches scope={scope} onChange={setScope} />
      {wider.length > 0 && (
        <Panel tone="warning">
          <Text weight="semibold" color="warning-text">
            {t('sharing.othersShowMore')}
          </Text>
          {wider.map((visit) => (
            <DetailLine key={visit.id} icon="calendar" color="warning-text">
              {`${when.long(visit.start)} · ${listScope(t, addedScope(visit, scope))}`}
            </DetailLine>
          ))}
          <SwitchRow
            title={t('sharing.narrowOthers')}
            value={narrowOthers}
            onChange={setNarrowOthers}
          />
        </Panel>
      )}
      {widens && (
        <Notice tone="info" icon="unlock">
          {t('sharing.widens', { parts: listScope(t, addedScope(scope, current)) })}
        </Notice>
      )}
      <Text variant="caption">{t('sharing.inThisApp')}</Text>
      {children}
      <ButtonRow>
        <Button
          variant="outline"
          label={t('consent.actions.preview')}
          disabled={busy}
          onPress={() => setPreviewing(true)}
        />
        <ChangeButton
          label={t(widens ? 'consent.actions.allow' : 'common.save')}
          busy={busy}
          onPress={() => {
            const { parts, includePrivate } = scope;
            onSave({ parts, includePrivate, narrowOthers: narrowOthers && wider.length > 0 });
          }}
        />
      </ButtonRow>
    </>
  );
}
