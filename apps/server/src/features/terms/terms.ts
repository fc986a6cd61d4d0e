import type { ComplaintTerm, Language } from '@portal/contract';
import { en, type TermWords } from './locales/en';
import { hy } from './locales/hy';
import { ru } from './locales/ru';

type TermCode = keyof TermWords;

const words: Record<Language, TermWords> = { en, hy, ru };

/** Each term with every phrase that suggests it, in all three languages. */
export const complaintTerms = (Object.keys(en) as TermCode[]).map((code) => ({
  code,
  phrases: [...en[code], ...hy[code], ...ru[code]],
}));

/** A code that is not on the list is named by itself. */
export function nameTerms(codes: string[], language: Language): ComplaintTerm[] {
  return codes.map((code) => ({ code, name: words[language][code as TermCode]?.[0] ?? code }));
}
