import type { Context } from '../../platform/context';
import type { JobPayloads } from '../../platform/jobs';
import { lockPeople } from '../people/lock';
import { announceChange } from './announce';
import { scheduleEnd } from './end-dates';
import { enqueueReport } from './report';
import { loadStanding } from './standing';

/** The merge has already moved the entries. This does what follows any change of one. */
export function followMerge(
  context: Context,
  { formerId, survivorId }: JobPayloads['consent.followMerge'],
): Promise<void> {
  return context.transact(async (tx) => {
    await lockPeople(tx, [formerId, survivorId]);
    for (const entry of (await loadStanding(tx.db, formerId)).entries) enqueueReport(tx, entry);
    const standing = await loadStanding(tx.db, survivorId);
    for (const entry of standing.entries) {
      enqueueReport(tx, entry);
      scheduleEnd(tx, entry, standing.now);
      await announceChange(tx, standing, entry.grantee);
    }
  });
}
