import { expect, test } from 'vitest';
import { suggestTerms } from './suggest-terms';
import { complaintTerms, nameTerms } from './terms';

test.each([
  ['I have had a headache in the mornings', 'R51'],
  ['my head really HURTS', 'R51'],
  ['bad hedache since monday', 'R51'],
  ['coughing at night', 'R05'],
  ['my knees ache', 'M25.5'],
  ['diarhea', 'A09'],
  ["I can't sleep", 'G47.0'],
  ['Գլուխս շատ է ցավում', 'R51'],
  ['գլխացաւ ունեմ', 'R51'],
  ['երեխան հազում է', 'R05'],
  ['հեվոց ունեմ', 'R06.0'],
  ['у меня сильно болит голова', 'R51'],
  ['кашель третий день', 'R05'],
  ['темпиратура 38', 'R50.9'],
  ['болят колени', 'M25.5'],
])('"%s" first suggests %s', (text, code) => {
  expect(suggestTerms(text)[0]).toBe(code);
});

test('each complaint in a sentence is suggested', () => {
  expect(suggestTerms('fever, sore throat and a runny nose').sort()).toEqual([
    'J00',
    'R07.0',
    'R50.9',
  ]);
});

test.each(['hello doctor', 'it hurts', '12345', '<b>*</b>', 'Բարև ձեզ', 'здравствуйте'])(
  '"%s" suggests nothing',
  (text) => {
    expect(suggestTerms(text)).toEqual([]);
  },
);

test.each(['en', 'hy', 'ru'] as const)('every term is found by its name in %s', (language) => {
  const terms = nameTerms(
    complaintTerms.map(({ code }) => code),
    language,
  );
  expect(terms.filter(({ code, name }) => !suggestTerms(name).includes(code))).toEqual([]);
});
