import { inArray, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { isDeepStrictEqual } from 'node:util';
import type { doctors, facilities, slots } from '../../db/tables';
import type { Tx } from '../../platform/transaction';

type Synced = typeof facilities | typeof doctors | typeof slots;

interface Written<Row> {
  before: Row | undefined;
  after: Row;
}

/**
 * Writes the rows that are new or differ, in one statement, and only the columns that they name.
 * Feeds repeat themselves, and an unchanged row is neither rewritten nor locked.
 */
export async function upsertChanged<Table extends Synced>(
  tx: Tx,
  table: Table,
  given: (Table['$inferInsert'] & { id: string })[],
): Promise<Written<Table['$inferSelect']>[]> {
  const latest = new Map(given.map((row) => [row.id, row]));
  const stored = await tx.db
    .select()
    .from(table as Synced)
    .where(inArray(table.id, [...latest.keys()]));
  const before = new Map(stored.map((row) => [row.id, row]));
  const changed = [...latest.values()].filter(
    (row) => !isDeepStrictEqual({ ...before.get(row.id), ...row }, before.get(row.id)),
  );
  if (!changed[0]) return [];

  const set = Object.fromEntries(
    Object.keys(changed[0]).map((key) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`]),
  );
  const written = (await tx.db
    .insert(table as PgTable)
    .values(changed)
    .onConflictDoUpdate({ target: table.id, set })
    .returning()) as typeof stored;
  return written.map((after) => ({ before: before.get(after.id), after }));
}
