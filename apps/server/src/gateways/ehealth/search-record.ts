import type { Reference, Resource } from '@medplum/fhirtypes';
import { z } from 'zod';
import { Outage } from '../../platform/errors';
import { literal, type FhirClient, type Query, type Stored } from './client';
import { CONFIDENTIAL_LABELS } from './codes';
import type { RecordOwner } from './types';

/** The element, and search parameter, by which each kind of resource names its patient. */
const PATIENT_ELEMENT = {
  AllergyIntolerance: 'patient',
  Condition: 'subject',
  Consent: 'patient',
  DocumentReference: 'subject',
  Encounter: 'subject',
  Immunization: 'patient',
  Observation: 'subject',
} as const;
type RecordType = keyof typeof PATIENT_ELEMENT;

const words = z.string().optional();
const Coding = z.object({ system: words, code: words, display: words });
const Concept = z.object({ text: words, coding: z.array(Coding).optional() }).optional();

/** An entry with one of these elements misshapen would pass for one that lacks it. */
const Readable = z.object({
  code: Concept,
  vaccineCode: Concept,
  clinicalStatus: Concept,
  verificationStatus: Concept,
  reasonCode: z.array(Concept).optional(),
  reasonReference: z.array(z.object({ reference: words })).optional(),
  // FHIR forbids using a resource whose meaning is changed by an extension that is not understood.
  modifierExtension: z.tuple([]).optional(),
  meta: z
    .object({ tag: z.array(Coding.refine(({ code }) => code !== 'SUBSETTED')).optional() })
    .optional(),
});

export function assertReadable(resource: Resource): void {
  if (!Readable.safeParse(resource).success) throw new Outage('ehealth', 'an entry is unreadable');
}

/** One person's resources under all their ids, and nobody else's even if the server sends them. */
export async function searchRecord<Type extends RecordType>(
  client: FhirClient,
  type: Type,
  owner: RecordOwner,
  filter: Query = {},
): Promise<Stored<Type>[]> {
  const element = PATIENT_ELEMENT[type];
  const ids = [owner.id, ...owner.formerIds];
  const patients = ids.map((id) => `Patient/${literal(id)}`).join(',');
  const found = await client.search(type, { [element]: patients, ...filter });
  return found.filter((resource) => {
    const patient = (resource as { patient?: Reference; subject?: Reference })[element];
    const patientId = client.localIdIn(patient, 'Patient');
    if (!patientId) throw new Outage('ehealth', 'an entry names no patient');
    return ids.includes(patientId);
  });
}

/** Whether the national system labels it restricted or very restricted. */
export function isRestricted({ meta }: Resource): boolean {
  return (meta?.security ?? []).some(({ code = '' }) => CONFIDENTIAL_LABELS.includes(code));
}
