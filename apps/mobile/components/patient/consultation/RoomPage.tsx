import { screens, type VisitDetail } from '@portal/contract';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallScreen } from '@/components/call/CallScreen';
import { Control } from '@/components/call/Controls';
import { useCall } from '@/components/call/use-call';
import {
  Button,
  EmptyState,
  Panel,
  QueryState,
  Screen,
  shownData,
  type Query,
} from '@/components/ui';
import { useActFor } from '@/context/profile';
import { followClock, useVisitQuery } from '@/store/visits';
import { SeatRequestSheet } from './SeatRequestSheet';
import { SharingButton } from './SharingButton';
import { VisitSentence } from './VisitSentence';
import { WaitingRoom } from './WaitingRoom';

export function RoomPage({ visitId }: { visitId: string }): ReactElement {
  const query = useVisitQuery({ params: { id: visitId } }, followClock);
  const visit = shownData(query);
  useActFor(visit?.personId);
  if (visit && visit.status !== 'booked') return <ClosedRoom visit={visit} />;
  return <OpenRoom visitId={visitId} query={query} />;
}

interface FrameProps {
  visitId: string;
  footer?: ReactNode;
  children: ReactNode;
}

function Frame({ visitId, footer, children }: FrameProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('call.room.title')} back={screens.visit(visitId)} footer={footer}>
      {children}
    </Screen>
  );
}

function OpenRoom({
  visitId,
  query,
}: {
  visitId: string;
  query: Query<VisitDetail>;
}): ReactElement {
  const { t } = useTranslation();
  const call = useCall(visitId, 'patient');
  const visit = shownData(query);
  const { room, link, failure } = call.state;
  const leave = (): void =>
    router.canGoBack() ? router.back() : router.replace(screens.visit(visitId));

  if (call.phase === 'ended') {
    return (
      <Frame visitId={visitId}>
        {failure && (
          <EmptyState icon="video-off" title={t('call.room.notIn')} message={failure.message}>
            <Button label={t('call.room.enterAgain')} onPress={call.rejoin} />
            <Button variant="outline" label={t('common.back')} onPress={leave} />
          </EmptyState>
        )}
      </Frame>
    );
  }
  return (
    <>
      {link && room?.peer ? (
        <CallScreen
          call={call}
          name={visit?.doctor.name ?? room.peer.name}
          action={visit && <SharingButton visit={visit} />}
        >
          <Control
            icon="phone-off"
            look="danger"
            label={t('call.controls.leave')}
            onPress={leave}
          />
        </CallScreen>
      ) : (
        <Frame
          visitId={visitId}
          footer={<Button variant="outline" label={t('call.room.leave')} onPress={leave} />}
        >
          <QueryState query={query}>
            {(shown) => <WaitingRoom visit={shown} call={call} />}
          </QueryState>
        </Frame>
      )}
      {room?.seatRequest && <SeatRequestSheet visitId={visitId} name={room.seatRequest.name} />}
    </>
  );
}

function ClosedRoom({ visit }: { visit: VisitDetail }): ReactElement {
  const { t } = useTranslation();
  const isCompleted = visit.status === 'completed';
  return (
    <Frame visitId={visit.id}>
      <EmptyState
        icon={isCompleted ? 'check-circle' : 'video-off'}
        tone={isCompleted ? 'good' : 'neutral'}
        title={t('call.room.closed')}
      >
        <VisitSentence visit={visit} className="text-center" />
        {visit.invoice?.refund && (
          <Panel tone="good" icon="rotate-ccw">
            {t('visits.cancel.refund', { price: visit.priceAmd })}
          </Panel>
        )}
        <Button
          label={t('call.room.openVisit')}
          onPress={() => router.dismissTo(screens.visit(visit.id))}
        />
      </EmptyState>
    </Frame>
  );
}
