import { screens, type Invoice } from '@portal/contract';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorNotice,
  Loading,
  Panel,
  QueryState,
  Screen,
  shownData,
  useRich,
} from '@/components/ui';
import { useActFor, useProfile } from '@/context/profile';
import { useOnline } from '@/lib/connection';
import { BankPage } from './BankPage';
import { InvoiceSummary } from './InvoiceSummary';
import { TimelineCard } from './InvoiceTimeline';
import { lastSetback, PaymentNews } from './PaymentNews';
import { PayWithChoice } from './PayWithChoice';
import { useInvoice } from './use-invoice';
import { usePayment, type Payment } from './use-payment';

interface Props {
  invoiceId: string;
  /** Straight after booking, the complaint chat comes next, paid or not. */
  thenComplaint: boolean;
}

export function PaymentPage({ invoiceId, thenComplaint }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useInvoice(invoiceId);
  const invoice = shownData(query);
  useActFor(invoice?.personId);
  if (invoice) return <LoadedPage invoice={invoice} thenComplaint={thenComplaint} />;
  return (
    <Screen title={t('payments.title')} back="/invoices">
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

interface LoadedProps extends Pick<Props, 'thenComplaint'> {
  invoice: Invoice;
}

function LoadedPage({ invoice, thenComplaint }: LoadedProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { canSeeRecords } = useProfile();
  const payment = usePayment(invoice);
  const visitPage = screens.visit(invoice.visitId);
  const chatIsNext = thenComplaint && canSeeRecords && !invoice.voidedAt && !invoice.refund;

  const openNext = (): void =>
    chatIsNext
      ? router.replace(`/visits/${invoice.visitId}/complaint`)
      : router.dismissTo(visitPage);
  const payLater = (): void => (!thenComplaint && router.canGoBack() ? router.back() : openNext());

  const footer = invoice.canPay ? (
    <>
      <PayButton invoice={invoice} payment={payment} />
      <Button
        variant="plain"
        label={t(payment.waiting ? 'payments.leave' : 'payments.payLater')}
        onPress={payLater}
      />
    </>
  ) : (
    <Button label={t(chatIsNext ? 'common.continue' : 'payments.openVisit')} onPress={openNext} />
  );

  return (
    <Screen title={t('payments.title')} back="/invoices" footer={footer}>
      <InvoiceSummary invoice={invoice} />
      {!payment.sending &&
        (payment.error ? <ErrorNotice error={payment.error} /> : <PaymentNews invoice={invoice} />)}
      {invoice.canPay && <WaysToPay invoice={invoice} payment={payment} />}
      {invoice.timeline.length > 1 && <TimelineCard invoice={invoice} />}
      {payment.pageUrl && <BankPage url={payment.pageUrl} onClose={payment.closePage} />}
    </Screen>
  );
}

interface PartProps {
  invoice: Invoice;
  payment: Payment;
}

function WaysToPay({ invoice, payment }: PartProps): ReactElement {
  const { t } = useTranslation();
  const rich = useRich();
  const online = useOnline();
  const { cards, cardsError } = payment;
  return (
    <>
      {!online && (
        <Panel tone="neutral" icon="wifi-off">
          {t('payments.needsConnection')}
        </Panel>
      )}
      {!cards &&
        (cardsError ? (
          <ErrorNotice error={cardsError} onRetry={payment.reloadCards} />
        ) : (
          <Loading />
        ))}
      {cards && !payment.waiting && (
        <PayWithChoice cards={cards} cardId={payment.cardId} onChange={payment.choose} />
      )}
      <Panel
        tone={invoice.blocked ? 'danger' : 'warning'}
        icon={invoice.blocked ? 'lock' : 'clock'}
      >
        {invoice.blocked
          ? rich('payments.blocked')
          : rich('payments.payBy', { payBy: invoice.payBy })}
      </Panel>
    </>
  );
}

function PayButton({ invoice, payment }: PartProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();

  function label(): string {
    if (payment.waiting) return t('payments.waiting.title');
    if (payment.resumes) return t('payments.resume');
    if (lastSetback(invoice)) return t('payments.retry');
    return t('payments.pay', { amount: invoice.amountAmd });
  }

  const cardsLoading = !payment.cards && !payment.cardsError;
  return (
    <Button
      label={label()}
      onPress={payment.pay}
      busy={payment.sending}
      disabled={!online || payment.waiting || cardsLoading}
    />
  );
}
