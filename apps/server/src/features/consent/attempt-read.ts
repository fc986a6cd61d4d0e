import type { VisitRow } from '../../db/tables';
import type { Context } from '../../platform/context';
import type { JobPayloads } from '../../platform/jobs/catalogue';
import type { Tx } from '../../platform/transaction';
import { lockPerson } from '../people';
import { MAX_SHOWN_MS } from './announce';
import { readDoctorsVisit } from './doctors-visit';
import { decideForVisit } from './visit-access';
import { logAttempt, type Logged } from './write-log';

export function logRefusal(tx: Tx, visit: VisitRow, doctor: Logged, at: Date): Promise<void> {
  return logAttempt(tx, visit.personId, {
    kind: 'refused',
    at,
    grantee: doctor,
    visitId: visit.id,
  });
}

/**
 * The deciding moment of a read: it is logged as served or as refused, in one transaction with the
 * decision. Every change of consent takes the same lock, so none can commit in between.
 * Gives how long the record may be shown, or null when it may not.
 */
export async function attemptRead(tx: Tx, seen: VisitRow): Promise<number | null> {
  const { id: visitId, personId, doctorId } = seen;
  await lockPerson(tx, personId);
  const { visit, doctor } = await readDoctorsVisit(tx.db, doctorId, visitId);
  const at = new Date();
  const { allowed, reason, endsAt } = await decideForVisit(tx.db, visit, at);
  if (!allowed) {
    await logRefusal(tx, visit, doctor, at);
    return null;
  }
  await logAttempt(tx, personId, { kind: 'read', at, grantee: doctor, visitId });
  if (reason === 'visit' && endsAt) {
    // Implicit access has no entry, and so no expiry job, until somebody is looking.
    tx.enqueue('consent.visitAccessEnds', { visitId, doctorId }, { at: endsAt, key: visitId });
  }
  return Math.min(MAX_SHOWN_MS, (endsAt?.getTime() ?? Infinity) - at.getTime());
}

export function announceVisitEnd(
  context: Context,
  visit: JobPayloads['consent.visitAccessEnds'],
): Promise<void> {
  return context.transact(async (tx) =>
    tx.publish([`doctor:${visit.doctorId}`], { kind: 'record', id: visit.visitId }),
  );
}
