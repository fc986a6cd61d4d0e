import type { VisitDetail } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDirectoryWords } from '@/components/directory/directory-words';
import {
  Avatar,
  Button,
  Card,
  DetailLine,
  Item,
  Notice,
  Text,
  useAnnounce,
  useWhen,
} from '@/components/ui';
import { shownStatus } from '@/components/visits/VisitStatusChip';
import { useOnline } from '@/lib/connection';
import { AttentionChip } from './DoctorVisitRow';
import { patientName } from './patient-name';
import { usePhoneSheet } from './use-phone-sheet';

interface Props {
  visit: VisitDetail;
  onStartCall(): void;
}

export function PatientCard({ visit, onStartCall }: Props): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const words = useDirectoryWords();
  const { patient, status, blocked, cancelReason } = visit;
  const name = patientName(visit, t);
  const who = [patient.age, t(`doctor.sex.${patient.sex}`)].filter((part) => part !== null);
  useAnnounce(t(`visits.status.${shownStatus(visit)}`));
  return (
    <Card>
      <Item
        leading={<Avatar name={name} tone="info" />}
        title={name}
        subtitle={`${who.join(', ')} · ${words.service(visit)}\n${when.zoned(when.long(visit.start))}`}
        trailing={!blocked && <AttentionChip visit={visit} />}
      />
      {cancelReason && <Text>{t(`visits.cancelled.${cancelReason}`)}</Text>}
      {blocked && (
        <Notice tone="warning" icon="lock" title={t('visits.page.blockedTitle')}>
          {t('doctor.visit.blocked')}
        </Notice>
      )}
      {status === 'booked' && visit.consultation && (
        <WaysToCall visit={visit} onStartCall={onStartCall} />
      )}
    </Card>
  );
}

function WaysToCall({ visit, onStartCall }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const phone = usePhoneSheet(visit.id);
  const { consultation, callTaker } = visit;
  return (
    <>
      {callTaker && !callTaker.isPatient && (
        <DetailLine icon="users">{t('doctor.visit.guardianAnswers', callTaker)}</DetailLine>
      )}
      {consultation?.video && (
        <Button
          variant="success"
          icon="video"
          label={t('doctor.visit.startCall')}
          disabled={!consultation.roomOpen || !online}
          onPress={onStartCall}
        />
      )}
      {consultation?.video && !consultation.roomOpen && !visit.blocked && (
        <Text variant="caption" className="text-center">
          {t('doctor.visit.roomOpens')}
        </Text>
      )}
      <Button
        variant="outline"
        icon="phone-call"
        label={t('doctor.visit.call')}
        disabled={!visit.doctorActions?.canCall || !online}
        onPress={phone.open}
      />
      {phone.sheet}
    </>
  );
}
