import { after, SECOND_MS } from '@portal/contract';
import { and, eq, gt, sql } from 'drizzle-orm';
import { isAskedFor, lookUp } from '../../db/batch';
import { statement } from '../../db/database';
import { together } from '../../db/pipeline';
import { placeholdersOf } from '../../db/placeholders';
import { devices, refreshTokens } from '../../db/tables';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { presentUser, readAccount } from './account';
import { endDevices, isKeyedDevice, isSignedIn, recordUse, type DeviceKey } from './devices';
import { reviewedAccount } from './link';
import { keyedHash } from './secrets';
import { issueTokens, REFRESH_LIFE_MS, successorOf } from './tokens';
import type { SignIn } from './verify-code';

/** How long a token still works after its successor was first used. */
const OVERLAP_MS = 60 * SECOND_MS;

const findHolder = lookUp(
  (db) => {
    const now = sql.placeholder('now');
    const query = db
      .select({
        hash: refreshTokens.hash,
        device: { deviceId: devices.id, userId: devices.userId },
      })
      .from(refreshTokens)
      .innerJoin(devices, eq(devices.id, refreshTokens.deviceId))
      .where(and(isAskedFor(refreshTokens.hash), gt(refreshTokens.expiresAt, now), isSignedIn(now)))
      .prepare('find_refreshing_device');
    return { execute: (values) => query.execute({ ...values, now: new Date() }) };
  },
  ({ hash }) => hash,
);

export async function deviceOf(
  { db, settings }: Context,
  refreshToken: string | undefined,
): Promise<DeviceKey | undefined> {
  if (!refreshToken) return undefined;
  return (await findHolder(db, keyedHash(settings, 'refresh', refreshToken)))?.device;
}

const renewDevice = statement((db) => {
  const successorsFirstUse = db
    .select({ at: refreshTokens.firstUsedAt })
    .from(refreshTokens)
    .where(eq(refreshTokens.hash, sql.placeholder('successorHash')));
  return db
    .update(devices)
    .set(placeholdersOf(devices, ['expiresAt']))
    .where(isKeyedDevice)
    .returning({
      identified: devices.identified,
      supersededAt: sql<Date | null>`${successorsFirstUse}`.mapWith(refreshTokens.firstUsedAt),
    })
    .prepare('renew_device');
});

export async function refresh(context: Context, device: DeviceKey, token: string): Promise<SignIn> {
  const { settings } = context;
  const { deviceId, userId } = device;
  await reviewedAccount(context, userId);
  const successorHash = keyedHash(settings, 'refresh', successorOf(settings, token));

  const signIn = await context.transact(async (tx) => {
    const now = new Date();
    const expiresAt = after(now, REFRESH_LIFE_MS);
    const [, [renewed], account] = await together([
      recordUse(tx, device),
      renewDevice(tx.db).execute({ deviceId, userId, expiresAt, successorHash }),
      // Read while the device is locked, so that the link is the one for which it is identified.
      readAccount(tx.db, userId),
    ]);
    if (!renewed) return null;
    if (renewed.supersededAt && after(renewed.supersededAt, OVERLAP_MS) < now) {
      // Two parties hold this device's tokens, and nothing says which is the thief.
      await endDevices(tx, userId, { onlyId: deviceId });
      return null;
    }

    const tokens = await issueTokens(tx, settings, deviceId, token);
    return { ...tokens, user: presentUser(settings, account, renewed) };
  });
  if (!signIn) throw new Refusal('unauthorized');
  return signIn;
}
