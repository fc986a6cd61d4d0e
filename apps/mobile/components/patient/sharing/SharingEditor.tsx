import {
  consentId,
  lastSharingDay,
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
  ErrorNotice,
  Notice,
  Panel,
  Sheet,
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

export interface SharedVisit {
  /** Undefined for a visit that is not booked yet. */
  id: string | undefined;
  end: string;
  personId: string;
  doctorId: string;
  doctorName: string;
}

interface SharingEditorProps {
  visit: SharedVisit;
  /** What the doctor sees if nothing is saved. */
  current: Scope;
  initial: ChosenSharing;
  onSave: (sharing: ChosenSharing) => void;
  onClose: () => void;
  busy?: boolean;
  error?: unknown;
  /** Leaves out the link to another screen, which would hang up. */
  inCall?: boolean;
  /** Shown below the buttons. */
  children?: ReactNode;
}

/**
 * The sheet that chooses what a doctor sees for one visit. The choice is held above the sheet,
 * whose content is dropped while another screen, such as Private entries, is in front.
 */
export function SharingEditor(props: SharingEditorProps): ReactElement {
  const { current, initial, onSave, onClose, busy, error, inCall, children } = props;
  const { id: visitId, personId, doctorId, doctorName } = props.visit;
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
  const sheet = {
    open: true,
    locked: busy,
    onClose,
    title: t('sharing.title', { name: doctorName }),
    subtitle: t('sharing.forVisit', { lastDay: lastSharingDay(props.visit) }),
  };

  if (previewing) {
    return (
      <Sheet {...sheet}>
        <RecordPreview
          personId={personId}
          visitId={visitId}
          scope={scope}
          caption={t('consent.preview.ifSaved')}
        />
        <Button variant="outline" label={t('common.back')} onPress={() => setPreviewing(false)} />
      </Sheet>
    );
  }
  return (
    <Sheet {...sheet}>
      <ScopeSwitches scope={scope} onChange={setScope} inCall={inCall} />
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
      <ErrorNotice error={error} />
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
      {children}
    </Sheet>
  );
}
