import type { Condition, Consent, ConsentProvision, Encounter, Resource } from '@medplum/fhirtypes';
import { addToDay, ALL_PARTS, api, dayOf, type SharingChoice } from '@portal/contract';
import { SYSTEM, TERMINOLOGY } from '@portal/server/gateways/ehealth/codes';
import { concept } from '@portal/server/gateways/ehealth/reporting/resources';
import { randomUUID } from 'node:crypto';
import type { SignedInClient } from '../signed-in-client';
import { readRecord } from './consenting';

/** Writes resources into the national system as its administrator. */
export async function putResources(origin: string, resources: Resource[]) {
  const entry = resources.map((resource) => ({
    resource,
    request: { method: 'PUT', url: `${resource.resourceType}/${resource.id}` },
  }));
  const reply = await fetch(new URL('/sandbox/records', origin), {
    method: 'POST',
    headers: { 'content-type': 'application/fhir+json' },
    body: JSON.stringify({ resourceType: 'Bundle', type: 'transaction', entry }),
  });
  if (!reply.ok) throw new Error(await reply.text());
}

const labelled = (code?: string) =>
  code ? { security: [{ system: `${TERMINOLOGY}/v3-Confidentiality`, code }] } : undefined;

interface DiagnosisOptions {
  label?: string;
  resolved?: boolean;
  icd?: string;
  since?: string;
}

export function diagnosis(
  personId: string,
  name: string,
  options: DiagnosisOptions = {},
): Condition {
  const { label, resolved, icd, since = '2019' } = options;
  return {
    resourceType: 'Condition',
    id: randomUUID(),
    meta: labelled(label),
    subject: { reference: `Patient/${personId}` },
    clinicalStatus: concept(`${TERMINOLOGY}/condition-clinical`, resolved ? 'resolved' : 'active'),
    code: icd ? concept(SYSTEM.icd10, icd, name) : { text: name },
    onsetDateTime: since,
  };
}

export function pastVisit(
  personId: string,
  title: string,
  daysAgo: number,
  { label, about }: { label?: string; about?: Condition } = {},
): Encounter {
  return {
    resourceType: 'Encounter',
    id: randomUUID(),
    meta: labelled(label),
    subject: { reference: `Patient/${personId}` },
    status: 'finished',
    class: { system: SYSTEM.actCode, code: 'AMB' },
    type: [{ text: title }],
    period: { start: addToDay(dayOf(new Date()), -daysAgo, 'day') },
    diagnosis: about && [{ condition: { reference: `Condition/${about.id}` } }],
  };
}

export function actor(reference: string, role = 'IRCP') {
  return { role: concept(`${TERMINOLOGY}/v3-ParticipationType`, role), reference: { reference } };
}

/** A privacy Consent such as a clinic's desk records. */
export function outsideConsent(
  personId: string,
  provision: ConsentProvision,
  rest: Partial<Consent> = {},
): Consent {
  return {
    resourceType: 'Consent',
    id: randomUUID(),
    status: 'active',
    scope: concept(`${TERMINOLOGY}/consentscope`, 'patient-privacy'),
    category: [concept(SYSTEM.loinc, '59284-0')],
    patient: { reference: `Patient/${personId}` },
    policyRule: concept(SYSTEM.actCode, 'OPTIN'),
    provision,
    ...rest,
  };
}

export function share(by: SignedInClient, visit: { id: string }, body: SharingChoice) {
  return by.send(api.shareVisit, { params: { id: visit.id }, body });
}

/** The parts that the doctor is served; none for "No access". */
export async function partsSeen(doctor: SignedInClient, visit: { id: string }) {
  const { status, body } = await readRecord(doctor, visit);
  if (status === 403) return [];
  return ALL_PARTS.filter((part) => !body.withheld.includes(part));
}

export async function setPrivate(patient: SignedInClient, name: string, isPrivate = true) {
  const { items } = await patient.call(api.listPrivateEntries);
  const { id } = items.find((entry) => entry.name === name)!;
  return patient.send(api.setPrivateEntry, { params: { id }, body: { private: isPrivate } });
}
