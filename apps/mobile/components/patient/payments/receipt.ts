import { formatAmd, formatDate, type Invoice, type Language } from '@portal/contract';
import type { TFunction } from 'i18next';
import { detailsTable, html, printable } from '@/components/documents/html-document';
import type { Printable } from '@/lib/shared-files';
import { billedService, eventDetails, eventTitle, standingOf } from './words';

export function receiptOf(invoice: Invoice, t: TFunction, language: Language): Printable {
  const moment = (at: string): string => formatDate(at, 'dateTime', language);
  const details = detailsTable([
    [t('payments.receipt.number'), invoice.id],
    [t('payments.receipt.status'), t(`payments.status.${standingOf(invoice)}`)],
    [t('payments.receipt.patient'), invoice.patientName],
    [t('payments.receipt.service'), billedService(t, invoice)],
    [t('payments.receipt.doctor'), invoice.visit.doctorName],
    [t('payments.receipt.clinic'), invoice.visit.facilityName],
    [t('payments.receipt.visit'), moment(invoice.visit.start)],
  ]);
  const movements = detailsTable(
    invoice.timeline
      .filter(({ kind }) => kind === 'paid' || kind === 'extra_charge' || kind === 'refunded')
      .reverse()
      .map((event) => [
        moment(event.at),
        [eventTitle(t, event), ...eventDetails(t, event)].join(' · '),
      ]),
  );
  return printable({
    fileName: `receipt-${invoice.id.slice(0, 8)}`,
    title: t('payments.receipt.title'),
    language,
    body: html`${details}
      <h2>${formatAmd(invoice.amountAmd, language)}</h2>
      ${movements}
      <p>${t('payments.receipt.note')}</p>`,
  });
}
