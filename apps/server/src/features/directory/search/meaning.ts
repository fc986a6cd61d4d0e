import { texts } from '@portal/contract';
import {
  complaintTerms,
  createPhraseMatcher,
  matchComplaints,
  type PhraseMatch,
} from '../../terms';
import { en } from './locales/en';
import { hy } from './locales/hy';
import { ru } from './locales/ru';
import { namesOf } from './search-text';
import { SPECIALTIES, whoTreats, type Specialty } from './specialties';
import { fromChatSpelling, isSurname, latinSpelling, withoutEnding } from './spelling';

const MAX_SPECIALISTS = 3;

interface Term {
  code: string;
  phrases: string[];
}

function termsOf(column: 0 | 1): (Term & { code: Specialty })[] {
  return (Object.keys(SPECIALTIES) as Specialty[]).map((code) => ({
    code,
    phrases: [en, hy, ru].flatMap((words) => words[code][column]?.split(', ') ?? []),
  }));
}

const doctorTerms = termsOf(0).map(({ code, phrases }) => ({
  code,
  phrases: [...phrases, ...SPECIALTIES[code].flatMap((it) => namesOf('specialties', it))],
}));
const subjectTerms = termsOf(1);

/** Armenian and Russian are often typed in Latin letters. */
function inLatinLetters(terms: Term[]): Term[] {
  return terms.map(({ code, phrases }) => ({
    code,
    phrases: phrases.filter((phrase) => !/[a-z]/i.test(phrase)).map(latinSpelling),
  }));
}

const AS_WRITTEN = {
  spell: (word: string) => word,
  doctors: createPhraseMatcher(doctorTerms),
  subjects: createPhraseMatcher(subjectTerms),
  complaints: matchComplaints,
};
const IN_LATIN_LETTERS = {
  spell: (word: string) => (/^[a-z]+$/.test(word) ? fromChatSpelling(word) : ''),
  doctors: createPhraseMatcher(inLatinLetters(doctorTerms)),
  subjects: createPhraseMatcher(inLatinLetters(subjectTerms)),
  complaints: createPhraseMatcher(inLatinLetters(complaintTerms)),
};

const latinStem = (word: string): string => latinSpelling(withoutEnding(word));

/** The plainest reading first: "urologist" is two letters from "neurologist". */
const READINGS = [
  { lists: AS_WRITTEN, typos: false },
  { lists: IN_LATIN_LETTERS, typos: false },
  { lists: AS_WRITTEN, typos: true },
  { lists: IN_LATIN_LETTERS, typos: true },
  // An ending would count as further typos.
  { lists: { ...AS_WRITTEN, spell: withoutEnding }, typos: true },
  // Russian words are often written in Armenian letters.
  { lists: { ...IN_LATIN_LETTERS, spell: latinStem }, typos: false },
];

export interface Meaning {
  /** SNOMED CT, the best suited first. */
  specialtyCodes: string[];
  /** The words that are no part of it: a name, a town, or the rest of a sentence. */
  otherWords: string[];
  /** It rests on a typo or on Latin letters, and the words may just as well be a name. */
  isGuess: boolean;
}

type Matches = Record<'doctors' | 'subjects' | 'complaints', PhraseMatch[]>;

/** Who is asked for by name, or else who treats the trouble, followed by those who treat anything. */
function suitedTo({ doctors, subjects, complaints }: Matches, forChild: boolean): Specialty[] {
  const specialtiesOf = (matches: PhraseMatch[]): Specialty[] =>
    matches.map(({ code }) => code as Specialty);
  const mentionsChild = specialtiesOf([...doctors, ...subjects]).includes('paediatrics');
  const named = specialtiesOf(doctors).filter((specialty) => specialty !== 'paediatrics');
  if (doctors.length > 0) return mentionsChild ? [...named, 'paediatrics'] : named;

  const treating = new Set([
    ...complaints.flatMap(({ code }) => whoTreats(code)),
    ...specialtiesOf(subjects),
  ]);
  const first: Specialty[] = forChild || mentionsChild ? ['paediatrics'] : [];
  return [...first, ...[...treating].slice(0, MAX_SPECIALISTS), 'family'];
}

/** The specialties that everyday words ask for; null when they ask for none. */
export function meaningOf(words: string[], forChild: boolean): Meaning | null {
  // Many surnames begin with an everyday word, as Հազարյան does with «հազ», a cough.
  const common = words.filter((word) => !isSurname(word));
  if (common.length === 0) return null;
  for (const reading of READINGS) {
    const { lists } = reading;
    const text = common.map(lists.spell).join(' ');
    const matches: Matches = {
      doctors: lists.doctors(text, reading),
      subjects: lists.subjects(text, reading),
      complaints: lists.complaints(text, reading),
    };
    const all = Object.values(matches).flat();
    if (all.length === 0) continue;
    const suited = [...new Set(suitedTo(matches, forChild))];
    return {
      specialtyCodes: suited.flatMap((specialty) => SPECIALTIES[specialty]),
      otherWords: words.filter((word) => !all.some(({ uses }) => uses(lists.spell(word)))),
      isGuess: reading !== READINGS[0],
    };
  }
  return null;
}

const codesByName = new Map([
  ...doctorTerms.flatMap(({ code, phrases }) =>
    phrases.map((phrase) => [latinSpelling(phrase), SPECIALTIES[code][0]] as const),
  ),
  ...Object.keys(texts.en.directory.specialties).flatMap((code) =>
    namesOf('specialties', code).map((name) => [latinSpelling(name), code] as const),
  ),
]);

/** The code of a specialty that the national system gives only in words, if those are known. */
export function codeOfSpecialty(name: string): string | null {
  return codesByName.get(latinSpelling(name)) ?? null;
}
