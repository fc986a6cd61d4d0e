import { inArray } from 'drizzle-orm';
import { consents } from '../../db/tables';
import type { Context } from '../../platform/context';
import type { JobPayloads } from '../../platform/jobs/catalogue';
import { lockPeople } from '../people';
import { announceChange } from './announce';
import { scheduleEnd } from './end-dates';
import { loadStanding } from './standing';

/** The merge has already moved the entries. This does what follows any change of one. */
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
    for (const entry of standing.entries) {
      scheduleEnd(tx, entry, standing.now);
      await announceChange(tx, standing, entry.grantee);
    }
  });
}
