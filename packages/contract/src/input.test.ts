import { describe, expect, test } from 'vitest';
import type { z } from 'zod';
import { CodeInput, DayInput, NationalIdInput, PhoneInput, SearchInput, textInput } from './input';

/** The value, or the name of the problem. */
function read(field: z.ZodType<string, string>, typed: string) {
  const { data, error } = field.safeParse(typed);
  return data ?? error?.issues[0]?.message;
}

describe('a phone number', () => {
  test.each([
    '+374 91 12-34-56',
    '091123456',
    '(091) 12 34 56',
    '091.12.34.56',
    '091\u202412\u202434\u202456',
    '91123456',
    '0037491123456',
    '00 374 91 123456',
    '37491123456',
    '+374091123456',
    '+374 (0) 91 123456',
    '(+374) 91 123456',
    '+374\u00a091\u202f123\u2011456',
    '\u202a+374 91 123456\u202c',
    '＋３７４９１１２３４５６',
    ' 091 123456\r\n',
    '091\t123456',
  ])('%j is read', (typed) => {
    expect(read(PhoneInput, typed)).toBe('+37491123456');
  });

  test.each(['', '010123456', '092123456', '09112345', '0911234567', '89161234567', '091 12345O'])(
    '%j is refused',
    (typed) => {
      expect(read(PhoneInput, typed)).toBe('phone');
    },
  );

  test('keeps another country’s code', () => {
    expect(read(PhoneInput, '+7 916 123-45-67')).toBe('+79161234567');
  });
});

test.each([
  ['004217', '004217'],
  ['004 217 ', '004217'],
  ['004–217', '004217'],
  ['\u200e００４２１７', '004217'],
  ['4217', 'code'],
  ['0042171', 'code'],
  ['OO4217', 'code'],
])('the code %j gives %s', (typed, result) => {
  expect(read(CodeInput, typed)).toBe(result);
});

test.each([
  ['55 03 85 001 1', '5503850011'],
  ['5503-85\u058a0011', '5503850011'],
  ['5503\u00ad850011', '5503850011'],
  ['5,503,850,011', '5503850011'],
  ['550385001', 'nationalId'],
  ['5.50385E+09', 'nationalId'],
  ['1'.repeat(65), 'tooLong'],
])('the national ID %j gives %s', (typed, result) => {
  expect(read(NationalIdInput, typed)).toBe(result);
});

describe('a date', () => {
  test.each([
    '05.03.1985',
    '5.3.1985',
    '05/03/1985',
    '5-3-1985',
    '5 3 1985',
    '05,03,1985',
    '05. 03. 1985.',
    '05\u202403\u20241985',
    '05։03։1985',
    '05.03.1985թ.',
    '05.03.1985 г.',
    '05031985',
    '19850305',
    '1985-03-05',
    '1985/3/5',
    '\u200e05.\u200e03.\u200e1985',
  ])('%j is 5 March 1985', (typed) => {
    expect(read(DayInput, typed)).toBe('1985-03-05');
  });

  test.each([
    ['29.02.1948', '1948-02-29'],
    ['19.12.2001', '2001-12-19'],
    ['20112012', '2012-11-20'],
    ['05.03.85', 'fourDigitYear'],
    ['050385', 'fourDigitYear'],
    ['29.02.1985', 'noSuchDate'],
    ['03/25/1985', 'noSuchDate'],
    ['05.03.0985', 'noSuchDate'],
    ['', 'date'],
    ['05.03', 'date'],
    ['5 March 1985', 'date'],
    ['1985-03-05T20:00:00Z', 'date'],
  ])('%j gives %s', (typed, result) => {
    expect(read(DayInput, typed)).toBe(result);
  });
});

test('free text loses only what cannot be stored', () => {
  const typed = ' O’Neil <b> 🤒\r\nցավ\u0000\ud83d\t100% ';
  expect(read(textInput(100), typed)).toBe('O’Neil <b> 🤒\nցավ\t100%');
  expect(read(textInput(3), 'four')).toBe('tooLong');
});

test.each([
  ['Տաթև', 'տաթեւ', 'ՏԱԹԵՎ', 'ՏԱԹԵՒ'],
  ['Семён', 'СЕМЕН'],
  ['Ter-Petrosyan  Ani', ' ter\u2013petrosyan\u00a0ani'],
  ["O'Neil", 'O’Neil'],
])('a search treats the spellings of %s alike', (...spellings) => {
  expect(new Set(spellings.map((typed) => SearchInput.parse(typed))).size).toBe(1);
});
