import { endpoint } from '../endpoint';
import { after, DAY_MS, type Moment } from '../time';
import { User } from './accounts';

const ERASURE_DELAY_MS = 14 * DAY_MS;

/** When an account is erased, unless its request is withdrawn first. */
export function erasureDeadline(requestedAt: Moment): Date {
  return after(requestedAt, ERASURE_DELAY_MS);
}

export const erasureApi = {
  requestDeletion: endpoint({
    method: 'POST',
    path: '/me/deletion',
    audience: 'identified',
    summary: 'Sign out every device now, and erase the account in 14 days',
    reply: User,
  }),
  withdrawDeletion: endpoint({
    method: 'DELETE',
    path: '/me/deletion',
    audience: 'account',
    summary: 'Withdraw the request and keep the account, from an identified device',
  }),
};
