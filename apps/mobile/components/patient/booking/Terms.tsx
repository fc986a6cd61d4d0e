import { dayOf, formatPhone, MINUTE_MS, type BookingTerms } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailLine, Panel, Text, useRich, useWhen } from '@/components/ui';
import { useDirectoryWords } from '@/components/directory/directory-words';
import { addressOf, joinFilled, useBookingWords } from './use-booking-words';

interface Props {
  terms: BookingTerms;
  isMove: boolean;
}

/** Who, with whom, for how much, and the deadlines as clock times. */
export function Terms({ terms, isMove }: Props): ReactElement {
  const { t } = useTranslation();
  const rich = useRich();
  const when = useWhen();
  const words = useBookingWords();
  const { slot, doctor, facility, callNumber } = terms;
  const service = useDirectoryWords().service({ ...slot, service: terms.service });
  const minutes = Math.round((Date.parse(slot.end) - Date.parse(slot.start)) / MINUTE_MS);
  const isPriced = slot.price > 0;
  const deadline = (at: string): { time: string } => ({
    time:
      dayOf(at) === dayOf(slot.start)
        ? when.date(at, 'time')
        : t('booking.confirm.timeOnDay', { at }),
  });

  return (
    <>
      <Text color="muted">
        {rich('booking.confirm.summary', { service, minutes, patient: terms.patient.name })}
      </Text>
      {!isMove && (
        <Panel tone="info">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text color="info-text">{t('booking.confirm.price')}</Text>
            <Text variant="title" color="price" heading={false}>
              {words.price(slot.price)}
            </Text>
          </View>
        </Panel>
      )}
      <Panel tone="neutral">
        <DetailLine icon="user">{doctor.name}</DetailLine>
        {slot.serviceType === 'consultation' ? (
          <DetailLine icon="phone-call">
            {callNumber
              ? rich('booking.confirm.callsNumber', { phone: formatPhone(callNumber) })
              : t('booking.confirm.calls')}
          </DetailLine>
        ) : (
          <DetailLine icon="map-pin">
            {rich('booking.confirm.inPerson', {
              address: joinFilled([facility.name, addressOf(facility)], ', '),
            })}
          </DetailLine>
        )}
        {terms.canCancel && (
          <DetailLine icon="rotate-ccw">
            {rich(
              isPriced ? 'booking.confirm.refundUntil' : 'booking.confirm.cancelUntil',
              deadline(terms.cancelUntil),
            )}
          </DetailLine>
        )}
        {terms.payBy && !terms.mustPayNow && (
          <DetailLine icon="clock">
            {rich('booking.confirm.payBy', deadline(terms.payBy))}
          </DetailLine>
        )}
        {isPriced && <DetailLine icon="alert-circle">{t('booking.confirm.noShow')}</DetailLine>}
        {isMove && <DetailLine icon="check">{t('booking.confirm.moveKeeps')}</DetailLine>}
      </Panel>
      {!terms.canCancel && (
        <Panel tone="warning" icon="clock">
          {t(terms.mustPayNow ? 'booking.confirm.payNow' : 'booking.confirm.cannotCancel')}
        </Panel>
      )}
    </>
  );
}
