import type { DoctorAtFacility, ProviderCalendar, ServiceType } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDirectoryWords } from '@/components/directory/directory-words';
import { Card, DetailLine, type IconName } from '@/components/ui';
import { DoctorItem } from './DoctorItem';
import { addressOf } from './booking-words';

interface Props {
  doctor: DoctorAtFacility & Partial<ProviderCalendar>;
  serviceType: ServiceType;
}

/** Who the doctor is and where they work, as far as the national record says. */
export function DoctorProfile({ doctor, serviceType }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useDirectoryWords();
  const { service, facility, languages = [], qualifications = [] } = doctor;
  const speaks = t('booking.times.speaks', { languages: languages.join(', ') });
  const lines: [IconName, string][] = [
    ['activity', service ? words.service({ serviceType, service }) : ''],
    ['map-pin', addressOf(facility)],
    ['message-circle', languages.length > 0 ? speaks : ''],
    ['award', qualifications.join(' · ')],
  ];
  const recorded = lines.filter(([, text]) => text !== '');
  return (
    <Card>
      <DoctorItem doctor={doctor} />
      {recorded.length > 0 && (
        <View className="gap-2">
          {recorded.map(([icon, text]) => (
            <DetailLine key={icon} icon={icon}>
              {text}
            </DetailLine>
          ))}
        </View>
      )}
    </Card>
  );
}
