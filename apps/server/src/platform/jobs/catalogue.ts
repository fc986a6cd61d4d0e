import type { Context } from '../context';

/**
 * Every one-off job, named after the feature that causes or handles it. An earlier feature enqueues
 * one to reach a later feature, which it may not import. Payloads hold ids only.
 */
export interface JobPayloads {
  /** A person has died, or their record was made inactive. */
  'people.recordClosed': { personId: string };

  /** A taken slot may have been withdrawn, retimed or given to another doctor. */
  'directory.slotChanged': { slotId: string };
  /** One of a doctor's posts changed. */
  'directory.doctorChanged': { doctorId: string };

  /** A person's phones changed, or their record closed. */
  'accounts.reviewLink': { personId: string };

  /** These two people's entries changed in a merge, and need reporting and announcing. */
  'consent.followMerge': { formerId: string; survivorId: string };
  /** A try at reporting this entry failed, and may yet have overwritten a later report. */
  'consent.reportAgain': { reportId: string };
  /** A doctor's access through a visit has ended or narrowed, so their open page must be told. */
  'consent.visitAccessEnds': { visitId: string; doctorId: string };

  /** An account was unlinked from the person for whom it saved cards. */
  'billing.forgetCards': { userId: string };
}

export type JobName = keyof JobPayloads;

/**
 * One-off jobs run in the local lane, so a handler calls no outside system. It must be short and safe
 * to run twice, and must check that its work is still due. One that throws is retried.
 */
export type JobHandlers = {
  [Name in JobName]?: (context: Context, payload: JobPayloads[Name]) => Promise<void>;
};
