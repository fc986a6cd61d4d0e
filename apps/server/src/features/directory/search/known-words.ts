import { sql } from 'drizzle-orm';
import { statement, type Db } from '../../../db/database';
import { offerings } from '../../../db/tables';
import { exactPattern, nearPattern } from './search-text';
import { isSurname, latinSpelling, withoutEnding } from './spelling';

/** In a sentence, a shorter word is more likely "my" or "for" than a name. */
const MIN_NAME_LENGTH = 3;
/** Folding and typos make shorter everyday words look like names. */
const MIN_INEXACT_LENGTH = 7;
/** Each costs a query. */
const MAX_CORRECTED = 2;

/** They stand in many clinics' names, but "women's health" asks for no Health Centre. */
const GENERIC =
  /^((and|for|the|new|care)$|health|clinic|cent(re|er)|hospital|medic|general|центр|клиник|больниц|медицин|общ|здоров|для|կենտրոն|կլինիկ|հիվանդ|բժշկ|ընդհանուր|առողջ)/;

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

const findWord = statement((db) =>
  db
    .select({ word: sql<string>`substring(search_text from ${sql.placeholder('regex')})` })
    .from(offerings)
    .where(
      sql`service_type = ${sql.placeholder('serviceType')} and search_text ~ ${sql.placeholder('regex')}`,
    )
    .limit(1)
    .prepare('find_word'),
);

function mayBeName(word: string): boolean {
  return word.length >= MIN_NAME_LENGTH && !GENERIC.test(word);
}

/** The whole word as it was typed, and without its case ending. */
function wholePatterns(word: string): string[] {
  const forms = [...new Set([word, withoutEnding(word)])];
  return [
    ...forms.map((form) => exactPattern(form, true)),
    ...forms.filter((it) => it.length >= MIN_INEXACT_LENGTH).map((it) => nearPattern(it, true)),
  ];
}

/** Of each word's patterns, the first that matches some offering. */
async function firstMatching(
  db: Db,
  serviceType: string,
  choices: string[][],
): Promise<(string | undefined)[]> {
  if (choices.length === 0) return [];
  const rows = await findMatching(db).execute({ serviceType, patterns: choices.flat() });
  const matching = new Set(rows.map(({ pattern }) => pattern));
  return choices.map((patterns) => patterns.find((it) => matching.has(it)));
}

/** A pattern for a word of the directory that has one letter more, fewer, changed or swapped. */
async function corrected(db: Db, serviceType: string, typed: string): Promise<string | undefined> {
  const word = latinSpelling(withoutEnding(typed));
  if (word.length < MIN_INEXACT_LENGTH || !/^[a-z]{1,20}$/.test(word)) return undefined;
  const variants = [...word].flatMap((letter, at) => {
    const [before, after] = [word.slice(0, at), word.slice(at + 1)];
    const swapped = `${before}${after.slice(0, 1)}${letter}${after.slice(1)}`;
    return [`${before}[a-z]?${after}`, `${before}${letter}[a-z]${after}`, swapped];
  });
  const [found] = await findWord(db).execute({ serviceType, regex: ` (${variants.join('|')}) ` });
  return found && exactPattern(found.word, true);
}

/** Patterns for the words that name a doctor, clinic or town. The rest of a sentence is ignored. */
export async function patternsOfNames(
  db: Db,
  serviceType: string,
  words: string[],
): Promise<string[]> {
  const found = await firstMatching(db, serviceType, words.filter(mayBeName).map(wholePatterns));
  return found.filter((pattern) => pattern !== undefined);
}

/** The same more loosely: a stem may begin a word, and a long word may hold a typo. */
export async function patternsOfKnownWords(
  db: Db,
  serviceType: string,
  words: string[],
): Promise<string[]> {
  const names = words.filter(mayBeName);
  const choices = names.map((word) => {
    const stem = withoutEnding(word);
    return [...(stem.length > MIN_NAME_LENGTH ? [exactPattern(stem)] : []), ...wholePatterns(word)];
  });
  const found = await firstMatching(db, serviceType, choices);
  const unknown = names.filter((_, at) => !found[at]).sort((a, b) => b.length - a.length);
  for (const [place, word] of unknown.entries()) {
    const pattern = place < MAX_CORRECTED ? await corrected(db, serviceType, word) : undefined;
    // Ignoring a surname would offer another doctor of the same first name.
    if (!pattern && isSurname(word)) return [];
    found.push(pattern);
  }
  return found.filter((pattern) => pattern !== undefined);
}
