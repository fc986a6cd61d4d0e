import { foldForSearch } from '@portal/contract';
import MiniSearch from 'minisearch';

const MAX_WORDS = 80;
const MIN_STEM = 3;
const MAX_ENDING = 5;

const SMALL_WORDS = new Set('a an the in of on or to в во на с при или изо կամ'.split(' '));

/** The many ways to say "hurts" count as one word, so that a phrase need name only the place. */
const PAIN =
  /^(pain(s|ful)?|hurt(s|ing)?|ach(e|es|ing|y)|sore|бол(ь|и|ью|ит|ят|ьно|ел[аои]?)|ноет|ցավ.*)$/;

function wordsOf(text: string): string[] {
  const words = foldForSearch(text).match(/[\p{L}\p{N}]+/gu) ?? [];
  const meaningful = words.filter((word) => !SMALL_WORDS.has(word));
  return [...new Set(meaningful.map((word) => (PAIN.test(word) ? 'pain' : word)))];
}

/** A word without each ending that it might have: Armenian and Russian inflect nearly every one. */
function stemsOf(word: string): string[] {
  if (/^[a-z]/.test(word)) return [word.replace(/(s|ing|ed|y)$/, '')];
  const shortest = Math.max(MIN_STEM, word.length - MAX_ENDING);
  return Array.from({ length: Math.max(0, word.length - shortest) }, (_, extra) =>
    word.slice(0, shortest + extra),
  );
}

/** In a short word, one changed letter is usually another word. */
function allowedTypos(word: string): number {
  if (word.length < 5) return 0;
  return word.length < 8 ? 1 : 2;
}

export interface PhraseMatch {
  code: string;
  /** Whether this word of the text is part of the phrase. */
  uses(word: string): boolean;
}

export type PhraseMatcher = (text: string, options: { typos: boolean }) => PhraseMatch[];

/** The matcher gives the phrases whose words all occur in a text, best first. */
export function createPhraseMatcher(terms: { code: string; phrases: string[] }[]): PhraseMatcher {
  const phrases = terms.flatMap(({ code, phrases }) =>
    phrases.map((text) => ({ code, text, size: wordsOf(text).length })),
  );
  const index = new MiniSearch({ fields: ['text'], tokenize: wordsOf });
  index.addAll(phrases.map(({ text }, id) => ({ id, text })));

  return (text, { typos }) => {
    const words = wordsOf(text).slice(0, MAX_WORDS);
    const results = index.search({
      queries: [
        { queries: words, fuzzy: typos && allowedTypos },
        { queries: words.flatMap(stemsOf) },
      ],
    });
    return results.flatMap(({ id, terms: found, queryTerms }) => {
      const phrase = phrases[id];
      if (phrase?.size !== found.length) return [];
      const uses = (word: string): boolean =>
        wordsOf(word).some((it) => [it, ...stemsOf(it)].some((form) => queryTerms.includes(form)));
      return { code: phrase.code, uses };
    });
  };
}
