import { z } from 'zod';
import { endpoint } from '../endpoint';
import { DirectoryText, idParams, personQuery, PortalId } from '../model';
import { RecordPart } from '../record-parts';
import { Complaint } from './complaints';

/** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`, as precisely as the national record has it. */
const RecordDate = z.string().nullable();

/** An age at onset, or a range of ages. */
const OnsetAge = z.object({
  from: z.number(),
  to: z.number().nullable(),
  unit: z.enum(['years', 'months', 'weeks', 'days']),
});
export type OnsetAge = z.infer<typeof OnsetAge>;

const Diagnosis = z.object({
  /** Empty when the record names none. */
  name: z.string(),
  code: z.string().nullable(),
  /** The onset, in whichever one of these three forms the record gives it. */
  since: RecordDate,
  onsetAge: OnsetAge.nullable(),
  onsetText: z.string().nullable(),
  /** When it was entered, which may be long after the onset. */
  recordedOn: RecordDate,
  /** Provisional, differential or unconfirmed. */
  suspected: z.boolean(),
});
export type Diagnosis = z.infer<typeof Diagnosis>;

const Allergy = z.object({
  /** Empty when the record names no substance. */
  name: z.string(),
  severe: z.boolean(),
  reactions: z.array(z.string()),
  suspected: z.boolean(),
});
export type Allergy = z.infer<typeof Allergy>;

const AllergyKind = z.enum([
  'any',
  'medication',
  'food',
  'environment',
  'animal',
  'insect',
  'latex',
]);
export type AllergyKind = z.infer<typeof AllergyKind>;

const PastVisit = z.object({
  date: RecordDate,
  title: z.string(),
  facility: DirectoryText.nullable(),
});
export type PastVisit = z.infer<typeof PastVisit>;

export const MedicalRecord = z.object({
  diagnoses: z.array(Diagnosis).nullable(),
  allergies: z.array(Allergy).nullable(),
  /** The kinds of allergy of which the record states that none is known. */
  noKnownAllergies: z.array(AllergyKind),
  recentVisits: z.array(PastVisit).nullable(),
  complaint: Complaint.nullable(),
  /** The parts that are null because the patient does not share them. */
  withheld: z.array(RecordPart),
  /** The parts that are null because they could not be read. */
  unavailable: z.array(RecordPart),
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
    summary: 'What a visit’s doctor sees now or, with `parts` or no visit, what access would show',
    query: z.object({
      ...personQuery,
      visitId: PortalId.optional(),
      /** Separated by commas. */
      parts: z
        .string()
        .transform((list) => list.split(','))
        .pipe(z.array(RecordPart))
        .optional(),
      includePrivate: z.stringbool().optional(),
    }),
    reply: MedicalRecord,
  }),
};
