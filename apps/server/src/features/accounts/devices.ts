import { after, DAY_MS, MINUTE_MS } from '@portal/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import { randomBytes, randomUUID } from 'node:crypto';
import { accessTokens, devices, refreshTokens } from '../../db/tables';
import type { Settings } from '../../platform/config/settings';
import type { Tx } from '../../platform/transaction';
import { keyedHash } from './secrets';

const ACCESS_LIFE_MS = 15 * MINUTE_MS;
export const REFRESH_LIFE_MS = 30 * DAY_MS;

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Stores a new access token, and the refresh token unless it is being handed out again. */
export async function issueTokens(
  tx: Tx,
  settings: Settings,
  deviceId: string,
  refreshToken: string,
): Promise<Tokens> {
  const accessToken = randomToken();
  await tx.db.insert(accessTokens).values({
    hash: keyedHash(settings, 'access', accessToken),
    deviceId,
    expiresAt: after(Date.now(), ACCESS_LIFE_MS),
  });
  await tx.db
    .insert(refreshTokens)
    .values({
      hash: keyedHash(settings, 'refresh', refreshToken),
      deviceId,
      expiresAt: after(Date.now(), REFRESH_LIFE_MS),
    })
    .onConflictDoNothing();
  return { accessToken, refreshToken };
}

export async function startDevice(tx: Tx, settings: Settings, userId: string): Promise<Tokens> {
  const id = randomUUID();
  const signedInAt = new Date();
  const expiresAt = after(signedInAt, REFRESH_LIFE_MS);
  await tx.db.insert(devices).values({ id, userId, signedInAt, expiresAt });
  return issueTokens(tx, settings, id, randomToken());
}

/** Ends the tokens and sockets of an account's devices: all of them, or those that match `which`. */
export async function endDevices(tx: Tx, userId: string, which?: SQL): Promise<void> {
  const ended = await tx.db
    .delete(devices)
    .where(and(eq(devices.userId, userId), which))
    .returning({ id: devices.id });
  tx.disconnect(ended.map(({ id }) => `device:${id}` as const));
}
