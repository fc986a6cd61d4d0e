import type { Language, MedicalRecord } from '@portal/contract';
import { eq, sql } from 'drizzle-orm';
import { statement } from '../../../db/database';
import { complaints } from '../../../db/tables';
import type { Context } from '../../../platform/context';
import { presentComplaint } from '../complaints/complaint';

const complaintOfVisit = statement((db) =>
  db
    .select()
    .from(complaints)
    .where(eq(complaints.visitId, sql.placeholder('visitId')))
    .prepare('record_complaint'),
);

/** What access shows, for the doctor's page and the patient's preview alike. It decides nothing. */
export async function composeRecord(
  { db, ehealth }: Context,
  { personId, visitId }: { personId: string; visitId?: string },
  language: Language,
): Promise<MedicalRecord> {
  const summary = await ehealth.readRecordSummary(personId);
  const [complaint] = visitId ? await complaintOfVisit(db).execute({ visitId }) : [];
  return { ...summary, complaint: complaint ? presentComplaint(complaint, language) : null };
}
