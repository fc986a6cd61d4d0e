import { ALL_PARTS, type api, type MedicalRecord } from '@portal/contract';
import type { Context } from '../../../platform/context';
import { Refusal } from '../../../platform/errors';
import type { Call } from '../../../platform/http/route';
import { decideForVisit, readerOf, readVisitRow, scopeFor } from '../../consent';
import { actFor } from '../../people';
import { composeRecord, fetchRecord } from './compose-record';

/** The patient's own look is not an access by anyone, so it is not logged. */
export async function previewRecord(
  context: Context,
  { caller, query, language }: Call<typeof api.previewRecord>,
): Promise<MedicalRecord> {
  const { db } = context;
  const { visitId, parts, includePrivate = false } = query;
  const visit = visitId ? await readVisitRow(db, visitId) : undefined;
  const patientId = await actFor(context, caller, visit?.personId ?? query.personId, 'records');
  const { personId, record } = await fetchRecord(context, patientId);

  const wanted =
    visit && !parts
      ? await decideForVisit(db, { ...visit, personId }, new Date())
      : { parts: parts ?? ALL_PARTS, includePrivate };
  if (wanted.parts.length === 0) throw new Refusal('no_access');
  const scope = scopeFor(readerOf(caller, patientId), wanted);
  return composeRecord(context, { personId, visitId, record, scope, language });
}
