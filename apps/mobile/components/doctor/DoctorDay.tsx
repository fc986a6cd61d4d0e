import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsWide } from '@/components/frame/Column';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useOnline } from '@/lib/connection';
import { refetchTags } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { DayList } from './DayList';
import { Desk, Pane } from './Desk';
import { DoctorHeader } from './DoctorHeader';
import { patientName } from './patient-name';
import { useNextPatient } from './use-booked-visits';
import { visitLink } from './visit-link';

export function DoctorDay(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isWide = useIsWide();
  const online = useOnline();
  const next = useNextPatient();
  const title = t('doctor.day.today');
  const start = next?.consultation?.roomOpen && (
    <Button
      variant="success"
      icon="video"
      label={t('doctor.day.startWith', { name: patientName(next, t) })}
      disabled={!online}
      onPress={() => router.push(visitLink(next.id, { call: true }))}
    />
  );

  if (isWide) {
    // No visit opens by itself, since opening one is a logged read of the record.
    return (
      <Desk
        title={title}
        day={
          <Pane>
            <DayList />
          </Pane>
        }
      >
        <View className="w-full max-w-column flex-1 justify-center self-center p-4">
          <EmptyState icon="clipboard" title={t('doctor.day.choose')}>
            {start}
          </EmptyState>
        </View>
      </Desk>
    );
  }
  return (
    <Screen
      title={title}
      header={<DoctorHeader />}
      footer={start}
      onRefresh={() => dispatch(refetchTags(['visit']))}
    >
      <DayList />
    </Screen>
  );
}
