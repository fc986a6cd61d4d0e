import {
  API_PREFIX,
  ApiError,
  requestPath,
  SECOND_MS,
  type Endpoint,
  type ReplyOf,
} from '@portal/contract';
import { AxiosError, create, isAxiosError } from 'axios';
import { z } from 'zod';
import { apiOrigin } from './api-address';
import { noteReachable } from './connection';
import { isUnanswered, ownFailure, type Failure } from './failure';
import { i18n } from './i18n';

export interface HttpRequest {
  params?: unknown;
  query?: unknown;
  body?: unknown;
  headers?: Record<string, string>;
}

export const httpClient = create({
  baseURL: apiOrigin + API_PREFIX,
  timeout: 15 * SECOND_MS,
  transitional: { clarifyTimeoutError: true },
});

/** An installed app can be older than the server, and so lack a code. The server's words still hold. */
const Refusal = ApiError.extend({
  code: z
    .string()
    .regex(/^[a-z_]+$/)
    .pipe(ApiError.shape.code.catch('internal')),
});

function toFailure(error: unknown): Failure {
  if (!isAxiosError(error)) return ownFailure('internal');
  if (error.code === AxiosError.ETIMEDOUT) return ownFailure('timeout');
  // A reply in any other shape comes from a proxy or a captive portal, not from the server.
  return Refusal.safeParse(error.response?.data).data ?? ownFailure('offline');
}

/** One call to the API. It rejects with a `Failure` and nothing else. */
export async function call<E extends Endpoint>(
  endpoint: E,
  request: HttpRequest,
  accessToken?: string,
): Promise<ReplyOf<E>> {
  try {
    const { data } = await httpClient.request<ReplyOf<E>>({
      method: endpoint.method,
      url: requestPath(endpoint, request),
      data: endpoint.method === 'GET' ? undefined : (request.body ?? {}),
      headers: {
        ...request.headers,
        'Accept-Language': i18n.language,
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      },
    });
    noteReachable(true);
    return data;
  } catch (error) {
    const failure = toFailure(error);
    noteReachable(!isUnanswered(failure.code));
    throw failure;
  }
}
