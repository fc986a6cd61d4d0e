import { after } from '@portal/contract';
import { and, eq, lte, sql } from 'drizzle-orm';
import { hiddenFromPlanner } from '../../db/batch';
import { amongUnlocked, batchedUpdate } from '../../db/batched-update';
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

  const isDue = and(lte(claimableAt(columns), sql.placeholder('now')), only);
  const oldest = sql`order by ${claimableAt(columns)} limit ${hiddenFromPlanner('limit', 'int')}`;
  const claim = db
    .update(table)
    .set({ [dueAt.name]: null, [lease.name]: sql`${sql.placeholder('lease')}` })
    .where(amongUnlocked(key, isDue, oldest))
    .returning()
    .prepare(`claim ${name}`);

  const release = batchedUpdate<Released>({
    name: `release ${name}`,
    table,
    key,
    fields: sql`lease timestamptz, "nextAt" timestamptz, failures int, rejection text`,
    set: {
      // If the row changed during the run, it has a new due time, which must not be lost.
      [dueAt.name]: sql`least(${dueAt}, change."nextAt")`,
      [lease.name]: null,
      [failures.name]: sql`change.failures`,
      ...(rejection && { [rejection.name]: sql`change.rejection` }),
    },
    where: eq(lease, sql`change.lease`),
  })(db);

  return {
    async claim(limit) {
      const now = new Date();
      const until = after(now, leaseMs);
      const rows: Claimed['row'][] = await claim.execute({ now, limit, lease: until });
      return rows.map((row) => claimedOf(work, row));
    },
    release: (claimed, outcome) =>
      release.inBatch({ key: claimed.key, lease: claimed.lease, ...outcome }),
  };
}

/** Ends every lease at once. Only for a database on which no server is working. */
export async function endLeases(db: Db, { table, columns }: OwedWork): Promise<void> {
  await db
    .update(table)
    .set({ [columns.lease.name]: new Date() })
    .where(sql`${claimableAt(columns)} is not null and ${columns.lease} is not null`);
}
