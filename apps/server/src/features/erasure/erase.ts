import { after, DAY_MS, MINUTE_MS } from '@portal/contract';
import { and, eq, gt, isNull, lte, max, sql } from 'drizzle-orm';
import { guardianshipHolds, personAndGuardians } from '../../db/guardianship';
import { erasures, users, visits, type ErasureRow } from '../../db/tables';
import type { Context } from '../../platform/context';
import type { OwedWork } from '../../platform/jobs/owed-work';
import type { Tx } from '../../platform/transaction';
import { deleteUser, endDevices } from '../accounts';
import { eraseCards } from '../billing';
import { eraseInbox } from '../inbox';
import { eraseCopy } from '../people';
import { eraseComplaints } from '../records';
import { eraseProblemTexts } from '../support';
import { lockHousehold } from './household';

/** Counted from the request. Nothing postpones an erasure beyond it. */
const LATEST_ERASURE_MS = 30 * DAY_MS;
const ABANDONED_AFTER_MS = 365 * DAY_MS;
/** Few enough that their transaction stays far inside the database's time limit. */
const SWEEP_BATCH = 50;

async function deleteAccount(tx: Tx, userId: string): Promise<void> {
  await endDevices(tx, userId);
  await eraseInbox(tx, userId);
  await eraseCards(tx, userId);
  await eraseProblemTexts(tx, userId);
  await deleteUser(tx, userId);
}

async function hasAccount(tx: Tx, personId: string): Promise<boolean> {
  return (await tx.db.$count(users, eq(users.personId, personId))) > 0;
}

async function erasePerson(tx: Tx, personId: string): Promise<void> {
  await eraseComplaints(tx, personId);
  await eraseCopy(tx, personId);
}

async function endOfComingVisits(tx: Tx, personId: string): Promise<Date | null> {
  const [last] = await tx.db
    .select({ end: max(visits.end) })
    .from(visits)
    .where(
      and(eq(visits.personId, personId), eq(visits.status, 'booked'), gt(visits.end, new Date())),
    );
  return last?.end ?? null;
}

/** Someone whom the erased account acted for stays while they or a guardian have an account. */
async function eraseDependant(tx: Tx, personId: string, requestedAt: Date): Promise<void> {
  const household = personAndGuardians(sql`${personId}::text`, guardianshipHolds(new Date()));
  if ((await tx.db.$count(users, eq(users.personId, household))) > 0) return;
  const latest = after(requestedAt, LATEST_ERASURE_MS);
  const visitsEnd = await endOfComingVisits(tx, personId);
  if (!visitsEnd || latest <= new Date()) return erasePerson(tx, personId);
  // Their doctor needs the name and the complaint until the visit is over.
  const dueAt = visitsEnd < latest ? visitsEnd : latest;
  await tx.db.insert(erasures).values({ personId, requestedAt, dueAt });
}

/** Visits, payments, consents and the access log are the national record, and stay. */
function erase(context: Context, { id, userId, personId, requestedAt }: ErasureRow): Promise<void> {
  return context.transact(async (tx) => {
    const [user] = userId ? await tx.db.select().from(users).where(eq(users.id, userId)) : [];
    const household = await lockHousehold(tx, personId, user?.dependantIds);
    if (userId) await tx.db.select().from(users).where(eq(users.id, userId)).for('update');
    const [owed] = await tx.db.delete(erasures).where(eq(erasures.id, id)).returning();
    // It was withdrawn meanwhile.
    if (!owed) return;
    if (owed.personId !== personId) throw new Error('the person was merged meanwhile');

    if (userId) await deleteAccount(tx, userId);
    if (!personId) return;
    if (!userId) return eraseDependant(tx, personId, requestedAt);
    if (await hasAccount(tx, personId)) return;
    await erasePerson(tx, personId);
    for (const other of household) {
      if (other !== personId) await eraseDependant(tx, other, requestedAt);
    }
  });
}

export const dueErasures: OwedWork<typeof erasures> = {
  name: 'erasure.erase',
  lane: 'local',
  table: erasures,
  columns: {
    key: erasures.id,
    dueAt: erasures.dueAt,
    lease: erasures.dueLease,
    failures: erasures.dueFailures,
  },
  leaseMs: MINUTE_MS,
  run: erase,
};

/** An unidentified account cannot ask for deletion, so one that is not used goes by itself. */
export function deleteAbandonedAccounts({ transact }: Context): Promise<void | 'more'> {
  return transact(async (tx) => {
    const abandoned = await tx.db
      .select({ id: users.id })
      .from(users)
      .where(
        and(
          isNull(users.personId),
          isNull(users.doctorId),
          isNull(users.deletionRequestedAt),
          lte(users.lastSeenAt, after(Date.now(), -ABANDONED_AFTER_MS)),
        ),
      )
      .limit(SWEEP_BATCH)
      .for('update', { skipLocked: true });
    for (const { id } of abandoned) await deleteAccount(tx, id);
    if (abandoned.length === SWEEP_BATCH) return 'more';
  });
}
