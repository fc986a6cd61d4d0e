import { after, DAY_MS, dayOf, screens } from '@portal/contract';
import { and, eq, ne, sql } from 'drizzle-orm';
import { statement } from '../../db/database';
import { devices } from '../../db/tables';
import type { Tx } from '../../platform/transaction';
import { causedBy, notifyUser } from '../inbox';
import { isSignedIn, type DeviceKey } from './devices';
import { createSmsOutbox } from './sms-outbox';

export const accountSms = createSmsOutbox('accounts', {
  // It tells of something that happened, so it stays true.
  'accountNotices.claimRefusedSms': async () => true,
});

/** Tells an account, at most once a day, that another phone gave its person's ID. */
export async function announceRefusedClaim(tx: Tx, userId: string): Promise<void> {
  const once = `claim-refused:${dayOf(Date.now())}`;
  await notifyUser(tx, userId, {
    kind: 'consent',
    key: 'accountNotices.claimRefused',
    targetRoute: screens.devices,
    once,
  });
  await accountSms.toUser(tx, userId, {
    key: 'accountNotices.claimRefusedSms',
    expiresAt: after(Date.now(), DAY_MS),
    once,
  });
}

const findOtherDevices = statement((db) =>
  db
    .select({ id: devices.id })
    .from(devices)
    .where(
      and(
        eq(devices.userId, sql.placeholder('userId')),
        ne(devices.id, sql.placeholder('deviceId')),
        devices.identified,
        isSignedIn(sql.placeholder('now')),
      ),
    )
    .prepare('find_other_devices'),
);

/** Tells the account's other devices, if it has any that are identified. */
export async function announceSignIn(tx: Tx, { userId, deviceId }: DeviceKey): Promise<void> {
  const others = await findOtherDevices(tx.db).execute({ userId, deviceId, now: new Date() });
  if (others.length === 0) return;
  await notifyUser(tx, userId, {
    kind: 'consent',
    key: 'accountNotices.newSignIn',
    targetRoute: screens.devices,
    once: causedBy(deviceId),
  });
  tx.publish([`user:${userId}`], { kind: 'me', id: userId });
}
