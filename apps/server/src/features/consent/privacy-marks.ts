import { and, eq, sql } from 'drizzle-orm';
import { createHmac } from 'node:crypto';
import { statement, type Db } from '../../db/database';
import { privateEntries } from '../../db/tables';
import type { NationalRecord } from '../../gateways/ehealth';
import { entryId, type PrivacyMarks } from './privacy';

export type StoredMark = typeof privateEntries.$inferSelect;

/** A person's record, and the secret that keys the fingerprints of its private entries. */
export interface MarkedRecord {
  personId: string;
  record: NationalRecord;
  secret: string;
}

/** The traits of a record's entries, by entry id. */
type Traits = Map<string, string[]>;

const marksOf = statement((db) =>
  db
    .select()
    .from(privateEntries)
    .where(eq(privateEntries.personId, sql.placeholder('personId')))
    .prepare('private_entries_of_person'),
);

export function readStoredMarks(db: Db, personId: string): Promise<StoredMark[]> {
  return marksOf(db).execute({ personId });
}

function traitsIn({ diagnoses, visits }: NationalRecord): Traits {
  return new Map([
    ...(diagnoses ?? []).map(({ id, traits }) => [entryId('diagnosis', id), traits] as const),
    ...(visits ?? []).map(({ id, traits }) => [entryId('visit', id), traits] as const),
  ]);
}

/** The marked entry's id is hashed too, so that two people with one diagnosis share no hash. */
function fingerprint(secret: string, markedId: string, trait: string): string {
  return createHmac('sha256', secret).update(`entry:${markedId} ${trait}`).digest('base64url');
}

export function newMark(of: MarkedRecord, id: string, isPrivate: boolean): StoredMark {
  const traits = isPrivate ? (traitsIn(of.record).get(id) ?? []) : [];
  const fingerprints = traits.map((trait) => fingerprint(of.secret, id, trait));
  return { personId: of.personId, entryId: id, private: isPrivate, fingerprints };
}

/**
 * The ids of the unmarked entries that are copies of a private one. `orphans` are those whose
 * original has left the record, and which only its fingerprints can show.
 */
function findCopies(
  { record, secret }: MarkedRecord,
  stored: StoredMark[],
): { copies: string[]; orphans: string[] } {
  const hidden = stored.filter((mark) => mark.private);
  if (hidden.length === 0) return { copies: [], orphans: [] };
  const traits = traitsIn(record);
  const hiddenTraits = new Set(hidden.flatMap((mark) => traits.get(mark.entryId) ?? []));
  const gone = hidden.filter((mark) => !traits.has(mark.entryId));
  for (const mark of stored) traits.delete(mark.entryId);

  const entriesWith = (matches: (trait: string) => boolean): string[] =>
    [...traits].filter(([, own]) => own.some(matches)).map(([id]) => id);
  const orphans = entriesWith((trait) =>
    gone.some((mark) => mark.fingerprints.includes(fingerprint(secret, mark.entryId, trait))),
  );
  return { copies: [...entriesWith((trait) => hiddenTraits.has(trait)), ...orphans], orphans };
}

function toMarks(stored: StoredMark[], copies: string[]): PrivacyMarks {
  return new Map([
    ...stored.map((mark) => [mark.entryId, mark.private] as const),
    ...copies.map((id) => [id, true] as const),
  ]);
}

/** A merge or an import may copy an entry under a new id. The copy of a private entry is private. */
export function marksUnder(of: MarkedRecord, stored: StoredMark[]): PrivacyMarks {
  return toMarks(stored, findCopies(of, stored).copies);
}

/**
 * The marks that apply to a record now. A copy that has replaced its original gets a mark of its own,
 * so that it stays private when it is edited or the secret changes.
 */
export async function loadMarks(db: Db, of: MarkedRecord): Promise<PrivacyMarks> {
  const stored = await readStoredMarks(db, of.personId);
  const { copies, orphans } = findCopies(of, stored);
  const inherited = orphans.map((id) => newMark(of, id, true));
  if (inherited.length > 0) await db.insert(privateEntries).values(inherited).onConflictDoNothing();
  return toMarks(stored, copies);
}

/** Gives a person the marks of another record. An entry that is private under either stays private. */
export async function copyMarks(db: Db, marks: StoredMark[], personId: string): Promise<void> {
  if (marks.length === 0) return;
  await db
    .insert(privateEntries)
    .values(marks.map((mark) => ({ ...mark, personId })))
    .onConflictDoUpdate({
      target: [privateEntries.personId, privateEntries.entryId],
      set: { private: true, fingerprints: sql`excluded.fingerprints` },
      setWhere: sql`excluded.private and not ${privateEntries.private}`,
    });
}

/** Without `mark`, the entry is left with none. */
export async function replaceMark(
  db: Db,
  { personId }: MarkedRecord,
  id: string,
  mark: StoredMark | null,
): Promise<void> {
  await db
    .delete(privateEntries)
    .where(and(eq(privateEntries.personId, personId), eq(privateEntries.entryId, id)));
  if (mark) await db.insert(privateEntries).values(mark);
}
