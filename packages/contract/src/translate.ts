import { createInstance, type i18n, type InitOptions, type TFunction } from 'i18next';
import type { z } from 'zod';
import { dateStyles, formatAmd, formatDate } from './format';
import type { InputProblem } from './input';
import { en } from './locales/en';
import { hy } from './locales/hy';
import { ru } from './locales/ru';
import { Language } from './model';
import type { Moment } from './time';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const texts = { en, hy, ru };

/** The first of the given language tags that the portal speaks, or English. */
export function pickLanguage(tags: readonly (string | null | undefined)[]): Language {
  const codes = tags.map((tag) => tag?.trim().slice(0, 2).toLowerCase());
  return codes.find((code): code is Language => Object.hasOwn(texts, code ?? '')) ?? 'en';
}

/** Texts format their own values: `{{price, amd}}`, or any date style, as in `{{start, time}}`. */
export function createTranslator(language: Language): i18n {
  const options: InitOptions = {
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: Object.fromEntries(
      Language.options.map((code) => [code, { translation: texts[code] }]),
    ),
    // Whatever puts a text into HTML escapes it there.
    interpolation: { escapeValue: false },
  };
  const translator = createInstance(options);
  void translator.init();
  const formatter = translator.services.formatter;
  formatter?.add('amd', (amount: number, code) => formatAmd(amount, pickLanguage([code])));
  for (const style of dateStyles) {
    formatter?.add(style, (value: Moment, code) => formatDate(value, style, pickLanguage([code])));
  }
  return translator;
}

/** Words a validation failure, for a field's error and for the API's reply. */
export function describeIssue(issue: Pick<z.core.$ZodIssue, 'message'>, t: TFunction): string {
  const problem = Object.hasOwn(en.input, issue.message) ? issue.message : 'invalid';
  return t(`input.${problem as InputProblem}`);
}
