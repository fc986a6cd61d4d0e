import { screens, type AccessRequestState } from '@portal/contract';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { accessRequests, visits } from '../../db/tables';
import type { Context, DoctorCaller, PatientCaller } from '../../platform/context';
import { found, Refusal } from '../../platform/errors';
import { notifyPerson } from '../inbox';
import { actFor, lockPerson } from '../people';
import { actorOf } from './actor';
import { readDoctorsVisit } from './doctors-visit';
import { readGrantee } from './standing';
import { decideForVisit } from './visit-access';
import { logEvents } from './write-log';

export async function readRequestState(
  db: Db,
  { doctorId }: DoctorCaller,
  visitId: string,
): Promise<AccessRequestState> {
  const { visit } = await readDoctorsVisit(db, doctorId, visitId);
  if (visit.status === 'cancelled') return { state: 'closed' };
  const asked = await db.$count(accessRequests, eq(accessRequests.visitId, visitId));
  return { state: asked > 0 ? 'asked' : 'available' };
}

export async function requestAccess(
  context: Context,
  { doctorId }: DoctorCaller,
  visitId: string,
): Promise<AccessRequestState> {
  const { personId } = (await readDoctorsVisit(context.db, doctorId, visitId)).visit;
  return context.transact(async (tx) => {
    await lockPerson(tx, personId);
    const { visit, doctor } = await readDoctorsVisit(tx.db, doctorId, visitId);
    if (visit.status === 'cancelled') throw new Refusal('visit_closed');
    const made = await tx.db
      .insert(accessRequests)
      .values({ visitId, personId, status: 'open' })
      .onConflictDoNothing()
      .returning();
    if (made.length === 0) throw new Refusal('already_requested');
    const at = new Date();
    if ((await decideForVisit(tx.db, visit, at)).allowed) throw new Refusal('has_access');

    await logEvents(tx, personId, [{ kind: 'requested', at, grantee: doctor, visitId }]);
    await notifyPerson(tx, personId, {
      kind: 'consent',
      key: 'consentNotices.requested',
      params: { doctor: doctor.name, start: visit.start.toISOString() },
      targetRoute: screens.consents,
    });
    tx.publish([`records:${personId}`], { kind: 'consent', id: personId });
    return { state: 'asked' };
  });
}

/** Changes no consent. A request that was allowed meanwhile is refused, so nobody is misled. */
export async function declineRequest(
  context: Context,
  caller: PatientCaller,
  visitId: string,
): Promise<void> {
  const ofVisit = eq(accessRequests.visitId, visitId);
  const [request] = await context.db
    .select({ personId: visits.personId, doctorId: visits.doctorId })
    .from(accessRequests)
    .innerJoin(visits, and(ofVisit, eq(visits.id, accessRequests.visitId)));
  const { personId, doctorId } = found(request);
  await actFor(context, caller, personId, 'records');

  await context.transact(async (tx) => {
    await lockPerson(tx, personId);
    const actor = await actorOf(tx, caller, personId);
    const [current] = await tx.db.select().from(accessRequests).where(ofVisit);
    if (current?.status === 'declined') return;
    if (current?.status === 'allowed') throw new Refusal('consent_stale');

    await tx.db.update(accessRequests).set({ status: 'declined' }).where(ofVisit);
    const key = { personId, granteeType: 'doctor', granteeId: doctorId } as const;
    const grantee = await readGrantee(tx.db, key);
    await logEvents(tx, personId, [{ kind: 'declined', at: new Date(), grantee, ...actor }]);
    tx.publish([`records:${personId}`], { kind: 'consent', id: personId });
  });
}
