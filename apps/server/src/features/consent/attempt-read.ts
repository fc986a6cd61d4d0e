import { EMPTY_SCOPE, screens, type Scope } from '@portal/contract';
import type { Context } from '../../platform/context';
import { PersonMerged } from '../../platform/errors';
import type { JobPayloads } from '../../platform/jobs/catalogue';
import type { Tx } from '../../platform/transaction';
import { notifyPerson } from '../inbox';
import { lockOwner, lockPerson } from '../people';
import { announceToDoctor } from './announce';
import type { Decision } from './decide';
import { readDoctorsVisit, type DoctorsVisit } from './doctors-visit';
import { MAX_SHOWN_MS } from './opened-visits';
import { decideForVisit } from './visit-access';
import { logAttempt } from './write-log';

export async function logRefusal(tx: Tx, opened: DoctorsVisit): Promise<void> {
  const { id: personId } = await lockOwner(tx, opened.visit.personId);
  await logAttempt(
    tx,
    { ...opened, visit: { ...opened.visit, personId } },
    { kind: 'refused', at: new Date(), ...EMPTY_SCOPE },
  );
}

/** What a read gives under a decision, and the scope of it that was really served. */
type Compose<Reply> = (personId: string, scope: Scope) => Promise<{ reply: Reply; served: Scope }>;

/**
 * The deciding moment of a read. It is decided, composed and logged under the person's lock, which
 * every change of consent, sharing or privacy also takes, so none can commit in between.
 * Gives null for a refusal.
 */
export async function attemptRead<Reply>(
  tx: Tx,
  seen: DoctorsVisit['visit'],
  compose: Compose<Reply>,
): Promise<{ reply: Reply; validForMs: number } | null> {
  // If a merge overtook the fetch, this starts the call again, on the survivor's whole record.
  await lockPerson(tx, seen.personId);
  const opened = await readDoctorsVisit(tx.db, seen.doctorId, seen.id);
  const { visit } = opened;
  // So does the undoing of a merge, after which the fetched record is somebody else's.
  if (visit.personId !== seen.personId) throw new PersonMerged();

  const at = new Date();
  const decision = await decideForVisit(tx.db, visit, at);
  if (!decision.allowed) {
    await logAttempt(tx, opened, { kind: 'refused', at, ...EMPTY_SCOPE });
    return null;
  }
  const { reply, served } = await compose(visit.personId, decision);
  const readBefore = await logAttempt(tx, opened, { kind: 'read', at, ...served });
  if (!readBefore) await tellOfFirstRead(tx, opened);
  scheduleVisitEnd(tx, visit, decision);
  const changesAt = decision.narrowsAt ?? decision.endsAt;
  const validForMs = Math.min(MAX_SHOWN_MS, (changesAt?.getTime() ?? Infinity) - at.getTime());
  return { reply, validForMs };
}

function tellOfFirstRead(tx: Tx, { visit, doctor }: DoctorsVisit): Promise<void> {
  return notifyPerson(tx, visit.personId, {
    kind: 'consent',
    key: 'consentNotices.read',
    params: { doctor: doctor.name, start: visit.start.toISOString() },
    targetRoute: screens.activity,
  });
}

/** The access that a visit gives has no entry, and so no expiry job, until somebody is looking. */
function scheduleVisitEnd(tx: Tx, visit: DoctorsVisit['visit'], decision: Decision): void {
  const at = decision.reason === 'visit' ? decision.endsAt : decision.narrowsAt;
  const payload = { visitId: visit.id, doctorId: visit.doctorId };
  if (at) tx.enqueue('consent.visitAccessEnds', payload, { at, key: visit.id });
}

export function announceVisitEnd(
  context: Context,
  { visitId, doctorId }: JobPayloads['consent.visitAccessEnds'],
): Promise<void> {
  return context.transact(async (tx) => announceToDoctor(tx, { id: visitId, doctorId }));
}
