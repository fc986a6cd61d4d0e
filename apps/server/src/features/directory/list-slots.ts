import {
  endOfDay,
  NationalRef,
  startOfDay,
  type api,
  type Page,
  type ParsedRequestOf,
  type Slot,
} from '@portal/contract';
import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { batched } from '../../db/batch';
import { statement, type Db } from '../../db/database';
import { slots } from '../../db/tables';
import { CursorInstant, readCursor, toPage } from '../../platform/paging';
import { doctorIsActive, earliestSlots, slotIsWanted, wanted, type Wanted } from './free-slots';
import { presentFreeSlot } from './present';

const Cursor = z.tuple([CursorInstant, NationalRef]);

interface Asked extends Wanted {
  start: Date;
  id: string;
  before: Date | 'infinity';
  count: number;
}

const asked = (name: keyof Asked): SQL => sql`asked.${sql.identifier(name)}`;

const findSlots = statement((db) => {
  const condition = sql`${slotIsWanted(asked)} and ${doctorIsActive(asked('providerId'))}
    and (${slots.start}, ${slots.id}) > (${asked('start')}, ${asked('id')})
    and ${slots.start} < ${asked('before')}`;
  const query = db
    .select({ found: earliestSlots(condition, asked('count')) })
    .from(
      sql`rows from (json_to_recordset(${sql.placeholder('all')}) as ("providerId" text,
        "serviceType" text, "serviceCode" text, price int, start timestamptz, id text,
        before timestamptz, count int)) with ordinality as asked`,
    )
    .orderBy(sql`ordinality`)
    .prepare('list_slots');
  return batched((all: readonly Asked[]) => query.execute({ all: JSON.stringify(all) }));
});

export async function listSlots(
  db: Db,
  query: ParsedRequestOf<typeof api.listSlots>['query'],
): Promise<Page<Slot>> {
  const { providerId, serviceType, from, to, limit } = query;
  const earliest = new Date(Math.max(Date.now() + 1, from ? startOfDay(from).getTime() : 0));
  const cursor = readCursor(query.cursor, Cursor);
  const [start, id] = cursor && cursor[0] >= earliest ? cursor : [earliest, ''];
  const { found } = await findSlots(db)({
    ...wanted(providerId, query),
    start,
    id,
    before: to ? endOfDay(to) : 'infinity',
    count: limit + 1,
  });
  return toPage(
    found,
    limit,
    (row) => [row.start, row.id],
    (row) => presentFreeSlot(row, providerId, serviceType),
  );
}
