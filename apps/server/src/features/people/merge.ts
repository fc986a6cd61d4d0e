import { eq, inArray, or } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { persons, type PersonRow } from '../../db/tables';
import type { NationalPerson, RecordOwner } from '../../gateways/ehealth';
import type { Context } from '../../platform/context';
import { PersonMerged } from '../../platform/errors';
import type { Tx } from '../../platform/transaction';
import { eraseCopy, saveRow } from './copy-row';
import { lockPeople } from './lock';

/** A record that the portal has merged into somebody else awaits it too: that merge was corrected. */
function awaitsMerge({ id, mergedInto }: PersonRow, owner: RecordOwner): boolean {
  const ids = [owner.id, ...owner.formerIds];
  return owner.formerIds.includes(id) && !(mergedInto && ids.includes(mergedInto));
}

/** The ids of the replaced records that the portal has yet to merge into these survivors. */
export async function notYetMerged(db: Db, owners: RecordOwner[]): Promise<string[]> {
  const formerIds = owners.flatMap((owner) => owner.formerIds);
  if (formerIds.length === 0) return [];
  const rows = await db.select().from(persons).where(inArray(persons.id, formerIds));
  return rows.filter((row) => owners.some((owner) => awaitsMerge(row, owner))).map(({ id }) => id);
}

/** Whether the copy was erased for its holder's sake, and not merely by a merge. */
function staysErased({ mergedInto, erasedAt, erasedBeforeMerge }: PersonRow): boolean {
  return mergedInto ? erasedBeforeMerge : erasedAt !== null;
}

async function unmerge(context: Context, tx: Tx, id: string, survivorId: string): Promise<void> {
  await lockPeople(tx, [survivorId]);
  await tx.db.update(persons).set({ mergedInto: null }).where(eq(persons.id, id));
  await context.merging.restore(tx, id, survivorId);
}

async function merge(
  context: Context,
  tx: Tx,
  survivor: NationalPerson,
  formers: PersonRow[],
  own: PersonRow | undefined,
): Promise<void> {
  const rows = own ? [own, ...formers] : formers;
  // Only an account needs phones, and only its own refresh vouches for its associations.
  const phones = rows.some((row) => row.phones.length > 0) ? survivor.phones : [];
  const oldest = new Date(Math.min(...rows.map(({ refreshedAt }) => refreshedAt.getTime())));
  await saveRow(tx, survivor, oldest, { phones, refreshedAt: oldest });
  for (const former of formers) {
    const { id, mergedInto } = former;
    if (mergedInto) await unmerge(context, tx, id, mergedInto);
    await tx.db
      .update(persons)
      .set({ erasedBeforeMerge: staysErased(former) })
      .where(eq(persons.id, id));
    await tx.db
      .update(persons)
      .set({ mergedInto: survivor.id, active: false })
      .where(or(eq(persons.id, id), eq(persons.mergedInto, id)));
    await context.merging.moveToSurvivor(tx, id, survivor.id);
    await eraseCopy(tx, id);
  }
  if (rows.every(staysErased)) await eraseCopy(tx, survivor.id);
}

/**
 * Locks the copies of people who were just read, and makes or undoes merges as their records
 * show. Every save of a copy starts here, so a survivor is never in use without its revocations.
 */
export async function lockAndMerge(
  context: Context,
  tx: Tx,
  people: NationalPerson[],
  askedAt: Date,
): Promise<PersonRow[]> {
  const ids = people.map(({ id }) => id);
  const formerIds = await notYetMerged(tx.db, people);
  const held = await lockPeople(tx, [...ids, ...formerIds]);
  // Merging erases the former copy, and a reading from before that would bring it back.
  const isOutdated = ({ id, mergedInto, erasedAt }: PersonRow): boolean =>
    ids.includes(id) && mergedInto !== null && erasedAt !== null && erasedAt >= askedAt;
  if (held.some(isOutdated)) throw new PersonMerged();
  if (formerIds.length === 0 && held.every(({ mergedInto }) => !mergedInto)) return held;

  for (const row of held) {
    const person = people.find(({ id }) => id === row.id);
    if (!person || !row.mergedInto) continue;
    await unmerge(context, tx, row.id, row.mergedInto);
    if (!staysErased(row)) await saveRow(tx, person, askedAt);
  }

  for (const survivor of people) {
    const formers = held.filter((row) => awaitsMerge(row, survivor));
    const own = held.find(({ id }) => id === survivor.id);
    if (formers.length > 0) await merge(context, tx, survivor, formers, own);
  }
  return lockPeople(tx, ids);
}
