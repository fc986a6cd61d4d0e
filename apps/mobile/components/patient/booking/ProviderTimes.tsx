import type { DoctorAtFacility, Visit } from '@portal/contract';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DayStrip, EmptyState, Pills, QueryState, Screen } from '@/components/ui';
import { refetchTags } from '@/store/api';
import { useProviderQuery } from '@/store/directory';
import { useAppDispatch } from '@/store/hooks';
import { BookingSheet } from './BookingSheet';
import { DaySlots } from './DaySlots';
import { DoctorProfile } from './DoctorProfile';
import type { ChosenSlot, SlotFilter } from './chosen-slot';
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
export function ProviderTimes({ offer: asked, known, moving }: Props): ReactElement {
  const { t } = useTranslation();
  const [facilityId, setFacilityId] = useState(asked.facilityId);
  const offer = { ...asked, facilityId };
  const { providerId, ...filter } = offer;
  const calendar = useProviderQuery({ params: { id: providerId }, query: filter });
  const [pickedDay, setPickedDay] = useState('');
  const [choice, setChoice] = useState<ChosenSlot | null>(null);
  // The last reply stands while another facility's calendar loads, so that the choice stays in view.
  const doctor = calendar.data ?? known;
  const facilities = calendar.data?.facilities ?? [];

  // Times are shown for one facility at a time, so that the address above them is true.
  if (!facilityId && facilities.length > 1) {
    setFacilityId((facilities.find(({ id }) => id === moving?.facility.id) ?? facilities[0])?.id);
  }

  return (
    <>
      {doctor && <DoctorProfile doctor={doctor} serviceType={offer.serviceType} />}
      {facilityId && facilities.some(({ id }) => id !== facilityId) && (
        <Pills
          label={t('booking.times.facility')}
          options={facilities.map(({ id, name }) => ({ value: id, label: name }))}
          value={facilityId}
          onChange={setFacilityId}
        />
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
