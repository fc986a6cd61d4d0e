import { getStatus } from '@medplum/core';
import { FhirRouter, type FhirRequest, type FhirResponse } from '@medplum/fhir-router';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Store } from './store';

const router = new FhirRouter();

/** One FHIR interaction with an administrator's rights. */
export function callFhir(
  store: Store,
  method: FhirRequest['method'],
  url: string,
  body?: unknown,
  headers?: FhirRequest['headers'],
): Promise<FhirResponse> {
  const request = { method, url, body, headers, pathname: '', params: {}, query: {} };
  return router.handleRequest(request, store);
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
