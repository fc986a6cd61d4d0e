import type { VisitDetail } from '@portal/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallScreen } from '@/components/call/CallScreen';
import { CallStage } from '@/components/call/CallStage';
import { Control } from '@/components/call/Controls';
import type { Call } from '@/components/call/use-call';
import { Button, Sheet } from '@/components/ui';
import { patientNameAndAge } from './patient-name';
import { usePhoneSheet } from './use-phone-sheet';
import { RecordPanel } from './RecordPanel';

interface Props {
  visitId: string;
  /** The call does not wait for the visit to be fetched. */
  visit: VisitDetail | undefined;
  call: Call;
  /** It is the middle pane of the desk, with the record beside it. */
  isPane: boolean;
  onEnd(): void;
}

export function DoctorCall({ visitId, visit, call, isPane, onEnd }: Props): ReactElement {
  const { t } = useTranslation();
  const [showsRecord, setShowsRecord] = useState(false);
  const phone = usePhoneSheet(visitId);
  const patient = visit ? patientNameAndAge(visit, t) : t('visits.page.title');
  const seated = call.state.room?.peer?.name;
  const isGuardian = visit && seated && seated !== visit.patient.name;
  const title = isGuardian ? t('doctor.visit.guardianFor', { name: seated, patient }) : patient;
  const name = seated ?? visit?.patient.name ?? '';
  const record = t('doctor.visit.record');

  const controls = (
    <>
      <Control icon="phone" label={t('call.controls.phone')} onPress={phone.open} />
      <Control icon="phone-off" look="danger" label={t('call.controls.end')} onPress={onEnd} />
      {phone.sheet}
    </>
  );
  if (isPane) {
    return (
      <View className="my-4 flex-1 rounded-card bg-stage">
        <CallStage call={call} name={name} title={title}>
          {controls}
        </CallStage>
      </View>
    );
  }
  return (
    <>
      <CallScreen
        call={call}
        name={name}
        title={title}
        action={<Button icon="clipboard" label={record} onPress={() => setShowsRecord(true)} />}
      >
        {controls}
      </CallScreen>
      <Sheet open={showsRecord} onClose={() => setShowsRecord(false)} title={record}>
        <RecordPanel visitId={visitId} status={visit?.status ?? 'booked'} />
      </Sheet>
    </>
  );
}
