import type { Visit } from '@portal/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui';
import { DayList } from './DayList';
import { visitLink } from './visit-link';

interface Props {
  visit: Visit | undefined;
  /** A patient is on the line. */
  isTalking: boolean;
}

/** The desk's day. Another visit replaces the open one and so hangs up, which is asked first. */
export function DayBesideVisit({ visit, isTalking }: Props): ReactElement {
  const { t } = useTranslation();
  const [wantedId, setWantedId] = useState<string>();

  function choose(id: string): void {
    if (id === visit?.id) return;
    if (isTalking) setWantedId(id);
    else router.replace(visitLink(id));
  }

  return (
    <>
      <DayList openVisit={visit} onChoose={choose} />
      {wantedId && (
        <ConfirmSheet
          open
          destructive
          title={t('doctor.hangUp.title')}
          confirmLabel={t('doctor.hangUp.confirm')}
          cancelLabel={t('doctor.hangUp.stay')}
          onConfirm={() => router.replace(visitLink(wantedId))}
          onClose={() => setWantedId(undefined)}
        >
          {t('doctor.hangUp.message')}
        </ConfirmSheet>
      )}
    </>
  );
}
