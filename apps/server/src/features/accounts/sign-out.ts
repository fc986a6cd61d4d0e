import { eq } from 'drizzle-orm';
import { devices, users } from '../../db/tables';
import type { Context } from '../../platform/context';
import { authenticate } from './authenticate';
import { endDevices } from './devices';
import { deviceOf } from './refresh';

/** Either token names the device. One that names none has nothing left to end. */
export async function signOut(
  context: Context,
  refreshToken: string | undefined,
  accessToken: string | null,
): Promise<void> {
  const device =
    (refreshToken && (await deviceOf(context, refreshToken))) ||
    (accessToken && (await authenticate(context, accessToken)));
  if (!device) return;
  await context.transact(async (tx) => {
    await tx.db.update(users).set({ pushToken: null }).where(eq(users.id, device.userId));
    await endDevices(tx, device.userId, eq(devices.id, device.deviceId));
  });
}
