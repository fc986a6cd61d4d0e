import type { Resource, ResourceType } from '@medplum/fhirtypes';
import { after, SECOND_MS } from '@portal/contract';
import { Outage } from '../../platform/errors';
import type { FhirClient, Query, Stored } from './client';
import { instantOf } from './elements';
import type { Changes } from './types';

/** A write is stamped before it commits, so it can surface behind a mark. Marks lag by this much. */
const SETTLING_MS = 30 * SECOND_MS;
/** Bounds the resources of one instant, which a bulk import can make many. */
const MAX_TIED_RESOURCES = 2_000_000;
const MAX_TIED_WALKS = 10;

export const BEGINNING = new Date(0).toISOString();

export function earlier(a: string, b: string): string {
  return a < b ? a : b;
}

/** The latest mark behind which nothing can still appear. */
export function settledMark(now: Date | null): string {
  return after(now ?? new Date(), -SETTLING_MS).toISOString();
}

function stampOf(resource: Resource): string | undefined {
  return instantOf(resource.meta?.lastUpdated)?.toISOString();
}

function newestStamp(resources: Resource[], from: string): string {
  const stamps = resources.flatMap((resource) => stampOf(resource) ?? []);
  if (stamps.some((stamp, index) => stamp < (stamps[index - 1] ?? from))) {
    throw new Outage('ehealth', 'changes are not in the order asked for');
  }
  return stamps.at(-1) ?? from;
}

/**
 * Everything written since `mark`, oldest first.
 *
 * An update during paging moves its resource to the end, which shifts later pages and hides a
 * neighbour. So each page is a fresh search from the last stamp seen. Only when a whole page shares
 * one stamp are `next` links followed, and that run is walked until two walks agree.
 */
export async function* changedSince<Type extends ResourceType>(
  client: FhirClient,
  type: Type,
  mark: string | null,
  filter: Query = {},
): AsyncGenerator<Changes<Stored<Type>>> {
  let from = mark ?? BEGINNING;
  let settled: string | undefined;
  let walks: string[] = [];

  while (walks.length < MAX_TIED_WALKS) {
    const query = { ...filter, _lastUpdated: `ge${from}`, _sort: '_lastUpdated,_id' };
    const tied: string[] = [];
    let last = { items: [] as Stored<Type>[], newest: from, hasMore: false };
    let followedLinks = false;

    for await (const page of client.pages(type, query, MAX_TIED_RESOURCES)) {
      const { resources: items, hasMore } = page;
      settled ??= settledMark(page.searchedAt);
      last = { items, hasMore, newest: newestStamp(items, from) };
      tied.push(...items.filter((item) => stampOf(item) === from).map(({ id }) => id));
      if (last.newest > from || !hasMore) break;
      followedLinks = true;
      yield { items, mark: earlier(from, settled) };
    }
    settled ??= from;

    const walk = tied.join();
    if (followedLinks && walk !== walks.at(-1)) {
      walks.push(walk);
    } else if (last.hasMore) {
      from = last.newest;
      walks = [];
      yield { items: last.items, mark: earlier(from, settled) };
    } else {
      yield { items: last.items, mark: settled };
      return;
    }
  }
  throw new Outage('ehealth', 'changes do not settle');
}

/** The same changes, with each page's resources read by `read`. */
export async function* mapChanges<From, Item>(
  changes: AsyncIterable<Changes<From>>,
  read: (resources: From[]) => Item[] | Promise<Item[]>,
): AsyncGenerator<Changes<Item>> {
  for await (const { items, mark } of changes) yield { items: await read(items), mark };
}
