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
import { canPractise } from '../../db/posts';
import { slots } from '../../db/tables';
import { CursorInstant, readPage } from '../../platform/http/paging';
import { earliestSlots, slotIsWanted, wanted, type Wanted } from './free-slots';
import { presentFreeSlot } from './present';

const Cursor = z.tuple([CursorInstant, NationalRef]);

interface Asked extends Wanted {
  earliest: Date;
  before: Date | 'infinity';
}

const asked = (name: keyof Asked | 'key0' | 'key1' | 'limit'): SQL =>
  sql`asked.${sql.identifier(name)}`;

const findSlots = statement((db) => {
  const condition = sql`${slotIsWanted(asked)}
    and ${canPractise(asked('providerId'), sql.placeholder('now'))}
    and (${slots.start}, ${slots.id}) > (greatest(${asked('key0')}, ${asked('earliest')}),
      case when ${asked('key0')} >= ${asked('earliest')} then ${asked('key1')} else '' end)
    and ${slots.start} < ${asked('before')}`;
  const query = db
    .select({ found: earliestSlots(condition, asked('limit')) })
    .from(
      sql`rows from (json_to_recordset(${sql.placeholder('all')}) as ("providerId" text,
        "serviceType" text, "serviceCode" text, "facilityId" text, price int, earliest timestamptz,
        before timestamptz, key0 timestamptz, key1 text, "limit" int)) with ordinality as asked`,
    )
    .orderBy(sql`ordinality`)
    .prepare('list_slots');
  return batched((all: readonly Asked[]) =>
    query.execute({ all: JSON.stringify(all), now: new Date() }),
  );
});

export function listSlots(
  db: Db,
  query: ParsedRequestOf<typeof api.listSlots>['query'],
): Promise<Page<Slot>> {
  const { providerId, serviceType, from, to } = query;
  const earliest = new Date(Math.max(Date.now() + 1, from ? startOfDay(from).getTime() : 0));
  const before = to ? endOfDay(to) : 'infinity';
  const filter = wanted(providerId, query);
  return readPage(query, {
    key: Cursor,
    first: [earliest, ''],
    read: async (page) => (await findSlots(db)({ earliest, before, ...filter, ...page })).found,
    keyOf: (row) => [row.start, row.id],
    present: (row) => presentFreeSlot(row, providerId, serviceType),
  });
}
