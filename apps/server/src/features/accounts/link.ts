import { after, DAY_MS } from '@portal/contract';
import { eq } from 'drizzle-orm';
import { smsOutbox, users, type UserRow } from '../../db/tables';
import type { Context } from '../../platform/context';
import type { Settings } from '../../platform/config/settings';
import type { Tx } from '../../platform/transaction';
import { eraseInbox } from '../inbox';
import { isStale, refreshCopyIfQuick } from '../people';
import { findAccount, isLinked, NO_LINK, readAccount, standingLink, type Account } from './account';

const DORMANT_AFTER_MS = 180 * DAY_MS;

type LinkColumns = Pick<UserRow, 'role' | 'personId' | 'doctorId'> &
  Partial<Pick<UserRow, 'linkedWithoutPhone' | 'unlinkedAt'>>;

/** The number of an account not used since then may have a new holder. */
export function dormantBefore(): Date {
  return after(Date.now(), -DORMANT_AFTER_MS);
}

/** Changes whose account it is. Nothing that it held for the former person stays. */
export async function setLink(tx: Tx, userId: string, link: LinkColumns): Promise<void> {
  await tx.db.update(users).set(link).where(eq(users.id, userId));
  await eraseInbox(tx, userId);
  await tx.db.delete(smsOutbox).where(eq(smsOutbox.userId, userId));
  tx.publish([`user:${userId}`], { kind: 'me', id: userId });
  tx.disconnect([`user:${userId}`]);
}

export async function unlink(tx: Tx, userId: string): Promise<void> {
  await setLink(tx, userId, { ...NO_LINK, linkedWithoutPhone: false, unlinkedAt: new Date() });
  tx.enqueue('billing.forgetCards', { userId });
}

function hasLapsed(settings: Settings, account: Account): boolean {
  if (!isLinked(account.user)) return false;
  return account.user.lastSeenAt <= dormantBefore() || !isLinked(standingLink(settings, account));
}

export async function unlinkIfLapsed(context: Context, userId: string): Promise<void> {
  await context.transact(async (tx) => {
    const [user] = await tx.db
      .select()
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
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
  const refreshed =
    person && isStale(person.refreshedAt) && (await refreshCopy(context, person.id));
  const account = refreshed ? await findAccount(context.db, userId) : known;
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
