import {
  dayOf,
  YEREVAN_OFFSET_MS,
  type api,
  type ParsedRequestOf,
  type ProviderCalendar,
} from '@portal/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { statement, type Db } from '../../db/database';
import { doctors, facilities, offerings, slots } from '../../db/tables';
import { found } from '../../platform/errors';
import { slotIsWanted, wanted } from './free-slots';
import { presentDoctorAt, presentService } from './present';

const MAX_DAYS = 120;

function firstStartFrom(moment: SQL): SQL {
  return sql`(select ${slots.start} from ${slots}
    where ${slotIsWanted(sql.placeholder)} and ${slots.start} >= ${moment} order by ${slots.start} limit 1)`;
}

const nextMidnight = sql.raw(
  `date_bin('24 hours', days.start, to_timestamp(${-YEREVAN_OFFSET_MS / 1000})) + '24 hours'`,
);

/** Hops from each day's first free slot to the next midnight: one lookup a day, not one a slot. */
const firstOfEachDay = sql<string[]>`to_json(array(
  with recursive days (start) as (
    select ${firstStartFrom(sql`${sql.placeholder('now')}`)}
    union all
    select ${firstStartFrom(nextMidnight)} from days where days.start is not null)
  select start from days where start is not null limit ${sql.raw(String(MAX_DAYS))}))`;

const findProvider = statement((db) =>
  db
    .select({
      doctor: doctors,
      facility: facilities,
      serviceCode: offerings.serviceCode,
      serviceName: offerings.serviceName,
      starts: firstOfEachDay,
    })
    .from(doctors)
    .innerJoin(facilities, eq(facilities.id, doctors.facilityId))
    .leftJoin(
      offerings,
      and(
        eq(offerings.providerId, doctors.id),
        eq(offerings.serviceType, sql.placeholder('serviceType')),
        eq(offerings.serviceCode, sql.placeholder('serviceCode')),
      ),
    )
    .where(and(eq(doctors.id, sql.placeholder('providerId')), sql`${doctors.active}`))
    .prepare('read_provider'),
);

export async function readProvider(
  db: Db,
  { params, query }: ParsedRequestOf<typeof api.readProvider>,
): Promise<ProviderCalendar> {
  const [row] = await findProvider(db).execute({ ...wanted(params.id, query), now: new Date() });
  const { doctor, facility, serviceCode, serviceName, starts } = found(row);
  return {
    ...presentDoctorAt(doctor, facility),
    service: presentService(serviceCode, serviceName),
    days: starts.map(dayOf),
  };
}
