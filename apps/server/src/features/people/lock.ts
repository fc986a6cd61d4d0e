import { eq, inArray, sql } from 'drizzle-orm';
import { statement } from '../../db/database';
import { persons, type PersonRow } from '../../db/tables';
import { found, PersonMerged } from '../../platform/errors';
import type { Tx } from '../../platform/transaction';

// This lock still lets other rows be inserted with a foreign key to the person. Readers take it
// too, rather than a share lock: PostgreSQL lets new share locks pass a waiting writer, so a
// doctor's overlapping reads could hold off a revocation for ever.
const STRENGTH = 'no key update';

const lock = statement((db) =>
  db
    .select()
    .from(persons)
    .where(eq(persons.id, sql.placeholder('personId')))
    .for(STRENGTH)
    .prepare('lock_person'),
);

async function lockRow(tx: Tx, personId: string): Promise<PersonRow> {
  const [person] = await lock(tx.db).execute({ personId });
  return found(person);
}

/**
 * The first lock of any transaction about a person's visits, invoices, orders or consents. If the
 * person has just been merged, the request starts again, so that nothing is written under the
 * former id.
 */
export async function lockPerson(tx: Tx, personId: string): Promise<PersonRow> {
  const person = await lockRow(tx, personId);
  if (person.mergedInto) throw new PersonMerged();
  return person;
}

/**
 * The same lock, for the owner of a visit or invoice that was read earlier. After a merge it locks
 * the survivor.
 */
export async function lockOwner(tx: Tx, personId: string): Promise<PersonRow> {
  const person = await lockRow(tx, personId);
  return person.mergedInto ? lockOwner(tx, person.mergedInto) : person;
}

/**
 * Locks several people in the order of their ids, so that two who act for each other cannot
 * deadlock.
 */
export function lockPeople(tx: Tx, personIds: string[]): Promise<PersonRow[]> {
  return tx.db
    .select()
    .from(persons)
    .where(inArray(persons.id, personIds))
    .orderBy(persons.id)
    .for(STRENGTH);
}
