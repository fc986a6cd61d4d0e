import type { User } from '@portal/contract';
import { eq, sql } from 'drizzle-orm';
import { isAskedFor, lookUp } from '../../db/batch';
import type { Db } from '../../db/database';
import { canPractise } from '../../db/posts';
import { doctors, persons, users, type PersonRow, type UserRow } from '../../db/tables';
import { Refusal } from '../../platform/errors';
import type { Settings } from '../../platform/config/settings';

/** An account with the record that it is linked to, if any. */
export interface Account {
  user: UserRow;
  person: PersonRow | null;
  doctor: typeof doctors.$inferSelect | null;
  /** Whether the doctor clearly holds a post now. */
  practising: boolean;
}

type Link = Pick<UserRow, 'role' | 'personId' | 'doctorId'>;
type PhoneRecord = Pick<PersonRow, 'phones' | 'active'>;

interface Linked extends Pick<Account, 'practising'> {
  user: Link & Pick<UserRow, 'phone' | 'linkedWithoutPhone' | 'deletionRequestedAt'>;
  person: PhoneRecord | null;
  doctor: PhoneRecord | null;
}

interface DeviceState {
  identified: boolean;
}

export const NO_LINK: Link = { role: 'patient', personId: null, doctorId: null };

export function isLinked(link: Link): boolean {
  return link.personId !== null || link.doctorId !== null;
}

/** Whether the account is linked to a record that is open and still lists its phone. */
export function linkStands(settings: Settings, { user, person, doctor }: Linked): boolean {
  const record = person ?? doctor;
  if (!record?.active) return false;
  const listsNoPhone = user.linkedWithoutPhone && record.phones.length === 0;
  return listsNoPhone ? settings.identifyWithoutPhone : record.phones.includes(user.phone);
}

/** Whom a device may act as. Unless it is identified, it learns nothing of the account's person. */
export function identityOf(
  settings: Settings,
  account: Linked,
  device: DeviceState,
): Link & Pick<UserRow, 'deletionRequestedAt'> {
  const { role, personId, doctorId, deletionRequestedAt } = account.user;
  // A post in doubt closes the account without ending its link.
  const open = linkStands(settings, account) && (!doctorId || account.practising);
  return device.identified && open
    ? { role, personId, doctorId, deletionRequestedAt }
    : { ...NO_LINK, deletionRequestedAt: null };
}

export function presentUser(settings: Settings, account: Account, device: DeviceState): User {
  const { id, phone, pushToken } = account.user;
  const identity = identityOf(settings, account, device);
  const identified = isLinked(identity);
  return {
    id,
    phone,
    role: identity.role,
    identified,
    personId: identity.personId,
    pushToken: identified || !isLinked(account.user) ? pushToken : null,
    deletionRequestedAt: identity.deletionRequestedAt?.toISOString() ?? null,
  };
}

export const findAccount: (db: Db, userId: string) => Promise<Account | undefined> =
  lookUp<Account>(
    (db) => {
      const query = db
        .select({
          user: users,
          person: persons,
          doctor: doctors,
          practising: canPractise(users.doctorId, sql.placeholder('now')),
        })
        .from(users)
        .leftJoin(persons, eq(persons.id, users.personId))
        .leftJoin(doctors, eq(doctors.id, users.doctorId))
        .where(isAskedFor(users.id))
        .prepare('find_account');
      return { execute: (values) => query.execute({ ...values, now: new Date() }) };
    },
    ({ user }) => user.id,
  );

/** A caller's account, which may have been erased since the call began. */
export async function readAccount(db: Db, userId: string): Promise<Account> {
  const account = await findAccount(db, userId);
  if (!account) throw new Refusal('unauthorized');
  return account;
}
