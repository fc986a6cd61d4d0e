import { after, DAY_MS } from '@portal/contract';
import { sql } from 'drizzle-orm';
import { statement } from '../../db/database';
import { accessLog, visits, type VisitRow } from '../../db/tables';
import type { Tx } from '../../platform/transaction';
import { isOver } from './decide';
import type { GranteeRef } from './grantees';
import type { Standing } from './standing';

/** A page must ask again after this long, so only visits opened since can be showing a record. */
export const MAX_SHOWN_MS = DAY_MS;

const openedSince = statement((db) =>
  db
    .select()
    .from(visits)
    .where(
      sql`${visits.id} = any(array(
        select distinct visit_id from ${accessLog}
        where person_id = ${sql.placeholder('personId')} and visit_id is not null
          and at >= ${sql.placeholder('since')} and kind in ('read', 'refused')))`,
    )
    .prepare('visits_opened_since'),
);

/** The visits whose page a doctor may have open. */
export function openedVisits(tx: Tx, personId: string): Promise<VisitRow[]> {
  return openedSince(tx.db).execute({ personId, since: after(Date.now(), -MAX_SHOWN_MS) });
}

export function announceToDoctor(tx: Tx, visit: { id: string; doctorId: string }): void {
  tx.publish([`doctor:${visit.doctorId}`], { kind: 'record', id: visit.id });
}

export function announceToPatient(tx: Tx, personId: string): void {
  tx.publish([`records:${personId}`], { kind: 'consent', id: personId });
}

/** Tells the patient's devices, and each doctor whose page may change with these grantees' access. */
export async function announceChange(
  tx: Tx,
  standing: Standing,
  grantees: GranteeRef[],
): Promise<void> {
  const { personId, now } = standing;
  const touched = grantees.flatMap(standing.visitsOf);
  const doctorIds = new Set(touched.map(({ doctor }) => doctor.id));
  const pages = [
    ...touched
      .filter((visit) => !isOver(visit, now))
      .map(({ id, doctor }) => ({ id, doctorId: doctor.id })),
    ...(await openedVisits(tx, personId)).filter(({ doctorId }) => doctorIds.has(doctorId)),
  ];
  for (const page of new Map(pages.map((one) => [one.id, one])).values())
    announceToDoctor(tx, page);
  announceToPatient(tx, personId);
}
