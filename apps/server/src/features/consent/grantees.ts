import type { ConsentKey, GranteeType } from '@portal/contract';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { statement, type Db } from '../../db/database';
import { formerFacilities, heldFacilityIds, possibleFacilityIds } from '../../db/posts';
import { doctors, facilities } from '../../db/tables';
import { found } from '../../platform/errors';
import type { DoctorFacts } from './decide';

export interface GranteeRef {
  type: GranteeType;
  id: string;
}

export function granteeOf({ granteeType, granteeId }: ConsentKey): GranteeRef {
  return { type: granteeType, id: granteeId };
}

/** A doctor or facility, as consents speak of it. A facility holds no posts. */
export interface Grantee extends GranteeRef, DoctorFacts {
  name: string;
  specialty: string | null;
  specialtyCode: string | null;
  /** A doctor's main facility, or a facility's city. */
  place: string;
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

const now = sql.placeholder('now');
const ifDoctor = <Value>(ofPosts: SQL<Value>): SQL<Value> =>
  sql`case when ${grantees.type} = 'doctor' then ${ofPosts} else '{}' end`;

/** Selects a Grantee. The query takes `now`. */
export const granteeColumns = {
  type: grantees.type,
  id: grantees.id,
  name: grantees.name,
  specialty: grantees.specialty,
  specialtyCode: grantees.specialtyCode,
  place: grantees.place,
  heldFacilityIds: ifDoctor(heldFacilityIds(grantees.id, now)),
  possibleFacilityIds: ifDoctor(possibleFacilityIds(grantees.id, now)),
  formerFacilities: ifDoctor(formerFacilities(grantees.id, now)),
};

const granteeByKey = statement((db) =>
  db
    .select(granteeColumns)
    .from(grantees)
    .where(and(eq(grantees.type, sql.placeholder('type')), eq(grantees.id, sql.placeholder('id'))))
    .prepare('consent_grantee'),
);

export async function readGrantee(db: Db, ref: GranteeRef): Promise<Grantee> {
  const [grantee] = await granteeByKey(db).execute({ ...ref, now: new Date() });
  return found(grantee);
}
