import { getStatus } from '@medplum/core';
import type { FhirResponse } from '@medplum/fhir-router';
import type { Bundle, BundleEntry } from '@medplum/fhirtypes';
import { writeAsClient } from './client-writes';
import { callFhir } from './fhir-http';
import { searchPage } from './search-page';
import type { Store } from './store';

function answer(
  store: Store,
  base: URL,
  { request, resource }: BundleEntry,
): Promise<FhirResponse> {
  const { method = 'POST', url = '', ifMatch } = request ?? {};
  if (method === 'PUT' || method === 'POST')
    return writeAsClient(store, { method, url, ifMatch }, resource);
  const isSearch = method === 'GET' && /^\w+(\?|$)/.test(url);
  return isSearch ? searchPage(store, new URL(url, base)) : callFhir(store, method, url);
}

/** Answers each entry as if it had come alone. */
export async function runBatch(store: Store, base: URL, batch: Bundle): Promise<Bundle> {
  const entry: BundleEntry[] = [];
  for (const asked of batch.entry ?? []) {
    const [outcome, resource] = await answer(store, base, asked);
    entry.push({ response: { status: String(getStatus(outcome)), outcome }, resource });
  }
  return { resourceType: 'Bundle', type: 'batch-response', entry };
}
