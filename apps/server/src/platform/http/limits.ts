import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import type { Db } from '../../db/database';
import type { Settings } from '../config/settings';
import { Refusal } from '../errors';
import { createRequestCounter } from './request-counter';

/** A request, or a socket's attempt to sign in. */
export interface Arrival {
  server: FastifyInstance;
  readonly ip: string;
}

type CountCall = (arrival: Arrival, holder?: string) => Date | null;

/** An IPv6 /64 is one subscriber, and so counts as one address. */
export function addressOf({ ip }: Pick<Arrival, 'ip'>): string {
  return normalizeIP(ip);
}

export function addLimits(app: FastifyInstance, db: Db, { secret, limits }: Settings): void {
  const countAddress = createRequestCounter(db, secret, limits.requestsPerAddressPerMinute);
  const countHolder = createRequestCounter(db, secret, limits.requestsPerAccountPerMinute);
  const count: CountCall = (arrival, holder) =>
    holder ? countHolder(holder) : countAddress(addressOf(arrival));
  app.decorate('countCall', count);
}

/**
 * Counts a call against `holder`: the account, device or order whose credential came with it. Only
 * a call without one counts against its IP address. A carrier shares that among many users, who
 * must not be able to block someone signed in. Returns when to retry if over the limit, and
 * otherwise null.
 */
export function countCall(arrival: Arrival, holder?: string): Date | null {
  return arrival.server.getDecorator<CountCall>('countCall')(arrival, holder);
}

/** Counts a call, and refuses it over the limit. */
export function limitCall(arrival: Arrival, holder?: string): void {
  const retryAt = countCall(arrival, holder);
  if (retryAt) throw new Refusal('rate_limited', { retryAt });
}
