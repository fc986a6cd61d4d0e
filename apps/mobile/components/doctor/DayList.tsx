import { addToDay, dayOf, MAX_PAGE_SIZE, type DoctorDays } from '@portal/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, DayStrip, EmptyState, QueryState, Text, useWhen } from '@/components/ui';
import { itemsOf } from '@/store/endpoints';
import { followClock, useDoctorDaysQuery, useDoctorVisitsInfiniteQuery } from '@/store/visits';
import { DayVisits } from './DayVisits';
import { RunningLate } from './RunningLate';
import { useHasVisitToDelay } from './use-booked-visits';

const DAYS_ALWAYS_SHOWN = 7;

/** The coming week, later days with visits, and earlier days with a visit still to be marked. */
function stripDays(today: string, chosen: string, counted: DoctorDays['days']): string[] {
  const week = Array.from({ length: DAYS_ALWAYS_SHOWN }, (_, n) => addToDay(today, n, 'day'));
  const busy = counted.filter(({ day, booked }) => day >= today || booked > 0);
  return [...new Set([...week, chosen, ...busy.map(({ day }) => day)])].sort();
}

interface Props {
  /** The visit that is open beside the list, whose day it starts on. */
  openVisit?: { id: string; start: string };
  /** Takes the place of opening the visit on top. */
  onChoose?: (visitId: string) => void;
}

/** The strip of days, and the chosen day's visits. */
export function DayList({ openVisit, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const [picked, setPicked] = useState<string>();
  const chosen = picked ?? (openVisit && dayOf(openVisit.start));
  const days = useDoctorDaysQuery({ query: { day: chosen } }, followClock);
  const today = days.data?.today ?? when.today;
  const day = chosen ?? today;
  const query = useDoctorVisitsInfiniteQuery({ query: { day, limit: MAX_PAGE_SIZE } }, followClock);
  const visits = itemsOf(query.currentData);
  const counted = days.data?.days ?? [];
  const counts = counted.map((each) => [each.day, each.booked + each.completed] as const);
  const next = days.currentData?.nextVisit;
  const canRunLate = useHasVisitToDelay() || visits.some(({ status }) => status === 'booked');

  const empty = (
    <EmptyState
      icon="calendar"
      title={t('doctor.day.empty')}
      message={next ? undefined : t('doctor.day.noneAhead')}
    >
      {next && (
        <Button
          label={t('doctor.day.next', { time: when.inline(next.start) })}
          onPress={() => setPicked(dayOf(next.start))}
        />
      )}
    </EmptyState>
  );

  return (
    <>
      <DayStrip
        days={stripDays(today, day, counted)}
        value={day}
        // A page that is left open on today then follows it past midnight.
        onChange={(value) => setPicked(value === today && !openVisit ? undefined : value)}
        // Days that could not be counted must not look empty.
        counts={days.data && Object.fromEntries(counts)}
        countLabel={(count) => t('doctor.day.count', { count })}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="section" heading={2}>
          {when.zoned(day === today ? t('doctor.day.today') : t('doctor.day.other', { day }))}
        </Text>
        {day === today && canRunLate && <RunningLate />}
      </View>
      <QueryState query={query}>
        {() =>
          visits.length > 0 ? (
            <DayVisits
              visits={visits}
              isToday={day === today}
              openVisitId={openVisit?.id}
              onChoose={onChoose}
            />
          ) : (
            empty
          )
        }
      </QueryState>
      {query.hasNextPage && (
        <Button
          variant="outline"
          label={t('doctor.day.more')}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}
