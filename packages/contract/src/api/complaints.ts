import { z } from 'zod';
import { endpoint } from '../endpoint';
import { textInput } from '../input';
import { idParams } from '../model';

const MAX_COMPLAINT_LENGTH = 2000;
export const MAX_SEVERITY = 10;
const MAX_DURATION_DAYS = 120 * 365;
export const MAX_COMPLAINT_TERMS = 10;

export const ComplaintTerm = z.object({ code: z.string(), name: z.string() });
export type ComplaintTerm = z.infer<typeof ComplaintTerm>;

export const Complaint = z.object({
  id: z.string(),
  visitId: z.string(),
  text: z.string(),
  durationDays: z.int(),
  severity: z.int(),
  icdCodes: z.array(z.string()),
  /** `icdCodes` with their names in the reader's language. */
  terms: z.array(ComplaintTerm),
});
export type Complaint = z.infer<typeof Complaint>;

export const ComplaintAnswers = z.object({
  text: textInput(MAX_COMPLAINT_LENGTH).pipe(z.string().min(1, 'required')),
  durationDays: z.int().min(0).max(MAX_DURATION_DAYS),
  severity: z.int().min(1).max(MAX_SEVERITY),
  icdCodes: z
    .array(z.string().regex(/^[A-Z]\d\d(\.[0-9A-Z]{1,4})?$/))
    .max(MAX_COMPLAINT_TERMS)
    .default([]),
});
export type ComplaintAnswers = z.infer<typeof ComplaintAnswers>;

export const complaintsApi = {
  // A POST, so that what a patient writes is never part of an address.
  suggestTerms: endpoint({
    method: 'POST',
    path: '/complaint-terms',
    audience: 'patient',
    summary: 'Condition terms that match a complaint in everyday words',
    body: ComplaintAnswers.pick({ text: true }),
    reply: z.object({ terms: z.array(ComplaintTerm) }),
  }),
  saveComplaint: endpoint({
    method: 'POST',
    path: '/visits/:id/complaint',
    audience: 'patient',
    summary: 'Save the chat’s answers to a booked visit, replacing earlier ones',
    params: idParams,
    body: ComplaintAnswers,
    reply: Complaint,
  }),
  readComplaint: endpoint({
    method: 'GET',
    path: '/visits/:id/complaint',
    audience: 'patient',
    summary: 'The answers saved to a visit, if any',
    params: idParams,
    reply: z.object({ complaint: Complaint.nullable() }),
  }),
};
