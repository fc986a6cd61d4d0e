import {
  after,
  endOfDay,
  PortalId,
  startOfDay,
  type api,
  type Page,
  type Visit,
} from '@portal/contract';
import { and, asc, desc, eq, gt, gte, lt, lte, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../../db/database';
import { visits } from '../../db/tables';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { CursorInstant, readCursor, toPage } from '../../platform/paging';
import type { Call } from '../../platform/route';
import { presentVisit } from './present';
import { LONGEST_VISIT_MS } from './schedule';
import { viewStatement, type ViewStatement } from './view';
import { viewerFor, type Viewer } from './viewer';

type Listing = Call<typeof api.listVisits>;

const Cursor = z.tuple([CursorInstant, PortalId]);
const LOWEST_ID = '00000000-0000-0000-0000-000000000000';
const value = sql.placeholder;
const statements = new Map<string, (db: Db) => ViewStatement>();

/** One prepared statement for each shape of list, so that each is planned along its own index. */
function pageStatement(
  owner: 'personId' | 'doctorId',
  ascending: boolean,
  { when, status }: Listing['query'],
): (db: Db) => ViewStatement {
  const name = `list_visits_${owner}_${ascending}_${when}_${Boolean(status)}`;
  const direction = ascending ? asc : desc;
  const beyond = ascending ? gt : lt;
  const prepared =
    statements.get(name) ??
    viewStatement(name, (query) =>
      query
        .where(
          and(
            eq(visits[owner], value('ownerId')),
            status && eq(visits.status, value('status')),
            // The near bound comes as the cursor: given both, the scan may begin at the wrong one.
            (ascending ? lt : gte)(visits.start, value('farBound')),
            when && (when === 'upcoming' ? gt : lte)(visits.end, value('now')),
            beyond(sql`(${visits.start}, ${visits.id})`, sql`(${value('start')}, ${value('id')})`),
          ),
        )
        .orderBy(direction(visits.start), direction(visits.id))
        .limit(value('limit')),
    );
  statements.set(name, prepared);
  return prepared;
}

/** From when, and before when, the listed visits start. */
function boundsOf({ when, day }: Listing['query'], now: Date): (Date | string)[] {
  if (day) return [startOfDay(day), endOfDay(day)];
  if (when === 'upcoming') return [after(now, -LONGEST_VISIT_MS), 'infinity'];
  return ['-infinity', when === 'past' ? now : 'infinity'];
}

async function ownerOf(
  context: Context,
  { caller, query }: Listing,
): Promise<{ ownerId: string; viewer: Viewer }> {
  if (caller.role === 'patient') {
    const ownerId = query.personId ?? caller.personId;
    return { ownerId, viewer: await viewerFor(context, caller, ownerId) };
  }
  if (query.personId) throw new Refusal('not_found');
  return { ownerId: caller.doctorId, viewer: { side: 'doctor', userId: caller.userId } };
}

export async function listVisits(context: Context, listing: Listing): Promise<Page<Visit>> {
  const { when, day, status, cursor, limit } = listing.query;
  const { ownerId, viewer } = await ownerOf(context, listing);
  const owner = viewer.side === 'doctor' ? 'doctorId' : 'personId';
  const ascending = when === 'upcoming' || day !== undefined;
  const now = new Date();
  const page = pageStatement(owner, ascending, listing.query)(context.db);
  const bounds = boundsOf(listing.query, now);
  const [nearBound, farBound] = ascending ? bounds : bounds.toReversed();
  const [start, id] = readCursor(cursor, Cursor) ?? [nearBound, LOWEST_ID];
  return toPage(
    await page.execute({ now, farBound, ownerId, status, start, id, limit: limit + 1 }),
    limit,
    ({ visit }) => [visit.start, visit.id],
    (view) => presentVisit(view, viewer, now),
  );
}
