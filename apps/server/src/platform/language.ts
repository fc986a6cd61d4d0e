import { createTranslator, pickLanguage, type Language } from '@portal/contract';
import type { FastifyRequest } from 'fastify';
import type { TFunction } from 'i18next';

const translator = createTranslator('en');

export function translatorFor(language: Language): TFunction {
  return translator.getFixedT(language);
}

export function languageOf(request: FastifyRequest): Language {
  return pickLanguage(request.headers['accept-language']?.split(',') ?? []);
}
