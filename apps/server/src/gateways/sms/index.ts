import { SECOND_MS } from '@portal/contract';
import { Outage } from '../../platform/errors';
import type { Settings } from '../../platform/config/settings';
import { callOutside } from '../http';
import { Throttled } from '../throttled';

const TIMEOUT_MS = 10 * SECOND_MS;
const ACCEPTED = 202;
/** Kannel's answer to a valid login that names no receiver. */
const NO_RECEIVER = 400;
const TOO_MANY_REQUESTS = 429;
/** A proxy in front of Kannel got no answer from it, so the request may have been taken. */
const NO_ANSWER_BEHIND_PROXY = [502, 504];
const UCS2 = { coding: '2', charset: 'UTF-8' };

/** The gateway answered that it did not take the request, so nothing was sent. */
export class SmsRefused extends Outage {
  constructor(status: number) {
    super('sms', `status ${status}`);
  }
}

export interface SmsGateway {
  /** Resolves once the SMS gateway has accepted the message, which lapses after `validMinutes`. */
  send(phone: string, text: string, validMinutes: number): Promise<void>;
  /** Resolves if the gateway answers and accepts the login. It sends nothing. */
  checkLogin(): Promise<void>;
}

/** Sends through the HTTP interface of Kannel, an open-source SMS gateway. */
export function createSmsGateway(settings: Settings['sms']): SmsGateway {
  async function call(fields: Record<string, string>, expected: number): Promise<void> {
    const url = new URL(settings.url);
    const { userName: username, password, sender: from } = settings;
    url.search = new URLSearchParams({ username, password, from, ...fields }).toString();
    const request = { method: 'GET', timeoutMs: TIMEOUT_MS } as const;
    const { status } = await callOutside('sms', url, request).catch((error: unknown) => {
      throw error instanceof Throttled ? new SmsRefused(TOO_MANY_REQUESTS) : error;
    });
    if (NO_ANSWER_BEHIND_PROXY.includes(status)) throw new Outage('sms', `status ${status}`);
    if (status !== expected) throw new SmsRefused(status);
  }

  return {
    send: (to, text, validMinutes) =>
      call(
        { to, text, validity: String(validMinutes), ...(/[^\n -~]/.test(text) && UCS2) },
        ACCEPTED,
      ),
    checkLogin: () => call({}, NO_RECEIVER),
  };
}
