import { lastSharingDay, type Scope } from '@portal/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice, Sheet } from '@/components/ui';
import { useShareVisitMutation } from '@/store/consents';
import { SharingEditor, type ChosenSharing } from './SharingEditor';

export interface SharedVisit {
  id: string;
  end: string;
  personId: string;
  doctorId: string;
  doctorName: string;
}

interface SharingSheetProps {
  visit: SharedVisit;
  /** What the doctor sees now. */
  current: Scope;
  /** What the switches open on, where that is not `current`. */
  initial?: Scope;
  onClose: () => void;
  children?: ReactNode;
}

/** Changes what the doctor sees for a visit that is already booked. */
export function SharingSheet(props: SharingSheetProps): ReactElement {
  const { visit, current, initial = current, onClose, children } = props;
  const { t } = useTranslation();
  const [share, { isLoading, error }] = useShareVisitMutation();

  async function save(body: ChosenSharing): Promise<void> {
    if ((await share({ params: { id: visit.id }, body })).data) onClose();
  }

  return (
    <Sheet
      open
      locked={isLoading}
      onClose={onClose}
      title={t('sharing.title', { name: visit.doctorName })}
      subtitle={t('sharing.forVisit', { lastDay: lastSharingDay(visit) })}
    >
      <SharingEditor
        personId={visit.personId}
        doctorId={visit.doctorId}
        visitId={visit.id}
        current={current}
        initial={initial}
        busy={isLoading}
        onSave={(sharing) => void save(sharing)}
      >
        <ErrorNotice error={error} />
      </SharingEditor>
      {children}
    </Sheet>
  );
}
