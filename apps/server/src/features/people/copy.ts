import { MINUTE_MS } from '@portal/contract';
import { eq, sql } from 'drizzle-orm';
import { statement } from '../../db/database';
import { persons, type PersonRow } from '../../db/tables';
import type { Context } from '../../platform/context';
import { found, PersonMerged } from '../../platform/errors';
import { refreshCopyIfQuick } from './refresh';

const FRESH_FOR_MS = 5 * MINUTE_MS;

const findCopy = statement((db) =>
  db
    .select()
    .from(persons)
    .where(eq(persons.id, sql.placeholder('personId')))
    .prepare('find_person'),
);

export function isStale(refreshedAt: Date | null): boolean {
  return !refreshedAt || Date.now() - refreshedAt.getTime() > FRESH_FOR_MS;
}

/**
 * A person's details, at most 5 minutes old unless the national system is down or slow. An erased
 * person's are fetched each time and not stored. Not for use inside a transaction.
 */
export async function freshPerson(context: Context, personId: string): Promise<PersonRow> {
  const [row] = await findCopy(context.db).execute({ personId });
  const copy = found(row);
  if (!copy.erasedAt && !isStale(copy.refreshedAt)) return copy;
  const person = await refreshCopyIfQuick(context, personId);
  if (person && person.id !== personId) throw new PersonMerged();
  return person ? { ...copy, ...person, refreshedAt: new Date() } : copy;
}
