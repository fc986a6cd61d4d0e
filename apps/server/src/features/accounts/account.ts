import type { User } from '@portal/contract';
import { eq, sql } from 'drizzle-orm';
import { statement, type Db } from '../../db/database';
import { doctors, persons, users, type PersonRow, type UserRow } from '../../db/tables';
import { Refusal } from '../../platform/errors';
import type { Settings } from '../../platform/config/settings';

/** An account with the record that it is linked to, if any. */
export interface Account {
  user: UserRow;
  person: PersonRow | null;
  doctor: typeof doctors.$inferSelect | null;
}

type Link = Pick<UserRow, 'role' | 'personId' | 'doctorId'>;
type PhoneRecord = Pick<PersonRow, 'phones' | 'active'>;

interface Linked {
  user: Link & Pick<UserRow, 'phone' | 'linkedWithoutPhone'>;
  person: PhoneRecord | null;
  doctor: PhoneRecord | null;
}

export const NO_LINK: Link = { role: 'patient', personId: null, doctorId: null };

export function isLinked(link: Link): boolean {
  return link.personId !== null || link.doctorId !== null;
}

/** The account's link for as long as the record is open and still lists its phone. */
export function standingLink(settings: Settings, { user, person, doctor }: Linked): Link {
  const record = person ?? doctor;
  if (!record?.active) return NO_LINK;
  const listsNoPhone = user.linkedWithoutPhone && record.phones.length === 0;
  const holds = listsNoPhone ? settings.identifyWithoutPhone : record.phones.includes(user.phone);
  return holds ? { role: user.role, personId: user.personId, doctorId: user.doctorId } : NO_LINK;
}

export function presentUser(settings: Settings, account: Account): User {
  const { id, phone, pushToken, deletionRequestedAt } = account.user;
  const link = standingLink(settings, account);
  return {
    id,
    phone,
    role: link.role,
    identified: isLinked(link),
    personId: link.personId,
    pushToken,
    deletionRequestedAt: deletionRequestedAt?.toISOString() ?? null,
  };
}

const selectAccount = statement((db) =>
  db
    .select({ user: users, person: persons, doctor: doctors })
    .from(users)
    .leftJoin(persons, eq(persons.id, users.personId))
    .leftJoin(doctors, eq(doctors.id, users.doctorId))
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('find_account'),
);

export async function findAccount(db: Db, userId: string): Promise<Account | undefined> {
  return (await selectAccount(db).execute({ userId }))[0];
}

/** A caller's account, which may have been erased since the call began. */
export async function readAccount(db: Db, userId: string): Promise<Account> {
  const account = await findAccount(db, userId);
  if (!account) throw new Refusal('unauthorized');
  return account;
}
