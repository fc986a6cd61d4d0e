import type { Invoice } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, DetailLine, Panel, Text, useWhen } from '@/components/ui';
import { useMe } from '@/context/session';
import { InvoiceChip } from './InvoiceChip';
import { billedService } from './words';

export function InvoiceSummary({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const forSomeoneElse = useMe().personId !== invoice.personId;
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="lead" weight="bold" color="heading" className="shrink">
          {billedService(t, invoice)}
        </Text>
        <InvoiceChip invoice={invoice} />
      </View>
      <Text variant="display" heading={false}>
        {when.amd(invoice.amountAmd)}
      </Text>
      <Panel tone="neutral">
        {forSomeoneElse && <DetailLine icon="users">{invoice.patientName}</DetailLine>}
        <DetailLine icon="user">{invoice.visit.doctorName}</DetailLine>
        <DetailLine icon="calendar">
          {when.zoned(when.title(invoice.visit.start, 'weekdayDateTime'))}
        </DetailLine>
      </Panel>
    </Card>
  );
}
