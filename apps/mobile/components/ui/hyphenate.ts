export const SOFT_HYPHEN = '\u00ad';
const WORD = /[ա-ևа-яё]+/gi;
const PHONE = /\+[\d\u00a0]+/g;

// «ու» and «և» are one vowel each, and «й», «ь» and «ъ» stay with the letter before them.
const VOWEL = '[աեէըիոօևаеёиоуыэюя]';
const CONSONANT = '[բգդզթժլխծկհձղճմյնշչպջռսվտրցփքֆбвгджзклмнпрстфхцчшщ]';
/** Before a syllable's one consonant, or the pair that «յ» makes, with three letters on each side. */
const BREAK = new RegExp(
  `(?<=${VOWEL}.*)(?<=.{3})(?=.{3})(?=${CONSONANT}յ?${VOWEL})(?!(?<=${CONSONANT})յ)`,
  'gi',
);

/**
 * Lets Armenian and Russian words of more than `maxLetters` break between syllables, with a hyphen,
 * and a phone number between its groups. Left alone, what is wider than its box breaks anywhere.
 */
export function hyphenate(text: string, maxLetters: number): string {
  return text
    .replace(WORD, (word) => (word.length > maxLetters ? word.replace(BREAK, SOFT_HYPHEN) : word))
    .replace(PHONE, (phone) =>
      phone.length > maxLetters ? phone.replaceAll('\u00a0', ' ') : phone,
    );
}
