import { inArray, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { isDeepStrictEqual } from 'node:util';
import type { doctors, facilities, schedules, slots } from '../../../db/tables';
import type { Tx } from '../../../platform/transaction';

type Copied = typeof facilities | typeof doctors | typeof schedules | typeof slots;

interface Written<Row> {
  before: Row | undefined;
  after: Row;
}

/**
 * Feeds run side by side, and a slot's place depends on a schedule and a post that others bring.
 * So whoever stores any of the three holds this lock. Bookings never take it.
 */
export async function lockDirectory(tx: Tx): Promise<void> {
  await tx.db.execute(sql`select pg_advisory_xact_lock(hashtext('directory'))`);
}

export async function storedRows<Table extends Copied>(
  tx: Tx,
  table: Table,
  ids: string[],
): Promise<Map<string, Table['$inferSelect']>> {
  const rows = await tx.db
    .select()
    .from(table as Copied)
    .where(inArray(table.id, [...new Set(ids)]));
  return new Map(rows.map((row) => [row.id, row]));
}

export function isReadSince(row: { readAt: Date | null } | undefined, readAt?: Date): boolean {
  return Boolean(readAt && row?.readAt && row.readAt > readAt);
}

/**
 * Writes the rows that are new or differ from those `stored`, in one statement, and only the columns
 * that they name. Feeds repeat themselves, and an unchanged row is neither rewritten nor locked.
 */
export async function upsertChanged<Table extends Copied>(
  tx: Tx,
  table: Table,
  given: (Table['$inferInsert'] & { id: string })[],
  { stored, readAt }: { stored: Map<string, Table['$inferSelect']>; readAt?: Date },
): Promise<Written<Table['$inferSelect']>[]> {
  const changed = [...new Map(given.map((row) => [row.id, row])).values()]
    .filter((row) => {
      const before = stored.get(row.id);
      return !isReadSince(before, readAt) && !isDeepStrictEqual({ ...before, ...row }, before);
    })
    .map((row) => (readAt ? { ...row, readAt } : row));
  if (!changed[0]) return [];

  const set = Object.fromEntries(
    Object.keys(changed[0]).map((key) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`]),
  );
  const written = (await tx.db
    .insert(table as PgTable)
    .values(changed)
    .onConflictDoUpdate({ target: table.id, set })
    .returning()) as Table['$inferSelect'][];
  return written.map((after) => ({ before: stored.get(after.id), after }));
}
