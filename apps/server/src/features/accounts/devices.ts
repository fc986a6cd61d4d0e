import { after } from '@portal/contract';
import { and, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { associations, devices, users } from '../../db/tables';
import type { Settings } from '../../platform/config/settings';
import type { Tx } from '../../platform/transaction';
import { issueTokens, randomToken, REFRESH_LIFE_MS, type Tokens } from './tokens';

/** One sign-in of an account. */
export interface DeviceKey {
  deviceId: string;
  userId: string;
}

/** The device in scope has neither gone unused nor outlasted the proof that let it in. */
export function isSignedIn(at: Date | Placeholder): SQL {
  return sql`least(${devices.expiresAt}, ${devices.trustedUntil}) > ${at}`;
}

export async function startDevice(
  tx: Tx,
  settings: Settings,
  device: Pick<
    typeof devices.$inferSelect,
    'id' | 'userId' | 'kind' | 'identified' | 'trustedUntil'
  >,
): Promise<Tokens> {
  const signedInAt = new Date();
  const expiresAt = after(signedInAt, REFRESH_LIFE_MS);
  await tx.db.insert(devices).values({ ...device, signedInAt, expiresAt });
  return issueTokens(tx, settings, device.id, randomToken());
}

/**
 * Ends the tokens and sockets of an account's devices: all of them, or those that match `which`.
 * Gives how many there were.
 */
export async function endDevices(tx: Tx, userId: string, which?: SQL): Promise<number> {
  const ended = await tx.db
    .delete(devices)
    .where(and(eq(devices.userId, userId), which))
    .returning({ id: devices.id });
  tx.disconnect(ended.map(({ id }) => `device:${id}` as const));
  return ended.length;
}

/** Matches the device's row of `users`, unless it is linked and the device is not identified. */
export function accountOpenTo({ userId, deviceId }: DeviceKey): SQL {
  return sql`${users.id} = ${userId} and (
    (${users.personId} is null and ${users.doctorId} is null) or
    exists (select from ${devices} where ${devices.id} = ${deviceId} and ${devices.identified}))`;
}

/** Keeps the account from going dormant, and remembers whom its person acts for by now. */
export async function recordUse(tx: Tx, device: DeviceKey): Promise<void> {
  const dependantIds = sql`array(select unnest(${users.dependantIds}) union
    select ${associations.personId} from ${associations}
    where ${associations.guardianPersonId} = ${users.personId})`;
  await tx.db
    .update(users)
    .set({ lastSeenAt: new Date(), dependantIds })
    .where(accountOpenTo(device));
}
