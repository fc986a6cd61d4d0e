import { eq } from 'drizzle-orm';
import { users } from '../../db/tables';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import type { Tx } from '../../platform/transaction';
import { accountOpenTo, endDevices, type DeviceFilter, type DeviceKey } from './devices';
import { lockUser } from './link';

export function signOut(context: Context, device: DeviceKey): Promise<void> {
  const { userId, deviceId } = device;
  return context.transact(async (tx) => {
    await tx.db.update(users).set({ pushToken: null }).where(accountOpenTo(device));
    await endDevices(tx, userId, { onlyId: deviceId });
    tx.publish([`user:${userId}`], { kind: 'me', id: userId });
  });
}

/** A lost phone still receives the codes, so after this a code alone no longer opens the account. */
async function expelDevices(tx: Tx, userId: string, which?: DeviceFilter): Promise<number> {
  await lockUser(tx, userId);
  const count = await endDevices(tx, userId, which);
  if (count === 0) return 0;
  await tx.db.update(users).set({ provedAt: null, pushToken: null }).where(eq(users.id, userId));
  tx.publish([`user:${userId}`], { kind: 'me', id: userId });
  return count;
}

export async function signOutDevice(
  context: Context,
  caller: DeviceKey,
  deviceId: string,
): Promise<void> {
  if (deviceId === caller.deviceId) return signOut(context, caller);
  const which = { onlyId: deviceId };
  const count = await context.transact((tx) => expelDevices(tx, caller.userId, which));
  if (count === 0) throw new Refusal('not_found');
}

export async function signOutOthers(context: Context, caller: DeviceKey): Promise<void> {
  await context.transact((tx) => expelDevices(tx, caller.userId, { exceptId: caller.deviceId }));
}

/** Ends every device of an account, and gives their number. The next sign-in must identify. */
export function signOutEverywhere(context: Context, userId: string): Promise<number> {
  return context.transact(async (tx) => {
    await tx.db.update(users).set({ provedAt: null }).where(eq(users.id, userId));
    return expelDevices(tx, userId);
  });
}
