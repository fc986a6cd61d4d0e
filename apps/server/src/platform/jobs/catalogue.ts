import type { Context } from '../context';
import type { Lane } from './lanes';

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
  /** Somebody else wrote a Consent of this person, whose record a doctor may have open. */
  'consent.refreshRefusals': { personId: string };
  /** A try at reporting this entry failed, and may yet have overwritten a later report. */
  'consent.reportAgain': { reportId: string };
  /** A doctor's access through a visit has ended or narrowed, so their open page must be told. */
  'consent.visitAccessEnds': { visitId: string; doctorId: string };

  /** An account was unlinked from the person for whom it saved cards. */
  'billing.forgetCards': { userId: string };
}

export type JobName = keyof JobPayloads;

const OUTSIDE_LANES: Partial<Record<JobName, Lane>> = { 'consent.refreshRefusals': 'ehealth' };

export function laneOfJob(name: string): Lane {
  return OUTSIDE_LANES[name as JobName] ?? 'local';
}

/**
 * A handler calls no outside system but that of its lane. It must be short and safe to run twice, and
 * must check that its work is still due. One that throws is retried.
 */
export type JobHandlers = {
  [Name in JobName]?: (context: Context, payload: JobPayloads[Name]) => Promise<void>;
};
