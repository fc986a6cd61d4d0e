import type { Visit } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Card,
  Item,
  Notice,
  QueryState,
  Screen,
  Text,
  useAnnounce,
  useWhen,
} from '@/components/ui';
import { CancelVisitButton } from '@/components/visits/CancelVisitButton';
import { shownStatus, VisitStatusChip } from '@/components/visits/VisitStatusChip';
import { useDirectoryWords } from '@/components/directory/directory-words';
import { followClock, useDoctorVisitQuery } from '@/store/visits';
import { CallPatient } from './CallPatient';
import { OutcomeButtons } from './OutcomeButtons';
import { RecordPanel } from './RecordPanel';

export function DoctorVisitPage({ visitId }: { visitId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useDoctorVisitQuery({ params: { id: visitId } }, followClock);
  const open = query.currentData?.status === 'booked' ? query.currentData : undefined;
  return (
    <Screen
      title={t('visits.page.title')}
      back="/doctor"
      footer={
        open?.doctorActions && (
          <OutcomeButtons visitId={visitId} blocked={open.blocked} actions={open.doctorActions} />
        )
      }
    >
      <QueryState query={query}>
        {(visit) => (
          <>
            <PatientCard visit={visit} />
            <RecordPanel visitId={visitId} />
            {open && <CancelVisitButton visit={visit} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function PatientCard({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const words = useDirectoryWords();
  const { patient, status, blocked, cancelReason } = visit;
  const name = patient.name || t('doctor.visit.unnamed');
  const who = [patient.age, t(`doctor.sex.${patient.sex}`)].filter((part) => part !== null);
  useAnnounce(t(`visits.status.${shownStatus(visit)}`));
  return (
    <Card>
      <Item
        leading={<Avatar name={name} tone="info" />}
        title={name}
        subtitle={`${who.join(', ')} · ${words.service(visit)}\n${when.zoned(when.long(visit.start))}`}
      />
      {status !== 'booked' && <VisitStatusChip visit={visit} />}
      {cancelReason && <Text>{t(`visits.cancelled.${cancelReason}`)}</Text>}
      {blocked && (
        <Notice tone="warning" icon="lock" title={t('visits.page.blockedTitle')}>
          {t('doctor.visit.blocked')}
        </Notice>
      )}
      {status === 'booked' && visit.serviceType === 'consultation' && (
        <CallPatient visitId={visit.id} allowed={visit.doctorActions?.canCall ?? false} />
      )}
    </Card>
  );
}
