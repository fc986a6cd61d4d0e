import {
  addToDay,
  dayOf,
  formatAmd,
  formatDate,
  MINUTE_MS,
  wallClock,
  YEREVAN_OFFSET_MS,
  type DateStyle,
  type Moment,
} from '@portal/contract';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/lib/clock';
import { useLanguage } from '@/lib/i18n';

/** Words times, days and amounts in the user's language, by the server's clock and in Yerevan time. */
export interface When {
  today: string;
  greeting: string;
  /** Null where the phone keeps Yerevan time itself. */
  zoneNote: string | null;
  zoned(text: string): string;
  /** "Today 11:30", "Thu 15:00" */
  short(instant: Moment): string;
  /** "Tomorrow, 15:00", "Thursday 7 January, 15:00" */
  long(instant: Moment): string;
  /** "today, 11:30", for the middle of a sentence */
  inline(instant: Moment): string;
  /** "Today", "3 December" */
  day(dayOrInstant: Moment): string;
  date(value: Moment, style: DateStyle): string;
  /** A date that stands by itself, and so starts with a capital in every language. */
  title(value: Moment, style: DateStyle): string;
  amd(amount: number): string;
  /** An amount, or "Free" */
  price(amount: number): string;
}

function capitalized(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function partOfDay(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export function useWhen(): When {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const today = dayOf(now);
  const zoneNote =
    -now.getTimezoneOffset() * MINUTE_MS === YEREVAN_OFFSET_MS ? null : t('common.yerevanTime');
  const date: When['date'] = (value, style) => formatDate(value, style, language);

  function nearDay(moment: Moment): string | undefined {
    return {
      [addToDay(today, -1, 'day')]: t('common.yesterday'),
      [today]: t('common.today'),
      [addToDay(today, 1, 'day')]: t('common.tomorrow'),
    }[dayOf(moment)];
  }

  function dayName(moment: Moment, style: DateStyle): string {
    const isThisYear = dayOf(moment).slice(0, 4) === today.slice(0, 4);
    return nearDay(moment) ?? date(moment, isThisYear ? style : 'date');
  }

  function short(instant: Moment): string {
    const isThisWeek = dayOf(instant) > today && dayOf(instant) < addToDay(today, 7, 'day');
    return capitalized(
      `${dayName(instant, isThisWeek ? 'shortWeekday' : 'shortDayMonth')} ${date(instant, 'time')}`,
    );
  }

  return {
    today,
    greeting: t(`common.greeting.${partOfDay(wallClock(now).hour())}`),
    zoneNote,
    zoned: (text) => (zoneNote ? `${text} (${zoneNote})` : text),
    short,
    long: (instant) => capitalized(`${dayName(instant, 'weekdayDate')}, ${date(instant, 'time')}`),
    inline: (instant) => `${dayName(instant, 'dayMonth')}, ${date(instant, 'time')}`,
    day: (moment) => capitalized(dayName(moment, 'dayMonth')),
    date,
    title: (value, style) => capitalized(date(value, style)),
    amd: (amount) => formatAmd(amount, language),
    price: (amount) => (amount === 0 ? t('common.free') : formatAmd(amount, language)),
  };
}
