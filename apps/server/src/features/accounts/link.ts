import { after, DAY_MS } from '@portal/contract';
import { eq, sql } from 'drizzle-orm';
import { statement } from '../../db/database';
import { together } from '../../db/pipeline';
import { devices, smsOutbox, users, type UserRow } from '../../db/tables';
import type { Caller, Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import type { Settings } from '../../platform/config/settings';
import type { Tx } from '../../platform/transaction';
import { eraseInbox } from '../inbox';
import { isStale, refreshCopyIfQuick } from '../people';
import { findAccount, isLinked, linkStands, NO_LINK, readAccount, type Account } from './account';
import { endDevices, findDevice } from './devices';

const DORMANT_AFTER_MS = 180 * DAY_MS;

type LinkColumns = Pick<
  UserRow,
  'role' | 'personId' | 'doctorId' | 'linkedWithoutPhone' | 'dependantIds'
> &
  Partial<Pick<UserRow, 'unlinkedAt'>>;

/** The number of an account not used since then may have a new holder. */
export function dormantBefore(): Date {
  return after(Date.now(), -DORMANT_AFTER_MS);
}

const lockUserRow = statement((db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update')
    .prepare('lock_user'),
);

/** Taken after the locks of any people, and before a change to the account's link or devices. */
export async function lockUser(tx: Tx, userId: string): Promise<UserRow | undefined> {
  const [user] = await lockUserRow(tx.db).execute({ userId });
  return user;
}

/** Locks the account of a caller whose device is still signed in and identified. */
export async function lockCallersAccount(tx: Tx, caller: Caller): Promise<UserRow> {
  const [user, device] = await together([lockUser(tx, caller.userId), findDevice(tx, caller)]);
  if (!user || !device) throw new Refusal('unauthorized');
  if (!device.identified || !isLinked(caller)) throw new Refusal('not_identified');
  return user;
}

/** Changes whose account it is. Nothing that it held for the former person stays. */
export async function setLink(tx: Tx, userId: string, link: LinkColumns): Promise<void> {
  await tx.db
    .update(users)
    .set({ ...link, provedAt: null, pushToken: null })
    .where(eq(users.id, userId));
  await tx.db.update(devices).set({ identified: false }).where(eq(devices.userId, userId));
  await eraseInbox(tx, userId);
  await tx.db.delete(smsOutbox).where(eq(smsOutbox.userId, userId));
  tx.publish([`user:${userId}`], { kind: 'me', id: userId });
  tx.disconnect([`user:${userId}`]);
}

export async function unlink(tx: Tx, userId: string): Promise<void> {
  const unlinkedAt = new Date();
  await setLink(tx, userId, {
    ...NO_LINK,
    linkedWithoutPhone: false,
    dependantIds: [],
    unlinkedAt,
  });
  tx.enqueue('billing.forgetCards', { userId });
}

/** Frees the account's person to identify on another phone, and signs out all of its devices. */
export function unlinkAccount(context: Context, userId: string): Promise<void> {
  return context.transact(async (tx) => {
    await unlink(tx, userId);
    await endDevices(tx, userId);
  });
}

export function hasLapsed(settings: Settings, account: Account): boolean {
  if (!isLinked(account.user)) return false;
  return account.user.lastSeenAt <= dormantBefore() || !linkStands(settings, account);
}

export async function unlinkIfLapsed(context: Context, userId: string): Promise<void> {
  await context.transact(async (tx) => {
    const user = await lockUser(tx, userId);
    if (user && hasLapsed(context.settings, await readAccount(tx.db, userId))) {
      await unlink(tx, userId);
    }
  });
}

/** The account, after checking against the national record that it may stay linked. */
export async function reviewedAccount(
  context: Context,
  userId: string,
  refreshCopy: typeof refreshCopyIfQuick = refreshCopyIfQuick,
): Promise<Account | undefined> {
  const known = await findAccount(context.db, userId);
  const person = known?.person;
  const needsRefresh = person && isStale(person.refreshedAt);
  // Even a refresh that fails may have stored the person's own record.
  if (needsRefresh) await refreshCopy(context, person.id);
  const account = needsRefresh ? await findAccount(context.db, userId) : known;
  if (!account || !hasLapsed(context.settings, account)) return account;
  await unlinkIfLapsed(context, userId);
  return findAccount(context.db, userId);
}

/**
 * The account, if its number may be texted or given to a doctor: the record still lists the number
 * after the usual refresh, and no deletion is pending. Not for use inside a transaction.
 */
export async function reachableAccount(context: Context, userId: string): Promise<Account | null> {
  const account = await reviewedAccount(context, userId);
  return account && isLinked(account.user) && !account.user.deletionRequestedAt ? account : null;
}
