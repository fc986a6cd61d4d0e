import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import { fileURLToPath } from 'node:url';
import { dbOn, type Database } from './database';

const MIGRATION_LOCK = 374_001;

/** The build defines it, as the bundle has its migrations beside it. */
declare const BUNDLED_MIGRATIONS: string | undefined;
const migrationsFolder = fileURLToPath(
  new URL(
    typeof BUNDLED_MIGRATIONS === 'string' ? BUNDLED_MIGRATIONS : '../../migrations',
    import.meta.url,
  ),
);

/** Brings the portal's tables and the job queue up to date. Servers may start it at the same time. */
export async function migrate({ pool, url }: Database): Promise<void> {
  const lockHolder = url ? await pool.connect() : null;
  try {
    await lockHolder?.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
    await applyMigrations(dbOn(pool), { migrationsFolder });
  } finally {
    // Closing the connection frees the lock, whatever state the connection is in.
    lockHolder?.release(true);
  }
}
