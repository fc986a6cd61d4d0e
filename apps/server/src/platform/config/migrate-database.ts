import { openPostgres, type Database } from '../../db/database';
import { migrate } from '../../db/migrate';
import { rootCause } from '../../db/root-cause';
import { inspectDatabase, RIGHTS_NEEDED, whyUnreachable } from './database-fitness';
import { StartupProblem } from './startup-problem';

const INSUFFICIENT_PRIVILEGE = '42501';

async function migrateIfFit(database: Database): Promise<void> {
  const { server } = await inspectDatabase(database.pool).catch((error: Error) => {
    throw new StartupProblem(whyUnreachable(error));
  });
  const problems = server.flatMap(({ problem }) => problem ?? []);
  if (problems.length > 0) throw new StartupProblem(problems.join('\n'));
  await migrate(database).catch((error: unknown) => {
    throw rootCause(error).code === INSUFFICIENT_PRIVILEGE
      ? new StartupProblem(RIGHTS_NEEDED)
      : error;
  });
}

/**
 * Migrates on connections of its own, since a migration can outlast the time limit of a server's
 * connections.
 */
export function migrateDatabase(url: string): Promise<void> {
  const database = openPostgres(url);
  return migrateIfFit(database).finally(database.close);
}
