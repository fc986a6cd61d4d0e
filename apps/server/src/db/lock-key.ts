import { sql } from 'drizzle-orm';
import { statement, type Db } from './database';

const lock = statement((db) =>
  db
    .select({ locked: sql`true` })
    .from(sql`pg_advisory_xact_lock(hashtextextended(${sql.placeholder('key')}, 0))`)
    .prepare('lock_key'),
);

/** Locks something that has no row, on all servers, until the transaction of `db` ends. */
export async function lockKey(db: Db, key: string): Promise<void> {
  await lock(db).execute({ key });
}
