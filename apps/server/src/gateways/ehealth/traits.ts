import type { Stored } from './client';

/**
 * What an entry keeps when it is copied under a new id: each of its identifiers, and what it says.
 * An identifier without a system may be any clinic's running number, so it does not count.
 */
export function traitsOf(
  { resourceType, identifier = [] }: Stored<'Condition' | 'Encounter'>,
  says: object,
): string[] {
  const identifiers = identifier.flatMap(({ system, value }) =>
    system && value ? { system, value } : [],
  );
  return [...identifiers, says].map((trait) => JSON.stringify([resourceType, trait]));
}
