import { formatDate, type DateStyle, type Language } from '@portal/contract';

/** A record may know only the year or the month, and no day is made up for it. */
export function recordedDate(
  value: string | null,
  language: Language,
  style: DateStyle = 'date',
): string | null {
  if (!value) return null;
  const isPartial = value.length < 'YYYY-MM-DD'.length;
  return isPartial ? value.split('-').reverse().join('.') : formatDate(value, style, language);
}
