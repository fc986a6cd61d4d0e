import type { Invoice, InvoiceEvent } from '@portal/contract';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShareDocument } from '@/components/documents/use-share-document';
import {
  Card,
  GroupLabel,
  IconDisc,
  Item,
  Notice,
  QueryState,
  TextLink,
  useWhen,
} from '@/components/ui';
import { useLanguage } from '@/lib/i18n';
import { receiptOf } from './receipt';
import { useInvoice } from './use-invoice';
import { eventDetails, eventTitle } from './words';

const looks: Record<
  InvoiceEvent['kind'],
  Pick<ComponentProps<typeof IconDisc>, 'tone' | 'icon'>
> = {
  issued: { tone: 'neutral', icon: 'file-text' },
  failed: { tone: 'danger', icon: 'x' },
  interrupted: { tone: 'warning', icon: 'pause' },
  paid: { tone: 'good', icon: 'check' },
  voided: { tone: 'neutral', icon: 'slash' },
  extra_charge: { tone: 'warning', icon: 'credit-card' },
  refund_pending: { tone: 'violet', icon: 'clock' },
  refunded: { tone: 'good', icon: 'rotate-ccw' },
};

export function TimelineCard({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const when = useWhen();
  const receipt = useShareDocument(() => receiptOf(invoice, t, language));

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <GroupLabel>{when.amd(invoice.amountAmd)}</GroupLabel>
        {invoice.paidAt && (
          <TextLink label={t('payments.receipt.title')} onPress={receipt.share} className="-my-3" />
        )}
      </View>
      {receipt.error !== undefined && <Notice>{t('payments.receipt.failed')}</Notice>}
      {invoice.timeline.map((event, position) => (
        <Item
          key={invoice.timeline.length - position}
          leading={<IconDisc {...looks[event.kind]} size="small" />}
          title={eventTitle(t, event)}
          subtitle={[when.long(event.at), ...eventDetails(t, event)].join(' · ')}
        />
      ))}
    </Card>
  );
}

export function InvoiceTimeline({ invoiceId }: { invoiceId: string }): ReactElement {
  const query = useInvoice(invoiceId);
  return <QueryState query={query}>{(invoice) => <TimelineCard invoice={invoice} />}</QueryState>;
}
