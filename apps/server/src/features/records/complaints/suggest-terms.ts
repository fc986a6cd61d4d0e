import { foldForSearch } from '@portal/contract';
import MiniSearch from 'minisearch';
import { complaintTerms } from './terms';

const MAX_SUGGESTIONS = 6;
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

const phrases = complaintTerms.flatMap(({ code, phrases }) =>
  phrases.map((text) => ({ code, text, size: wordsOf(text).length })),
);
const index = new MiniSearch({ fields: ['text'], tokenize: wordsOf });
index.addAll(phrases.map(({ text }, id) => ({ id, text })));

/** The codes of the terms that have a phrase whose words all occur in the text, best first. */
export function suggestTerms(text: string): string[] {
  const words = wordsOf(text).slice(0, MAX_WORDS);
  const results = index.search({
    queries: [{ queries: words, fuzzy: allowedTypos }, { queries: words.flatMap(stemsOf) }],
  });
  const codes = results.flatMap(({ id, terms }) => {
    const phrase = phrases[id];
    return phrase?.size === terms.length ? phrase.code : [];
  });
  return [...new Set(codes)].slice(0, MAX_SUGGESTIONS);
}
