import { after } from '@portal/contract';
import { and, eq, lte, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { statement } from '../../db/database';
import { together } from '../../db/pipeline';
import { placeholdersOf } from '../../db/placeholders';
import { associations, devices, users } from '../../db/tables';
import type { Settings } from '../../platform/config/settings';
import type { Tx } from '../../platform/transaction';
import { issueTokens, REFRESH_LIFE_MS, type Tokens } from './tokens';

/** One sign-in of an account. */
export interface DeviceKey {
  deviceId: string;
  userId: string;
}

/** The device in scope has neither gone unused nor outlasted the proof that let it in. */
export function isSignedIn(at: Date | Placeholder): SQL {
  return sql`least(${devices.expiresAt}, ${devices.trustedUntil}) > ${at}`;
}

type DeviceRow = typeof devices.$inferSelect;

/** A condition on the query's device, for a statement that is given a `DeviceKey`. */
export const isKeyedDevice = and(
  eq(devices.id, sql.placeholder('deviceId')),
  eq(devices.userId, sql.placeholder('userId')),
);

const selectDevice = statement((db) =>
  db.select().from(devices).where(isKeyedDevice).prepare('find_device'),
);

export async function findDevice(tx: Tx, device: DeviceKey): Promise<DeviceRow | undefined> {
  return (await selectDevice(tx.db).execute({ ...device }))[0];
}

const insertDevice = statement((db) =>
  db.insert(devices).values(placeholdersOf(devices)).prepare('insert_device'),
);

export async function startDevice(
  tx: Tx,
  settings: Settings,
  device: Omit<DeviceRow, 'signedInAt' | 'expiresAt'>,
): Promise<Tokens> {
  const signedInAt = new Date();
  const expiresAt = after(signedInAt, REFRESH_LIFE_MS);
  const [, tokens] = await together([
    insertDevice(tx.db).execute({ signedInAt, expiresAt, ...device }),
    issueTokens(tx, settings, device.id),
  ]);
  return tokens;
}

/** Narrows an account's devices. With no field given, it means all of them. */
export interface DeviceFilter {
  onlyId?: string;
  exceptId?: string;
  signedInBy?: Date;
}

const deleteDevices = statement((db) =>
  db
    .delete(devices)
    .where(
      and(
        eq(devices.userId, sql.placeholder('userId')),
        sql`${devices.id} = coalesce(${sql.placeholder('onlyId')}, ${devices.id})`,
        sql`${devices.id} is distinct from ${sql.placeholder('exceptId')}`,
        lte(devices.signedInAt, sql.placeholder('signedInBy')),
      ),
    )
    .returning({ id: devices.id })
    .prepare('delete_devices'),
);

/** Ends the tokens and sockets of an account's devices, and gives how many there were. */
export async function endDevices(
  tx: Tx,
  userId: string,
  { onlyId, exceptId, signedInBy }: DeviceFilter = {},
): Promise<number> {
  const ended = await deleteDevices(tx.db).execute({
    userId,
    onlyId,
    exceptId,
    signedInBy: signedInBy ?? 'infinity',
  });
  tx.disconnect(ended.map(({ id }) => `device:${id}` as const));
  return ended.length;
}

/** Matches the device's row of `users`, unless it is linked and the device is not identified. */
export function accountOpenTo({
  userId,
  deviceId,
}: Record<keyof DeviceKey, string | Placeholder>): SQL {
  return sql`${users.id} = ${userId} and (
    (${users.personId} is null and ${users.doctorId} is null) or
    exists (select from ${devices} where ${devices.id} = ${deviceId} and ${devices.identified}))`;
}

const updateUse = statement((db) => {
  const dependantIds = sql`array(select unnest(${users.dependantIds}) union
    select ${associations.personId} from ${associations}
    where ${associations.guardianPersonId} = ${users.personId})`;
  const device = { userId: sql.placeholder('userId'), deviceId: sql.placeholder('deviceId') };
  return db
    .update(users)
    .set({ ...placeholdersOf(users, ['lastSeenAt']), dependantIds })
    .where(accountOpenTo(device))
    .prepare('record_use');
});

/** Keeps the account from going dormant, and remembers whom its person acts for by now. */
export async function recordUse(tx: Tx, device: DeviceKey): Promise<void> {
  await updateUse(tx.db).execute({ ...device, lastSeenAt: new Date() });
}
