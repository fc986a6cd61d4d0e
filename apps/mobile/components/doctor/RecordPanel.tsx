import type { VisitStatus } from '@portal/contract';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { NoAccessCard, RecordView } from '@/components/record/RecordView';
import {
  Button,
  EmptyState,
  ErrorNotice,
  Loading,
  Notice,
  TextLink,
  useAnnounce,
} from '@/components/ui';
import { useOnline } from '@/lib/connection';
import { useAccessRequestQuery, useRequestAccessMutation } from '@/store/consents';
import { useRecord } from './use-record';

interface RecordPanelProps {
  visitId: string;
  status: VisitStatus;
}

/** The record is on the screen only while a revocation would be noticed within seconds. */
export function RecordPanel({ visitId, status }: RecordPanelProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const inFront = useInFront();
  const attempted = useRef<string>(undefined);

  /** Only opening the page is an attempt, and not even that once the doctor has closed the visit. */
  function isAttempt(): boolean {
    const isFirst = attempted.current !== visitId;
    attempted.current = visitId;
    return isFirst && status !== 'no_show' && status !== 'cancelled';
  }

  if (!isOnline) {
    return (
      <EmptyState
        icon="wifi-off"
        title={t('record.hiddenTitle')}
        message={t('record.hiddenMessage')}
      />
    );
  }
  if (!inFront) return <Loading label={t('record.loading')} />;
  return <LiveRecord key={visitId} visitId={visitId} status={status} isAttempt={isAttempt} />;
}

function LiveRecord(props: RecordPanelProps & { isAttempt: () => boolean }): ReactElement {
  const { visitId, status, isAttempt } = props;
  const { t } = useTranslation();
  const reading = useRecord(visitId, isAttempt);
  const params = { id: visitId };
  const lacksPart =
    reading.status === 'refused' ||
    (reading.status === 'shown' && reading.record.withheld.length > 0);
  const request = useAccessRequestQuery({ params }, { skip: !lacksPart });
  const [requestAccess, asking] = useRequestAccessMutation();
  const state = request.currentData?.state;
  const ask = (): void => void requestAccess({ params });
  const shown = reading.status === 'shown' ? t('record.shown') : undefined;
  useAnnounce(reading.status === 'refused' ? t('errors.no_access') : shown);

  if (reading.status === 'loading') return <Loading label={t('record.loading')} />;
  if (reading.status === 'failed')
    return <ErrorNotice error={reading.failure} onRetry={reading.reload} />;

  const news = lacksPart && (
    <>
      {state === 'asked' && <Notice tone="info">{t('record.asked')}</Notice>}
      {state === 'available' && <ErrorNotice error={asking.error} />}
      {!state && <ErrorNotice error={request.error} onRetry={() => void request.refetch()} />}
    </>
  );
  if (reading.status === 'refused') {
    return (
      <NoAccessCard message={t(`record.noAccess.${status}`)}>
        {news}
        {state === 'available' && (
          <Button label={t('record.ask')} busy={asking.isLoading} onPress={ask} />
        )}
      </NoAccessCard>
    );
  }
  const askLink = state === 'available' && (
    <TextLink
      label={t('record.askPart')}
      accessibilityLabel={t('record.askPartLabel')}
      disabled={asking.isLoading}
      className="-my-3 items-end"
      onPress={ask}
    />
  );
  return (
    <>
      {news}
      <RecordView record={reading.record} ofVisit besideWithheld={askLink} />
    </>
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
