import { screens, unpaidDeadline, type VisitDetail } from '@portal/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addressOf } from '@/components/patient/booking/booking-words';
import { VisitAccessPanel } from '@/components/patient/consents/VisitAccessPanel';
import {
  Avatar,
  Button,
  Card,
  DetailLine,
  Item,
  Notice,
  Panel,
  Text,
  useAnnounce,
  useRich,
  useWhen,
} from '@/components/ui';
import { isUnrecorded } from '@/components/visits/timing';
import { shownStatus } from '@/components/visits/VisitStatusChip';
import { useNow } from '@/lib/clock';
import { useOnline } from '@/lib/connection';
import { useDirectoryWords } from '@/components/directory/directory-words';
import { JoinButton } from '../consultation/JoinButton';
import { StopWaiting } from '../consultation/StopWaiting';
import { VisitSentence } from '../consultation/VisitSentence';
import { WhoTakesCall } from '../consultation/WhoTakesCall';
import { NextTimes } from './NextTimes';
import { providerLink } from './provider-link';
import { VisitChips } from './VisitRow';

/** Where the visit stands, who it is with, and the one thing to do next. */
export function VisitSummary({ visit }: { visit: VisitDetail }): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const words = useDirectoryWords();
  const { doctor, facility } = visit;
  const isLeftOpen = isUnrecorded(visit, useNow());
  useAnnounce(t(`visits.status.${shownStatus(visit)}`));

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="subtitle" heading={2} className="shrink">
          {when.zoned(when.long(visit.start))}
        </Text>
        <VisitChips visit={visit} />
      </View>
      <View className="gap-1">
        <Text variant="caption">
          {t('visits.page.forPatient', { service: words.service(visit), name: visit.patient.name })}
        </Text>
        <VisitSentence visit={visit} />
      </View>
      {visit.canJoin && <JoinButton visit={visit} />}
      <StopWaiting visit={visit} />
      {visit.confirmationLate && (
        <Notice tone="warning" icon="clock" title={t('visits.page.unconfirmedTitle')}>
          {t('visits.page.unconfirmed')}
        </Notice>
      )}
      {!isLeftOpen && <PaymentDue visit={visit} />}
      <Panel tone="info">
        <Item
          leading={<Avatar name={doctor.name} tone="info" />}
          title={doctor.name}
          subtitle={words.practice(doctor, facility)}
        />
        {visit.serviceType !== 'consultation' && (
          <DetailLine icon="map-pin">{addressOf(facility)}</DetailLine>
        )}
      </Panel>
      <WhoTakesCall visit={visit} />
      {visit.access && visit.status !== 'cancelled' && !isLeftOpen && (
        <VisitAccessPanel visit={visit} access={visit.access} />
      )}
      {visit.cancelReason === 'slot_withdrawn' && <NextTimes visit={visit} />}
      {!isLeftOpen && <NextAction visit={visit} />}
    </Card>
  );
}

function PaymentDue({ visit }: { visit: VisitDetail }): ReactElement | null {
  const { t } = useTranslation();
  const rich = useRich();
  const when = useWhen();
  const online = useOnline();
  const { invoiceId, payBy } = visit;
  if (!invoiceId || !payBy) return null;
  return (
    <>
      {visit.blocked ? (
        <Notice tone="warning" icon="lock" title={t('visits.page.blockedTitle')}>
          {t('visits.page.blocked', { end: unpaidDeadline(visit) })}
        </Notice>
      ) : (
        <Panel tone="warning" icon="clock">
          {rich('visits.page.payBy', { time: when.inline(payBy) })}
        </Panel>
      )}
      <Button
        label={t('visits.page.pay', { price: visit.priceAmd })}
        disabled={!online}
        onPress={() => router.push(screens.invoice(invoiceId))}
      />
    </>
  );
}

function NextAction({ visit }: { visit: VisitDetail }): ReactElement {
  const { t } = useTranslation();
  const offline = !useOnline();
  const { payBy, complaintId } = visit;
  const bookAgain = (): void =>
    router.push(visit.serviceType === 'primary' ? '/physician' : providerLink(visit));
  return (
    <>
      {visit.canDescribeComplaint && (
        <Button
          variant={payBy || complaintId || visit.canJoin ? 'outline' : 'primary'}
          label={t(complaintId ? 'visits.page.editComplaint' : 'visits.page.describe')}
          disabled={offline}
          onPress={() => router.push(`${screens.visit(visit.id)}/complaint`)}
        />
      )}
      {visit.status !== 'booked' && visit.cancelReason !== 'doctor_inactive' && (
        <Button label={t('visits.page.bookAgain')} disabled={offline} onPress={bookAgain} />
      )}
    </>
  );
}
