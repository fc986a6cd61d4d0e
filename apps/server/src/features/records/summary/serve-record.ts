import { scopeOf, type Language, type ServedRecord } from '@portal/contract';
import type { Context, DoctorCaller } from '../../../platform/context';
import { Refusal } from '../../../platform/errors';
import { attemptRead, decideForVisit, logRefusal, readDoctorsVisit } from '../../consent';
import { composeRecord, fetchRecord } from './compose-record';

/**
 * Decides, fetches, then decides again and logs. The first decision keeps a refused doctor from
 * causing any call to the national system; the second catches a narrowing made during the fetch.
 */
export async function serveRecord(
  context: Context,
  { doctorId }: DoctorCaller,
  visitId: string,
  language: Language,
): Promise<ServedRecord> {
  const opened = await readDoctorsVisit(context.db, doctorId, visitId);
  const { allowed, reason } = await decideForVisit(context.db, opened.visit, new Date());
  // Only the national system can say whether an outside refusal still stands.
  if (!allowed && reason !== 'refused_elsewhere') {
    await context.transact((tx) => logRefusal(tx, opened));
    throw new Refusal('no_access');
  }

  const [bookedFor] = opened.visit.formerPersonIds;
  const { record } = await fetchRecord(context, opened.visit.personId, bookedFor);
  const read = await context.transact((tx) =>
    attemptRead(tx, opened.visit, async (personId, scope) => {
      const showing = { personId, visitId, record, scope, language };
      const reply = await composeRecord({ db: tx.db, settings: context.settings }, showing);
      const parts = scope.parts.filter((part) => !reply.unavailable.includes(part));
      return { reply, served: scopeOf(parts, scope.includePrivate) };
    }),
  );
  if (!read) throw new Refusal('no_access');
  return { ...read.reply, validForMs: read.validForMs };
}
