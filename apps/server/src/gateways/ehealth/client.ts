import type { Reference, Resource, ResourceType } from '@medplum/fhirtypes';
import { NationalRef } from '@portal/contract';
import type { Logger } from 'pino';
import type { Db } from '../../db/database';
import type { Settings } from '../../platform/config/settings';
import { Outage } from '../../platform/errors';
import { parseReply } from '../http';
import { idIn } from './elements';
import { isStored, toSearchPage, typeOf, type SearchPage, type Stored } from './search-page';
import { createTransport, type Transport } from './transport';

export type { Stored };

const PAGE_SIZE = 200;
/** Beyond this a search fails: a list cut short would pass for a whole one. */
const MAX_RESOURCES = 5000;
/** A server that filters after paging sends empty pages, but not without end. */
const MAX_EMPTY_PAGES_IN_A_ROW = 100;
/** Keeps a search's address under the 4 kB that some proxies allow. */
const VALUES_PER_SEARCH = 40;
/** These say that the server is down, and nothing about what it supports. */
const UNAVAILABLE = [502, 503, 504];

/** A list of values repeats the parameter, so all must hold. */
export type Query = Record<string, string | string[]>;

/** Makes a value stand for itself in a search. */
export function literal(value: string): string {
  return value.replace(/[\\,|$]/g, '\\$&');
}

export function token(system: string, code: string): string {
  return `${literal(system)}|${literal(code)}`;
}

/** FHIR's reads and searches. Each throws an Outage when it gets no usable answer. */
export class FhirClient {
  constructor(
    readonly settings: Settings['ehealth'],
    readonly log: Logger,
    db?: Db,
    readonly transport: Transport = createTransport(settings, db),
  ) {}

  /** Like `idIn`, but null for a resource on another server, whose id may be somebody else's here. */
  localIdIn(reference: Reference | undefined, type: ResourceType): string | null {
    const address = String(reference?.reference);
    const isForeign =
      URL.canParse(address) && !new URL(address).href.startsWith(this.transport.base);
    return isForeign ? null : idIn(reference, type);
  }

  /** `deleted` is the system's own word. `unknown` may also be a resource that it hides from us. */
  async lookUp<Type extends ResourceType>(
    type: Type,
    id: string,
  ): Promise<Stored<Type> | 'deleted' | 'unknown'> {
    if (!NationalRef.safeParse(id).success) return 'unknown';
    // These are valid ids, but in a path they would name a folder.
    if (id === '.' || id === '..') return this.searchById(type, id);
    const { status, text } = await this.transport.send({ method: 'GET', address: `${type}/${id}` });
    // A mistyped base answers 404 as well, but it cannot answer a search.
    if (status === 404) return this.searchById(type, id);
    if (status !== 200 && status !== 410) throw new Outage('ehealth', `status ${status}`);
    const resource = parseReply('ehealth', text);
    if (status === 410 && typeOf(resource) === 'OperationOutcome') return 'deleted';
    if (isStored(type, resource) && resource.id === id) return resource;
    throw new Outage('ehealth', 'the reply is not the resource asked for');
  }

  /** Null for a resource that is deleted or unknown. */
  async read<Type extends ResourceType>(type: Type, id: string): Promise<Stored<Type> | null> {
    const resource = await this.lookUp(type, id);
    return typeof resource === 'string' ? null : resource;
  }

  /** The version before the current one. Null if there is none, or the server keeps no history. */
  async previousVersion<Type extends ResourceType>(
    type: Type,
    id: string,
  ): Promise<Stored<Type> | null> {
    const address = `${type}/${id}/_history?_count=2`;
    const { status, text } = await this.transport.send({ method: 'GET', address });
    if (UNAVAILABLE.includes(status)) throw new Outage('ehealth', `status ${status}`);
    if (status !== 200) return null;
    const previous: unknown = Object(parseReply('ehealth', text)).entry?.[1]?.resource;
    return isStored(type, previous) && previous.id === id ? previous : null;
  }

  async *pages<Type extends ResourceType>(
    type: Type,
    query: Query,
    maxResources = MAX_RESOURCES,
  ): AsyncGenerator<SearchPage<Type>> {
    const pairs = Object.entries({ _count: String(PAGE_SIZE), ...query }).flatMap(
      ([name, values]) => [values].flat().map((value): [string, string] => [name, value]),
    );
    let address: string | undefined = `${type}?${new URLSearchParams(pairs)}`;
    let count = 0;
    let emptyInARow = 0;
    while (address !== undefined) {
      const { status, text } = await this.transport.send({ method: 'GET', address });
      if (status !== 200) throw new Outage('ehealth', `status ${status}`);
      const page: SearchPage<Type> = toSearchPage(type, parseReply('ehealth', text));
      count += page.resources.length;
      emptyInARow = page.resources.length > 0 ? 0 : emptyInARow + 1;
      if (count > maxResources) throw new Outage('ehealth', 'a search finds too many resources');
      if (emptyInARow > MAX_EMPTY_PAGES_IN_A_ROW) {
        throw new Outage('ehealth', 'a search does not end');
      }
      yield page;
      address = page.next;
    }
  }

  /**
   * Every match, or an Outage. A server may ignore a parameter that it does not know, so callers
   * check what they get.
   */
  async search<Type extends ResourceType>(type: Type, query: Query): Promise<Stored<Type>[]> {
    const found = new Map<string, Stored<Type>>();
    let promised = 0;
    for await (const { resources, unreadable, total } of this.pages(type, query)) {
      if (unreadable > 0) throw new Outage('ehealth', 'an entry is unreadable');
      for (const resource of resources) found.set(resource.id, resource);
      promised = total ?? promised;
    }
    if (found.size < promised) throw new Outage('ehealth', 'a search is incomplete');
    return [...found.values()];
  }

  /** The resources whose `parameter` has any of `values`. */
  async searchAny<Type extends ResourceType>(
    type: Type,
    parameter: string,
    values: string[],
  ): Promise<Stored<Type>[]> {
    const waiting = [...new Set(values)].map(literal);
    const found: Stored<Type>[] = [];
    while (waiting.length > 0) {
      const some = waiting.splice(0, VALUES_PER_SEARCH).join(',');
      found.push(...(await this.search(type, { [parameter]: some })));
    }
    return found;
  }

  /** Reads each resource, passing over any for which `read` gives null or that is malformed. */
  readEach<From extends Resource, Item>(
    resources: From[],
    read: (resource: From) => Item | null,
  ): Item[] {
    return resources.flatMap((resource) => {
      try {
        const item = read(resource);
        return item === null ? [] : [item];
      } catch (err) {
        const { resourceType, id } = resource;
        this.log.warn({ err, resourceType, id }, 'passed over a malformed resource');
        return [];
      }
    });
  }

  private async searchById<Type extends ResourceType>(
    type: Type,
    id: string,
  ): Promise<Stored<Type> | 'unknown'> {
    const found = await this.search(type, { _id: id });
    return found.find((resource) => resource.id === id) ?? 'unknown';
  }
}
