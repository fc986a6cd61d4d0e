import type { Invoice, InvoiceEvent } from '@portal/contract';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { standingOf } from './words';

const looks = {
  paid: { tone: 'good', icon: 'check-circle' },
  refunded: { tone: 'good', icon: 'rotate-ccw' },
  refundPending: { tone: 'info', icon: 'rotate-ccw' },
  voided: { tone: 'info', icon: 'slash' },
  waiting: { tone: 'info', icon: 'loader' },
  someoneElse: { tone: 'info', icon: 'users' },
  someoneElseCharging: { tone: 'info', icon: 'users' },
  unfinished: { tone: 'warning', icon: 'pause-circle' },
  interrupted: { tone: 'warning', icon: 'pause-circle' },
} satisfies Record<string, Pick<ComponentProps<typeof Notice>, 'tone' | 'icon'>>;

/** How the last attempt ended, while the invoice is still to be paid and nobody is paying. */
export function lastSetback(invoice: Invoice): InvoiceEvent | undefined {
  if (!invoice.canPay || invoice.status === 'pending') return undefined;
  return invoice.timeline.find(({ kind }) => kind === 'failed' || kind === 'interrupted');
}

function newsOf(invoice: Invoice): keyof typeof looks | null {
  const standing = standingOf(invoice);
  if (standing === 'unpaid' || standing === 'failed')
    return lastSetback(invoice) ? 'interrupted' : null;
  if (standing !== 'pending') return standing;
  if (invoice.someoneElseCharging) return 'someoneElseCharging';
  if (!invoice.attempt) return 'someoneElse';
  return invoice.bankPageUrl ? 'unfinished' : 'waiting';
}

/** One sentence on where the money stands. It is announced when it changes. */
export function PaymentNews({ invoice }: { invoice: Invoice }): ReactElement | null {
  const { t } = useTranslation();
  const reason = lastSetback(invoice)?.reason;
  if (reason) {
    return (
      <Notice title={t('payments.failed', { reason: t(`payments.reasons.${reason}`) })}>
        {t(reason === 'wrong_amount' ? 'payments.beingReturned' : 'payments.nothingCharged')}
      </Notice>
    );
  }
  const news = newsOf(invoice);
  return (
    news && (
      <Notice {...looks[news]} title={t(`payments.${news}.title`)}>
        {t(`payments.${news}.body`)}
      </Notice>
    )
  );
}
