import { DAY_MS } from '@portal/contract';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { statement } from '../../db/database';
import { accessLog, visits, type VisitRow } from '../../db/tables';
import type { Tx } from '../../platform/transaction';

/** A page must ask again after this long, so only visits opened since can be showing a record. */
export const MAX_SHOWN_MS = DAY_MS;

/** A subquery for the ids of a person's visits whose page a doctor may have open at `now`. */
export function openedVisitIds(personId: SQLWrapper, now: SQLWrapper | Date): SQL {
  return sql`select distinct visit_id from ${accessLog}
    where ${accessLog.personId} = ${personId} and visit_id is not null and kind in ('read', 'refused')
      and at >= (select ${now}::timestamptz - interval '${sql.raw(String(MAX_SHOWN_MS))} milliseconds')`;
}

const openedOf = statement((db) =>
  db
    .select()
    .from(visits)
    .where(
      sql`${visits.id} = any(array(${openedVisitIds(sql.placeholder('personId'), sql.placeholder('now'))}))`,
    )
    .prepare('visits_opened'),
);

export function openedVisits(tx: Tx, personId: string): Promise<VisitRow[]> {
  return openedOf(tx.db).execute({ personId, now: new Date() });
}
