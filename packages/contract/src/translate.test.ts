import { describe, expect, test } from 'vitest';
import { dateStyles } from './format';
import { Language } from './model';
import { createTranslator, pickLanguage, texts } from './translate';

const PLURAL = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{\s*([\w.]+)\s*(?:,\s*(\w+)\s*)?}}/g;

function flatten(node: unknown, path: string[] = []): [string, string][] {
  if (typeof node === 'string') return [[path.join('.'), node]];
  return Object.entries(node as object).flatMap(([key, child]) => flatten(child, [...path, key]));
}

const english = new Map(flatten(texts.en));

/** Word order and a date's style are the translator's choice; which values appear is not. */
function markupOf(text: string) {
  const values = [...text.matchAll(PLACEHOLDER)].map(([, name, format]) => {
    const kind = dateStyles.some((style) => style === format) ? 'date' : format;
    return kind ? `${name}, ${kind}` : name;
  });
  return [...new Set([...values, ...(text.match(/<\/?\w+>/g) ?? [])])].sort();
}

describe.each(Language.options)('%s', (language) => {
  const entries = flatten(texts[language]);

  test('has every text, in each of its plural forms, and no other', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const expected = [...english.keys()].flatMap((key) =>
      PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : [key],
    );
    expect(entries.map(([key]) => key).sort()).toEqual([...new Set(expected)].sort());
  });

  // Only English's "one" means exactly 1, so only it may leave the count out.
  test('uses the same values and emphasis as English', () => {
    const differing = entries.filter(([key, text]) => {
      const source = english.get(language === 'en' ? key : key.replace(PLURAL, '_other')) ?? '';
      return String(markupOf(text)) !== String(markupOf(source));
    });
    expect(differing).toEqual([]);
  });

  test('has no empty text, broken placeholder or unknown format', () => {
    const formats: string[] = [...dateStyles, 'amd'];
    const broken = entries.filter(
      ([, text]) =>
        !text.trim() ||
        /[{}]/.test(text.replace(PLACEHOLDER, '')) ||
        [...text.matchAll(PLACEHOLDER)].some(([, , format]) => format && !formats.includes(format)),
    );
    expect(broken).toEqual([]);
  });
});

test.each([
  ['hy', /\p{Script=Armenian}/u],
  ['ru', /\p{Script=Cyrillic}/u],
] as const)('no phrase is left in English in %s', (language, script) => {
  const untranslated = flatten(texts[language]).filter(
    ([, text]) => !script.test(text) && /[a-z]{2,} [a-z]{2,}/i.test(text.replace(PLACEHOLDER, '')),
  );
  expect(untranslated).toEqual([]);
});

test('a value that looks like a placeholder or a reference stays as it was typed', () => {
  const name = '{{name}} $t(home.me) $& <i>';
  expect(createTranslator('en').t('home.needOf', { name })).toBe(`What does ${name} need?`);
});

test.each([
  [['hy-AM', 'en'], 'hy'],
  [['fr-FR', ' RU_ru'], 'ru'],
  [[null, undefined, 'de'], 'en'],
  [[], 'en'],
])('the tags %j choose %s', (tags, language) => {
  expect(pickLanguage(tags)).toBe(language);
});
