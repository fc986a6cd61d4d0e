import { after, DAY_MS } from '@portal/contract';
import { eq, sql } from 'drizzle-orm';
import { statement } from '../../db/database';
import { accessLog, doctors, visits } from '../../db/tables';
import type { Tx } from '../../platform/transaction';
import type { Grantee } from './grantees';
import { touches, type Standing } from './standing';

/** A page must ask again after this long, so only visits opened since can be showing a record. */
export const MAX_SHOWN_MS = DAY_MS;

const openedSince = statement((db) =>
  db
    .select({
      id: visits.id,
      doctorId: visits.doctorId,
      facilityId: visits.facilityId,
      doctorFacilityId: doctors.facilityId,
    })
    .from(visits)
    .innerJoin(doctors, eq(doctors.id, visits.doctorId))
    .where(
      sql`${visits.id} = any(array(
        select distinct visit_id from ${accessLog}
        where person_id = ${sql.placeholder('personId')} and visit_id is not null
          and at >= ${sql.placeholder('since')}))`,
    )
    .prepare('visits_opened_since'),
);

/** Tells the patient's devices, and each doctor whose page a change to this entry can turn. */
export async function announceChange(tx: Tx, standing: Standing, grantee: Grantee): Promise<void> {
  const { personId, now } = standing;
  const opened = await openedSince(tx.db).execute({ personId, since: after(now, -MAX_SHOWN_MS) });
  const touched = [...standing.visits, ...opened].filter((visit) => touches(grantee, visit));
  for (const [id, doctorId] of new Map(touched.map((visit) => [visit.id, visit.doctorId]))) {
    tx.publish([`doctor:${doctorId}`], { kind: 'record', id });
  }
  tx.publish([`records:${personId}`], { kind: 'consent', id: personId });
}
