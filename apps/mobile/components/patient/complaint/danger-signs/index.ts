import { armenian } from './armenian';
import { english } from './english';
import { bySound, plainWords, withoutSlips } from './spelling';
import { russian } from './russian';
import type { Vocabulary } from './vocabulary';

// The signs follow the lists cited in docs/app.md. Their wordings are model-written and not
// clinically reviewed. A denial ("no chest pain") matches too: an offer to call costs little, and
// a missed one may cost a life. The chest, breathing and blood are described in too many ways to
// list, so naming one is enough, unless the phrase is a known harmless one. It runs on the phone, so
// that it works offline.

const DANGEROUS_SEVERITY = 9;
/** The rest of a word, and up to six more words of the same sentence. */
const NEARBY = '[^ ]*(?: [^ .]+){0,6}';

function detector(
  { signs, harmless }: Vocabulary,
  spell: (text: string) => string,
): (words: string) => boolean {
  function anyOf(wordings: string): string {
    const source = spell(wordings).replaceAll('*', '[^ ]*').replaceAll('$', '(?= )');
    return ` (?:${source})`;
  }
  function patternOf(sign: Vocabulary['signs'][number]): string {
    if (typeof sign === 'string') return anyOf(sign);
    const [one, other] = sign.map(anyOf);
    return `${one}${NEARBY}${other}|${other}${NEARBY}${one}`;
  }
  const lookAlikes = new RegExp(anyOf(harmless), 'g');
  const danger = new RegExp(signs.map(patternOf).join('|'));
  return (words) => danger.test(spell(words).replace(lookAlikes, ' _'));
}

const DETECTORS = [
  detector(english, withoutSlips),
  detector(armenian, bySound),
  detector(russian, bySound),
];

export function showsDanger(text: string, severity: number | undefined): boolean {
  if ((severity ?? 0) >= DANGEROUS_SEVERITY) return true;
  const words = plainWords(text);
  return DETECTORS.some((detects) => detects(words));
}
