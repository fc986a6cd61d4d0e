import { MAX_PAGE_SIZE, wallClock, type Slot } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Grid,
  GroupLabel,
  Option,
  Panel,
  QueryState,
  Text,
  useWhen,
} from '@/components/ui';
import { useSlotsInfiniteQuery } from '@/store/directory';
import { itemsOf } from '@/store/endpoints';
import type { SlotFilter } from './chosen-slot';

const PARTS_OF_DAY = ['night', 'morning', 'afternoon', 'evening'] as const;
const HOURS_IN_PART = 24 / PARTS_OF_DAY.length;

function partOf(slot: Slot): (typeof PARTS_OF_DAY)[number] | undefined {
  return PARTS_OF_DAY[Math.floor(wallClock(slot.start).hour() / HOURS_IN_PART)];
}

interface Props {
  offer: SlotFilter;
  day: string;
  onChoose(slot: Slot): void;
}

export function DaySlots({ offer, day, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const query = useSlotsInfiniteQuery({
    query: { ...offer, from: day, to: day, limit: MAX_PAGE_SIZE },
  });
  const slots = itemsOf(query.currentData);
  const [price, ...otherPrices] = new Set(slots.map((slot) => slot.price));
  const hasOnePrice = price !== undefined && otherPrices.length === 0;

  return (
    <>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="subtitle" heading={2}>
          {when.title(day, 'weekdayDate')}
        </Text>
        {hasOnePrice && (
          <Text weight="bold" color="price">
            {when.price(price)}
          </Text>
        )}
      </View>
      <QueryState query={query}>
        {() =>
          slots.length === 0 ? (
            <Panel tone="neutral" icon="calendar">
              {t('booking.times.noneOnDay')}
            </Panel>
          ) : (
            PARTS_OF_DAY.filter((part) => slots.some((slot) => partOf(slot) === part)).map(
              (part) => (
                <View key={part} className="gap-2">
                  <GroupLabel>{t(`booking.times.${part}`)}</GroupLabel>
                  <Grid columns={hasOnePrice ? 4 : 3}>
                    {slots
                      .filter((slot) => partOf(slot) === part)
                      .map((slot) => (
                        <Option
                          key={slot.id}
                          label={when.date(slot.start, 'time')}
                          detail={hasOnePrice ? undefined : when.price(slot.price)}
                          onPress={() => onChoose(slot)}
                        />
                      ))}
                  </Grid>
                </View>
              ),
            )
          )
        }
      </QueryState>
      {query.hasNextPage && (
        <Button
          variant="outline"
          label={t('booking.find.moreTimes')}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}
