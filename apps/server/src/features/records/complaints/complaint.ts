import type { Complaint, ComplaintAnswers, Language } from '@portal/contract';
import { eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { statement } from '../../../db/database';
import { complaints, visits } from '../../../db/tables';
import type { Context, PatientCaller } from '../../../platform/context';
import { found, Refusal } from '../../../platform/errors';
import { decideForVisit, readVisitRow } from '../../consent';
import { actFor } from '../../people';
import { nameTerms } from '../../terms';

type ComplaintRow = typeof complaints.$inferSelect;

const findVisit = statement((db) =>
  db
    .select({ personId: visits.personId, doctorId: visits.doctorId, complaint: complaints })
    .from(visits)
    .leftJoin(complaints, eq(complaints.visitId, visits.id))
    .where(eq(visits.id, sql.placeholder('visitId')))
    .prepare('complaint_visit'),
);

const storeIfBooked = statement((db) =>
  db
    .insert(complaints)
    .select(
      sql`select ${sql.placeholder('id')}, id, ${sql.placeholder('text')},
        ${sql.placeholder('durationDays')}, ${sql.placeholder('severity')}, ${sql.placeholder('icdCodes')}
      from visits where id = ${sql.placeholder('visitId')} and status = 'booked'`,
    )
    .onConflictDoUpdate({
      target: complaints.visitId,
      set: {
        text: sql`excluded.text`,
        durationDays: sql`excluded.duration_days`,
        severity: sql`excluded.severity`,
        icdCodes: sql`excluded.icd_codes`,
      },
    })
    .returning()
    .prepare('complaint_store'),
);

export function presentComplaint(row: ComplaintRow, language: Language): Complaint {
  return { ...row, terms: nameTerms(row.icdCodes, language) };
}

/** A visit with its complaint, for someone who may see the patient's medical data. */
export async function readVisitComplaint(
  context: Context,
  caller: PatientCaller,
  visitId: string,
): Promise<{ personId: string; doctorId: string; complaint: ComplaintRow | null }> {
  const [row] = await findVisit(context.db).execute({ visitId });
  const visit = found(row);
  await actFor(context, caller, visit.personId, 'records');
  return visit;
}

export async function saveComplaint(
  context: Context,
  caller: PatientCaller,
  visitId: string,
  answers: ComplaintAnswers,
): Promise<ComplaintRow> {
  const { personId, doctorId } = await readVisitComplaint(context, caller, visitId);
  const values = {
    ...answers,
    icdCodes: [...new Set(answers.icdCodes)],
    id: randomUUID(),
    visitId,
  };
  return context.transact(async (tx) => {
    const [saved] = await storeIfBooked(tx.db).execute(values);
    if (!saved) throw new Refusal('visit_closed');
    tx.publish([`person:${personId}`], { kind: 'visit', id: visitId });
    // A doctor who may not read the complaint must not learn that one was written.
    const { parts } = await decideForVisit(tx.db, await readVisitRow(tx.db, visitId), new Date());
    if (parts.includes('complaint')) {
      tx.publish([`doctor:${doctorId}`], { kind: 'record', id: visitId });
    }
    return saved;
  });
}
