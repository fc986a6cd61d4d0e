import type { Element } from '@medplum/fhirtypes';
import { Language } from '@portal/contract';
import { text } from '../elements';
import type { Translations } from './types';

const TRANSLATION = 'http://hl7.org/fhir/StructureDefinition/translation';

/** Latin is last, since a text in another script may hold a Latin title or abbreviation. */
const SCRIPTS: [Language, RegExp][] = [
  ['hy', /\p{Script=Armenian}/u],
  ['ru', /\p{Script=Cyrillic}/u],
  ['en', /\p{Script=Latin}/u],
];

/** What FHIR's translation extension gives for `parent[field]` in the portal's languages. */
export function translatedTexts(parent: object | undefined, field: string): string[] {
  const element: Element | undefined = Object(parent)[`_${field}`];
  return (element?.extension ?? [])
    .filter(({ url }) => url === TRANSLATION)
    .flatMap(({ extension: parts = [] }) => {
      const language = text(parts.find(({ url }) => url === 'lang')?.valueCode).split('-')[0];
      const content = text(parts.find(({ url }) => url === 'content')?.valueString);
      return Language.safeParse(language).success ? content : [];
    });
}

/** For each script but that of `shown`, the first of `others` that is written in it. */
export function translationsOf(shown: string, others: string[]): Translations {
  const found: Translations[string] = {};
  for (const variant of [shown, ...others]) {
    const [language] = SCRIPTS.find(([, script]) => script.test(variant)) ?? [];
    if (language) found[language] ??= variant;
  }
  const differing = Object.entries(found).filter(([, variant]) => variant !== shown);
  return shown && differing.length > 0 ? { [shown]: Object.fromEntries(differing) } : {};
}
