import { MINUTE_MS, type Visit } from '@portal/contract';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDirectoryWords } from '@/components/directory/directory-words';
import { Beside, Card, Chip, Text, useIsCramped, useWhen } from '@/components/ui';
import { DelayChip } from '@/components/visits/DelayChip';
import { VisitStatusChip } from '@/components/visits/VisitStatusChip';
import { useNow } from '@/lib/clock';
import { isEarlier } from './day-order';
import { patientNameAndAge } from './patient-name';
import { visitLink } from './visit-link';

interface Props {
  visit: Visit;
  /** It is open beside the list. */
  isOpen?: boolean;
  onChoose?: (visitId: string) => void;
}

const openOnTop = (visitId: string): void => router.push(visitLink(visitId));

function presenceOf({ consultation }: Visit, now: Date, t: TFunction): string | null {
  if (!consultation?.patientInRoom || !consultation.patientEnteredAt) return null;
  if (consultation.doctorInRoom) return t('doctor.day.inCall');
  const minutes = Math.floor(
    (now.getTime() - Date.parse(consultation.patientEnteredAt)) / MINUTE_MS,
  );
  return minutes > 0 ? t('doctor.day.waitingFor', { minutes }) : null;
}

/** Only what calls for the doctor's attention: an ordinary booked visit has no chip. */
export function AttentionChip({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  if (visit.status !== 'booked' || visit.blocked) return <VisitStatusChip visit={visit} />;
  if (visit.consultation?.patientInRoom) {
    const label = t(visit.consultation.doctorInRoom ? 'call.now' : 'doctor.day.waiting');
    return <Chip tone="good" icon="video" label={label} />;
  }
  if (!isEarlier(visit, now)) return <DelayChip visit={visit} />;
  return <Chip tone="warning" icon="alert-circle" label={t('doctor.day.open')} />;
}

export function DoctorVisitRow({ visit, isOpen, onChoose = openOnTop }: Props): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const words = useDirectoryWords();
  const presence = presenceOf(visit, useNow(), t);
  const isCramped = useIsCramped();

  return (
    <Card
      onPress={() => onChoose(visit.id)}
      highlighted={visit.consultation?.patientInRoom}
      tone={isOpen ? 'info' : undefined}
    >
      <View className={isCramped ? '' : 'flex-row items-center gap-3'}>
        <Text variant="subtitle" heading={false}>
          {when.date(visit.start, 'time')}
        </Text>
        <Beside trailing={<AttentionChip visit={visit} />} className="shrink grow">
          <Text variant="subtitle" heading={false}>
            {patientNameAndAge(visit, t)}
          </Text>
          <Text variant="caption">
            {[words.service(visit), presence].filter(Boolean).join(' · ')}
          </Text>
        </Beside>
      </View>
    </Card>
  );
}
