import type { FhirResponse } from '@medplum/fhir-router';
import type { Bundle } from '@medplum/fhirtypes';
import type { FastifyRequest } from 'fastify';
import { callFhir } from './fhir-http';
import type { Store } from './store';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 1000;

export function urlOf({ url, host }: Pick<FastifyRequest, 'url' | 'host'>): URL {
  return new URL(url, `http://${host}`);
}

/** Like a real server, it pages by absolute links and tells no total. */
export async function searchPage(store: Store, url: URL): Promise<FhirResponse> {
  const query = url.searchParams;
  const count = Math.min(Number(query.get('_count') ?? DEFAULT_PAGE_SIZE), MAX_PAGE_SIZE);
  const nextOffset = Number(query.get('_offset')) + count;
  query.set('_count', String(count));
  const meta = { lastUpdated: new Date().toISOString() };
  const type = url.pathname.split('/').at(-1);
  const [outcome, found] = await callFhir(store, 'GET', `${type}?${query}`);
  if (!found) return [outcome];
  const { total = 0, ...bundle } = found as Bundle;
  query.set('_offset', String(nextOffset));
  const link = nextOffset < total ? [{ relation: 'next', url: url.href }] : undefined;
  return [outcome, { ...bundle, meta, link }];
}
