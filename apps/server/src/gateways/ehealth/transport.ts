import type { Resource } from '@medplum/fhirtypes';
import { SECOND_MS } from '@portal/contract';
import type { Db } from '../../db/database';
import type { Settings } from '../../platform/config/settings';
import { Outage } from '../../platform/errors';
import { callOutside, type OutsideReply } from '../http';
import { accessTokens } from './access-token';
import { createPause } from './pause';

const TIMEOUT_MS = 10 * SECOND_MS;
const FHIR_JSON = 'application/fhir+json';

export interface FhirRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Relative to the base, or absolute on the same origin. Empty for the base itself. */
  address: string;
  resource?: Resource;
}

export interface Transport {
  /** The server's address, ending in a slash. */
  base: string;
  /** Gives the reply whatever its status, except that 429 and no answer are an Outage. */
  send(request: FhirRequest): Promise<OutsideReply>;
}

/** Carries requests to the national system: the address, the login and the pause after a 429. */
export function createTransport(settings: Settings['ehealth'], db?: Db): Transport {
  const base = new URL(settings.baseUrl.replace(/\/?$/, '/'));
  const accessToken = accessTokens(settings, TIMEOUT_MS);
  const unlessPaused = createPause(db);

  async function send({ method, address, resource }: FhirRequest): Promise<OutsideReply> {
    const url = URL.canParse(address, base.href) ? new URL(address, base) : null;
    if (url?.origin !== base.origin) throw new Outage('ehealth', 'a link leads elsewhere');
    const attempt = (bearer: string): Promise<OutsideReply> =>
      callOutside('ehealth', url, {
        method,
        headers: {
          authorization: `Bearer ${bearer}`,
          accept: FHIR_JSON,
          prefer: 'handling=strict',
          ...(resource && { 'content-type': FHIR_JSON }),
        },
        body: resource && JSON.stringify(resource),
        timeoutMs: TIMEOUT_MS,
        clientCertificate: settings.clientCertificate,
      });
    const bearer = await accessToken();
    const reply = await attempt(bearer);
    return reply.status === 401 ? attempt(await accessToken(bearer)) : reply;
  }

  return { base: base.href, send: (request) => unlessPaused(() => send(request)) };
}
