import { DAY_MS } from '@portal/contract';
import { eq, or, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { statement } from '../../db/database';
import { together } from '../../db/pipeline';
import { accessTokens, devices, users, type UserRow } from '../../db/tables';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import type { Tx } from '../../platform/transaction';
import { storeDoctors, storeFacilities } from '../directory';
import { saveCopy } from '../people';
import { isLinked, NO_LINK, readAccount } from './account';
import { announceRefusedClaim } from './announce';
import { endDevices, findDevice, isKeyedDevice, recordUse, type DeviceKey } from './devices';
import { hasLapsed, lockUser, setLink, unlink } from './link';
import type { Match } from './match';
import { isRecentProof, recordProof } from './proof';

function linkTo(match: Match): Pick<UserRow, 'personId' | 'doctorId'> {
  return match.role === 'doctor'
    ? { personId: null, doctorId: match.doctor.id }
    : { personId: match.person.id, doctorId: null };
}

const lockLinkedUser = statement((db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(
      or(
        eq(users.personId, sql.placeholder('personId')),
        eq(users.doctorId, sql.placeholder('doctorId')),
      ),
    )
    .for('no key update')
    .prepare('lock_linked_user'),
);

/** Locks the account that is linked to the matched person, if there is one, and gives its id. */
export async function lockHolder(tx: Tx, match: Match): Promise<string | undefined> {
  const [holder] = await lockLinkedUser(tx.db).execute(linkTo(match));
  return holder?.id;
}

async function storeMatch(context: Context, tx: Tx, match: Match): Promise<void> {
  if (match.role === 'patient') return saveCopy(context, tx, match, 'identification');
  // The doctor may be newer than the last directory sync.
  await storeFacilities(tx, [match.facility]);
  await storeDoctors(tx, [match.doctor]);
}

/** Devices that may be an earlier holder's of this number must not take the account back. */
async function endEarlierDevices(tx: Tx, user: UserRow, keptDeviceId: string): Promise<void> {
  const formerLinkEnd = isLinked(user) ? Date.now() : (user.unlinkedAt?.getTime() ?? 0);
  const signedInBy = new Date(Math.max(formerLinkEnd, Date.now() - DAY_MS));
  await endDevices(tx, user.id, { exceptId: keptDeviceId, signedInBy });
}

/** Gives the number and the device a new account, so that the old one's erasure goes ahead. */
async function leaveToErasure(tx: Tx, old: UserRow, deviceId: string): Promise<string> {
  const id = randomUUID();
  const { phone, language } = old;
  await tx.db
    .update(users)
    .set({ phone: `released:${old.id}` })
    .where(eq(users.id, old.id));
  await tx.db.insert(users).values({ id, phone, language, ...NO_LINK, lastSeenAt: new Date() });
  await tx.db.update(devices).set({ userId: id }).where(eq(devices.id, deviceId));
  // The refresh that follows tells the client of its new account.
  await tx.db.delete(accessTokens).where(eq(accessTokens.deviceId, deviceId));
  await endDevices(tx, old.id);
  return id;
}

/** Ends what the account was before, and gives the id of the account that is to be linked. */
async function vacate(tx: Tx, user: UserRow, deviceId: string): Promise<string> {
  await endEarlierDevices(tx, user, deviceId);
  if (isLinked(user)) await unlink(tx, user.id);
  return user.deletionRequestedAt ? leaveToErasure(tx, user, deviceId) : user.id;
}

const identifyDevice = statement((db) =>
  db
    .update(devices)
    .set({ identified: true, trustedUntil: null })
    .where(isKeyedDevice)
    .prepare('identify_device'),
);

async function markIdentified(tx: Tx, device: DeviceKey): Promise<void> {
  const { userId, deviceId } = device;
  await together([
    identifyDevice(tx.db).execute({ userId, deviceId }),
    recordProof(tx, userId),
    recordUse(tx, device),
  ]);
  tx.publish([`user:${userId}`, `device:${deviceId}`], { kind: 'me', id: userId });
  tx.disconnect([`device:${deviceId}`]);
}

/**
 * Identifies a device as the matched person, and links its account to them if need be. It tells
 * whether the account had no link before. A refusal is returned, so that its writes are kept.
 */
export async function claimPerson(
  context: Context,
  tx: Tx,
  caller: DeviceKey,
  match: Match,
): Promise<Refusal | { isFirstLink: boolean }> {
  const { deviceId } = caller;
  await storeMatch(context, tx, match);
  const [user, device, holderId] = await together([
    lockUser(tx, caller.userId),
    findDevice(tx, caller),
    lockHolder(tx, match),
  ]);
  if (!user || !device) throw new Refusal('unauthorized');
  const linkedWithoutPhone = match.role === 'patient' && !match.byPhone;

  if (!isRecentProof(device.signedInAt)) {
    // The device's code is too old to show that it still holds the number.
    if (holderId === user.id && device.identified) return { isFirstLink: false };
    await endDevices(tx, user.id, { onlyId: deviceId });
    return new Refusal('unauthorized');
  }
  if (holderId === user.id) {
    if (linkedWithoutPhone !== user.linkedWithoutPhone) {
      await tx.db.update(users).set({ linkedWithoutPhone }).where(eq(users.id, user.id));
    }
    await markIdentified(tx, caller);
    return { isFirstLink: false };
  }

  if (holderId) {
    if (!hasLapsed(context.settings, await readAccount(tx.db, holderId))) {
      await announceRefusedClaim(tx, holderId);
      return new Refusal('already_linked');
    }
    await unlink(tx, holderId);
    await endDevices(tx, holderId);
  }
  const userId = await vacate(tx, user, deviceId);
  await setLink(tx, userId, {
    role: match.role,
    ...linkTo(match),
    dependantIds: match.role === 'doctor' ? match.dependantIds : [],
    linkedWithoutPhone,
  });
  await markIdentified(tx, { userId, deviceId });
  return { isFirstLink: !isLinked(user) };
}
