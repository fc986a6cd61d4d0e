import { after, DAY_MS, MINUTE_MS } from '@portal/contract';
import { randomBytes } from 'node:crypto';
import { accessTokens, refreshTokens } from '../../db/tables';
import type { Settings } from '../../platform/config/settings';
import type { Tx } from '../../platform/transaction';
import { keyedHash } from './secrets';

const ACCESS_LIFE_MS = 15 * MINUTE_MS;
export const REFRESH_LIFE_MS = 30 * DAY_MS;

const SEAL_LENGTH = 16;

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

function sealed(settings: Settings, random: string): string {
  return `${random}.${keyedHash(settings, 'seal', random).slice(0, SEAL_LENGTH)}`;
}

/** Whether the portal issued this access token, however long ago. It proves nothing more. */
export function wasIssued(settings: Settings, accessToken: string): boolean {
  return accessToken === sealed(settings, accessToken.split('.')[0] ?? '');
}

/** Stores a new access token, and the refresh token unless it is being handed out again. */
export async function issueTokens(
  tx: Tx,
  settings: Settings,
  deviceId: string,
  refreshToken: string,
): Promise<Tokens> {
  const accessToken = sealed(settings, randomToken());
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
