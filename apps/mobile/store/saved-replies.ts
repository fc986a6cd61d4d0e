import {
  createSlice,
  isFulfilled,
  isRejectedWithValue,
  type PayloadAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { QueryStatus, type CombinedState } from '@reduxjs/toolkit/query';
import { REHYDRATE } from 'redux-persist';
import type { Failure } from '@/lib/failure';

// RTK Query evicts what no screen shows, and its entries pass through pending and failed states.
// So the last good reply to each `keep` query is held here, and this is what is stored.

export interface ReplyMeta {
  keep?: boolean;
}

interface SavedReply {
  endpointName: string;
  originalArgs: unknown;
  requestId: string;
  data: unknown;
  fulfilledTimeStamp: number;
}

/** By RTK Query's cache key, which holds the person's id. */
export type SavedReplies = Record<string, SavedReply>;

interface QueryEnd {
  payload: unknown;
  meta: {
    arg: { queryCacheKey?: string; endpointName: string; originalArgs: unknown };
    requestId: string;
    fulfilledTimeStamp: number;
    baseQueryMeta?: ReplyMeta;
  };
}

const MAX_REPLIES = 80;
const MAX_PAGES = 3;
/** After one of these the server no longer offers the data, so neither does the device. */
const WITHDRAWN: Failure['code'][] = ['not_found', 'forbidden', 'records_closed'];

function firstPages(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as { pages?: unknown[]; pageParams?: unknown[] };
  if (!pages || !pageParams) return data;
  return { pages: pages.slice(0, MAX_PAGES), pageParams: pageParams.slice(0, MAX_PAGES) };
}

function save(replies: SavedReplies, { payload, meta }: QueryEnd): void {
  const { queryCacheKey, endpointName, originalArgs } = meta.arg;
  if (!queryCacheKey || !meta.baseQueryMeta?.keep) return;
  const { requestId, fulfilledTimeStamp } = meta;
  const data = firstPages(payload);
  replies[queryCacheKey] = { endpointName, originalArgs, requestId, data, fulfilledTimeStamp };

  const newestFirst = Object.entries(replies).sort(
    ([, one], [, other]) => other.fulfilledTimeStamp - one.fulfilledTimeStamp,
  );
  for (const [key] of newestFirst.slice(MAX_REPLIES)) delete replies[key];
}

function dropWithdrawn(replies: SavedReplies, { payload, meta }: QueryEnd): void {
  if (WITHDRAWN.includes((payload as Failure).code)) delete replies[meta.arg.queryCacheKey ?? ''];
}

export const savedReplies = createSlice({
  name: 'savedReplies',
  initialState: {} as SavedReplies,
  reducers: {
    forgotten: () => ({}),
    dropped: (replies, { payload: key }: PayloadAction<string>) => void delete replies[key],
  },
  extraReducers: (builder) =>
    builder
      .addMatcher<QueryEnd & UnknownAction>(isFulfilled, save)
      .addMatcher<QueryEnd & UnknownAction>(isRejectedWithValue, dropWithdrawn),
});

/** Hands the stored replies back to RTK Query when the app starts. */
export function restoredQueries<Tag extends string>(
  action: UnknownAction,
): CombinedState<Record<never, never>, Tag, 'api'> | undefined {
  if (action.type !== REHYDRATE) return undefined;
  const stored = (action.payload as { savedReplies?: SavedReplies } | undefined)?.savedReplies;
  const queries = Object.entries(stored ?? {}).map(([key, reply]) => [
    key,
    { ...reply, status: QueryStatus.fulfilled, startedTimeStamp: reply.fulfilledTimeStamp },
  ]);
  const restored = { queries: Object.fromEntries(queries), mutations: {}, provided: { keys: {} } };
  return restored as CombinedState<Record<never, never>, Tag, 'api'>;
}
