import { and, eq, gte } from 'drizzle-orm';
import { privateEntries, visitSharings, type ConsentRow } from '../../db/tables';
import type { Tx } from '../../platform/transaction';
import { announceChange } from './announce';
import { isLive } from './decide';
import { isLimited, saveEntries } from './entries';
import { loadStanding, type Entry } from './standing';

/**
 * A grant that limited a doctor, lifted a revocation or may have replaced a visit's sharing must not
 * give way to a visit's own access.
 */
function ended(grant: ConsentRow, now: Date, mayHaveReplacedSharing: boolean): ConsentRow {
  const over = { ...grant, until: null, version: grant.version + 1, changedAt: now };
  return isLimited(grant) || grant.narrowedAt !== null || mayHaveReplacedSharing
    ? { ...over, state: 'revoked', narrowedAt: now }
    : { ...over, state: 'withdrawn' };
}

/**
 * When a merge is undone, ends the survivor's grants that the other record's holder made: those that
 * the merge brought, and any made from `foreignSince` on. Sharings made since then share
 * nothing, since the choices that they replaced are not kept. What that holder may have made visible
 * is private again.
 */
export async function endForeignGrants(
  tx: Tx,
  restoredId: string,
  survivorId: string,
  foreignSince: Date | null,
): Promise<void> {
  const restored = await loadStanding(tx.db, restoredId);
  const standing = await loadStanding(tx.db, survivorId);
  const wasBrought = ({ granteeType, granteeId, grantedAt }: Entry): boolean =>
    grantedAt !== null &&
    grantedAt.getTime() === restored.choices.entry(granteeType, granteeId)?.grantedAt?.getTime();
  const wasMadeSince = ({ grantedAt }: Entry): boolean =>
    grantedAt !== null && foreignSince !== null && grantedAt >= foreignSince;
  const hasVisit = ({ grantee }: Entry): boolean =>
    grantee.type === 'doctor' && standing.visitsOf(grantee).length > 0;
  const entries = standing.entries
    .filter((entry) => isLive(entry, standing.now) && (wasBrought(entry) || wasMadeSince(entry)))
    .map((grant) => ended(grant, standing.now, wasMadeSince(grant) && hasVisit(grant)));
  await saveEntries(tx, entries, entries);
  if (foreignSince) {
    await tx.db
      .update(visitSharings)
      .set({ parts: [], includePrivate: false, decidesAlone: false })
      .where(
        and(eq(visitSharings.personId, survivorId), gte(visitSharings.chosenAt, foreignSince)),
      );
    // A mark has no date, so the survivor's own earlier ones go too.
    await tx.db
      .delete(privateEntries)
      .where(and(eq(privateEntries.personId, survivorId), eq(privateEntries.private, false)));
  }
  const doctors = standing.visits.map(({ doctor }) => doctor);
  announceChange(tx, standing, doctors);
}
