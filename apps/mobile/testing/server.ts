// Answers the app's axios client by contract endpoint.
import { api, createTranslator, errorStatus, type ApiError, type Endpoint } from '@portal/contract';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

export interface SeenRequest {
  params: Record<string, string>;
  query: Record<string, string>;
  body: unknown;
  /** Names are in lower case. */
  headers: Record<string, string>;
}

class Refusal {
  constructor(readonly body: ApiError) {}
}

const { t } = createTranslator('en');
const replies = new Map<Endpoint, unknown>();
const seen: { endpoint: Endpoint; request: SeenRequest }[] = [];

export function refuse(code: ApiError['code'], details: Partial<ApiError> = {}) {
  return new Refusal({ code, message: t(`errors.${code}`, details), ...details });
}

/** A reply that never comes, so the client's timeout strikes. */
export const TIMEOUT = Symbol('timeout');

function match(method: string, path: string) {
  const matches = Object.values<Endpoint>(api).flatMap((endpoint) => {
    const pattern = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    const found = endpoint.method === method ? pattern.exec(path) : null;
    return found ? [{ endpoint, params: { ...found.groups } }] : [];
  });
  return matches.find(({ endpoint }) => !endpoint.params) ?? matches[0];
}

function defaultReply({ reply }: Endpoint) {
  if (!reply) return undefined;
  return reply.safeParse({ items: [], next: null }).data ?? refuse('not_found');
}

async function answer(config: InternalAxiosRequestConfig) {
  const [path = '', search] = config.url!.split('?');
  const found = match(config.method!.toUpperCase(), path);
  if (!found) return refuse('not_found');
  const { endpoint, params } = found;
  const headers = Object.entries(config.headers.toJSON(true));
  const request = {
    params,
    query: Object.fromEntries(new URLSearchParams(search)),
    body: config.data && JSON.parse(config.data),
    headers: Object.fromEntries(headers.map(([name, value]) => [name.toLowerCase(), value])),
  } as SeenRequest;
  seen.push({ endpoint, request });
  const reply = replies.has(endpoint) ? replies.get(endpoint) : defaultReply(endpoint);
  return typeof reply === 'function' ? reply(request) : reply;
}

export const server = {
  reachable: true,
  /** Sets an endpoint's reply: a value, `refuse(…)`, `TIMEOUT`, or a function that gives one. */
  on(endpoint: Endpoint, reply: unknown) {
    replies.set(endpoint, reply);
  },
  has: (endpoint: Endpoint) => replies.has(endpoint),
  calls: (endpoint: Endpoint) =>
    seen.filter((call) => call.endpoint === endpoint).map((call) => call.request),
  reset() {
    replies.clear();
    seen.length = 0;
    server.reachable = true;
  },
  async adapter(config: InternalAxiosRequestConfig) {
    if (!server.reachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const reply = await answer(config);
    if (reply === TIMEOUT) {
      await new Promise((resolve) => setTimeout(resolve, config.timeout));
      throw new AxiosError('timeout', AxiosError.ETIMEDOUT, config);
    }
    const response = { status: 200, statusText: '', headers: {}, config };
    if (!(reply instanceof Refusal)) return { ...response, data: JSON.stringify(reply) ?? '' };
    const refusal = { ...response, status: errorStatus[reply.body.code], data: reply.body };
    throw new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, config, null, refusal);
  },
};
