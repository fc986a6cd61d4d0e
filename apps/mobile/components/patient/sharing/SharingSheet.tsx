import type { Scope } from '@portal/contract';
import type { ReactElement, ReactNode } from 'react';
import { useShareVisitMutation } from '@/store/consents';
import { SharingEditor, type ChosenSharing, type SharedVisit } from './SharingEditor';

interface SharingSheetProps {
  visit: SharedVisit & { id: string };
  /** What the doctor sees now. */
  current: Scope;
  /** What the switches open on, where that is not `current`. */
  initial?: Scope;
  onClose: () => void;
  inCall?: boolean;
  children?: ReactNode;
}

/** Changes what the doctor sees for a visit that is already booked. */
export function SharingSheet(props: SharingSheetProps): ReactElement {
  const { visit, current, initial = current, onClose } = props;
  const [share, { isLoading, error }] = useShareVisitMutation();

  async function save(body: ChosenSharing): Promise<void> {
    if ((await share({ params: { id: visit.id }, body })).data) onClose();
  }

  return (
    <SharingEditor
      {...props}
      initial={initial}
      busy={isLoading}
      error={error}
      onSave={(sharing) => void save(sharing)}
    />
  );
}
