import type { Language, MedicalRecord } from '@portal/contract';
import { eq, sql } from 'drizzle-orm';
import { statement } from '../../../db/database';
import { complaints } from '../../../db/tables';
import type { Context } from '../../../platform/context';
import { recordOwner } from '../../people';
import { presentComplaint } from '../complaints/complaint';
import { presentRecord } from './present-record';

const complaintOfVisit = statement((db) =>
  db
    .select()
    .from(complaints)
    .where(eq(complaints.visitId, sql.placeholder('visitId')))
    .prepare('record_complaint'),
);

/** What access shows, for the doctor's page and the patient's preview alike. It decides nothing. */
export async function composeRecord(
  context: Context,
  { personId, visitId }: { personId: string; visitId?: string },
  language: Language,
): Promise<MedicalRecord> {
  const { db, ehealth } = context;
  const record = await ehealth.readRecord(await recordOwner(context, personId));
  const [complaint] = visitId ? await complaintOfVisit(db).execute({ visitId }) : [];
  return {
    ...presentRecord(record),
    complaint: complaint ? presentComplaint(complaint, language) : null,
  };
}
