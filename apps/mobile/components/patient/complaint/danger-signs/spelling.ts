import { foldForSearch } from '@portal/contract';

/** Lower-case words with a space on each side, and ` . ` between sentences. */
export function plainWords(text: string): string {
  const words = foldForSearch(text.replace(/[\r\n]+/g, '.'))
    // Armenian writes its stress, question and exclamation marks inside a word.
    .replace(/['`´՚՛՜՞\u0301]/g, '')
    .replace(/[.!?;:։]+/g, ' . ')
    .replace(/[^\p{L}\p{N}@.]+/gu, ' ');
  return ` ${words.trim()} `;
}

/** One spelling for an English word and its usual slips: "swolen", "siezure", "unconcious", "breth". */
export function withoutSlips(text: string): string {
  return text
    .replace(/([a-z])\1+/g, '$1')
    .replace(/ei/g, 'ie')
    .replace(/sci/g, 'ci')
    .replace(/eath/g, 'eth');
}

function pairs(list: string): [string, string][] {
  return list.split(' ').map((pair) => [pair.slice(0, 1), pair.slice(1)]);
}

/** Each entry is a letter and then its usual Latin spelling. */
const LATIN = new Map([
  ...pairs('աa բb գg դd եe զz էe ըy թt ժj իi լl խx ծc կk հh ձdz ղx ճch մm յy նn շsh ոo չch'),
  ...pairs('պp ջj ռr սs վv տt րr ցc ւv փp քk օo ֆf ևev'),
  ...pairs('аa бb вv гg дd еe ёe жj зz иi йy кk лl мm нn оo пp рr сs тt уu фf хx цc чch шsh щsh'),
  ...pairs('ъ ыy ь эe юyu яya'),
]);

/** People spell one sound in several ways. `C` and `S` stand for "ch" and "sh". */
const SAME_SOUNDS: [RegExp, string][] = [
  [/sh?ch|\B6|6\B/g, 'sh'],
  [/t?ch|\B4|4\B/g, 'C'],
  [/zh/g, 'j'],
  [/kh|gh|x/g, 'h'],
  [/t[cz]|c/g, 'ts'],
  [/sh/g, 'S'],
  [/q/g, 'k'],
  [/w/g, 'v'],
  [/[y@]/g, 'i'],
  [/(\b|[aeiou])ie/g, '$1e'],
  [/\bvo/g, 'o'],
  [/([a-z])\1+/g, '$1'],
];

/** One spelling for an Armenian or Russian word, whether typed in its own script or in Latin. */
export function bySound(text: string): string {
  const latin = text.replaceAll('ու', 'u').replace(/./gu, (letter) => LATIN.get(letter) ?? letter);
  return SAME_SOUNDS.reduce((spelled, [way, sound]) => spelled.replace(way, sound), latin);
}
