import {
  addToDay,
  dayOf,
  endOfDay,
  startOfDay,
  YEREVAN_OFFSET_MS,
  type DoctorDays,
} from '@portal/contract';
import { eq, sql, type SQL } from 'drizzle-orm';
import { hiddenFromPlanner } from '../../db/batch';
import { statement } from '../../db/database';
import { jsonRow, jsonRows } from '../../db/json-rows';
import { visits, type VisitRow } from '../../db/tables';
import type { Context, DoctorCaller } from '../../platform/context';
import { found } from '../../platform/errors';

/** Far enough back to mark a visit that was left open over a weekend. */
const DAYS_BACK = 7;
const DAYS_AHEAD = 14;

const ofDoctor = eq(visits.doctorId, sql.placeholder('doctorId'));
const yerevanDay = sql<string>`to_char(${visits.start} at time zone 'UTC'
  + interval '${sql.raw(String(YEREVAN_OFFSET_MS))} milliseconds', 'YYYY-MM-DD')`;

const countsByDay = jsonRows(
  {
    day: yerevanDay,
    booked: sql<number>`count(*) filter (where status = 'booked')`,
    completed: sql<number>`count(*) filter (where status = 'completed')`,
  },
  sql`from ${visits} where ${ofDoctor} and status <> 'cancelled'
    and start >= ${hiddenFromPlanner('from', 'timestamptz')}
    and start < ${hiddenFromPlanner('to', 'timestamptz')}
    group by ${yerevanDay} order by ${yerevanDay}`,
);

const nextVisit: SQL<Pick<VisitRow, 'id' | 'start'> | null> = jsonRow(
  { id: visits.id, start: visits.start },
  sql`from ${visits} where ${ofDoctor} and status = 'booked'
    and start >= ${hiddenFromPlanner('nextFrom', 'timestamptz')}
    order by start limit 1`,
);

const findDays = statement((db) =>
  db
    .select({ days: countsByDay, next: nextVisit })
    .from(sql`(select) as one_row`)
    .prepare('read_doctor_days'),
);

export async function readDoctorDays(
  { db }: Context,
  { doctorId }: DoctorCaller,
  day: string | undefined,
): Promise<DoctorDays> {
  const today = dayOf(Date.now());
  const [row] = await findDays(db).execute({
    doctorId,
    from: startOfDay(addToDay(today, -DAYS_BACK, 'day')),
    to: endOfDay(addToDay(today, DAYS_AHEAD, 'day')),
    nextFrom: endOfDay(day ?? today),
  });
  const { days, next } = found(row);
  return { today, days, nextVisit: next && { id: next.id, start: next.start.toISOString() } };
}
