import { createInstance, type i18n, type InitOptions, type TFunction } from 'i18next';
import type { z } from 'zod';
import { dateStyles, formatAmd, formatDate } from './format';
import type { InputProblem } from './input';
import { texts } from './locales';
import { Language } from './model';
import type { Moment } from './time';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof texts.en };
  }
}

export { textLoaders, texts } from './locales';

/** The first of the given language tags that the portal speaks, or English. */
export function pickLanguage(tags: readonly (string | null | undefined)[]): Language {
  const codes = tags.map((tag) => tag?.trim().slice(0, 2).toLowerCase());
  return codes.find((code): code is Language => Language.options.some((it) => it === code)) ?? 'en';
}

/** Texts format their own values: `{{price, amd}}`, or any date style, as in `{{start, time}}`. */
export function createTranslator(language: Language): i18n {
  const options: InitOptions = {
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: Object.fromEntries(
      Object.entries(texts).map(([code, translation]) => [code, { translation }]),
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
  const problem = Object.hasOwn(texts.en.input, issue.message) ? issue.message : 'invalid';
  return t(`input.${problem as InputProblem}`);
}
