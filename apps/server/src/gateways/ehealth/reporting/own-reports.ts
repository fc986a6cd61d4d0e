import type { Appointment, Consent, Identifier, Invoice } from '@medplum/fhirtypes';
import { createHash } from 'node:crypto';
import { EXTENSION } from '../codes';
import { codesOf } from '../elements';

/** The national system chooses ids. Our reports are found again by an identifier in this system. */
export const REPORT_SYSTEM = 'urn:national-patient-health:report';

export type Report = Appointment | Consent | Invoice;

export function reportIdentifier(reportId: string): Identifier {
  return { system: REPORT_SYSTEM, value: reportId };
}

/** The id of the visit, invoice or consent entry that a resource reports, if it is ours. */
export function reportIdOf({ identifier }: Report): string | null {
  return identifier?.find(({ system }) => system === REPORT_SYSTEM)?.value ?? null;
}

/**
 * Whether a denial in this Consent is one that the portal reported. Our identifier does not tell,
 * since a clinic may turn our grant into a denial. `personIds` are the patient's id and those of the
 * records that it replaces: release 0.1.0 set no identifier, made the id from the patient and the
 * grantee, and marked a revocation only by its policy.
 */
export function isOwnDenial(consent: Consent, personIds: string[]): boolean {
  if (reportIdOf(consent) !== null) {
    return Boolean(consent.extension?.some(({ url }) => url === EXTENSION.revokedInPortal));
  }
  if (!codesOf([consent.policyRule]).includes('OPTOUT')) return false;
  const grantee = consent.provision?.actor?.[0]?.reference?.reference;
  const firstReleaseId = (personId: string): string =>
    createHash('sha256').update(`${personId} ${grantee}`).digest('hex');
  return personIds.some((id) => firstReleaseId(id) === consent.id);
}
