import type { FastifyRateLimitStore, FastifyRateLimitStoreCtor } from '@fastify/rate-limit';
import { MINUTE_MS } from '@portal/contract';
import { lt, sql } from 'drizzle-orm';
import { createHmac } from 'node:crypto';
import type { Db } from '../../db/database';
import { requestCounts } from '../../db/tables';
import type { Settings } from '../config/settings';

/** A server tells the others about an address each time it has used this much of the limit. */
const SHARE_EVERY = 0.02;

/**
 * Counts each address's requests in the current minute, across all servers. An ordinary user never
 * comes near the limit, and so costs no query.
 */
export function requestCounter(db: Db, { secret, limits }: Settings): FastifyRateLimitStoreCtor {
  const step = Math.ceil(limits.requestsPerAddressPerMinute * SHARE_EVERY);
  let current = { minute: 0, counts: new Map<string, { here: number; elsewhere: number }>() };

  async function share(address: string, minute: number): Promise<number> {
    const key = createHmac('sha256', secret).update(`${minute} ${address}`).digest('base64url');
    const forget = db
      .$with('forget')
      .as(db.delete(requestCounts).where(lt(requestCounts.minute, minute - 1)));
    const [row] = await db
      .with(forget)
      .insert(requestCounts)
      .values({ key, minute, count: step })
      .onConflictDoUpdate({
        target: requestCounts.key,
        set: { count: sql`${requestCounts.count} + ${step}` },
      })
      .returning();
    return row?.count ?? 0;
  }

  return class implements FastifyRateLimitStore {
    incr(address: string, answer: Parameters<FastifyRateLimitStore['incr']>[1]): void {
      const now = Date.now();
      const minute = Math.floor(now / MINUTE_MS);
      if (minute !== current.minute) current = { minute, counts: new Map() };
      const count = current.counts.get(address) ?? { here: 0, elsewhere: 0 };
      current.counts.set(address, count);
      const here = ++count.here;
      const total = here + count.elsewhere;
      if (here % step === 0 && total <= limits.requestsPerAddressPerMinute) {
        share(address, minute).then(
          (everywhere) => (count.elsewhere = Math.max(count.elsewhere, everywhere - count.here)),
          // Without the database, each server still holds the limit by itself.
          () => undefined,
        );
      }
      answer(null, { current: total, ttl: (minute + 1) * MINUTE_MS - now });
    }

    child(): FastifyRateLimitStore {
      return this;
    }
  };
}
