import { SECOND_MS } from '@portal/contract';
import { z } from 'zod';
import { Outage } from '../../platform/errors';
import type { Settings } from '../../platform/config/settings';
import { callOutside, parseReply } from '../http';
import { clientProof } from './client-proof';

/** A token is renewed once this share of its life has passed. */
const USABLE_SHARE = 0.9;

const TokenReply = z.object({
  access_token: z.string().regex(/^[!-~]+$/),
  expires_in: z.coerce.number().positive().catch(300),
});

/** Gives a bearer token, and a new one if the current one is `refused`. Callers share a renewal. */
export function accessTokens(
  settings: Settings['ehealth'],
  timeoutMs: number,
): (refused?: string) => Promise<string> {
  let current: { token: string; renewAt: number } | undefined;
  let renewal: Promise<string> | undefined;

  async function renew(): Promise<string> {
    const { tokenUrl, scope, clientCertificate } = settings;
    const { headers, fields } = await clientProof(settings);
    const body = new URLSearchParams({
      grant_type: 'client_credentials',
      ...(scope && { scope }),
      ...fields,
    });
    const reply = await callOutside('ehealth', tokenUrl, {
      method: 'POST',
      headers,
      body,
      timeoutMs,
      clientCertificate,
    });
    if (reply.status !== 200) throw new Outage('ehealth', `no token (status ${reply.status})`);
    const { data } = TokenReply.safeParse(parseReply('ehealth', reply.text));
    if (!data) throw new Outage('ehealth', 'no token in the reply');
    const renewAt = Date.now() + data.expires_in * SECOND_MS * USABLE_SHARE;
    current = { token: data.access_token, renewAt };
    return current.token;
  }

  return async (refused) => {
    if (current && current.token !== refused && Date.now() < current.renewAt) return current.token;
    renewal ??= renew().finally(() => (renewal = undefined));
    return renewal;
  };
}
