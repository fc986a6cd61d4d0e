import {
  API_PREFIX,
  type ApiError,
  type Endpoint,
  type ReplyOf,
  type RequestOf,
  requestPath,
} from '@portal/contract';

export type ClientRequest<E extends Endpoint> = Partial<RequestOf<E>> & {
  headers?: Record<string, string>;
};

export interface Answer<E extends Endpoint> {
  status: number;
  body: ReplyOf<E> & Partial<ApiError>;
  headers: Headers;
}

/** Calls the API over HTTP as one user, or as nobody. */
export class ApiClient {
  constructor(
    readonly origin: string,
    public accessToken?: string,
  ) {}

  /** The answer, whatever its status. */
  async send<E extends Endpoint>(endpoint: E, request: ClientRequest<E> = {}): Promise<Answer<E>> {
    const { headers, body } = request as { headers?: Record<string, string>; body?: unknown };
    const response = await fetch(this.origin + API_PREFIX + requestPath(endpoint, request), {
      method: endpoint.method,
      headers: {
        ...(this.accessToken && { authorization: `Bearer ${this.accessToken}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, body: text && JSON.parse(text), headers: response.headers };
  }

  /** The reply of a call that is expected to succeed. */
  async call<E extends Endpoint>(endpoint: E, request?: ClientRequest<E>): Promise<ReplyOf<E>> {
    const { status, body } = await this.send(endpoint, request);
    if (status < 300) return body;
    throw new Error(`${endpoint.method} ${endpoint.path} answered ${status} ${body.code}`);
  }
}
