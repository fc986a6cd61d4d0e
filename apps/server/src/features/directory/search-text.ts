import { foldForSearch, texts } from '@portal/contract';

const SPELLINGS = `
  ու:u ա:a բ:b գ:g դ:d ե:e զ:z է:e ը:e թ:t ժ:zh ի:i լ:l խ:kh ծ:ts կ:k հ:h ձ:dz ղ:gh ճ:ch մ:m յ:y ն:n
  շ:sh ո:o չ:ch պ:p ջ:j ռ:r ս:s վ:v տ:t ր:r ց:ts ւ:v փ:p ք:k օ:o ֆ:f
  дж:j а:a б:b в:v г:g д:d е:e ж:zh з:z и:i й:y к:k л:l м:m н:n о:o п:p р:r с:s т:t у:u ф:f х:kh
  ц:ts ч:ch ш:sh щ:shch ъ: ы:y ь: э:e ю:yu я:ya`;
const latinOf = new Map(
  SPELLINGS.trim()
    .split(/\s+/)
    .map((pair) => pair.split(':') as [string, string]),
);
const NOT_LATIN = new RegExp([...latinOf.keys()].join('|'), 'g');
const BETWEEN_WORDS = /[\s.,;:()/"'’«»՝։-]+/;
const MAX_SEARCH_WORDS = 8;

/**
 * The national system holds a name in one script and people type it in any of three, so words are
 * compared in a rough Latin spelling: Պետրոսյան, Петросян, Petrosian and Petrosyan are one word.
 */
function wordsOf(text: string): string[] {
  return foldForSearch(text)
    .replace(NOT_LATIN, (letter) => latinOf.get(letter) ?? letter)
    .replace(/ye/g, 'e')
    .replace(/y/g, 'i')
    .split(BETWEEN_WORDS)
    .filter(Boolean);
}

const TITLES = new Set(wordsOf('dr doctor доктор врач բժիշկ դոկտոր'));

/** What a search looks through. Each word follows a space, so that two such texts can be joined. */
export function searchTextOf(...phrases: string[]): string {
  return [...new Set(phrases.flatMap(wordsOf))].map((word) => ` ${word}`).join('');
}

/** What a coded specialty or service is called in each language that has a word for it. */
export function namesOf(list: 'specialties' | 'services', code: string | null): string[] {
  return Object.values(texts).flatMap(({ directory }) => {
    const names: Record<string, string> = directory[list];
    return code && Object.hasOwn(names, code) ? String(names[code]) : [];
  });
}

/** Every word of the search begins some word of the text: "urol" finds urology, not neurology. */
export function searchPatterns(search: string): string[] {
  return wordsOf(search)
    .filter((word) => !TITLES.has(word))
    .slice(0, MAX_SEARCH_WORDS)
    .map((word) => `% ${word.replace(/[\\%_]/g, '\\$&')}%`);
}
