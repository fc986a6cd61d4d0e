import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { oncePer } from '../platform/once-per';

export type Db = NodePgDatabase;

export interface Database {
  pool: pg.Pool;
  /** The embedded database has one connection, so nothing may hold it. */
  embedded: boolean;
  close(): Promise<void>;
}

export const CONNECT_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 30_000;

export function openPostgres(connectionString: string, poolSize = 16): Database {
  const pool = new pg.Pool({
    connectionString,
    max: poolSize,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // A server that died inside a transaction must not keep a person's row locked.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
  });
  surviveLostConnections(pool);
  return { pool, embedded: false, close: () => pool.end() };
}

/** A lost connection fails its own query and the pool opens another; unheard, it ends the process. */
export function surviveLostConnections(pool: pg.Pool): void {
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

export const dbOn: (connection: pg.Pool | pg.PoolClient) => Db = oncePer((connection) =>
  drizzle(connection, { casing: 'snake_case' }),
);

/**
 * Builds a prepared statement once per connection, since Drizzle ties one to the connection it was
 * built on: `const find = statement((db) => db.select()….prepare('name'))`, then `find(tx.db).execute()`.
 */
export const statement: <Prepared>(build: (db: Db) => Prepared) => (db: Db) => Prepared = oncePer;
