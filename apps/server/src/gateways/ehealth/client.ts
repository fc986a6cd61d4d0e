import type { ExtractResource, Resource, ResourceType } from '@medplum/fhirtypes';
import { NationalRef, SECOND_MS } from '@portal/contract';
import type { Logger } from 'pino';
import { z } from 'zod';
import { Outage, Rejection } from '../../platform/errors';
import type { Settings } from '../../platform/config/settings';
import { callOutside, parseReply } from '../http';
import { accessTokens } from './access-token';
import { instantOf } from './elements';

const TIMEOUT_MS = 10 * SECOND_MS;
const PAGE_SIZE = 200;
/** Beyond this a search fails: a list cut short would pass for a whole one. */
const MAX_PAGES = 25;
/** Keeps a search's address under the 4 kB that some proxies allow. */
const VALUES_PER_SEARCH = 40;
/** FHIR's answers to a resource that is malformed, or that breaks the server's rules. */
const REJECTED = [400, 422];
const FHIR_JSON = 'application/fhir+json';

export type Stored<Type extends ResourceType> = ExtractResource<Type> & { id: string };
/** A list of values repeats the parameter, so all must hold. */
export type Query = Record<string, string | string[]>;

interface SearchPage<Type extends ResourceType> {
  resources: Stored<Type>[];
  hasMore: boolean;
  /** The national system's clock, if it tells it. */
  searchedAt: Date | null;
}

const SearchReply = z.object({
  resourceType: z.literal('Bundle'),
  timestamp: z.unknown().optional(),
  meta: z.object({ lastUpdated: z.unknown().optional() }).optional(),
  link: z.array(z.object({ relation: z.string(), url: z.string() })).default([]),
  entry: z.array(z.unknown()).default([]),
});

/** Makes a value stand for itself in a search. */
export function literal(value: string): string {
  return value.replace(/[\\,|$]/g, '\\$&');
}

export function token(system: string, code: string): string {
  return `${literal(system)}|${literal(code)}`;
}

function isStored<Type extends ResourceType>(type: Type, value: unknown): value is Stored<Type> {
  const { resourceType, id } = Object(value) as Partial<Resource>;
  return resourceType === type && NationalRef.safeParse(id).success;
}

/** FHIR's REST interactions. Each throws an Outage when it gets no usable answer. */
export class FhirClient {
  private readonly base: URL;
  private readonly accessToken: ReturnType<typeof accessTokens>;

  constructor(
    readonly settings: Settings['ehealth'],
    private readonly log: Logger,
  ) {
    this.base = new URL(settings.baseUrl.replace(/\/?$/, '/'));
    this.accessToken = accessTokens(settings, TIMEOUT_MS);
  }

  async read<Type extends ResourceType>(type: Type, id: string): Promise<Stored<Type> | null> {
    if (!NationalRef.safeParse(id).success) return null;
    const { status, text } = await this.send(`${type}/${id}`, [200, 404, 410]);
    const resource = parseReply('ehealth', text || 'null');
    // A proxy's own "not found" must not pass for the national system's.
    if (status !== 200 && Object(resource).resourceType === 'OperationOutcome') return null;
    if (isStored(type, resource) && resource.id === id) return resource;
    throw new Outage('ehealth', 'the reply is not the resource asked for');
  }

  async *pages<Type extends ResourceType>(
    type: Type,
    query: Query,
    maxPages = MAX_PAGES,
  ): AsyncGenerator<SearchPage<Type>> {
    const pairs = Object.entries({ _count: String(PAGE_SIZE), ...query }).flatMap(
      ([name, values]) => [values].flat().map((value): [string, string] => [name, value]),
    );
    let address: string | undefined = `${type}?${new URLSearchParams(pairs)}`;
    for (let count = 0; address; count++) {
      if (count === maxPages) throw new Outage('ehealth', 'a search has too many pages');
      const { text } = await this.send(address, [200]);
      const { data: bundle } = SearchReply.safeParse(parseReply('ehealth', text));
      if (!bundle) throw new Outage('ehealth', 'the reply is not a Bundle');
      address = bundle.link.find(({ relation }) => relation === 'next')?.url;
      yield {
        resources: bundle.entry
          .map((entry): unknown => Object(entry).resource)
          .filter((resource) => isStored(type, resource)),
        hasMore: Boolean(address),
        searchedAt: instantOf(bundle.meta?.lastUpdated ?? bundle.timestamp),
      };
    }
  }

  /** A server may ignore a parameter that it does not know, so callers check what they get. */
  async search<Type extends ResourceType>(type: Type, query: Query): Promise<Stored<Type>[]> {
    const found = new Map<string, Stored<Type>>();
    for await (const { resources } of this.pages(type, query)) {
      for (const resource of resources) found.set(resource.id, resource);
    }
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

  async put(resource: Resource & { id: string }): Promise<void> {
    await this.send(`${resource.resourceType}/${resource.id}`, [200, 201], resource);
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

  private async send(
    address: string,
    expected: number[],
    resource?: Resource,
  ): Promise<{ status: number; text: string }> {
    const url = URL.canParse(address, this.base.href) ? new URL(address, this.base) : null;
    if (url?.origin !== this.base.origin) throw new Outage('ehealth', 'a link leads elsewhere');
    const attempt = (bearer: string): ReturnType<typeof callOutside> =>
      callOutside('ehealth', url, {
        method: resource ? 'PUT' : 'GET',
        headers: {
          authorization: `Bearer ${bearer}`,
          accept: FHIR_JSON,
          prefer: 'handling=strict',
          ...(resource && { 'content-type': FHIR_JSON }),
        },
        body: resource && JSON.stringify(resource),
        timeoutMs: TIMEOUT_MS,
      });
    const bearer = await this.accessToken();
    let reply = await attempt(bearer);
    if (reply.status === 401) reply = await attempt(await this.accessToken(bearer));
    if (resource && REJECTED.includes(reply.status))
      throw new Rejection('ehealth', String(reply.status));
    if (!expected.includes(reply.status)) throw new Outage('ehealth', `status ${reply.status}`);
    return reply;
  }
}
