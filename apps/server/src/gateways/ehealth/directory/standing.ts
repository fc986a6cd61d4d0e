import type { ResourceType } from '@medplum/fhirtypes';
import type { FhirClient, Stored } from '../client';
import { isActive } from '../elements';
import type { Standing } from './types';

/** What the system says of an id. A search alone cannot tell a deleted resource from a hidden one. */
export type Found<Type extends ResourceType> = Stored<Type> | 'deleted' | 'unknown';

export function standingOf(found: { active?: boolean } | 'deleted' | 'unknown'): Standing {
  if (found === 'unknown') return 'unclear';
  if (found === 'deleted' || found.active === false) return 'closed';
  return isActive(found) ? 'active' : 'unclear';
}

/** Searches for all the ids, and asks one by one about those that the search leaves out. */
export async function findEach<Type extends ResourceType>(
  client: FhirClient,
  type: Type,
  ids: string[],
): Promise<[id: string, found: Found<Type>][]> {
  const byId = new Map((await client.searchAny(type, '_id', ids)).map((it) => [it.id, it]));
  const all: [string, Found<Type>][] = [];
  for (const id of ids) all.push([id, byId.get(id) ?? (await client.lookUp(type, id))]);
  return all;
}
