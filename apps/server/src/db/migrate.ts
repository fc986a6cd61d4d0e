import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import { fileURLToPath } from 'node:url';
import { rootCause } from '../platform/errors';
import { StartupProblem } from '../platform/startup-problem';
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

function explainUnreachable(error: Error): never {
  const cause = error.message || rootCause(error).code;
  throw new StartupProblem(`The database at DATABASE_URL cannot be opened: ${cause}`);
}

/** Brings the portal's tables and the job queue up to date. Servers may start it at the same time. */
export async function migrate({ pool, embedded }: Database): Promise<void> {
  const lockHolder = embedded ? null : await pool.connect().catch(explainUnreachable);
  try {
    await lockHolder?.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
    // Lets each server look for abandoned jobs without reading all that are waiting.
    await pool.query(`create index if not exists jobs_locked
      on graphile_worker._private_jobs (locked_at) where locked_at is not null`);
    await applyMigrations(dbOn(pool), { migrationsFolder });
  } finally {
    // Closing the connection frees the lock, whatever state the connection is in.
    lockHolder?.release(true);
  }
}
