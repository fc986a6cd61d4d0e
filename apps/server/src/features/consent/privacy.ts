import { canHoldPrivate, type AccessLogKind, type RecordPart, type Scope } from '@portal/contract';
import type { NationalDiagnosis, NationalRecord, NationalVisit } from '../../gateways/ehealth';

/** The lines of the log that only the patient sees. */
export const PRIVACY_KINDS: AccessLogKind[] = ['made_private', 'made_visible'];

const RECENT_VISITS = 5;

/** The patient's own choices, by entry id. They override the national system's labels. */
export type PrivacyMarks = Map<string, boolean>;

export function entryId(kind: 'diagnosis' | 'visit', nationalId: string): string {
  return `${kind}~${nationalId}`;
}

/** Whether what a scope shows depends on which entries are private. */
export function followsPrivacy({ parts, includePrivate }: Scope): boolean {
  return canHoldPrivate(parts) && !includePrivate;
}

export interface Privacy {
  ofDiagnosis(diagnosis: NationalDiagnosis): boolean;
  ofVisit(visit: NationalVisit): boolean;
  /** Whether the visit is linked to a private diagnosis, even a resolved one. */
  throughDiagnosis(visit: NationalVisit): boolean;
}

/** Tells which of a record's entries are private. */
export function privacyOf({ diagnoses }: NationalRecord, marks: PrivacyMarks): Privacy {
  const ofDiagnosis = ({ id, isAllergy, restricted }: NationalDiagnosis): boolean =>
    !isAllergy && (marks.get(entryId('diagnosis', id)) ?? restricted);
  const recorded = new Map(diagnoses?.map((diagnosis) => [diagnosis.id, ofDiagnosis(diagnosis)]));
  // A diagnosis that has left the record still hides its visits, if the patient had made it private.
  const throughDiagnosis = ({ diagnosisIds }: NationalVisit): boolean =>
    diagnosisIds.some((id) => recorded.get(id) ?? marks.get(entryId('diagnosis', id)));
  const ofVisit = (visit: NationalVisit): boolean =>
    throughDiagnosis(visit) || (marks.get(entryId('visit', visit.id)) ?? visit.restricted);
  return { ofDiagnosis, ofVisit, throughDiagnosis };
}

/** The record exactly as it would be if its private entries had never been made. */
export function withoutPrivate(record: NationalRecord, marks: PrivacyMarks): NationalRecord {
  const privacy = privacyOf(record, marks);
  return {
    ...record,
    diagnoses: record.diagnoses?.filter((diagnosis) => !privacy.ofDiagnosis(diagnosis)) ?? null,
    visits: record.visits?.filter((visit) => !privacy.ofVisit(visit)) ?? null,
  };
}

/** The entries that a doctor's page lists, of those in a record. */
export function listedEntries({ diagnoses, visits }: NationalRecord): {
  diagnoses: NationalDiagnosis[] | undefined;
  recentVisits: NationalVisit[] | undefined;
} {
  return {
    diagnoses: diagnoses?.filter(({ current }) => current),
    recentVisits: visits?.slice(0, RECENT_VISITS),
  };
}

/** The parts that a doctor's page would show differently under other marks. */
export function changedParts(
  record: NationalRecord,
  before: PrivacyMarks,
  after: PrivacyMarks,
): RecordPart[] {
  const idsIn = (part: 'diagnoses' | 'recentVisits', marks: PrivacyMarks): string | undefined =>
    listedEntries(withoutPrivate(record, marks))
      [part]?.map(({ id }) => id)
      .join();
  const parts = ['diagnoses', 'recentVisits'] as const;
  return parts.filter((part) => idsIn(part, before) !== idsIn(part, after));
}
