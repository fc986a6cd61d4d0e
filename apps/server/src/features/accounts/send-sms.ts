import { MINUTE_MS } from '@portal/contract';
import { and, eq, isNull } from 'drizzle-orm';
import type { ParseKeys } from 'i18next';
import { smsOutbox, type SmsRow } from '../../db/tables';
import { SmsRefused } from '../../gateways/sms';
import type { Context } from '../../platform/context';
import { translatorFor } from '../../platform/language';
import { storedAssociates } from '../people';
import type { Account } from './account';
import { reachableAccount } from './link';

export type IsStillTrue = (
  context: Context,
  sms: Pick<SmsRow, 'userId' | 'personId' | 'params'>,
) => Promise<boolean>;

/**
 * `reachableAccount` has just tried to refresh the copy. Waiting for the national system again would
 * let it stall the SMS lane, and a text names nobody, so in an outage the copy serves at any age.
 */
async function mayHearOf(
  { db }: Context,
  { user }: Account,
  personId: string | null,
): Promise<boolean> {
  if (!personId || personId === user.personId) return true;
  return (await storedAssociates(db, user.personId)).some(({ person }) => person.id === personId);
}

/**
 * The gateway cannot tell a repeat from a new message, so a message that got no answer counts as
 * sent. So that an outage loses none, the gateway must first show that it answers.
 */
export async function sendQueuedSms(
  context: Context,
  sms: SmsRow,
  isStillTrue: IsStillTrue,
): Promise<void> {
  const minutesLeft = Math.ceil((sms.expiresAt.getTime() - Date.now()) / MINUTE_MS);
  if (sms.sentAt || minutesLeft <= 0) return;
  await context.sms.checkLogin();

  const account = await reachableAccount(context, sms.userId);
  if (!account || !(await mayHearOf(context, account, sms.personId))) return;
  if (!(await isStillTrue(context, sms))) return;

  const { db } = context;
  const isThis = eq(smsOutbox.id, sms.id);
  const { rowCount: unsent } = await db
    .update(smsOutbox)
    .set({ sentAt: new Date() })
    .where(and(isThis, isNull(smsOutbox.sentAt)));
  if (!unsent) return;

  const { phone, language } = account.user;
  const text = translatorFor(language)(sms.key as ParseKeys, sms.params);
  try {
    await context.sms.send(phone, text, minutesLeft);
  } catch (error) {
    if (error instanceof SmsRefused) await db.update(smsOutbox).set({ sentAt: null }).where(isThis);
    throw error;
  }
}
