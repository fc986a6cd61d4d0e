import {
  badRequest,
  isUUID,
  normalizeOperationOutcome,
  notFound,
  OperationOutcomeError,
  preconditionFailed,
  validateResource,
} from '@medplum/core';
import type { FhirResponse } from '@medplum/fhir-router';
import type { Bundle, BundleEntry } from '@medplum/fhirtypes';
import { callFhir } from './fhir-http';
import type { Store } from './store';

const MAX_ENTRIES_WITH_CONDITION = 8;

/** Throws what Medplum would answer to a transaction as a whole. */
function checkTogether(entries: BundleEntry[]): void {
  const urls = entries.flatMap(({ request }) => (request?.method === 'PUT' ? request.url : []));
  if (new Set(urls).size < urls.length) {
    throw new OperationOutcomeError(badRequest('A resource is updated twice'));
  }
  if (entries.length > MAX_ENTRIES_WITH_CONDITION && urls.some((url) => url.includes('?'))) {
    throw new OperationOutcomeError(badRequest('Too many entries beside a conditional update'));
  }
}

/** Throws what a real server would answer to an ordinary client's write. */
async function check(store: Store, { request, resource }: BundleEntry): Promise<void> {
  if (!request || !resource || !['PUT', 'POST'].includes(request.method)) {
    throw new OperationOutcomeError(badRequest('Expected a resource to create or update'));
  }
  validateResource(resource);
  const [type = '', id] = request.url.includes('?') ? [] : request.url.split('/');
  if (!id) return;
  // Creating by update is an administrator's right. The demo's own resources have readable ids.
  if (!store.has(type, id))
    throw new OperationOutcomeError(isUUID(id) ? notFound : badRequest('Invalid id'));
  const { meta } = await store.readResource(type, id);
  if (request.ifMatch && request.ifMatch !== `W/"${meta?.versionId}"`) {
    throw new OperationOutcomeError(preconditionFailed);
  }
}

/**
 * The store cannot roll back, so every entry is checked before any is written. It does no I/O that
 * would let another request in between.
 */
async function checked(
  store: Store,
  entries: BundleEntry[],
  write: () => Promise<FhirResponse>,
): Promise<FhirResponse> {
  try {
    checkTogether(entries);
    for (const entry of entries) await check(store, entry);
  } catch (error) {
    return [normalizeOperationOutcome(error)];
  }
  return write();
}

/** A create, an update, or a transaction when `url` is empty, with an ordinary client's rights. */
export function writeAsClient(
  store: Store,
  request: { method: 'PUT' | 'POST'; url: string; ifMatch?: string },
  resource: BundleEntry['resource'],
): Promise<FhirResponse> {
  const write = (): Promise<FhirResponse> => callFhir(store, request.method, request.url, resource);
  const isTransaction =
    request.url === '' && (resource as Bundle | undefined)?.type === 'transaction';
  return checked(
    store,
    isTransaction ? ((resource as Bundle).entry ?? []) : [{ request, resource }],
    write,
  );
}
