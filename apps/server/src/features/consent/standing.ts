import { ACCESS_AFTER_VISIT_MS, after, LONGEST_VISIT_MS, type RecordPart } from '@portal/contract';
import { and, eq, sql } from 'drizzle-orm';
import { statement, type Db } from '../../db/database';
import {
  accessRequests,
  consents,
  outsideRefusals,
  visits,
  visitSharings,
  type ConsentRow,
} from '../../db/tables';
import { granteeKey, indexChoices, type ChoiceRows, type Choices } from './choices';
import { facilitiesOf, type VisitFacts } from './decide';
import { groupByKeys } from './group-by-keys';
import { granteeColumns, granteeWith, type Grantee, type GranteeRef } from './grantees';

export type Entry = ConsentRow & { grantee: Grantee };

export interface StandingVisit extends VisitFacts {
  id: string;
  start: Date;
  doctor: Grantee;
  /** What its doctor has asked for, until some of it is given. */
  requested: RecordPart[] | null;
  /** A declined request still ends with a later grant, or its doctor could tell it from one ignored. */
  requestStatus: (typeof accessRequests.$inferSelect)['status'] | null;
}

/** All that one patient's consents depend on, at one moment. */
export interface Standing {
  personId: string;
  now: Date;
  /**
   * The time to store with a choice made now. Choices override one another by their times, so it is
   * later than all stored ones even where another server's clock runs ahead.
   */
  choiceTime: Date;
  choices: Choices<Entry>;
  entries: Entry[];
  /** The doctors and facilities that outside refusals name. */
  refused: Grantee[];
  /** Coming and just finished visits, and enough older ones to tell what each doctor sees; oldest first. */
  visits: StandingVisit[];
  /** The visits on which a grantee's entry can bear. */
  visitsOf(grantee: GranteeRef): StandingVisit[];
  /** The ids of the doctors who have both an entry and a post at a facility. */
  doctorsAt(facilityId: string): string[];
}

const personId = sql.placeholder('personId');

/** Leaves out the report's columns, so that an entry copied to another person takes none along. */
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

const entriesOf = statement((db) =>
  db
    .select({ ...entryColumns, grantee: granteeColumns })
    .from(consents)
    .crossJoinLateral(granteeWith(consents.granteeType, consents.granteeId))
    .where(eq(consents.personId, personId))
    .prepare('consent_entries'),
);

const sharingsOf = statement((db) =>
  db
    .select()
    .from(visitSharings)
    .where(eq(visitSharings.personId, personId))
    .prepare('consent_sharings'),
);

const refusalsOf = statement((db) =>
  db
    .select({ refusal: outsideRefusals, grantee: granteeColumns })
    .from(outsideRefusals)
    .leftJoinLateral(granteeWith(outsideRefusals.granteeType, outsideRefusals.granteeId), sql`true`)
    .where(eq(outsideRefusals.personId, personId))
    .prepare('consent_refusals'),
);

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
    and start > ${sql.placeholder('startsAfter')} and "end" > ${sql.placeholder('endsAfter')}`;

/** Older visits with one doctor at one facility all open the same, unless sharing tells them apart. */
const withSharingDoctors = sql`
  select id from ${visits} where ${notCancelled} and doctor_id = any(
    array(select doctor_id from ${visitSharings} where person_id = ${personId})
    || ${sql.placeholder('sharingWith')}::text)`;

const visitsInPlay = statement((db) =>
  db
    .select({
      id: visits.id,
      status: visits.status,
      createdAt: visits.createdAt,
      start: visits.start,
      end: visits.end,
      facilityId: visits.facilityId,
      doctor: granteeColumns,
      requested: accessRequests.parts,
      requestStatus: accessRequests.status,
    })
    .from(visits)
    .crossJoinLateral(granteeWith(sql`'doctor'`, visits.doctorId))
    .leftJoin(
      accessRequests,
      and(eq(accessRequests.visitId, visits.id), sql`${accessRequests.status} <> 'allowed'`),
    )
    .where(
      sql`${visits.id} = any(array(
        (${recent}) union all (${latestWithEachDoctor}) union all (${withSharingDoctors})))`,
    )
    .orderBy(visits.start)
    .prepare('consent_visits'),
);

/** `sharingWith` is a doctor for whom a sharing choice is about to be made. */
export async function loadStanding(db: Db, personId: string, sharingWith = ''): Promise<Standing> {
  const now = new Date();
  const endsAfter = after(now, -ACCESS_AFTER_VISIT_MS);
  const startsAfter = after(endsAfter, -LONGEST_VISIT_MS);
  const values = { personId, now, sharingWith, startsAfter, endsAfter };
  const entries = await entriesOf(db).execute(values);
  const sharings = await sharingsOf(db).execute(values);
  const refusals = await refusalsOf(db).execute(values);
  const visits = await visitsInPlay(db).execute(values);

  const rows = { entries, sharings, refusals: refusals.map(({ refusal }) => refusal) };
  const choices = indexChoices(rows);
  const visitsByGrantee = groupByKeys(visits, (visit) => [
    granteeKey('doctor', visit.doctor.id),
    ...facilitiesOf(visit, choices).map((id) => granteeKey('facility', id)),
  ]);
  const entriesByPost = groupByKeys(entries, ({ grantee }) => grantee.possibleFacilityIds);
  return {
    personId,
    now,
    choiceTime: nextChoiceTime(rows, now),
    choices,
    entries,
    refused: refusals.flatMap(({ grantee }) => (grantee.id ? grantee : [])),
    visits,
    visitsOf: ({ type, id }) => visitsByGrantee.get(granteeKey(type, id)) ?? [],
    doctorsAt: (facilityId) =>
      entriesByPost.get(facilityId)?.map(({ granteeId }) => granteeId) ?? [],
  };
}

function nextChoiceTime({ entries, sharings, refusals }: ChoiceRows, now: Date): Date {
  const stored = [
    ...entries.flatMap(({ grantedAt, narrowedAt }) => [grantedAt, narrowedAt]),
    ...sharings.map(({ chosenAt }) => chosenAt),
    ...refusals.map(({ refusedAt }) => refusedAt),
  ];
  return stored.reduce<Date>(
    (time, other) => (other && other >= time ? after(other, 1) : time),
    now,
  );
}
