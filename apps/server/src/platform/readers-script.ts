import { MINUTE_MS, type Language } from '@portal/contract';
import { ne } from 'drizzle-orm';
import type { Db } from '../db/database';
import { doctors, facilities } from '../db/tables';

/** Gives a doctor's or clinic's name, town or address in one script. Any other text stays as it is. */
export type Respell = (text: string) => string;

type Dictionary = Record<Language, Map<string, string>>;

/** How long the dictionary is cached, and so how late a name that another server synced can appear. */
const KEEP_FOR_MS = MINUTE_MS;

const kept = new WeakMap<Db, { until: number; dictionary: Promise<Dictionary> }>();

/**
 * Maps each name to its spelling in each language. The key is the text and not an id, so that names
 * copied into notices and the access log are respelled too. If two records spell one text
 * differently, it is left as it is.
 */
async function readDictionary(db: Db): Promise<Dictionary> {
  const dictionary: Dictionary = { en: new Map(), hy: new Map(), ru: new Map() };
  for (const table of [doctors, facilities]) {
    const { translations } = table;
    const rows = await db.select({ translations }).from(table).where(ne(translations, {}));
    for (const [text, variants] of rows.flatMap((row) => Object.entries(row.translations))) {
      for (const [language, variant] of Object.entries(variants)) {
        const known = dictionary[language as Language];
        known.set(text, (known.get(text) ?? variant) === variant ? variant : text);
      }
    }
  }
  return dictionary;
}

/** Drops the cached dictionary, so that the next reply reads the names again. */
export function forgetScripts(db: Db): void {
  kept.delete(db);
}

export async function readersScript(db: Db, language: Language): Promise<Respell> {
  let entry = kept.get(db);
  if (!entry || entry.until <= Date.now()) {
    entry = { until: Date.now() + KEEP_FOR_MS, dictionary: readDictionary(db) };
    kept.set(db, entry);
    entry.dictionary.catch(() => forgetScripts(db));
  }
  // If the dictionary cannot be read, names stay as they are: the request may already have
  // committed.
  const dictionary = await entry.dictionary.catch(() => null);
  return (text) => dictionary?.[language].get(text) ?? text;
}
