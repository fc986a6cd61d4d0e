import { ALL_PARTS, screens, type AccessRequestState } from '@portal/contract';
import { eq, sql } from 'drizzle-orm';
import { statement, type Db } from '../../db/database';
import { together } from '../../db/pipeline';
import { placeholdersOf } from '../../db/placeholders';
import { accessRequests, visits } from '../../db/tables';
import type { Context, DoctorCaller, PatientCaller } from '../../platform/context';
import { found, Refusal } from '../../platform/errors';
import type { Tx } from '../../platform/transaction';
import { notifyPerson } from '../inbox';
import { actFor, lockPerson } from '../people';
import { actorOf } from './actor';
import { announceToPatient } from './announce';
import type { Choices } from './choices';
import { decide, isOver } from './decide';
import { readDoctorsVisit } from './doctors-visit';
import { readGrantee } from './grantees';
import type { Standing, StandingVisit } from './standing';
import type { RequestStatus } from './standing-rows';
import { decideForVisit } from './visit-access';
import { logEvents } from './write-log';

const ofVisit = eq(accessRequests.visitId, sql.placeholder('visitId'));

const findRequest = statement((db) =>
  db
    .select({ status: accessRequests.status, personId: visits.personId, doctorId: visits.doctorId })
    .from(accessRequests)
    .innerJoin(visits, eq(visits.id, accessRequests.visitId))
    .where(ofVisit)
    .prepare('find_access_request'),
);

const insertRequest = statement((db) =>
  db.insert(accessRequests).values(placeholdersOf(accessRequests)).prepare('insert_access_request'),
);

const updateStatus = statement((db) =>
  db
    .update(accessRequests)
    .set(placeholdersOf(accessRequests, ['status']))
    .where(ofVisit)
    .prepare('update_access_request'),
);

async function statusOf(db: Db, visitId: string): Promise<RequestStatus | undefined> {
  const [request] = await findRequest(db).execute({ visitId });
  return request?.status;
}

export async function setRequestStatus(
  tx: Tx,
  visitId: string,
  status: RequestStatus,
): Promise<void> {
  await updateStatus(tx.db).execute({ visitId, status });
}

export async function readRequestState(
  db: Db,
  { doctorId }: DoctorCaller,
  visitId: string,
): Promise<AccessRequestState> {
  const { visit } = await readDoctorsVisit(db, doctorId, visitId);
  if (isOver(visit, new Date())) return { state: 'closed' };
  const status = await statusOf(db, visitId);
  if (!status) return { state: 'available' };
  return { state: status === 'allowed' ? 'closed' : 'asked' };
}

/** Asks for every part that the doctor does not see, since a visit has only one request. */
export async function requestAccess(
  context: Context,
  { doctorId }: DoctorCaller,
  visitId: string,
): Promise<AccessRequestState> {
  const { personId } = (await readDoctorsVisit(context.db, doctorId, visitId)).visit;
  return context.transact(async (tx) => {
    const [, { visit, doctor }, status] = await together([
      lockPerson(tx, personId),
      readDoctorsVisit(tx.db, doctorId, visitId),
      statusOf(tx.db, visitId),
    ]);
    const at = new Date();
    if (isOver(visit, at)) throw new Refusal('visit_closed');
    if (status) throw new Refusal('already_requested');
    const seen = await decideForVisit(tx.db, visit, at);
    const parts = ALL_PARTS.filter((part) => !seen.parts.includes(part));
    if (parts.length === 0) throw new Refusal('has_access');

    await together([
      insertRequest(tx.db).execute({ visitId, personId, status: 'open', parts }),
      logEvents(tx, personId, [{ kind: 'requested', at, grantee: doctor, visitId, parts }]),
      notifyPerson(tx, personId, {
        kind: 'consent',
        key: 'consentNotices.requested',
        params: { doctor: doctor.name, start: visit.start.toISOString() },
        targetRoute: screens.consents,
      }),
    ]);
    announceToPatient(tx, personId);
    return { state: 'asked' };
  });
}

/** Whether the doctor now sees any part that they asked for. */
export function isAnswered(visit: StandingVisit, choices: Choices, now: Date): boolean {
  return visit.requested?.some((part) => decide(visit, choices, now).parts.includes(part)) ?? false;
}

/** Stores the answer, so that a later revocation does not revive the request. */
export async function closeAnsweredRequests(
  tx: Tx,
  { visits, choices, now }: Standing,
): Promise<void> {
  const answered = visits.filter((visit) => isAnswered(visit, choices, now));
  for (const { id } of answered) await setRequestStatus(tx, id, 'allowed');
}

/** Changes no consent. A request that was allowed meanwhile is refused, so nobody is misled. */
export async function declineRequest(
  context: Context,
  caller: PatientCaller,
  visitId: string,
): Promise<void> {
  const [request] = await findRequest(context.db).execute({ visitId });
  const { personId, doctorId } = found(request);
  await actFor(context, caller, personId, 'records');

  await context.transact(async (tx) => {
    const [, status, grantee] = await together([
      lockPerson(tx, personId),
      statusOf(tx.db, visitId),
      readGrantee(tx.db, { type: 'doctor', id: doctorId }),
    ]);
    const { actorPersonId, guardianName } = await actorOf(tx, caller, personId);
    if (status === 'declined') return;
    if (status === 'allowed') throw new Refusal('consent_stale');

    await together([
      setRequestStatus(tx, visitId, 'declined'),
      logEvents(tx, personId, [
        { kind: 'declined', at: new Date(), grantee, actorPersonId, guardianName },
      ]),
    ]);
    announceToPatient(tx, personId);
  });
}
