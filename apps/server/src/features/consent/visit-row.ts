import { isAskedFor, lookUp } from '../../db/batch';
import type { Db } from '../../db/database';
import { visits, type VisitRow } from '../../db/tables';
import { found } from '../../platform/errors';

const findVisit = lookUp(
  (db) => db.select().from(visits).where(isAskedFor(visits.id)).prepare('consent_visits'),
  ({ id }) => id,
);

/** Requests that arrive together share a query. */
export async function readVisitRow(db: Db, visitId: string): Promise<VisitRow> {
  return found(await findVisit(db, visitId.toLowerCase()));
}
