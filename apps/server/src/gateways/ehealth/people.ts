import type { Identifier, Patient } from '@medplum/fhirtypes';
import { ageOn, dayOf, NationalIdInput, Sex } from '@portal/contract';
import { token, type FhirClient, type Stored } from './client';
import { GUARDIAN_ROLES, SYSTEM } from './codes';
import {
  codesOf,
  idIn,
  isActive,
  isCurrent,
  joined,
  mobileNumbers,
  nameOfCode,
  periodEnd,
  preferred,
  recordedDate,
  text,
} from './elements';
import type { NationalAssociation, NationalPerson } from './types';

const MAX_MERGES = 5;
const ADULT_AGE = 18;

function nationalIdsOf(client: FhirClient, holder: { identifier?: Identifier[] }): string[] {
  return (holder.identifier ?? [])
    .filter(({ system }) => system === client.settings.nationalIdSystem)
    .filter(({ use, period }) => use !== 'old' && isCurrent(period))
    .flatMap(({ value }) => NationalIdInput.safeParse(value).data ?? []);
}

export async function holdersOf<Type extends 'Patient' | 'Practitioner' | 'RelatedPerson'>(
  client: FhirClient,
  type: Type,
  nationalId: string,
): Promise<Stored<Type>[]> {
  const identifier = token(client.settings.nationalIdSystem, nationalId);
  const found = await client.search(type, { identifier });
  return client.readEach(found, (holder) =>
    nationalIdsOf(client, holder as Patient).includes(nationalId) ? holder : null,
  );
}

/** Only a whole date can be matched or give an age. */
export function wholeDate(value: unknown): string | null {
  const date = recordedDate(value);
  return date?.length === 10 ? date : null;
}

function replacementOf(patient: Patient): Patient['link'] {
  return patient.link?.filter(({ type }) => type === 'replaced-by');
}

/** The record that stands for this person after any merges, linked back to those it replaces. */
async function survivorOf(
  client: FhirClient,
  patient: Stored<'Patient'> | null,
  merges = 0,
): Promise<Stored<'Patient'> | null> {
  const [link] = (patient && replacementOf(patient)) ?? [];
  if (!patient || !link) return patient;
  const id = idIn(link.other, 'Patient');
  if (!id || merges === MAX_MERGES) return null;
  const survivor = await survivorOf(client, await client.read('Patient', id), merges + 1);
  // FHIR does not oblige the survivor to carry this link itself.
  const back = { type: 'replaces', other: { reference: `Patient/${patient.id}` } } as const;
  return survivor && { ...survivor, link: [...(survivor.link ?? []), back] };
}

function formerIdsOf(patient: Stored<'Patient'>): string[] {
  const links = (patient.link ?? []).filter(({ type }) => type === 'replaces');
  const ids = links.flatMap(({ other }) => idIn(other, 'Patient') ?? []);
  return [...new Set(ids)].filter((id) => id !== patient.id);
}

/** A person may be enrolled with a clinic alone, which gives no physician. */
async function physicianOf(client: FhirClient, patient: Patient): Promise<string | null> {
  for (const reference of patient.generalPractitioner ?? []) {
    const roleId = idIn(reference, 'PractitionerRole');
    const role = roleId ? await client.read('PractitionerRole', roleId) : null;
    const id = idIn(role ? role.practitioner : reference, 'Practitioner');
    if (id) return id;
  }
  return null;
}

async function toPerson(client: FhirClient, patient: Stored<'Patient'>): Promise<NationalPerson> {
  const name = preferred(patient.name, 'official');
  const address = preferred(patient.address, 'home');
  const deceased = Boolean(patient.deceasedBoolean || patient.deceasedDateTime);
  return {
    id: patient.id,
    nationalId: nationalIdsOf(client, patient)[0] ?? null,
    firstName: text(name?.given?.[0]) || (name?.family ? '' : text(name?.text)),
    lastName: text(name?.family),
    birthDate: wholeDate(patient.birthDate),
    sex: Sex.catch('unknown').parse(patient.gender),
    address: text(address?.text) || joined([...(address?.line ?? []), address?.city], ', '),
    enrolledPhysicianId: await physicianOf(client, patient),
    phones: mobileNumbers(patient.telecom),
    active: isActive(patient) && !deceased && !replacementOf(patient)?.length,
    formerIds: formerIdsOf(patient),
  };
}

/** Two people under one ID are no match: either could be the wrong one. */
export async function findPerson(
  client: FhirClient,
  nationalId: string,
): Promise<NationalPerson | null> {
  const holders = await holdersOf(client, 'Patient', nationalId);
  const survivors = await Promise.all(holders.map((holder) => survivorOf(client, holder)));
  const standing = survivors.filter((survivor) => survivor !== null);
  const [first] = standing;
  if (!first || standing.some(({ id }) => id !== first.id)) return null;
  return toPerson(client, { ...first, link: standing.flatMap(({ link }) => link ?? []) });
}

/** A record merged into another reads as inactive, so that its holder identifies again. */
export async function readPerson(client: FhirClient, id: string): Promise<NationalPerson | null> {
  const patient = await client.read('Patient', id);
  return patient && toPerson(client, patient);
}

function hasGrownUp({ relation, person }: NationalAssociation): boolean {
  if (relation !== 'child' || !person.birthDate) return false;
  return ageOn(person.birthDate, dayOf(new Date())) >= ADULT_AGE;
}

export async function readAssociations(
  client: FhirClient,
  guardianNationalId: string,
): Promise<NationalAssociation[]> {
  const related = await holdersOf(client, 'RelatedPerson', guardianNationalId);
  const claims = client.readEach(related, (entry) => {
    const relation = nameOfCode(GUARDIAN_ROLES, codesOf(entry.relationship, SYSTEM.roleCode));
    const personId = idIn(entry.patient, 'Patient');
    if (!relation || !personId || !isActive(entry) || !isCurrent(entry.period)) return null;
    return { relation, personId, endsAt: periodEnd(entry.period) };
  });
  const associations = await Promise.all(
    claims.map(async ({ personId, ...claim }) => {
      const patient = await survivorOf(client, await client.read('Patient', personId));
      return patient ? [{ ...claim, person: await toPerson(client, patient) }] : [];
    }),
  );
  const widestFirst = Object.keys(GUARDIAN_ROLES);
  return associations
    .flat()
    .filter(({ person }) => person.active && person.nationalId !== guardianNationalId)
    .filter((association) => !hasGrownUp(association))
    .sort((a, b) => widestFirst.indexOf(a.relation) - widestFirst.indexOf(b.relation))
    .filter(({ person }, index, all) => all.findIndex((a) => a.person.id === person.id) === index)
    .map((association) => {
      // A guardian can be recorded on both a merged record and its survivor.
      const same = associations.flat().filter(({ person }) => person.id === association.person.id);
      const formerIds = [...new Set(same.flatMap(({ person }) => person.formerIds ?? []))];
      return { ...association, person: { ...association.person, formerIds } };
    });
}
