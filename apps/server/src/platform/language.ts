import { createTranslator, pickLanguage, type Language } from '@portal/contract';
import type { FastifyRequest } from 'fastify';
import type { TFunction } from 'i18next';

/** One for each language: i18next's `getFixedT` would copy all its options for every text. */
const translators = {
  en: createTranslator('en'),
  hy: createTranslator('hy'),
  ru: createTranslator('ru'),
};

export function translatorFor(language: Language): TFunction {
  return translators[language].t;
}

export function languageOf(request: FastifyRequest): Language {
  return pickLanguage(request.headers['accept-language']?.split(',') ?? []);
}
