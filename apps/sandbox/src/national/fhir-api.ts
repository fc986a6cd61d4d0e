import {
  badRequest,
  getStatus,
  normalizeOperationOutcome,
  unauthorized,
  validateResource,
} from '@medplum/core';
import { FhirRouter, type FhirResponse } from '@medplum/fhir-router';
import type { Bundle, Resource } from '@medplum/fhirtypes';
import { HOUR_MS, SECOND_MS } from '@portal/contract';
import type { Settings } from '@portal/server/platform/config/settings';
import formbody from '@fastify/formbody';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { randomUUID } from 'node:crypto';
import { NATIONAL_ID_SYSTEM } from './identities';
import type { Store } from './store';

const FHIR_PATH = '/sandbox/national/fhir/R4/';
const TOKEN_PATH = '/sandbox/national/oauth2/token';
const LOGIN = { clientId: 'portal', clientSecret: 'sandbox-national-secret' };
const TOKEN_LIFE_MS = HOUR_MS;
const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 1000;

const router = new FhirRouter();

export function fhirSettings(origin: string): Settings['ehealth'] {
  return {
    baseUrl: origin + FHIR_PATH,
    tokenUrl: origin + TOKEN_PATH,
    nationalIdSystem: NATIONAL_ID_SYSTEM,
    ...LOGIN,
  };
}

export function callFhir(
  store: Store,
  method: 'GET' | 'PUT' | 'POST',
  url: string,
  body?: unknown,
): Promise<FhirResponse> {
  return router.handleRequest({ method, url, body, pathname: '', params: {}, query: {} }, store);
}

export function acceptFhirJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/fhir+json', { parseAs: 'string' }, parseJson);
}

export function sendFhir(reply: FastifyReply, [outcome, resource]: FhirResponse): FastifyReply {
  return reply
    .code(getStatus(outcome))
    .type('application/fhir+json')
    .send(JSON.stringify(resource ?? outcome));
}

/** Like a real server, it pages by absolute links and tells no total. */
async function searchPage(store: Store, type: string, url: URL): Promise<FhirResponse> {
  const query = url.searchParams;
  const count = Math.min(Number(query.get('_count') ?? DEFAULT_PAGE_SIZE), MAX_PAGE_SIZE);
  const nextOffset = Number(query.get('_offset')) + count;
  query.set('_count', String(count));
  const meta = { lastUpdated: new Date().toISOString() };
  const [outcome, found] = await callFhir(store, 'GET', `${type}?${query}`);
  if (!found) return [outcome];
  const { total = 0, ...bundle } = found as Bundle;
  query.set('_offset', String(nextOffset));
  const link = nextOffset < total ? [{ relation: 'next', url: url.href }] : undefined;
  return [outcome, { ...bundle, meta, link }];
}

/** `onLookUp` hears of each search for a person by national ID. */
export async function fhirApi(
  app: FastifyInstance,
  store: Store,
  onLookUp: (nationalId: string) => Promise<void>,
): Promise<void> {
  const expiries = new Map<string, number>();
  await app.register(formbody);
  acceptFhirJson(app);

  app.post<{ Body?: Record<string, unknown> }>(TOKEN_PATH, ({ body }, reply) => {
    if (body?.grant_type !== 'client_credentials') {
      return reply.code(400).send({ error: 'unsupported_grant_type' });
    }
    if (body.client_id !== LOGIN.clientId || body.client_secret !== LOGIN.clientSecret) {
      return reply.code(401).send({ error: 'invalid_client' });
    }
    const token = randomUUID();
    expiries.set(`Bearer ${token}`, Date.now() + TOKEN_LIFE_MS);
    return { token_type: 'Bearer', access_token: token, expires_in: TOKEN_LIFE_MS / SECOND_MS };
  });

  await app.register(async (fhir) => {
    fhir.addHook('preHandler', async ({ headers }, reply) => {
      const expiry = expiries.get(headers.authorization ?? '') ?? 0;
      return expiry <= Date.now() ? sendFhir(reply, [unauthorized]) : undefined;
    });

    fhir.get<{ Params: { type: string } }>(`${FHIR_PATH}:type`, async (request, reply) => {
      const url = new URL(request.url, `http://${request.host}`);
      const { type } = request.params;
      const nationalId = url.searchParams.get('identifier')?.split('|')[1];
      if (type === 'Patient' && nationalId) await onLookUp(nationalId);
      return sendFhir(reply, await searchPage(store, type, url));
    });

    type OneResource = { Params: { type: string; id: string }; Body?: Resource };
    fhir.get<OneResource>(`${FHIR_PATH}:type/:id`, async ({ params }, reply) =>
      sendFhir(reply, await callFhir(store, 'GET', `${params.type}/${params.id}`)),
    );
    fhir.put<OneResource>(`${FHIR_PATH}:type/:id`, async ({ params, body }, reply) => {
      if (!body) return sendFhir(reply, [badRequest('Missing resource')]);
      try {
        validateResource(body);
      } catch (error) {
        return sendFhir(reply, [normalizeOperationOutcome(error)]);
      }
      return sendFhir(reply, await callFhir(store, 'PUT', `${params.type}/${params.id}`, body));
    });
  });
}
