import type { PractitionerRole } from '@medplum/fhirtypes';
import { after, DAY_MS, type Facility } from '@portal/contract';
import { BEGINNING, changedSince, earlier, mapChanges } from './changes';
import type { FhirClient, Stored } from './client';
import { SYSTEM } from './codes';
import {
  codesOf,
  idIn,
  isActive,
  isCurrent,
  joined,
  mobileNumbers,
  preferred,
  text,
  wordsOf,
} from './elements';
import { holdersOf, wholeDate } from './people';
import type { Changes, EhealthGateway, NationalDoctor } from './types';

function toFacility(organization: Stored<'Organization'>): Facility | null {
  const name = text(organization.name);
  const address = preferred(organization.address, 'work');
  if (!name) return null;
  const street = joined(address?.line ?? [], ', ') || text(address?.text);
  return { id: organization.id, name, city: text(address?.city), address: street };
}

function isHeld(role: PractitionerRole): boolean {
  return isActive(role) && isCurrent(role.period);
}

/** The portal knows one post per doctor: of those held now, the one held longest. */
function mainRole(roles: Stored<'PractitionerRole'>[]): PractitionerRole | undefined {
  const rank = (role: Stored<'PractitionerRole'>): string =>
    `${isHeld(role) ? 0 : 1} ${text(role.period?.start)} ${role.id}`;
  return roles
    .filter((role) => idIn(role.organization, 'Organization'))
    .sort((a, b) => (rank(a) < rank(b) ? -1 : 1))[0];
}

function toDoctor(
  practitioner: Stored<'Practitioner'>,
  roles: Stored<'PractitionerRole'>[],
): NationalDoctor | null {
  const { id, telecom = [] } = practitioner;
  const role = mainRole(roles.filter((role) => idIn(role.practitioner, 'Practitioner') === id));
  const facilityId = idIn(role?.organization, 'Organization');
  if (!role || !facilityId) return null;
  const name = preferred(practitioner.name, 'official');
  const contacts = [...telecom, ...(role.telecom ?? [])];
  return {
    id,
    name: text(name?.text) || joined([name?.prefix?.[0], name?.given?.[0], name?.family], ' '),
    specialty: wordsOf(role.specialty?.[0]),
    specialtyCode: codesOf([role.specialty?.[0]], SYSTEM.snomed)[0] ?? null,
    facilityId,
    active: isActive(practitioner) && isHeld(role),
    phones: mobileNumbers(contacts.filter(({ use = 'work' }) => use === 'work')),
  };
}

async function withRoles(
  client: FhirClient,
  practitioners: Stored<'Practitioner'>[],
): Promise<NationalDoctor[]> {
  const references = practitioners.map(({ id }) => `Practitioner/${id}`);
  const roles = await client.searchAny('PractitionerRole', 'practitioner', references);
  return client.readEach(practitioners, (practitioner) => toDoctor(practitioner, roles));
}

async function holdersOfRoles(
  client: FhirClient,
  roles: PractitionerRole[],
): Promise<NationalDoctor[]> {
  const ids = roles.flatMap((role) => idIn(role.practitioner, 'Practitioner') ?? []);
  return withRoles(client, await client.searchAny('Practitioner', '_id', ids));
}

/** A post begins or ends on its date without any write. A day's margin covers dates without a zone. */
async function rolesBegunOrEnded(client: FhirClient, mark: string): Promise<PractitionerRole[]> {
  const from = after(mark, -DAY_MS).toISOString();
  const to = after(new Date(), DAY_MS).toISOString();
  const begun = await client.search('PractitionerRole', { date: [`sa${from}`, `lt${to}`] });
  const ended = await client.search('PractitionerRole', { date: [`gt${from}`, `eb${to}`] });
  return [...begun, ...ended];
}

export function changedFacilities(
  client: FhirClient,
  mark: string | null,
): AsyncIterable<Changes<Facility>> {
  return mapChanges(changedSince(client, 'Organization', mark), (organizations) =>
    client.readEach(organizations, toFacility),
  );
}

/** A doctor is two resources, so the mark moves only once both have been read. */
export async function* changedDoctors(
  client: FhirClient,
  mark: string | null,
): AsyncGenerator<Changes<NationalDoctor>> {
  const start = mark ?? BEGINNING;
  let practitionersMark = start;
  let rolesMark = start;
  for await (const page of changedSince(client, 'Practitioner', mark)) {
    practitionersMark = page.mark;
    if (page.items.length > 0) yield { items: await withRoles(client, page.items), mark: start };
  }
  for await (const page of changedSince(client, 'PractitionerRole', mark)) {
    rolesMark = page.mark;
    if (page.items.length === 0) continue;
    yield { items: await holdersOfRoles(client, page.items), mark: start };
  }
  const dated = start === BEGINNING ? [] : await rolesBegunOrEnded(client, start);
  yield { items: await holdersOfRoles(client, dated), mark: earlier(practitionersMark, rolesMark) };
}

export async function findPractitioner(
  client: FhirClient,
  nationalId: string,
): ReturnType<EhealthGateway['findPractitioner']> {
  const [practitioner, ...others] = await holdersOf(client, 'Practitioner', nationalId);
  if (!practitioner || others.length > 0) return null;
  const [doctor] = await withRoles(client, [practitioner]);
  const organization = doctor && (await client.read('Organization', doctor.facilityId));
  const facility = organization && toFacility(organization);
  if (!doctor || !facility) return null;
  return { doctor, facility, birthDate: wholeDate(practitioner.birthDate) };
}
