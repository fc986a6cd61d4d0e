import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable, PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { batched, isAskedFor } from './batch';
import { statement, type Db } from './database';

interface Definition<Table extends PgTable> {
  name: string;
  table: Table;
  /** A unique uuid column, which a change names as its `key`. */
  key: PgColumn;
  /** A change's other fields, as SQL declares columns. `set` and `where` read them as `change.…`. */
  fields: SQL;
  set: PgUpdateSetSource<Table>;
  where?: SQL;
}

interface BatchedUpdate<Change> {
  /** For use outside a transaction: changes made in one tick share a statement and a commit. */
  inBatch(change: Change): Promise<void>;
  alone(change: Change): Promise<void>;
}

/** Rows that meet `where` and that nobody else has locked. `rest` can order and limit them. */
export function amongUnlocked(key: PgColumn, where: SQL | undefined, rest: SQL = sql``): SQL {
  return sql`${key} = any(array(select ${key} from ${key.table} where ${where} ${rest}
    for no key update skip locked))`;
}

/** An update of one row by its key, which background work makes for many rows at about one time. */
export function batchedUpdate<Change extends { key: string }, Table extends PgTable = PgTable>({
  name,
  table,
  key,
  fields,
  set,
  where,
}: Definition<Table>): (db: Db) => BatchedUpdate<Change> {
  /** The result tells which changes were stored. */
  function updating(
    db: Db,
    variant: string,
    which: SQL,
  ): (all: readonly Change[]) => Promise<boolean[]> {
    const update = db
      .update(table as PgTable)
      .set(set)
      .from(sql`json_to_recordset(${sql.placeholder('all')}) as change (key uuid, ${fields})`)
      .where(and(which, eq(key, sql`change.key`), where))
      .returning({ key })
      .prepare(`${name} ${variant}`);
    return async (all) => {
      const keys = all.map((change) => change.key);
      const rows = await update.execute({ all: JSON.stringify(all), keys });
      return keys.map((one) => rows.some((row) => row.key === one));
    };
  }

  return statement((db) => {
    // A batch skips locked rows: waiting for one while holding others could deadlock with a user's
    // transaction. Each skipped row is then updated alone, and waits for its lock.
    const updateUnlocked = batched(updating(db, 'unlocked', amongUnlocked(key, isAskedFor(key))));
    const updateWaiting = updating(db, 'waiting', isAskedFor(key));
    const alone = async (change: Change): Promise<void> => void (await updateWaiting([change]));
    return {
      alone,
      async inBatch(change) {
        if (!(await updateUnlocked(change))) await alone(change);
      },
    };
  });
}
