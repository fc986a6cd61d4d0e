import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui';
import { standingOf, type InvoiceStanding, type Standing } from './words';

const looks: Record<Standing, Pick<ComponentProps<typeof Chip>, 'tone' | 'icon'>> = {
  unpaid: { tone: 'warning', icon: 'clock' },
  pending: { tone: 'info', icon: 'loader' },
  paid: { tone: 'good', icon: 'check-circle' },
  failed: { tone: 'danger', icon: 'x-circle' },
  voided: { tone: 'neutral', icon: 'slash' },
  refundPending: { tone: 'violet', icon: 'rotate-ccw' },
  refunded: { tone: 'neutral', icon: 'rotate-ccw' },
};

export function InvoiceChip({ invoice }: { invoice: InvoiceStanding }): ReactElement {
  const { t } = useTranslation();
  const standing = standingOf(invoice);
  return <Chip {...looks[standing]} label={t(`payments.status.${standing}`)} />;
}
