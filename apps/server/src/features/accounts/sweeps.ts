import { after, DAY_MS, HOUR_MS } from '@portal/contract';
import { and, eq, isNotNull, lte, not, or, sql } from 'drizzle-orm';
import {
  accessTokens,
  codeTallies,
  devices,
  doctors,
  identificationFailures,
  refreshTokens,
  signInCodes,
  smsOutbox,
  users,
} from '../../db/tables';
import type { Context } from '../../platform/context';
import { dormantBefore, unlinkIfLapsed } from './link';

const DELETE_BATCH = 5000;
const UNLINK_BATCH = 500;
/** How long a lapsed text message still keeps another with the same `once` from being sent. */
const SMS_KEPT_MS = 2 * DAY_MS;

/**
 * Deletes a batch at a time. After a long stop, one statement for all that has expired would run into
 * the database's time limit at every try.
 */
export async function deleteSpentRows({ db }: Context): Promise<void | 'more'> {
  const now = new Date();
  // Tokens go before their devices, whose deletion would otherwise take them along without a bound.
  const expiring = [accessTokens, refreshTokens, devices, codeTallies, identificationFailures];
  const spent = [
    ...expiring.map((table) => ({ table, which: lte(table.expiresAt, now) })),
    { table: signInCodes, which: lte(signInCodes.sentAt, after(now, -HOUR_MS)) },
    { table: smsOutbox, which: lte(smsOutbox.expiresAt, after(now, -SMS_KEPT_MS)) },
  ];
  for (const { table, which } of spent) {
    const batch = sql`select ctid from ${table} where ${which}
      limit ${DELETE_BATCH} for update skip locked`;
    const { rowCount } = await db.delete(table).where(sql`ctid = any(array(${batch}))`);
    if (rowCount === DELETE_BATCH) return 'more';
  }
}

/** Unlinks dormant accounts, and doctors whom the directory has closed or given another phone. */
export async function unlinkLapsedAccounts(context: Context): Promise<void> {
  const { db } = context;
  const linked = or(isNotNull(users.personId), isNotNull(users.doctorId));
  const dormant = await db
    .select({ id: users.id })
    .from(users)
    .where(and(linked, lte(users.lastSeenAt, dormantBefore())))
    .limit(UNLINK_BATCH);
  const formerDoctors = await db
    .select({ id: users.id })
    .from(users)
    .innerJoin(doctors, eq(doctors.id, users.doctorId))
    .where(
      and(
        isNotNull(users.doctorId),
        or(not(doctors.active), sql`${users.phone} <> all(${doctors.phones})`),
      ),
    );
  for (const { id } of [...dormant, ...formerDoctors]) await unlinkIfLapsed(context, id);
}

export async function reviewLink(
  context: Context,
  { personId }: { personId: string },
): Promise<void> {
  const [user] = await context.db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.personId, personId));
  if (user) await unlinkIfLapsed(context, user.id);
}
