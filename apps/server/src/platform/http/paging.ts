import { PortalId, type Page } from '@portal/contract';
import { asc, desc, sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { hiddenFromPlanner } from '../../db/batch';
import { Refusal } from '../errors';

/** An instant inside a cursor. */
export const CursorInstant = z.iso
  .datetime()
  .refine((text) => !text.startsWith('0000'))
  .transform((text) => new Date(text));

export const InstantAndId = z.tuple([CursorInstant, PortalId]);
export const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

/**
 * The LIMIT for a query that `readPage` runs. It is cast because Drizzle's types allow no SQL
 * there.
 */
export const pageLimit = hiddenFromPlanner('limit', 'int') as SQL & number;

/** The WHERE condition and ORDER BY for a query that `readPage` runs, sorted by these columns. */
export function keyset(
  direction: 'asc' | 'desc',
  ...columns: Column[]
): { beyondCursor: SQL; order: SQL[] } {
  const key = columns.map((column, position) =>
    hiddenFromPlanner(`key${position}`, column.getSQLType()),
  );
  return {
    beyondCursor: direction === 'asc' ? sql`${columns} > ${key}` : sql`${columns} < ${key}`,
    order: columns.map(direction === 'asc' ? asc : desc),
  };
}

interface Listing<Row, Item> {
  /** The sort key, as a cursor holds it. */
  key: z.ZodType<unknown[]>;
  /** A sort key that comes before every row. */
  first: unknown[];
  keyOf(row: Row): unknown[];
  /** `page` fills the placeholders of `keyset` and `pageLimit`. */
  read(page: Record<string, unknown>): Promise<Row[]>;
  present(row: Row): Item;
}

function readCursor(cursor: string, key: z.ZodType<unknown[]>): unknown[] {
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('invalid_input', { field: 'cursor' });
  }
}

/** Reads one row more than was asked for, which tells whether another page follows. */
export async function readPage<Row, Item>(
  { cursor, limit }: { cursor?: string; limit: number },
  { key, first, keyOf, read, present }: Listing<Row, Item>,
): Promise<Page<Item>> {
  const after = cursor ? readCursor(cursor, key) : first;
  const placed = Object.fromEntries(after.map((value, position) => [`key${position}`, value]));
  const rows = await read({ limit: limit + 1, ...placed });
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(present),
    next: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}
