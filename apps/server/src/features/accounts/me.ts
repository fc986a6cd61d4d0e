import type { Me } from '@portal/contract';
import { users, type UserRow } from '../../db/tables';
import type { Caller, Context } from '../../platform/context';
import { associatesOf } from '../people';
import { isLinked, presentUser, readAccount } from './account';
import { accountOpenTo } from './devices';

export async function getMe(context: Context, caller: Caller): Promise<Me> {
  // First, because it refreshes the copy from which the account is then read.
  const { associates, freshEnough } = caller.deletionRequestedAt
    ? { associates: [], freshEnough: true }
    : await associatesOf(context, caller);
  const account = await readAccount(context.db, caller.userId);
  const user = presentUser(context.settings, account, { identified: isLinked(caller) });
  const open = user.identified && !user.deletionRequestedAt;
  return {
    ...user,
    now: new Date().toISOString(),
    person: open ? account.person : null,
    associations: open ? associates : [],
    ...(open && !freshEnough && { associationsUnavailable: true }),
    doctor: open ? account.doctor : null,
    emergencyNumber: context.settings.emergencyNumber,
  };
}

export async function updateMe(
  { db }: Context,
  caller: Caller,
  { language, pushToken }: Partial<Pick<UserRow, 'language' | 'pushToken'>>,
): Promise<void> {
  if (language === undefined && pushToken === undefined) return;
  await db.update(users).set({ language, pushToken }).where(accountOpenTo(caller));
}
