import { texts } from '@portal/contract';
import type { Translations } from '../../../gateways/ehealth';
import { foldedSpelling, latinSpelling } from './spelling';

const BETWEEN_WORDS = /[\s.,;:!?()/"'’«»՝։-]+/;
const MAX_SEARCH_WORDS = 12;
/** A folded word that is shorter would begin too many others, so it must be whole. */
const MIN_FOLDED_BEGINNING = 3;

function wordsOf(text: string): string[] {
  return latinSpelling(text).split(BETWEEN_WORDS).filter(Boolean);
}

const TITLES = new Set(wordsOf('dr doctor др доктор врач բժ բժիշկ դոկտոր'));

/**
 * What a search looks through: each word, and its folded spelling after a `~`. Spaces stand around
 * each, so that two such texts can be joined.
 */
export function searchTextOf(...phrases: string[]): string {
  const words = phrases.flatMap(wordsOf);
  const all = new Set([...words, ...words.map((word) => `~${foldedSpelling(word)}`)]);
  return ['', ...all, ''].join(' ');
}

/** The texts in every script that the national record has them in. */
export function withTranslations(shown: string[], translations: Translations): string[] {
  const others = Object.entries(translations).filter(([text]) => shown.includes(text));
  // Sorted, since PostgreSQL reorders the keys of what it stores.
  return [...shown, ...others.flatMap(([, variants]) => Object.values(variants)).sort()];
}

/** What a coded specialty or service is called in each language that has a word for it. */
export function namesOf(list: 'specialties' | 'services', code: string | null): string[] {
  return Object.values(texts).flatMap(({ directory }) => {
    const names: Record<string, string> = directory[list];
    return code && Object.hasOwn(names, code) ? String(names[code]) : [];
  });
}

/** The words of a search as they were typed, without titles. */
export function searchWords(search: string): string[] {
  return search
    .replace(/д-р/gi, 'др')
    .split(BETWEEN_WORDS)
    .filter((word) => latinSpelling(word) && !TITLES.has(latinSpelling(word)))
    .slice(0, MAX_SEARCH_WORDS);
}

function patternOf(token: string, isWhole: boolean): string {
  return `% ${token.replace(/[\\%_]/g, '\\$&')}${isWhole ? ' ' : ''}%`;
}

/** For `like`. The word begins some word of the text: "urol" finds urology, not neurology. */
export function exactPattern(word: string, isWhole = false): string {
  return patternOf(latinSpelling(word), isWhole);
}

export function nearPattern(word: string, isWhole = false): string {
  const folded = foldedSpelling(latinSpelling(word));
  if (folded.length < 2) return exactPattern(word, isWhole);
  return patternOf(`~${folded}`, isWhole || folded.length < MIN_FOLDED_BEGINNING);
}

/** Patterns that must all match: one list for the search as it is spelled, and one for near misses. */
export function searchPatterns(search: string): Record<'exact' | 'near', string[]> {
  const words = searchWords(search);
  return {
    exact: words.map((word) => exactPattern(word)),
    near: words.map((word) => nearPattern(word)),
  };
}

/** The pattern to give a trigram index, which serves `like` and not `like all`. */
export function longestPattern(patterns: string[]): string | undefined {
  return patterns.toSorted((one, other) => other.length - one.length)[0];
}
