import {
  dayOf,
  YEREVAN_OFFSET_MS,
  type api,
  type Facility,
  type Language,
  type ParsedRequestOf,
  type ProviderCalendar,
} from '@portal/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { statement, type Db } from '../../db/database';
import { canPractise } from '../../db/posts';
import { doctors, facilities, offerings, slots } from '../../db/tables';
import { found } from '../../platform/errors';
import { slotIsWanted, wanted } from './free-slots';
import { presentDoctorAt, presentLanguages, presentService } from './present';

const MAX_DAYS = 120;

const now = sql.placeholder('now');

function firstStartFrom(moment: SQL): SQL {
  return sql`(select ${slots.start} from ${slots}
    where ${slotIsWanted(sql.placeholder)} and ${slots.start} >= ${moment}
    order by ${slots.start} limit 1)`;
}

const nextMidnight = sql.raw(
  `date_bin('24 hours', days.start, to_timestamp(${-YEREVAN_OFFSET_MS / 1000})) + '24 hours'`,
);

/** Hops from each day's first free slot to the next midnight: one lookup a day, not one a slot. */
const firstOfEachDay = sql<string[]>`to_json(array(
  with recursive days (start) as (
    select ${firstStartFrom(sql`${now}`)}
    union all
    select ${firstStartFrom(nextMidnight)} from days where days.start is not null)
  select start from days where start is not null limit ${sql.raw(String(MAX_DAYS))}))`;

interface Offered {
  facility: Facility;
  specialty: string;
  specialtyCode: string | null;
  serviceCode: string;
  serviceName: string | null;
  isFree: boolean;
}

/** Each facility's offering of the service, the one with the earliest free slot first. */
const offered = sql<Offered[]>`array_to_json(array(
  select json_build_object(
    'facility', json_build_object('id', place.id, 'name', name, 'city', city, 'address', address),
    'specialty', offerings.specialty, 'specialtyCode', offerings.specialty_code,
    'serviceCode', service_code, 'serviceName', service_name, 'isFree', first_free_at is not null)
  from ${offerings} join ${facilities} place on place.id = offerings.facility_id
  where provider_id = ${sql.placeholder('providerId')}
    and service_type = ${sql.placeholder('serviceType')}
    and service_code = coalesce(${sql.placeholder('serviceCode')}, '')
  order by first_free_at, place.id))`;

const findProvider = statement((db) =>
  db
    .select({ doctor: doctors, facility: facilities, offered, starts: firstOfEachDay })
    .from(doctors)
    .innerJoin(facilities, eq(facilities.id, doctors.facilityId))
    .where(and(eq(doctors.id, sql.placeholder('providerId')), canPractise(doctors.id, now)))
    .prepare('read_provider'),
);

export async function readProvider(
  db: Db,
  { params, query, language }: ParsedRequestOf<typeof api.readProvider> & { language: Language },
): Promise<ProviderCalendar> {
  const [row] = await findProvider(db).execute({ ...wanted(params.id, query), now: new Date() });
  const { doctor, facility: mainFacility, offered, starts } = found(row);
  const open = offered.filter(({ isFree }) => isFree);
  const shown = query.facilityId
    ? offered.find(({ facility }) => facility.id === query.facilityId)
    : open[0];
  const facility = shown?.facility ?? mainFacility;
  const { specialty, specialtyCode } = shown?.specialty ? shown : doctor;
  return {
    ...presentDoctorAt({ ...doctor, specialty, specialtyCode, facilityId: facility.id }, facility),
    service: presentService(offered[0]?.serviceCode ?? null, offered[0]?.serviceName ?? null),
    facilities: open.map((offering) => offering.facility),
    languages: presentLanguages(doctor.languages, language),
    qualifications: doctor.qualifications,
    days: starts.map(dayOf),
  };
}
