import { readDatabaseUrl } from '@portal/server/platform/config/environment';
import { migrateDatabase } from '@portal/server/platform/config/migrate-database';

export async function runMigrate(): Promise<void> {
  await migrateDatabase(readDatabaseUrl(process.env));
  console.log('The database is up to date.');
}
