import { screens, type ServiceType, type Visit } from '@portal/contract';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InvoiceChip } from '@/components/patient/payments/InvoiceChip';
import { Card, Chip, DetailLine, IconDisc, Item, Text, useWhen } from '@/components/ui';
import { VisitStatusChip } from '@/components/visits/VisitStatusChip';
import { useDirectoryWords } from '@/components/directory/directory-words';

const icons: Record<ServiceType, ComponentProps<typeof IconDisc>['icon']> = {
  primary: 'user',
  consultation: 'video',
  lab: 'droplet',
  instrumental: 'activity',
};

function UnconfirmedChip({ visit }: { visit: Visit }): ReactElement | null {
  const { t } = useTranslation();
  if (!visit.confirmationLate) return null;
  return <Chip tone="warning" icon="clock" label={t('visits.page.unconfirmedChip')} />;
}

export function VisitChips({ visit }: { visit: Visit }): ReactElement {
  return (
    <View className="shrink flex-row flex-wrap gap-2">
      <VisitStatusChip visit={visit} />
      <UnconfirmedChip visit={visit} />
      {visit.invoice && <InvoiceChip invoice={visit.invoice} />}
    </View>
  );
}

function Heading({ visit, label }: { visit: Visit; label: string }): ReactElement {
  const { t } = useTranslation();
  const due = visit.payBy !== null && !visit.blocked;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Text variant="label">{label}</Text>
      {due && <Chip tone="warning" icon="credit-card" label={t('visits.paymentDue')} />}
      {visit.blocked && <VisitStatusChip visit={visit} />}
      <UnconfirmedChip visit={visit} />
    </View>
  );
}

function Details({ visit }: { visit: Visit }): ReactElement {
  const when = useWhen();
  return (
    <>
      {visit.serviceType !== 'consultation' && (
        <DetailLine icon="map-pin" color="muted">
          {visit.facility.name}
        </DetailLine>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <VisitChips visit={visit} />
        <Text weight="bold" color="price">
          {when.price(visit.priceAmd)}
        </Text>
      </View>
    </>
  );
}

/** A card that opens a visit. With a `label` it shows only a status that calls for action. */
export function VisitRow({ visit, label }: { visit: Visit; label?: string }): ReactElement {
  const when = useWhen();
  const words = useDirectoryWords();
  const tone = visit.status === 'booked' ? 'info' : 'neutral';
  return (
    <Card onPress={() => router.push(screens.visit(visit.id))}>
      {label && <Heading visit={visit} label={label} />}
      <Item
        chevron
        leading={<IconDisc icon={icons[visit.serviceType]} tone={tone} />}
        title={when.zoned(when.long(visit.start))}
        subtitle={`${words.service(visit)} · ${visit.doctor.name}`}
      />
      {!label && <Details visit={visit} />}
    </Card>
  );
}
