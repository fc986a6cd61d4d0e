import { dayOf, MAX_PAGE_SIZE, type Slot } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Grid, GroupLabel, Option, useWhen } from '@/components/ui';
import { useSlotsInfiniteQuery } from '@/store/directory';
import { itemsOf } from '@/store/endpoints';
import type { ChosenSlot } from './chosen-slot';

const COUNT = 3;

interface Props {
  refused: ChosenSlot;
  onChoose(slot: Slot): void;
}

/** The free times nearest to one that was refused, so that the booking goes on in the same sheet. */
export function OtherTimes({ refused: { offer, slot }, onChoose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const when = useWhen();
  const { currentData } = useSlotsInfiniteQuery({
    query: { ...offer, from: dayOf(slot.start), limit: MAX_PAGE_SIZE },
  });
  const distance = ({ start }: Slot): number =>
    Math.abs(Date.parse(start) - Date.parse(slot.start));
  const nearest = itemsOf(currentData)
    .filter(({ id }) => id !== slot.id)
    .sort((one, other) => distance(one) - distance(other))
    .slice(0, COUNT)
    .sort((one, other) => one.start.localeCompare(other.start));
  if (nearest.length === 0) return null;

  return (
    <>
      <GroupLabel>{t('booking.confirm.nextFree')}</GroupLabel>
      <Grid columns={COUNT}>
        {nearest.map((other) => (
          <Option key={other.id} label={when.short(other.start)} onPress={() => onChoose(other)} />
        ))}
      </Grid>
    </>
  );
}
