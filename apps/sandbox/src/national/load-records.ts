import { badRequest, isOk, normalizeErrorString } from '@medplum/core';
import type { FhirResponse } from '@medplum/fhir-router';
import type { Bundle } from '@medplum/fhirtypes';
import { NationalRef } from '@portal/contract';
import { z } from 'zod';
import { callFhir } from './fhir-api';
import type { Store } from './store';

/** Only the envelope is checked, so that odd resources can be tried on the portal. */
const Records = z.object({
  resourceType: z.literal('Bundle'),
  entry: z
    .array(
      z.object({
        fullUrl: z.string().optional(),
        request: z.object({ method: z.enum(['POST', 'PUT']) }).optional(),
        resource: z.looseObject({
          resourceType: z.string().regex(/^[A-Z][A-Za-z]+$/),
          id: NationalRef.optional(),
        }),
      }),
    )
    .default([]),
});

/** A POST entry gets a new id; any other keeps its own. */
export async function loadRecords(store: Store, body: unknown): Promise<FhirResponse> {
  const { data, error } = Records.safeParse(body);
  if (!data) return [badRequest(z.prettifyError(error))];
  const entry = data.entry.map(({ fullUrl, request, resource }) => ({
    fullUrl,
    resource,
    request:
      resource.id && request?.method !== 'POST'
        ? { method: 'PUT', url: `${resource.resourceType}/${resource.id}` }
        : { method: 'POST', url: resource.resourceType },
  }));
  const batch = { resourceType: 'Bundle', type: 'batch', entry };
  const [outcome, results] = await callFhir(store, 'POST', '', batch);
  if (!results) return [outcome];
  const failure = (results as Bundle).entry
    ?.map(({ response }) => response?.outcome)
    .find((result) => result && !isOk(result));
  return failure ? [badRequest(normalizeErrorString(failure))] : [outcome, results];
}
