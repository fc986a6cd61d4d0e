import { openPostgres } from '../../db/database';
import { migrate } from '../../db/migrate';
import { rootCause } from '../../db/root-cause';
import { StartupProblem } from './startup-problem';

function explainUnreachable(error: Error): never {
  const cause = error.message || rootCause(error).code;
  throw new StartupProblem(`The database at DATABASE_URL cannot be opened: ${cause}`);
}

/** It opens connections of its own, since a migration may take longer than a server's may be held. */
export async function migrateDatabase(url: string): Promise<void> {
  const database = openPostgres(url);
  try {
    await database.pool.query('select 1').catch(explainUnreachable);
    await migrate(database);
  } finally {
    await database.close();
  }
}
