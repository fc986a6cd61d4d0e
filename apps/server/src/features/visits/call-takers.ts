import { fullName, type CallTaker, type CallTakers } from '@portal/contract';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { statement, type Db } from '../../db/database';
import { guardianshipHolds, personAndGuardians } from '../../db/guardianship';
import { persons, users, type VisitRow } from '../../db/tables';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { reachableAccount } from '../accounts';
import { actedForIds } from '../people';
import { mayChange, type Viewer } from './viewer';

/** An account that could take a consultation's call. */
export interface Taker extends CallTaker {
  userId: string;
  phone: string;
}

/** As much of a visit, booked or about to be, as decides who takes its call. */
export type CallOf = Pick<VisitRow, 'personId' | 'bookedByUserId' | 'callTakerUserId'>;

const patientId = sql`${sql.placeholder('personId')}::text`;

const findTakers = statement((db) =>
  db
    .select({
      userId: users.id,
      phone: users.phone,
      personId: persons.id,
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
      desc(eq(users.id, sql.placeholder('callTakerUserId'))),
      desc(eq(users.personId, patientId)),
      desc(eq(users.id, sql.placeholder('bookedByUserId'))),
      users.id,
    )
    .prepare('find_call_takers'),
);

/** The first takes the call: whoever was chosen, then the patient, the booker and other guardians. */
export async function callTakers(db: Db, visit: CallOf): Promise<Taker[]> {
  const rows = await findTakers(db).execute({ ...visit, now: new Date().toISOString() });
  return rows.map((row) => ({
    ...row,
    name: fullName(row),
    isPatient: row.personId === visit.personId,
  }));
}

/** Who takes the call, as the national record has it now. */
export async function currentTaker(context: Context, visit: VisitRow): Promise<Taker | null> {
  for (const taker of await callTakers(context.db, visit)) {
    const account = await reachableAccount(context, taker.userId);
    if (!account?.person) continue;
    // A guardian who has not opened the app lately may have stopped being one.
    const holder = { personId: account.person.id, personRefreshedAt: account.person.refreshedAt };
    if ((await actedForIds(context, holder, 'visits')).includes(visit.personId)) return taker;
  }
  return null;
}

/** A patient who has an account is the only one who can give the call to somebody else. */
function optionsOf(viewer: Viewer, visit: CallOf, takers: Taker[]): Taker[] {
  if (viewer.side === 'doctor' || !mayChange(viewer, visit)) return [];
  const patient = takers.find(({ isPatient }) => isPatient);
  if (patient && patient.userId !== viewer.userId) return [patient];
  // A helper is not shown who the other guardians are.
  return viewer.side === 'helper'
    ? takers.filter(({ userId }) => userId === viewer.userId)
    : takers;
}

export const NO_CALL: CallTakers = { callNumber: null, callTaker: null, callTakerOptions: [] };

/** Nobody is shown another account's number. */
export async function describeTakers(db: Db, viewer: Viewer, visit: CallOf): Promise<CallTakers> {
  const takers = await callTakers(db, visit);
  const [taker = null] = takers;
  return {
    callNumber: taker?.userId === viewer.userId ? taker.phone : null,
    callTaker: taker,
    // Sorted, so that the list stays as it is when another is chosen.
    callTakerOptions: optionsOf(viewer, visit, takers).toSorted(
      (a, b) => Number(b.isPatient) - Number(a.isPatient) || a.name.localeCompare(b.name),
    ),
  };
}

/** The account of the person to whom the viewer gives the call. */
export async function chosenTakerUserId(
  db: Db,
  viewer: Viewer,
  visit: CallOf,
  takerPersonId: string,
): Promise<string> {
  const options = optionsOf(viewer, visit, await callTakers(db, visit));
  const chosen = options.find(({ personId }) => personId === takerPersonId);
  if (!chosen) throw new Refusal('call_taker_refused');
  return chosen.userId;
}
