import { getSearchParameters } from '@medplum/core';
import type { CapabilityStatement, CapabilityStatementRestResource } from '@medplum/fhirtypes';
import { STORED_TYPES } from './definitions';

const INTERACTIONS = ['read', 'update', 'create', 'delete', 'search-type'] as const;

function describe(type: (typeof STORED_TYPES)[number]): CapabilityStatementRestResource {
  return {
    type,
    interaction: INTERACTIONS.map((code) => ({ code })),
    versioning: 'versioned',
    updateCreate: false,
    conditionalUpdate: true,
    searchParam: Object.values(getSearchParameters(type) ?? {}).map(({ code, url, type }) => ({
      name: code,
      definition: url,
      type,
    })),
  };
}

/** What `metadata` answers, shaped like Medplum's. */
export function capabilityStatement(): CapabilityStatement {
  return {
    resourceType: 'CapabilityStatement',
    status: 'active',
    date: new Date().toISOString(),
    kind: 'instance',
    software: { name: 'national-patient-health sandbox' },
    implementation: { description: 'A stand-in for the national system' },
    fhirVersion: '4.0.1',
    format: ['json'],
    rest: [
      {
        mode: 'server',
        resource: STORED_TYPES.map(describe),
        interaction: [{ code: 'transaction' }, { code: 'batch' }],
        searchParam: [
          { name: '_sort', type: 'string' },
          { name: '_count', type: 'number' },
        ],
      },
    ],
  };
}
