import { dayOf, MINUTE_MS, type BookingTerms } from '@portal/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDirectoryWords } from '@/components/directory/directory-words';
import { Panel, Text, useRich, useWhen } from '@/components/ui';
import { LocalTime } from '@/components/visits/LocalTime';
import { TermRow } from './TermRow';
import { addressOf, joinFilled } from './booking-words';

interface Props {
  terms: BookingTerms;
  isMove: boolean;
  /** The rows that can be changed. */
  children?: ReactNode;
}

/** With whom and for whom, as the line under the sheet's title. */
export function TermsSummary({ terms }: Pick<Props, 'terms'>): ReactNode {
  const rich = useRich();
  const words = useDirectoryWords();
  const { slot, doctor, service, patient } = terms;
  const minutes = Math.round((Date.parse(slot.end) - Date.parse(slot.start)) / MINUTE_MS);
  const what = joinFilled([service ? words.service({ ...slot, service }) : '', doctor.name], ', ');
  return rich('booking.confirm.summary', { what, minutes, patient: patient.name });
}

/** The price, then one list: how the visit is held, what the doctor sees, and the deadlines. */
export function Terms({ terms, isMove, children }: Props): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  return (
    <>
      <LocalTime at={terms.slot.start} />
      {!isMove && (
        <Panel tone="info">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text color="info-text">{t('booking.confirm.price')}</Text>
            <Text variant="title" color="price" heading={false}>
              {when.price(terms.slot.price)}
            </Text>
          </View>
        </Panel>
      )}
      <View>
        {terms.slot.serviceType !== 'consultation' && <PlaceRow terms={terms} />}
        {children}
        <DeadlinesRow terms={terms} />
        {isMove && <TermRow icon="check" title={t('booking.confirm.moveKeeps')} />}
      </View>
    </>
  );
}

function PlaceRow({ terms: { facility } }: Pick<Props, 'terms'>): ReactElement {
  const { t } = useTranslation();
  const title = t('booking.confirm.inPerson', { place: facility.name });
  return <TermRow icon="map-pin" title={title} detail={addressOf(facility)} />;
}

function DeadlinesRow({ terms }: Pick<Props, 'terms'>): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const { slot, canCancel, cancelUntil, payBy, mustPayNow } = terms;
  const isPriced = slot.price > 0;
  const deadline = (at: string): { time: string } => ({
    time:
      dayOf(at) === dayOf(slot.start)
        ? when.date(at, 'time')
        : t('booking.confirm.timeOnDay', { at }),
  });
  const payment = [
    payBy && !mustPayNow ? t('booking.confirm.payBy', deadline(payBy)) : '',
    isPriced ? t('booking.confirm.noShow') : '',
  ];
  const title = canCancel
    ? t(
        isPriced ? 'booking.confirm.refundUntil' : 'booking.confirm.cancelUntil',
        deadline(cancelUntil),
      )
    : t(mustPayNow ? 'booking.confirm.payNow' : 'booking.confirm.cannotCancel');
  return (
    <TermRow
      icon={canCancel ? 'rotate-ccw' : 'clock'}
      warns={!canCancel}
      title={title}
      detail={joinFilled(payment, ' ')}
    />
  );
}
