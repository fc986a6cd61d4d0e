import { SECOND_MS } from '@portal/contract';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCall } from '@/components/call/use-call';
import { useIsWide } from '@/components/frame/Column';
import { ErrorNotice, QueryState, Screen, shownData } from '@/components/ui';
import { CallTimeline } from '@/components/visits/CallTimeline';
import { CancelVisitButton } from '@/components/visits/CancelVisitButton';
import { useCaptureBlocked } from '@/lib/screen-capture';
import { followClock, useDoctorVisitQuery } from '@/store/visits';
import { DayBesideVisit } from './DayBesideVisit';
import { Desk, Pane } from './Desk';
import { DoctorCall } from './DoctorCall';
import { OutcomeButtons } from './OutcomeButtons';
import { PatientCard } from './PatientCard';
import { RecordPanel } from './RecordPanel';

/**
 * Completed cannot be undone, and takes the place of End. Hanging up can be slow enough to draw
 * another tap after the double-tap shield has gone.
 */
const PAUSE_AFTER_CALL_MS = 2 * SECOND_MS;

interface Props {
  visitId: string;
  wantsCall: boolean;
}

/** The call is held here, above the layouts, so that resizing the window does not end it. */
export function DoctorVisitPage({ visitId, wantsCall }: Props): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const query = useDoctorVisitQuery({ params: { id: visitId } }, followClock);
  const call = useCall(visitId, 'doctor', wantsCall);
  const visit = shownData(query);
  const title = t('visits.page.title');
  const isTalking = call.state.link !== null;
  const hasJustHungUp = useJustEnded(wantsCall);
  useCaptureBlocked();

  const startCall = (): void => (wantsCall ? call.rejoin() : router.setParams({ call: 'on' }));
  const endCall = (): void => router.setParams({ call: undefined });
  const inCall = wantsCall && call.phase !== 'ended' && (
    <DoctorCall visitId={visitId} visit={visit} call={call} isPane={isWide} onEnd={endCall} />
  );
  const outcome = visit?.status === 'booked' && visit.doctorActions && (
    <OutcomeButtons visitId={visitId} actions={visit.doctorActions} disabled={hasJustHungUp} />
  );
  const record = visit && <RecordPanel visitId={visitId} status={visit.status} />;
  const page = (
    <QueryState query={query}>
      {(shown) => (
        <>
          {wantsCall && shown.status === 'booked' && <ErrorNotice error={call.state.failure} />}
          <PatientCard visit={shown} onStartCall={startCall} />
          {!isWide && record}
          <CallTimeline visit={shown} />
          {shown.status === 'booked' && <CancelVisitButton visit={shown} />}
        </>
      )}
    </QueryState>
  );

  if (isWide) {
    return (
      <Desk
        title={title}
        isTalking={isTalking}
        day={
          <Pane>
            <DayBesideVisit visit={visit} isTalking={isTalking} />
          </Pane>
        }
        record={<Pane footer={outcome}>{record}</Pane>}
      >
        {inCall || <Pane>{page}</Pane>}
      </Desk>
    );
  }
  return (
    inCall || (
      <Screen title={title} back="/doctor" footer={outcome}>
        {page}
      </Screen>
    )
  );
}

function useJustEnded(isInCall: boolean): boolean {
  const [wasInCall, setWasInCall] = useState(isInCall);
  useEffect(() => {
    const timer = setTimeout(() => setWasInCall(isInCall), isInCall ? 0 : PAUSE_AFTER_CALL_MS);
    return () => clearTimeout(timer);
  }, [isInCall]);
  return wasInCall && !isInCall;
}
