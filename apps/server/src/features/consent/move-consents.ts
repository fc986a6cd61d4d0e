import { ALL_PARTS, intersectScopes } from '@portal/contract';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import {
  accessLog,
  accessRequests,
  consents,
  outsideRefusals,
  visitSharings,
  type ConsentRow,
} from '../../db/tables';
import type { Context } from '../../platform/context';
import type { JobPayloads } from '../../platform/jobs/catalogue';
import type { Tx } from '../../platform/transaction';
import { lockPeople } from '../people';
import { announceChange } from './announce';
import { closesAt } from './decide';
import { saveEntries } from './entries';
import { earliest, latest } from './moments';
import { planWithdrawals } from './plan-change';
import { copyMarks, readStoredMarks } from './privacy-marks';
import { addSharing } from './sharings';
import { loadStanding } from './standing';

/**
 * Files a merged record's choices and log under its survivor. The former record keeps its sharings
 * and privacy marks as they are now, for the case that the merge is undone. Both people must be locked.
 */
export async function moveConsents(tx: Tx, formerId: string, survivorId: string): Promise<void> {
  await moveEntries(tx, formerId, survivorId);
  await copySharings(tx, formerId, survivorId);
  await copyMarks(tx.db, await readStoredMarks(tx.db, formerId), survivorId);
  await moveRefusals(tx, formerId, survivorId);
  await tx.db
    .update(accessRequests)
    .set({ personId: survivorId })
    .where(eq(accessRequests.personId, formerId));
  await tx.db
    .update(accessLog)
    .set({ personId: survivorId, madeFor: sql`coalesce(${accessLog.madeFor}, ${formerId})` })
    .where(eq(accessLog.personId, formerId));
  tx.enqueue('consent.followMerge', { formerId, survivorId });
}

/** Where both records have an entry for one grantee, only what both give remains. */
function combine(moved: ConsentRow, rival: ConsentRow): ConsentRow {
  const entry = {
    ...stricter(moved, rival),
    narrowedAt: latest([moved.narrowedAt, rival.narrowedAt]),
  };
  // Whoever left a facility while either record was closed to it stays closed out.
  const closedSince = earliest([closesAt(moved), closesAt(rival)]);
  return entry.state === 'revoked' ? { ...entry, closedSince } : entry;
}

function stricter(moved: ConsentRow, rival: ConsentRow): ConsentRow {
  if (moved.state === 'withdrawn') return rival;
  if (moved.state === 'revoked' && rival.state === 'revoked') {
    return moved.changedAt < rival.changedAt ? moved : rival;
  }
  if (rival.state === 'withdrawn' || moved.state === 'revoked') return moved;
  if (rival.state === 'revoked') return rival;

  const scope = intersectScopes(moved, rival);
  if (scope.parts.length === 0) return { ...moved, state: 'revoked', until: null };
  const endsFirst = moved.until !== null && (rival.until === null || moved.until < rival.until);
  const grantedAt = earliest([moved.grantedAt, rival.grantedAt]);
  return { ...(endsFirst ? moved : rival), ...scope, grantedAt };
}

async function moveEntries(tx: Tx, formerId: string, survivorId: string): Promise<void> {
  const former = await loadStanding(tx.db, formerId);
  if (former.entries.length === 0) return;
  const { choices } = await loadStanding(tx.db, survivorId);
  const entries = former.entries.map((entry) => {
    const rival = choices.entry(entry.granteeType, entry.granteeId);
    const version = (rival?.version ?? 0) + 1;
    return { ...(rival ? combine(entry, rival) : entry), personId: survivorId, version };
  });
  await saveEntries(tx, entries, []);
  await withdrawUnderRevokedFacilities(tx, survivorId);
  // Should the merge be undone, `narrowedAt` then tells which entries were revocations, or grants
  // that gave less than a visit does by itself.
  const narrowedAt = sql`case
    when state = 'revoked' then changed_at
    when until is not null or cardinality(parts) < ${ALL_PARTS.length}
      then greatest(changed_at, granted_at, narrowed_at)
    else narrowed_at end`;
  await tx.db
    .update(consents)
    .set({ state: 'withdrawn', until: null, narrowedAt })
    .where(and(eq(consents.personId, formerId), ne(consents.state, 'withdrawn')));
}

/** A facility revoked under one record withdraws its doctors' earlier grants under the other. */
async function withdrawUnderRevokedFacilities(tx: Tx, survivorId: string): Promise<void> {
  const standing = await loadStanding(tx.db, survivorId);
  const withdrawn = standing.entries
    .filter(({ granteeType, state }) => granteeType === 'facility' && state === 'revoked')
    .flatMap(({ granteeId, narrowedAt, changedAt }) =>
      planWithdrawals(standing, granteeId).filter(
        ({ grantedAt }) => !grantedAt || grantedAt < (narrowedAt ?? changedAt),
      ),
    );
  const once = new Map(withdrawn.map((entry) => [entry.granteeId, entry]));
  if (once.size > 0) await saveEntries(tx, [...once.values()], []);
}

async function copySharings(tx: Tx, formerId: string, survivorId: string): Promise<void> {
  const sharings = await tx.db
    .select()
    .from(visitSharings)
    .where(eq(visitSharings.personId, formerId))
    .orderBy(visitSharings.id);
  for (const sharing of sharings) await addSharing(tx, { ...sharing, personId: survivorId });
}

async function moveRefusals(tx: Tx, formerId: string, survivorId: string): Promise<void> {
  const refusals = await tx.db
    .delete(outsideRefusals)
    .where(eq(outsideRefusals.personId, formerId))
    .returning();
  if (refusals.length === 0) return;
  await tx.db
    .insert(outsideRefusals)
    .values(refusals.map((refusal) => ({ ...refusal, personId: survivorId })))
    .onConflictDoNothing();
}

/** Does for the moved entries what follows any change of one: reports and live updates. */
export function followMerge(
  context: Context,
  { formerId, survivorId }: JobPayloads['consent.followMerge'],
): Promise<void> {
  return context.transact(async (tx) => {
    await lockPeople(tx, [formerId, survivorId]);
    await tx.db
      .update(consents)
      .set({ reportAt: new Date() })
      .where(inArray(consents.personId, [formerId, survivorId]));
    const standing = await loadStanding(tx.db, survivorId);
    const doctors = standing.visits.map(({ doctor }) => doctor);
    announceChange(tx, standing, doctors);
  });
}
