import { fullName, type api, type ReplyOf } from '@portal/contract';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { statement, type Db } from '../../db/database';
import { guardianshipHolds, personAndGuardians } from '../../db/guardianship';
import { persons, users, type VisitRow } from '../../db/tables';
import type { Context, DoctorCaller } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { actedForIds } from '../people';
import { isBlocked } from './schedule';
import { readVisitAs } from './viewer';

interface CallTaker {
  userId: string;
  phone: string;
  personId: string;
  personRefreshedAt: Date;
  firstName: string;
  lastName: string;
}

const patientId = sql`${sql.placeholder('personId')}::text`;

const findTakers = statement((db) =>
  db
    .select({
      userId: users.id,
      phone: users.phone,
      personId: persons.id,
      personRefreshedAt: persons.refreshedAt,
      firstName: persons.firstName,
      lastName: persons.lastName,
    })
    .from(users)
    .innerJoin(persons, eq(persons.id, users.personId))
    .where(
      and(
        isNull(users.deletionRequestedAt),
        eq(
          users.personId,
          personAndGuardians(patientId, guardianshipHolds(sql.placeholder('now'))),
        ),
      ),
    )
    .orderBy(
      desc(eq(users.id, sql.placeholder('bookedByUserId'))),
      desc(eq(users.personId, patientId)),
      users.id,
    )
    .prepare('find_call_takers'),
);

/** The accounts that could take a consultation's call: the booker, the patient, then guardians. */
export function callTakers(db: Db, { personId, bookedByUserId }: VisitRow): Promise<CallTaker[]> {
  return findTakers(db).execute({ personId, bookedByUserId, now: new Date().toISOString() });
}

export async function readCallNumber(
  context: Context,
  caller: DoctorCaller,
  visitId: string,
): Promise<ReplyOf<typeof api.readCallNumber>> {
  const { view } = await readVisitAs(context, caller, visitId);
  const { visit } = view;
  if (visit.serviceType !== 'consultation') throw new Refusal('forbidden');
  if (visit.status !== 'booked') throw new Refusal('visit_closed');
  if (isBlocked(view, new Date())) throw new Refusal('visit_blocked');

  for (const taker of await callTakers(context.db, visit)) {
    const isPatient = taker.personId === visit.personId;
    // A guardian who has not opened the app lately may have stopped being one.
    if (isPatient || (await actedForIds(context, taker, 'visits')).includes(visit.personId)) {
      return { contact: { phone: taker.phone, name: fullName(taker), isPatient } };
    }
  }
  return { contact: null };
}
