import { afterEach, describe, expect, test, vi } from 'vitest';
import { formatAmd, formatDate } from './format';
import { addToDay, ageOn, dayOf, endOfDay, startOfDay } from './time';

afterEach(() => void vi.unstubAllEnvs());

describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'])('on a device in %s', (zone) => {
  test('a day turns at Yerevan’s midnight', () => {
    vi.stubEnv('TZ', zone);
    expect(dayOf('2027-01-06T19:59:59.999Z')).toBe('2027-01-06');
    expect(dayOf('2027-01-06T20:00:00.000Z')).toBe('2027-01-07');
    expect(startOfDay('2027-01-07').toISOString()).toBe('2027-01-06T20:00:00.000Z');
    expect(endOfDay('2027-01-07').toISOString()).toBe('2027-01-07T20:00:00.000Z');
  });

  test('times and birth dates read as in Yerevan', () => {
    vi.stubEnv('TZ', zone);
    expect(formatDate('2027-01-06T20:30:00Z', 'dayMonthTime', 'en')).toBe('7 January, 00:30');
    expect(formatDate('1948-02-29', 'numericDate', 'en')).toBe('29.02.1948');
    // Los Angeles has no 02:30 on this day.
    expect(formatDate('2027-03-13T22:30:00Z', 'time', 'en')).toBe('02:30');
  });
});

test.each([
  ['2027-01-31', 1, 'month', '2027-02-28'],
  ['2028-02-29', 1, 'year', '2029-02-28'],
  ['2026-12-31', 1, 'day', '2027-01-01'],
  ['2027-03-01', -1, 'day', '2027-02-28'],
] as const)('%s and %i %s is %s', (day, amount, unit, result) => {
  expect(addToDay(day, amount, unit)).toBe(result);
});

test.each([
  ['2009-01-07', '2027-01-06', 17],
  ['2009-01-07', '2027-01-07', 18],
  ['2008-02-29', '2026-02-28', 17],
  ['2008-02-29', '2026-03-01', 18],
])('someone born on %s is on %s aged %i', (birthDate, day, age) => {
  expect(ageOn(birthDate, day)).toBe(age);
});

test.each([
  ['en', 'Thursday 7 January', '1,250,000 AMD'],
  ['hy', 'հինգշաբթի 7 հունվարի', '1 250 000 ֏'],
  ['ru', 'четверг 7 января', '1 250 000 AMD'],
] as const)('%s words a date, and an amount that cannot wrap', (language, date, amount) => {
  expect(formatDate('2027-01-07', 'weekdayDate', language)).toBe(date);
  expect(formatAmd(1_250_000, language)).toBe(amount.replaceAll(' ', '\u00a0'));
});
