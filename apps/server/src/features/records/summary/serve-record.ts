import type { Language, ServedRecord } from '@portal/contract';
import type { Context, DoctorCaller } from '../../../platform/context';
import { Refusal } from '../../../platform/errors';
import { attemptRead, decideForVisit, logRefusal, readDoctorsVisit } from '../../consent';
import { composeRecord } from './compose-record';

/**
 * Decides, fetches, then decides again and logs. The first decision keeps a refused doctor from
 * causing any call to the national system; the second catches a revocation made during the fetch.
 */
export async function serveRecord(
  context: Context,
  { doctorId }: DoctorCaller,
  visitId: string,
  language: Language,
): Promise<ServedRecord> {
  const { visit, doctor } = await readDoctorsVisit(context.db, doctorId, visitId);
  const now = new Date();
  if (!(await decideForVisit(context.db, visit, now)).allowed) {
    await context.transact((tx) => logRefusal(tx, visit, doctor, now));
    throw new Refusal('no_access');
  }
  const record = await composeRecord(context, { personId: visit.personId, visitId }, language);
  const validForMs = await context.transact((tx) => attemptRead(tx, visit));
  if (validForMs === null) throw new Refusal('no_access');
  return { ...record, validForMs };
}
