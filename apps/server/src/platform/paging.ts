import type { Page } from '@portal/contract';
import { z } from 'zod';
import { Refusal } from './errors';

/** An instant inside a cursor. */
export const CursorInstant = z.iso
  .datetime()
  .refine((text) => !text.startsWith('0000'))
  .transform((text) => new Date(text));

/** The sort key of the last row already sent, or null on the first page. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | null {
  if (!cursor) return null;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('invalid_input', { field: 'cursor' });
  }
}

/** Makes a page of rows that were read with `limit + 1`, which tells whether there are more. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
  present: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(present),
    next: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}
