import { and, eq } from 'drizzle-orm';
import { persons, visits } from '../../db/tables';
import type { Context } from '../../platform/context';
import { cancelAffected } from './directory-changes';

export function followClosedRecord(
  context: Context,
  { personId }: { personId: string },
): Promise<void> {
  return cancelAffected(
    context,
    eq(visits.personId, personId),
    'record_closed',
    async (db, visit) =>
      (await db.$count(persons, and(eq(persons.id, visit.personId), eq(persons.active, false)))) >
      0,
  );
}
