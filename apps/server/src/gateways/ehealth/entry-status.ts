import type { AllergyIntolerance, Condition } from '@medplum/fhirtypes';
import { codesOf } from './elements';

const OVER = ['inactive', 'remission', 'resolved'];
const MISTAKEN = ['refuted', 'entered-in-error'];
const SUSPECTED = ['unconfirmed', 'provisional', 'differential'];

type Entry = Condition | AllergyIntolerance;

/** An entry without a status stands: hiding it could harm more than showing it. */
export function stands({ clinicalStatus, verificationStatus }: Entry): boolean {
  return (
    !codesOf([clinicalStatus]).some((code) => OVER.includes(code)) &&
    !codesOf([verificationStatus]).some((code) => MISTAKEN.includes(code))
  );
}

export function isSuspected({ verificationStatus }: Entry): boolean {
  const statuses = [...codesOf([verificationStatus]), verificationStatus?.text?.toLowerCase()];
  return SUSPECTED.some((status) => statuses.includes(status));
}
