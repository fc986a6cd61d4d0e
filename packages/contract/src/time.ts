import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Yerevan keeps UTC+4 all year, and phones cannot be relied on to know named zones. */
export const YEREVAN_OFFSET_MS = 4 * HOUR_MS;

/** A Date, an ISO instant or epoch milliseconds. */
export type Moment = Date | string | number;

export function after(moment: Moment, ms: number): Date {
  return new Date(new Date(moment).getTime() + ms);
}

/** Yerevan's wall clock at a moment, for reading and formatting only. */
export function wallClock(moment: Moment): Dayjs {
  return dayjs.utc(after(moment, YEREVAN_OFFSET_MS));
}

/** The `YYYY-MM-DD` day in Yerevan at a moment. */
export function dayOf(moment: Moment): string {
  return after(moment, YEREVAN_OFFSET_MS).toISOString().slice(0, 10);
}

export function startOfDay(day: string): Date {
  return after(`${day}T00:00:00Z`, -YEREVAN_OFFSET_MS);
}

/** The first instant that is no longer part of the day. */
export function endOfDay(day: string): Date {
  return after(startOfDay(day), DAY_MS);
}

export function addToDay(day: string, amount: number, unit: 'day' | 'month' | 'year'): string {
  return dayjs.utc(day).add(amount, unit).format('YYYY-MM-DD');
}

/** A parent's access ends at this age, and an account of one's own can begin. */
export const ADULT_AGE = 18;

/** Whole years. Someone born on 29 February turns a year older on 1 March in other years. */
export function ageOn(birthDate: string, day: string): number {
  const years = Number(day.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return day.slice(5) < birthDate.slice(5) ? years - 1 : years;
}
