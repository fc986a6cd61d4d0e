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

const UNLINK_BATCH = 500;
/** How long a lapsed text message still keeps another with the same `once` from being sent. */
const SMS_KEPT_MS = 2 * DAY_MS;

export async function deleteSpentRows({ db }: Context): Promise<void> {
  const now = new Date();
  const expiring = [accessTokens, refreshTokens, devices, codeTallies, identificationFailures];
  for (const table of expiring) await db.delete(table).where(lte(table.expiresAt, now));
  await db.delete(signInCodes).where(lte(signInCodes.sentAt, after(now, -HOUR_MS)));
  await db.delete(smsOutbox).where(lte(smsOutbox.expiresAt, after(now, -SMS_KEPT_MS)));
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
