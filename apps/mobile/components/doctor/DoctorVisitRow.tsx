import type { Visit } from '@portal/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text, useWhen } from '@/components/ui';
import { VisitStatusChip } from '@/components/visits/VisitStatusChip';
import { useDirectoryWords } from '@/components/directory/directory-words';

export function DoctorVisitRow({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const words = useDirectoryWords();
  return (
    <Card onPress={() => router.push(`/doctor/visits/${visit.id}`)}>
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
        <Text variant="subtitle" heading={false}>
          {when.date(visit.start, 'time')}
        </Text>
        <View className="min-w-32 flex-1">
          <Text variant="subtitle" heading={false}>
            {visit.patient.name || t('doctor.visit.unnamed')}
          </Text>
          <Text variant="caption">{words.service(visit)}</Text>
        </View>
        <VisitStatusChip visit={visit} />
      </View>
    </Card>
  );
}
