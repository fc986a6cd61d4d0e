import { DAY_MS, seesRecords, type Relation } from '@portal/contract';
import { and, eq, sql } from 'drizzle-orm';
import { statement, type Db } from '../../db/database';
import { guardianshipHolds } from '../../db/guardianship';
import { associations, persons, type PersonRow } from '../../db/tables';
import type { Caller, Context } from '../../platform/context';
import { found, PersonMerged, Refusal } from '../../platform/errors';
import { isStale } from './copy';
import { refreshCopy, refreshCopyIfQuick } from './refresh';

/** `visits` is seeing, booking and paying. `records` adds the medical record and consents. */
type Need = 'visits' | 'records';
type Guardian = Pick<Caller, 'personId' | 'personRefreshedAt'>;

interface Associate {
  relation: Relation;
  person: PersonRow;
}

const TRUSTED_FOR_MS = DAY_MS;

const findAssociates = statement((db) =>
  db
    .select({ relation: associations.relation, person: persons })
    .from(associations)
    .innerJoin(persons, eq(persons.id, associations.personId))
    .where(
      and(
        eq(associations.guardianPersonId, sql.placeholder('guardianId')),
        guardianshipHolds(sql.placeholder('now')),
        eq(persons.active, true),
      ),
    )
    .orderBy(persons.birthDate, persons.id)
    .prepare('find_associates'),
);

/** The people whom the stored copy says a guardian acts for, however old it is. */
export function storedAssociates(db: Db, guardianId: string | null): Promise<Associate[]> {
  return findAssociates(db).execute({ guardianId, now: new Date().toISOString() });
}

/** `freshEnough` is false when the copy is too old to act on and could not be refreshed. */
async function readAssociates(
  context: Context,
  { personId: guardianId, personRefreshedAt }: Guardian,
): Promise<{ associates: Associate[]; freshEnough: boolean }> {
  if (!guardianId) return { associates: [], freshEnough: true };
  const read = (): Promise<Associate[]> => storedAssociates(context.db, guardianId);

  const stale = isStale(personRefreshedAt);
  const reading = stale ? await refreshCopyIfQuick(context, guardianId) : null;
  if (reading && reading.id !== guardianId) throw new PersonMerged();
  const fresh = !stale || reading !== null;
  const associates = await read();
  const recent = Date.now() - (personRefreshedAt?.getTime() ?? 0) <= TRUSTED_FOR_MS;
  if (fresh || recent || associates.length === 0) return { associates, freshEnough: true };
  const refreshed = await refreshCopy(context, guardianId);
  return refreshed
    ? { associates: await read(), freshEnough: true }
    : { associates, freshEnough: false };
}

export function allows(relation: Relation, need: Need): boolean {
  return need === 'visits' || seesRecords(relation);
}

/**
 * The people whom the caller may act for now, besides themselves. The list is empty unless
 * `freshEnough`.
 */
export async function associatesOf(
  context: Context,
  caller: Guardian,
): Promise<{ associates: Associate[]; freshEnough: boolean }> {
  const { associates, freshEnough } = await readAssociates(context, caller);
  return { associates: freshEnough ? associates : [], freshEnough };
}

/** Whether the caller's stored associations can be acted on, after a refresh if they need one. */
export async function areAssociationsFresh(context: Context, caller: Guardian): Promise<boolean> {
  if (!isStale(caller.personRefreshedAt)) return true;
  const stored = await storedAssociates(context.db, caller.personId);
  return stored.length === 0 || (await readAssociates(context, caller)).freshEnough;
}

async function findAuthority(
  context: Context,
  caller: Guardian,
  personId: string,
): Promise<{ id: string; authority: Need }> {
  if (personId === caller.personId) return { id: personId, authority: 'records' };
  const { associates, freshEnough } = await readAssociates(context, caller);
  const associate = associates.find(({ person }) => person.id === personId);
  if (!associate) {
    // A screen that was open during a merge still asks by the former id.
    const [row] = await context.db.select().from(persons).where(eq(persons.id, personId));
    return findAuthority(context, caller, found(row?.mergedInto));
  }
  if (!freshEnough) throw new Refusal('ehealth_unavailable');
  return { id: personId, authority: allows(associate.relation, 'records') ? 'records' : 'visits' };
}

/** The most that the caller may do for a person. A stranger is not found. */
export async function authorityOver(
  context: Context,
  caller: Guardian,
  personId: string,
): Promise<Need> {
  return (await findAuthority(context, caller, personId)).authority;
}

/**
 * Checks that the caller may act for a person, by default themselves, and returns that person's id
 * after any merge.
 */
export async function actFor(
  context: Context,
  caller: Guardian,
  personId: string | undefined,
  need: Need,
): Promise<string> {
  const { id, authority } = await findAuthority(
    context,
    caller,
    personId ?? found(caller.personId),
  );
  if (need === 'records' && authority !== 'records') throw new Refusal('records_closed');
  return id;
}

/** The caller's own id, and then those of everyone they may act for. */
export async function actedForIds(
  context: Context,
  caller: Guardian,
  need: Need,
): Promise<string[]> {
  if (!caller.personId) return [];
  const { associates } = await associatesOf(context, caller);
  const allowed = associates.filter(({ relation }) => allows(relation, need));
  return [caller.personId, ...allowed.map(({ person }) => person.id)];
}
