import { after } from '@portal/contract';
import { and, eq, lte, sql, type SQL } from 'drizzle-orm';
import { batched, hiddenFromPlanner, isAskedFor } from '../../db/batch';
import type { Db } from '../../db/database';
import { claimableAt } from '../../db/tables';
import type { OwedWork } from './owed-work';

export interface Claimed {
  row: Record<string, unknown>;
  key: string;
  lease: Date;
  failures: number;
}

/** How a run ended. It is stored in the row when the lease is released. */
export interface Outcome {
  nextAt: Date | null;
  failures: number;
  rejection: string | null;
}

export interface Leases {
  /** Takes up to `limit` rows that are due, the longest due first. */
  claim(limit: number): Promise<Claimed[]>;
  release(claimed: Claimed, outcome: Outcome): Promise<void>;
}

type Released = Outcome & Pick<Claimed, 'key' | 'lease'>;

/** Describes a row on which this server already holds the lease. */
export function claimedOf({ columns }: OwedWork, row: Claimed['row']): Claimed {
  return {
    row,
    key: String(row[columns.key.name]),
    lease: row[columns.lease.name] as Date,
    failures: Number(row[columns.failures.name]),
  };
}

export function createLeases(db: Db, work: OwedWork): Leases {
  const { name, table, columns, only, leaseMs } = work;
  const { key, dueAt, lease, failures, rejection } = columns;
  const amongUnlocked = (where: SQL | undefined, rest: SQL = sql``): SQL =>
    sql`${key} = any(array(select ${key} from ${table} where ${where} ${rest}
      for no key update skip locked))`;

  const isDue = and(lte(claimableAt(columns), sql.placeholder('now')), only);
  const oldest = sql`order by ${claimableAt(columns)} limit ${hiddenFromPlanner('limit', 'int')}`;
  const claim = db
    .update(table)
    .set({ [dueAt.name]: null, [lease.name]: sql`${sql.placeholder('lease')}` })
    .where(amongUnlocked(isDue, oldest))
    .returning()
    .prepare(`claim ${name}`);

  function releasing(
    variant: string,
    which: SQL,
  ): (all: readonly Released[]) => Promise<unknown[]> {
    const update = db
      .update(table)
      .set({
        // If the row changed during the run, it has a new due time, which must not be lost.
        [dueAt.name]: sql`least(${dueAt}, outcome."nextAt")`,
        [lease.name]: null,
        [failures.name]: sql`outcome.failures`,
        ...(rejection && { [rejection.name]: sql`outcome.rejection` }),
      })
      .from(
        sql`json_to_recordset(${sql.placeholder('all')}) as outcome
          (key uuid, lease timestamptz, "nextAt" timestamptz, failures int, rejection text)`,
      )
      .where(and(which, eq(key, sql`outcome.key`), eq(lease, sql`outcome.lease`)))
      .returning({ key })
      .prepare(`release ${variant} ${name}`);
    return async (all) => {
      const rows = await update.execute({
        all: JSON.stringify(all),
        keys: all.map((one) => one.key),
      });
      return rows.map((row) => row.key);
    };
  }
  // A batch skips locked rows: waiting for one while holding others could deadlock with a user's
  // transaction. Each skipped row is then released alone, and waits for its lock.
  const releaseUnlocked = releasing('unlocked', amongUnlocked(isAskedFor(key)));
  const releaseWaiting = releasing('waiting', isAskedFor(key));
  const releaseInBatch = batched(async (all: readonly Released[]) => {
    const keys = await releaseUnlocked(all);
    return all.map((one) => keys.includes(one.key));
  });

  return {
    async claim(limit) {
      const now = new Date();
      const until = after(now, leaseMs);
      const rows: Claimed['row'][] = await claim.execute({ now, limit, lease: until });
      return rows.map((row) => claimedOf(work, row));
    },
    async release(claimed, outcome) {
      const released = { key: claimed.key, lease: claimed.lease, ...outcome };
      if (!(await releaseInBatch(released))) await releaseWaiting([released]);
    },
  };
}

/** Ends every lease at once. Only for a database on which no server is working. */
export async function endLeases(db: Db, { table, columns }: OwedWork): Promise<void> {
  await db
    .update(table)
    .set({ [columns.lease.name]: new Date() })
    .where(sql`${claimableAt(columns)} is not null and ${columns.lease} is not null`);
}
