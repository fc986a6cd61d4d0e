import 'dayjs/locale/hy-am.js';
import 'dayjs/locale/ru.js';
import type { Language } from './model';
import { startOfDay, wallClock, type Moment } from './time';

// Intl is not used: Hermes and some browsers silently fall back to English for Armenian.
const dayjsLocale: Record<Language, string> = { en: 'en', hy: 'hy-am', ru: 'ru' };

const patterns = {
  time: 'HH:mm',
  dayMonth: 'D MMMM',
  shortDayMonth: 'D MMM',
  dayMonthTime: 'D MMMM, HH:mm',
  date: 'D MMMM YYYY',
  dateTime: 'D MMMM YYYY, HH:mm',
  shortDate: 'D MMM YYYY',
  numericDate: 'DD.MM.YYYY',
  dayNumber: 'D',
  weekday: 'dddd',
  shortWeekday: 'ddd',
  weekdayDate: 'dddd D MMMM',
  weekdayDateTime: 'dddd D MMMM, HH:mm',
} as const;

export type DateStyle = keyof typeof patterns;
export const dateStyles = Object.keys(patterns) as DateStyle[];

/** Words an instant, or a `YYYY-MM-DD` day, as it reads in Yerevan. */
export function formatDate(value: Moment, style: DateStyle, language: Language): string {
  const moment = typeof value === 'string' && value.length === 10 ? startOfDay(value) : value;
  // Russians shorten a weekday to two letters.
  const pattern = style === 'shortWeekday' && language === 'ru' ? 'dd' : patterns[style];
  return wallClock(moment).locale(dayjsLocale[language]).format(pattern);
}

const NO_BREAK_SPACE = '\u00a0';

export function formatAmd(amount: number, language: Language): string {
  const separator = language === 'en' ? ',' : NO_BREAK_SPACE;
  const digits = String(amount).replace(/\B(?=(\d{3})+$)/g, separator);
  return `${digits}${NO_BREAK_SPACE}${language === 'hy' ? '֏' : 'AMD'}`;
}
