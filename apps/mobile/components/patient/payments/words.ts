import type { CardLabel, Invoice, InvoiceEvent } from '@portal/contract';
import type { TFunction } from 'i18next';
import { serviceName } from '@/components/directory/directory-words';

export type InvoiceStanding = Pick<Invoice, 'status' | 'refund' | 'voidedAt'>;
export type Standing = Invoice['status'] | 'voided' | 'refundPending' | 'refunded';

/** The one word for an invoice: a refund or a cancellation says more than its status. */
export function standingOf({ status, refund, voidedAt }: InvoiceStanding): Standing {
  if (refund) return refund === 'done' ? 'refunded' : 'refundPending';
  return voidedAt ? 'voided' : status;
}

export function cardName(t: TFunction, { brand, mask }: CardLabel): string {
  return `${brand || t('payments.cards.unnamed')} ${mask}`;
}

export function billedService(t: TFunction, { visit }: Invoice): string {
  const { serviceType, serviceCode: code, serviceName: name } = visit;
  return serviceName(t, { serviceType, service: code && name ? { code, name } : null });
}

export function eventTitle(
  t: TFunction,
  { kind, card, reason = 'declined' }: InvoiceEvent,
): string {
  if (kind === 'paid' && card) return t('payments.timeline.paidWith', { card: cardName(t, card) });
  return t(`payments.timeline.${kind}`, { reason: t(`payments.reasons.${reason}`) });
}

/** What follows an event's time: its amount and the bank's reference. */
export function eventDetails(t: TFunction, { amountAmd, reference }: InvoiceEvent): string[] {
  return [
    ...(amountAmd ? [t('payments.timeline.amount', { amount: amountAmd })] : []),
    ...(reference ? [t('payments.timeline.reference', { reference })] : []),
  ];
}
