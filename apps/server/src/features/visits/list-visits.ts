import {
  after,
  CLOSING_TIME_MS,
  endOfDay,
  startOfDay,
  type api,
  type Page,
  type Visit,
  LONGEST_VISIT_MS,
} from '@portal/contract';
import { and, eq, gte, lt, not, sql } from 'drizzle-orm';
import { hiddenFromPlanner } from '../../db/batch';
import type { Db } from '../../db/database';
import { visits } from '../../db/tables';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { InstantAndId, keyset, LOWEST_ID, pageLimit, readPage } from '../../platform/http/paging';
import type { Call } from '../../platform/http/route';
import { findPatients } from './find-patients';
import { presentVisit } from './present';
import { viewStatement, type ViewStatement } from './view';
import { viewerAs, viewerFor, type Viewer } from './viewer';

type Listing = Call<typeof api.listVisits>;

const value = sql.placeholder;
const isUpcoming = sql`(${visits.end} > ${value('now')}
  or (${visits.status} = 'booked' and ${visits.end} > ${value('openSince')}))`;
const statements = new Map<string, (db: Db) => ViewStatement>();

/** One prepared statement for each shape of list, so that each is planned along its own index. */
function pageStatement(
  owner: 'personId' | 'doctorId',
  ascending: boolean,
  { when, status, q }: Listing['query'],
): (db: Db) => ViewStatement {
  const name = `list_visits_${owner}_${ascending}_${when}_${Boolean(status)}_${Boolean(q)}`;
  const prepared =
    statements.get(name) ??
    viewStatement(name, (query) => {
      const { beyondCursor, order } = keyset(ascending ? 'asc' : 'desc', visits.start, visits.id);
      return query
        .where(
          and(
            eq(visits[owner], hiddenFromPlanner('ownerId', 'text')),
            status && eq(visits.status, value('status')),
            q ? sql`${visits.personId} = any(${value('patientIds')}::text[])` : undefined,
            // The near bound comes as the cursor: given both, the scan may begin at the wrong one.
            (ascending ? lt : gte)(visits.start, hiddenFromPlanner('farBound', 'timestamptz')),
            when && (when === 'upcoming' ? isUpcoming : not(isUpcoming)),
            beyondCursor,
          ),
        )
        .orderBy(...order)
        .limit(pageLimit);
    });
  statements.set(name, prepared);
  return prepared;
}

/** From when, and before when, the listed visits start. */
function boundsOf({ when, day }: Listing['query'], now: Date): (Date | string)[] {
  if (day) return [startOfDay(day), endOfDay(day)];
  if (when === 'upcoming') return [after(now, -LONGEST_VISIT_MS - CLOSING_TIME_MS), 'infinity'];
  return ['-infinity', when === 'past' ? now : 'infinity'];
}

async function ownerOf(
  context: Context,
  { caller, query }: Listing,
): Promise<{ ownerId: string; viewer: Viewer }> {
  if (caller.role === 'patient') {
    if (query.q) throw new Refusal('invalid_input', { field: 'q' });
    const ownerId = query.personId ?? caller.personId;
    return { ownerId, viewer: await viewerFor(context, caller, ownerId) };
  }
  if (query.personId) throw new Refusal('not_found');
  return { ownerId: caller.doctorId, viewer: viewerAs('doctor', context, caller) };
}

export async function listVisits(context: Context, listing: Listing): Promise<Page<Visit>> {
  const { when, day, status, q } = listing.query;
  const { ownerId, viewer } = await ownerOf(context, listing);
  const owner = viewer.side === 'doctor' ? 'doctorId' : 'personId';
  const ascending = when === 'upcoming' || day !== undefined;
  const now = new Date();
  const statement = pageStatement(owner, ascending, listing.query)(context.db);
  const bounds = boundsOf(listing.query, now);
  const [nearBound, farBound] = ascending ? bounds : bounds.toReversed();
  const openSince = after(now, -CLOSING_TIME_MS);
  const patientIds = q ? await findPatients(context.db, ownerId, q) : [];
  return readPage(listing.query, {
    key: InstantAndId,
    first: [nearBound, LOWEST_ID],
    read: (page) =>
      statement.execute({ now, openSince, farBound, ownerId, status, patientIds, ...page }),
    keyOf: ({ visit }) => [visit.start, visit.id],
    present: (view) => presentVisit(view, viewer, now),
  });
}
