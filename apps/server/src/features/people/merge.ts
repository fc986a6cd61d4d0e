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
  for (const { id, mergedInto } of formers) {
    if (mergedInto) await context.merging.restore(tx, id, mergedInto);
    await tx.db
      .update(persons)
      .set({ mergedInto: survivor.id, active: false })
      .where(or(eq(persons.id, id), eq(persons.mergedInto, id)));
    await context.merging.moveToSurvivor(tx, id, survivor.id);
    await eraseCopy(tx, id);
  }
  if (rows.every(({ erasedAt }) => erasedAt)) await eraseCopy(tx, survivor.id);
}

/**
 * Locks the copies of people who were just read, and carries out the merges that their records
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
  for (const { id, mergedInto } of held) {
    if (mergedInto && ids.includes(id)) await context.merging.restore(tx, id, mergedInto);
  }
  if (formerIds.length === 0) return held;

  for (const survivor of people) {
    const formers = held.filter((row) => awaitsMerge(row, survivor));
    const own = held.find(({ id }) => id === survivor.id);
    if (formers.length > 0) await merge(context, tx, survivor, formers, own);
  }
  return lockPeople(tx, ids);
}
