import { after, DAY_MS, MINUTE_MS } from '@portal/contract';
import { and, eq, gt, sql } from 'drizzle-orm';
import { isAskedFor } from '../../db/batch';
import { statement, type Db } from '../../db/database';
import { identificationFailures as failures } from '../../db/tables';
import { Refusal } from '../../platform/errors';
import type { Settings } from '../../platform/config/settings';
import type { Tx } from '../../platform/transaction';
import { keyedHash } from './secrets';

const LOCK_MS = 30 * MINUTE_MS;

export interface Counter {
  key: string;
  /** The failure that sets the lock. */
  limit: number;
  /** How long a failure counts. */
  countsForMs: number;
}

/** The account's counter goes by its phone, and the ID's whether or not that ID exists. */
export function countersFor(
  settings: Settings,
  phone: string,
  nationalId: string,
): [account: Counter, id: Counter] {
  return [
    { key: keyedHash(settings, 'phone', phone), limit: 5, countsForMs: DAY_MS },
    { key: keyedHash(settings, 'national-id', nationalId), limit: 10, countsForMs: LOCK_MS },
  ];
}

const findFailures = statement((db) =>
  db
    .select()
    .from(failures)
    .where(and(isAskedFor(failures.key), gt(failures.expiresAt, sql.placeholder('now'))))
    .prepare('find_identification_failures'),
);

/** The keys of the failures that still count, one entry for each. Refuses during a lock. */
export async function failuresUnlessLocked(db: Db, counters: Counter[]): Promise<string[]> {
  const keys = counters.map(({ key }) => key);
  const rows = await findFailures(db).execute({ keys, now: new Date() });
  const lockEnds = rows.filter((row) => row.locks).map((row) => row.expiresAt.getTime());
  if (lockEnds.length === 0) return rows.map((row) => row.key);
  throw new Refusal('identification_locked', { lockedUntil: new Date(Math.max(...lockEnds)) });
}

export async function clearFailures(tx: Tx, { key }: Counter): Promise<void> {
  await tx.db.delete(failures).where(eq(failures.key, key));
}

/** Gives the refusal to throw once the transaction has committed. */
export async function countFailure(
  tx: Tx,
  counters: Counter[],
  earlier: string[],
): Promise<Refusal> {
  const lockedUntil = after(Date.now(), LOCK_MS);
  const full = counters.filter(
    ({ key, limit }) => earlier.filter((other) => other === key).length + 1 >= limit,
  );
  for (const counter of full) await clearFailures(tx, counter);
  await tx.db.insert(failures).values(
    counters.map((counter) => {
      const locks = full.includes(counter);
      const expiresAt = locks ? lockedUntil : after(Date.now(), counter.countsForMs);
      return { key: counter.key, locks, expiresAt };
    }),
  );
  if (full.length === 0) return new Refusal('identity_mismatch');
  return new Refusal('identification_locked', { lockedUntil, mismatch: true });
}
