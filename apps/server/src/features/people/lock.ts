import { eq, inArray, sql } from 'drizzle-orm';
import { statement } from '../../db/database';
import { persons, type PersonRow } from '../../db/tables';
import { found, PersonMerged } from '../../platform/errors';
import type { Tx } from '../../platform/transaction';

// It lets other rows refer to the person meanwhile. Readers take it too: PostgreSQL lets share locks
// pass a waiting writer, so a doctor's overlapping reads could hold off a revocation for ever.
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
 * The first lock of any transaction about a person's visits, invoices, orders or consents. A call
 * that a merge overtook starts again, since what it wrote would be filed under the former id.
 */
export async function lockPerson(tx: Tx, personId: string): Promise<PersonRow> {
  const person = await lockRow(tx, personId);
  if (person.mergedInto) throw new PersonMerged();
  return person;
}

/** The same lock for an object that was read earlier: after a merge, it is the survivor's. */
export async function lockOwner(tx: Tx, personId: string): Promise<PersonRow> {
  const person = await lockRow(tx, personId);
  return person.mergedInto ? lockOwner(tx, person.mergedInto) : person;
}

/** Locks several, in the order of their ids, since two people can act for each other. */
export function lockPeople(tx: Tx, personIds: string[]): Promise<PersonRow[]> {
  return tx.db
    .select()
    .from(persons)
    .where(inArray(persons.id, personIds))
    .orderBy(persons.id)
    .for(STRENGTH);
}
