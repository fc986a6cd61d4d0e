import { after, DAY_MS, MINUTE_MS } from '@portal/contract';
import { and, eq, isNull, sql, type Placeholder } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import { statement } from '../../db/database';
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

function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

function sealed(settings: Settings, random: string): string {
  return `${random}.${keyedHash(settings, 'seal', random).slice(0, SEAL_LENGTH)}`;
}

/** Whether the portal issued this access token, however long ago. It proves nothing more. */
export function wasIssued(settings: Settings, accessToken: string): boolean {
  return accessToken === sealed(settings, accessToken.split('.')[0] ?? '');
}

const storeTokens = statement((db) => {
  const rowOf = (kind: string): Record<'hash' | 'deviceId' | 'expiresAt', Placeholder> => ({
    hash: sql.placeholder(`${kind}Hash`),
    deviceId: sql.placeholder('deviceId'),
    expiresAt: sql.placeholder(`${kind}ExpiresAt`),
  });
  const markUsed = db
    .update(refreshTokens)
    .set({ firstUsedAt: sql`${sql.placeholder('now')}` })
    .where(
      and(
        eq(refreshTokens.hash, sql.placeholder('replacedHash')),
        isNull(refreshTokens.firstUsedAt),
      ),
    );
  const addRefresh = db.insert(refreshTokens).values(rowOf('refresh')).onConflictDoNothing();
  return db
    .with(db.$with('used').as(markUsed), db.$with('added').as(addRefresh))
    .insert(accessTokens)
    .values(rowOf('access'))
    .prepare('store_tokens');
});

/** A refresh token's successor is derived from it, so a retry after a lost reply gets the same one. */
export function successorOf(settings: Settings, refreshToken: string): string {
  return keyedHash(settings, 'successor', refreshToken);
}

/** Gives a device its first tokens, or those that follow the refresh token that it has `presented`. */
export async function issueTokens(
  tx: Tx,
  settings: Settings,
  deviceId: string,
  presented?: string,
): Promise<Tokens> {
  const now = new Date();
  const accessToken = sealed(settings, randomToken());
  const refreshToken = presented ? successorOf(settings, presented) : randomToken();
  await storeTokens(tx.db).execute({
    deviceId,
    now,
    accessHash: keyedHash(settings, 'access', accessToken),
    accessExpiresAt: after(now, ACCESS_LIFE_MS),
    refreshHash: keyedHash(settings, 'refresh', refreshToken),
    refreshExpiresAt: after(now, REFRESH_LIFE_MS),
    replacedHash: presented ? keyedHash(settings, 'refresh', presented) : null,
  });
  return { accessToken, refreshToken };
}
