import { FAMILY_MEDICINE, PAEDIATRICS, type api, type ParsedRequestOf } from '@portal/contract';
import type { Db } from '../../../db/database';
import { patternsOfKnownWords, patternsOfNames } from './known-words';
import { meaningOf } from './meaning';
import { exactPattern, searchPatterns, searchWords } from './search-text';

type Query = ParsedRequestOf<typeof api.listProviders>['query'];

/** One group of the providers' list. An offering stands in the first rank that it matches. */
export interface Rank {
  /** Null for any. */
  specialty: string | null;
  /** For `like`: all must match the offering's words. */
  patterns: string[];
}

function isVisit(serviceType: Query['serviceType']): boolean {
  return serviceType === 'consultation' || serviceType === 'primary';
}

function anyWith(patterns: string[]): Rank {
  return { specialty: null, patterns };
}

function ofSpecialties(codes: string[], patterns: string[]): Rank[] {
  return codes.map((specialty) => ({ specialty, patterns }));
}

async function ranksOfSearch(db: Db, { q = '', serviceType, forChild }: Query): Promise<Rank[]> {
  const words = searchWords(q);
  const forChildren = forChild && isVisit(serviceType) ? [PAEDIATRICS, ...FAMILY_MEDICINE] : [];
  const { exact, near } = searchPatterns(q);
  const byName = [...ofSpecialties(forChildren, exact), anyWith(exact)];
  if (words.length === 0) return byName;
  byName.push(anyWith(near));

  const meaning = isVisit(serviceType) ? meaningOf(words, forChild) : null;
  if (!meaning) return byName;
  const names = await patternsOfNames(db, serviceType, meaning.otherWords);
  const byMeaning = ofSpecialties(meaning.specialtyCodes, names);
  // A word that is understood is whole: "ENT" is not the beginning of «Ընտանեկան».
  const wholeWords = anyWith(words.map((word) => exactPattern(word, true)));
  return meaning.isGuess ? [...byName, ...byMeaning] : [...byMeaning, wholeWords];
}

function narrowed(ranks: Rank[], { specialty }: Query): Rank[] {
  if (!specialty) return ranks;
  return ranks
    .filter((rank) => (rank.specialty ?? specialty) === specialty)
    .map(({ patterns }) => ({ specialty, patterns }));
}

/** The groups in which the providers are listed, the best match first. */
export async function ranksOf(db: Db, query: Query): Promise<Rank[]> {
  return narrowed(await ranksOfSearch(db, query), query);
}

/** For a search that found nobody: it may be a name or a test inside a sentence, or mistyped. */
export async function lastResortOf(db: Db, query: Query): Promise<Rank[]> {
  const { q = '', serviceType, forChild } = query;
  const words = searchWords(q);
  // Whoever asks for a dentist in Gyumri does not want the other doctors there.
  if (isVisit(serviceType) && meaningOf(words, forChild)?.isGuess === false) return [];
  const patterns = await patternsOfKnownWords(db, serviceType, words);
  return patterns.length > 0 ? narrowed([anyWith(patterns)], query) : [];
}
