import { SECOND_MS } from '@portal/contract';
import { Outage } from '../../platform/errors';
import type { Settings } from '../../platform/config/settings';
import { callOutside } from '../http';

const TIMEOUT_MS = 10 * SECOND_MS;
const ACCEPTED = 202;
const UCS2 = { coding: '2', charset: 'UTF-8' };

export interface SmsGateway {
  /** Resolves once the SMS gateway has accepted the message, which lapses after `validMinutes`. */
  send(phone: string, text: string, validMinutes: number): Promise<void>;
}

/** Kannel's HTTP interface. */
export function createSmsGateway(settings: Settings['sms']): SmsGateway {
  return {
    async send(phone, text, validMinutes) {
      const url = new URL(settings.url);
      url.search = new URLSearchParams({
        username: settings.userName,
        password: settings.password,
        from: settings.sender,
        to: phone,
        text,
        validity: String(validMinutes),
        ...(/[^\n -~]/.test(text) && UCS2),
      }).toString();
      const { status } = await callOutside('sms', url, { method: 'GET', timeoutMs: TIMEOUT_MS });
      if (status !== ACCEPTED) throw new Outage('sms', `status ${status}`);
    },
  };
}
