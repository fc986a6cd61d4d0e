import { z } from 'zod';
import { endpoint, pageOf, pageQuery } from '../endpoint';
import { personQuery } from '../model';

/** As exact as the record is: an instant in UTC, `YYYY-MM-DD`, `YYYY-MM` or `YYYY`. */
const RecordedTime = z.string().nullable();

export const CovidTest = z.object({
  id: z.string(),
  personId: z.string(),
  takenAt: RecordedTime,
  type: z.enum(['pcr', 'antigen']),
  /** `inconclusive` is any finished test that is not clearly positive or negative. */
  result: z.enum(['positive', 'negative', 'pending', 'inconclusive']),
  lab: z.string(),
});
export type CovidTest = z.infer<typeof CovidTest>;

const Dose = z.object({
  /** As recorded, which need not be its place in the list. */
  number: z.int().nullable(),
  date: RecordedTime,
  vaccine: z.string(),
  lot: z.string().nullable(),
  /** The record says that it was not a full dose. */
  subpotent: z.boolean(),
});

export const Certificate = z.object({
  personId: z.string(),
  /** Oldest first. */
  doses: z.array(Dose),
  /** Null, like `qrPayload`, while no certificate has been issued. */
  certId: z.string().nullable(),
  qrPayload: z.string().nullable(),
  /** The national system marks it as test data. */
  demo: z.boolean(),
});
export type Certificate = z.infer<typeof Certificate>;

export const covidApi = {
  listCovidTests: endpoint({
    method: 'GET',
    path: '/covid-tests',
    audience: 'patient',
    summary: 'COVID-19 tests in the national record, newest first',
    query: z.object({ ...personQuery, ...pageQuery }),
    reply: pageOf(CovidTest),
  }),
  getCertificate: endpoint({
    method: 'GET',
    path: '/certificate',
    audience: 'patient',
    summary: 'COVID-19 doses and the vaccination certificate',
    query: z.object(personQuery),
    reply: Certificate,
  }),
};
