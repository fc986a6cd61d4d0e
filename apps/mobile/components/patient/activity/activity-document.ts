import { dayOf, formatDate, type AccessLogEntry, type Language } from '@portal/contract';
import type { TFunction } from 'i18next';
import { detailsTable, html, printable } from '@/components/documents/html-document';
import type { Printable } from '@/lib/shared-files';
import { detailsOf, titleOf } from './activity-words';

interface Activity {
  patientName: string;
  entries: AccessLogEntry[];
  madeAt: Date;
}

/** The log is written for somebody else to read, so it names whoever acted and never says "you". */
export function activityDocument(
  { patientName, entries, madeAt }: Activity,
  t: TFunction,
  language: Language,
): Printable {
  const moment = (at: string | Date): string => formatDate(at, 'dateTime', language);
  const lines = entries.map((entry) => {
    const words = [titleOf(t, { ...entry, byCaller: false }, false), ...detailsOf(t, entry)];
    return [moment(entry.at), words.join(' · ')] as const;
  });
  return printable({
    fileName: `access-log-${dayOf(madeAt)}`,
    title: t('consent.activity.documentTitle'),
    language,
    body: html`<p>
        ${t('consent.activity.documentIntro', { name: patientName, at: moment(madeAt) })}
      </p>
      ${lines.length > 0 ? detailsTable(lines) : html`<p>${t('consent.activity.emptyTitle')}</p>`}`,
  });
}
