import { after, DAY_MS, type ConsentKey, LONGEST_VISIT_MS } from '@portal/contract';
import { and, eq, getTableColumns, ne, sql } from 'drizzle-orm';
import { statement, type Db } from '../../db/database';
import { accessRequests, consents, visits, type ConsentRow } from '../../db/tables';
import { found } from '../../platform/errors';
import { IMPLICIT_ACCESS_MS, type VisitFacts } from './decide';
import { granteeColumns, grantees, granteeWith, type Grantee } from './grantees';

export type Entry = ConsentRow & { grantee: Grantee };

export interface StandingVisit extends VisitFacts {
  id: string;
  start: Date;
  doctor: Grantee;
  /** Its doctor asked for access and has had no answer. */
  requested: boolean;
}

/** All that one patient's consents depend on, at one moment. */
export interface Standing {
  personId: string;
  now: Date;
  entries: Entry[];
  /** Coming and just finished visits, and any with an open request; soonest first. */
  visits: StandingVisit[];
}

const personId = sql.placeholder('personId');

const entriesOf = statement((db) =>
  db
    .select({ ...getTableColumns(consents), grantee: granteeColumns })
    .from(consents)
    .crossJoinLateral(granteeWith(consents.granteeType, consents.granteeId))
    .where(eq(consents.personId, personId))
    .prepare('consent_entries'),
);

const visitsInPlay = statement((db) =>
  db
    .select({
      id: visits.id,
      status: visits.status,
      start: visits.start,
      end: visits.end,
      doctorId: visits.doctorId,
      facilityId: visits.facilityId,
      doctorFacilityId: grantees.facilityId,
      doctor: granteeColumns,
      requested: sql<boolean>`${accessRequests.status} is not distinct from 'open'`,
    })
    .from(visits)
    .crossJoinLateral(granteeWith(sql`'doctor'`, visits.doctorId))
    .leftJoin(accessRequests, eq(accessRequests.visitId, visits.id))
    .where(
      and(
        ne(visits.status, 'cancelled'),
        sql`${visits.id} = any(array(
          select id from ${visits}
          where person_id = ${personId} and status in ('booked', 'completed', 'no_show')
            and start > ${sql.placeholder('startsAfter')} and "end" > ${sql.placeholder('endsAfter')}
          union all
          select visit_id from ${accessRequests} where person_id = ${personId} and status = 'open'))`,
      ),
    )
    .orderBy(visits.start)
    .prepare('consent_visits'),
);

const granteeByKey = statement((db) =>
  db
    .select(granteeColumns)
    .from(grantees)
    .where(
      and(
        eq(grantees.type, sql.placeholder('granteeType')),
        eq(grantees.id, sql.placeholder('granteeId')),
      ),
    )
    .prepare('consent_grantee'),
);

export async function loadStanding(db: Db, personId: string): Promise<Standing> {
  const now = new Date();
  const endsAfter = after(now, -IMPLICIT_ACCESS_MS);
  const startsAfter = after(endsAfter, -LONGEST_VISIT_MS);
  return {
    personId,
    now,
    entries: await entriesOf(db).execute({ personId }),
    visits: await visitsInPlay(db).execute({ personId, startsAfter, endsAfter }),
  };
}

export async function readGrantee(db: Db, key: ConsentKey): Promise<Grantee> {
  const [grantee] = await granteeByKey(db).execute(key);
  return found(grantee);
}

/** Whether an entry for this grantee can bear on a visit. */
export function touches(
  grantee: Pick<Grantee, 'type' | 'id'>,
  visit: Pick<VisitFacts, 'doctorId' | 'facilityId' | 'doctorFacilityId'>,
): boolean {
  if (grantee.type === 'doctor') return visit.doctorId === grantee.id;
  return visit.facilityId === grantee.id || visit.doctorFacilityId === grantee.id;
}
