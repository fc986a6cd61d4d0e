import type { Identifier, Patient } from '@medplum/fhirtypes';
import { NationalIdInput, Sex } from '@portal/contract';
import { changedSince, mapChanges, settledMark } from './changes';
import { token, type FhirClient, type Stored } from './client';
import { GUARDIAN_ROLES, SYSTEM } from './codes';
import {
  codesOf,
  firstDay,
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
import { mergedWith, survivorOf, type Survivor } from './merges';
import type { Changes, NationalAssociation, NationalPerson, PersonNews } from './types';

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

/** Only a whole date can be matched. */
export function wholeDate(value: unknown): string | null {
  const date = recordedDate(value);
  return date?.length === 10 ? date : null;
}

/** A person may be enrolled with a clinic alone, which gives no physician. */
async function physicianOf(client: FhirClient, patient: Patient): Promise<string | null> {
  for (const reference of patient.generalPractitioner ?? []) {
    const roleId = client.localIdIn(reference, 'PractitionerRole');
    const role = roleId ? await client.read('PractitionerRole', roleId) : null;
    const id = client.localIdIn(role ? role.practitioner : reference, 'Practitioner');
    if (id) return id;
  }
  return null;
}

function isOpen(patient: Patient): boolean {
  return isActive(patient) && !patient.deceasedBoolean && !patient.deceasedDateTime;
}

async function toPerson(
  client: FhirClient,
  { patient, formerIds }: Survivor,
): Promise<NationalPerson> {
  const name = preferred(patient.name, 'official');
  const address = preferred(patient.address, 'home');
  const born = recordedDate(patient.birthDate);
  return {
    id: patient.id,
    nationalId: nationalIdsOf(client, patient)[0] ?? null,
    firstName: text(name?.given?.[0]) || (name?.family ? '' : text(name?.text)),
    lastName: text(name?.family),
    birthDate: wholeDate(patient.birthDate),
    earliestBirthDate: born && firstDay(born),
    sex: Sex.catch('unknown').parse(patient.gender),
    address: text(address?.text) || joined([...(address?.line ?? []), address?.city], ', '),
    enrolledPhysicianId: await physicianOf(client, patient),
    phones: mobileNumbers(patient.telecom),
    active: isOpen(patient),
    formerIds,
  };
}

/** Two people under one ID are no match: either could be the wrong one. */
export async function findPerson(
  client: FhirClient,
  nationalId: string,
): Promise<NationalPerson | null> {
  const holders = await holdersOf(client, 'Patient', nationalId);
  if (!holders[0]) return null;
  const survivor = await survivorOf(client, holders[0].id, holders);
  const ids = [survivor.id, ...survivor.formerIds];
  return holders.every(({ id }) => ids.includes(id)) ? toPerson(client, survivor) : null;
}

export async function readPerson(client: FhirClient, id: string): Promise<NationalPerson> {
  return toPerson(client, await survivorOf(client, id));
}

export async function readAssociations(
  client: FhirClient,
  guardianNationalId: string,
): Promise<NationalAssociation[]> {
  const related = await holdersOf(client, 'RelatedPerson', guardianNationalId);
  const claims = client.readEach(related, (entry) => {
    const relation = nameOfCode(GUARDIAN_ROLES, codesOf(entry.relationship, SYSTEM.roleCode));
    const personId = client.localIdIn(entry.patient, 'Patient');
    if (!relation || !personId || !isActive(entry) || !isCurrent(entry.period)) return null;
    return { relation, personId, endsAt: periodEnd(entry.period) };
  });
  const associations = await Promise.all(
    claims.map(async (claim) => {
      const person = await readPerson(client, claim.personId).catch((err: unknown) => {
        client.log.warn({ err }, 'a relative could not be read');
        return null;
      });
      return { ...claim, person };
    }),
  );
  return associations.filter(({ person }) => person?.nationalId !== guardianNationalId);
}

export function changedPeople(
  client: FhirClient,
  mark: string | null,
): AsyncIterable<Changes<PersonNews>> {
  return mapChanges(changedSince(client, 'Patient', mark ?? settledMark(null)), (patients) =>
    client.readEach(patients, (patient) => ({
      personId: patient.id,
      active: isOpen(patient),
      mergedWith: mergedWith(client, patient),
    })),
  );
}
