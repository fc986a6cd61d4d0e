import { after, DAY_MS, erasureDeadline } from '@portal/contract';
import { and, eq, isNull, lte } from 'drizzle-orm';
import { associations, users, visits } from '../../db/tables';
import type { Context } from '../../platform/context';
import type { JobPayloads } from '../../platform/jobs/catalogue';
import type { Tx } from '../../platform/transaction';
import { endDevices } from '../accounts';
import { eraseCards } from '../billing';
import { eraseInbox } from '../inbox';
import { eraseCopy } from '../people';
import { eraseComplaints } from '../records';
import { eraseProblemTexts } from '../support';
import { lockHousehold } from './household';

const ABANDONED_AFTER_MS = 365 * DAY_MS;
const SWEEP_BATCH = 500;

async function deleteAccount(tx: Tx, userId: string): Promise<void> {
  await endDevices(tx, userId);
  await eraseInbox(tx, userId);
  await eraseCards(tx, userId);
  await eraseProblemTexts(tx, userId);
  await tx.db.delete(users).where(eq(users.id, userId));
}

async function hasAccount(tx: Tx, personId: string): Promise<boolean> {
  return (await tx.db.$count(users, eq(users.personId, personId))) > 0;
}

/** Whether an account or a doctor still needs the details of someone the erased account acted for. */
async function isNeeded(tx: Tx, personId: string): Promise<boolean> {
  const booked = and(eq(visits.personId, personId), eq(visits.status, 'booked'));
  return (
    (await hasAccount(tx, personId)) ||
    (await tx.db.$count(associations, eq(associations.personId, personId))) > 0 ||
    (await tx.db.$count(visits, booked)) > 0
  );
}

async function erasePerson(tx: Tx, personId: string): Promise<void> {
  await eraseComplaints(tx, personId);
  await eraseCopy(tx, personId);
}

/** Visits, payments, consents and the access log are the national record, and stay. */
export function erase(
  context: Context,
  { userId, personId }: JobPayloads['erasure.erase'],
): Promise<void> {
  return context.transact(async (tx) => {
    const household = await lockHousehold(tx, personId);
    const [user] = await tx.db.select().from(users).where(eq(users.id, userId)).for('update');
    if (!user?.deletionRequestedAt || erasureDeadline(user.deletionRequestedAt) > new Date())
      return;

    await deleteAccount(tx, userId);
    if (!personId || (await hasAccount(tx, personId))) return;
    await erasePerson(tx, personId);
    for (const id of household) {
      if (id !== personId && !(await isNeeded(tx, id))) await erasePerson(tx, id);
    }
  });
}

/** An unidentified account cannot ask for deletion, so one that is not used goes by itself. */
export async function deleteAbandonedAccounts({ transact }: Context): Promise<void> {
  await transact(async (tx) => {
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
  });
}
