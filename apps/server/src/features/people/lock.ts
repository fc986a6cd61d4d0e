import { eq, inArray, sql } from 'drizzle-orm';
import { statement } from '../../db/database';
import { persons, type PersonRow } from '../../db/tables';
import { found } from '../../platform/errors';
import type { Tx } from '../../platform/transaction';

// `no key update` excludes writers and sharers alike, yet lets other rows refer to the person.
const strengths = { update: 'no key update', share: 'share' } as const;

const locks = statement((db) =>
  Object.fromEntries(
    Object.entries(strengths).map(([mode, strength]) => [
      mode,
      db
        .select()
        .from(persons)
        .where(eq(persons.id, sql.placeholder('personId')))
        .for(strength)
        .prepare(`lock_person_${mode}`),
    ]),
  ),
);

/** The first lock of any transaction about a person's visits, invoices, orders or consents. */
export async function lockPerson(
  tx: Tx,
  personId: string,
  mode: keyof typeof strengths,
): Promise<PersonRow> {
  const rows = await locks(tx.db)[mode]?.execute({ personId });
  return found(rows?.[0]);
}

/** Locks several for update, in the order of their ids, since two people can act for each other. */
export function lockPeople(tx: Tx, personIds: string[]): Promise<PersonRow[]> {
  return tx.db
    .select()
    .from(persons)
    .where(inArray(persons.id, personIds))
    .orderBy(persons.id)
    .for(strengths.update);
}
