import type { ExtractResource, Resource, ResourceType } from '@medplum/fhirtypes';
import { NationalRef } from '@portal/contract';
import { z } from 'zod';
import { Outage } from '../../platform/errors';
import { instantOf } from './elements';

/** With these codes even a mere warning says that matches may be missing. */
// prettier-ignore
const INCOMPLETE = [
  'incomplete', 'suppressed', 'too-costly', 'too-long', 'timeout', 'throttled',
  'transient', 'exception', 'lock-error', 'no-store',
];

export type Stored<Type extends ResourceType> = ExtractResource<Type> & { id: string };

export interface SearchPage<Type extends ResourceType> {
  resources: Stored<Type>[];
  /** How many entries may be matches but are not whole resources with an id. */
  unreadable: number;
  next: string | undefined;
  hasMore: boolean;
  /** The number of matches on all pages, if the server tells it. */
  total: number | undefined;
  /** The national system's clock, if it tells it. */
  searchedAt: Date | null;
}

const SearchReply = z.object({
  resourceType: z.literal('Bundle'),
  total: z.int().optional(),
  timestamp: z.unknown().optional(),
  meta: z.object({ lastUpdated: z.unknown().optional() }).optional(),
  link: z.array(z.object({ relation: z.string(), url: z.string() })).default([]),
  entry: z.array(z.unknown()).default([]),
});

const Outcome = z.object({ issue: z.array(z.object({ severity: z.string(), code: z.string() })) });

export function typeOf(value: unknown): string | undefined {
  return (Object(value) as Partial<Resource>).resourceType;
}

export function isStored<Type extends ResourceType>(
  type: Type,
  value: unknown,
): value is Stored<Type> {
  return typeOf(value) === type && NationalRef.safeParse(Object(value).id).success;
}

function isHarmless(outcome: unknown): boolean {
  const issues = Outcome.safeParse(outcome).data?.issue;
  return !!issues?.every(
    ({ severity, code }) =>
      ['information', 'warning'].includes(severity) && !INCOMPLETE.includes(code),
  );
}

/** One page of a search. A page that says it is incomplete is an Outage. */
export function toSearchPage<Type extends ResourceType>(
  type: Type,
  reply: unknown,
): SearchPage<Type> {
  const { data: bundle } = SearchReply.safeParse(reply);
  if (!bundle) throw new Outage('ehealth', 'the reply is not a Bundle');
  const entries = bundle.entry.map((entry): unknown => Object(entry).resource);
  if (!entries.filter((entry) => typeOf(entry) === 'OperationOutcome').every(isHarmless)) {
    throw new Outage('ehealth', 'a search is incomplete');
  }
  const matches = entries.filter((entry) => (typeOf(entry) ?? type) === type);
  const resources = matches.filter((match) => isStored(type, match));
  const next = bundle.link.find(({ relation }) => relation === 'next')?.url;
  return {
    resources,
    unreadable: matches.length - resources.length,
    next,
    hasMore: next !== undefined,
    total: bundle.total,
    searchedAt: instantOf(bundle.meta?.lastUpdated ?? bundle.timestamp),
  };
}
