import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';
import type { en } from './locales/en';

/** The message of each refusal below is a key of the `input` texts, worded by form and server alike. */
export type InputProblem = keyof typeof en.input;

const MAX_TYPED_LENGTH = 64;
const EARLIEST_YEAR = 1900;

/** Pasted text brings direction marks, wide digits, the Armenian dot and many kinds of dash. */
function plain(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[\u058a\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

type Reading = { value: string } | { problem: InputProblem };

function typedField(read: (text: string) => Reading): z.ZodType<string, string> {
  return z
    .string()
    .max(MAX_TYPED_LENGTH, 'tooLong')
    .transform((typed, context) => {
      const reading = read(plain(typed));
      if ('value' in reading) return reading.value;
      context.addIssue({ code: 'custom', message: reading.problem });
      return z.NEVER;
    });
}

function digitsField(length: number, problem: InputProblem): z.ZodType<string, string> {
  return typedField((text) => {
    const value = text.replace(/[\s.,/-]/g, '');
    return value.length === length && /^\d+$/.test(value) ? { value } : { problem };
  });
}

/** A mobile number in E.164, however it was written; null when it is not one. */
export function normalizePhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(plain(text), 'AM');
  return phone?.isValid() ? phone.number : null;
}

export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}

export const PhoneInput = typedField((text) => {
  const value = normalizePhone(text);
  return value ? { value } : { problem: 'phone' };
});

export const CodeInput = digitsField(6, 'code');
export const NationalIdInput = digitsField(10, 'nationalId');

function splitDate(text: string): string[] {
  // No year starts with 01 to 12, so the two orders of eight digits cannot be confused.
  const yearFirst = /^((?:19|20)\d\d)(0\d|1[0-2])(\d\d)$/.exec(text);
  if (yearFirst) return yearFirst.slice(1).reverse();
  const compact = /^(\d\d)(\d\d)(\d\d|\d{4})$/.exec(text);
  if (compact) return compact.slice(1);
  // Armenian and Russian dates often end in the abbreviation for "year".
  const parts = text.replace(/\s*[թг]?\.?$/i, '').split(/[\s.,:։/-]+/);
  return parts[0]?.length === 4 ? parts.reverse() : parts;
}

/** A day typed day first, or as `YYYY-MM-DD`, which it becomes. */
export const DayInput = typedField((text) => {
  const [day = '', month = '', year = '', ...rest] = splitDate(text);
  if (rest.length > 0 || ![day, month, year].every((part) => /^\d+$/.test(part))) {
    return { problem: 'date' };
  }
  if (year.length !== 4) return { problem: 'fourDigitYear' };
  const value = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const exists = Number(year) >= EARLIEST_YEAR && z.iso.date().safeParse(value).success;
  return exists ? { value } : { problem: 'noSuchDate' };
});

/** Free text, without the control characters and broken pairs that PostgreSQL cannot store. */
export function textInput(maxLength: number): z.ZodType<string, string> {
  return z
    .string()
    .max(maxLength, 'tooLong')
    .transform((text) =>
      text
        .replace(/\r\n?/g, '\n')
        .replace(/[\u0000-\u0008\u000b-\u001f\u007f\ud800-\udfff]/gu, '')
        .trim(),
    );
}

/** The form in which both a search and what it looks through are compared. */
export function foldForSearch(text: string): string {
  return plain(text).toLowerCase().replace(/եւ/g, 'եվ').replace(/ё/g, 'е').replace(/[‘’ʼ]/g, "'");
}

export const SearchInput = textInput(100).transform(foldForSearch);
