import type { Endpoint, Page, ReplyOf, RequestOf } from '@portal/contract';
import type {
  EndpointBuilder,
  InfiniteData,
  InfiniteQueryDefinition,
  MutationDefinition,
  QueryDefinition,
} from '@reduxjs/toolkit/query';
import type { HttpRequest } from '@/lib/http';
import type { PortalQuery, Tag } from './api';

type Builder = EndpointBuilder<PortalQuery, Tag, 'api'>;

type Argument<E extends Endpoint> = keyof RequestOf<E> extends never
  ? void
  : RequestOf<E> & Pick<HttpRequest, 'headers'>;

type Cursor = string | null;
type Read<E extends Endpoint> = QueryDefinition<Argument<E>, PortalQuery, Tag, ReplyOf<E>, 'api'>;
type Write<E extends Endpoint> = MutationDefinition<
  Argument<E>,
  PortalQuery,
  Tag,
  ReplyOf<E>,
  'api'
>;
type PagedRead<E extends Endpoint> = InfiniteQueryDefinition<
  Argument<E>,
  Cursor,
  PortalQuery,
  Tag,
  ReplyOf<E>,
  'api'
>;

interface ReadOptions {
  /** A change to any of these fetches the reply again. */
  tags: Tag[];
  /** Saves the reply on a patient's device, for use without a connection. */
  keep?: boolean;
  /** Seconds for which a reply stays in memory once no screen shows it. */
  keepUnusedDataFor?: number;
}

interface WriteOptions<E extends Endpoint> extends Pick<Write<E>, 'onQueryStarted'> {
  /** Fetched again after a failure too: a refusal or a lost reply also means old data. */
  changes: Tag[];
}

function requestOf(argument: unknown): HttpRequest {
  return argument ?? {};
}

export function read<E extends Endpoint>(
  build: Builder,
  endpoint: E,
  { tags, keep, ...options }: ReadOptions,
): Read<E> {
  return build.query<ReplyOf<E>, Argument<E>>({
    ...options,
    query: (argument) => ({ endpoint, request: requestOf(argument), keep }),
    providesTags: tags,
  });
}

/** A list that follows the server's `next` cursor. */
export function readPages<E extends Endpoint>(
  build: Builder,
  endpoint: E,
  { tags, keep, ...options }: ReadOptions,
): PagedRead<E> {
  return build.infiniteQuery<ReplyOf<E>, Argument<E>, Cursor>({
    ...options,
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (page) => (page as Page<unknown>).next,
    },
    query: ({ queryArg, pageParam }) => {
      const request = requestOf(queryArg);
      const query = { ...(request.query ?? {}), cursor: pageParam ?? undefined };
      return { endpoint, request: { ...request, query }, keep };
    },
    providesTags: tags,
  });
}

export function write<E extends Endpoint>(
  build: Builder,
  endpoint: E,
  { changes, ...options }: WriteOptions<E>,
): Write<E> {
  return build.mutation<ReplyOf<E>, Argument<E>>({
    ...options,
    query: (argument) => ({ endpoint, request: requestOf(argument) }),
    invalidatesTags: changes,
  });
}

/** The rows of every page fetched so far. */
export function itemsOf<Item>(data: InfiniteData<Page<Item>, Cursor> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
