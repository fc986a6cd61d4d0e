import { FAMILY_MEDICINE, PAEDIATRICS, type api, type ParsedRequestOf } from '@portal/contract';
import { sql } from 'drizzle-orm';
import { statement, type Db } from '../../../db/database';
import { offerings } from '../../../db/tables';
import { meaningOf } from './meaning';
import { exactPattern, nearPattern, searchPatterns, searchWords } from './search-text';

type Query = ParsedRequestOf<typeof api.listProviders>['query'];

/** In a sentence, a shorter word is more likely "my" or "for" than a name. */
const MIN_NAME_LENGTH = 3;

/** They stand in many clinics' names, but "women's health" asks for no Health Centre. */
const GENERIC =
  /^((and|for|the|new|care)$|health|clinic|cent(re|er)|hospital|medic|general|центр|клиник|больниц|медицин|общ|здоров|для|կենտրոն|կլինիկ|հիվանդ|բժշկ|ընդհանուր|առողջ)/;

/** One group of the providers' list. An offering stands in the first rank that it matches. */
export interface Rank {
  /** Null for any. */
  specialty: string | null;
  /** For `like`: all must match the offering's words. */
  patterns: string[];
}

const findMatching = statement((db) =>
  db
    .select({ pattern: sql<string>`pattern` })
    .from(sql`unnest(${sql.placeholder('patterns')}::text[]) as pattern`)
    .where(
      sql`exists (select from ${offerings}
      where service_type = ${sql.placeholder('serviceType')} and search_text like pattern)`,
    )
    .prepare('find_matching_patterns'),
);

/** Patterns for the words that name a doctor, clinic or town. The rest of a sentence is ignored. */
async function patternsOfNames(db: Db, serviceType: string, words: string[]): Promise<string[]> {
  const spellings = words
    .filter((word) => word.length >= MIN_NAME_LENGTH && !GENERIC.test(word))
    .map((word) => [
      exactPattern(word, true),
      // Folding makes short everyday words look like names.
      ...(word.length > 2 * MIN_NAME_LENGTH ? [nearPattern(word, true)] : []),
    ]);
  if (spellings.length === 0) return [];
  const rows = await findMatching(db).execute({ serviceType, patterns: spellings.flat() });
  const matching = new Set(rows.map(({ pattern }) => pattern));
  return spellings.flatMap((patterns) => patterns.find((it) => matching.has(it)) ?? []);
}

function anyWith(patterns: string[]): Rank {
  return { specialty: null, patterns };
}

function ofSpecialties(codes: string[], patterns: string[]): Rank[] {
  return codes.map((specialty) => ({ specialty, patterns }));
}

async function ranksOfSearch(db: Db, { q = '', serviceType, forChild }: Query): Promise<Rank[]> {
  const words = searchWords(q);
  const isVisit = serviceType === 'consultation' || serviceType === 'primary';
  const forChildren = forChild && isVisit ? [PAEDIATRICS, ...FAMILY_MEDICINE] : [];
  const { exact, near } = searchPatterns(q);
  const byName = [...ofSpecialties(forChildren, exact), anyWith(exact)];
  if (words.length === 0) return byName;
  byName.push(anyWith(near));

  const meaning = isVisit ? meaningOf(words, forChild) : null;
  if (!meaning) return byName;
  const names = await patternsOfNames(db, serviceType, meaning.otherWords);
  const byMeaning = ofSpecialties(meaning.specialtyCodes, names);
  // A word that is understood is whole: "ENT" is not the beginning of «Ընտանեկան».
  const wholeWords = anyWith(words.map((word) => exactPattern(word, true)));
  return meaning.isGuess ? [...byName, ...byMeaning] : [...byMeaning, wholeWords];
}

/** The groups in which the providers are listed, the best match first. */
export async function ranksOf(db: Db, query: Query): Promise<Rank[]> {
  const ranks = await ranksOfSearch(db, query);
  const { specialty } = query;
  if (!specialty) return ranks;
  return ranks
    .filter((rank) => (rank.specialty ?? specialty) === specialty)
    .map(({ patterns }) => ({ specialty, patterns }));
}
