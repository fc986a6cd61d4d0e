import {
  endOfDay,
  NationalRef,
  startOfDay,
  type api,
  type Page,
  type ParsedRequestOf,
  type Slot,
} from '@portal/contract';
import { and, sql } from 'drizzle-orm';
import { z } from 'zod';
import { statement, type Db } from '../../db/database';
import { slots } from '../../db/tables';
import { CursorInstant, readCursor, toPage } from '../../platform/paging';
import { doctorIsActive, slotIsWanted, wanted } from './free-slots';
import { presentFreeSlot } from './present';

const Cursor = z.tuple([CursorInstant, NationalRef]);

const findSlots = statement((db) =>
  db
    .select({ id: slots.id, start: slots.start, end: slots.end, price: slots.price })
    .from(slots)
    .where(
      and(
        slotIsWanted,
        sql`(${slots.start}, ${slots.id}) > (${sql.placeholder('start')}, ${sql.placeholder('id')})`,
        sql`${slots.start} < ${sql.placeholder('before')}`,
        doctorIsActive(sql.placeholder('providerId')),
      ),
    )
    .orderBy(slots.start, slots.id)
    .limit(sql.placeholder('limit'))
    .prepare('list_slots'),
);

export async function listSlots(
  db: Db,
  query: ParsedRequestOf<typeof api.listSlots>['query'],
): Promise<Page<Slot>> {
  const { providerId, serviceType, from, to, limit } = query;
  const earliest = new Date(Math.max(Date.now() + 1, from ? startOfDay(from).getTime() : 0));
  const cursor = readCursor(query.cursor, Cursor);
  const [start, id] = cursor && cursor[0] >= earliest ? cursor : [earliest, ''];
  const rows = await findSlots(db).execute({
    ...wanted(providerId, query),
    start,
    id,
    before: to ? endOfDay(to) : 'infinity',
    limit: limit + 1,
  });
  return toPage(
    rows,
    limit,
    (row) => [row.start, row.id],
    (row) => presentFreeSlot(row, providerId, serviceType),
  );
}
