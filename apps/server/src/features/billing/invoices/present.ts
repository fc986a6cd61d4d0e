import { fullName, payDeadline, type Invoice, type InvoiceEvent } from '@portal/contract';
import type { InvoiceRow, OrderRow, PersonRow, VisitRow } from '../../../db/tables';
import type { CardOwner } from '../cards/saved-cards';
import { invoiceStatusAt, isDue, standingOf } from './invoice-state';
import { attemptOf, isCharging, isMadeBy, isOpen, pageToOpen } from '../orders/order';

/** The rows needed to show an invoice. Its orders are oldest first. */
export interface InvoiceView {
  invoice: InvoiceRow;
  visit: Pick<VisitRow, 'serviceType' | 'serviceCode' | 'serviceName' | 'start' | 'end'>;
  patient: Pick<PersonRow, 'firstName' | 'lastName'>;
  doctorName: string;
  facilityName: string;
  orders: OrderRow[];
}

function eventAt(at: Date | null, event: Omit<InvoiceEvent, 'at'>): InvoiceEvent[] {
  return at ? [{ at: at.toISOString(), ...event }] : [];
}

/** Only the payer sees which card was used, and why it was declined. */
function attemptEvents(order: OrderRow, viewer: CardOwner): InvoiceEvent[] {
  const own = isMadeBy(order, viewer);
  const { failure } = order;
  const reason = failure && (own || failure === 'wrong_amount' ? failure : 'declined');
  return [
    ...eventAt(order.endedAt, reason ? { kind: 'failed', reason } : { kind: 'interrupted' }),
    ...eventAt(order.chargedAt, {
      kind: order.chargeKind === 'payment' ? 'paid' : 'extra_charge',
      amountAmd: order.chargedAmd ?? undefined,
      card: (own && order.card) || undefined,
      reference: order.reference ?? undefined,
    }),
  ];
}

function refundEvents(order: OrderRow): InvoiceEvent[] {
  const amountAmd = order.chargedAmd ?? undefined;
  return [
    ...eventAt(order.refundOwedAt, { kind: 'refund_pending', amountAmd }),
    ...eventAt(order.refundedAt, { kind: 'refunded', amountAmd }),
  ];
}

/**
 * The timeline is derived from the invoice and its orders and never stored, so it cannot disagree
 * with them.
 */
function timelineOf({ invoice, orders }: InvoiceView, viewer: CardOwner): InvoiceEvent[] {
  return [
    ...eventAt(invoice.createdAt, { kind: 'issued' }),
    ...eventAt(invoice.voidedAt, { kind: 'voided' }),
    ...orders.flatMap((order) => attemptEvents(order, viewer)),
    ...orders.flatMap(refundEvents),
  ]
    .sort((one, other) => Date.parse(one.at) - Date.parse(other.at))
    .reverse();
}

export function presentInvoice(view: InvoiceView, viewer: CardOwner, now: Date): Invoice {
  const { invoice, visit, patient, orders } = view;
  const timeline = timelineOf(view, viewer);
  const failure = timeline.find(({ kind }) => kind === 'failed');
  const own = attemptOf(orders, viewer);
  const payBy = payDeadline(visit.start);
  return {
    id: invoice.id,
    visitId: invoice.visitId,
    personId: invoice.personId,
    patientName: fullName(patient),
    amountAmd: invoice.amountAmd,
    status: invoiceStatusAt(invoice, now),
    createdAt: invoice.createdAt.toISOString(),
    paidAt: invoice.paidAt?.toISOString() ?? null,
    voidedAt: invoice.voidedAt?.toISOString() ?? null,
    refund: invoice.refund,
    lastFailure: failure?.reason ? { reason: failure.reason, at: failure.at } : null,
    canPay: standingOf(view, now) === 'payable',
    payBy: payBy.toISOString(),
    blocked: isDue(invoice) && now >= payBy,
    attempt: own ? { id: own.id, cardId: own.cardId, canReplace: !isCharging(own) } : null,
    bankPageUrl: own ? pageToOpen(own, now) : null,
    someoneElsePaying: orders.some((order) => order !== own && isOpen(order)),
    someoneElseCharging: orders.some((order) => order !== own && isCharging(order)),
    visit: {
      serviceType: visit.serviceType,
      serviceCode: visit.serviceCode,
      serviceName: visit.serviceName,
      start: visit.start.toISOString(),
      doctorName: view.doctorName,
      facilityName: view.facilityName,
    },
    timeline,
  };
}
