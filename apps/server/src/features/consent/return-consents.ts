import { intersectScopes } from '@portal/contract';
import { and, eq, gte, inArray, isNotNull, isNull, lte, or, sql } from 'drizzle-orm';
import {
  accessLog,
  accessRequests,
  consents,
  visitSharings,
  type MergeRow,
  type VisitRow,
} from '../../db/tables';
import type { Tx } from '../../platform/transaction';
import { followersOf } from '../people';
import { announceToDoctor } from './announce';
import { sharingOf } from './decide';
import { isLimited, saveEntries } from './entries';
import { earliest } from './moments';
import { planChange } from './plan-change';
import { copyMarks, readStoredMarks } from './privacy-marks';
import { addSharing } from './sharings';
import { loadStanding } from './standing';

/**
 * Gives a record whose merge is undone its log, its choices, and what belongs to the visits that went
 * back to it. It then shows nobody more than it did before the merge, or than its own holder and
 * guardians have chosen since. Both people must be locked, and no account unlinked yet.
 */
export async function returnConsents(
  tx: Tx,
  merge: MergeRow,
  survivorId: string,
  returned: VisitRow[],
): Promise<void> {
  const restoredId = merge.formerId;
  const visitIds = returned.map(({ id }) => id);
  await restoreRevocations(tx, restoredId);
  await repeatFollowersRevocations(tx, merge, survivorId);
  await returnSharings(tx, restoredId, survivorId, returned);
  // A mark on an entry of the other record has no effect here.
  const hidden = (await readStoredMarks(tx.db, survivorId)).filter((mark) => mark.private);
  await copyMarks(tx.db, hidden, restoredId);
  await tx.db
    .update(accessRequests)
    .set({ personId: restoredId })
    .where(inArray(accessRequests.visitId, visitIds));
  // Lines written during the merge stay with the survivor, whose record was read.
  await tx.db
    .update(accessLog)
    .set({ personId: restoredId })
    .where(and(eq(accessLog.personId, survivorId), eq(accessLog.madeFor, restoredId)));
  for (const visit of returned) announceToDoctor(tx, visit);
}

/** Whoever the record had revoked or limited before the merge is revoked again. */
async function restoreRevocations(tx: Tx, restoredId: string): Promise<void> {
  const now = new Date();
  await tx.db
    .update(consents)
    .set({ state: 'revoked', version: sql`${consents.version} + 1`, changedAt: now, reportAt: now })
    .where(
      and(
        eq(consents.personId, restoredId),
        eq(consents.state, 'withdrawn'),
        isNotNull(consents.narrowedAt),
        or(isNull(consents.grantedAt), lte(consents.grantedAt, consents.narrowedAt)),
      ),
    );
}

/**
 * Whoever was revoked or limited by an account that came with the merge is revoked on the record
 * that this was meant for. The log tells those choices from the survivor's own, which must not travel.
 */
async function repeatFollowersRevocations(
  tx: Tx,
  merge: MergeRow,
  survivorId: string,
): Promise<void> {
  const { formerId, mergedAt } = merge;
  const lines = await tx.db
    .select()
    .from(accessLog)
    .where(
      and(
        eq(accessLog.personId, survivorId),
        isNull(accessLog.repeatOf),
        gte(accessLog.at, mergedAt),
        inArray(accessLog.kind, ['granted', 'revoked']),
        inArray(accessLog.actorPersonId, followersOf(merge)),
      ),
    )
    .orderBy(accessLog.id);
  const latest = new Map(lines.map((line) => [`${line.granteeType}~${line.granteeId}`, line]));
  for (const { granteeType: type, granteeId: id, kind, at, until, parts } of latest.values()) {
    if (!type || !id || (kind === 'granted' && !isLimited({ until, parts: parts ?? [] }))) continue;
    const standing = await loadStanding(tx.db, formerId, { about: { type, id } });
    const grantee = standing.grantee({ type, id });
    const { entry } = planChange(standing, grantee, { granted: false }, 'patient');
    const revocation = { ...entry, closedSince: earliest([entry.closedSince, at]) };
    await saveEntries(tx, [revocation], [revocation]);
  }
}

/**
 * The survivor's holder may have changed the sharing of these visits. So from now on it only limits
 * access, and to no more than the record had chosen before the merge.
 */
async function returnSharings(
  tx: Tx,
  restoredId: string,
  survivorId: string,
  returned: VisitRow[],
): Promise<void> {
  await tx.db
    .update(visitSharings)
    .set({ decidesAlone: false })
    .where(eq(visitSharings.personId, restoredId));
  const { choices } = await loadStanding(tx.db, restoredId);
  for (const { id, createdAt, doctorId } of returned) {
    const before = sharingOf({ id, createdAt, doctor: { id: doctorId } }, choices);
    const taken = await tx.db
      .delete(visitSharings)
      .where(and(eq(visitSharings.personId, survivorId), eq(visitSharings.visitId, id)))
      .returning();
    for (const sharing of taken.sort((one, other) => one.id - other.id)) {
      const scope = intersectScopes(sharing, before ?? sharing);
      await addSharing(tx, { ...sharing, ...scope, personId: restoredId, decidesAlone: false });
    }
  }
}
