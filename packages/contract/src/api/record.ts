import { z } from 'zod';
import { endpoint } from '../endpoint';
import { idParams, personQuery, PortalId } from '../model';
import { Complaint } from './complaints';

/** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`, as precisely as the national record has it. */
const RecordDate = z.string().nullable();

export const MedicalRecord = z.object({
  diagnoses: z.array(
    z.object({ name: z.string(), code: z.string().nullable(), since: RecordDate }),
  ),
  allergies: z.array(
    z.object({ name: z.string(), severe: z.boolean(), reactions: z.array(z.string()) }),
  ),
  recentVisits: z.array(
    z.object({ date: RecordDate, title: z.string(), facility: z.string().nullable() }),
  ),
  complaint: Complaint.nullable(),
});
export type MedicalRecord = z.infer<typeof MedicalRecord>;

export const ServedRecord = MedicalRecord.extend({
  /** How long the page may show this. A duration, since the device's clock may be wrong. */
  validForMs: z.int(),
});
export type ServedRecord = z.infer<typeof ServedRecord>;

export const recordApi = {
  getRecord: endpoint({
    method: 'GET',
    path: '/visits/:id/record',
    audience: 'doctor',
    summary: 'The patient’s record summary and complaint, if consent allows; logged',
    params: idParams,
    reply: ServedRecord,
  }),
  previewRecord: endpoint({
    method: 'GET',
    path: '/record-preview',
    audience: 'patient',
    summary: 'What a visit’s doctor sees now or, without a visit, what access would show',
    query: z.object({ ...personQuery, visitId: PortalId.optional() }),
    reply: MedicalRecord,
  }),
};
