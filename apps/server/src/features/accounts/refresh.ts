import { after, SECOND_MS } from '@portal/contract';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { devices, refreshTokens, users } from '../../db/tables';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { presentUser } from './account';
import { endDevices, issueTokens, REFRESH_LIFE_MS } from './devices';
import { reviewedAccount } from './link';
import { keyedHash } from './secrets';
import type { SignIn } from './verify-code';

/** How long a token still works after its successor was first used. */
const OVERLAP_MS = 60 * SECOND_MS;

export interface Device {
  deviceId: string;
  userId: string;
}

export async function deviceOf(
  { db, settings }: Context,
  refreshToken: string,
): Promise<Device | undefined> {
  const [device] = await db
    .select({ deviceId: devices.id, userId: devices.userId })
    .from(refreshTokens)
    .innerJoin(devices, eq(devices.id, refreshTokens.deviceId))
    .where(
      and(
        eq(refreshTokens.hash, keyedHash(settings, 'refresh', refreshToken)),
        gt(refreshTokens.expiresAt, new Date()),
      ),
    );
  return device;
}

/** The successor is derived from the token, so a retry after a lost reply gets the same one. */
export async function refresh(context: Context, token: string | undefined): Promise<SignIn> {
  const { settings } = context;
  const device = token && (await deviceOf(context, token));
  if (!device) throw new Refusal('unauthorized');
  const { deviceId, userId } = device;
  const account = await reviewedAccount(context, userId);
  if (!account) throw new Refusal('unauthorized');
  const successor = keyedHash(settings, 'successor', token);

  const tokens = await context.transact(async (tx) => {
    const now = new Date();
    await tx.db.update(users).set({ lastSeenAt: now }).where(eq(users.id, userId));
    const { rowCount: stillSignedIn } = await tx.db
      .update(devices)
      .set({ expiresAt: after(now, REFRESH_LIFE_MS) })
      .where(eq(devices.id, deviceId));
    if (!stillSignedIn) return null;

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
    return issueTokens(tx, settings, deviceId, successor);
  });
  if (!tokens) throw new Refusal('unauthorized');
  return { ...tokens, user: presentUser(settings, account) };
}
