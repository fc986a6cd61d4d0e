import { MINUTE_MS } from '@portal/contract';
import { lt, sql } from 'drizzle-orm';
import { createHmac } from 'node:crypto';
import type { Db } from '../../db/database';
import { requestCounts } from '../../db/tables';

/**
 * A server adds its count to the shared table each time a caller has used this fraction of the
 * limit.
 */
const SHARE_EVERY = 0.02;

/** Counts one request. Returns when to retry if its caller is over the limit, and otherwise null. */
type CountRequest = (caller: string) => Date | null;

/**
 * Counts each caller's requests in the current minute, across all servers. An ordinary user stays
 * far below the limit, and so rarely costs a query.
 */
export function createRequestCounter(db: Db, secret: string, limit: number): CountRequest {
  const step = Math.ceil(limit * SHARE_EVERY);
  let current = { minute: 0, counts: new Map<string, { here: number; elsewhere: number }>() };

  async function share(caller: string, minute: number): Promise<number> {
    const key = createHmac('sha256', secret).update(`${minute} ${caller}`).digest('base64url');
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

  return (caller) => {
    const minute = Math.floor(Date.now() / MINUTE_MS);
    if (minute !== current.minute) current = { minute, counts: new Map() };
    const count = current.counts.get(caller) ?? { here: 0, elsewhere: 0 };
    current.counts.set(caller, count);
    const here = ++count.here;
    if (here + count.elsewhere > limit) return new Date((minute + 1) * MINUTE_MS);
    if (here % step === 0) {
      share(caller, minute).then(
        (everywhere) => (count.elsewhere = Math.max(count.elsewhere, everywhere - count.here)),
        // Without the database, each server still holds the limit by itself.
        () => undefined,
      );
    }
    return null;
  };
}
