import { badRequest, isOk, normalizeErrorString } from '@medplum/core';
import type { FhirResponse } from '@medplum/fhir-router';
import type { Bundle } from '@medplum/fhirtypes';
import { NationalRef } from '@portal/contract';
import { z } from 'zod';
import { callFhir } from './fhir-http';
import type { Store } from './store';

const ADDRESS = /^[A-Z][A-Za-z]+\/([A-Za-z0-9.-]{1,64})$/;

const Write = z
  .object({
    fullUrl: z.string().optional(),
    request: z.object({ method: z.enum(['POST', 'PUT']), url: z.string().optional() }).optional(),
    resource: z.looseObject({
      resourceType: z.string().regex(/^[A-Z][A-Za-z]+$/),
      id: NationalRef.optional(),
    }),
  })
  .transform(({ fullUrl, request, resource }) => {
    const { resourceType, id = request?.url?.match(ADDRESS)?.[1] } = resource;
    return id && request?.method !== 'POST'
      ? {
          fullUrl,
          resource: { ...resource, id },
          request: { method: 'PUT', url: `${resourceType}/${id}` },
        }
      : { fullUrl, resource, request: { method: 'POST', url: resourceType } };
  });

const Deletion = z.object({
  request: z.object({ method: z.literal('DELETE'), url: z.string().regex(ADDRESS) }),
});

/** Only the envelope is checked, so that odd resources can be tried on the portal. */
const Records = z.object({
  resourceType: z.literal('Bundle'),
  entry: z.array(z.union([Write, Deletion])).default([]),
});

type Entries = z.output<typeof Records>['entry'];

/** A document refers to its own entries by their addresses on the server that it came from. */
function withLocalReferences(entries: Entries): Entries {
  const local = new Map(
    entries.flatMap((entry) =>
      'fullUrl' in entry && entry.request.method === 'PUT'
        ? [[entry.fullUrl, entry.request.url] as const]
        : [],
    ),
  );
  return JSON.parse(JSON.stringify(entries), (key, value) =>
    key === 'reference' ? (local.get(value) ?? value) : value,
  );
}

/** A POST entry gets a new id, a DELETE entry deletes, and any other keeps its own id. */
export async function loadRecords(store: Store, body: unknown): Promise<FhirResponse> {
  const { data, error } = Records.safeParse(body);
  if (!data) return [badRequest(z.prettifyError(error))];
  const batch = { resourceType: 'Bundle', type: 'batch', entry: withLocalReferences(data.entry) };
  const [outcome, results] = await callFhir(store, 'POST', '', batch);
  if (!results) return [outcome];
  const failure = (results as Bundle).entry
    ?.map(({ response }) => response?.outcome)
    .find((result) => result && !isOk(result));
  return failure ? [badRequest(normalizeErrorString(failure))] : [outcome, results];
}
