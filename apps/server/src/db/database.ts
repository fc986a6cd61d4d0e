import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { oncePer } from './once-per';
import { PipelinedClient } from './pipeline';

export type Db = NodePgDatabase;

export interface Database {
  pool: pg.Pool;
  /**
   * Null for the embedded database. That has a single connection, so nothing may keep it for a
   * LISTEN or a lock.
   */
  url: string | null;
  close(): Promise<void>;
}

export const CONNECT_TIMEOUT_MS = 5000;
/** Well under the 15 seconds that the app waits, so that a user gets an answer. */
export const DATABASE_TIME_LIMIT_MS = 8000;

interface PoolOptions {
  size?: number;
  /** How long a statement or transaction may take. Migrations and loaders need no limit. */
  timeLimitMs?: number;
}

export function openPostgres(url: string, { size = 16, timeLimitMs }: PoolOptions = {}): Database {
  const pool = new pg.Pool({
    Client: PipelinedClient,
    connectionString: url,
    max: size,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    statement_timeout: timeLimitMs,
    // A server that died inside a transaction must not keep a person's row locked.
    idle_in_transaction_session_timeout: timeLimitMs,
  });
  surviveLostConnections(pool);
  if (timeLimitMs) closeOverdueConnections(pool, timeLimitMs);
  return { pool, url, close: () => pool.end() };
}

/** A connection that has gone silent raises no error. Closing it fails its query and frees its place. */
function closeOverdueConnections(pool: pg.Pool, limitMs: number): void {
  const deadlines = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  pool.on('acquire', (client) => {
    // `client.end()` would wait for the answers that are still to come.
    const close = (): unknown => client.connection.stream.destroy();
    deadlines.set(client, setTimeout(close, limitMs).unref());
  });
  pool.on('release', (_error, client) => clearTimeout(deadlines.get(client)));
}

/**
 * A lost connection emits an error that would end the process without a listener. It can be
 * ignored, since its query fails too and the pool opens another connection.
 */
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
