import { fullName, type Certificate, type Language, type Person } from '@portal/contract';
import type { TFunction } from 'i18next';
import { create } from 'qrcode';
import { detailsTable, html, type Html, printable } from '@/components/documents/html-document';
import { recordedDate } from '@/components/record/recorded-date';
import type { Printable } from '@/lib/shared-files';
import { doseWords } from './dose-words';

/** Scanners need a blank border this many modules wide. */
const QUIET_MODULES = 4;

function qrImage(payload: string, label: string): Html {
  const { size, data } = create(payload, { errorCorrectionLevel: 'M' }).modules;
  const squares = Array.from(data, (dark, at) =>
    dark ? `M${at % size} ${Math.floor(at / size)}h1v1h-1z` : '',
  );
  const side = size + 2 * QUIET_MODULES;
  const viewBox = [-QUIET_MODULES, -QUIET_MODULES, side, side].join(' ');
  return html`<svg role="img" aria-label="${label}" width="70mm" height="70mm" viewBox="${viewBox}">
    <path d="${squares}" />
  </svg>`;
}

export function certificateDocument(
  { qrPayload, certId, doses, demo }: Certificate,
  holder: Person,
  t: TFunction,
  language: Language,
): Printable {
  const doseRows = doses.map((dose): [string, string] => {
    const { title, date, notes } = doseWords(dose, t, language);
    return [title, [date, dose.vaccine, ...notes].filter(Boolean).join(' · ')];
  });
  return printable({
    fileName: 'covid-certificate',
    title: t('covid.documentTitle'),
    language,
    body: html`${demo && html`<p><strong>${t('covid.demo')}</strong></p>`}
    ${qrPayload && qrImage(qrPayload, t('covid.qrLabel'))}
    ${detailsTable([
      [t('covid.holder'), fullName(holder)],
      [t('covid.birthDate'), recordedDate(holder.birthDate, language) ?? t('covid.undated')],
      [t('covid.certId'), certId],
      ...doseRows,
    ])}`,
  });
}
