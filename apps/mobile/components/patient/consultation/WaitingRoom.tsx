import type { VisitDetail } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Controls } from '@/components/call/Controls';
import { DeviceAdvice } from '@/components/call/DeviceAdvice';
import { OwnPicture } from '@/components/call/OwnPicture';
import type { Call } from '@/components/call/use-call';
import { useDirectoryWords } from '@/components/directory/directory-words';
import { Avatar, Card, ErrorNotice, Item, Notice, Panel, Text, useWhen } from '@/components/ui';
import { DelayChip } from '@/components/visits/DelayChip';
import { PhoneLine } from './CallTakerChoice';
import { StopWaiting } from './StopWaiting';
import { VisitSentence } from './VisitSentence';

/** The patient sees themselves, whether their devices work, and where things stand. */
export function WaitingRoom({ visit, call }: { visit: VisitDetail; call: Call }): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const words = useDirectoryWords();
  const { doctor, facility } = visit;
  const { microphone, camera } = call.devices;
  const { failure } = call.state;

  return (
    <>
      <View className="rounded-card bg-stage">
        <OwnPicture call={call} className="h-56 rounded-panel" />
        <Controls call={call} />
      </View>
      {microphone.track && camera.track && (
        <Panel tone="good" icon="check-circle">
          {t('call.room.devicesWork')}
        </Panel>
      )}
      <DeviceAdvice call={call} />
      {failure?.code === 'seat_taken' ? (
        <Notice tone="info">{failure.message}</Notice>
      ) : (
        <ErrorNotice error={failure} />
      )}
      <Card>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="label">{when.zoned(when.long(visit.start))}</Text>
          <DelayChip visit={visit} />
        </View>
        <Item
          leading={<Avatar name={doctor.name} tone="info" />}
          title={doctor.name}
          subtitle={words.practice(doctor, facility)}
        />
        <VisitSentence visit={visit} isInRoom={call.phase === 'waiting' && !failure} />
        {visit.callTaker && (
          <Panel>
            <PhoneLine taker={visit.callTaker} video />
          </Panel>
        )}
        <StopWaiting visit={visit} />
      </Card>
    </>
  );
}
