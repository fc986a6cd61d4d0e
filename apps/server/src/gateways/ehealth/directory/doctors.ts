import type { FhirClient, Stored } from '../client';
import { holdersOf, wholeDate } from '../people';
import type { EhealthGateway } from '../types';
import { toFacility } from './facilities';
import { toDetails, toPost } from './practitioners';
import { findEach, standingOf, type Found } from './standing';
import type { DirectoryGateway, DoctorReading, NationalPost } from './types';

type Role = Stored<'PractitionerRole'>;

export function holderOf(client: FhirClient, role: Role): string | null {
  return client.localIdIn(role.practitioner, 'Practitioner');
}

function searchRoles(client: FhirClient, doctorIds: string[]): Promise<Role[]> {
  const references = doctorIds.map((id) => `Practitioner/${id}`);
  return client.searchAny('PractitionerRole', 'practitioner', references);
}

function toReading(
  client: FhirClient,
  found: Stored<'Practitioner'>,
  roles: Role[],
): DoctorReading {
  const [details = null] = client.readEach([found], toDetails);
  const own = roles.filter((role) => holderOf(client, role) === found.id);
  const posts = client.readEach(own, (role) => toPost(client, role, found));
  return { id: found.id, details, posts, closedPostIds: [] };
}

/** The role was deleted, made inactive or given to somebody else. */
function isOverFor(client: FhirClient, doctorId: string, role: Found<'PractitionerRole'>): boolean {
  const holder = typeof role === 'string' ? null : holderOf(client, role);
  return standingOf(role) === 'closed' || (holder !== null && holder !== doctorId);
}

export async function readDoctors(
  client: FhirClient,
  wanted: Parameters<DirectoryGateway['readDoctors']>[0],
): Promise<DoctorReading[]> {
  const ids = wanted.map(({ id }) => id);
  const practitioners = new Map(await findEach(client, 'Practitioner', ids));
  const searched = await searchRoles(client, ids);
  const roles = new Map<string, Found<'PractitionerRole'>>(searched.map((it) => [it.id, it]));
  const missing = wanted
    .flatMap(({ knownPostIds }) => knownPostIds)
    .filter((id) => id !== '' && !roles.has(id));
  for (const [id, role] of await findEach(client, 'PractitionerRole', missing)) roles.set(id, role);
  const readable = [...roles.values()].filter((role) => typeof role !== 'string');

  return wanted.map(({ id, knownPostIds }) => {
    const found = practitioners.get(id) ?? 'unknown';
    const closedPostIds = knownPostIds.filter(
      (postId) =>
        standingOf(found) === 'closed' || isOverFor(client, id, roles.get(postId) ?? 'unknown'),
    );
    return typeof found === 'string'
      ? { id, details: null, posts: [], closedPostIds }
      : { ...toReading(client, found, readable), closedPostIds };
  });
}

function isHeldNow({ standing, startsAt, endsAt }: NationalPost): boolean {
  const now = new Date();
  return standing === 'active' && (startsAt ?? now) <= now && (!endsAt || now < endsAt);
}

export async function findPractitioner(
  client: FhirClient,
  nationalId: string,
): ReturnType<EhealthGateway['findPractitioner']> {
  const [practitioner, ...others] = await holdersOf(client, 'Practitioner', nationalId);
  if (!practitioner || others.length > 0) return null;
  const reading = toReading(client, practitioner, await searchRoles(client, [practitioner.id]));
  const held = reading.posts.filter(isHeldNow);
  const post = held[0] ?? reading.posts[0];
  const organization = post && (await client.read('Organization', post.facilityId));
  const facility = organization && toFacility(organization);
  if (!reading.details || !facility) return null;
  const phones = held.flatMap((it) => it.phones);
  const doctor = { ...reading, name: reading.details.name, active: held.length > 0, phones };
  return { doctor, facility, birthDate: wholeDate(practitioner.birthDate) };
}
