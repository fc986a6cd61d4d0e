import { eq, sql } from 'drizzle-orm';
import { statement, type Db } from '../../db/database';
import { visits, type VisitRow } from '../../db/tables';
import { found } from '../../platform/errors';

const visitById = statement((db) =>
  db
    .select()
    .from(visits)
    .where(eq(visits.id, sql.placeholder('visitId')))
    .prepare('consent_visit'),
);

export async function readVisitRow(db: Db, visitId: string): Promise<VisitRow> {
  return found((await visitById(db).execute({ visitId }))[0]);
}
