import type { Language, MedicalRecord } from '@portal/contract';
import { eq } from 'drizzle-orm';
import { visits } from '../../../db/tables';
import type { Context, PatientCaller } from '../../../platform/context';
import { found, Refusal } from '../../../platform/errors';
import { decideForVisit } from '../../consent';
import { actFor } from '../../people';
import { composeRecord } from './compose-record';

/** The patient's own look is not an access by anyone, so it is not logged. */
export async function previewRecord(
  context: Context,
  caller: PatientCaller,
  { personId, visitId }: { personId?: string; visitId?: string },
  language: Language,
): Promise<MedicalRecord> {
  if (!visitId) {
    const patientId = await actFor(context, caller, personId, 'records');
    return composeRecord(context, { personId: patientId }, language);
  }
  const visit = found((await context.db.select().from(visits).where(eq(visits.id, visitId)))[0]);
  await actFor(context, caller, visit.personId, 'records');
  const { allowed } = await decideForVisit(context.db, visit, new Date());
  if (!allowed) throw new Refusal('no_access');
  return composeRecord(context, { personId: visit.personId, visitId }, language);
}
