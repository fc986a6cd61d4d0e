import {
  addToDay,
  dayOf,
  endOfDay,
  startOfDay,
  YEREVAN_OFFSET_MS,
  type DoctorDays,
} from '@portal/contract';
import { and, eq, gte, inArray, lt, sql } from 'drizzle-orm';
import { statement } from '../../db/database';
import { visits } from '../../db/tables';
import type { Context, DoctorCaller } from '../../platform/context';

/** Far enough back to mark a visit that was left open over a weekend. */
const DAYS_BACK = 7;
const DAYS_AHEAD = 14;

const ofDoctor = eq(visits.doctorId, sql.placeholder('doctorId'));
const yerevanDay = sql<string>`to_char(${visits.start} at time zone 'UTC'
  + interval '${sql.raw(String(YEREVAN_OFFSET_MS))} milliseconds', 'YYYY-MM-DD')`;

const countDays = statement((db) =>
  db
    .select({
      day: yerevanDay,
      booked: sql<number>`count(*) filter (where ${visits.status} = 'booked')::int`,
      completed: sql<number>`count(*) filter (where ${visits.status} = 'completed')::int`,
    })
    .from(visits)
    .where(
      and(
        ofDoctor,
        gte(visits.start, sql.placeholder('from')),
        lt(visits.start, sql.placeholder('to')),
        inArray(visits.status, ['booked', 'completed', 'no_show']),
      ),
    )
    .groupBy(yerevanDay)
    .orderBy(yerevanDay)
    .prepare('count_doctor_days'),
);

const findNext = statement((db) =>
  db
    .select({ id: visits.id, start: visits.start })
    .from(visits)
    .where(and(ofDoctor, gte(visits.start, sql.placeholder('from')), eq(visits.status, 'booked')))
    .orderBy(visits.start)
    .limit(1)
    .prepare('find_doctor_next_visit'),
);

export async function readDoctorDays(
  { db }: Context,
  { doctorId }: DoctorCaller,
  day: string | undefined,
): Promise<DoctorDays> {
  const today = dayOf(Date.now());
  const days = await countDays(db).execute({
    doctorId,
    from: startOfDay(addToDay(today, -DAYS_BACK, 'day')),
    to: endOfDay(addToDay(today, DAYS_AHEAD, 'day')),
  });
  const [next] = await findNext(db).execute({ doctorId, from: endOfDay(day ?? today) });
  return { today, days, nextVisit: next ? { id: next.id, start: next.start.toISOString() } : null };
}
