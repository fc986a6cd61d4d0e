import type { VisitDetail } from '@portal/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { offeredScope } from '@/components/patient/sharing/SharingEditor';
import { SharingSheet } from '@/components/patient/sharing/SharingSheet';
import { Button } from '@/components/ui';

/** Changes what the doctor sees of the record without leaving the call. */
export function SharingButton({ visit }: { visit: VisitDetail }): ReactElement | null {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { access } = visit;
  if (!access) return null;
  return (
    <>
      <Button
        icon={access.allowed ? 'unlock' : 'lock'}
        label={t('call.sharing')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <SharingSheet
          inCall
          visit={{ ...visit, doctorName: visit.doctor.name }}
          current={access}
          initial={offeredScope(access)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
