import type { GranteeType } from '@portal/contract';
import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { doctors, facilities, visits } from '../../db/tables';

/** A doctor or facility, as one patient's consents speak of it. */
export interface Grantee {
  type: GranteeType;
  id: string;
  name: string;
  specialty: string | null;
  specialtyCode: string | null;
  /** Where a doctor works now; a facility's own id. */
  facilityId: string;
  place: string;
  /** Whether the patient has a visit with this doctor that was not cancelled. */
  hasVisit: boolean;
}

const builder = new QueryBuilder({ casing: 'snake_case' });

/** A doctor is also found by their facility. */
export const doctorWords = sql`${doctors.searchText} || ${facilities.searchText}`;

/** Doctors and facilities as one table. */
export const grantees = builder
  .select({
    type: sql<GranteeType>`'doctor'::text`.as('kind'),
    id: sql<string>`${doctors.id}`.as('ref'),
    name: sql<string>`${doctors.name}`.as('title'),
    specialty: sql<string | null>`${doctors.specialty}`.as('field'),
    specialtyCode: sql<string | null>`${doctors.specialtyCode}`.as('field_code'),
    facilityId: sql<string>`${doctors.facilityId}`.as('facility_ref'),
    place: sql<string>`${facilities.name}`.as('place'),
    listed: sql<boolean>`${doctors.active}`.as('listed'),
    searchText: sql<string>`${doctorWords}`.as('words'),
  })
  .from(doctors)
  .innerJoin(facilities, eq(facilities.id, doctors.facilityId))
  .unionAll(
    builder
      .select({
        type: sql<GranteeType>`'facility'::text`.as('kind'),
        id: sql<string>`${facilities.id}`.as('ref'),
        name: sql<string>`${facilities.name}`.as('title'),
        specialty: sql<string | null>`null::text`.as('field'),
        specialtyCode: sql<string | null>`null::text`.as('field_code'),
        facilityId: sql<string>`${facilities.id}`.as('facility_ref'),
        place: sql<string>`${facilities.city}`.as('place'),
        listed: sql<boolean>`${facilities.name} <> ''`.as('listed'),
        searchText: sql<string>`${facilities.searchText}`.as('words'),
      })
      .from(facilities),
  )
  .as('grantees');

/** One grantee, to join laterally. A plain join would read the whole directory. */
export function granteeWith(type: SQLWrapper, id: SQLWrapper): SQL {
  return sql`(select * from ${grantees}
    where ${grantees.type} = ${type} and ${grantees.id} = ${id} limit 1) as grantees`;
}

/** Selects a Grantee. The query takes `personId`. */
export const granteeColumns = {
  type: grantees.type,
  id: grantees.id,
  name: grantees.name,
  specialty: grantees.specialty,
  specialtyCode: grantees.specialtyCode,
  facilityId: grantees.facilityId,
  place: grantees.place,
  // Not `exists`, which the planner may answer by hashing all of the patient's visits.
  hasVisit: sql<boolean>`coalesce((
    select true from ${visits} as held
    where held.person_id = ${sql.placeholder('personId')} and held.doctor_id = ${grantees.id}
      and ${grantees.type} = 'doctor' and held.status <> 'cancelled' limit 1), false)`,
};

export function sameGrantee(one: Grantee, other: Pick<Grantee, 'type' | 'id'>): boolean {
  return one.type === other.type && one.id === other.id;
}
