import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { Button, EmptyState, ErrorNotice, Loading, Notice, useAnnounce } from '@/components/ui';
import { useOnline } from '@/lib/connection';
import { useLiveConnected } from '@/lib/live';
import { useCaptureBlocked } from '@/lib/screen-capture';
import { useAccessRequestQuery, useRequestAccessMutation } from '@/store/consents';
import { NoAccessCard, RecordView } from '@/components/record/RecordView';
import { useRecord } from './use-record';

/** The record is on the screen only while a revocation would be heard of at once. */
export function RecordPanel({ visitId }: { visitId: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const isLive = useLiveConnected();
  const inFront = useInFront();
  useCaptureBlocked();

  if (!isOnline) {
    return (
      <EmptyState
        icon="wifi-off"
        title={t('record.hiddenTitle')}
        message={t('record.hiddenMessage')}
      />
    );
  }
  if (!isLive || !inFront) return <Loading label={t('record.connecting')} />;
  return <LiveRecord key={visitId} visitId={visitId} />;
}

function LiveRecord({ visitId }: { visitId: string }): ReactElement {
  const { t } = useTranslation();
  const reading = useRecord(visitId);
  const refused = reading.status === 'failed' && reading.failure.code === 'no_access';
  const shown = reading.status === 'shown' ? t('record.shown') : undefined;
  useAnnounce(refused ? t('errors.no_access') : shown);

  if (reading.status === 'loading') return <Loading label={t('record.loading')} />;
  if (reading.status === 'shown') return <RecordView record={reading.record} ofVisit />;
  if (refused) return <Refused visitId={visitId} />;
  return <ErrorNotice error={reading.failure} onRetry={reading.reload} />;
}

function Refused({ visitId }: { visitId: string }): ReactElement {
  const { t } = useTranslation();
  const params = { id: visitId };
  const request = useAccessRequestQuery({ params });
  const [ask, asking] = useRequestAccessMutation();
  const state = (asking.data ?? request.currentData)?.state;

  return (
    <NoAccessCard cancelled={state === 'closed'}>
      {state === 'asked' && <Notice tone="info">{t('record.asked')}</Notice>}
      {state === 'available' && (
        <>
          <ErrorNotice error={asking.error} />
          <Button
            label={t('record.ask')}
            busy={asking.isLoading}
            onPress={() => void ask({ params })}
          />
        </>
      )}
      {!state && <ErrorNotice error={request.error} onRetry={() => void request.refetch()} />}
    </NoAccessCard>
  );
}

/** False in the app switcher too, whose picture of the screen is kept on disk. */
function useInFront(): boolean {
  const [inFront, setInFront] = useState(true);
  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => setInFront(state === 'active'));
    return () => listener.remove();
  }, []);
  return inFront;
}
