import { eq, sql } from 'drizzle-orm';
import { statement } from '../../db/database';
import { associations } from '../../db/tables';
import type { Tx } from '../../platform/transaction';
import { lockPeople } from '../people';

const findActedFor = statement((db) =>
  db
    .select({ id: associations.personId })
    .from(associations)
    .where(eq(associations.guardianPersonId, sql.placeholder('personId')))
    .prepare('find_household'),
);

/**
 * Locks a person, everyone they act for and any `formerDependantIds`, and gives their ids. A doctor's
 * account has nobody.
 */
export async function lockHousehold(
  tx: Tx,
  personId: string | null,
  formerDependantIds: string[] = [],
): Promise<string[]> {
  if (!personId) return [];
  const actedFor = await findActedFor(tx.db).execute({ personId });
  const locked = await lockPeople(tx, [
    personId,
    ...formerDependantIds,
    ...actedFor.map(({ id }) => id),
  ]);
  return locked.map(({ id }) => id);
}
