import {
  badRequest,
  evalFhirPath,
  getSearchParameter,
  gone,
  matchesSearchRequest,
  OperationOutcomeError,
  Operator,
  type Filter,
  type SearchRequest,
  type SortRule,
  type WithId,
} from '@medplum/core';
import { MemoryRepository } from '@medplum/fhir-router';
import type { Bundle, Period, Resource } from '@medplum/fhirtypes';
import { openJournal, type Journal } from '../journal';

type Kept = WithId<Resource>;
type Change = Kept | { removed: [type: string, id: string] };

const INDEXED = new Set([
  '_id',
  'identifier',
  'subject',
  'patient',
  'practitioner',
  'slot',
  'schedule',
  'link',
]);

/** Every reference and plain value in a resource: its identifiers and phones among them. */
function keysOf(resource: Kept): string[] {
  const found = JSON.stringify(resource).matchAll(/"(?:reference|value)":"([^"]+)"/g);
  return [resource.id, ...Array.from(found, ([, key = '']) => key)];
}

function sortKey(resource: Kept, code: string): string {
  if (code === '_id') return resource.id;
  if (code === '_lastUpdated') return resource.meta?.lastUpdated ?? '';
  const expression = getSearchParameter(resource.resourceType, code)?.expression;
  return expression ? JSON.stringify(evalFhirPath(expression, resource)) : '';
}

function sorted(resources: Kept[], rules: SortRule[] = []): Kept[] {
  return rules.reduceRight((list, { code, descending }) => {
    const keyed = list.map((resource) => ({ resource, key: sortKey(resource, code) }));
    keyed.sort((a, b) => (Number(a.key > b.key) - Number(a.key < b.key)) * (descending ? -1 : 1));
    return keyed.map(({ resource }) => resource);
  }, resources);
}

/** Medplum indexes only a Period's start, or its end if it has none, so no search finds an ending. */
function withPeriodsAsInstants(resource: Kept): Kept {
  const periods = Object.entries(resource)
    .filter(([name]) => /^period$|Period$/.test(name))
    .map(([name, period]): [string, Period] => {
      const { start, end }: Period = Object(period);
      return [name, { start: start ?? end, end: start ?? end }];
    });
  return { ...resource, ...Object.fromEntries(periods) };
}

function isSince({ code, operator }: Filter): boolean {
  return code === '_lastUpdated' && operator === Operator.GREATER_THAN_OR_EQUALS;
}

/**
 * Medplum's repository, kept across restarts. Its own search evaluates FHIRPath on every resource
 * of a type, so this one first narrows them by plain lookups.
 */
export class Store extends MemoryRepository {
  private readonly byType = new Map<string, Map<string, Kept>>();
  private readonly idsByKey = new Map<string, Set<string>>();
  /** Medplum's own list of versions is reversed by each read. */
  private readonly versions = new Map<string, Kept[]>();
  private readonly deleted = new Set<string>();

  private constructor(private readonly journal: Journal<Change>) {
    super();
  }

  static async open(folder: string | undefined): Promise<Store> {
    const store = new Store(openJournal(folder, 'national'));
    for (const change of store.journal.past.splice(0)) {
      await ('removed' in change ? store.forget(...change.removed) : store.keep(change));
    }
    return store;
  }

  /** Every write ends here, and is stamped anew whatever stamp it came with. */
  override async createResource<T extends Resource>(resource: T): Promise<WithId<T>> {
    const meta = { ...resource.meta, versionId: undefined, lastUpdated: undefined };
    const kept = await this.keep({ ...resource, meta });
    this.journal.append(kept);
    return structuredClone(kept);
  }

  override async readResource<T extends Resource>(type: string, id: string): Promise<T> {
    if (this.deleted.has(`${type}/${id}`)) throw new OperationOutcomeError(gone);
    return super.readResource(type, id);
  }

  override async readHistory<T extends Resource>(type: string, id: string): Promise<Bundle<T>> {
    await this.readResource(type, id);
    const versions = (this.versions.get(`${type}/${id}`) ?? []).toReversed();
    const entry = versions.map((resource) => ({ resource: structuredClone(resource) as T }));
    return { resourceType: 'Bundle', type: 'history', entry };
  }

  /** As FHIR asks, deleting what is not there succeeds. */
  override async deleteResource(type: string, id: string): Promise<void> {
    if (!this.has(type, id)) return;
    await this.forget(type, id);
    this.journal.append({ removed: [type, id] });
  }

  has(type: string, id: string): boolean {
    return this.byType.get(type)?.has(id) ?? false;
  }

  /** Whether any resource has ever held this identifier, phone or reference. */
  mentions(key: string): boolean {
    return this.idsByKey.has(key);
  }

  override async search<T extends Resource>(request: SearchRequest<T>): Promise<Bundle<WithId<T>>> {
    const { filters = [], offset = 0, count = Infinity } = request;
    const types = filters.map(({ code }) => getSearchParameter(request.resourceType, code)?.type);
    const unknown = filters.find((_filter, at) => !types[at]);
    if (unknown)
      throw new OperationOutcomeError(badRequest(`Unknown search parameter: ${unknown.code}`));
    const asIndexed = types.includes('date')
      ? withPeriodsAsInstants
      : (resource: Kept): Kept => resource;
    const sinceFilter = filters.find(isSince);
    const since = sinceFilter ? new Date(sinceFilter.value).toISOString() : '';
    const rest = { ...request, filters: filters.filter((filter) => filter !== sinceFilter) };
    const matches = this.candidates(request)
      .filter((resource) => sortKey(resource, '_lastUpdated') >= since)
      .filter((resource) => matchesSearchRequest(asIndexed(resource), rest));
    const page = sorted(matches, request.sortRules).slice(offset, offset + count);
    return {
      resourceType: 'Bundle',
      type: 'searchset',
      total: matches.length,
      entry: page.map((resource) => ({ resource: structuredClone(resource) as WithId<T> })),
    };
  }

  private candidates({ resourceType, filters = [] }: SearchRequest): Kept[] {
    const all = this.byType.get(resourceType) ?? new Map<string, Kept>();
    const exact = filters.find(
      ({ code, operator }) => INDEXED.has(code) && operator === Operator.EQUALS,
    );
    if (!exact) return [...all.values()];
    const ids = exact.value
      .split(',')
      .flatMap((value) => [...(this.idsByKey.get(value.replace(/.*\|/, '')) ?? [])]);
    return [...new Set(ids)].flatMap((id) => all.get(id) ?? []);
  }

  private async forget(type: string, id: string): Promise<void> {
    await super.deleteResource(type, id);
    this.byType.get(type)?.delete(id);
    this.deleted.add(`${type}/${id}`);
  }

  private async keep<T extends Resource>(resource: T): Promise<WithId<T>> {
    const kept = await super.createResource(resource);
    const address = `${kept.resourceType}/${kept.id}`;
    this.deleted.delete(address);
    this.versions.set(address, [...(this.versions.get(address) ?? []), kept]);
    const ofType = this.byType.get(kept.resourceType) ?? new Map<string, Kept>();
    this.byType.set(kept.resourceType, ofType.set(kept.id, kept));
    for (const key of keysOf(kept)) {
      this.idsByKey.set(key, (this.idsByKey.get(key) ?? new Set<string>()).add(kept.id));
    }
    return kept;
  }
}
