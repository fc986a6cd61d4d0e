import { searchTextOf, searchWords } from './search-text';
import { foldedSpelling, latinSpelling } from './spelling';

/** Tests texts that are not stored for searching. Each word begins one of theirs, or folds to one. */
export function matcherFor(search: string): (phrase: string) => boolean {
  const words = searchWords(search).map(latinSpelling);
  return (phrase) => {
    const text = searchTextOf(phrase);
    return words.every(
      (word) => text.includes(` ${word}`) || text.includes(` ~${foldedSpelling(word)} `),
    );
  };
}
