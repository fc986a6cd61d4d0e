import { ACCESS_AFTER_VISIT_MS, after, LONGEST_VISIT_MS, type RecordPart } from '@portal/contract';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { hiddenFromPlanner } from '../../db/batch';
import { statement, type Db } from '../../db/database';
import { jsonRows } from '../../db/json-rows';
import {
  accessRequests,
  consents,
  outsideRefusals,
  visits,
  visitSharings,
  type ConsentRow,
  type OutsideRefusalRow,
  type VisitRow,
  type VisitSharingRow,
} from '../../db/tables';
import { found } from '../../platform/errors';
import { granteeColumns, granteeWith, type Grantee, type GranteeRef } from './grantees';
import { openedVisitIds } from './opened-visits';

export type RequestStatus = (typeof accessRequests.$inferSelect)['status'];

export interface VisitInPlay extends Pick<
  VisitRow,
  'id' | 'status' | 'createdAt' | 'start' | 'end' | 'doctorId' | 'facilityId'
> {
  /** What its doctor has asked for, until some of it is given. */
  requested: RecordPart[] | null;
  /** A declined request still ends with a later grant, or its doctor could tell it from one ignored. */
  requestStatus: RequestStatus | null;
}

export interface StandingRows {
  entries: ConsentRow[];
  sharings: VisitSharingRow[];
  refusals: OutsideRefusalRow[];
  visits: VisitInPlay[];
  opened: Pick<VisitRow, 'id' | 'doctorId'>[];
  /** Those whom the other rows name, and the one asked about, where the directory knows them. */
  grantees: Grantee[];
}

export interface Focus {
  /** A grantee to read as well, with whom the patient may have had nothing to do yet. */
  about?: GranteeRef;
  /** A doctor for whom a sharing choice is about to be made. */
  sharingWith?: string;
}

const text = (name: string): SQL => hiddenFromPlanner(name, 'text');
const personId = text('personId');

/** Leaves out the columns of owed work, so that an entry copied to another person takes none along. */
const entryColumns = {
  personId: consents.personId,
  granteeType: consents.granteeType,
  granteeId: consents.granteeId,
  state: consents.state,
  until: consents.until,
  parts: consents.parts,
  includePrivate: consents.includePrivate,
  grantedAt: consents.grantedAt,
  narrowedAt: consents.narrowedAt,
  closedSince: consents.closedSince,
  expiryLogged: consents.expiryLogged,
  version: consents.version,
  changedAt: consents.changedAt,
};

const visitColumns = {
  id: visits.id,
  status: visits.status,
  createdAt: visits.createdAt,
  start: visits.start,
  end: visits.end,
  doctorId: visits.doctorId,
  facilityId: visits.facilityId,
  requested: accessRequests.parts,
  requestStatus: accessRequests.status,
};

const notCancelled = sql`person_id = ${personId} and status <> 'cancelled'`;
const latestFirst = sql`order by doctor_id desc, facility_id desc, start desc limit 1`;

/** Steps through the index from one doctor and facility to the next, however long the history. */
const latestWithEachDoctor = sql`
  with recursive latest as (
    (select id, doctor_id, facility_id from ${visits} where ${notCancelled} ${latestFirst})
    union all
    select next.* from latest, lateral (
      select id, doctor_id, facility_id from ${visits}
      where ${notCancelled} and (doctor_id, facility_id) < (latest.doctor_id, latest.facility_id)
      ${latestFirst}) as next)
  select id from latest`;

const recent = sql`
  select id from ${visits}
  where person_id = ${personId} and status in ('booked', 'completed', 'no_show')
    and start > ${hiddenFromPlanner('startsAfter', 'timestamptz')}
    and "end" > ${hiddenFromPlanner('endsAfter', 'timestamptz')}`;

/** Older visits with one doctor at one facility all open the same, unless sharing tells them apart. */
const withSharingDoctors = sql`
  select theirs.id from (
    select doctor_id from ${visitSharings} where person_id = ${personId}
    union select ${text('sharingWith')}) as shared,
  lateral (select id from ${visits}
    where ${notCancelled} and doctor_id = shared.doctor_id offset 0) as theirs
  where shared.doctor_id <> ''`;

/** `offset 0` has the list worked out once, and not for each place that uses it. */
const inPlay = sql`(select array(
  (${recent}) union all (${latestWithEachDoctor}) union all (${withSharingDoctors})) as ids offset 0) as in_play`;

const named = sql`
  select grantee_type, grantee_id from ${consents} where person_id = ${personId}
  union select grantee_type, grantee_id from ${outsideRefusals} where person_id = ${personId}
  union select 'doctor', doctor_id from ${visits} where id = any(in_play.ids)
  union select ${text('aboutType')}, ${text('aboutId')}`;

const rowsOfPerson = statement((db) =>
  db
    .select({
      entries: jsonRows(entryColumns, sql`from ${consents} where person_id = ${personId}`),
      sharings: jsonRows(
        getTableColumns(visitSharings),
        sql`from ${visitSharings} where person_id = ${personId}`,
      ),
      refusals: jsonRows(
        getTableColumns(outsideRefusals),
        sql`from ${outsideRefusals} where person_id = ${personId}`,
      ),
      visits: jsonRows(
        visitColumns,
        sql`from ${visits} left join ${accessRequests}
          on ${accessRequests.visitId} = ${visits.id} and ${accessRequests.status} <> 'allowed'
          where ${visits.id} = any(in_play.ids)`,
      ),
      opened: jsonRows(
        { id: visits.id, doctorId: visits.doctorId },
        sql`from ${visits} where id = any(array(${openedVisitIds(personId, hiddenFromPlanner('now', 'timestamptz'))}))`,
      ),
      grantees: jsonRows(
        granteeColumns,
        sql`from (${named}) as named, lateral ${granteeWith(sql`named.grantee_type`, sql`named.grantee_id`)}`,
      ),
    })
    .from(inPlay)
    .prepare('consent_standing'),
);

/** One statement, so that it takes one round trip and all rows are of one moment. */
export async function readStandingRows(
  db: Db,
  personId: string,
  { about, sharingWith = '' }: Focus,
): Promise<StandingRows> {
  const now = new Date();
  const endsAfter = after(now, -ACCESS_AFTER_VISIT_MS);
  const [rows] = await rowsOfPerson(db).execute({
    personId,
    now,
    sharingWith,
    endsAfter,
    startsAfter: after(endsAfter, -LONGEST_VISIT_MS),
    aboutType: about?.type ?? '',
    aboutId: about?.id ?? '',
  });
  return found(rows);
}
