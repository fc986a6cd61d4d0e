import { StartupProblem } from './startup-problem';
import { dbOn, type Database } from '../../db/database';
import { databasePurpose } from '../../db/tables';

/**
 * A demo on real data would settle real invoices with a pretend bank, and a real server on demo data
 * would serve invented people. The first to use a database keeps it.
 */
export async function claimDatabase(
  { pool }: Database,
  purpose: typeof databasePurpose.$inferSelect.purpose,
): Promise<void> {
  const db = dbOn(pool);
  await db.insert(databasePurpose).values({ purpose }).onConflictDoNothing();
  const [claim] = await db.select().from(databasePurpose);
  if (claim?.purpose !== purpose) {
    throw new StartupProblem(
      `DATABASE_URL leads to a ${claim?.purpose} database, which cannot also be a ${purpose} one.`,
    );
  }
}
