import type { Address } from '@medplum/fhirtypes';
import type { Stored } from '../client';
import { isCurrent, joined, preferred, text } from '../elements';
import { translatedTexts, translationsOf } from './translations';
import type { NationalFacility } from './types';

function streetOf(address: Address | undefined): string {
  return joined(address?.line ?? [], ', ') || text(address?.text);
}

/** Addresses of one use in several scripts are taken for one address. */
export function toFacility(organization: Stored<'Organization'>): NationalFacility | null {
  const name = text(organization.name);
  if (!name) return null;
  const aliases = (organization.alias ?? []).map(text);
  const main = preferred(organization.address, 'work');
  const alike = (organization.address ?? []).filter(
    ({ use, period }) => use === main?.use && isCurrent(period),
  );
  const cities = [...translatedTexts(main, 'city'), ...alike.map(({ city }) => text(city))];
  const [city, address] = [text(main?.city), streetOf(main)];
  return {
    id: organization.id,
    name,
    city,
    address,
    translations: {
      ...translationsOf(name, [...translatedTexts(organization, 'name'), ...aliases]),
      ...translationsOf(city, cities),
      ...translationsOf(address, alike.map(streetOf)),
    },
  };
}
