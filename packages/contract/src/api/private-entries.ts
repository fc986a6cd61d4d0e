import { z } from 'zod';
import { endpoint, pageOf } from '../endpoint';
import { DirectoryText, personQuery } from '../model';

/** A diagnosis or a past visit in the patient's own record. */
export const PrivateEntry = z.object({
  id: z.string(),
  kind: z.enum(['diagnosis', 'visit']),
  name: z.string(),
  /** A diagnosis's onset or a visit's date, as precisely as it was recorded. */
  date: z.string().nullable(),
  facility: DirectoryText.nullable(),
  suspected: z.boolean(),
  /** A diagnosis that is over. Doctors are not shown it, but are shown the visits linked to it. */
  resolved: z.boolean(),
  linkedVisits: z.int(),
  private: z.boolean(),
  /** Why it cannot be changed: an allergy is never private, and a visit follows its diagnosis. */
  fixedBy: z.enum(['allergy', 'diagnosis']).nullable(),
});
export type PrivateEntry = z.infer<typeof PrivateEntry>;

export const privateEntriesApi = {
  listPrivateEntries: endpoint({
    method: 'GET',
    path: '/private-entries',
    audience: 'patient',
    summary: 'The caller’s own diagnoses and past visits, and which of them are private',
    query: z.object(personQuery),
    reply: pageOf(PrivateEntry),
  }),
  setPrivateEntry: endpoint({
    method: 'PUT',
    path: '/private-entries/:id',
    audience: 'patient',
    summary: 'Make a diagnosis or past visit private, or visible again',
    params: z.object({ id: z.string() }),
    query: z.object(personQuery),
    body: z.object({ private: z.boolean() }),
    reply: PrivateEntry,
  }),
};
