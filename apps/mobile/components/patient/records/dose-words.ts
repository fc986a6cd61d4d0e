import type { Certificate, Language } from '@portal/contract';
import type { TFunction } from 'i18next';
import { recordedDate } from '@/components/record/recorded-date';

/** A dose as the card and the PDF both word it. */
export function doseWords(
  { number, date, lot, subpotent }: Certificate['doses'][number],
  t: TFunction,
  language: Language,
): { title: string; date: string; notes: string[] } {
  return {
    title: number ? t('covid.dose', { number }) : t('covid.unnumberedDose'),
    date: recordedDate(date, language) ?? t('covid.undated'),
    notes: [
      ...(lot ? [t('covid.lot', { lot })] : []),
      ...(subpotent ? [t('covid.subpotent')] : []),
    ],
  };
}
