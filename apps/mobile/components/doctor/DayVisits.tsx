import type { Visit } from '@portal/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Chip, Icon, Item, Text } from '@/components/ui';
import { useNow } from '@/lib/clock';
import { isEarlier } from './day-order';
import { DoctorVisitRow } from './DoctorVisitRow';

interface Props {
  visits: Visit[];
  isToday: boolean;
  openVisitId?: string;
  onChoose?: (visitId: string) => void;
}

/** Today opens at now: what lies behind is folded away, with a count of what is still to close. */
export function DayVisits({ visits, isToday, openVisitId, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [unfolded, setUnfolded] = useState(false);
  const earlier = isToday ? visits.filter((visit) => isEarlier(visit, now)) : [];
  const toClose = earlier.filter(({ status }) => status === 'booked').length;
  const row = (visit: Visit): ReactElement => (
    <DoctorVisitRow
      key={visit.id}
      visit={visit}
      isOpen={visit.id === openVisitId}
      onChoose={onChoose}
    />
  );

  return (
    <>
      {earlier.length > 0 && (
        <Card onPress={() => setUnfolded(!unfolded)}>
          <Item
            leading={<Icon name={unfolded ? 'chevron-down' : 'chevron-right'} />}
            title={t('doctor.day.earlier', { count: earlier.length })}
            trailing={
              toClose > 0 && (
                <Chip
                  tone="warning"
                  icon="alert-circle"
                  label={t('doctor.day.toClose', { visits: toClose })}
                />
              )
            }
          />
        </Card>
      )}
      {earlier.filter(({ id }) => unfolded || id === openVisitId).map(row)}
      {isToday && (
        <View className="flex-row items-center gap-2">
          <Text variant="caption" weight="semibold" color="danger-text">
            {t('doctor.day.now', { now })}
          </Text>
          <View className="h-0.5 flex-1 bg-danger" />
        </View>
      )}
      {visits.filter((visit) => !earlier.includes(visit)).map(row)}
    </>
  );
}
