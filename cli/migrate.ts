import { openPostgres } from '@portal/server/db/database';
import { migrate } from '@portal/server/db/migrate';
import { readDatabaseUrl } from '@portal/server/platform/environment';

export async function runMigrate(): Promise<void> {
  const database = openPostgres(readDatabaseUrl(process.env));
  await migrate(database).finally(database.close);
  console.log('The database is up to date.');
}
