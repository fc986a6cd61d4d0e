import { after, SECOND_MS } from '@portal/contract';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { devices, refreshTokens } from '../../db/tables';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { presentUser, readAccount } from './account';
import { endDevices, isSignedIn, recordUse, type DeviceKey } from './devices';
import { reviewedAccount } from './link';
import { keyedHash } from './secrets';
import { issueTokens, REFRESH_LIFE_MS } from './tokens';
import type { SignIn } from './verify-code';

/** How long a token still works after its successor was first used. */
const OVERLAP_MS = 60 * SECOND_MS;

export async function deviceOf(
  { db, settings }: Context,
  refreshToken: string | undefined,
): Promise<DeviceKey | undefined> {
  if (!refreshToken) return undefined;
  const [device] = await db
    .select({ deviceId: devices.id, userId: devices.userId })
    .from(refreshTokens)
    .innerJoin(devices, eq(devices.id, refreshTokens.deviceId))
    .where(
      and(
        eq(refreshTokens.hash, keyedHash(settings, 'refresh', refreshToken)),
        gt(refreshTokens.expiresAt, new Date()),
        isSignedIn(new Date()),
      ),
    );
  return device;
}

/** The successor is derived from the token, so a retry after a lost reply gets the same one. */
export async function refresh(context: Context, device: DeviceKey, token: string): Promise<SignIn> {
  const { settings } = context;
  const { deviceId, userId } = device;
  await reviewedAccount(context, userId);
  const successor = keyedHash(settings, 'successor', token);

  const signIn = await context.transact(async (tx) => {
    const now = new Date();
    await recordUse(tx, device);
    const [renewed] = await tx.db
      .update(devices)
      .set({ expiresAt: after(now, REFRESH_LIFE_MS) })
      .where(and(eq(devices.id, deviceId), eq(devices.userId, userId)))
      .returning();
    if (!renewed) return null;

    const [next] = await tx.db
      .select({ firstUsedAt: refreshTokens.firstUsedAt })
      .from(refreshTokens)
      .where(eq(refreshTokens.hash, keyedHash(settings, 'refresh', successor)));
    if (next?.firstUsedAt && after(next.firstUsedAt, OVERLAP_MS) < now) {
      // Two parties hold this device's tokens, and nothing says which is the thief.
      await endDevices(tx, userId, eq(devices.id, deviceId));
      return null;
    }

    const presented = eq(refreshTokens.hash, keyedHash(settings, 'refresh', token));
    await tx.db
      .update(refreshTokens)
      .set({ firstUsedAt: now })
      .where(and(presented, isNull(refreshTokens.firstUsedAt)));
    const tokens = await issueTokens(tx, settings, deviceId, successor);
    // Read while the device is locked, so that the link is the one for which it is identified.
    return { ...tokens, user: presentUser(settings, await readAccount(tx.db, userId), renewed) };
  });
  if (!signIn) throw new Refusal('unauthorized');
  return signIn;
}
