import { screens, type Invoice } from '@portal/contract';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  EmptyState,
  IconButton,
  IconDisc,
  Item,
  Pills,
  Screen,
  Text,
  useWhen,
} from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { useInvoicesInfiniteQuery } from '@/store/invoices';
import { InvoiceChip } from './InvoiceChip';
import { billedService } from './words';

const filters = ['all', 'unpaid', 'paid'] as const;

export function InvoiceList(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const [filter, setFilter] = useState<(typeof filters)[number]>('all');
  const status = filter === 'all' ? undefined : filter;
  const query = useInvoicesInfiniteQuery({ query: { scope: 'everyone', status } });
  const options = filters.map((value) => ({ value, label: t(`payments.list.filters.${value}`) }));

  return (
    <Screen
      title={t('payments.list.title')}
      back={screens.profile}
      scroll={false}
      actions={
        <IconButton
          icon="credit-card"
          label={t('payments.cards.title')}
          onPress={() => router.push('/cards')}
        />
      }
    >
      <PagedList
        query={query}
        header={
          <Pills
            label={t('payments.list.filter')}
            options={options}
            value={filter}
            onChange={setFilter}
          />
        }
        renderItem={(invoice) => <InvoiceRow invoice={invoice} />}
        empty={
          <EmptyState
            icon="file-text"
            title={t(`payments.list.empty.${filter}`)}
            message={t('payments.list.emptyHint')}
          />
        }
      />
    </Screen>
  );
}

function InvoiceRow({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const when = useWhen();
  return (
    <Card onPress={() => router.push(screens.invoice(invoice.id))}>
      <Item
        leading={<IconDisc icon="file-text" tone={invoice.canPay ? 'warning' : 'neutral'} />}
        title={billedService(t, invoice)}
        subtitle={`${invoice.patientName} · ${when.long(invoice.visit.start)}`}
        chevron
      />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="section" heading={false}>
          {when.amd(invoice.amountAmd)}
        </Text>
        <InvoiceChip invoice={invoice} />
      </View>
    </Card>
  );
}
