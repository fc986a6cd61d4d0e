import { addToDay, dayOf, type DoctorDays } from '@portal/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  DayStrip,
  EmptyState,
  PagedList,
  Screen,
  Text,
  useWhen,
} from '@/components/ui';
import { followClock, useDoctorDaysQuery, useDoctorVisitsInfiniteQuery } from '@/store/visits';
import { DoctorHeader } from './DoctorHeader';
import { DoctorVisitRow } from './DoctorVisitRow';

const DAYS_ALWAYS_SHOWN = 7;
const VISITS_PER_PAGE = 100;

/** The coming week, later days with visits, and earlier days with a visit still to be marked. */
function stripDays(today: string, chosen: string, counted: DoctorDays['days']): string[] {
  const week = Array.from({ length: DAYS_ALWAYS_SHOWN }, (_, n) => addToDay(today, n, 'day'));
  const busy = counted.filter(({ day, booked }) => day >= today || booked > 0);
  return [...new Set([...week, chosen, ...busy.map(({ day }) => day)])].sort();
}

export function DoctorDay(): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const [chosen, setChosen] = useState<string>();
  const days = useDoctorDaysQuery({ query: { day: chosen } }, followClock);
  const today = days.data?.today ?? when.today;
  const day = chosen ?? today;
  const visits = useDoctorVisitsInfiniteQuery(
    { query: { day, limit: VISITS_PER_PAGE } },
    followClock,
  );
  const counted = days.data?.days ?? [];
  const counts = counted.find((entry) => entry.day === day);
  const title = day === today ? t('doctor.day.today') : t('doctor.day.other', { day });
  const next = days.currentData?.nextVisit;

  const header = (
    <View className="gap-3">
      <DayStrip
        days={stripDays(today, day, counted)}
        value={day}
        onChange={(picked) => setChosen(picked === today ? undefined : picked)}
        counts={Object.fromEntries(counted.map((each) => [each.day, each.booked + each.completed]))}
        countLabel={(count) => t('doctor.day.count', { count })}
      />
      {counts && (
        <View className="flex-row gap-3">
          <Count label={t('doctor.day.toSee')} value={counts.booked} />
          <Count label={t('doctor.day.completed')} value={counts.completed} />
        </View>
      )}
      <Text variant="section" heading={2}>
        {when.zoned(title)}
      </Text>
    </View>
  );
  const empty = (
    <EmptyState
      icon="calendar"
      title={t('doctor.day.empty')}
      message={next ? undefined : t('doctor.day.noneAhead')}
    >
      {next && (
        <Button
          label={t('doctor.day.next', { time: when.inline(next.start) })}
          onPress={() => setChosen(dayOf(next.start))}
        />
      )}
    </EmptyState>
  );

  return (
    <Screen title={title} header={<DoctorHeader />} scroll={false}>
      <PagedList
        query={visits}
        header={header}
        empty={empty}
        renderItem={(visit) => <DoctorVisitRow visit={visit} />}
      />
    </Screen>
  );
}

function Count({ label, value }: { label: string; value: number }): ReactElement {
  return (
    <Card className="flex-1">
      <Text variant="label">{label}</Text>
      <Text variant="hero" heading={false}>
        {value}
      </Text>
    </Card>
  );
}
