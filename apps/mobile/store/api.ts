import type { Endpoint, LiveUpdate } from '@portal/contract';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { online } from '@/lib/connection';
import { failureOf, ownFailure, type Failure } from '@/lib/failure';
import { call, type HttpRequest } from '@/lib/http';
import { callSignedIn } from '@/lib/sign-in';
import { restoredQueries, type ReplyMeta } from './saved-replies';

/** What the server announces over the socket. */
export const liveTags = [
  'me',
  'visit',
  'invoice',
  'card',
  'consent',
  'access-log',
  'record',
  'notification',
  'call',
] as const satisfies LiveUpdate['kind'][];

export const allTags = [
  ...liveTags,
  'slots',
  'providers',
  'physician',
  'covid',
  'certificate',
  'problem',
] as const;

export type Tag = (typeof allTags)[number];

interface Call extends ReplyMeta {
  endpoint: Endpoint;
  request: HttpRequest;
}

export type PortalQuery = BaseQueryFn<Call, unknown, Failure, object, ReplyMeta>;

/** These refusals mean that the account is no longer what the app believes it to be. */
const STALE_ACCOUNT: Failure['code'][] = ['not_identified', 'deletion_pending'];

const portalQuery: PortalQuery = async ({ endpoint, request, keep }, { dispatch }) => {
  if (endpoint.method !== 'GET' && !online.get()) return { error: ownFailure('offline') };
  try {
    const send = endpoint.audience === 'public' ? call : callSignedIn;
    return { data: await send(endpoint, request), meta: { keep } };
  } catch (error) {
    const failure = failureOf(error) ?? ownFailure('internal');
    if (STALE_ACCOUNT.includes(failure.code)) dispatch(refetchTags(['me']));
    return { error: failure };
  }
};

/** Each resource's module adds its endpoints to this. */
export const portalApi = createApi({
  baseQuery: portalQuery,
  tagTypes: allTags,
  refetchOnMountOrArgChange: true,
  // By default, one slow call would hold back every refetch, a revocation's included.
  invalidationBehavior: 'immediately',
  extractRehydrationInfo: restoredQueries,
  endpoints: () => ({}),
});

export function refetchTags(tags: readonly Tag[]): { type: string } {
  return portalApi.util.invalidateTags([...tags]);
}
