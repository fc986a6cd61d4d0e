import { HOUR_MS, SECOND_MS, type Room } from '@portal/contract';
import { createHmac } from 'node:crypto';
import type { RelaySettings } from '../../platform/config/settings';

/** Each sign of life brings a new login, so this need only outlast one connection. */
const VALID_FOR_MS = HOUR_MS;

/** A login as coturn's `use-auth-secret` checks it. The relay's log shows `holder`. */
export function relayLogin(
  { urls, secret }: RelaySettings,
  holder: string,
): Room['iceServers'][number] {
  const username = `${Math.floor((Date.now() + VALID_FOR_MS) / SECOND_MS)}:${holder}`;
  const credential = createHmac('sha1', secret).update(username).digest('base64');
  return { urls, username, credential };
}
