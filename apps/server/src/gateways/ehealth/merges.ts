import type { Patient, PatientLink } from '@medplum/fhirtypes';
import { Outage } from '../../platform/errors';
import { literal, type FhirClient, type Stored } from './client';
import type { RecordOwner } from './types';

/** More records than this for one person are a fault in the data. */
const MAX_RECORDS = 50;

/** The surviving Patient, with the ids of all records that it replaces. */
export interface Survivor extends RecordOwner {
  patient: Stored<'Patient'>;
}

function linkedIds(client: FhirClient, patient: Patient, type: PatientLink['type']): string[] {
  const links = (patient.link ?? []).filter((link) => link.type === type);
  return links.flatMap(({ other }) => client.localIdIn(other, 'Patient') ?? []);
}

export function mergedWith(client: FhirClient, patient: Patient): string[] {
  return [...linkedIds(client, patient, 'replaced-by'), ...linkedIds(client, patient, 'replaces')];
}

/**
 * Every record that merges join to this one; null where it is gone. FHIR asks for a link on only one
 * of the two records, so those that point here are searched for as well.
 */
async function joinedRecords(
  client: FhirClient,
  id: string,
  known: Stored<'Patient'>[],
): Promise<Map<string, Stored<'Patient'> | null>> {
  const records = new Map<string, Stored<'Patient'> | null>();
  const atHand = new Map(known.map((patient) => [patient.id, patient]));
  const ids = new Set([id]);
  for (const next of ids) {
    if (ids.size > MAX_RECORDS) throw new Outage('ehealth', 'a person has too many records');
    const [patient, linking] = await Promise.all([
      atHand.get(next) ?? client.read('Patient', next),
      client.search('Patient', { link: `Patient/${literal(next)}` }),
    ]);
    records.set(next, patient);
    for (const other of patient ? mergedWith(client, patient) : []) ids.add(other);
    for (const other of linking.filter((one) => mergedWith(client, one).includes(next))) {
      atHand.set(other.id, other);
      ids.add(other.id);
    }
  }
  return records;
}

/** A record's own `replaced-by` outweighs a `replaces` that an earlier merge left behind. */
function replacementOf(
  client: FhirClient,
  id: string,
  records: Map<string, Patient | null>,
): string | undefined {
  const own = records.get(id);
  if (
    own?.link?.some(
      ({ type, other }) => type === 'replaced-by' && !client.localIdIn(other, 'Patient'),
    )
  ) {
    throw new Outage('ehealth', 'a merge names no record');
  }
  const [named] = own ? linkedIds(client, own, 'replaced-by') : [];
  if (named) return named;
  const claimant = [...records].find(
    ([otherId, other]) =>
      other &&
      otherId !== id &&
      linkedIds(client, other, 'replaces').includes(id) &&
      !linkedIds(client, other, 'replaced-by').includes(id),
  );
  return claimant?.[0];
}

function endOfChain(client: FhirClient, id: string, records: Map<string, Patient | null>): string {
  const chain = new Set([id]);
  for (const link of chain) {
    const next = replacementOf(client, link, records);
    if (!next) return link;
    chain.add(next);
  }
  throw new Outage('ehealth', 'merges form a circle');
}

/**
 * The record that stands for a person after any merges. One that cannot be found is an Outage, since
 * somebody named it. `known` saves reading records that the caller already has.
 */
export async function survivorOf(
  client: FhirClient,
  personId: string,
  known: Stored<'Patient'>[] = [],
): Promise<Survivor> {
  const records = await joinedRecords(client, personId, known);
  const id = endOfChain(client, personId, records);
  const patient = records.get(id);
  if (!patient) throw new Outage('ehealth', 'a known person is not found');
  const formerIds = [...records.keys()].filter(
    (other) => other !== id && endOfChain(client, other, records) === id,
  );
  return { id, formerIds, patient };
}

export async function resolveOwner(client: FhirClient, personId: string): Promise<RecordOwner> {
  const { id, formerIds } = await survivorOf(client, personId);
  return { id, formerIds };
}

export async function isPersonDeleted(client: FhirClient, personId: string): Promise<boolean> {
  return (await client.lookUp('Patient', personId)) === 'deleted';
}
