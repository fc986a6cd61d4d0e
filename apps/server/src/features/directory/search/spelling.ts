import { foldForSearch } from '@portal/contract';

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

/**
 * The national system may hold a name in one script and people type it in any of three, so words
 * are compared in a rough Latin spelling: Պետրոսյան, Петросян, Petrosian and Petrosyan are one word.
 */
export function latinSpelling(text: string): string {
  return foldForSearch(text)
    .replace(NOT_LATIN, (letter) => latinOf.get(letter) ?? letter)
    .replace(/ye/g, 'e')
    .replace(/y/g, 'i');
}

/** Armenian typed in Latin letters usually has x for խ, c for ց and q for ք. */
export function fromChatSpelling(text: string): string {
  return latinSpelling(text)
    .replace(/x/g, 'kh')
    .replace(/c(?!h)/g, 'ts')
    .replace(/q/g, 'k');
}

/** The usual case endings of Armenian and Russian, and those of a surname in Latin letters. */
const ENDING = /(?<=.{3})(ում|ին|ից|ով|ի|ը|ом|ой|[аеиуы])$|(?<=[yi]an)(in?|ic|a|u)$/;
const SURNAME = /(?<!ութ|^ար|^երեվան)յան$|ян$|yan$/;

/** Ղազարյանին is Ղազարյան, and «Ереване» is «Ереван». */
export function withoutEnding(word: string): string {
  return word.replace(ENDING, '');
}

export function isSurname(word: string): boolean {
  return SURNAME.test(withoutEnding(word));
}

/** In this order. A capital stands for one sound, and keeps later rules off its letters. */
const FOLDS: [RegExp, string][] = [
  [/(?<=ale|ma)x/g, 's'],
  [/t?ch|dzh|zh|d?j/g, 'J'],
  [/sh/g, 'S'],
  [/ts|tz|dz|c/g, 'C'],
  [/ph/g, 'f'],
  // Հ is written h, Г, Х or not at all; Ղ is gh, К, Г or Х; and Գ is g or К.
  [/[hkgqx]/g, ''],
  // Western Armenian and Russian exchange voiced and voiceless stops: Hagop, Акоп, Bedros.
  [/b/g, 'p'],
  [/d/g, 't'],
  [/w/g, 'v'],
  // Ո at the start is written Vo or O, and Hovhannes is Оганес.
  [/^vo|^ov(?=an)/, 'o'],
  [/i?(ou|oo|u)/g, 'u'],
  [/e/g, 'i'],
  [/(.)\1+/g, '$1'],
  [/(?<=[JS])an$/, 'ian'],
];

/** A word of `latinSpelling` without the differences that the three languages regularly make. */
export function foldedSpelling(word: string): string {
  const folded = FOLDS.reduce((text, [from, to]) => text.replace(from, to), word);
  // The last vowel of a surname's stem comes and goes: Sargsyan and Саркисян, Khachatryan and Хачатурян.
  return folded.replace(/(?<=[aiou].*[^aiou])[iu](?=[^aiou]ian$)/, '');
}
