import type { DoctorAtFacility, Visit } from '@portal/contract';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  DayStrip,
  DetailLine,
  EmptyState,
  QueryState,
  Screen,
} from '@/components/ui';
import { useDirectoryWords } from '@/components/directory/directory-words';
import { refetchTags } from '@/store/api';
import { useProviderQuery } from '@/store/directory';
import { useAppDispatch } from '@/store/hooks';
import { BookingSheet } from './BookingSheet';
import { DaySlots } from './DaySlots';
import { DoctorItem } from './DoctorItem';
import type { ChosenSlot, SlotFilter } from './chosen-slot';
import { addressOf } from './use-booking-words';
import { ZoneNote } from './ZoneNote';

export function TimesScreen(props: { title: string; children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  return <Screen {...props} onRefresh={async () => dispatch(refetchTags(['slots']))} />;
}

interface Props {
  offer: SlotFilter;
  /** The doctor, where the screen knows them before the calendar has loaded. */
  known?: DoctorAtFacility;
  moving?: Visit;
}

/** A provider, the days with free slots and one day's times, any of which opens the Confirm sheet. */
export function ProviderTimes({ offer, known, moving }: Props): ReactElement {
  const words = useDirectoryWords();
  const { providerId, ...filter } = offer;
  const calendar = useProviderQuery({ params: { id: providerId }, query: filter });
  const [pickedDay, setPickedDay] = useState('');
  const [choice, setChoice] = useState<ChosenSlot | null>(null);
  const doctor = calendar.currentData ?? known;
  const service = calendar.currentData?.service;

  return (
    <>
      {doctor && (
        <Card>
          <DoctorItem doctor={doctor} />
          {service && (
            <DetailLine icon="activity">{words.service({ ...offer, service })}</DetailLine>
          )}
          {offer.serviceType !== 'consultation' && addressOf(doctor.facility) !== '' && (
            <DetailLine icon="map-pin">{addressOf(doctor.facility)}</DetailLine>
          )}
        </Card>
      )}
      <QueryState query={calendar}>
        {({ days }) => {
          // A day that fills up gives way to the next one.
          const day = days.find((free) => free >= pickedDay) ?? days.at(-1);
          if (!day)
            return <NoTimes offer={offer} isMove={Boolean(moving)} onRetry={calendar.refetch} />;
          return (
            <>
              <DayStrip days={days} value={day} onChange={setPickedDay} />
              <ZoneNote />
              <DaySlots offer={offer} day={day} onChoose={(slot) => setChoice({ offer, slot })} />
            </>
          );
        }}
      </QueryState>
      {choice && <BookingSheet choice={choice} moving={moving} onChange={setChoice} />}
    </>
  );
}

interface NoTimesProps {
  offer: SlotFilter;
  isMove: boolean;
  onRetry(): unknown;
}

function NoTimes({ offer, isMove, onRetry }: NoTimesProps): ReactElement {
  const { t } = useTranslation();
  const isPrimary = offer.serviceType === 'primary';
  const serviceType = isPrimary ? 'consultation' : offer.serviceType;
  return (
    <EmptyState
      icon="calendar"
      title={t('booking.times.none')}
      message={t(isMove ? 'booking.times.noneToMove' : 'booking.times.noneHint')}
    >
      <Button variant="outline" label={t('booking.times.checkAgain')} onPress={() => onRetry()} />
      {!isMove && (
        <Button
          variant="plain"
          label={t(isPrimary ? 'booking.times.consultOnline' : 'booking.times.otherProviders')}
          onPress={() => router.dismissTo({ pathname: '/providers', params: { serviceType } })}
        />
      )}
    </EmptyState>
  );
}
