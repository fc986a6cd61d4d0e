import DataLoader from 'dataloader';
import { sql, type Column, type SQL } from 'drizzle-orm';
import { statement, type Db } from './database';

/** Small enough that the database answers one batch while the server works on another. */
const MAX_BATCH = 16;

/**
 * Calls made in one tick of the event loop share one call of `run`, which returns its answers in
 * the same order; an Error fails its own call alone. Nothing is cached and no call joins a query already sent, so an answer is never
 * stale.
 */
export function batched<Asked, Answer>(
  run: (all: readonly Asked[]) => Promise<(Answer | Error)[]>,
): (asked: Asked) => Promise<Answer> {
  const loader = new DataLoader(run, {
    cache: false,
    maxBatchSize: MAX_BATCH,
    batchScheduleFn: (dispatch) => setImmediate(dispatch),
  });
  return (asked) => loader.load(asked);
}

/**
 * A placeholder whose value the query planner cannot see. When PostgreSQL sees a small limit or a
 * short list, it judges its cached plan too costly and plans the statement again at every call.
 */
export function hiddenFromPlanner(placeholder: string, type: string): SQL {
  return sql`(select ${sql.placeholder(placeholder)}::${sql.raw(type)})`;
}

/** The WHERE condition for a query that `lookUp` runs: the column is one of the batch's keys. */
export function isAskedFor(column: Column): SQL {
  const list = `${column.getSQLType()}[]`;
  return sql`${column} = any(${hiddenFromPlanner('keys', list)}::${sql.raw(list)})`;
}

/**
 * Finds a row by its key, batching the lookups. The key must match the stored text exactly,
 * including its case.
 */
export function lookUp<Row>(
  build: (db: Db) => { execute(values: Record<string, unknown>): Promise<Row[]> },
  keyOf: (row: Row) => string,
): (db: Db, key: string) => Promise<Row | undefined> {
  const loaderOn = statement((db) => {
    const query = build(db);
    return batched(async (keys: readonly string[]) => {
      const byKey = new Map((await query.execute({ keys })).map((row) => [keyOf(row), row]));
      return keys.map((key) => byKey.get(key));
    });
  });
  return (db, key) => loaderOn(db)(key);
}
