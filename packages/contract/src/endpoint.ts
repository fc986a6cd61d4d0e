import { z } from 'zod';

/**
 * Who may call an endpoint. `account` is anyone signed in, even unidentified or awaiting erasure;
 * `identified` is a patient or a doctor.
 */
export type Audience = 'public' | 'account' | 'identified' | 'patient' | 'doctor';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Below `/api`, with `:name` for each of `params`. */
  path: `/${string}`;
  audience: Audience;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Left out when the reply is 204. */
  reply?: z.ZodType;
}

type RequestPart = 'params' | 'query' | 'body';

/** What a client sends, before cleaning and defaults. */
export type RequestOf<E extends Endpoint> = { [Part in RequestPart & keyof E]: z.input<E[Part]> };

/** What a handler receives, after cleaning and defaults. */
export type ParsedRequestOf<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: z.output<E[Part]>;
};

export type ReplyOf<E extends Endpoint> = E extends { reply: infer Reply } ? z.output<Reply> : void;

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

export const API_PREFIX = '/api';
export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 200;

/** Spread into the query of every list. */
export const pageQuery = {
  cursor: z.base64url().max(400).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
};

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}

/** An endpoint's address below `/api`, with a request's parameters and query filled in. */
export function requestPath(endpoint: Endpoint, request: object): string {
  const { params = {}, query = {} } = request as Partial<
    Record<'params' | 'query', Record<string, string | number | boolean | undefined>>
  >;
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const search = Object.entries(query)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  return search ? `${path}?${search}` : path;
}
