import { after, DAY_MS, dayOf, screens } from '@portal/contract';
import type { Tx } from '../../platform/transaction';
import { notifyUser } from '../inbox';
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
    targetRoute: screens.profile,
    once,
  });
  await accountSms.toUser(tx, userId, {
    key: 'accountNotices.claimRefusedSms',
    expiresAt: after(Date.now(), DAY_MS),
    once,
  });
}
